import { contractRoutes } from '@meokjul/domain/contracts';
import { amountInEnglish, amountInFormalWords } from '@meokjul/domain/money';
import type { Signature } from '@meokjul/domain/signature';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  CheckMark,
  Failure,
  HeadlineAmount,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../i18n/format';
import { useOfflineReason, useService } from '../../../../infrastructure';
import { SignaturePreview } from '../../../signature';
import { useContractCache, type OfContract } from '../../hooks/useContract';
import { useContractWords } from '../../hooks/useContractWords';
import { useStepBack } from '../../hooks/useStepBack';
import { Step } from './Step';

interface Props extends OfContract {
  signature: Signature;
  /** Returns to the pad with the signature still on it. */
  onBack(): void;
  onRedraw(): void;
}

function useSigning({ contract, signature }: Props) {
  const api = useService('api');
  const cache = useContractCache(contract.projectId);
  const params = { id: contract.id };
  const body = { documentSha256: contract.documentSha256 ?? '', signature };
  return useMutation({
    mutationFn: () =>
      api(contractRoutes.sign, { params, body }).catch(async error => {
        // This request, or one before it, may have signed although no reply came.
        const current = await api(contractRoutes.read, { params });
        if (current.status !== 'signed') {
          throw error;
        }
        return current;
      }),
    onSuccess: cache.show,
    onSettled: cache.reload,
  });
}

export function ConfirmStep(props: Props) {
  const { contract, signature, onBack, onRedraw } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const words = useContractWords();
  const offline = useOfflineReason();
  const signing = useSigning(props);
  useStepBack(!signing.isPending, onBack);
  const [agrees, setAgrees] = useState(false);
  const { total, particulars } = contract;
  const blocked =
    offline ?? (agrees ? undefined : t('contracts.signing.agreeFirst'));
  return (
    <>
      <Step name="confirm">
        <Card className="gap-3 px-5 pb-2 pt-5">
          <View>
            <Text variant="strong">{particulars.project.name}</Text>
            <Text variant="note" color="subtle">
              {[
                words.name(contract),
                contract.signerName,
                particulars.firm.name,
              ].join(' · ')}
            </Text>
          </View>
          <View>
            <HeadlineAmount amount={total} />
            <Text variant="note" color="subtle">
              {t('contracts.signing.inWords', {
                korean: amountInFormalWords(total),
                english: amountInEnglish(total),
              })}
            </Text>
          </View>
          <View>
            <SignaturePreview signature={signature} />
            <Button
              compact
              variant="plain"
              icon="Undo2"
              label={t('contracts.signing.redraw')}
              disabled={signing.isPending}
              onPress={onRedraw}
            />
          </View>
        </Card>
        <Pressable
          role="checkbox"
          aria-checked={agrees}
          onPress={() => setAgrees(!agrees)}
          className="min-h-12 flex-row gap-3 active:opacity-70"
        >
          <CheckMark checked={agrees} />
          <Text className="flex-1">{t('contracts.signing.agree')}</Text>
        </Pressable>
      </Step>
      <ActionBar note={blocked}>
        <Failure error={signing.error} />
        <Button
          label={t('contracts.signing.confirm', { amount: format.won(total) })}
          busy={signing.isPending}
          disabled={Boolean(blocked)}
          onPress={signing.mutate}
        />
      </ActionBar>
    </>
  );
}

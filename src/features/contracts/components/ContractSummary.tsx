import { seoulDay } from '@meokjul/domain/seoul';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SummaryCard, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { KeptSignature } from '../../signature';
import type { OfContract } from '../hooks/useContract';
import { useContractWords } from '../hooks/useContractWords';

export function ContractSummary({ contract }: OfContract) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useContractWords();
  const { status, signerName, signatureFileId, signedAt, total } = contract;
  return (
    <SummaryCard
      icon={status === 'signed' ? 'FileCheck' : 'FilePenLine'}
      title={words.name(contract)}
      subtitle={contract.particulars.project.name}
      status={words.status(contract)}
      amount={total}
      amountNote={t('contracts.vatIncluded')}
      facts={[
        { label: t('contracts.signer'), value: format.person(signerName) },
        {
          label: t(
            status === 'draft' ? 'contracts.savedOn' : 'contracts.issuedOn',
          ),
          value: format.day(seoulDay(contract.createdAt)),
        },
        { label: t('contracts.period'), value: words.period(contract) },
        { label: t('contracts.site'), value: words.site(contract) },
      ]}
    >
      {signatureFileId && signedAt ? (
        <View className="gap-2">
          <KeptSignature fileId={signatureFileId} />
          <Text variant="note" color="subtle" className="text-center">
            {t('contracts.signedBy', {
              name: signerName,
              moment: words.moment(signedAt),
            })}
          </Text>
        </View>
      ) : null}
    </SummaryCard>
  );
}

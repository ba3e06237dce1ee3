import { contractRoutes, MIN_REWRITE_REASON } from '@meokjul/domain/contracts';
import { allows } from '@meokjul/domain/contractStatus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar, Button, Failure, useOpen } from '../../../components';
import { useOfflineReason, useService } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import type { Consent } from '../hooks/useConsent';
import type { OfContract } from '../hooks/useContract';
import { NoteDialog } from './NoteDialog';

export function SignerActions({
  contract,
  consent,
}: OfContract & { consent: Consent }) {
  const { t } = useTranslation();
  const api = useService('api');
  const { navigate } = useScreens();
  const offline = useOfflineReason();
  const asking = useOpen();
  const { id, projectId, status, items } = contract;
  const count = { ticked: consent.ticked.length, all: items.length };
  return (
    <>
      {allows(status, 'request_rewrite') && (
        <ActionBar note={offline ?? t('contracts.consent.count', count)}>
          <Failure error={consent.failure} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="outline"
              label={t('contracts.rewrite.ask')}
              disabled={Boolean(offline)}
              onPress={asking.open}
              className="grow"
            />
            <Button
              icon="PenLine"
              label={t('contracts.signing.start')}
              disabled={Boolean(offline)}
              onPress={() =>
                consent.whenComplete(() =>
                  navigate('Signing', { projectId, contractId: id }),
                )
              }
              className="grow-[2]"
            />
          </View>
        </ActionBar>
      )}
      <NoteDialog
        {...asking.props}
        projectId={projectId}
        title={t('contracts.rewrite.ask')}
        hint={t('contracts.rewrite.askHint')}
        field={{
          label: t('contracts.rewrite.reason'),
          hint: t('contracts.rewrite.reasonHint', {
            count: MIN_REWRITE_REASON,
          }),
          placeholder: t('contracts.rewrite.reasonExample'),
        }}
        schema={contractRoutes.requestRewrite.body.shape.reason}
        submitLabel={t('contracts.rewrite.send')}
        doneMessage={t('contracts.rewrite.sent')}
        send={(reason, clientId) =>
          api(contractRoutes.requestRewrite, {
            params: { id },
            body: { reason, clientId },
          })
        }
      />
    </>
  );
}

import { contractRoutes, declineReply } from '@meokjul/domain/contracts';
import { allows } from '@meokjul/domain/contractStatus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar, Button, ConfirmDialog, useOpen } from '../../../components';
import { useOfflineReason, useService } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { useContractCache, type OfContract } from '../hooks/useContract';
import { NoteDialog } from './NoteDialog';

/** What staff can do to a contract: finish or delete a draft, correct it, or answer its rewrite request. */
export function IssuerActions({ contract }: OfContract) {
  const { t } = useTranslation();
  const api = useService('api');
  const screens = useScreens();
  const offline = useOfflineReason();
  const declining = useOpen();
  const removing = useOpen();
  const { id, projectId, status, rewriteRequest } = contract;
  const cache = useContractCache(projectId);

  const edit = () =>
    screens.replace('ContractForm', { projectId, contractId: id });
  const button = (label: string, onPress: () => void, isMain = false) => (
    <Button
      variant={isMain ? 'primary' : 'outline'}
      label={label}
      disabled={Boolean(offline)}
      onPress={onPress}
      className={isMain ? 'grow-[2]' : 'grow'}
    />
  );

  return (
    <>
      {(status === 'draft' || allows(status, 'supersede')) && (
        <ActionBar note={offline}>
          <View className="flex-row flex-wrap gap-2">
            {status === 'draft' ? (
              <>
                {button(t('contracts.draft.remove'), removing.open)}
                {button(t('contracts.draft.edit'), edit, true)}
              </>
            ) : status === 'rewrite_requested' ? (
              <>
                {button(t('contracts.rewrite.decline'), declining.open)}
                {button(t('contracts.rewrite.accept'), edit, true)}
              </>
            ) : (
              button(t('contracts.reissue'), edit)
            )}
          </View>
        </ActionBar>
      )}
      {rewriteRequest && (
        <NoteDialog
          {...declining.props}
          projectId={projectId}
          title={t('contracts.rewrite.declineTitle')}
          hint={t('contracts.rewrite.declineHint')}
          field={{ label: t('contracts.rewrite.reply') }}
          schema={declineReply}
          submitLabel={t('contracts.rewrite.sendDecline')}
          doneMessage={t('contracts.rewrite.declined')}
          send={(reply, clientId) =>
            api(contractRoutes.decideRewrite, {
              params: { id: rewriteRequest.id },
              body: { decision: 'decline', reply, clientId },
            })
          }
        />
      )}
      <ConfirmDialog
        {...removing.props}
        destructive
        title={t('contracts.draft.removeTitle')}
        body={t('contracts.draft.removeBody')}
        confirmLabel={t('contracts.draft.remove')}
        onConfirm={() => api(contractRoutes.discardDraft, { params: { id } })}
        onDone={() => {
          screens.goBack();
          cache.reload();
        }}
      />
    </>
  );
}

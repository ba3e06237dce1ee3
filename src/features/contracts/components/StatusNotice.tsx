import { allows } from '@meokjul/domain/contractStatus';
import { awaitsReview } from '@meokjul/domain/idChecks';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import { useIsStaff, useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import type { OfContract } from '../hooks/useContract';

/** What the viewer should know about a contract that is not waiting for them. */
export function StatusNotice({ contract }: OfContract) {
  const { t } = useTranslation();
  const screens = useScreens();
  const user = useUser();
  const isStaff = useIsStaff();
  const { status, projectId, successorId, reviewCause } = contract;

  if (successorId) {
    return (
      <Notice tone="warning" message={t('contracts.notice.superseded')}>
        <Button
          compact
          variant="outline"
          label={t('contracts.notice.openSuccessor')}
          onPress={() =>
            screens.replace('Contract', {
              projectId,
              contractId: successorId,
            })
          }
        />
      </Notice>
    );
  }
  if (status === 'superseded') {
    return <Notice tone="warning" message={t('contracts.notice.ended')} />;
  }
  if (status === 'draft') {
    return <Notice tone="neutral" message={t('contracts.notice.draft')} />;
  }
  if (status === 'signed') {
    return (
      <Notice
        tone="neutral"
        icon="Lock"
        message={t('contracts.notice.signed')}
      />
    );
  }
  if (isStaff) {
    return reviewCause && awaitsReview(contract) ? (
      <Notice tone="warning" message={t(`contracts.notice.${reviewCause}`)} />
    ) : null;
  }
  if (user.id !== contract.signerId) {
    return (
      <Notice
        tone="info"
        message={t('contracts.notice.othersTurn', {
          name: contract.signerName,
        })}
      />
    );
  }
  return allows(status, 'request_rewrite') ? null : (
    <Notice
      tone="info"
      icon="Hourglass"
      message={t('contracts.rewrite.waiting')}
    />
  );
}

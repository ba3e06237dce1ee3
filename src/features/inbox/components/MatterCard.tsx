import { showAddress } from '@meokjul/domain/addresses';
import type { InboxItem } from '@meokjul/domain/inbox';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';

/** Something in a project that waits on the firm. It opens the screen where it is settled. */
export function MatterCard({
  matter,
}: {
  matter: Exclude<InboxItem, { kind: 'request' }>;
}) {
  const { kind, projectId, targetId: contractId, detail } = matter;
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const mayReview = useUser().role === 'admin';

  function open() {
    if (kind === 'invitation') {
      screens.navigate('Customers', { projectId });
    } else {
      screens.navigate(
        kind === 'id_review' && mayReview ? 'IdReview' : 'Contract',
        { projectId, contractId },
      );
    }
  }

  return (
    <DocumentCard
      context={matter.projectName}
      title={format.person(matter.personName)}
      detail={detail && kind === 'invitation' ? showAddress(detail) : detail}
      status={{ label: t(`inbox.task.${kind}`), tone: 'warning' }}
      note={format.moment(matter.since)}
      onPress={open}
    />
  );
}

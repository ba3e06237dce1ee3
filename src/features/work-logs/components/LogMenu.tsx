import { logRoutes, type WorkLog } from '@meokjul/domain/workLogs';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  ConfirmDialog,
  IconButton,
  showToast,
  useOpen,
} from '../../../components';
import { useChanged, useService } from '../../../infrastructure';
import { useScreens } from '../../../routes';

/** What staff can do to a log. */
export function LogMenu({ log }: { log: WorkLog }) {
  const { t } = useTranslation();
  const api = useService('api');
  const changed = useChanged();
  const screens = useScreens();
  const sheet = useOpen();
  const removing = useOpen();
  const { id, projectId } = log;

  function afterRemoving() {
    screens.goBack();
    changed({ type: 'project.changed', projectId, subject: 'logs' });
    showToast(t('logs.removed'));
  }

  return (
    <>
      <IconButton
        icon="EllipsisVertical"
        label={t('logs.actions')}
        onPress={sheet.open}
      />
      <ActionSheet
        {...sheet.props}
        title={t('logs.actions')}
        actions={[
          {
            icon: 'ImagePlus',
            title: t('logs.addPhotos'),
            subtitle: t('logs.addPhotosHint'),
            onPress: () => screens.navigate('AddPhotos', { log }),
          },
          {
            icon: 'Pencil',
            tone: 'neutral',
            title: t('logs.edit'),
            subtitle: t('logs.editHint'),
            onPress: () => screens.navigate('LogForm', { projectId, log }),
          },
          {
            icon: 'Trash2',
            tone: 'danger',
            title: t('logs.remove'),
            subtitle: t('logs.removeHint'),
            onPress: removing.open,
          },
        ]}
      />
      <ConfirmDialog
        {...removing.props}
        destructive
        title={t('logs.removeTitle')}
        body={t('logs.removeBody')}
        confirmLabel={t('logs.remove')}
        onConfirm={() => api(logRoutes.remove, { params: { id } })}
        onDone={afterRemoving}
      />
    </>
  );
}

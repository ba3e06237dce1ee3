import { drawingRoutes, type Drawing } from '@meokjul/domain/drawings';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  ConfirmDialog,
  showToast,
  useOpen,
} from '../../../components';
import { useChanged, useService } from '../../../infrastructure';
import { useScreens } from '../../../routes';

interface Props {
  drawing: Drawing;
  visible: boolean;
  onClose(): void;
}

/** What staff can do to a revision. It stands outside the list, since the row may go while it is open. */
export function RevisionMenu({
  drawing: { id, projectId, kind, title, revision },
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const api = useService('api');
  const changed = useChanged();
  const screens = useScreens();
  const removing = useOpen();
  const name = t('drawings.named', { title, revision });
  return (
    <>
      <ActionSheet
        {...sheet}
        title={name}
        actions={[
          {
            icon: 'Upload',
            title: t('drawings.revise'),
            subtitle: t('drawings.reviseHint'),
            onPress: () =>
              screens.navigate('DrawingForm', { projectId, kind, title }),
          },
          {
            icon: 'Trash2',
            tone: 'danger',
            title: t('drawings.remove'),
            subtitle: t('drawings.removeHint'),
            onPress: removing.open,
          },
        ]}
      />
      <ConfirmDialog
        {...removing.props}
        destructive
        title={t('drawings.removeTitle')}
        body={t('drawings.removeBody', { name })}
        confirmLabel={t('drawings.remove')}
        onConfirm={() => api(drawingRoutes.remove, { params: { id } })}
        onDone={() => {
          changed({ type: 'project.changed', projectId, subject: 'drawings' });
          showToast(t('drawings.removed'));
        }}
      />
    </>
  );
}

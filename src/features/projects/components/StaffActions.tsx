import type { Project } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import { ActionSheet, FloatingButton, useOpen } from '../../../components';
import { useScreens } from '../../../routes';
import { useIssueActions } from '../hooks/useIssueActions';

/** The plus button on Overview, with all that staff can do to a project. */
export function StaffActions({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { navigate } = useScreens();
  const sheet = useOpen();
  const projectId = project.id;
  const issueActions = useIssueActions(projectId);
  return (
    <>
      <FloatingButton label={t('projects.actions')} onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title={t('projects.actions')}
        actions={[
          {
            icon: 'ClipboardList',
            title: t('logs.write'),
            subtitle: t('logs.writeHint'),
            onPress: () => navigate('LogForm', { projectId }),
          },
          {
            icon: 'Layers',
            title: t('drawings.upload'),
            subtitle: t('drawings.uploadHint'),
            onPress: () => navigate('DrawingForm', { projectId }),
          },
          {
            icon: 'CalendarRange',
            title: t('schedule.manage'),
            subtitle: t('schedule.manageHint'),
            onPress: () =>
              navigate('Project', { projectId, screen: 'Schedule' }),
          },
          ...issueActions,
          {
            icon: 'UserPlus',
            tone: 'success',
            title: t('projects.customers.title'),
            subtitle: t('projects.customers.hint'),
            onPress: () => navigate('Customers', { projectId }),
          },
          {
            icon: 'Pencil',
            tone: 'neutral',
            title: t('projects.edit'),
            subtitle: t('projects.editHint'),
            onPress: () => navigate('ProjectForm', { project }),
          },
        ]}
      />
    </>
  );
}

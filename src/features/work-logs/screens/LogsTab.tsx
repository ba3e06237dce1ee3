import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, FloatingButton, PagedList } from '../../../components';
import { useHasDraft, useIsStaff, useParcels } from '../../../infrastructure';
import { useScreens, type ProjectTabProps } from '../../../routes';
import { DraftRow } from '../components/DraftRow';
import { LogEntry } from '../components/LogEntry';
import { Unsent } from '../components/Unsent';
import { useLogs } from '../hooks/useLogs';

export function LogsTab({ projectId }: ProjectTabProps) {
  const { t } = useTranslation();
  const screens = useScreens();
  const isStaff = useIsStaff();
  const logs = useLogs(projectId);
  const unsent = useParcels('log', projectId);
  const hasDraft = useHasDraft(projectId) && isStaff;
  const hasUnposted = hasDraft || unsent.length > 0;
  const openForm = () => screens.navigate('LogForm', { projectId });
  return (
    <>
      <PagedList
        // What waits shows even where the project's logs were never fetched.
        query={
          hasUnposted && !logs.data ? { ...logs, data: { items: [] } } : logs
        }
        ListHeaderComponent={
          hasUnposted ? (
            <View className="gap-3">
              {hasDraft && <DraftRow onPress={openForm} />}
              {unsent.length > 0 && <Unsent parcels={unsent} />}
            </View>
          ) : undefined
        }
        // Each row fetches its photos, so rows are made only one screen ahead.
        windowSize={3}
        renderItem={({ item, index }) => (
          <LogEntry
            log={item}
            opensDay={item.date !== logs.data?.items[index - 1]?.date}
          />
        )}
        empty={
          <EmptyState
            icon="ClipboardList"
            title={t('logs.emptyTitle')}
            hint={t(isStaff ? 'logs.staffEmptyHint' : 'logs.emptyHint')}
          />
        }
      />
      {isStaff && <FloatingButton label={t('logs.write')} onPress={openForm} />}
    </>
  );
}

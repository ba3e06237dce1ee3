import { useTranslation } from 'react-i18next';
import { EmptyState, FloatingButton, PagedList } from '../../../components';
import { useIsStaff, useParcels } from '../../../infrastructure';
import { useScreens, type ProjectTabProps } from '../../../routes';
import { LogEntry } from '../components/LogEntry';
import { Unsent } from '../components/Unsent';
import { useLogs } from '../hooks/useLogs';

export function LogsTab({ projectId }: ProjectTabProps) {
  const { t } = useTranslation();
  const screens = useScreens();
  const isStaff = useIsStaff();
  const logs = useLogs(projectId);
  const unsent = useParcels('log', projectId);
  return (
    <>
      <PagedList
        // What waits shows even where the project's logs were never fetched.
        query={
          unsent.length > 0 && !logs.data
            ? { ...logs, data: { items: [] } }
            : logs
        }
        ListHeaderComponent={
          unsent.length > 0 ? <Unsent parcels={unsent} /> : undefined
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
      {isStaff && (
        <FloatingButton
          label={t('logs.write')}
          onPress={() => screens.navigate('LogForm', { projectId })}
        />
      )}
    </>
  );
}

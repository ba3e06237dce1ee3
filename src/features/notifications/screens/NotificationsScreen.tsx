import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, RootScreen } from '../../../components';
import { AlertsOffHint } from '../components/AlertsOffHint';
import { NotificationRow } from '../components/NotificationRow';
import { useAlertPermission } from '../hooks/useAlertPermission';
import { useNotifications } from '../hooks/useNotifications';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { list, open, markAll } = useNotifications();
  const count = list.data?.unreadCount ?? 0;
  const permission = useAlertPermission();
  const empty = (
    <EmptyState
      icon="Bell"
      title={t('notifications.emptyTitle')}
      hint={t('notifications.emptyHint')}
    />
  );
  return (
    <RootScreen
      title={t('tabs.Notifications')}
      subtitle={
        list.data &&
        (count > 0
          ? t('notifications.unread', { count })
          : t('notifications.allRead'))
      }
      actions={
        count > 0 && (
          <Button
            compact
            variant="plain"
            className="-mr-3"
            label={t('notifications.markAll')}
            busy={markAll.isPending}
            onPress={markAll.mutate}
          />
        )
      }
    >
      <PagedList
        query={list}
        initialNumToRender={8}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onOpen={() => open(item)} />
        )}
        empty={empty}
        ListEmptyComponent={empty}
        ListHeaderComponent={
          permission.data === false ? (
            <AlertsOffHint onReturn={permission.refetch} />
          ) : undefined
        }
      />
    </RootScreen>
  );
}

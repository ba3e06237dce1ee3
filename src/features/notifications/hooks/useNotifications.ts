import {
  notificationRoutes,
  type Notification,
} from '@meokjul/domain/notifications';
import { CommonActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../../components';
import { useFormat } from '../../../i18n/format';
import {
  cacheKeys,
  useChanged,
  usePagedQuery,
  useService,
  useUser,
} from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { targetOf } from '../target';

const useList = () =>
  usePagedQuery(cacheKeys.notifications, notificationRoutes.list, {});

export const useUnreadCount = () => useList().data?.unreadCount ?? 0;

export function useMarkRead() {
  const api = useService('api');
  const changed = useChanged();
  return ({ id }: Notification) =>
    api(notificationRoutes.markRead, { params: { id } }).finally(() =>
      changed({ type: 'notifications.read' }),
    );
}

export function useNotifications() {
  const alerts = useService('alerts');
  const api = useService('api');
  const changed = useChanged();
  const format = useFormat();
  const markRead = useMarkRead();
  const screens = useScreens();
  const { role } = useUser();
  return {
    list: useList(),
    markAll: useMutation({
      mutationFn: () => api(notificationRoutes.markAllRead, {}),
      onSuccess() {
        changed({ type: 'notifications.read' });
        alerts.dismissAll();
      },
      onError: error => showToast(format.failure(error)),
    }),
    open(notification: Notification) {
      if (!notification.read) {
        // Offline it opens all the same, and stays unread.
        markRead(notification).catch(() => {});
      }
      alerts.dismiss(notification.targetId);
      const { name, params } = targetOf(notification, role);
      screens.dispatch(CommonActions.navigate(name, params));
    },
  };
}

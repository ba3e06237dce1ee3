import {
  notificationRoutes,
  type Notification,
} from '@meokjul/domain/notifications';
import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../../components';
import { useFormat } from '../../../i18n/format';
import {
  cacheKeys,
  useChanged,
  usePagedQuery,
  useService,
} from '../../../infrastructure';
import { useScreens } from '../../../routes';

const useList = () =>
  usePagedQuery(cacheKeys.notifications, notificationRoutes.list, {});

export const useUnreadCount = () => useList().data?.unreadCount ?? 0;

export function useNotifications() {
  const api = useService('api');
  const changed = useChanged();
  const format = useFormat();
  const screens = useScreens();
  const onSuccess = () => changed({ type: 'notifications.read' });
  const markOne = useMutation({
    mutationFn: (id: string) =>
      api(notificationRoutes.markRead, { params: { id } }),
    onSuccess,
  });
  return {
    list: useList(),
    markAll: useMutation({
      mutationFn: () => api(notificationRoutes.markAllRead, {}),
      onSuccess,
      onError: error => showToast(format.failure(error)),
    }),
    open({ id, read, projectId, targetId }: Notification) {
      if (!read) {
        markOne.mutate(id);
      }
      if (projectId) {
        screens.navigate('Log', { projectId, logId: targetId });
      }
    },
  };
}

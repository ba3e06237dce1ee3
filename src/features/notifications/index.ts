export { useAlerts } from './hooks/useAlerts';
export { useUnreadCount } from './hooks/useNotifications';
export { NotificationsScreen } from './screens/NotificationsScreen';

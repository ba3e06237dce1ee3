import type { Feature } from '../../infrastructure/feature';
import { sendReminders } from './reminders';
import { routes } from './routes';

export { notify, readNotificationsOf, retractNotifications } from './notify';

export const notifications: Feature = {
  routes,
  jobs: [sendReminders],
  live(hub) {
    hub.onEvent('notification.new', event => {
      for (const peer of hub.peersOf(event.notification.userId)) {
        peer.send(event);
      }
    });
  },
};

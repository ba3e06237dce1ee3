import type { Feature } from '../../infrastructure/feature';
import { routes } from './routes';

export { notificationColumns } from './columns';
export { excerptOf, notify, retractNotifications } from './notify';

export const notifications: Feature = {
  routes,
  live(hub) {
    hub.onEvent('notification.new', event => {
      for (const peer of hub.peersOf(event.notification.userId)) {
        peer.send(event);
      }
    });
  },
};

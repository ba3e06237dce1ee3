import { notificationRoutes as routes } from '@meokjul/domain/notifications';
import {
  OK,
  signedIn,
  type AccessRow,
} from '../../../../../test/support/access';
import { postLog } from '../../work-logs/test/fixtures';

export const rows: AccessRow[] = [
  [routes.list, signedIn],
  [routes.markAllRead, signedIn],
  [
    routes.markRead,
    [401, 404, OK, 404, 404],
    async scene => {
      await postLog(scene);
      return { params: (await scene.customer.call(routes.list)).items[0] };
    },
  ],
];

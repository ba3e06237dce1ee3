import { inboxRoutes as routes } from '@meokjul/domain/inbox';
import { staffOnly, type AccessRow } from '../../../../../test/support/access';

export const rows: AccessRow[] = [
  [routes.list, staffOnly],
  [routes.counts, staffOnly],
];

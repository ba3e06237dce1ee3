import { portfolioRoutes as routes } from '@meokjul/domain/portfolio';
import {
  signedIn,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';
import { addItem, itemBody } from './fixtures';

const ofItem = async ({ staff }) => ({ params: await addItem(staff) });

export const rows: AccessRow[] = [
  [routes.list, signedIn],
  [routes.create, staffOnly, () => ({ body: itemBody })],
  [routes.read, signedIn, ofItem],
  [
    routes.edit,
    staffOnly,
    async scene => ({ ...(await ofItem(scene)), body: { published: false } }),
  ],
  [routes.remove, staffOnly, ofItem],
];

import { firmRoutes as routes } from '@meokjul/domain/firm';
import { sampleFirm } from '../../../../../dev/sample/cast';
import {
  adminOnly,
  anybody,
  signedIn,
  type AccessRow,
} from '../../../../../test/support/access';

export const rows: AccessRow[] = [
  [routes.read, signedIn],
  [routes.save, adminOnly, () => ({ body: sampleFirm })],
  [routes.legalPage, anybody, () => ({ params: { page: 'terms' } })],
  [routes.legalText, anybody, () => ({ params: { page: 'privacy' } })],
];

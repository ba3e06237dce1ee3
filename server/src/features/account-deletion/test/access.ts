import { myAccountRoutes as routes } from '@meokjul/domain/myAccount';
import { PASSWORD } from '../../../../../test/support';
import { signedIn, type AccessRow } from '../../../../../test/support/access';

export const rows: AccessRow[] = [
  [routes.keptDocuments, signedIn],
  [routes.deleteMe, signedIn, () => ({ body: { password: PASSWORD } })],
];

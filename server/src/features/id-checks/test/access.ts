import { idCheckRoutes as routes } from '@meokjul/domain/idChecks';
import { adminOnly, type AccessRow } from '../../../../../test/support/access';
import { onContract, signerOnly } from '../../contracts/test/access';
import { reviewing, showingId } from '../../contracts/test/fixtures';

export const rows: AccessRow[] = [
  [
    routes.submit,
    signerOnly,
    onContract('consented', (one, { customer }) => showingId(customer, one)),
  ],
  [routes.progress, signerOnly, onContract('sent')],
  [routes.dossier, adminOnly, onContract('draft')],
  [
    routes.review,
    adminOnly,
    onContract('consented', one => reviewing(one, 'pass')),
  ],
];

import { versionRoutes as routes } from '@meokjul/domain/appVersion';
import {
  adminOnly,
  anybody,
  type AccessRow,
} from '../../../../../test/support/access';

export const rows: AccessRow[] = [
  [routes.read, anybody],
  [
    routes.save,
    adminOnly,
    () => ({ body: { minVersion: '1.0.0', recommendedVersion: '1.0.0' } }),
  ],
];

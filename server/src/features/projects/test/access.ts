import { projectRoutes as routes } from '@meokjul/domain/projects';
import {
  members,
  ofProject,
  signedIn,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';

export const rows: AccessRow[] = [
  [routes.list, signedIn],
  [routes.read, members, ofProject],
  [routes.create, staffOnly, ({ project }) => ({ body: project })],
  [
    routes.edit,
    staffOnly,
    ({ params }) => ({ params, body: { name: '새 이름' } }),
  ],
];

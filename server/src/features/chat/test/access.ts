import { chatRoutes as routes } from '@meokjul/domain/chat';
import {
  members,
  signedIn,
  type AccessRow,
} from '../../../../../test/support/access';

export const rows: AccessRow[] = [
  [
    routes.history,
    members,
    ({ project }) => ({ params: { id: project.roomId } }),
  ],
  [routes.unread, signedIn],
];

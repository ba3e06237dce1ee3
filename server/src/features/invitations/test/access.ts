import { invitationRoutes as routes } from '@meokjul/domain/invitations';
import {
  ofProject,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';

const inviting = ({ params, stranger }) => ({
  params,
  body: { address: stranger.email },
});
const invited = async scene => ({
  params: await scene.staff.call(routes.invite, inviting(scene)),
  body: { userId: scene.stranger.id },
});

export const rows: AccessRow[] = [
  [routes.customers, staffOnly, ofProject],
  [
    routes.removeCustomer,
    staffOnly,
    ({ params, customer }) => ({ params: { ...params, userId: customer.id } }),
  ],
  [routes.invite, staffOnly, inviting],
  [routes.confirm, staffOnly, invited],
  [routes.cancel, staffOnly, invited],
];

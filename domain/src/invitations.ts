import { z } from 'zod';
import { user } from './accounts';
import { address } from './addresses';
import { id, instant } from './fields';
import { clientId, done, route } from './route';

export const INVITATION_DAYS = 30;
export const invitationStatuses = ['open', 'confirmed', 'cancelled'] as const;

export const invitation = z.object({
  id,
  projectId: id,
  address: z.string(),
  status: z.enum(invitationStatuses),
  /** The customer account that holds the address, for staff to confirm. */
  holder: user.pick({ id: true, displayName: true }).nullable(),
  expiresAt: instant,
  createdAt: instant,
});
export type Invitation = z.output<typeof invitation>;

export const invitationRoutes = {
  customers: route({
    method: 'GET',
    path: '/projects/:id/customers',
    access: 'staff',
    summary: "A project's customers and open invitations",
    reply: z.object({
      customers: z.array(
        user.pick({ id: true, displayName: true, email: true, phone: true }),
      ),
      invitations: z.array(invitation),
    }),
  }),
  removeCustomer: route({
    method: 'DELETE',
    path: '/projects/:id/customers/:userId',
    access: 'staff',
    summary: "End a customer's access to a project",
    reply: done,
  }),
  invite: route({
    method: 'POST',
    path: '/projects/:id/invitations',
    access: 'staff',
    summary: 'Invite a customer by e-mail or phone',
    body: z.object({ address, clientId }),
    reply: invitation,
    status: 201,
  }),
  confirm: route({
    method: 'POST',
    path: '/invitations/:id/confirm',
    access: 'staff',
    summary: 'Let in the account whose name staff were shown',
    body: z.object({ userId: id }),
    reply: invitation,
  }),
  cancel: route({
    method: 'POST',
    path: '/invitations/:id/cancel',
    access: 'staff',
    summary: 'Cancel an open invitation',
    reply: invitation,
  }),
};

import { invitationRoutes } from '@meokjul/domain/invitations';
import { DONE } from '@meokjul/domain/route';
import { eq } from 'drizzle-orm';
import type { Router } from '../../infrastructure/http/router';
import { users } from '../accounts/tables';
import { supersedeIfSignerRemoved } from '../contracts';
import { removeCustomers, requireProject } from '../projects';
import { projectCustomers } from '../projects/tables';
import { closeInvitation, confirmInvitation } from './decide';
import { invite } from './invite';
import { openInvitations } from './openInvitations';
import { invitations } from './tables';

export function routes(router: Router) {
  router.serve(
    invitationRoutes.customers,
    async (context, { actor, params }) => {
      await requireProject(context, actor, params.id);
      return {
        customers: await context.db
          .select({
            id: users.id,
            displayName: users.displayName,
            email: users.email,
            phone: users.phone,
          })
          .from(projectCustomers)
          .innerJoin(users, eq(users.id, projectCustomers.userId))
          .where(eq(projectCustomers.projectId, params.id))
          .orderBy(projectCustomers.ordinal),
        invitations: await openInvitations(
          context,
          eq(invitations.projectId, params.id),
        ),
      };
    },
  );
  router.write(
    invitationRoutes.removeCustomer,
    async (tx, { actor, params }) => {
      await requireProject(tx, actor, params.id);
      await supersedeIfSignerRemoved(
        tx,
        params.id,
        userId => userId === params.userId,
      );
      await removeCustomers(tx, params.id, [params.userId]);
      tx.emit({
        type: 'project.changed',
        projectId: params.id,
        subject: 'project',
      });
      return DONE;
    },
  );
  router.write(invitationRoutes.invite, (tx, { actor, params, body }) =>
    invite(tx, actor, params.id, body.address),
  );
  router.write(invitationRoutes.confirm, (tx, { params, body }) =>
    confirmInvitation(tx, params.id, body.userId),
  );
  router.write(invitationRoutes.cancel, (tx, { params }) =>
    closeInvitation(tx, params.id, 'cancelled'),
  );
}

import type { User } from '@meokjul/domain/accounts';
import { Refusal } from '@meokjul/domain/errors';
import { eq, inArray, or, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { addressesOf, eraseIdentity, isLastAdmin } from '../accounts';
import { releaseSigner } from '../id-checks';
import { invitations } from '../invitations/tables';
import { discardFiles } from '../media';
import { mediaFiles } from '../media/tables';
import { notifications } from '../notifications/tables';
import { projectCustomers, projects, projectStaff } from '../projects/tables';
import { eraseRequestsOf } from '../quote-requests';
import { eraseCopies } from './copies';

/** Gives the addresses that the user was invited at, some of which they may have given up since. */
async function leaveProjects({ db, emit }: Transaction, user: User) {
  const invited = await db
    .delete(invitations)
    .where(
      or(
        inArray(invitations.address, addressesOf(user)),
        eq(invitations.formerHolderId, user.id),
      ),
    )
    .returning();
  const left = [
    ...invited,
    ...(await db
      .delete(projectCustomers)
      .where(eq(projectCustomers.userId, user.id))
      .returning()),
    ...(await db
      .delete(projectStaff)
      .where(eq(projectStaff.userId, user.id))
      .returning()),
    ...(await db
      .update(projects)
      .set({ managerId: null })
      .where(eq(projects.managerId, user.id))
      .returning({ projectId: projects.id })),
  ];
  for (const projectId of new Set(left.map(row => row.projectId))) {
    emit({ type: 'project.changed', projectId, subject: 'project' });
  }
  return invited.map(({ address }) => address);
}

export async function deleteAccount(tx: Transaction, user: User) {
  if (await isLastAdmin(tx.db, user.id)) {
    throw new Refusal('last_admin');
  }
  await releaseSigner(tx, user.id);
  await eraseRequestsOf(tx, user.id);
  const invitedAt = await leaveProjects(tx, user);
  await discardFiles(
    tx,
    sql`${mediaFiles.uploadedBy} = ${user.id} and ${mediaFiles.audience} is null`,
  );
  await eraseIdentity(tx, user);
  await tx.db.delete(notifications).where(eq(notifications.userId, user.id));
  await eraseCopies(tx.db, user, [...addressesOf(user), ...invitedAt]);
}

import { found, Refusal } from '@meokjul/domain/errors';
import type { Invitation } from '@meokjul/domain/invitations';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { addCustomers } from '../projects';
import { openInvitations } from './openInvitations';
import { invitations } from './tables';

export async function closeInvitation(
  tx: Transaction,
  id: string,
  status: 'confirmed' | 'cancelled',
): Promise<Invitation> {
  const thisOne = eq(invitations.id, id);
  const [row] = await tx.db
    .select()
    .from(invitations)
    .where(thisOne)
    .for('update');
  const { projectId } = found(row);
  const [open] = await openInvitations(tx, thisOne);
  if (!open) {
    throw new Refusal('wrong_state');
  }
  await tx.db.update(invitations).set({ status }).where(thisOne);
  tx.emit({ type: 'project.changed', projectId, subject: 'project' });
  return { ...open, status };
}

/** `userId` is the account whose name staff saw. If the address has changed hands since, nobody is let in. */
export async function confirmInvitation(
  tx: Transaction,
  id: string,
  userId: string,
) {
  const invitation = await closeInvitation(tx, id, 'confirmed');
  if (invitation.holder?.id !== userId) {
    throw new Refusal('wrong_state');
  }
  await addCustomers(tx, invitation.projectId, [userId]);
  return invitation;
}

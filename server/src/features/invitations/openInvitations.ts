import { and, desc, eq, gt, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../infrastructure/context';
import { isActiveCustomer } from '../accounts';
import { users } from '../accounts/tables';
import { invitations } from './tables';

/** Joins an invitation to the active customer account that holds its address. */
export const holdsInvitedAddress = and(
  or(
    eq(users.email, invitations.address),
    eq(users.phone, invitations.address),
  ),
  isActiveCustomer,
);

export const isOpenAt = (now: Date) =>
  and(
    eq(invitations.status, 'open'),
    gt(invitations.expiresAt, now.toISOString()),
  );

/** Invitations that have not been decided or lapsed, each with the customer who holds its address. */
export const openInvitations = ({ db, clock }: Context, where?: SQL) =>
  db
    .select({
      id: invitations.id,
      projectId: invitations.projectId,
      address: invitations.address,
      status: invitations.status,
      holder: { id: users.id, displayName: users.displayName },
      expiresAt: invitations.expiresAt,
      createdAt: invitations.createdAt,
    })
    .from(invitations)
    .leftJoin(users, holdsInvitedAddress)
    .where(and(where, isOpenAt(clock.now())))
    .orderBy(desc(invitations.ordinal));

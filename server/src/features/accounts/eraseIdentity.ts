import { DELETED_USER, type User } from '@meokjul/domain/accounts';
import { eq, inArray, like, or } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { endSessions } from './sessions';
import { codes, passwordTries, users } from './tables';

export const addressesOf = ({ email, phone }: User) =>
  [email, phone].filter(address => address !== null);

/** Leaves a nameless row that nobody can sign in to, for the records that point at it. */
export async function eraseIdentity(tx: Transaction, user: User) {
  const { db, clock } = tx;
  const addresses = addressesOf(user);
  await db
    .update(users)
    .set({
      displayName: DELETED_USER,
      email: null,
      phone: null,
      title: null,
      passwordHash: null,
      reminders: false,
      disabledAt: clock.now().toISOString(),
    })
    .where(eq(users.id, user.id));
  await db
    .delete(codes)
    .where(
      or(
        inArray(codes.address, addresses),
        like(codes.purpose, `% ${user.id}`),
      ),
    );
  await db.delete(passwordTries).where(inArray(passwordTries.email, addresses));
  await endSessions(tx, user.id);
}

import type { Role, User } from '@meokjul/domain/accounts';
import { found } from '@meokjul/domain/errors';
import { and, eq, getTableColumns, isNull, ne, or, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import { sole, takeTurn } from '../../infrastructure/database/queries';
import { invitations } from '../invitations/tables';
import { users } from './tables';

const { passwordHash, ...publicColumns } = getTableColumns(users);
export const userColumns = {
  ...publicColumns,
  hasPassword: sql<boolean>`${passwordHash} is not null`,
};

export const isActiveStaff = and(
  ne(users.role, 'customer'),
  isNull(users.disabledAt),
);

const isActive = (role: Role) =>
  and(eq(users.role, role), isNull(users.disabledAt));
export const isActiveAdmin = isActive('admin');
export const isActiveCustomer = isActive('customer');

export async function readUser(db: Database, id: string): Promise<User> {
  const [user] = await db
    .select(userColumns)
    .from(users)
    .where(eq(users.id, id));
  return found(user);
}

/** The answer holds until the transaction ends, since changes of role take turns. */
export async function isLastAdmin(db: Database, id: string) {
  await takeTurn(db, 'roles');
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(isActiveAdmin);
  return admins.length === 1 && sole(admins).id === id;
}

/** The account that holds an e-mail address or a phone number. */
export async function holderOf(
  db: Database,
  address: string,
): Promise<User | undefined> {
  const [user] = await db
    .select(userColumns)
    .from(users)
    .where(or(eq(users.email, address), eq(users.phone, address)));
  return user;
}

/** Lets open staff screens show who now holds an invited address. */
export async function announceHolder(tx: Transaction, address: string) {
  const invited = await tx.db
    .select({ projectId: invitations.projectId })
    .from(invitations)
    .where(
      and(eq(invitations.address, address), eq(invitations.status, 'open')),
    );
  for (const { projectId } of invited) {
    tx.emit({ type: 'project.changed', projectId, subject: 'project' });
  }
}

type NewAccount = Pick<
  typeof users.$inferInsert,
  'displayName' | 'language' | 'email' | 'phone' | 'passwordHash'
>;

export async function createAccount(
  tx: Transaction,
  account: NewAccount,
): Promise<User> {
  const user = sole(
    await tx.db
      .insert(users)
      .values({ ...account, createdAt: tx.clock.now().toISOString() })
      .returning(userColumns),
  );
  await announceHolder(tx, user.email ?? user.phone ?? '');
  return user;
}

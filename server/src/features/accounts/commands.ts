import { roles, type User } from '@meokjul/domain/accounts';
import { readAddress } from '@meokjul/domain/addresses';
import { eq } from 'drizzle-orm';
import type { AdminTransaction, Command } from '../../infrastructure/command';
import { takeTurn } from '../../infrastructure/database/queries';
import { endSessions } from './sessions';
import { users } from './tables';
import { holderOf, isLastAdmin } from './users';

async function accountAt({ db }: AdminTransaction, typed = '') {
  await takeTurn(db, 'roles');
  const address = readAddress(typed);
  const user = address && (await holderOf(db, address));
  if (!user) {
    throw new Error(
      `No account has the address "${typed}". Its owner signs up in the app first.`,
    );
  }
  return user;
}

async function keepAnAdmin({ db }: AdminTransaction, leaving: User) {
  if (await isLastAdmin(db, leaving.id)) {
    throw new Error(
      `${leaving.displayName} is the last admin. Make another admin first.`,
    );
  }
}

const change = (
  { db }: AdminTransaction,
  user: User,
  values: Partial<typeof users.$inferInsert>,
) => db.update(users).set(values).where(eq(users.id, user.id));

export async function disableAccount(tx: AdminTransaction, address?: string) {
  const user = await accountAt(tx, address);
  await keepAnAdmin(tx, user);
  await change(tx, user, { disabledAt: tx.clock.now().toISOString() });
  await endSessions(tx, user.id);
  return user;
}

export const setRole: Command = {
  name: 'set-role',
  usage: 'ADDRESS ROLE',
  summary: `Give an account its role: ${roles.join(', ')}.`,
  async run(tx, [address, typedRole]) {
    const role = roles.find(candidate => candidate === typedRole);
    if (!role) {
      throw new Error(`ROLE must be one of: ${roles.join(', ')}.`);
    }
    const user = await accountAt(tx, address);
    if (role !== 'admin') {
      await keepAnAdmin(tx, user);
    }
    await change(tx, user, {
      role,
      ...(role === 'customer' && { title: null }),
    });
    tx.emit({ type: 'access.changed', userId: user.id });
    return `${user.displayName} now has the role ${role}.`;
  },
};

export const accountCommands: Command[] = [
  setRole,
  {
    name: 'disable',
    usage: 'ADDRESS',
    summary: 'Sign an account out everywhere and refuse its sign-ins.',
    async run(tx, [address]) {
      const user = await disableAccount(tx, address);
      return `${user.displayName} is disabled.`;
    },
  },
  {
    name: 'enable',
    usage: 'ADDRESS',
    summary: 'Let a disabled account sign in again.',
    async run(tx, [address]) {
      const user = await accountAt(tx, address);
      await change(tx, user, { disabledAt: null });
      return `${user.displayName} is enabled.`;
    },
  },
];

import type { Language, Role } from '@meokjul/domain/accounts';
import { MINUTE } from '@meokjul/domain/seoul';
import { setRole } from '../../server/src/features/accounts/commands';
import { hashPassword } from '../../server/src/features/accounts/passwords';
import { openSession } from '../../server/src/features/accounts/sessions';
import {
  createAccount,
  readUser,
} from '../../server/src/features/accounts/users';
import { transact } from '../../server/src/infrastructure/database/transact';
import type { RunningServer } from '../../server/src/server';
import { createClient } from './client';

export const PASSWORD = 'meokjul-dev';

export interface NewPerson {
  displayName: string;
  email?: string;
  phone?: string;
  role?: Role;
  language?: Language;
  reminders?: boolean;
}

const passwordHash = hashPassword(PASSWORD);

/** Makes an account through the server's use cases, and gives a client that stays signed in as it. */
export async function addPerson(
  server: RunningServer,
  { role = 'customer', language = 'ko', ...account }: NewPerson,
) {
  const user = await transact(server.context, async tx => {
    const { id } = await createAccount(tx, {
      ...account,
      language,
      passwordHash: account.email && (await passwordHash),
    });
    if (role !== 'customer') {
      await setRole.run(tx, [account.email ?? account.phone, role]);
    }
    return readUser(tx.db, id);
  });
  const signIn = () =>
    transact(server.context, async tx =>
      openSession(tx, await readUser(tx.db, user.id)),
    );

  // Signs in afresh whenever the clock has moved far enough to age the token.
  let latest: { at: number; token: Promise<string> } | undefined;
  function token() {
    const at = server.context.clock.now().getTime();
    if (!latest || Math.abs(at - latest.at) > 10 * MINUTE) {
      latest = { at, token: signIn().then(({ accessToken }) => accessToken) };
    }
    return latest.token;
  }
  return { ...user, signIn, token, ...createClient(() => server.url, token) };
}
export type Person = Awaited<ReturnType<typeof addPerson>>;

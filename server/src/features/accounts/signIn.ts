import type { accountRoutes } from '@meokjul/domain/accounts';
import { Refusal } from '@meokjul/domain/errors';
import type { Body } from '@meokjul/domain/route';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../infrastructure/context';
import { transact } from '../../infrastructure/database/transact';
import { withCode } from './codes';
import { checkPassword, hashPassword, setPassword } from './passwords';
import { endSessions, openSession } from './sessions';
import { users } from './tables';
import { createAccount, holderOf, userColumns } from './users';

type Input<Name extends keyof typeof accountRoutes> = Body<
  (typeof accountRoutes)[Name]
>;

export async function logIn(
  context: Context,
  { email, password }: Input<'logIn'>,
) {
  const account = await checkPassword(context, email, password);
  return transact(context, async tx => {
    // Read again under a lock: a reset may have landed while the hash was being checked.
    const [user] = account
      ? await tx.db
          .select(userColumns)
          .from(users)
          .where(
            and(
              eq(users.id, account.id),
              eq(users.passwordHash, account.passwordHash),
            ),
          )
          .for('share')
      : [];
    if (!user) {
      throw new Refusal('wrong_password');
    }
    return openSession(tx, user);
  });
}

export const signUp = (
  context: Context,
  { email, code, password, displayName, language }: Input<'signUp'>,
) =>
  withCode(context, { address: email, purpose: 'sign-up', code }, async tx => {
    if (await holderOf(tx.db, email)) {
      throw new Refusal('wrong_code');
    }
    const passwordHash = await hashPassword(password);
    return openSession(
      tx,
      await createAccount(tx, { email, displayName, language, passwordHash }),
    );
  });

export const resetPassword = (
  context: Context,
  { email, code, password }: Input<'resetPassword'>,
) =>
  withCode(context, { address: email, purpose: 'reset', code }, async tx => {
    const user = await holderOf(tx.db, email);
    if (!user) {
      throw new Refusal('wrong_code');
    }
    await setPassword(tx, { id: user.id, email }, password);
    await endSessions(tx, user.id);
    return openSession(tx, { ...user, hasPassword: true });
  });

export const signInByPhone = (
  context: Context,
  { phone, code, displayName, acceptTerms, language }: Input<'verifyPhoneCode'>,
) =>
  withCode(context, { address: phone, purpose: 'phone', code }, async tx => {
    const user = await holderOf(tx.db, phone);
    if (user) {
      return openSession(tx, user);
    }
    if (!displayName || !acceptTerms) {
      throw new Refusal('validation', {
        ...(!displayName && { displayName: 'required' }),
        ...(!acceptTerms && { acceptTerms: 'terms_not_accepted' }),
      });
    }
    return openSession(
      tx,
      await createAccount(tx, { phone, displayName, language }),
    );
  });

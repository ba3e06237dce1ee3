import type { User } from '@meokjul/domain/accounts';
import { invalidField, Refusal } from '@meokjul/domain/errors';
import {
  codeAddressFor,
  type GuardedAction,
  type Proof,
} from '@meokjul/domain/myAccount';
import type { Actor, Context, Transaction } from '../../infrastructure/context';
import { transact } from '../../infrastructure/database/transact';
import { sendCode, withCode } from './codes';
import { actionCodeLetter } from './letters';
import { checkPassword } from './passwords';
import { lockOwnAccount } from './sessions';
import { readUser } from './users';

function codeFor(user: User, action: GuardedAction) {
  const address = codeAddressFor(user, action);
  if (!address) {
    throw new Refusal(
      action.startsWith('remove') ? 'last_sign_in_method' : 'address_missing',
    );
  }
  return { address, purpose: `${action} ${user.id}` as const };
}

export async function sendActionCode(
  tx: Transaction,
  actor: Actor,
  action: GuardedAction,
  ip: string,
) {
  const user = await readUser(tx.db, actor.id);
  await sendCode(tx, { ...codeFor(user, action), ip }, code =>
    actionCodeLetter(user.language, action, code),
  );
}

/**
 * Runs `work` on the caller's locked account, once they have given its password or a code.
 * A wrong one is a 422, since a 401 would tell the app that the sign-in has ended.
 */
export async function withProof<Result>(
  context: Context,
  actor: Actor,
  { action, code, password }: Proof & { action: GuardedAction },
  work: (tx: Transaction, user: User) => Promise<Result>,
) {
  const user = await readUser(context.db, actor.id);
  const run = async (tx: Transaction) =>
    work(tx, await lockOwnAccount(tx, actor));
  if (code) {
    return withCode(
      context,
      { ...codeFor(user, action), code },
      run,
      invalidField('code', 'code_wrong'),
    );
  }
  if (!password) {
    throw invalidField(user.hasPassword ? 'password' : 'code', 'required');
  }
  if (!user.email || !(await checkPassword(context, user.email, password))) {
    throw invalidField('password', 'password_wrong');
  }
  return transact(context, run);
}

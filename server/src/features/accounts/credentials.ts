import type { User } from '@meokjul/domain/accounts';
import { isEmail } from '@meokjul/domain/addresses';
import { invalidField, Refusal } from '@meokjul/domain/errors';
import {
  canSignInWithout,
  type AddressKind,
  type myAccountRoutes,
} from '@meokjul/domain/myAccount';
import type { Body } from '@meokjul/domain/route';
import { eq } from 'drizzle-orm';
import type { Actor, Context, Transaction } from '../../infrastructure/context';
import { sendLetter } from '../../infrastructure/messages/deliver';
import { invitations } from '../invitations/tables';
import { withCode } from './codes';
import { changedLetter } from './letters';
import { setPassword } from './passwords';
import { withProof } from './proof';
import { endOtherSessions, lockOwnAccount } from './sessions';
import { users } from './tables';
import { announceHolder, holderOf, readUser } from './users';

type Routes = typeof myAccountRoutes;

/** Writes to where the owner could be reached before the change, in case it was not they who made it. */
async function tellOwner(
  tx: Transaction,
  before: User,
  changed: AddressKind | 'password',
) {
  const to = before.email ?? before.phone;
  if (to) {
    await sendLetter(tx, { to, ...changedLetter(before.language, changed) });
  }
}

async function writeAddress(
  tx: Transaction,
  user: User,
  kind: AddressKind,
  address: string | null,
) {
  // A password signs nobody in without an e-mail, so it goes with it.
  const passwordHash = kind === 'email' && !address ? null : undefined;
  await tx.db
    .update(users)
    .set({ [kind]: address, passwordHash })
    .where(eq(users.id, user.id));
  const former = user[kind];
  if (former && former !== address) {
    await tx.db
      .update(invitations)
      .set({ formerHolderId: user.id })
      .where(eq(invitations.address, former));
  }
  for (const touched of [former, address]) {
    if (touched) {
      await announceHolder(tx, touched);
    }
  }
  if (address !== former) {
    await tellOwner(tx, user, kind);
  }
}

export const setAddress = (
  context: Context,
  actor: Actor,
  { address, code, password }: Body<Routes['setAddress']>,
) =>
  withCode(
    context,
    { address, purpose: `add-address ${actor.id}`, code },
    async tx => {
      const user = await lockOwnAccount(tx, actor);
      const holder = await holderOf(tx.db, address);
      if (holder && holder.id !== user.id) {
        throw new Refusal('address_taken');
      }
      if (password && (user.hasPassword || !isEmail(address))) {
        throw invalidField('password', 'invalid');
      }
      await writeAddress(
        tx,
        user,
        isEmail(address) ? 'email' : 'phone',
        address,
      );
      if (password) {
        await setPassword(tx, { id: user.id, email: address }, password);
      }
      return readUser(tx.db, user.id);
    },
    invalidField('code', 'code_wrong'),
  );

export const removeAddress = (
  context: Context,
  actor: Actor,
  { kind, code }: Body<Routes['removeAddress']>,
) =>
  withProof(
    context,
    actor,
    { action: `remove-${kind}`, code },
    async (tx, user) => {
      if (!canSignInWithout(user, kind, tx.sms !== null)) {
        throw new Refusal('last_sign_in_method');
      }
      await writeAddress(tx, user, kind, null);
      return readUser(tx.db, user.id);
    },
  );

export const changePassword = (
  context: Context,
  actor: Actor,
  { newPassword, ...proof }: Body<Routes['changePassword']>,
) =>
  withProof(
    context,
    actor,
    { ...proof, action: 'change-password' },
    async (tx, user) => {
      if (!user.email) {
        throw new Refusal('address_missing');
      }
      await setPassword(tx, { id: user.id, email: user.email }, newPassword);
      await endOtherSessions(tx, actor);
      await tellOwner(tx, user, 'password');
      return readUser(tx.db, user.id);
    },
  );

import { randomUUID } from 'node:crypto';
import { Refusal } from '@meokjul/domain/errors';
import { later, MINUTE } from '@meokjul/domain/seoul';
import { hash, verify } from '@node-rs/argon2';
import { eq, lt, lte, or, sql } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import { passwordTries, users } from './tables';

const TRIES_BEFORE_PAUSE = 10;
const PAUSE_MS = 15 * MINUTE;

/** Argon2id, the library's default. */
export const hashPassword = (password: string) => hash(password);

// Checked when there is no account, so that both answers take as long.
const decoyHash = hashPassword(randomUUID());

/** Counts the try before it is checked, so that guesses sent at once cannot pass the limit. */
async function countTry({ db, clock }: Context, email: string) {
  const lastAt = clock.now().toISOString();
  const counted = await db
    .insert(passwordTries)
    .values({ email, count: 1, lastAt })
    .onConflictDoUpdate({
      target: passwordTries.email,
      set: {
        count: sql`${passwordTries.count} % ${TRIES_BEFORE_PAUSE} + 1`,
        lastAt,
      },
      setWhere: or(
        lt(passwordTries.count, TRIES_BEFORE_PAUSE),
        lte(passwordTries.lastAt, later(clock.now(), -PAUSE_MS).toISOString()),
      ),
    });
  if (counted.rowCount === 0) {
    throw new Refusal('password_paused');
  }
}

const forgetTries = ({ db }: Context, email: string) =>
  db.delete(passwordTries).where(eq(passwordTries.email, email));

/** The account, if the password is its own. */
export async function checkPassword(
  context: Context,
  email: string,
  password: string,
) {
  await countTry(context, email);
  const [account] = await context.db
    .select()
    .from(users)
    .where(eq(users.email, email));
  const right = await verify(
    account?.passwordHash ?? (await decoyHash),
    password,
  );
  if (!right || !account?.passwordHash) {
    return undefined;
  }
  await forgetTries(context, email);
  return { id: account.id, passwordHash: account.passwordHash };
}

/** Also ends a pause. */
export async function setPassword(
  tx: Transaction,
  user: { id: string; email: string },
  password: string,
) {
  await tx.db
    .update(users)
    .set({ passwordHash: await hashPassword(password) })
    .where(eq(users.id, user.id));
  await forgetTries(tx, user.email);
}

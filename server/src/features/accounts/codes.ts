import { randomInt } from 'node:crypto';
import { CODE_MINUTES } from '@meokjul/domain/accounts';
import { isEmail } from '@meokjul/domain/addresses';
import { Refusal } from '@meokjul/domain/errors';
import type { GuardedAction } from '@meokjul/domain/myAccount';
import { DAY, HOUR, later, MINUTE } from '@meokjul/domain/seoul';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import { takeTurn } from '../../infrastructure/database/queries';
import { transact } from '../../infrastructure/database/transact';
import { sendLetter } from '../../infrastructure/messages/deliver';
import { codes } from './tables';

const GUESSES_PER_CODE = 5;
const GUESSES_PER_ADDRESS_DAY = 10;
const CODES_PER_ADDRESS_HOUR = 5;
const CODES_PER_IP_HOUR = 60;

interface CodeFor {
  address: string;
  /** A signed-in user's purpose ends in their id, so the code serves no other account. */
  purpose:
    | 'sign-up'
    | 'reset'
    | 'phone'
    | `${GuardedAction | 'add-address'} ${string}`;
}

const hashOf = (
  { keys }: Context,
  { address, purpose }: CodeFor,
  code: string,
) => keys.hash('codes', `${purpose}\n${address}\n${code}`);

/**
 * Makes a code and sends what `write` says of it. A request that must send no code
 * takes the same steps and counts the same, so the reply tells nothing about the address.
 */
export async function sendCode(
  tx: Transaction,
  target: CodeFor & { ip: string },
  write: (code: string) => { subject: string; text: string } | undefined,
) {
  const { db, clock } = tx;
  const { address, purpose, ip } = target;
  if (!isEmail(address) && !tx.sms) {
    throw new Refusal('sms_unavailable', { phone: 'sms_unavailable' });
  }
  await takeTurn(db, `codes to ${address}`);
  await takeTurn(db, `codes from ${ip}`);
  const sentThisHour = (whose: SQL) =>
    db.$count(
      codes,
      and(whose, gt(codes.createdAt, later(clock.now(), -HOUR).toISOString())),
    );
  if (
    (await sentThisHour(eq(codes.address, address))) >=
      CODES_PER_ADDRESS_HOUR ||
    (await sentThisHour(eq(codes.ip, ip))) >= CODES_PER_IP_HOUR
  ) {
    throw new Refusal('too_many_codes');
  }

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db
    .update(codes)
    .set({ hash: null })
    .where(and(eq(codes.address, address), eq(codes.purpose, purpose)));
  await db.insert(codes).values({
    ...target,
    hash: hashOf(tx, target, code),
    createdAt: clock.now().toISOString(),
  });
  const letter = write(code);
  if (letter) {
    await sendLetter(tx, {
      ...letter,
      to: address,
      expiresAt: later(clock.now(), CODE_MINUTES * MINUTE).toISOString(),
    });
  }
}

/**
 * Spends a code on `work`. If `work` throws, the code stays good.
 * A wrong guess is counted, and then answered with `wrong`.
 */
export async function withCode<Result>(
  context: Context,
  guess: CodeFor & { code: string },
  work: (tx: Transaction) => Promise<Result>,
  wrong = new Refusal('wrong_code'),
): Promise<Result> {
  const outcome = await transact(context, async tx => {
    const { db, clock } = tx;
    await takeTurn(db, `codes to ${guess.address}`);
    const recent = await db
      .select()
      .from(codes)
      .where(
        and(
          eq(codes.address, guess.address),
          gt(codes.createdAt, later(clock.now(), -DAY).toISOString()),
        ),
      );
    if (
      recent.reduce((sum, row) => sum + row.wrongGuesses, 0) >=
      GUESSES_PER_ADDRESS_DAY
    ) {
      throw new Refusal('too_many_guesses');
    }
    const live = recent.find(
      row =>
        row.hash &&
        row.purpose === guess.purpose &&
        row.wrongGuesses < GUESSES_PER_CODE &&
        new Date(row.createdAt) > later(clock.now(), -CODE_MINUTES * MINUTE),
    );
    if (!live) {
      return null;
    }
    const right = live.hash === hashOf(tx, guess, guess.code);
    await db
      .update(codes)
      .set(right ? { hash: null } : { wrongGuesses: live.wrongGuesses + 1 })
      .where(eq(codes.id, live.id));
    return right ? { result: await work(tx) } : null;
  });
  if (!outcome) {
    throw wrong;
  }
  return outcome.result;
}

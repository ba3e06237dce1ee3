import { createHash, randomBytes } from 'node:crypto';
import type { SignIn, User } from '@meokjul/domain/accounts';
import { Refusal } from '@meokjul/domain/errors';
import { DAY, later } from '@meokjul/domain/seoul';
import { and, eq, ne } from 'drizzle-orm';
import type { Actor, Context, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { transact } from '../../infrastructure/database/transact';
import { signAccessToken } from './accessTokens';
import { refreshTokens, sessions, users } from './tables';
import { readUser } from './users';

const FAMILY_LIFETIME_MS = 90 * DAY;

type Session = typeof sessions.$inferSelect;

const hashOf = (token: string) =>
  createHash('sha256').update(token).digest('hex');

/** `save` stores the new token's hash as the family's newest. */
async function issueTokens(
  tx: Transaction,
  user: User,
  save: (hash: string) => Promise<Session[]>,
): Promise<SignIn> {
  const refreshToken = randomBytes(32).toString('base64url');
  const session = sole(await save(hashOf(refreshToken)));
  await tx.db
    .insert(refreshTokens)
    .values({ hash: session.newestHash, sessionId: session.id });
  return { accessToken: signAccessToken(tx, session), refreshToken, user };
}

export function openSession(tx: Transaction, user: User) {
  if (user.disabledAt) {
    throw new Refusal('account_disabled');
  }
  const expiresAt = later(tx.clock.now(), FAMILY_LIFETIME_MS).toISOString();
  return issueTokens(tx, user, newestHash =>
    tx.db
      .insert(sessions)
      .values({ userId: user.id, newestHash, expiresAt })
      .returning(),
  );
}

/** Ends one of a user's sign-ins, or all of them. */
export async function endSessions(
  tx: Pick<Transaction, 'db' | 'emit'>,
  userId: string,
  sessionId?: string,
) {
  await tx.db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        sessionId ? eq(sessions.id, sessionId) : undefined,
      ),
    );
  tx.emit({ type: 'access.changed', userId, sessionId });
}

/** Ends every sign-in of a user but the one that they are using. */
export async function endOtherSessions(tx: Transaction, actor: Actor) {
  const ended = await tx.db
    .delete(sessions)
    .where(and(eq(sessions.userId, actor.id), ne(sessions.id, actor.sessionId)))
    .returning({ sessionId: sessions.id });
  for (const { sessionId } of ended) {
    tx.emit({ type: 'access.changed', userId: actor.id, sessionId });
  }
}

/** The caller's account, locked. A reset or a deletion that got there first has signed them out. */
export async function lockOwnAccount({ db }: Transaction, actor: Actor) {
  await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, actor.id))
    .for('no key update');
  if ((await db.$count(sessions, eq(sessions.id, actor.sessionId))) === 0) {
    throw new Refusal('signed_out');
  }
  return readUser(db, actor.id);
}

async function lockFamily({ db }: Transaction, hash: string) {
  const [row] = await db
    .select()
    .from(sessions)
    .innerJoin(refreshTokens, eq(refreshTokens.sessionId, sessions.id))
    .where(eq(refreshTokens.hash, hash))
    .for('update', { of: sessions });
  return row?.sessions;
}

export async function logOut(tx: Transaction, refreshToken: string) {
  const session = await lockFamily(tx, hashOf(refreshToken));
  if (session) {
    await endSessions(tx, session.userId, session.id);
  }
}

/**
 * The parent stays good so that a refresh whose reply was lost can be repeated.
 * Any older token must have been copied, so it ends the family.
 */
export async function refreshSession(context: Context, refreshToken: string) {
  const hash = hashOf(refreshToken);
  const signIn = await transact(context, async tx => {
    const session = await lockFamily(tx, hash);
    if (!session) {
      return null;
    }
    if (
      ![session.newestHash, session.parentHash].includes(hash) ||
      new Date(session.expiresAt) <= tx.clock.now()
    ) {
      await endSessions(tx, session.userId, session.id);
      return null;
    }
    return issueTokens(tx, await readUser(tx.db, session.userId), newestHash =>
      tx.db
        .update(sessions)
        .set({ newestHash, parentHash: hash })
        .where(eq(sessions.id, session.id))
        .returning(),
    );
  });
  // Thrown out here, so that the end of the family is committed.
  if (!signIn) {
    throw new Refusal('signed_out');
  }
  return signIn;
}

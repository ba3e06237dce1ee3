import { randomUUID } from 'node:crypto';
import { Refusal } from '@meokjul/domain/errors';
import { MINUTE } from '@meokjul/domain/seoul';
import { sql } from 'drizzle-orm';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Actor, Context, Identify } from '../../infrastructure/context';
import { createBatchLoader } from '../../infrastructure/database/batchLoader';
import { prepared } from '../../infrastructure/database/queries';
import type { Keys } from '../../infrastructure/keys';
import { oncePer } from '../../infrastructure/oncePer';
import type { sessions } from './tables';

const LIFETIME_MS = 15 * MINUTE;

interface Claims {
  sub: string;
  sid: string;
  exp: number;
  /** Keeps two tokens of one second apart: the app tells that it has a new one by comparing them. */
  jti: string;
}

const jwtOf = oncePer((keys: Keys) => {
  const key = keys.keyFor('access tokens');
  return {
    sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
    // Expiry is checked below, by the server's clock.
    verify: createVerifier({
      key,
      algorithms: ['HS256'],
      ignoreExpiration: true,
      cache: true,
    }),
  };
});

export function signAccessToken(
  { keys, clock }: Context,
  session: typeof sessions.$inferSelect,
) {
  const expiresAt = Math.min(
    clock.now().getTime() + LIFETIME_MS,
    Date.parse(session.expiresAt),
  );
  return jwtOf(keys).sign({
    sub: session.userId,
    sid: session.id,
    jti: randomUUID(),
    exp: Math.floor(expiresAt / 1000),
  } satisfies Claims);
}

function readClaims(keys: Keys, token: string): Claims {
  try {
    return jwtOf(keys).verify(token);
  } catch {
    throw new Refusal('signed_out');
  }
}

// The ids come as JSON: an array's length would have the statement planned anew for each call.
const signedInUser = prepared(db => {
  const query = db
    .select({
      user: sql<Pick<Actor, 'id' | 'role'> | null>`(
        select json_build_object('id', users.id, 'role', role)
        from sessions join users on users.id = user_id
        where sessions.id = value::uuid and disabled_at is null)`,
    })
    .from(
      sql`json_array_elements_text(${sql.placeholder('sids')}) with ordinality`,
    )
    .orderBy(sql`ordinality`)
    .prepare('signed_in_users');
  return createBatchLoader(async (sids: string[]) => {
    const rows = await query.execute({ sids: JSON.stringify(sids) });
    return rows.map(({ user }) => user);
  });
});

/** Asks the database each time, so that a sign-out or a new role holds from the next request. */
export const identify: Identify = async ({ db, keys, clock }, token) => {
  const { sid, exp } = readClaims(keys, token);
  const expiresAt = exp * 1000;
  const user =
    expiresAt > clock.now().getTime() && (await signedInUser(db)(sid));
  if (!user) {
    throw new Refusal('signed_out');
  }
  return { ...user, sessionId: sid, expiresAt };
};

import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../context';
import { sole } from '../database/queries';
import { firstReplies } from './tables';

/** Does `work` once for each `clientId`. A repeat, even a simultaneous one, gets the first result. */
export async function once<Result>(
  { db }: Transaction,
  {
    userId,
    path,
    clientId,
  }: { userId: string; path: string; clientId?: string },
  work: () => Promise<Result>,
): Promise<Result> {
  if (!clientId) {
    return work();
  }
  const same = and(
    eq(firstReplies.userId, userId),
    eq(firstReplies.path, path),
    eq(firstReplies.clientId, clientId),
  );
  const claim = await db
    .insert(firstReplies)
    .values({ userId, path, clientId })
    .onConflictDoNothing();
  if (claim.rowCount === 0) {
    return sole(await db.select().from(firstReplies).where(same))
      .reply as Result;
  }
  const reply = await work();
  await db.update(firstReplies).set({ reply }).where(same);
  return reply;
}

import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { readUser } from '../accounts';
import { notify } from '../notifications';
import { projectCustomers } from '../projects/tables';
import { followers } from './access';

/** An unread notification is raised again for a newer message, but no more often than this. */
const RENOTIFY_INTERVAL = sql`interval '10 seconds'`;
const IMAGE_EXCERPT = '📷';

/** A table of the `id` of each follower who must be notified of a message sent at `now`. */
export const selectFollowersToNotify = (now: SQLWrapper | string) => sql`(
  select follower.id from ${followers} follower
  where follower.id <> all(array(
    select user_id from notifications
    where target_id = chat_rooms.id and not read and created_at > ${now}::timestamptz - ${RENOTIFY_INTERVAL})))`;

/** Notifies each follower of the newest of these messages that is not their own. */
export async function notifyFollowers(
  tx: Transaction,
  { id, projectId }: { id: string; projectId: string },
  messages: { senderId: string; text?: string | null }[],
) {
  // A removal waits for this commit, and so takes the new notification with it.
  await tx.db
    .select()
    .from(projectCustomers)
    .where(eq(projectCustomers.projectId, projectId))
    .for('key share');
  const { rows } = await tx.db.execute<{ id: string }>(sql`
    select distinct due.id from chat_rooms, lateral ${selectFollowersToNotify(tx.clock.now().toISOString())} due
    where chat_rooms.id = ${id}`);

  let due = rows.map(row => row.id);
  for (const { senderId, text } of messages.toReversed()) {
    const others = due.filter(userId => userId !== senderId);
    due = due.filter(userId => userId === senderId);
    if (others.length > 0) {
      const { displayName } = await readUser(tx.db, senderId);
      await notify(tx, others, {
        event: 'chat_message',
        targetId: id,
        projectId,
        excerpt: `${displayName}: ${text ?? IMAGE_EXCERPT}`,
      });
    }
  }
}

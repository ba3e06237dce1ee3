import { DELETED_USER, type User } from '@meokjul/domain/accounts';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database/connect';
import { eventBatches } from '../../infrastructure/events/tables';
import { firstReplies } from '../../infrastructure/http/tables';
import { chatMessages } from '../chat/tables';
import { notifications } from '../notifications/tables';

/** A chat excerpt starts with its sender's name as it was then, so all go in the rooms where the user spoke. */
const dropChatExcerpts = (db: Database, user: User) =>
  db
    .update(notifications)
    .set({ excerpt: null })
    .where(
      inArray(
        notifications.targetId,
        db
          .select({ id: chatMessages.roomId })
          .from(chatMessages)
          .where(eq(chatMessages.senderId, user.id)),
      ),
    );

/** Events of notifications that are gone or have lost their excerpt. The rest of a batch may still be awaited. */
const dropStaleEvents = (db: Database) =>
  db.execute(sql`
    update ${eventBatches} set events = (
      select coalesce(jsonb_agg(sent order by place), '[]')
      from jsonb_array_elements(events) with ordinality as batch (sent, place)
      where sent->>'type' <> 'notification.new' or exists (
        select from ${notifications}
        where ${notifications.id} = (sent#>>'{notification,id}')::uuid
          and (${notifications.excerpt} is not null or sent#>>'{notification,excerpt}' is null)
      )
    )
    where events @> '[{"type": "notification.new"}]'`);

/** A name beside the user's id is theirs too, though it may be an earlier or a legal one. */
function withoutUser(reply: unknown, user: User, addresses: string[]): unknown {
  const theirs: unknown[] = [user.displayName, ...addresses];
  return JSON.parse(JSON.stringify(reply), function (key, value) {
    const idKey = key === 'displayName' ? 'id' : key.replace(/Name$/, 'Id');
    return theirs.includes(value) || (idKey !== key && this[idKey] === user.id)
      ? DELETED_USER
      : value;
  });
}

/** Other people's are rewritten, not deleted: a repeated request must still create nothing. */
async function cleanFirstReplies(
  db: Database,
  user: User,
  addresses: string[],
) {
  await db.delete(firstReplies).where(eq(firstReplies.userId, user.id));
  const mentions = [user.id, ...addresses].map(
    text =>
      sql`strpos(${firstReplies.reply}::text, ${JSON.stringify(text)}) > 0`,
  );
  for (const row of await db
    .select()
    .from(firstReplies)
    .where(or(...mentions))) {
    await db
      .update(firstReplies)
      .set({ reply: withoutUser(row.reply, user, addresses) })
      .where(
        and(
          eq(firstReplies.userId, row.userId),
          eq(firstReplies.path, row.path),
          eq(firstReplies.clientId, row.clientId),
        ),
      );
  }
}

/** Erases what the server has copied of a user into other records. Their own must be gone first. */
export async function eraseCopies(
  db: Database,
  user: User,
  addresses: string[],
) {
  await dropChatExcerpts(db, user);
  await dropStaleEvents(db);
  await cleanFirstReplies(db, user, addresses);
}

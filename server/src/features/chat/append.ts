import { Refusal } from '@meokjul/domain/errors';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import { prepared, sole } from '../../infrastructure/database/queries';
import { sendHint } from '../../infrastructure/events/event';
import { rootCause } from '../../infrastructure/log';
import { attachFiles } from '../media';
import { selectAuthorizedSessions, serializeSessionIds } from './access';
import { roomHint } from './hints';
import { notifyFollowers, selectFollowersToNotify } from './notifyFollowers';
import { chatRooms } from './tables';

const UNIQUE_VIOLATION = '23505';

/** `id` is generated before the commit, so that a retried commit recognises its own rows. */
export interface NewMessage {
  id: string;
  senderId: string;
  sessionId: string;
  clientId: string;
  text?: string | null;
  imageId?: string | null;
}

/** The row that has a new message's `clientId`: that message, or the original that it duplicates. */
interface StoredMessage {
  id: string;
  seq: number;
}

const toIncomingRows = (messagesJson: unknown) => sql`rows from (
  json_to_recordset(${messagesJson}::json)
  as (id uuid, "senderId" uuid, "sessionId" uuid, "clientId" text, text text, "imageId" uuid)
) with ordinality incoming`;

/** One statement that numbers and inserts messages, or does nothing unless `condition` holds. */
function buildInsert(db: Database, condition?: SQL) {
  const count = sql`${sql.placeholder('count')}::int`;
  const room = db.$with('room').as(
    db
      .update(chatRooms)
      .set({ lastSeq: sql`last_seq + ${count}` })
      .where(and(eq(chatRooms.id, sql.placeholder('roomId')), condition))
      .returning({ id: chatRooms.id, lastSeq: chatRooms.lastSeq }),
  );
  const inserted = db.$with('inserted', {}).as(sql`
    insert into chat_messages (id, room_id, seq, client_id, sender_id, text, image_id, created_at)
    select incoming.id, room.id, room.last_seq - ${count} + ordinality,
      "clientId", "senderId", text, "imageId", ${sql.placeholder('now')}
    from room, ${toIncomingRows(sql.placeholder('messages'))}`);
  return db
    .with(room, inserted)
    .select({
      lastSeq: room.lastSeq,
      hinted: sendHint(sql.placeholder('hint')),
    })
    .from(room);
}

/** Returns undefined where the statement's condition did not hold. */
async function executeInsert(
  context: Context,
  statement: Pick<ReturnType<typeof buildInsert>, 'execute'>,
  roomId: string,
  messages: NewMessage[],
): Promise<StoredMessage[] | undefined> {
  const senderIds = [...new Set(messages.map(message => message.senderId))];
  const [room] = await statement.execute({
    roomId,
    count: messages.length,
    messages: JSON.stringify(messages),
    sessionIds: serializeSessionIds(messages),
    onlySenderId: senderIds.length === 1 ? senderIds[0] : null,
    now: context.clock.now().toISOString(),
    hint: roomHint(context, roomId),
  });
  if (!room) {
    return undefined;
  }
  const firstSeq = room.lastSeq - messages.length + 1;
  return messages.map(({ id }, index) => ({ id, seq: firstSeq + index }));
}

// Subqueries use the snapshot from before any wait for the room's row lock. A read position
// committed during that wait may have cleared a notification, which the last line detects.
const textInsert = prepared(db =>
  buildInsert(
    db,
    sql`json_array_length(${sql.placeholder('sessionIds')}) = (
      select count(*) from ${selectAuthorizedSessions(sql.placeholder('sessionIds'))} authorized)
    and not exists (
      select from ${selectFollowersToNotify(sql.placeholder('now'))} due
      where due.id is distinct from ${sql.placeholder('onlySenderId')})
    and last_read_turn = (select last_read_turn from chat_rooms earlier where earlier.id = chat_rooms.id)`,
  ).prepare('insert_text_messages'),
);

/**
 * The fast path, which commits a batch with one statement. It stores nothing and returns undefined
 * if the batch has an image, a duplicate or an unauthorized sender, or if a notification is due.
 */
export async function tryAppendText(
  context: Context,
  roomId: string,
  messages: NewMessage[],
) {
  if (messages.some(message => message.imageId)) {
    return undefined;
  }
  try {
    return await executeInsert(
      context,
      textInsert(context.db),
      roomId,
      messages,
    );
  } catch (error) {
    if (rootCause(error).code === UNIQUE_VIOLATION) {
      return undefined;
    }
    throw error;
  }
}

type MessageCheck = { authorized: boolean; original: StoredMessage | null };

/** For each message: whether its sender may write to the room, and the stored message that it duplicates. */
async function checkMessages(
  { db }: Transaction,
  roomId: string,
  messages: NewMessage[],
) {
  const { rows } = await db.execute<MessageCheck>(sql`
    select "sessionId" in ${selectAuthorizedSessions(serializeSessionIds(messages))} as authorized, (
      select json_build_object('id', message.id, 'seq', seq) from chat_messages message
      where sender_id = "senderId" and client_id = "clientId" and room_id = chat_rooms.id) as original
    from chat_rooms, ${toIncomingRows(JSON.stringify(messages))}
    where chat_rooms.id = ${roomId}
    order by ordinality`);
  return rows;
}

/** Resolves with the refusal where the image is not the sender's to attach. */
const attachImage = (
  tx: Transaction,
  projectId: string,
  { imageId, senderId }: NewMessage,
) =>
  attachFiles(tx, {
    field: 'imageId',
    ids: imageId ? [imageId] : [],
    kind: 'chat_image',
    projectId,
    uploaderId: senderId,
    audience: 'project',
  }).catch(error => (error instanceof Refusal ? error : Promise.reject(error)));

/** Stores any batch, with its attachments and notifications. Returns each message's row or refusal. */
export async function appendMessages(
  tx: Transaction,
  roomId: string,
  messages: NewMessage[],
) {
  const rooms = await tx.db
    .select()
    .from(chatRooms)
    .where(eq(chatRooms.id, roomId))
    .for('no key update');
  const checks = await checkMessages(tx, roomId, messages);
  const accepted: NewMessage[] = [];
  const acceptedByKey = new Map<string, StoredMessage>();

  async function resolveMessage(message: NewMessage, check?: MessageCheck) {
    if (!check?.authorized) {
      return new Refusal('not_found');
    }
    const idempotencyKey = message.senderId + message.clientId;
    const original = check.original ?? acceptedByKey.get(idempotencyKey);
    if (original) {
      return original;
    }
    const { projectId, lastSeq } = sole(rooms);
    const refusal = await attachImage(tx, projectId, message);
    if (refusal) {
      return refusal;
    }
    accepted.push(message);
    const stored = { id: message.id, seq: lastSeq + accepted.length };
    acceptedByKey.set(idempotencyKey, stored);
    return stored;
  }

  const results: (StoredMessage | Refusal)[] = [];
  for (const [index, message] of messages.entries()) {
    results.push(await resolveMessage(message, checks[index]));
  }
  if (accepted.length > 0) {
    await executeInsert(tx, buildInsert(tx.db), roomId, accepted);
    await notifyFollowers(tx, sole(rooms), accepted);
  }
  return results;
}

import { Refusal } from '@meokjul/domain/errors';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import { prepared, sole } from '../../infrastructure/database/queries';
import { transact } from '../../infrastructure/database/transact';
import { sendHint } from '../../infrastructure/events/event';
import { attachFiles } from '../media';
import { barredAmong, signInsOf } from './access';
import { roomHint } from './hints';
import { chatRooms } from './tables';
import { notYetTold, tellFollowers } from './tellFollowers';

/** A message on its way in. Its id is made beforehand, so that a retried commit knows its own rows. */
export interface Draft {
  id: string;
  senderId: string;
  sessionId: string;
  clientId: string;
  text?: string | null;
  imageId?: string | null;
}

/** The message that holds a draft's clientId: the draft itself, or one sent earlier. */
interface Stored {
  id: string;
  seq: number;
}

const draftRows = (json: unknown) => sql`rows from (
  json_to_recordset(${json}::json)
  as (id uuid, "senderId" uuid, "sessionId" uuid, "clientId" text, text text, "imageId" uuid)
) with ordinality draft`;

/** Numbers and stores drafts in one statement, or does nothing unless `condition` holds. */
function insertion(db: Database, condition?: SQL) {
  const count = sql`${sql.placeholder('count')}::int`;
  const room = db.$with('room').as(
    db
      .update(chatRooms)
      .set({ lastSeq: sql`last_seq + ${count}` })
      .where(and(eq(chatRooms.id, sql.placeholder('roomId')), condition))
      .returning({ id: chatRooms.id, lastSeq: chatRooms.lastSeq }),
  );
  const written = db.$with('written', {}).as(sql`
    insert into chat_messages (id, room_id, seq, client_id, sender_id, text, image_id, created_at)
    select draft.id, room.id, room.last_seq - ${count} + ordinality,
      "clientId", "senderId", text, "imageId", ${sql.placeholder('now')}
    from room, ${draftRows(sql.placeholder('drafts'))}`);
  return db
    .with(room, written)
    .select({
      lastSeq: room.lastSeq,
      hinted: sendHint(sql.placeholder('hint')),
    })
    .from(room);
}

async function insert(
  context: Context,
  statement: Pick<ReturnType<typeof insertion>, 'execute'>,
  roomId: string,
  drafts: Draft[],
): Promise<Stored[]> {
  const senders = [...new Set(drafts.map(draft => draft.senderId))];
  const rooms = await statement.execute({
    roomId,
    count: drafts.length,
    drafts: JSON.stringify(drafts),
    signIns: signInsOf(drafts),
    onlySender: senders.length === 1 ? senders[0] : null,
    now: context.clock.now().toISOString(),
    hint: roomHint(context, roomId),
  });
  return rooms.flatMap(({ lastSeq }) =>
    drafts.map(({ id }, place) => ({
      id,
      seq: lastSeq - drafts.length + place + 1,
    })),
  );
}

// Subqueries see the tables as they were before any wait for the room's row. A read in between
// may have cleared a notification, which the last line notices.
const plainInsertion = prepared(db =>
  insertion(
    db,
    sql`not exists ${barredAmong(sql.placeholder('signIns'))}
    and not exists (
      select from ${draftRows(sql.placeholder('drafts'))}
      where (
        select true from chat_messages where sender_id = "senderId" and client_id = "clientId" limit 1))
    and not exists (
      select from ${notYetTold(sql.placeholder('now'))} due
      where due.id is distinct from ${sql.placeholder('onlySender')})
    and last_read_turn = (select last_read_turn from chat_rooms earlier where earlier.id = chat_rooms.id)`,
  ).prepare('plain_messages'),
);

const keyOf = ({ senderId, clientId }: Draft) => senderId + clientId;

/** For each draft: whether its sender may write here, and the message that it repeats. */
async function examine({ db }: Transaction, roomId: string, drafts: Draft[]) {
  const { rows } = await db.execute<{
    allowed: boolean;
    earlier: Stored | null;
  }>(sql`
    select "sessionId" not in ${barredAmong(signInsOf(drafts))} as allowed, (
      select json_build_object('id', message.id, 'seq', seq) from chat_messages message
      where sender_id = "senderId" and client_id = "clientId" and room_id = chat_rooms.id) as earlier
    from chat_rooms, ${draftRows(JSON.stringify(drafts))}
    where chat_rooms.id = ${roomId}
    order by ordinality`);
  return rows;
}

/** Gives the refusal where the image is not the sender's to attach. */
const attachImage = (
  tx: Transaction,
  projectId: string,
  { imageId, senderId }: Draft,
) =>
  attachFiles(tx, {
    field: 'imageId',
    ids: imageId ? [imageId] : [],
    kind: 'chat_image',
    projectId,
    uploaderId: senderId,
    audience: 'project',
  }).catch(error => (error instanceof Refusal ? error : Promise.reject(error)));

async function appendInFull(tx: Transaction, roomId: string, drafts: Draft[]) {
  const rooms = await tx.db
    .select()
    .from(chatRooms)
    .where(eq(chatRooms.id, roomId))
    .for('no key update');
  const verdicts = await examine(tx, roomId, drafts);
  const fresh: Draft[] = [];
  const taken = new Map<string, Stored>();

  async function decide(draft: Draft, verdict?: (typeof verdicts)[number]) {
    if (!verdict?.allowed) {
      return new Refusal('not_found');
    }
    const { projectId, lastSeq } = sole(rooms);
    const instead =
      verdict.earlier ??
      taken.get(keyOf(draft)) ??
      (await attachImage(tx, projectId, draft));
    if (instead) {
      return instead;
    }
    fresh.push(draft);
    const stored = { id: draft.id, seq: lastSeq + fresh.length };
    taken.set(keyOf(draft), stored);
    return stored;
  }

  const outcomes: (Stored | Refusal)[] = [];
  for (const [place, draft] of drafts.entries()) {
    outcomes.push(await decide(draft, verdicts[place]));
  }
  if (fresh.length > 0) {
    await insert(tx, insertion(tx.db), roomId, fresh);
    await tellFollowers(tx, sole(rooms), fresh);
  }
  return outcomes;
}

/**
 * Commits a batch of messages, with their notifications. In a busy room nearly every batch is new
 * text from members, of which everybody has just been told, and that takes a single statement.
 */
export async function appendMessages(
  context: Context,
  roomId: string,
  drafts: Draft[],
) {
  const mayBePlain =
    !drafts.some(draft => draft.imageId) &&
    new Set(drafts.map(keyOf)).size === drafts.length;
  const stored = mayBePlain
    ? await insert(context, plainInsertion(context.db), roomId, drafts)
    : [];
  return stored.length > 0
    ? stored
    : transact(context, tx => appendInFull(tx, roomId, drafts));
}

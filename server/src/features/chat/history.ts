import type { chatRoutes, Message, ReadPosition } from '@meokjul/domain/chat';
import { found } from '@meokjul/domain/errors';
import type { Query, Reply } from '@meokjul/domain/route';
import { sql } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { isoText } from '../../infrastructure/database/columns';
import { ordinalBefore, prepared } from '../../infrastructure/database/queries';
import { viewerOf } from '../projects';
import { isViewersRoom } from './access';
import { chatRooms } from './tables';

// As subqueries, these values are hidden from the planner. Otherwise it finds a custom plan
// cheaper than the cached generic one, and plans the statement again on every execution.
const seq = sql`(select ${sql.placeholder('seq')}::bigint)`;
const maxRows = sql`(select ${sql.placeholder('limit')}::int)`;
const sides = {
  before: sql`seq < ${seq} order by seq desc`,
  // `seq` has no gaps. The upper bound keeps the plan's estimated cost low as the table grows.
  after: sql`seq > ${seq} and seq <= ${seq} + ${maxRows} order by seq`,
};
type Side = keyof typeof sides;

/** Up to `limit` of the room's messages on one side of `seq`, nearest first, as the API shows them. */
export const messagesOn = (side: Side) => sql<Message[]>`to_json(array(
  select json_build_object(
    'id', message.id,
    'roomId', room_id,
    'seq', seq,
    'clientId', client_id,
    'senderId', sender_id,
    'senderName', sender.display_name,
    'senderTitle', sender.title,
    'text', text,
    'imageId', image_id,
    'imageRatio', (select round(width::numeric / height, 3) from media_files where media_files.id = image_id),
    'createdAt', ${isoText(sql`message.created_at`)})
  from chat_messages message,
    lateral (select display_name, title from users where users.id = sender_id limit 1) sender
  where room_id = chat_rooms.id and ${sides[side]}
  limit ${maxRows}))`;

const reads = sql<ReadPosition[]>`to_json(array(
  select json_build_object('userId', user_id, 'seq', seq, 'isStaff', users.role <> 'customer')
  from chat_reads join users on users.id = user_id
  where room_id = chat_rooms.id))`;

const pageOn = (side: Side) =>
  prepared(db =>
    db
      .select({ messages: messagesOn(side), reads })
      .from(chatRooms)
      .where(isViewersRoom)
      .prepare(`messages_${side}`),
  );
const pages = { before: pageOn('before'), after: pageOn('after') };

export async function readHistory(
  { db }: Context,
  viewer: Actor,
  roomId: string,
  { before, after, limit }: Query<typeof chatRoutes.history>,
): Promise<Reply<typeof chatRoutes.history>> {
  const [row] = await pages[after ? 'after' : 'before'](db).execute({
    roomId,
    seq: after ?? ordinalBefore(before),
    limit: limit + 1,
    ...viewerOf(viewer),
  });
  const page = found(row);
  const last = page.messages.length > limit && page.messages[limit - 1];
  return {
    items: page.messages.slice(0, limit),
    nextCursor: last ? String(last.seq) : null,
    reads: page.reads,
  };
}

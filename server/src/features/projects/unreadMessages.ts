import { MOST_UNREAD } from '@meokjul/domain/chat';
import { sql, type SQLWrapper } from 'drizzle-orm';

/** Bounds the search where a long stretch of a room is the user's own. */
const LOOK_BACK = 10 * MOST_UNREAD;

/** How many of the others' messages a user has yet to read, in the row's `chat_rooms`. */
export const unreadMessages = (userId: SQLWrapper) => sql<number>`(
  select count(*)::int from (
    select from chat_messages message
    where message.room_id = chat_rooms.id and sender_id <> ${userId} and message.seq > greatest(
      chat_rooms.last_seq - ${sql.raw(String(LOOK_BACK))},
      (select seq from chat_reads where chat_reads.room_id = chat_rooms.id and user_id = ${userId}))
    order by message.seq limit ${sql.raw(String(MOST_UNREAD))}) unread)`;

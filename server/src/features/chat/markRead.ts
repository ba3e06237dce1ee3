import { Refusal } from '@meokjul/domain/errors';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { sendHint } from '../../infrastructure/events/event';
import { readNotificationsOf } from '../notifications';
import { selectAuthorizedSessions, serializeSessionIds } from './access';
import { roomHint } from './hints';
import { chatRooms } from './tables';

export interface ReadMark {
  userId: string;
  sessionId: string;
  seq: number;
}

/**
 * Moves read positions: forwards only, and never past the last message.
 * Whoever has then read all that the others wrote is rid of the room's notification.
 */
export async function markRead(
  tx: Transaction,
  roomId: string,
  marks: ReadMark[],
) {
  await tx.db
    .update(chatRooms)
    .set({ lastReadTurn: sql`last_read_turn + 1` })
    .where(eq(chatRooms.id, roomId))
    .returning({ hinted: sendHint(roomHint(tx, roomId)) });

  const { rows } = await tx.db.execute<
    Omit<ReadMark, 'seq'> & { caughtUp: boolean }
  >(sql`
    with allowed as (
      select "userId", "sessionId", least(mark.seq, last_seq) as reached, last_read_turn
      from chat_rooms,
        json_to_recordset(${JSON.stringify(marks)}::json) mark("userId" uuid, "sessionId" uuid, seq bigint)
      where chat_rooms.id = ${roomId} and "sessionId" in ${selectAuthorizedSessions(serializeSessionIds(marks))}
    ), moved as (
      insert into chat_reads (room_id, user_id, seq, turn)
      select ${roomId}, "userId", max(reached), max(last_read_turn) from allowed group by "userId"
      on conflict (room_id, user_id) do update set seq = excluded.seq, turn = excluded.turn
      where chat_reads.seq < excluded.seq
    )
    select "userId", "sessionId", (
      select true from chat_messages
      where room_id = ${roomId} and seq > reached and sender_id <> "userId"
      order by seq limit 1) is null as "caughtUp"
    from allowed`);

  const caughtUp = rows.filter(row => row.caughtUp).map(row => row.userId);
  await readNotificationsOf(tx, caughtUp, roomId);
  const allowed = new Set(rows.map(row => row.sessionId));
  return marks.map(({ sessionId }) =>
    allowed.has(sessionId) ? undefined : new Refusal('not_found'),
  );
}

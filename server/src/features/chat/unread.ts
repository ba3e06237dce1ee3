import { isStaff } from '@meokjul/domain/accounts';
import { MOST_UNREAD } from '@meokjul/domain/chat';
import { HOUR, later } from '@meokjul/domain/seoul';
import { count, eq, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { prepared, sole } from '../../infrastructure/database/queries';
import type { Peer, SocketHub } from '../../infrastructure/sockets/hub';
import { isActiveStaff } from '../accounts';
import { users } from '../accounts/tables';
import { unreadMessages } from '../projects';
import { isMember } from './access';
import { chatRooms } from './tables';

/** Long enough for an app that shows the room to report the message as read. */
const GATHER_MS = 700;

const viewerId = sql`${sql.placeholder('viewerId')}::uuid`;

/** It looks at no more rooms once it has counted the most that a badge shows. */
const totalWhere = (name: string, scope: SQL) =>
  prepared(db =>
    db
      .select({ count: count() })
      .from(
        sql`(
          select from chat_rooms
          left join chat_reads own on own.room_id = chat_rooms.id and own.user_id = ${viewerId}
          cross join generate_series(1, ${unreadMessages(viewerId)})
          where last_seq > coalesce(own.seq, 0) and (${scope})
          limit ${sql.raw(String(MOST_UNREAD))}) counted`,
      )
      .prepare(name),
  );

// The rooms that have the viewer among their `followers`, found for all rooms at once.
const staffTotal = totalWhere(
  'unread_of_staff',
  sql`project_id in (select project_id from project_staff where user_id = ${viewerId})
    or project_id not in (
      select project_id from project_staff join users on users.id = user_id
      where ${sql`${isActiveStaff}`.inlineParams()})`,
);
const customerTotal = totalWhere(
  'unread_of_customer',
  sql`project_id in (select project_id from project_customers where user_id = ${viewerId})`,
);

export const countUnread = async ({ db }: Context, actor: Actor) =>
  sole(
    await (isStaff(actor) ? staffTotal : customerTotal)(db).execute({
      viewerId: actor.id,
    }),
  );

const countsInRoom = prepared(db =>
  db
    .select({
      userId: users.id,
      sessionIds: sql<
        string[]
      >`array(select id from sessions where user_id = users.id)`,
      projectId: chatRooms.projectId,
      count: unreadMessages(users.id),
    })
    .from(chatRooms)
    .innerJoin(users, isMember)
    .where(eq(chatRooms.id, sql.placeholder('roomId')))
    .prepare('unread_in_room'),
);

/** Tells the sockets that asked how much their user has yet to read in a room. Gives the way to say that one changed. */
export function watchUnread(hub: SocketHub, { db, log, clock }: Context) {
  const watchers = new Set<Peer>();
  const changed = new Set<string>();
  let timer: NodeJS.Timeout | undefined;

  hub.onFrame('unread.watch', peer => {
    if (peer.isOpen()) {
      watchers.add(peer);
    }
  });
  hub.onGone(peer => watchers.delete(peer));
  hub.onEvent('hints.missed', async () => {
    const lively = await db.select({ id: chatRooms.id }).from(chatRooms)
      .where(sql`${later(clock.now(), -HOUR).toISOString()} < (
        select created_at from chat_messages where room_id = chat_rooms.id and seq = last_seq)`);
    lively.forEach(room => noteChange(room.id));
  });

  async function report(roomId: string) {
    const members =
      watchers.size > 0 ? await countsInRoom(db).execute({ roomId }) : [];
    for (const { userId, sessionIds, ...unread } of members) {
      for (const peer of hub.peersOf(userId)) {
        if (watchers.has(peer) && sessionIds.includes(peer.actor.sessionId)) {
          peer.send({ type: 'room.unread', roomId, ...unread });
        }
      }
    }
  }

  async function reportAll() {
    for (const roomId of [...changed]) {
      changed.delete(roomId);
      await report(roomId).catch(err => {
        log.warn({ err }, 'unread messages could not be counted');
        changed.add(roomId);
      });
    }
    timer = undefined;
    changed.forEach(noteChange);
  }

  function noteChange(roomId: string) {
    changed.add(roomId);
    timer ??= setTimeout(reportAll, GATHER_MS).unref();
  }
  return noteChange;
}

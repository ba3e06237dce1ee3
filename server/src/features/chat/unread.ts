import { isStaff } from '@meokjul/domain/accounts';
import { HOUR, later } from '@meokjul/domain/seoul';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { prepared, sole } from '../../infrastructure/database/queries';
import type { Peer, SocketHub } from '../../infrastructure/sockets/hub';
import { users } from '../accounts/tables';
import { unreadMessages } from '../projects';
import { followers, isMember } from './access';
import { chatRooms } from './tables';

/** Long enough for an app that shows the room to report the message as read. */
const GATHER_MS = 700;

const viewerId = sql`${sql.placeholder('viewerId')}::uuid`;

const totalWhere = (name: string, scope: SQL) =>
  prepared(db =>
    db
      .select({
        count: sql<number>`coalesce(sum(${unreadMessages(viewerId)}), 0)::int`,
      })
      .from(chatRooms)
      .where(scope)
      .prepare(name),
  );

const staffTotal = totalWhere(
  'unread_of_staff',
  sql`last_seq > coalesce((select seq from chat_reads where room_id = chat_rooms.id and user_id = ${viewerId}), 0)
    and ${viewerId} in ${followers}`,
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

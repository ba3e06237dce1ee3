import { randomUUID } from 'node:crypto';
import { chatRoutes, type Message } from '@meokjul/domain/chat';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { sql } from 'drizzle-orm';
import type { Person } from '../../../../../dev/server/people';
import type { TestServer } from '../../../../../test/support/server';
import { openSocket } from '../../../../../test/support/socket';
import { waitUntil } from '../../../../../test/support/waitUntil';
import type { RunningServer } from '../../../server';

/** A person's socket, joined to a room. */
export async function enter(serverUrl: string, person: Person, roomId: string) {
  const client = await openSocket(serverUrl, await person.token());
  client.send({ type: 'room.join', roomId });
  const joined = await client.next('room.joined');

  const messages = (): Message[] =>
    client.frames
      .filter(frame => frame.type === 'message.new')
      .map(frame => frame.message);

  function post(text?: unknown, more = {}) {
    const frame = {
      type: 'message.send',
      roomId,
      clientId: randomUUID(),
      text,
      ...more,
    };
    client.send(frame);
    return frame.clientId;
  }

  return {
    ...client,
    joined,
    messages,
    post,
    /** Sends, and waits for the acknowledgement. */
    say(...content: Parameters<typeof post>) {
      const clientId = post(...content);
      return waitUntil(
        () => messages().find(message => message.clientId === clientId),
        'an acknowledgement',
      );
    },
    heard: (count: number) =>
      waitUntil(() => messages().length >= count, `${count} messages`),
    /** Resolves once the server has dealt with every frame sent so far. */
    async settled(...frames: object[]) {
      [...frames, { type: 'ping' }].forEach(client.send);
      await client.next('pong');
    },
  };
}

/** A new site whose room is joined by the customer's socket, `home`, and the staff member's, `office`. */
export async function openRoom(server: TestServer) {
  const site = await server.site();
  const { roomId } = site.project;
  const [home, office] = await Promise.all(
    [site.customer, site.staff].map(person =>
      enter(server.url, person, roomId),
    ),
  );
  return {
    ...site,
    roomId,
    home,
    office,
    getHistory: (query = {}) =>
      site.staff.call(chatRoutes.history, { params: { id: roomId }, query }),
    createReadFrame: (seq: number) => ({ type: 'message.read', roomId, seq }),
  };
}

/** The `[excerpt, read]` of each chat notification, newest first. */
export const listChatNotifications = async (person: Person) =>
  (await person.call(notificationRoutes.list)).items
    .filter(item => item.type === 'chat')
    .map(({ excerpt, read }) => [excerpt, read]);

export const waitForBlockedStatements = (
  { context }: TestServer,
  count: number,
) =>
  waitUntil(async () => {
    const { rowCount } = await context.db.execute(
      sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount >= count;
  }, `${count} statements to block on a lock`);

/** Fills an empty room with messages of one timestamp, whose text is `#` and their seq. */
export const fillRoom = (
  { context }: Pick<RunningServer, 'context'>,
  roomId: string,
  senderId: string,
  count: number,
) =>
  context.db.execute(sql`
    with room as (update chat_rooms set last_seq = ${count} where id = ${roomId})
    insert into chat_messages (room_id, seq, client_id, sender_id, text, created_at)
    select ${roomId}, seq, seq, ${senderId}, '#' || seq, now() from generate_series(1, ${count}) seq`);

export const upTo = (last: number, first = 1) =>
  Array.from({ length: last - first + 1 }, (_, place) => first + place);

export const seqsOf = (messages: Message[]) =>
  messages.map(message => message.seq);

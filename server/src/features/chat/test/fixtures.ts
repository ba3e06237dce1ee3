import { randomUUID } from 'node:crypto';
import type { Message } from '@meokjul/domain/chat';
import { sql } from 'drizzle-orm';
import type { Person } from '../../../../../dev/server/people';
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

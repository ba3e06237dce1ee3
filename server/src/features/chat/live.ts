import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context';
import { withConnection } from '../../infrastructure/database/connect';
import { sole } from '../../infrastructure/database/queries';
import { transact } from '../../infrastructure/database/transact';
import type { SocketHub } from '../../infrastructure/sockets/hub';
import { requireRoom } from './access';
import { appendMessages, tryAppendText, type NewMessage } from './append';
import { createFeeds } from './feeds';
import { originOf } from './hints';
import { readHistory } from './history';
import { markRead, type ReadMark } from './markRead';
import { watchUnread } from './unread';
import { createWriters } from './writers';

/** Carries out the chat's frames. Writers commit, and feeds deliver whatever any server has committed. */
export function live(hub: SocketHub, context: Context) {
  const feeds = createFeeds(context);
  const recountUnread = watchUnread(hub, context);

  function handleRoomChange(roomId: string) {
    feeds.refreshRoom(roomId);
    recountUnread(roomId);
  }

  /** The feed's query is pipelined behind the insert, so it starts as soon as that has committed. */
  const tryAppendAndDeliver = (roomId: string, messages: NewMessage[]) =>
    withConnection(context.pool, db => {
      const insertion = tryAppendText({ ...context, db }, roomId, messages);
      const delivery = feeds.deliverOnce(roomId, db);
      return insertion.finally(() => delivery);
    });

  async function commitMessages(roomId: string, messages: NewMessage[]) {
    let isDelivered = false;
    try {
      const stored = await tryAppendAndDeliver(roomId, messages);
      if (!stored) {
        return await transact(context, tx =>
          appendMessages(tx, roomId, messages),
        );
      }
      // False if a socket joined while the insert was running.
      isDelivered = feeds.hasDelivered(
        roomId,
        Math.max(...stored.map(({ seq }) => seq)),
      );
      return stored;
    } finally {
      // Also after a failure, since the commit may have succeeded and only its response been lost.
      if (!isDelivered) {
        feeds.refreshRoom(roomId);
      }
      recountUnread(roomId);
    }
  }

  const commitReads = (roomId: string, marks: ReadMark[]) =>
    transact(context, tx => markRead(tx, roomId, marks)).finally(() =>
      handleRoomChange(roomId),
    );

  const writeMessage = createWriters(context.log, commitMessages);
  const writeRead = createWriters(context.log, commitReads);

  hub.onEvent('room.changed', ({ roomId, origin }) => {
    if (origin !== originOf(context)) {
      handleRoomChange(roomId);
    }
  });
  hub.onEvent('hints.missed', feeds.refreshAll);
  hub.onGone(feeds.leaveAll);

  hub.onFrame('room.join', async (peer, { roomId }) => {
    const room = await requireRoom(context, peer.actor, roomId);
    if (peer.isOpen()) {
      peer.send({
        type: 'room.joined',
        roomId,
        lastSeq: feeds.join(peer, room),
      });
    }
  });
  hub.onFrame('room.leave', (peer, { roomId }) => feeds.leave(peer, roomId));

  hub.onFrame(
    'message.send',
    async (peer, { roomId, clientId, text, imageId }) => {
      const { id: senderId, sessionId } = peer.actor;
      const message = {
        id: randomUUID(),
        senderId,
        sessionId,
        clientId,
        text,
        imageId,
      };
      const { id, seq } = await writeMessage(roomId, message);
      if (id !== message.id || !feeds.trackOwnMessage(peer, roomId, seq)) {
        const { items } = await readHistory(context, peer.actor, roomId, {
          after: String(seq - 1),
          limit: 1,
        });
        peer.send({ type: 'message.new', message: sole(items) });
      }
    },
  );

  hub.onFrame('message.read', ({ actor }, { roomId, seq }) =>
    writeRead(roomId, { userId: actor.id, sessionId: actor.sessionId, seq }),
  );
}

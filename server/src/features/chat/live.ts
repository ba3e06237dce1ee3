import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { transact } from '../../infrastructure/database/transact';
import type { SocketHub } from '../../infrastructure/sockets/hub';
import { requireRoom } from './access';
import { appendMessages, type Draft } from './append';
import { createFeeds } from './feeds';
import { originOf } from './hints';
import { readHistory } from './history';
import { markRead, type ReadMark } from './markRead';
import { watchUnread } from './unread';
import { createWriters } from './writers';

/** Carries out the chat's frames. Writers commit, and feeds deliver whatever any server has committed. */
export function live(hub: SocketHub, context: Context) {
  const feeds = createFeeds(context);
  const recount = watchUnread(hub, context);

  function changed(roomId: string) {
    feeds.refresh(roomId);
    recount(roomId);
  }

  // Also after a failure, since only the commit's answer may have been lost.
  const writeMessage = createWriters(context.log, (roomId, drafts: Draft[]) =>
    appendMessages(context, roomId, drafts).finally(() => changed(roomId)),
  );
  const writeRead = createWriters(context.log, (roomId, marks: ReadMark[]) =>
    transact(context, tx => markRead(tx, roomId, marks)).finally(() =>
      changed(roomId),
    ),
  );

  hub.onEvent('room.changed', ({ roomId, origin }) => {
    if (origin !== originOf(context)) {
      changed(roomId);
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
      const draft = {
        id: randomUUID(),
        senderId,
        sessionId,
        clientId,
        text,
        imageId,
      };
      const { id, seq } = await writeMessage(roomId, draft);
      if (id !== draft.id || !feeds.acknowledge(peer, roomId, seq)) {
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

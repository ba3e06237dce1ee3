import { CLOSE_SIGNED_OUT, type ServerFrame } from '@meokjul/domain/socket';
import type { Actor } from '../context';
import type { ServerEvent } from '../events/event';

/** One signed-in socket. */
export interface Peer {
  actor: Actor;
  send(frame: ServerFrame): void;
  close(code: number): void;
}

type EventHandler<Type> = (
  event: Extract<ServerEvent, { type: Type }>,
) => void | Promise<void>;

/** This process's signed-in sockets, and what the slices do with each committed event. */
export function createHub() {
  const peersByUser = new Map<string, Set<Peer>>();
  const handlers = new Map<
    string,
    ((event: never) => void | Promise<void>)[]
  >();

  const hub = {
    add(peer: Peer) {
      peersByUser.set(
        peer.actor.id,
        (peersByUser.get(peer.actor.id) ?? new Set<Peer>()).add(peer),
      );
    },
    remove(peer: Peer) {
      const peers = peersByUser.get(peer.actor.id);
      if (peers?.delete(peer) && peers.size === 0) {
        peersByUser.delete(peer.actor.id);
      }
    },
    peersOf: (userId: string) => [...(peersByUser.get(userId) ?? [])],
    peers: () => [...peersByUser.values()].flatMap(peers => [...peers]),
    onEvent<Type extends ServerEvent['type']>(
      type: Type,
      handler: EventHandler<Type>,
    ) {
      handlers.set(type, [...(handlers.get(type) ?? []), handler]);
    },
    async deliver(event: ServerEvent) {
      for (const handler of handlers.get(event.type) ?? []) {
        await handler(event as never);
      }
    },
  };

  hub.onEvent('access.changed', ({ userId, sessionId }) => {
    for (const peer of hub.peersOf(userId)) {
      if (!sessionId || peer.actor.sessionId === sessionId) {
        peer.close(CLOSE_SIGNED_OUT);
      }
    }
  });
  return hub;
}
export type SocketHub = ReturnType<typeof createHub>;

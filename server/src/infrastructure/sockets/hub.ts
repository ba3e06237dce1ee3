import { CLOSE_SIGNED_OUT, type ClientFrame } from '@meokjul/domain/socket';
import type { Actor } from '../context';
import type { Hint, ServerEvent } from '../events/event';
import type { Link } from './link';

/** One signed-in socket. */
export interface Peer extends Link {
  actor: Actor;
}

/** The frames that slices handle. The endpoint answers the others itself. */
export type SliceFrame = Exclude<ClientFrame, { type: 'auth' | 'ping' }>;

type Heard = ServerEvent | Hint;
type Outcome = void | Promise<void>;

/** This process's signed-in sockets, and what the slices do with each frame and each committed event. */
export function createHub() {
  const peersByUser = new Map<string, Set<Peer>>();
  const eventHandlers = new Map<string, ((event: never) => Outcome)[]>();
  const frameHandlers = new Map<
    string,
    (peer: Peer, frame: never) => Outcome
  >();
  const goneHandlers: ((peer: Peer) => void)[] = [];
  /** For each sign-in under way, the users whose access has changed since it began. */
  const signIns = new Set<Set<string>>();

  const hub = {
    /**
     * Adds the peer that `signIn` gives. A change of access that is announced meanwhile finds
     * no socket to close, and may be newer than the answer, so then it asks again.
     */
    async admit(signIn: () => Promise<Peer>): Promise<Peer> {
      const changed = new Set<string>();
      signIns.add(changed);
      try {
        const peer = await signIn();
        const { id } = peer.actor;
        if (changed.has(id)) {
          return hub.admit(signIn);
        }
        if (peer.isOpen()) {
          peersByUser.set(
            id,
            (peersByUser.get(id) ?? new Set<Peer>()).add(peer),
          );
        }
        return peer;
      } finally {
        signIns.delete(changed);
      }
    },
    remove(peer: Peer) {
      const peers = peersByUser.get(peer.actor.id);
      if (peers?.delete(peer) && peers.size === 0) {
        peersByUser.delete(peer.actor.id);
      }
      goneHandlers.forEach(handler => handler(peer));
    },
    peersOf: (userId: string) => [...(peersByUser.get(userId) ?? [])],
    peers: () => [...peersByUser.values()].flatMap(peers => [...peers]),

    onGone(handler: (peer: Peer) => void) {
      goneHandlers.push(handler);
    },

    /** What the handler throws is sent to the peer as an `error` frame. */
    onFrame<Type extends SliceFrame['type']>(
      type: Type,
      handler: (
        peer: Peer,
        frame: Extract<SliceFrame, { type: Type }>,
      ) => Outcome,
    ) {
      frameHandlers.set(type, handler);
    },
    handle: (peer: Peer, frame: SliceFrame) =>
      frameHandlers.get(frame.type)?.(peer, frame as never),

    onEvent<Type extends Heard['type']>(
      type: Type,
      handler: (event: Extract<Heard, { type: Type }>) => Outcome,
    ) {
      eventHandlers.set(type, [...(eventHandlers.get(type) ?? []), handler]);
    },
    async deliver(event: Heard) {
      for (const handler of eventHandlers.get(event.type) ?? []) {
        await handler(event as never);
      }
    },
  };

  hub.onEvent('access.changed', ({ userId, sessionId }) => {
    signIns.forEach(changed => changed.add(userId));
    for (const peer of hub.peersOf(userId)) {
      if (!sessionId || peer.actor.sessionId === sessionId) {
        peer.close(CLOSE_SIGNED_OUT);
      }
    }
  });
  return hub;
}
export type SocketHub = ReturnType<typeof createHub>;

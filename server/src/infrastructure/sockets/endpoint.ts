import websocket from '@fastify/websocket';
import { errorStatus, Refusal } from '@meokjul/domain/errors';
import { CLOSE_SIGNED_OUT, SOCKET_PATH } from '@meokjul/domain/socket';
import type { FastifyInstance } from 'fastify';
import type { Context, Identify } from '../context';
import { toRefusal } from '../http/refusals';
import { MAX_READ_BYTES, namesOf, readFrame, type Arrival } from './frames';
import type { Peer, SocketHub } from './hub';
import { openLink } from './link';
import { createTurns } from './turns';

const SIGN_IN_WITHIN_MS = 5000;
/** How long a socket that we close may take to answer. A dead one would hold up a shutdown. */
const CLOSE_WITHIN_MS = 2000;
const MOST_REFUSALS_IN_A_ROW = 1000;
const CLOSE_MISUSED = 1008;
const CLOSE_TRY_LATER = 1013;

const isPassing = ({ code }: Refusal) =>
  code === 'rate_limited' || errorStatus[code] >= 500;

export async function serveSockets(
  app: FastifyInstance,
  context: Context,
  hub: SocketHub,
  identify: Identify,
) {
  const options = { maxPayload: MAX_READ_BYTES, closeTimeout: CLOSE_WITHIN_MS };
  await app.register(websocket, {
    options,
    // The library has already begun to close with the code that says why. Ending the link now could lose that.
    errorHandler: (_, socket) => socket.close(),
  });
  const countFrame = app.createRateLimit();
  const now = () => context.clock.now().getTime();

  app.get(SOCKET_PATH, { websocket: true }, (socket, request) => {
    const link = openLink(socket, request.socket);
    const inTurn = createTurns(socket);
    let peer: Peer | undefined;
    let refusalsInARow = 0;
    let deadline = setTimeout(link.close, SIGN_IN_WITHIN_MS, CLOSE_SIGNED_OUT);

    async function peerFor(token: string) {
      const actor = await identify(context, token);
      if (peer && peer.actor.id !== actor.id) {
        throw new Refusal('signed_out');
      }
      request.actor = actor;
      return Object.assign(link, { actor });
    }

    async function signIn(token: string) {
      peer = await hub.admit(() => peerFor(token));
      clearTimeout(deadline);
      if (link.isOpen()) {
        deadline = setTimeout(
          link.close,
          peer.actor.expiresAt - now(),
          CLOSE_SIGNED_OUT,
        );
        link.send({ type: 'ready' });
      }
    }

    async function handle(frame: Arrival) {
      const limit = await countFrame(request);
      if (!limit.isAllowed && limit.isExceeded) {
        throw new Refusal('rate_limited');
      }
      if (frame.type === 'faulty') {
        throw frame.refusal;
      }
      if (frame.type === 'auth') {
        return signIn(frame.token);
      }
      if (!peer || peer.actor.expiresAt <= now()) {
        throw new Refusal('signed_out');
      }
      return frame.type === 'ping'
        ? link.send({ type: 'pong' })
        : hub.handle(peer, frame);
    }

    function refuse(frame: Arrival, error: unknown) {
      const refusal = toRefusal(error, context.log);
      link.send({ type: 'error', ...refusal.body, ...namesOf(frame) });
      if (refusal.code === 'signed_out' || !peer) {
        link.close(isPassing(refusal) ? CLOSE_TRY_LATER : CLOSE_SIGNED_OUT);
      } else if (++refusalsInARow >= MOST_REFUSALS_IN_A_ROW) {
        link.close(CLOSE_MISUSED);
      }
    }

    socket.on('message', (bytes: Buffer) => {
      if (!link.isOpen()) {
        return;
      }
      const frame = readFrame(bytes);
      // A room's writer keeps the order, so a burst of messages can share one commit.
      const lane = frame.type === 'message.send' ? frame.roomId : undefined;
      inTurn(lane, async () => {
        try {
          await handle(frame);
          refusalsInARow = 0;
        } catch (error) {
          refuse(frame, error);
        }
      });
    });
    socket.on('close', () => {
      clearTimeout(deadline);
      if (peer) {
        hub.remove(peer);
      }
    });
  });
}

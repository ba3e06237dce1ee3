import { Refusal } from '@meokjul/domain/errors';
import {
  clientFrame,
  CLOSE_SIGNED_OUT,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@meokjul/domain/socket';
import type { FastifyInstance } from 'fastify';
import type { Context, Identify } from '../context';
import { toRefusal, validated } from '../http/refusals';
import type { Peer, SocketHub } from './hub';

const SIGN_IN_WITHIN_MS = 5000;
const CLOSE_TRY_LATER = 1013;

function readFrame(text: string): ClientFrame {
  try {
    return validated(clientFrame, JSON.parse(text));
  } catch (error) {
    throw error instanceof SyntaxError ? new Refusal('bad_request') : error;
  }
}

export function serveSockets(
  app: FastifyInstance,
  context: Context,
  hub: SocketHub,
  identify: Identify,
) {
  const countFrame = app.createRateLimit();

  app.get(SOCKET_PATH, { websocket: true }, (socket, request) => {
    let peer: Peer | undefined;
    const send = (frame: ServerFrame) => socket.send(JSON.stringify(frame));
    const close = (code: number) => socket.close(code);
    let deadline = setTimeout(close, SIGN_IN_WITHIN_MS, CLOSE_SIGNED_OUT);

    async function signIn(token: string) {
      const actor = await identify(context, token);
      if (peer && peer.actor.id !== actor.id) {
        throw new Refusal('signed_out');
      }
      if (socket.readyState !== socket.OPEN) {
        return;
      }
      peer ??= { actor, send, close };
      peer.actor = request.actor = actor;
      hub.add(peer);
      clearTimeout(deadline);
      deadline = setTimeout(
        close,
        actor.expiresAt - context.clock.now().getTime(),
        CLOSE_SIGNED_OUT,
      );
      send({ type: 'ready' });
    }

    async function handle(text: string) {
      const limit = await countFrame(request);
      if (!limit.isAllowed && limit.isExceeded) {
        throw new Refusal('rate_limited');
      }
      const frame = readFrame(text);
      if (frame.type === 'auth') {
        await signIn(frame.token);
      } else if (
        !peer ||
        peer.actor.expiresAt <= context.clock.now().getTime()
      ) {
        throw new Refusal('signed_out');
      } else {
        send({ type: 'pong' });
      }
    }

    function refuse(error: unknown) {
      const refusal = toRefusal(error, context.log);
      send({ type: 'error', ...refusal.body });
      if (refusal.code === 'signed_out' || !peer) {
        close(
          ['signed_out', 'validation', 'bad_request'].includes(refusal.code)
            ? CLOSE_SIGNED_OUT
            : CLOSE_TRY_LATER,
        );
      }
    }

    let inTurn = Promise.resolve();
    socket.on('message', data => {
      inTurn = inTurn.then(() => handle(String(data))).catch(refuse);
    });
    socket.on('close', () => {
      clearTimeout(deadline);
      if (peer) {
        hub.remove(peer);
      }
    });
  });
}

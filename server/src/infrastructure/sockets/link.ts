import type { Writable } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame } from '@meokjul/domain/socket';

const MAX_UNREAD_BYTES = 4 * 1024 * 1024;
const PING_EVERY_MS = 30_000;
const AS_TEXT = { binary: false };

/** A frame as bytes, made once however many sockets get it. */
export const encode = (frame: ServerFrame) =>
  Buffer.from(JSON.stringify(frame));

/** The sending side of a socket. It drops a client that has stopped reading, or stopped answering. */
export function openLink(socket: WebSocket, stream: Writable) {
  const isOpen = () => socket.readyState === socket.OPEN;

  function dropIfBehind() {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) {
      socket.terminate();
    }
  }

  const deferredFrames: Buffer[] = [];

  /** Sends any deferred frames and then `frames`, with one system call. */
  function write(frames: Buffer[]) {
    const allFrames = [...deferredFrames.splice(0), ...frames];
    dropIfBehind();
    if (isOpen()) {
      stream.cork();
      allFrames.forEach(frame => socket.send(frame, AS_TEXT));
      stream.uncork();
    }
  }

  /** Sends `frames` with the next write, or after `delayMs` at the latest. */
  function writeDeferred(frames: Buffer[], delayMs: number) {
    deferredFrames.push(...frames);
    setTimeout(write, delayMs, []);
  }

  let heard = true;
  const hear = () => (heard = true);
  const pulse = setInterval(() => {
    if (!heard) {
      return socket.terminate();
    }
    heard = false;
    socket.ping();
  }, PING_EVERY_MS);
  socket
    .on('message', hear)
    .on('pong', hear)
    // The library answers pings by itself, and those answers pile up like any others.
    .on('ping', dropIfBehind)
    .on('close', () => clearInterval(pulse));

  return {
    isOpen,
    write,
    writeDeferred,
    send: (frame: ServerFrame) => write([encode(frame)]),
    close: (code: number) => socket.close(code),
  };
}
export type Link = ReturnType<typeof openLink>;

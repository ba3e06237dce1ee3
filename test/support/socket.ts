import { once } from 'node:events';
import WebSocket from 'ws';
import { waitUntil } from './waitUntil';

/** A bare client of /ws that keeps every frame. With a token, it is signed in when it resolves. */
export async function openSocket(serverUrl: string, token?: string) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`);
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(data)));
  const client = {
    socket,
    frames,
    /** The close code. */
    closed: new Promise<number>(resolve => socket.on('close', resolve)),
    send: (frame: unknown) => socket.send(JSON.stringify(frame)),
    /** Takes out the oldest frame of a type that has these fields, waiting for it if need be. */
    next: (type: string, fields = {}) =>
      waitUntil(() => {
        const index = frames.findIndex(frame =>
          Object.entries({ type, ...fields }).every(
            ([name, value]) => frame[name] === value,
          ),
        );
        return index >= 0 && frames.splice(index, 1)[0];
      }, `a ${type} frame`),
  };
  await once(socket, 'open');
  if (token) {
    client.send({ type: 'auth', token });
    await client.next('ready');
  }
  return client;
}

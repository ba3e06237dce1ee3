import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test, type TestContext } from 'node:test';
import WebSocket, { WebSocketServer } from 'ws';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { openLink } from '../link';

async function connectLink(t: TestContext) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  t.after(() => server.close());
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  t.after(() => client.terminate());
  const received: string[] = [];
  client.on('message', data => received.push(String(data)));
  const [[socket, request]] = await Promise.all([
    once(server, 'connection'),
    once(client, 'open'),
  ]);
  return { link: openLink(socket, request.socket), client, received };
}

test('deferred frames are sent without a further write', async t => {
  const { link, received } = await connectLink(t);
  link.writeDeferred([Buffer.from('first')], 1);
  link.writeDeferred([Buffer.from('second')], 1);
  await waitUntil(() => received.length >= 2, 'two frames');
  assert.deepEqual(received, ['first', 'second']);
});

test('an immediate write does not overtake deferred frames', async t => {
  const { link, received } = await connectLink(t);
  link.writeDeferred([Buffer.from('first')], 50);
  link.write([Buffer.from('second')]);
  await waitUntil(() => received.length >= 2, 'two frames');
  assert.deepEqual(received, ['first', 'second']);
});

test('a closed socket is sent none of its deferred frames', async t => {
  const { link, client, received } = await connectLink(t);
  link.writeDeferred([Buffer.from('first')], 1);
  link.close(4401);
  await once(client, 'close');
  assert.deepEqual(received, []);
});

import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { test, type TestContext } from 'node:test';
import WebSocket, { WebSocketServer } from 'ws';
import { createSession } from '../../src/infrastructure/session/session';
import { createConnection } from '../../src/infrastructure/socket/connection';

/** The app's connection, with its timers in the test's hands, and a bare socket server that says only what the test tells it to. */
async function scene(t: TestContext) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const arrivals = on(server, 'connection');
  server.on('connection', socket => (socket.frames = on(socket, 'message')));
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });

  let issued = 0;
  const signIn = async () => ({
    accessToken: `token ${++issued}`,
    refreshToken: `${issued}`,
    user: { id: 'kim' },
  });
  const session = createSession(signIn, { async write() {}, async clear() {} });
  await session.begin(await signIn());
  const sockets: WebSocket[] = [];
  const connection = createConnection(
    `http://127.0.0.1:${server.address().port}`,
    url => sockets[sockets.push(new WebSocket(url)) - 1],
    session,
  );
  const onResume = t.mock.fn();
  const stop = connection.run(onResume);
  t.after(() => {
    stop();
    [...server.clients, ...sockets].forEach(socket => socket.terminate());
    server.close();
  });

  const turned = () =>
    new Promise(resolve => connection.ready.subscribe(resolve));
  async function accept() {
    const [socket] = (await arrivals.next()).value;
    const next = async () => JSON.parse((await socket.frames.next()).value[0]);
    const { token } = await next();
    socket.send('{"type":"ready"}');
    await turned();
    return { socket, token, next };
  }
  return {
    connection,
    session,
    sockets,
    onResume,
    accept,
    turned,
    tick: (ms: number) => t.mock.timers.tick(ms),
  };
}

test('a link that answers no heartbeat is replaced, and its rooms are joined again', async t => {
  const { connection, onResume, accept, tick } = await scene(t);
  const join = { type: 'room.join', roomId: 'room' };
  connection.keepUp(join);
  const first = await accept();
  assert.deepEqual(await first.next(), join);
  tick(15_000);
  assert.deepEqual(await first.next(), { type: 'ping' });
  tick(6000);
  assert.equal(connection.ready.getState(), false);
  tick(500);
  assert.deepEqual(await (await accept()).next(), join);
  assert.equal(onResume.mock.callCount(), 1);
});

test('4401 brings a new token, a renewed one is sent at once, and signing out hangs up', async t => {
  const { session, sockets, accept, turned, tick } = await scene(t);
  (await accept()).socket.close(4401);
  await turned();
  tick(500);
  const second = await accept();
  assert.equal(second.token, 'token 2');
  await session.token('token 2');
  assert.deepEqual(await second.next(), { type: 'auth', token: 'token 3' });

  await Promise.all([once(second.socket, 'close'), session.signOut()]);
  tick(60_000);
  assert.equal(sockets.length, 2);
});

test('it waits longer after each failure, up to 30 seconds, and not at all when woken', async t => {
  const { connection, sockets, tick } = await scene(t);
  async function fail() {
    sockets.at(-1).terminate();
    await once(sockets.at(-1), 'error');
    return sockets.length;
  }
  for (const ceiling of [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const tries = await fail();
    let waited = 0;
    for (; sockets.length === tries; waited += 10) {
      tick(10);
    }
    assert(ceiling / 2 <= waited && waited <= ceiling, `${waited} ms`);
  }
  const tries = await fail();
  connection.wake();
  assert.equal(sockets.length, tries + 1);
});

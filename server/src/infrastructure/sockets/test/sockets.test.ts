import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { Refusal } from '@meokjul/domain/errors';
import fc from 'fast-check';
import WebSocket, { WebSocketServer } from 'ws';
import { createHub } from '../hub';
import { openLink } from '../link';
import { createTurns } from '../turns';

test('a peer that answers no ping is reaped, and one that does is kept', async t => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  t.after(() => server.close());
  await once(server, 'listening');
  t.mock.timers.enable({ apis: ['setInterval'] });
  async function connect(autoPong: boolean) {
    const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, {
      autoPong,
    });
    const [[socket, request]] = await Promise.all([
      once(server, 'connection'),
      once(client, 'open'),
    ]);
    t.after(() => client.terminate());
    return { socket, link: openLink(socket, request.socket) };
  }
  const [alive, dead] = [await connect(true), await connect(false)];
  for (const round of [1, 2]) {
    t.mock.timers.tick(30_000);
    await once(alive.socket, 'pong');
    assert.deepEqual(
      [alive.link.isOpen(), dead.link.isOpen()],
      [true, round === 1],
    );
  }
});

test('a change of access that is announced during a sign-in is not missed', async () => {
  const hub = createHub();
  let disabled = false;
  async function signIn() {
    if (disabled) {
      throw new Refusal('signed_out');
    }
    disabled = true;
    await hub.deliver({ type: 'access.changed', userId: 'kim' });
    return { actor: { id: 'kim' }, isOpen: () => true };
  }
  await assert.rejects(hub.admit(signIn), { code: 'signed_out' });
  assert.deepEqual(hub.peers(), []);
});

test("a socket's work starts in order, overlaps only within a lane, and pauses the socket while much waits", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('a', 'a', 'b', undefined), {
        maxLength: 400,
        size: 'max',
      }),
      fc.scheduler(),
      async (lanes, scheduler) => {
        const [flow, started, running] = [[], [], new Set<number>()];
        let clashes = 0;
        const inTurn = createTurns({
          pause: () => flow.push('pause'),
          resume: () => flow.push('resume'),
        });
        lanes.forEach((lane, place) =>
          inTurn(lane, async () => {
            clashes += [...running].filter(
              other => !lane || lanes[other] !== lane,
            ).length;
            started.push(place);
            running.add(place);
            await scheduler.schedule(Promise.resolve());
            running.delete(place);
          }),
        );
        await scheduler.waitIdle();
        assert.deepEqual([started, clashes], [[...lanes.keys()], 0]);
        assert.deepEqual(flow, lanes.length >= 256 ? ['pause', 'resume'] : []);
      },
    ),
    { seed: 4, numRuns: 10 },
  ));

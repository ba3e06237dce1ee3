import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile } from '../../../../../test/support';
import { openRoom, seqsOf, upTo } from './fixtures';

const FRAMES_PER_MINUTE = 3000;
const server = await serverForFile({
  environment: { RATE_LIMIT_PER_MINUTE: String(FRAMES_PER_MINUTE) },
});

test('malformed and oversized frames get a clear error, and disturb nobody', async () => {
  const { roomId, home, office } = await openRoom(server);
  const unreadable = ['', '{"type":', Buffer.from([0xff, 0x00])];
  const misshapen = [
    'null',
    '[]',
    '{"type":"constructor"}',
    '['.repeat(20_000) + ']'.repeat(20_000),
    `{"type":"message.read","roomId":"${roomId}","seq":1e400}`,
    `{"type":"message.read","roomId":"${roomId}","seq":-1}`,
    '{"type":"room.join","roomId":{"a":1}}',
  ];
  for (const bytes of [...unreadable, ...misshapen]) {
    home.socket.send(bytes);
    assert.equal(
      (await home.next('error')).code,
      unreadable.includes(bytes) ? 'bad_request' : 'validation',
    );
  }
  for (const [text, fault] of [
    [' \n ', 'required'],
    [undefined, 'required'],
    [7, 'invalid'],
    ['a\0', 'bad_characters'],
    ['\ud83d', 'bad_characters'],
    ['가'.repeat(4001), 'too_long'],
  ]) {
    assert.deepEqual(
      (await home.next('error', { clientId: home.post(text) })).fields,
      { text: fault },
    );
  }
  await home.next('error', {
    clientId: home.post('가'.repeat(100_000)),
    code: 'body_too_large',
  });
  assert.equal((await home.say('🧱'.repeat(4000))).seq, 1);

  home.post('a'.repeat(2_000_000));
  assert.equal(await home.closed, 1009);
  assert.equal((await office.say('그대로')).seq, 2);
});

test('a flood is refused frame by frame and then closed, while others carry on', async () => {
  const { home, office } = await openRoom(server);
  upTo(FRAMES_PER_MINUTE).forEach(() => home.send({ type: 'ping' }));
  await home.next('error', {
    clientId: home.post('너무 자주'),
    code: 'rate_limited',
  });
  upTo(1000).forEach(() => home.send({ type: 'ping' }));
  assert.equal((await office.say('그대로')).seq, 1);
  assert.equal(await home.closed, 1008);
});

test('a client that stops reading is dropped, and the others miss nothing', async () => {
  const { home, office } = await openRoom(server);
  home.socket.pause();
  for (const round of upTo(20)) {
    upTo(50).forEach(() => office.post('🧱'.repeat(4000)));
    await office.heard(round * 50);
  }
  home.socket.resume();
  assert.equal(await home.closed, 1006);
  assert(home.messages().length < 1000);
  assert.deepEqual(seqsOf(office.messages()), upTo(1000));
});

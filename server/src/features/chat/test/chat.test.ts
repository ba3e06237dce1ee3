import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { accountRoutes } from '@meokjul/domain/accounts';
import { chatRoutes } from '@meokjul/domain/chat';
import { mediaRoutes } from '@meokjul/domain/media';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { projectRoutes } from '@meokjul/domain/projects';
import { MINUTE } from '@meokjul/domain/seoul';
import { sql } from 'drizzle-orm';
import {
  openSocket,
  photo,
  refused,
  serverForFile,
  waitUntil,
} from '../../../../../test/support';
import { readProject } from '../../projects/cards';
import { readHistory } from '../history';
import { countUnread } from '../unread';
import { enter, fillRoom, seqsOf, upTo } from './fixtures';

const FRAMES_A_MINUTE = 3000;
const server = await serverForFile({
  environment: { RATE_LIMIT_PER_MINUTE: String(FRAMES_A_MINUTE) },
});
const { db } = server.context;

async function room() {
  const site = await server.site();
  const { roomId } = site.project;
  const [home, office] = await Promise.all(
    [site.customer, site.staff].map(person =>
      enter(server.url, person, roomId),
    ),
  );
  const history = (query = {}) =>
    site.staff.call(chatRoutes.history, { params: { id: roomId }, query });
  const read = (seq: number) => ({ type: 'message.read', roomId, seq });
  return { ...site, roomId, home, office, history, read };
}

const chatNotifications = async person =>
  (await person.call(notificationRoutes.list)).items
    .filter(item => item.type === 'chat')
    .map(({ excerpt, read }) => [excerpt, read]);

test('a message reaches all who joined as the history has it, and nobody who left', async () => {
  const { staff, roomId, home, office, history } = await room();
  await staff.call(accountRoutes.editMe, { body: { title: '현장 소장' } });
  assert.deepEqual(home.joined, { type: 'room.joined', roomId, lastSeq: 0 });
  const message = await office.say(
    `  ${'타일 "도착"'.normalize('NFD')}\r\n'); -- \\ 🧱 `,
    { clientId: 'one' },
  );
  assert.deepEqual(message, {
    id: message.id,
    roomId,
    seq: 1,
    clientId: 'one',
    senderId: staff.id,
    senderName: '박소장',
    senderTitle: '현장 소장',
    text: `타일 "도착"\n'); -- \\ 🧱`,
    imageId: null,
    imageRatio: null,
    createdAt: message.createdAt,
  });
  await home.heard(1);
  assert.deepEqual((await history()).items, [message]);

  await home.settled({ type: 'room.leave', roomId });
  await office.say('또');
  await home.settled();
  assert.deepEqual(home.messages(), [message]);
  assert.equal((await home.say('방 밖에서')).seq, 3);
});

test('bursts from several sockets are numbered without gaps, each in the order sent', async () => {
  const { staff, roomId, home, office } = await room();
  for (const number of upTo(400)) {
    home.post(String(number));
    office.post(String(number));
  }
  home.send({ type: 'room.leave', roomId });
  const late = await enter(server.url, staff, roomId);
  await office.heard(800);
  assert.deepEqual(seqsOf(office.messages()), upTo(800));
  for (const name of ['김고객', '박소장']) {
    assert.deepEqual(
      office
        .messages()
        .filter(message => message.senderName === name)
        .map(message => Number(message.text)),
      upTo(400),
    );
  }
  await late.heard(800 - late.joined.lastSeq);
  assert.deepEqual(seqsOf(late.messages()), upTo(800, late.joined.lastSeq + 1));
  await waitUntil(
    () =>
      home
        .messages()
        .some(
          ({ text, senderName }) => text === '400' && senderName === '김고객',
        ),
    'the acknowledgement owed to one who left',
  );
});

test('a message sent again is stored once, and answered to its sender alone', async () => {
  const { customer, staff, roomId, home, office, history, read } = await room();
  home.socket.pause();
  home.post('도배는 언제인가요?', { clientId: 'same' });
  await office.heard(1);
  home.socket.terminate();
  await office.settled(read(1));

  const again = await enter(server.url, customer, roomId);
  assert.deepEqual(
    await again.say('도배는 언제인가요?', { clientId: 'same' }),
    office.messages()[0],
  );
  assert.deepEqual(await chatNotifications(staff), [
    ['김고객: 도배는 언제인가요?', true],
  ]);

  upTo(3).forEach(() => again.post('두 번 누름', { clientId: 'twice' }));
  await again.heard(4);
  await office.say('내일입니다', { clientId: 'same' });
  await office.heard(3);
  assert.deepEqual(seqsOf(office.messages()), [1, 2, 3]);
  assert.deepEqual(seqsOf((await history()).items), [3, 2, 1]);
});

test('50 messages with one timestamp each appear once, paged either way', async () => {
  const { staff, roomId, history } = await room();
  await fillRoom(server, roomId, staff.id, 50);
  async function pagesFrom(side: string, cursor?: string) {
    const { items, nextCursor } = await history({ [side]: cursor });
    return [
      ...seqsOf(items),
      ...(nextCursor ? await pagesFrom(side, nextCursor) : []),
    ];
  }
  assert.deepEqual(await pagesFrom('before'), upTo(50).reverse());
  assert.deepEqual(await pagesFrom('after', '0'), upTo(50));
  assert.deepEqual(await pagesFrom('before', '0'), []);
  assert.deepEqual(await pagesFrom('after', '9'.repeat(15)), []);
  await refused(
    staff.request(chatRoutes.history, {
      params: { id: roomId },
      query: { before: '9', after: '1' },
    }),
    422,
    { after: 'invalid' },
  );
});

test('an image is attached once, by its uploader, and a bad one holds back no other message', async () => {
  const { customer, staff, project, home, office } = await room();
  const image = await staff.upload(photo, {
    kind: 'chat_image',
    projectId: project.id,
  });
  const fetchImage = () =>
    customer.request(mediaRoutes.fetch, { params: image });
  assert.equal((await fetchImage()).status, 404);

  const clientId = home.post(undefined, { imageId: image.id });
  assert.equal((await home.say('그다음')).seq, 1);
  assert.equal(
    (await home.next('error', { clientId })).fields.imageId,
    'file_unavailable',
  );

  const sent = await office.say(undefined, { imageId: image.id });
  assert.deepEqual([sent.seq, sent.text, sent.imageRatio], [2, null, 1.333]);
  assert.equal((await fetchImage()).status, 200);
  office.post(undefined, { imageId: image.id, clientId: sent.clientId });
  await office.heard(3);
  assert.deepEqual(office.messages()[2], sent);
});

test('read positions move only forwards, and carry the unread counts', async () => {
  const { customer, params, project, roomId, home, office, history, read } =
    await room();
  const colleague = await server.person('staff');
  const countsOf = async person => [
    (await person.call(projectRoutes.read, { params })).unreadCount,
    (await person.call(chatRoutes.unread)).count,
  ];
  await home.settled({ type: 'unread.watch' });
  for (const text of ['하나', '둘', '셋']) {
    await office.say(text);
  }
  await home.say('내 말');
  assert.deepEqual(await countsOf(customer), [3, 3]);
  assert.deepEqual(await countsOf(colleague), [4, 0]);
  await home.next('room.unread', { roomId, projectId: project.id, count: 3 });

  await home.settled(read(2), read(1));
  assert.deepEqual(await office.next('message.read'), {
    ...read(2),
    userId: customer.id,
  });
  assert.deepEqual(await countsOf(customer), [1, 1]);

  await home.settled(read(Number.MAX_SAFE_INTEGER));
  assert.equal((await office.next('message.read')).seq, 4);
  assert.deepEqual((await history()).reads, [
    { userId: customer.id, seq: 4, isStaff: false },
  ]);
  await home.next('room.unread', { count: 0 });
  assert(!office.frames.some(frame => frame.type === 'room.unread'));
});

test('with nobody assigned a room counts for all staff, and a total stops at 100', async () => {
  const sites = [await server.site(), await server.site()];
  const totalOf = async ({ staff }) =>
    (await staff.call(chatRoutes.unread)).count;
  for (const { project, customer } of sites) {
    await fillRoom(server, project.roomId, customer.id, 60);
  }
  assert.equal(await totalOf(sites[0]), 60);

  const [, { staff, params }] = sites;
  const assign = (staffIds: string[]) =>
    staff.call(projectRoutes.edit, {
      params,
      body: { staffIds, managerId: null },
    });
  await assign([]);
  assert.equal(await totalOf(sites[0]), 100);
  await assign([staff.id]);
  assert.equal(await totalOf(sites[0]), 60);
});

test('a room keeps one unread notification for each follower, until they have read it all', async () => {
  const { customer, staff, roomId, home, office, read } = await room();
  const colleague = await server.person('staff');
  await office.say('하나');
  await office.say('둘');
  await home.say('네');
  const { notification } = await home.next('notification.new');
  assert.deepEqual(
    [notification.type, notification.targetId],
    ['chat', roomId],
  );
  assert.deepEqual(await chatNotifications(staff), [['김고객: 네', false]]);
  assert.deepEqual(await chatNotifications(colleague), []);

  server.clock.advance(MINUTE);
  await office.say('셋');
  assert.equal(
    (await home.next('notification.new')).notification.id,
    notification.id,
  );
  await home.settled(read(3));
  assert.deepEqual(await chatNotifications(customer), [['박소장: 셋', false]]);
  await home.settled(read(4));
  assert.deepEqual(await chatNotifications(customer), [['박소장: 셋', true]]);
  await office.say('넷');
  assert.deepEqual(await chatNotifications(customer), [['박소장: 넷', false]]);
});

const waitsForLock = (count = 1) =>
  waitUntil(
    async () =>
      (
        await db.execute(
          sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
      ).rowCount >= count,
    'a statement to wait',
  );

test('a message that waited behind a read still notifies the reader', async () => {
  const { customer, roomId, home, office, read } = await room();
  await office.say('하나');
  await db.transaction(async tx => {
    await tx.execute(
      sql`select from chat_rooms where id = ${roomId} for update`,
    );
    home.send(read(1));
    await waitsForLock();
    office.post('둘');
    await waitsForLock(2);
  });
  await Promise.all([home.settled(), office.settled()]);
  assert.equal((await customer.call(notificationRoutes.list)).unreadCount, 1);
});

test('a stranger can neither join, write nor read, and learns nothing of which rooms exist', async () => {
  const { roomId: real, history } = await room();
  const stranger = await openSocket(
    server.url,
    await (await server.person()).token(),
  );
  for (const roomId of [real, randomUUID()]) {
    stranger.send({ type: 'room.join', roomId });
    stranger.send({ type: 'message.read', roomId, seq: 1 });
    stranger.send({
      type: 'message.send',
      roomId,
      clientId: 'x',
      text: '안녕',
    });
    await stranger.next('error', { code: 'not_found', roomId, clientId: 'x' });
    assert.deepEqual(
      stranger.frames.splice(0).map(frame => frame.code),
      ['not_found', 'not_found'],
    );
  }
  assert.deepEqual(await history(), { items: [], nextCursor: null, reads: [] });
});

test('a removed customer is cut off, and cannot come back in', async () => {
  const { customer, staff, params, roomId, home, office } = await room();
  await staff.call(projectRoutes.edit, { params, body: { customerIds: [] } });
  await office.say('비밀');
  assert.equal(await home.closed, 4401);
  assert.deepEqual(home.messages(), []);
  const again = await openSocket(server.url, await customer.token());
  again.send({ type: 'room.join', roomId });
  await again.next('error', { code: 'not_found' });
});

const unannounced = {
  removal: id => sql`delete from project_customers where user_id = ${id}`,
  disabling: id => sql`update users set disabled_at = now() where id = ${id}`,
  'sign-out': id => sql`delete from sessions where user_id = ${id}`,
};
for (const [name, change] of Object.entries(unannounced)) {
  test(`no message committed after a ${name} gets out, even one sent before it and with its event late`, async () => {
    const { customer, roomId, home, office } = await room();
    await office.say('하나');
    await home.heard(1);
    await db.transaction(async tx => {
      await tx.execute(
        sql`select from chat_rooms where id = ${roomId} for update`,
      );
      office.post('비밀');
      await waitsForLock();
      await tx.execute(change(customer.id));
    });
    await office.heard(2);
    assert.equal(await home.closed, 4401);
    assert(!JSON.stringify(home.frames).includes('비밀'));
  });
}

test('malformed and oversized frames get a clear error, and disturb nobody', async () => {
  const { roomId, home, office } = await room();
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
  const { home, office } = await room();
  upTo(FRAMES_A_MINUTE).forEach(() => home.send({ type: 'ping' }));
  await home.next('error', {
    clientId: home.post('너무 자주'),
    code: 'rate_limited',
  });
  upTo(1000).forEach(() => home.send({ type: 'ping' }));
  assert.equal((await office.say('그대로')).seq, 1);
  assert.equal(await home.closed, 1008);
});

test('a client that stops reading is dropped, and the others miss nothing', async () => {
  const { home, office } = await room();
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

test('opening a room of 100,000 messages reads no more rows than one of 100', async () => {
  const sites = await Promise.all([server.site(), server.site()]);
  await fillRoom(server, sites[0].project.roomId, sites[0].staff.id, 100);
  await fillRoom(server, sites[1].project.roomId, sites[1].staff.id, 100_000);
  await db.execute(sql`analyze chat_messages`);

  const rowsToOpen = ({ customer, project }) =>
    db.transaction(async tx => {
      const rowsRead = async () =>
        (
          await tx.execute(sql`
            select (seq_tup_read + idx_tup_fetch)::int as count
            from pg_stat_xact_user_tables where relname = 'chat_messages'`)
        ).rows[0].count;
      const [context, before] = [
        { ...server.context, db: tx },
        await rowsRead(),
      ];
      assert.equal(
        (await readProject(context, customer, project.id)).unreadCount,
        100,
      );
      await countUnread(context, customer);
      await readHistory(context, customer, project.roomId, { limit: 50 });
      await readHistory(context, customer, project.roomId, {
        limit: 50,
        after: '10',
      });
      return (await rowsRead()) - before;
    });
  const [small, large] = [
    await rowsToOpen(sites[0]),
    await rowsToOpen(sites[1]),
  ];
  assert(small > 0 && large <= small, `${large} rows against ${small}`);
});

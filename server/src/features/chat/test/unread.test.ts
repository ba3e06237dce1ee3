import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chatRoutes } from '@meokjul/domain/chat';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { projectRoutes } from '@meokjul/domain/projects';
import { MINUTE } from '@meokjul/domain/seoul';
import { sql } from 'drizzle-orm';
import { serverForFile } from '../../../../../test/support';
import {
  fillRoom,
  listChatNotifications,
  openRoom,
  waitForBlockedStatements,
} from './fixtures';

const server = await serverForFile();
const { db } = server.context;

test('read positions move only forwards, and carry the unread counts', async () => {
  const {
    customer,
    params,
    project,
    roomId,
    home,
    office,
    getHistory,
    createReadFrame,
  } = await openRoom(server);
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

  await home.settled(createReadFrame(2), createReadFrame(1));
  assert.deepEqual(await office.next('message.read'), {
    ...createReadFrame(2),
    userId: customer.id,
  });
  assert.deepEqual(await countsOf(customer), [1, 1]);

  await home.settled(createReadFrame(Number.MAX_SAFE_INTEGER));
  assert.equal((await office.next('message.read')).seq, 4);
  assert.deepEqual((await getHistory()).reads, [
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
  const { customer, staff, roomId, home, office, createReadFrame } =
    await openRoom(server);
  const colleague = await server.person('staff');
  await office.say('하나');
  await office.say('둘');
  await home.say('네');
  const { notification } = await home.next('notification.new');
  assert.deepEqual(
    [notification.type, notification.targetId],
    ['chat', roomId],
  );
  assert.deepEqual(await listChatNotifications(staff), [['김고객: 네', false]]);
  assert.deepEqual(await listChatNotifications(colleague), []);

  server.clock.advance(MINUTE);
  await office.say('셋');
  assert.equal(
    (await home.next('notification.new')).notification.id,
    notification.id,
  );
  await home.settled(createReadFrame(3));
  assert.deepEqual(await listChatNotifications(customer), [
    ['박소장: 셋', false],
  ]);
  await home.settled(createReadFrame(4));
  assert.deepEqual(await listChatNotifications(customer), [
    ['박소장: 셋', true],
  ]);
  await office.say('넷');
  assert.deepEqual(await listChatNotifications(customer), [
    ['박소장: 넷', false],
  ]);
});

test('a message that waited behind a read still notifies the reader', async () => {
  const { customer, roomId, home, office, createReadFrame } =
    await openRoom(server);
  await office.say('하나');
  await db.transaction(async tx => {
    await tx.execute(
      sql`select from chat_rooms where id = ${roomId} for update`,
    );
    home.send(createReadFrame(1));
    await waitForBlockedStatements(server, 1);
    office.post('둘');
    await waitForBlockedStatements(server, 2);
  });
  await Promise.all([home.settled(), office.settled()]);
  assert.equal((await customer.call(notificationRoutes.list)).unreadCount, 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountRoutes } from '@meokjul/domain/accounts';
import { photo, serverForFile, waitUntil } from '../../../../../test/support';
import { getFileStatus } from '../../../../../test/support/media';
import {
  enter,
  listChatNotifications,
  openRoom,
  seqsOf,
  upTo,
} from './fixtures';

const server = await serverForFile();

test('a message reaches all who joined as the history has it, and nobody who left', async () => {
  const { staff, roomId, home, office, getHistory } = await openRoom(server);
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
  assert.deepEqual((await getHistory()).items, [message]);

  await home.settled({ type: 'room.leave', roomId });
  await office.say('또');
  await home.settled();
  assert.deepEqual(home.messages(), [message]);
  assert.equal((await home.say('방 밖에서')).seq, 3);
});

test('bursts from several sockets are numbered without gaps, each in the order sent', async () => {
  const { staff, roomId, home, office } = await openRoom(server);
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
  const { customer, staff, roomId, home, office, getHistory, createReadFrame } =
    await openRoom(server);
  home.socket.pause();
  home.post('도배는 언제인가요?', { clientId: 'same' });
  await office.heard(1);
  home.socket.terminate();
  await office.settled(createReadFrame(1));

  const again = await enter(server.url, customer, roomId);
  assert.deepEqual(
    await again.say('도배는 언제인가요?', { clientId: 'same' }),
    office.messages()[0],
  );
  assert.deepEqual(await listChatNotifications(staff), [
    ['김고객: 도배는 언제인가요?', true],
  ]);

  upTo(3).forEach(() => again.post('두 번 누름', { clientId: 'twice' }));
  await again.heard(4);
  await office.say('내일입니다', { clientId: 'same' });
  await office.heard(3);
  assert.deepEqual(seqsOf(office.messages()), [1, 2, 3]);
  assert.deepEqual(seqsOf((await getHistory()).items), [3, 2, 1]);
});

test('an image is attached once, by its uploader, and a bad one holds back no other message', async () => {
  const { customer, staff, project, home, office } = await openRoom(server);
  const image = await staff.upload(photo, {
    kind: 'chat_image',
    projectId: project.id,
  });
  assert.equal(await getFileStatus(customer, image.id), 404);

  const clientId = home.post(undefined, { imageId: image.id });
  assert.equal((await home.say('그다음')).seq, 1);
  assert.equal(
    (await home.next('error', { clientId })).fields.imageId,
    'file_unavailable',
  );

  const sent = await office.say(undefined, { imageId: image.id });
  assert.deepEqual([sent.seq, sent.text, sent.imageRatio], [2, null, 1.333]);
  assert.equal(await getFileStatus(customer, image.id), 200);
  office.post(undefined, { imageId: image.id, clientId: sent.clientId });
  await office.heard(3);
  assert.deepEqual(office.messages()[2], sent);
});

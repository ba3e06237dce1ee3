import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { projectRoutes } from '@meokjul/domain/projects';
import { sql } from 'drizzle-orm';
import { openSocket, serverForFile } from '../../../../../test/support';
import { openRoom, waitForBlockedStatements } from './fixtures';

const server = await serverForFile();
const { db } = server.context;

test('a stranger can neither join, write nor read, and learns nothing of which rooms exist', async () => {
  const { roomId: real, getHistory } = await openRoom(server);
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
  assert.deepEqual(await getHistory(), {
    items: [],
    nextCursor: null,
    reads: [],
  });
});

test('a removed customer is cut off, and cannot come back in', async () => {
  const { customer, staff, params, roomId, home, office } =
    await openRoom(server);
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
    const { customer, roomId, home, office } = await openRoom(server);
    await office.say('하나');
    await home.heard(1);
    await db.transaction(async tx => {
      await tx.execute(
        sql`select from chat_rooms where id = ${roomId} for update`,
      );
      office.post('비밀');
      await waitForBlockedStatements(server, 1);
      await tx.execute(change(customer.id));
    });
    await office.heard(2);
    assert.equal(await home.closed, 4401);
    assert(!JSON.stringify(home.frames).includes('비밀'));
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { serverForFile } from '../../../../../test/support';
import { enter, openRoom, seqsOf, waitForBlockedStatements } from './fixtures';

const server = await serverForFile();
const { db } = server.context;

/** A room whose customer has just been notified, so that the staff member's next text takes the fast path. */
async function openActiveRoom() {
  const room = await openRoom(server);
  await room.office.say('하나', { clientId: 'first' });
  await room.home.heard(1);
  return room;
}

/**
 * Sends a second message and runs `work` just before it commits. The insert has by then passed its
 * conditions and locked the room, and is blocked on the foreign key check of its sender.
 */
const runBeforeCommit = <Result>(
  { staff, office }: Awaited<ReturnType<typeof openRoom>>,
  work: () => Promise<Result>,
) =>
  db.transaction(async tx => {
    await tx.execute(sql`select from users where id = ${staff.id} for update`);
    office.post('둘');
    await waitForBlockedStatements(server, 1);
    return work();
  });

test('a customer removed between an insert and its commit does not get the message', async () => {
  const room = await openActiveRoom();
  await runBeforeCommit(room, () =>
    db.execute(
      sql`delete from project_customers where user_id = ${room.customer.id}`,
    ),
  );
  assert.equal(await room.home.closed, 4401);
  assert.deepEqual(seqsOf(room.home.messages()), [1]);
});

test('a socket that joins between an insert and its commit gets the message', async () => {
  const room = await openActiveRoom();
  const lateClient = await runBeforeCommit(room, async () => {
    const client = await enter(server.url, room.customer, room.roomId);
    // Gives the query that follows the join time to finish before the commit.
    await room.getHistory();
    return client;
  });
  await lateClient.heard(1);
  assert.equal(lateClient.joined.lastSeq, 1);
  assert.deepEqual(seqsOf(lateClient.messages()), [2]);
});

test('a message whose connection is lost before its commit is delivered once', async () => {
  const room = await openActiveRoom();
  await runBeforeCommit(room, () =>
    db.execute(sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`),
  );
  await room.office.say('셋');
  await room.home.heard(3);
  assert.deepEqual(
    room.home.messages().map(message => message.text),
    ['하나', '둘', '셋'],
  );
});

test('a session that ends between an insert and its commit does not get the message', async () => {
  const room = await openActiveRoom();
  await runBeforeCommit(room, () =>
    db.execute(sql`delete from sessions where user_id = ${room.customer.id}`),
  );
  assert.equal(await room.home.closed, 4401);
  assert.deepEqual(seqsOf(room.home.messages()), [1]);
});

test('a duplicate in a batch of text does not stop the other messages', async () => {
  const room = await openActiveRoom();
  await runBeforeCommit(room, async () => {
    room.office.post('셋');
    room.office.post('하나', { clientId: 'first' });
    room.office.post('넷');
  });
  await room.home.heard(4);
  assert.deepEqual(
    room.home.messages().map(message => message.text),
    ['하나', '둘', '셋', '넷'],
  );
});

test('in a batch from two sessions, only the one that has ended is refused', async () => {
  const room = await openActiveRoom();
  await room.home.say('네');
  await room.home.settled({ type: 'room.leave', roomId: room.roomId });
  await db.execute(
    sql`delete from sessions where user_id = ${room.customer.id}`,
  );
  await runBeforeCommit(room, async () => {
    room.home.post('로그아웃 뒤', { clientId: 'refused' });
    room.office.post('셋');
  });
  await room.home.next('error', { code: 'not_found', clientId: 'refused' });
  await room.office.heard(4);
  assert.deepEqual(
    room.office.messages().map(message => message.text),
    ['하나', '네', '둘', '셋'],
  );
});

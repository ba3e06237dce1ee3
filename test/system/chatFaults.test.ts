import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@meokjul/domain/seoul';
import { asc, eq } from 'drizzle-orm';
import fc from 'fast-check';
import { onPostgres } from '../../dev/server/databases';
import { chatMessages } from '../../server/src/features/chat/tables';
import {
  enter,
  fillRoom,
  seqsOf,
  upTo,
} from '../../server/src/features/chat/test/fixtures';
import { serverForFile, waitUntil } from '../support';
import { openChatPhone } from '../support/chatPhone';
import { SEED } from '../support/faults';
import { spawnServer } from '../support/processes';

const MESSAGES = 1200;

// This one only sets the scene. The phones talk to the two processes.
const setupServer = await serverForFile({
  environment: { LOG_LEVEL: 'silent' },
});
const spawned = [
  spawnServer(setupServer.environment),
  spawnServer(setupServer.environment),
];
const servers = await Promise.all(spawned);
after(() =>
  Promise.all(spawned.map(async server => (await server).stop('SIGKILL'))),
);

const endConnections = () =>
  onPostgres(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
    [setupServer.database],
  );

test('while the database is away sockets stay open and are told so, and afterwards get what they missed', async () => {
  const { customer, staff, project } = await setupServer.site();
  const home = await enter(servers[0].url, customer, project.roomId);
  const office = await enter(servers[1].url, staff, project.roomId);
  const allowConnections = (allow: boolean) =>
    onPostgres(
      `alter database ${setupServer.database} allow_connections ${allow}`,
    );

  await allowConnections(false);
  await endConnections();
  const refusals = await Promise.all(
    ['하나', '둘'].map(text =>
      office.next('error', { clientId: office.post(text) }),
    ),
  );
  await allowConnections(true);
  assert.deepEqual(
    refusals.map(({ code }) => code),
    ['unavailable', 'unavailable'],
  );

  await office.say('하나', { clientId: refusals[0].clientId });
  await office.settled({
    type: 'message.read',
    roomId: project.roomId,
    seq: 1,
  });
  await home.next('message.read', { userId: staff.id, seq: 1 });
  assert.deepEqual(
    home.messages().map(({ text }) => text),
    ['하나'],
  );
});

for (const [missed, held] of [
  [350, 350],
  [5000, 50],
]) {
  test(`a phone that missed ${missed} messages catches up with the newest ${held}, and can page on`, async t => {
    const { customer, staff, project } = await setupServer.site();
    const phone = await openChatPhone(customer, project, () => servers[0].url);
    t.after(phone.quit);
    await waitUntil(
      () => phone.connection.ready.getState(),
      'the phone to connect',
    );
    await phone.quit();
    await waitUntil(() => !phone.isLoading(), 'the phone to fall quiet');
    await phone.visit.catchUp();
    await fillRoom(setupServer, project.roomId, staff.id, missed);
    await phone.restart();
    const seqs = () => seqsOf(phone.timeline().messages).reverse();
    await waitUntil(() => seqs().at(-1) === missed, 'the phone to catch up');
    assert.deepEqual(seqs(), upTo(missed, missed - held + 1));
    await phone.visit.loadOlder();
    assert.deepEqual(seqs(), upTo(missed, Math.max(1, missed - held - 99)));
  });
}

test(`of ${MESSAGES} messages through every kind of fault, none is lost, doubled or out of order (SEED=${SEED})`, async t => {
  const { customer, staff, project } = await setupServer.site();
  const people = [
    customer,
    staff,
    await setupServer.person('staff'),
    await setupServer.person('admin'),
  ];
  let turn = 0;
  const pickServer = () => servers[turn++ % servers.length].url;
  const phones = await Promise.all(
    people.map(person => openChatPhone(person, project, pickServer)),
  );
  t.after(() => Promise.all(phones.map(phone => phone.quit())));
  await waitUntil(
    () => phones.every(phone => phone.connection.ready.getState()),
    'the phones to connect',
  );

  type Phone = (typeof phones)[number];
  async function expireToken({ person, session }: Phone) {
    setupServer.clock.advance(2000 - 15 * MINUTE);
    const signIn = await waitUntil(
      () => person.signIn().catch(() => null),
      'a sign-in that is about to expire',
    );
    setupServer.clock.reset();
    await session.begin(signIn);
  }
  async function killServer() {
    await servers.shift().stop('SIGKILL');
    // A server whose connections are ended as it starts gives up, and a supervisor starts it again.
    const start = () => spawnServer(setupServer.environment).catch(() => null);
    spawned.push(waitUntil(start, 'another server to start'));
    spawned.at(-1).then(server => servers.push(server));
  }
  const kinds: [times: number, strike: (phone: Phone) => unknown][] = [
    [12, phone => phone.cutSocket()],
    [6, phone => phone.dropAcknowledgement()],
    [4, phone => phone.restart()],
    [4, expireToken],
    [4, endConnections],
    [1, killServer],
  ];
  const faults = kinds.flatMap(([times, strike]) => Array(times).fill(strike));
  const exactly = (length: number) => ({
    minLength: length,
    maxLength: length,
  });
  const [{ writers, moments }] = fc.sample(
    fc.record({
      writers: fc.array(fc.nat(phones.length - 1), exactly(MESSAGES)),
      moments: fc.uniqueArray(
        fc.integer({ min: 50, max: MESSAGES - 100 }),
        exactly(faults.length),
      ),
    }),
    { seed: SEED, numRuns: 1, unbiased: true },
  );

  for (const [moment, writer] of writers.entries()) {
    const phone = phones[writer];
    // Keeps pace with the luckiest phone, so that faults strike messages in flight.
    await waitUntil(
      () => phones.some(other => other.unsent().length < 4),
      'some phone to get through',
    );
    await phone.write(`메시지 ${moment}`);
    phone.visit.markRead(phone.timeline().messages[0]?.seq ?? 0);
    await faults[moments.indexOf(moment)]?.(phone);
  }
  await Promise.all(spawned);

  await waitUntil(
    () => phones.every(phone => phone.unsent().length === 0),
    'the outboxes to empty',
  );
  const stored = await setupServer.context.db
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.roomId, project.roomId))
    .orderBy(asc(chatMessages.seq));
  assert.deepEqual(seqsOf(stored), upTo(MESSAGES));

  phones.forEach(phone => phone.visit.markRead(MESSAGES));
  const gist = ({ id, seq, senderId, text }) => [id, seq, senderId, text];
  for (const { person, written, timeline, glitches } of phones) {
    assert.deepEqual(
      stored.filter(row => row.senderId === person.id).map(row => row.text),
      written,
    );
    await waitUntil(
      () =>
        timeline().messages[0]?.seq === MESSAGES &&
        timeline().reads.filter(read => read.seq === MESSAGES).length ===
          phones.length,
      'a phone to catch up',
    );
    assert.deepEqual(
      timeline().messages.toReversed().map(gist),
      stored.map(gist),
    );
    assert.deepEqual(glitches, []);
  }
  await waitUntil(
    () => phones.every(phone => !phone.isLoading()),
    'the phones to fall quiet',
  );
  assert(phones.some(({ suffered }) => suffered.droppedAcknowledgements > 0));
  assert(phones.some(({ suffered }) => suffered.closeCodes.includes(4401)));
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { addDays, DAY, seoulDay } from '@meokjul/domain/seoul';
import { logRoutes } from '@meokjul/domain/workLogs';
import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { uploader } from '../../src/features/media/uploader';
import { deliverLogs } from '../../src/features/work-logs/delivery';
import { createApi } from '../../src/infrastructure/http/api';
import { createSend, Unreachable } from '../../src/infrastructure/http/send';
import { NotSaved, openOutbox } from '../../src/infrastructure/outbox/outbox';
import { photo, serverForFile, waitUntil } from '../support';
import { phoneMemory } from '../support/phoneMemory';

const server = await serverForFile();

const never = () => new Promise(() => {});

/** The app's outbox on a member of staff's phone. Every request goes through `link`, which a test can spoil. */
async function staffPhone(t: TestContext) {
  const site = await server.site();
  const memory = phoneMemory();
  const direct = createApi(createSend(server.url), {
    withToken: async request => request(await site.staff.token()),
  });
  const api = (route, ...rest) =>
    phone.link(route.path === '/media' ? 'photo' : 'log', () =>
      direct(route, ...rest),
    );
  const session = {
    store: createStore(() => ({ signIn: { user: site.staff } })),
  };
  const upload = uploader(name => ({ api, session, ...memory })[name]);
  const phone = {
    site,
    memory,
    session,
    upload,
    outbox: undefined,
    link: (_what: 'photo' | 'log', send: () => Promise<unknown>) => send(),
    async restart() {
      await phone.outbox?.close();
      await memory.localFiles.wipeCache();
      phone.outbox = await openOutbox(site.staff.id, memory);
      deliverLogs(phone.outbox, { api, upload, onSent() {} });
    },
    write: (
      summary: string,
      pictures: Buffer[] = [],
      { lane = 'site', ...fields } = {},
    ) =>
      phone.outbox.add({
        id: randomUUID(),
        kind: 'log',
        lane,
        projectId: site.project.id,
        excerpt: summary,
        body: { date: '2026-03-03', summary, workerCount: 2, ...fields },
        photos: pictures.map(bytes => {
          const key = randomUUID();
          memory.files.set(key, bytes);
          return { key, file: { uri: key, name: 'site.jpg' } };
        }),
      }),
    waiting: () => phone.outbox.store.getState(),
    settled: () =>
      waitUntil(() => {
        phone.outbox.wake();
        return phone.waiting().every(parcel => parcel.refusal);
      }, 'the outbox to settle'),
    /** What the customer sees, oldest first. */
    async posted() {
      const { items } = await site.customer.call(logRoutes.list, {
        params: site.params,
        query: { limit: 100 },
      });
      return items.reverse().map(log => [log.summary, log.photoIds.length]);
    },
  };
  await phone.restart();
  t.after(() => phone.outbox.close());
  return phone;
}

test('through lost requests, lost replies and restarts, each log arrives once, whole and in order', async t => {
  const phone = await staffPhone(t);
  const faults = fc.sample(
    fc.constantFrom('none', 'none', 'request lost', 'reply lost', 'app ended'),
    { seed: 4, numRuns: 1000 },
  );
  const logs = Array.from({ length: 20 }, (_, place) => [
    `일지 ${place}`,
    place % 4,
  ]);
  phone.link = never;
  await Promise.all(
    logs.map(([summary, count]) =>
      phone.write(summary, Array(count).fill(photo)),
    ),
  );

  const met = new Set();
  phone.link = async (what, send) => {
    const fault = faults.pop();
    met.add(`${what}: ${fault}`);
    const reply = fault !== 'request lost' && (await send());
    if (fault === 'app ended') {
      await phone.restart();
    }
    return fault === 'none' ? reply : Promise.reject(new Unreachable());
  };
  await phone.restart();
  await phone.settled();
  await phone.outbox.close();

  assert.equal(met.size, 8);
  assert.deepEqual(await phone.posted(), logs);
  const { unreadCount } = await phone.site.customer.call(
    notificationRoutes.list,
  );
  assert.equal(unreadCount, logs.length);
  assert.deepEqual([phone.memory.texts.size, phone.memory.files.size], [0, 0]);
});

for (const [days, uploadsInAll, title] of [
  [1, 5, 'after a restart it goes on from the next photo'],
  [8, 7, 'photos that the server has swept meanwhile are uploaded again'],
]) {
  test(title, async t => {
    const phone = await staffPhone(t);
    let uploads = 0;
    let signalLastsFor = 2;
    phone.link = (what, send) => {
      if (uploads === signalLastsFor) {
        return never();
      }
      uploads += what === 'photo' ? 1 : 0;
      return send();
    };
    await phone.write('지하 방수', Array(5).fill(photo));
    await waitUntil(() => phone.waiting()[0].photos[1].id, 'two uploads');

    server.clock.advance(days * DAY);
    await server.runJob('sweep-unattached-files');
    signalLastsFor = Infinity;
    await phone.restart();
    await phone.settled();
    assert.deepEqual(await phone.posted(), [['지하 방수', 5]]);
    assert.equal(uploads, uploadsInAll);
  });
}

test('a refused log stands aside with its reason, also after a restart, until it is retried or discarded', async t => {
  const phone = await staffPhone(t);
  await phone.write('깨진 사진', [photo, photo.subarray(0, 400)]);
  await phone.write('모레', [], { date: addDays(seoulDay(Date.now()), 2) });
  await phone.write('멀쩡한 일지');
  await phone.settled();
  await phone.restart();
  const [damaged, early] = phone.waiting();
  assert.equal(damaged.refusal.code, 'file_damaged');
  assert.deepEqual(early.refusal.fields, { date: 'date_in_future' });

  server.clock.advance(2 * DAY);
  phone.outbox.retry(early.id);
  await phone.outbox.remove(damaged.id);
  await phone.settled();
  assert.deepEqual(await phone.posted(), [
    ['멀쩡한 일지', 0],
    ['모레', 0],
  ]);
  assert.equal(phone.memory.files.size, 0);
});

test('an upload that hangs holds up only its own lane', async t => {
  const phone = await staffPhone(t);
  phone.link = (what, send) => (what === 'photo' ? never() : send());
  await phone.write('사진', [photo]);
  await phone.write('그 뒤');
  await phone.write('다른 줄', [], { lane: 'other' });
  await waitUntil(() => phone.waiting().length === 2, 'one log to leave');
  assert.deepEqual(await phone.posted(), [['다른 줄', 0]]);
});

test('an attempt that has gone silent is begun again', async t => {
  const phone = await staffPhone(t);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  phone.link = never;
  await phone.write('사진', [photo]);
  await nextTurn();
  phone.link = (_what, send) => send();
  t.mock.timers.tick(90_000);
  t.mock.timers.reset();
  await phone.settled();
  assert.deepEqual(await phone.posted(), [['사진', 1]]);
});

test('what the phone cannot store is handed back, and never sent', async t => {
  const phone = await staffPhone(t);
  const { set } = phone.memory.storage;
  phone.memory.storage.set = () => Promise.reject(new Error('disk is full'));
  await assert.rejects(phone.write('자리 없음', [photo]), NotSaved);
  phone.memory.storage.set = set;
  await phone.write('다음 일지');
  await phone.settled();
  assert.deepEqual(await phone.posted(), [['다음 일지', 0]]);
  assert.doesNotMatch([...phone.memory.files.keys()].join(), /kept:/);
});

test('a photo that still waits its turn when the user changes is not sent', async t => {
  const phone = await staffPhone(t);
  const hanging = [];
  phone.link = () => new Promise((_, giveUp) => hanging.push(giveUp));
  phone.memory.files.set('site', photo);
  const uploads = Promise.allSettled(
    Array.from({ length: 4 }, () =>
      phone.upload(
        { uri: 'site', name: 'site.jpg' },
        { kind: 'site_photo', projectId: phone.site.project.id },
      ),
    ),
  );
  await waitUntil(() => hanging.length === 3, 'three uploads to hang');
  phone.session.store.setState({ signIn: { user: phone.site.customer } });
  phone.link = (_what, send) => send();
  hanging.forEach(giveUp => giveUp(new Unreachable()));
  assert.equal((await uploads)[3].reason?.code, 'signed_out');
});

function saveDraftWithPhoto({ memory, outbox }, parcelId: string) {
  memory.files.set('picked', photo);
  outbox.drafts.save('site', {
    parcelId,
    body: { summary: '초안' },
    photos: [{ key: 'picked', file: { uri: 'picked', name: 'site.jpg' } }],
  });
}

test('a draft that was submitted just before the app was killed is not restored', async t => {
  const phone = await staffPhone(t);
  phone.link = never;
  await phone.write('초안');
  saveDraftWithPhoto(phone, phone.waiting()[0].id);

  await phone.restart();

  assert.equal(phone.outbox.drafts.get('site'), undefined);
});

test('a draft is restored while an earlier log of its project is unsent', async t => {
  const phone = await staffPhone(t);
  phone.link = never;
  await phone.write('어제 일지');
  saveDraftWithPhoto(phone, randomUUID());

  await phone.restart();

  assert.deepEqual(phone.outbox.drafts.get('site').body, { summary: '초안' });
});

test("a draft's photo survives the clean-up of the cache and of an empty outbox", async t => {
  const phone = await staffPhone(t);
  saveDraftWithPhoto(phone, randomUUID());

  await phone.restart();

  const [{ file }] = phone.outbox.drafts.get('site').photos;
  assert.deepEqual(phone.memory.files.get(file.uri), photo);
});

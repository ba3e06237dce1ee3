import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { logRoutes as routes } from '@meokjul/domain/workLogs';
import {
  openSocket,
  photo,
  refused,
  serverForFile,
} from '../../../../../test/support';
import { logBody, postLog, sitePhoto } from './fixtures';

const server = await serverForFile();
const tryPost = ({ staff, params }, fields) =>
  staff.request(routes.post, { params, body: { ...logBody, ...fields } });

test("a log reaches the customer's socket, and no stranger's", async () => {
  const [site, stranger] = await Promise.all([server.site(), server.person()]);
  const [own, other] = await Promise.all(
    [site.customer, stranger].map(async person =>
      openSocket(server.url, await person.token()),
    ),
  );
  const log = await postLog(site);
  const { notification } = await own.next('notification.new');
  assert.deepEqual(
    [notification.type, notification.targetId, notification.projectName],
    ['log', log.id, site.project.name],
  );
  await own.next('project.changed', { subject: 'logs' });
  other.send({ type: 'ping' });
  await other.next('pong');
  assert.deepEqual(other.frames, []);
});

test('a post that is repeated, at once or later, makes one log and one notification', async () => {
  const site = await server.site();
  const fields = { clientId: 'tap', photoIds: [await sitePhoto(site)] };
  const [first, second] = await Promise.all([
    postLog(site, fields),
    postLog(site, fields),
  ]);
  assert.deepEqual([second, await postLog(site, fields)], [first, first]);
  assert.equal(
    (await site.customer.call(notificationRoutes.list)).unreadCount,
    1,
  );
});

test('fifty logs of one moment each appear once across pages, newest date first', async () => {
  const site = await server.site();
  const newest = await postLog(site, { date: '2026-03-09' });
  const posted = [];
  for (let count = 0; count < 50; count++) {
    server.clock.set('2026-03-10T00:00:00Z');
    posted.unshift((await postLog(site)).id);
  }
  const seen = [];
  for (let before; before !== null;) {
    const page = await site.customer.call(routes.list, {
      params: site.params,
      query: { before },
    });
    seen.push(...page.items.map(({ id }) => id));
    before = page.nextCursor;
  }
  assert.deepEqual(seen, [newest.id, ...posted]);
});

test("at 08:30 in Seoul, Seoul's date is today and the next is the future", async () => {
  const site = await server.site();
  server.clock.set('2026-03-10T08:30+09:00');
  assert.equal((await tryPost(site, { date: '2026-03-10' })).status, 201);
  await refused(tryPost(site, { date: '2026-03-11' }), 422, {
    date: 'date_in_future',
  });
  await refused(
    tryPost(site, { date: '2026-02-30', summary: '  ', workerCount: 1000 }),
    422,
    { date: 'date_invalid', summary: 'required', workerCount: 'too_big' },
  );
});

test('a photo is attached once, by its uploader, as its kind, in its project', async () => {
  const [site, other] = await Promise.all([server.site(), server.site()]);
  const used = (await postLog(site, { photoIds: [await sitePhoto(site)] }))
    .photoIds[0];
  const good = await sitePhoto(site);
  for (const bad of [
    used,
    await sitePhoto({ ...site, staff: other.staff }),
    await sitePhoto({ ...site, project: other.project }),
    (
      await site.staff.upload(photo, {
        kind: 'chat_image',
        projectId: site.project.id,
      })
    ).id,
  ]) {
    await refused(tryPost(site, { photoIds: [good, bad] }), 422, {
      photoIds: 'file_unavailable',
      'photoIds.1': 'file_unavailable',
    });
  }
  assert.equal((await tryPost(site, { photoIds: [good] })).status, 201);
});

test('a save that changes nothing does not mark the log as edited', async () => {
  const site = await server.site();
  const log = await postLog(site);
  for (const body of [{}, { summary: log.summary, photoIds: log.photoIds }]) {
    assert.deepEqual(
      await site.staff.call(routes.edit, { params: log, body }),
      log,
    );
  }
});

test('an edit keeps photos added meanwhile, and deleting leaves no file or notification', async () => {
  const site = await server.site();
  const filesBefore = await server.storedFiles();
  const [kept, dropped, added] = await Promise.all(
    [site, site, site].map(sitePhoto),
  );
  const log = await postLog(site, { photoIds: [kept, dropped] });
  await site.staff.call(routes.addPhotos, {
    params: log,
    body: { photoIds: [added] },
  });
  const edited = await site.staff.call(routes.edit, {
    params: log,
    body: { summary: '고침', photoIds: [kept], seenPhotoIds: log.photoIds },
  });
  assert.deepEqual(
    [edited.summary, edited.photoIds, Boolean(edited.editedAt)],
    ['고침', [kept, added], true],
  );

  await site.staff.call(routes.remove, { params: log });
  await server.jobsDone();
  assert.deepEqual(await server.storedFiles(), filesBefore);
  assert.deepEqual(
    (await site.customer.call(notificationRoutes.list)).items,
    [],
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverForFile } from '../../../../../test/support';
import { listLogs } from '../readLogs';
import { postLog } from './fixtures';

const server = await serverForFile();
const [firstSite, secondSite] = [await server.site(), await server.site()];
const olderLog = await postLog(firstSite);
const newerLog = await postLog(firstSite);
const secondSiteLog = await postLog(secondSite);

// Called directly, since requests over HTTP may not arrive in the same event loop iteration.
const readPage = (viewer, projectId: string, query = {}) =>
  listLogs(server.context, viewer, projectId, { limit: 20, ...query }).then(
    JSON.parse,
  );

test('concurrent requests each get the page of their own project', async () => {
  const sites = Array(15).fill([firstSite, secondSite]).flat();
  const pages = await Promise.all(
    sites.map(site => readPage(site.customer, site.project.id)),
  );
  assert.deepEqual(
    pages.map(page => page.items),
    sites.map(site =>
      site === firstSite ? [newerLog, olderLog] : [secondSiteLog],
    ),
  );
});

test('concurrent requests each get their own access check', async () => {
  const results = await Promise.allSettled([
    readPage(firstSite.staff, firstSite.project.id),
    readPage(secondSite.customer, firstSite.project.id),
    readPage(firstSite.staff, randomUUID()),
    readPage(firstSite.customer, firstSite.project.id),
  ]);
  assert.deepEqual(
    results.map(result => result.reason?.code),
    [undefined, 'not_found', 'not_found', undefined],
  );
});

test('concurrent requests each get their own limit and cursor', async () => {
  const { customer, project } = firstSite;
  const { nextCursor } = await readPage(customer, project.id, { limit: 1 });
  const pages = await Promise.all([
    readPage(customer, project.id, { limit: 1 }),
    readPage(customer, project.id, { limit: 1, before: nextCursor }),
    readPage(customer, project.id, { limit: 2 }),
  ]);
  assert.deepEqual(pages, [
    { items: [newerLog], nextCursor },
    { items: [olderLog], nextCursor: null },
    { items: [newerLog, olderLog], nextCursor: null },
  ]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { portfolioRoutes as routes } from '@meokjul/domain/portfolio';
import { photo, refused, serverForFile } from '../../../../../test/support';
import { getFileStatus } from '../../../../../test/support/media';
import { addItem, itemBody, portfolioPhoto } from './fixtures';

const server = await serverForFile();
const { staff, customer, project } = await server.site();

test('the list filters and counts by space type, and pages newest first', async () => {
  const shops = [];
  for (const published of [true, false, true, true]) {
    shops.unshift(await addItem(staff, { spaceType: 'shop', published }));
  }
  await addItem(staff, { spaceType: 'office' });
  const query = { spaceType: 'shop', limit: 2 };
  const first = await customer.call(routes.list, { query });
  const second = await customer.call(routes.list, {
    query: { ...query, before: first.nextCursor },
  });

  assert.deepEqual(
    [...first.items, ...second.items],
    shops.filter(({ published }) => published),
  );
  assert.equal(second.nextCursor, null);
  assert.deepEqual(
    [first.counts.shop, first.counts.office, first.counts.house],
    [3, 1, 0],
  );
  assert.equal((await staff.call(routes.list)).counts.shop, 4);
});

test('customers get an item and its photos exactly while it is published', async () => {
  const photoId = await portfolioPhoto(staff);
  const params = await addItem(staff, {
    photoIds: [photoId],
    published: undefined,
  });
  const seenAfter = async body => {
    await staff.call(routes.edit, { params, body });
    return [
      (await customer.request(routes.read, { params })).status,
      await getFileStatus(customer, photoId),
    ];
  };
  assert.deepEqual(await seenAfter({}), [404, 404]);
  assert.deepEqual(await seenAfter({ published: true }), [200, 200]);
  assert.deepEqual(await seenAfter({ title: '새 제목' }), [200, 200]);
  assert.deepEqual(await seenAfter({ published: false }), [404, 404]);

  await staff.call(routes.remove, { params });
  assert.equal(await getFileStatus(staff, photoId), 404);
});

test("an edit deletes the photos that it drops, and keeps a colleague's new one", async () => {
  const colleague = await server.person('staff');
  const [dropped, kept, added] = await Promise.all(
    [staff, staff, colleague].map(portfolioPhoto),
  );
  const params = await addItem(staff, { photoIds: [dropped, kept] });
  await colleague.call(routes.edit, {
    params,
    body: { photoIds: [dropped, kept, added] },
  });
  const item = await staff.call(routes.edit, {
    params,
    body: { photoIds: [kept], seenPhotoIds: [dropped, kept] },
  });

  assert.deepEqual(item, { ...params, photoIds: [kept, added] });
  assert.deepEqual(
    [await getFileStatus(staff, dropped), await getFileStatus(customer, added)],
    [404, 200],
  );
});

test("a customer's site photo cannot be published by its id", async () => {
  const { id } = await staff.upload(photo, {
    kind: 'site_photo',
    projectId: project.id,
  });
  await refused(
    staff.request(routes.create, { body: { ...itemBody, photoIds: [id] } }),
    422,
    {
      photoIds: 'file_unavailable',
      'photoIds.0': 'file_unavailable',
    },
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { portfolioRoutes } from '@meokjul/domain/portfolio';
import { projectRoutes } from '@meokjul/domain/projects';
import { requestRoutes as routes } from '@meokjul/domain/quoteRequests';
import { eraseRequestsOf } from '..';
import {
  openSocket,
  photo,
  refused,
  serverForFile,
} from '../../../../../test/support';
import { getFileStatus } from '../../../../../test/support/media';
import { transact } from '../../../infrastructure/database/transact';
import { addItem } from '../../portfolio/test/fixtures';
import { projectBody, requestBody, sendRequest } from './fixtures';

const server = await serverForFile();
const staff = await server.person('staff');

const reference = async person =>
  (await person.upload(photo, { kind: 'reference' })).id;
const newsOf = async (person, { id }) =>
  (await person.call(notificationRoutes.list)).items
    .filter(({ targetId }) => targetId === id)
    .map(({ event }) => event);

test('a request is received once, and only its sender and staff see it and its photos', async () => {
  const [prospect, stranger] = [await server.person(), await server.person()];
  const photoId = await reference(prospect);
  const fields = {
    referenceFileIds: [photoId],
    budgetMax: 5_000_000_000,
    clientId: 'tap',
  };
  const [request, repeat] = await Promise.all([
    sendRequest(prospect, fields),
    sendRequest(prospect, fields),
  ]);

  assert.deepEqual(repeat, request);
  assert.deepEqual(
    [request.status, request.notes, request.budgetMax],
    ['received', '', 5_000_000_000],
  );
  assert.deepEqual((await prospect.call(routes.list)).items, [request]);
  assert.deepEqual((await stranger.call(routes.list)).items, []);
  assert.deepEqual(await newsOf(staff, request), ['request_received']);
  assert.deepEqual(
    await Promise.all(
      [prospect, staff, stranger].map(person => getFileStatus(person, photoId)),
    ),
    [200, 200, 404],
  );
});

test('a faulty request is refused by field, and nothing is kept', async () => {
  const prospect = await server.person();
  const theirs = await reference(await server.person());
  for (const [fields, faults] of [
    [{ budgetMin: 40_000_001 }, { budgetMax: 'budget_reversed' }],
    [
      { budgetMin: 40_000_001, areaM2: '84' },
      { areaM2: 'invalid', budgetMax: 'budget_reversed' },
    ],
    [
      { budgetMin: -1, budgetMax: 1.5 },
      { budgetMin: 'too_small', budgetMax: 'not_whole' },
    ],
    [
      { areaM2: 0.99, region: ' ' },
      { areaM2: 'too_small', region: 'required' },
    ],
    [
      { areaM2: 10_000.01, spaceType: 'boat' },
      { areaM2: 'too_big', spaceType: 'invalid' },
    ],
    [{ startMonth: '2090-13' }, { startMonth: 'month_invalid' }],
    [
      {
        referenceFileIds: Array.from({ length: 11 }, () => crypto.randomUUID()),
      },
      { referenceFileIds: 'too_many' },
    ],
    [
      { referenceFileIds: [theirs] },
      {
        referenceFileIds: 'file_unavailable',
        'referenceFileIds.0': 'file_unavailable',
      },
    ],
  ]) {
    await refused(
      prospect.request(routes.send, { body: { ...requestBody, ...fields } }),
      422,
      faults,
    );
  }
  assert.deepEqual((await prospect.call(routes.list)).items, []);
});

test("the present month is Seoul's, and is not past", async () => {
  const prospect = await server.person();
  server.clock.set('2031-02-28T23:50+09:00');
  await sendRequest(prospect, { startMonth: '2031-02' });
  server.clock.set('2031-03-01T00:10+09:00');
  await sendRequest(prospect, { startMonth: '2031-03' });
  await refused(
    prospect.request(routes.send, {
      body: { ...requestBody, startMonth: '2031-02' },
    }),
    422,
    { startMonth: 'month_past' },
  );
});

test('an answer reaches the requester once, and no other customer', async () => {
  const [prospect, stranger] = [await server.person(), await server.person()];
  const params = await sendRequest(prospect);
  const [own, other] = [
    await openSocket(server.url, await prospect.token()),
    await openSocket(server.url, await stranger.token()),
  ];
  const body = {
    status: 'quoted',
    staffReply: '부가세 포함입니다.',
    quotedAmount: 38_000_000,
  };
  await staff.call(routes.answer, { params, body });
  await staff.call(routes.answer, { params, body });
  assert.deepEqual(await newsOf(prospect, params), ['request_answered']);
  await own.next('notification.new');
  await own.next('requests.changed');
  other.send({ type: 'ping' });
  await other.next('pong');
  assert.deepEqual(other.frames, []);

  await staff.call(routes.answer, { params, body: { status: 'closed' } });
  const { items } = await prospect.call(routes.list, {
    query: { status: 'closed' },
  });
  assert.deepEqual(
    items.map(({ staffReply, quotedAmount }) => [staffReply, quotedAmount]),
    [[body.staffReply, body.quotedAmount]],
  );
});

test("an answer does not replace a colleague's that its writer has not seen", async () => {
  const params = await sendRequest(await server.person());
  const quote = (quotedAmount, seenAnsweredAt = null) =>
    staff.request(routes.answer, {
      params,
      body: { status: 'quoted', quotedAmount, seenAnsweredAt },
    });
  const { body: first } = await quote(38_000_000);
  await refused(quote(41_000_000), 409, 'answered_meanwhile');
  assert.deepEqual((await quote(38_000_000)).body, first);
  assert.equal(
    (await quote(41_000_000, first.answeredAt)).body.quotedAmount,
    41_000_000,
  );
});

test('a request becomes one project, with its sender as the customer', async () => {
  const prospect = await server.person();
  const params = await sendRequest(prospect);
  const replies = await Promise.all(
    [staff, await server.person('staff')].map(person =>
      person.request(routes.openProject, { params, body: projectBody }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);

  const { status, projectId } = await prospect.call(routes.read, { params });
  assert.equal(status, 'closed');
  assert.deepEqual(
    (await prospect.call(projectRoutes.list)).items.map(({ id }) => id),
    [projectId],
  );
  assert.deepEqual(await newsOf(prospect, params), ['request_answered']);
  await refused(
    staff.request(routes.answer, { params, body: { status: 'received' } }),
    409,
    'request_has_project',
  );
});

test('a request names its portfolio item only while that can be seen', async () => {
  const prospect = await server.person();
  const item = await addItem(staff);
  const params = await sendRequest(prospect, { portfolioItemId: item.id });
  assert.deepEqual(params.portfolioItem, { id: item.id, title: item.title });

  await staff.call(portfolioRoutes.edit, {
    params: item,
    body: { published: false },
  });
  assert.equal(
    (await prospect.call(routes.read, { params })).portfolioItem,
    null,
  );
  await staff.call(portfolioRoutes.remove, { params: item });
  assert.equal(
    (await sendRequest(prospect, { portfolioItemId: item.id })).portfolioItem,
    null,
  );
});

test("erasing a user's requests takes their photos and the notifications, and nobody else's", async () => {
  const [leaver, stayer] = [await server.person(), await server.person()];
  const [erased, kept] = await Promise.all(
    [leaver, stayer].map(async person =>
      sendRequest(person, { referenceFileIds: [await reference(person)] }),
    ),
  );
  await transact(server.context, tx => eraseRequestsOf(tx, leaver.id));
  const remainsOf = async params => [
    (await staff.request(routes.read, { params })).status,
    await getFileStatus(staff, params.referenceFileIds[0]),
    await newsOf(staff, params),
  ];
  assert.deepEqual(await remainsOf(erased), [404, 404, []]);
  assert.deepEqual(await remainsOf(kept), [200, 200, ['request_received']]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { projectRoutes } from '@meokjul/domain/projects';
import { MAX_STAGES, stageRoutes as routes } from '@meokjul/domain/stages';
import { refused, serverForFile } from '../../../../../test/support';

const server = await serverForFile();
const MONDAY = '2026-03-02';
const plansOf = ({ items }) =>
  items.map(
    stage =>
      `${stage.order} ${stage.name} ${stage.plannedStart.slice(5)} ${stage.plannedEnd.slice(5)}`,
  );

/** A project with stages of two working days each. */
async function planned(names = ['철거', '목공', '타일', '도배']) {
  const site = await server.site();
  const { items } = await site.staff.call(routes.layOut, {
    params: site.params,
    body: { startDate: MONDAY, stages: names.map(name => ({ name, days: 2 })) },
  });
  return { ...site, stages: items };
}

test('the template is laid out on weekdays, once, however many ask at the same moment', async () => {
  const { staff, customer, params } = await server.site();
  const replies = await Promise.all(
    [1, 2].map(() =>
      staff.request(routes.layOut, {
        params,
        body: { startDate: '2026-02-28' },
      }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  const plans = plansOf(await customer.call(routes.list, { params }));
  assert.deepEqual(
    [plans[0], plans[2], plans.at(-1)],
    [
      '1 보양 03-02 03-02',
      '3 설비·방수 03-05 03-09',
      '14 준공 검수 04-07 04-07',
    ],
  );
});

test('the project shows the rounded mean and the current stage, and actual dates are Seoul days', async () => {
  const { staff, customer, params, stages } = await planned();
  const after = async (place, body) => {
    const stage = await staff.call(body ? routes.edit : routes.remove, {
      params: stages[place],
      body,
    });
    const { progressPct, currentStage } = await customer.call(
      projectRoutes.read,
      { params },
    );
    return [progressPct, currentStage.name, stage.actualStart, stage.actualEnd];
  };
  server.clock.set(new Date('2026-03-02T15:10:00Z'));
  assert.deepEqual(await after(0, { status: 'done' }), [
    25,
    '목공',
    '2026-03-03',
    '2026-03-03',
  ]);
  assert.deepEqual(await after(2, { pct: 30 }), [
    33,
    '타일',
    '2026-03-03',
    null,
  ]);
  assert.deepEqual(await after(1, { status: 'delayed' }), [
    33,
    '목공',
    null,
    null,
  ]);
  assert.deepEqual(await after(1, undefined), [
    43,
    '타일',
    undefined,
    undefined,
  ]);
});

for (const field of ['actualStart', 'actualEnd']) {
  test(`${field} may be today in Seoul, but no later`, async () => {
    const { staff, stages } = await planned();
    server.clock.set(new Date('2026-03-02T15:10:00Z'));
    const setDate = (date: string) =>
      staff.request(routes.edit, {
        params: stages[0],
        body: { [field]: date },
      });

    await refused(setDate('2026-03-04'), 422, { [field]: 'date_in_future' });
    assert.equal((await setDate('2026-03-03')).body[field], '2026-03-03');
  });
}

test('a shift moves the unfinished stages after one, over weekends, once for each clientId', async () => {
  const { staff, stages } = await planned();
  await staff.call(routes.edit, { params: stages[2], body: { pct: 100 } });
  const shift = body =>
    staff.call(routes.shiftLater, { params: stages[0], body });
  await shift({ days: 2, clientId: 'slip' });
  assert.deepEqual(plansOf(await shift({ days: 2, clientId: 'slip' })), [
    '1 철거 03-02 03-03',
    '2 목공 03-06 03-09',
    '3 타일 03-06 03-09',
    '4 도배 03-12 03-13',
  ]);
  assert.deepEqual(
    plansOf(await shift({ days: -2 })),
    plansOf({ items: stages }),
  );
});

test('order has no gaps after moving and removing, and a stale order is refused', async () => {
  const { staff, params, stages } = await planned();
  const stageIds = stages.map(stage => stage.id).reverse();
  await staff.call(routes.reorder, { params, body: { stageIds } });
  await staff.call(routes.remove, { params: stages[2] });
  const [foreign] = (await planned()).stages;
  for (const stale of [
    stageIds,
    stageIds.slice(2),
    [...stageIds.slice(2), foreign.id],
  ]) {
    await refused(
      staff.request(routes.reorder, { params, body: { stageIds: stale } }),
      409,
      'wrong_state',
    );
  }
  assert.deepEqual(plansOf(await staff.call(routes.list, { params })), [
    '1 도배 03-10 03-11',
    '2 목공 03-04 03-05',
    '3 철거 03-02 03-03',
  ]);
});

test('stages are paged like any list, in their order', async () => {
  const { customer, params, stages } = await planned(Array(23).fill('공정'));
  const list = query => customer.call(routes.list, { params, query });
  const first = await list({});
  const second = await list({ before: first.nextCursor, limit: 3 });
  assert.deepEqual([...first.items, ...second.items], stages);
  assert.equal(second.nextCursor, null);
});

test('impossible dates and a stage too many are refused', async () => {
  const { staff, params, stages } = await planned(
    Array(MAX_STAGES).fill('공정'),
  );
  await refused(
    staff.request(routes.add, { params, body: stages[0] }),
    409,
    'schedule_full',
  );
  await refused(
    staff.request(routes.edit, {
      params: stages[0],
      body: { plannedStart: '2026-03-04' },
    }),
    422,
    { plannedEnd: 'ends_before_start' },
  );
  await staff.call(routes.edit, {
    params: stages[1],
    body: { plannedEnd: '2199-12-31' },
  });
  await refused(
    staff.request(routes.shiftLater, { params: stages[0], body: { days: 1 } }),
    422,
    { days: 'date_invalid' },
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quoteRoutes } from '@meokjul/domain/extraQuotes';
import { refused, serverForFile } from '../../../../../test/support';
import { clearFirm, fillFirm } from '../../contracts/test/fixtures';
import { sitePhoto } from '../../work-logs/test/fixtures';
import {
  createLine,
  issueQuote,
  listNotificationEvents,
  quoteBody,
} from './fixtures';

const server = await serverForFile();
await fillFirm(server);

const tryIssue = ({ staff, params }, fields = {}) =>
  staff.request(quoteRoutes.issue, {
    params,
    body: { ...quoteBody, ...fields },
  });

test("no quote is issued until the firm's profile is filled in", async t => {
  await clearFirm(server);
  t.after(() => fillFirm(server));
  await refused(tryIssue(await server.site()), 409, 'firm_unfilled');
});

test('the server computes the totals, whatever a client says they are, and gives a form the same', async () => {
  const site = await server.site();
  for (const [lines, subtotal, tax] of [
    [quoteBody.lines, 1_500_000, 150_000],
    [[createLine(1.15, 12_350)], 14_203, 1420],
    [[createLine(1, 12_345), createLine(1, 12_345)], 24_690, 2469],
    [[createLine(1, 12_345)], 12_345, 1235],
    [[createLine(1, -12_345)], -12_345, -1235],
    [[createLine(3, 30_000_000_000)], 90_000_000_000, 9_000_000_000],
  ] as const) {
    const expected = { subtotal, tax, total: subtotal + tax };
    const quote = await issueQuote(site, {
      lines,
      total: 1,
      status: 'approved',
    });
    assert.deepEqual(quote, { ...quote, ...expected, status: 'sent' });
    assert.deepEqual(
      await site.staff.call(quoteRoutes.price, { body: { lines } }),
      expected,
    );
  }
});

test('bad lines are refused by field, and use up no number', async () => {
  const site = await server.site();
  for (const [fields, why] of [
    [
      { lines: [], reason: ' ' },
      { lines: 'required', reason: 'required' },
    ],
    [
      { lines: [createLine(0, 1), createLine(1.005, 1)] },
      { 'lines.0.qty': 'qty_invalid', 'lines.1.qty': 'qty_invalid' },
    ],
    [
      { lines: [createLine(1e308, 0.5)] },
      { 'lines.0.qty': 'too_big', 'lines.0.unitPrice': 'not_whole' },
    ],
    [
      { lines: [createLine('2', 1), null] },
      { 'lines.0.qty': 'invalid', 'lines.1': 'required' },
    ],
    [
      {
        lines: [
          createLine(1, 1),
          createLine(1e6, 1e11),
          createLine(1e6, -1e11),
        ],
      },
      { 'lines.1.unitPrice': 'total_too_big' },
    ],
    [{ lines: Array(201).fill(createLine(1, 1)) }, { lines: 'too_many' }],
    [{ addedDays: -1 }, { addedDays: 'too_small' }],
    [
      { photoIds: [await sitePhoto(await server.site())] },
      { photoIds: 'file_unavailable', 'photoIds.0': 'file_unavailable' },
    ],
  ]) {
    await refused(tryIssue(site, fields), 422, why);
  }
  assert.equal((await issueQuote(site)).number, 1);
});

test('a character that no font has is refused by name, wherever it is', async () => {
  const site = await server.site({ name: '우리 집 🏠' });
  const { body } = await tryIssue(site, {
    lines: [createLine(1, 1, '甲 ㉠ 👍 ก')],
  });
  assert.deepEqual(body, {
    code: 'validation',
    message: 'Some fields need correcting: 👍 ก 🏠.',
    fields: {
      'lines.0.label': 'unprintable',
      'project.name': 'unprintable_in_project',
    },
    details: { 'lines.0.label': '👍 ก', 'project.name': '🏠' },
  });
});

test('quotes issued at once count 1, 2, 3, a repeat adds none, and pages hold each once', async () => {
  const site = await server.site();
  await Promise.all(
    [...'abcdeab'].map(clientId => issueQuote(site, { clientId })),
  );
  const page = query =>
    site.customer.call(quoteRoutes.list, { params: site.params, query });
  const first = await page({ limit: 3 });
  const second = await page({ before: first.nextCursor });
  assert.deepEqual(
    [...first.items, ...second.items].map(({ number }) => number),
    [5, 4, 3, 2, 1],
  );
  assert.equal(second.nextCursor, null);
  assert.deepEqual(
    await listNotificationEvents(site.customer),
    Array(5).fill('quote_issued'),
  );
});

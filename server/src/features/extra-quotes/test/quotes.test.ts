import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quoteRoutes } from '@meokjul/domain/extraQuotes';
import { mediaRoutes } from '@meokjul/domain/media';
import { projectRoutes } from '@meokjul/domain/projects';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { handwriting } from '../../../../../dev/server/handwriting';
import {
  openSocket,
  refused,
  serverForFile,
} from '../../../../../test/support';
import {
  contractAt,
  fillFirm,
  newsOf,
  withSpouse,
} from '../../contracts/test/fixtures';
import { sitePhoto } from '../../work-logs/test/fixtures';
import { approval, decide, issueQuote, quoteBody, rejection } from './fixtures';

const server = await serverForFile();

const line = (qty: unknown, unitPrice: unknown, label = '항목') => ({
  label,
  qty,
  unitPrice,
});
const tryIssue = ({ staff, params }, fields = {}) =>
  staff.request(quoteRoutes.issue, {
    params,
    body: { ...quoteBody, ...fields },
  });
const eventsOf = async person => (await newsOf(person)).map(([event]) => event);
const moves = {
  approve: (person, params) =>
    person.request(quoteRoutes.decide, { params, body: approval }),
  reject: (person, params) =>
    person.request(quoteRoutes.decide, { params, body: rejection }),
  withdraw: (person, params) =>
    person.request(quoteRoutes.withdraw, { params }),
};

const beforeProfile = await tryIssue(await server.site());
await fillFirm(server);

test("no quote is issued until the firm's profile is filled in", () =>
  refused(beforeProfile, 409, 'firm_unfilled'));

test('the server computes the totals, whatever a client says they are, and gives a form the same', async () => {
  const site = await server.site();
  for (const [lines, subtotal, tax] of [
    [quoteBody.lines, 1_500_000, 150_000],
    [[line(1.15, 12_350)], 14_203, 1420],
    [[line(1, 12_345), line(1, 12_345)], 24_690, 2469],
    [[line(1, 12_345)], 12_345, 1235],
    [[line(1, -12_345)], -12_345, -1235],
    [[line(3, 30_000_000_000)], 90_000_000_000, 9_000_000_000],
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
      { lines: [line(0, 1), line(1.005, 1)] },
      { 'lines.0.qty': 'qty_invalid', 'lines.1.qty': 'qty_invalid' },
    ],
    [
      { lines: [line(1e308, 0.5)] },
      { 'lines.0.qty': 'too_big', 'lines.0.unitPrice': 'not_whole' },
    ],
    [
      { lines: [line('2', 1), null] },
      { 'lines.0.qty': 'invalid', 'lines.1': 'required' },
    ],
    [
      { lines: [line(1, 1), line(1e6, 1e11), line(1e6, -1e11)] },
      { 'lines.1.unitPrice': 'total_too_big' },
    ],
    [{ lines: Array(201).fill(line(1, 1)) }, { lines: 'too_many' }],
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
  const { body } = await tryIssue(site, { lines: [line(1, 1, '甲 ㉠ 👍 ก')] });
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
    await eventsOf(site.customer),
    Array(5).fill('quote_issued'),
  );
});

test('any customer of the project decides, the record says who, and everybody else is told', async () => {
  const site = await withSpouse(server);
  const quote = await issueQuote(site);
  const socket = await openSocket(server.url, await site.staff.token());
  const { deciderId, deciderName, signatureFileId } = await decide(
    site.spouse,
    quote,
  );
  assert.deepEqual(
    [deciderId, deciderName],
    [site.spouse.id, site.spouse.displayName],
  );
  assert.equal((await socket.next('project.changed')).subject, 'extra-quotes');
  assert.deepEqual(
    await Promise.all([site.staff, site.customer, site.spouse].map(eventsOf)),
    [['quote_approved'], ['quote_approved', 'quote_issued'], ['quote_issued']],
  );
  const signatureFor = person =>
    person.request(mediaRoutes.fetch, { params: { id: signatureFileId } });
  assert.equal(
    (await signatureFor(site.customer)).headers.get('content-type'),
    'image/png',
  );
  await refused(signatureFor(await server.person()), 404, 'not_found');
});

test('approving takes a real signature, and rejecting a reason', async () => {
  const site = await server.site();
  const params = await issueQuote(site);
  const drawn = strokes => ({
    ...approval,
    signature: { ...handwriting, strokes },
  });
  for (const [body, why] of [
    [{ decision: 'approve' }, { signature: 'required' }],
    [drawn([]), { signature: 'signature_too_short' }],
    [drawn([[[50, 50]]]), { signature: 'signature_too_short' }],
    [{ decision: 'reject', reason: '   ' }, { reason: 'required' }],
    [{ decision: 'later' }, { decision: 'invalid' }],
  ]) {
    await refused(
      site.customer.request(quoteRoutes.decide, { params, body }),
      422,
      why,
    );
  }
  assert.equal(
    (await decide(site.customer, params, rejection)).decisionReason,
    rejection.reason,
  );
});

test('moves by anybody, in turn or all at once, leave one winner, one notification and no stray signature', async () => {
  const stranger = await server.person();
  const outcomes = {
    approve: 'approved',
    reject: 'rejected',
    withdraw: 'withdrawn',
  };
  const refusalOf = ([who, move]) =>
    (who === 'staff') !== (move === 'withdraw')
      ? 403
      : who === 'stranger'
        ? 404
        : undefined;
  const step = fc.tuple(
    fc.constantFrom('customer', 'spouse', 'staff', 'stranger'),
    fc.constantFrom(...Object.keys(moves)),
  );
  const doubleTap = Array(2).fill(['customer', 'approve']);
  const allThree = [doubleTap[0], ['spouse', 'reject'], ['staff', 'withdraw']];

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 2, maxLength: 8 }),
      fc.boolean(),
      async (steps, atOnce) => {
        const site = { ...(await withSpouse(server)), stranger };
        const params = await issueQuote(site);
        const calls = [];
        for (const [who, move] of steps) {
          const call = moves[move](site[who], params);
          calls.push(atOnce ? call : await call);
        }
        const statuses = (await Promise.all(calls)).map(({ status }) => status);
        const firstAllowed = steps.findIndex(one => !refusalOf(one));
        const winner = atOnce
          ? Math.max(statuses.indexOf(200), firstAllowed)
          : firstAllowed;
        assert.deepEqual(
          statuses,
          steps.map(
            (one, place) => refusalOf(one) ?? (place === winner ? 200 : 409),
          ),
        );

        const [who, move] = steps[winner] ?? [];
        const quote = await site.staff.call(quoteRoutes.read, { params });
        assert.deepEqual(
          [quote.status, quote.deciderId],
          [outcomes[move] ?? 'sent', site[who]?.id ?? null],
        );
        const told = await eventsOf(
          who === 'spouse' ? site.customer : site.spouse,
        );
        assert.deepEqual(told, [
          ...(move ? [`quote_${quote.status}`] : []),
          'quote_issued',
        ]);
        const signatures = await server.context.db.execute(
          sql`select from media_files where kind = 'signature' and project_id = ${quote.projectId}`,
        );
        assert.equal(signatures.rowCount, move === 'approve' ? 1 : 0);
      },
    ),
    {
      seed: 9,
      numRuns: 20,
      examples: [
        [doubleTap, true],
        [allThree, true],
      ],
    },
  );
});

test('the database itself refuses to change what a quote says, or its decision', async () => {
  const site = await server.site();
  const [open, closed] = [await issueQuote(site), await issueQuote(site)];
  await decide(site.customer, closed, rejection);
  for (const statement of [
    sql`update extra_quotes set tax = 0, total = subtotal where id = ${open.id}`,
    sql`update extra_quotes set trail = '[]' where id = ${open.id}`,
    sql`update extra_quotes set status = 'withdrawn' where id = ${closed.id}`,
    sql`delete from extra_quotes where id = ${closed.id}`,
  ]) {
    await assert.rejects(server.context.db.execute(statement), ({ cause }) =>
      /cannot be changed/.test(cause.message),
    );
  }
});

test('the running total is the signed contract plus approved quotes', async () => {
  const site = await server.site();
  const agreed = (query = {}) =>
    site.customer.call(quoteRoutes.agreedTotal, { params: site.params, query });
  await contractAt(server, site, 'sent');
  assert.deepEqual(await agreed(), {
    contractTotal: null,
    approvedCount: 0,
    approvedTotal: 0,
    addedDays: 0,
    total: 0,
  });

  const { total: contractTotal } = await contractAt(server, site, 'signed');
  await decide(site.customer, await issueQuote(site, { addedDays: 2 }));
  const reduction = await decide(
    site.customer,
    await issueQuote(site, { lines: [line(1, -500_000)] }),
  );
  await decide(site.customer, await issueQuote(site), rejection);
  const open = await issueQuote(site);
  const total = contractTotal + 1_100_000;
  assert.deepEqual(await agreed(), {
    contractTotal,
    approvedCount: 2,
    approvedTotal: 1_100_000,
    addedDays: 2,
    total,
  });
  assert.equal(
    (await agreed({ withQuoteId: open.id })).total,
    total + open.total,
  );
  for (const { id } of [reduction, await issueQuote(await server.site())]) {
    assert.equal((await agreed({ withQuoteId: id })).total, total);
  }
});

test('a contract awaits its signer alone, and a quote every customer, until it is closed', async () => {
  const site = await withSpouse(server);
  const awaiting = async person =>
    (
      await person.call(projectRoutes.read, { params: site.params })
    ).pendingActions.map(({ kind }) => kind);
  const quote = await issueQuote(site);
  for (const [status, kinds] of Object.entries({
    sent: ['consent'],
    consented: ['sign'],
    id_verified: ['sign'],
    rewrite_requested: [],
    signed: [],
  })) {
    await contractAt(server, site, status);
    assert.deepEqual(
      await Promise.all([site.customer, site.spouse, site.staff].map(awaiting)),
      [[...kinds, 'approve'], ['approve'], []],
    );
  }
  const { items } = await site.customer.call(projectRoutes.list);
  assert.deepEqual(items[0].pendingActions, [
    { kind: 'approve', targetId: quote.id, number: 1, total: 1_650_000 },
  ]);
  await moves.withdraw(site.staff, quote);
  assert.deepEqual(await awaiting(site.customer), []);
});

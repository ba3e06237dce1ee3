import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quoteRoutes } from '@meokjul/domain/extraQuotes';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { handwriting } from '../../../../../dev/server/handwriting';
import {
  openSocket,
  refused,
  serverForFile,
} from '../../../../../test/support';
import { requestFile } from '../../../../../test/support/media';
import { fillFirm, withSpouse } from '../../contracts/test/fixtures';
import {
  approval,
  decide,
  issueQuote,
  listNotificationEvents,
  rejection,
} from './fixtures';

const server = await serverForFile();
await fillFirm(server);

const moves = {
  approve: (person, params) =>
    person.request(quoteRoutes.decide, { params, body: approval }),
  reject: (person, params) =>
    person.request(quoteRoutes.decide, { params, body: rejection }),
  withdraw: (person, params) =>
    person.request(quoteRoutes.withdraw, { params }),
};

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
    await Promise.all(
      [site.staff, site.customer, site.spouse].map(listNotificationEvents),
    ),
    [['quote_approved'], ['quote_approved', 'quote_issued'], ['quote_issued']],
  );
  assert.equal(
    (await requestFile(site.customer, signatureFileId)).headers.get(
      'content-type',
    ),
    'image/png',
  );
  await refused(
    requestFile(await server.person(), signatureFileId),
    404,
    'not_found',
  );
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
            (one, index) => refusalOf(one) ?? (index === winner ? 200 : 409),
          ),
        );

        const [who, move] = steps[winner] ?? [];
        const quote = await site.staff.call(quoteRoutes.read, { params });
        assert.deepEqual(
          [quote.status, quote.deciderId],
          [outcomes[move] ?? 'sent', site[who]?.id ?? null],
        );
        const told = await listNotificationEvents(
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

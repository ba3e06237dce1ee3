import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quoteRoutes } from '@meokjul/domain/extraQuotes';
import { projectRoutes } from '@meokjul/domain/projects';
import { serverForFile } from '../../../../../test/support';
import {
  contractAt,
  fillFirm,
  withSpouse,
} from '../../contracts/test/fixtures';
import { createLine, decide, issueQuote, rejection } from './fixtures';

const server = await serverForFile();
await fillFirm(server);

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
    await issueQuote(site, { lines: [createLine(1, -500_000)] }),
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
  await site.staff.call(quoteRoutes.withdraw, { params: quote });
  assert.deepEqual(await awaiting(site.customer), []);
});

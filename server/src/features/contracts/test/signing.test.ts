import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { contractRoutes } from '@meokjul/domain/contracts';
import { sql } from 'drizzle-orm';
import { refused, serverForFile } from '../../../../../test/support';
import { downloadFile } from '../../../../../test/support/media';
import { pagesOf, verifySeal } from '../../../../../test/support/seals';
import {
  askingRewrite,
  assertHolds,
  consenting,
  contractAt,
  contractBody,
  deciding,
  DECLINE,
  fillFirm,
  issue,
  listed,
  newsOf,
  REASON,
  reread,
  showingId,
  signing,
  statusOfProject,
  tryIssuing,
  withSpouse,
} from './fixtures';

const server = await serverForFile();
await fillFirm(server);

test('consent is the whole set, and an item keeps the time of its own tick', async () => {
  const site = await server.site();
  const { customer } = site;
  const contract = await issue(site);
  const some = await customer.call(...consenting(contract, 1));
  const all = await customer.call(...consenting(contract));
  assert.deepEqual([some.status, all.status], ['sent', 'consented']);
  assert.equal(all.items[0].consentedAt, some.items[0].consentedAt);
  assert.deepEqual(await customer.call(...consenting(contract)), all);
  await refused(
    customer.request(
      ...consenting({ ...contract, items: [{ id: randomUUID() }] }),
    ),
    422,
    { itemIds: 'invalid' },
  );
});

test('a rewrite needs ten characters, reaches staff, and is accepted with a new version', async () => {
  const site = await server.site();
  const { customer, staff } = site;
  const contract = await contractAt(server, site, 'id_verified');
  for (const [reason, fault] of [
    ['금액이 달라요'.normalize('NFD'), 'too_short'],
    [' '.repeat(10), 'required'],
  ]) {
    await refused(customer.request(...askingRewrite(contract, reason)), 422, {
      reason: fault,
    });
  }
  await customer.call(...askingRewrite(contract));
  const {
    items: [request],
  } = await staff.call(contractRoutes.rewrites, { query: { status: 'open' } });
  assert.deepEqual([request.contractId, request.reason], [contract.id, REASON]);
  assert.deepEqual(await newsOf(staff), [['rewrite_requested', contract.id]]);
  await refused(
    staff.request(...deciding(request, { ...DECLINE, reply: ' ' })),
    422,
    { reply: 'required' },
  );

  const accept = {
    decision: 'accept',
    reply: '고쳤습니다.',
    contract: contractBody(site),
    clientId: 'once',
  };
  const accepted = await staff.call(...deciding(request, accept));
  assert.deepEqual(
    [accepted.status, accepted.staffReply],
    ['accepted', '고쳤습니다.'],
  );
  assert.deepEqual(await staff.call(...deciding(request, accept)), accepted);
  const [next, old] = await listed(customer, site);
  assert.deepEqual([old.status, old.successorId], ['superseded', next.id]);
  assert.deepEqual(
    [next.status, next.version, next.previousId, next.idCheckId],
    ['sent', 2, old.id, null],
  );
});

test('opened one evening and confirmed twice the next, it is signed, sealed and mailed once, with the second time', async () => {
  const site = await withSpouse(server);
  const { customer, spouse, staff } = site;
  server.clock.set('2026-03-02T21:00+09:00');
  const contract = await contractAt(server, site, 'consented', {
    signerName: '홍길동(洪吉童)',
  });
  await customer.call(...(await showingId(customer, contract)));
  server.clock.set('2026-03-03T21:30+09:00');
  await refused(spouse.request(...signing(contract)), 403, 'forbidden');
  await refused(
    customer.request(...signing(contract, { documentSha256: '0'.repeat(64) })),
    409,
    'document_changed',
  );
  const oneTouch = { width: 300, height: 150, strokes: [[[9, 9]]] };
  await refused(
    customer.request(...signing(contract, { signature: oneTouch })),
    422,
    { signature: 'signature_too_short' },
  );

  const replies = await Promise.all(
    [1, 2].map(() => customer.request(...signing(contract))),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
  await server.jobsDone();
  const { signedAt, signedFileId } = await reread(spouse, contract);
  assert.match(signedAt, /^2026-03-03T12:30/);
  const { events } = await spouse.call(contractRoutes.trail, {
    params: contract,
  });
  assert.deepEqual(
    events.map(event => event.action),
    ['issued', 'consented', 'id_passed', 'signed'],
  );
  assert.equal(events.at(-1).at, signedAt);
  assert.deepEqual(await newsOf(staff), [['contract_signed', contract.id]]);
  assert.equal(await statusOfProject(site), 'in_progress');

  const sealed = await downloadFile(spouse, signedFileId);
  await verifySeal(sealed);
  assertHolds((await pagesOf(sealed)).at(-1), [
    '홍길동(洪吉童)',
    '21:30',
    '자동으로 확인',
    '127.0.0.1',
    contract.documentSha256,
  ]);
  const messages = server.sentMessages.filter(
    message => message.to === customer.email,
  );
  assert.deepEqual(
    messages.map(message => message.attachments[0].content),
    [sealed],
  );
  await refused(tryIssuing(site), 409, 'contract_already_signed');
});

test('the database refuses to change what a signed contract says, or its trail', async () => {
  const site = await server.site();
  const { id } = await contractAt(server, site, 'signed');
  await server.jobsDone();
  for (const statement of [
    sql`update contracts set terms = '' where id = ${id}`,
    sql`update contracts set total = total + 1, tax = tax + 1 where id = ${id}`,
    sql`update contracts set signed_at = now() where id = ${id}`,
    sql`update contracts set signed_file_id = document_file_id where id = ${id}`,
    sql`delete from contracts where id = ${id}`,
    sql`update contract_items set amount = 1 where contract_id = ${id}`,
    sql`update contract_items set consented_at = null where contract_id = ${id}`,
    sql`insert into contract_items (contract_id, place, label, amount) values (${id}, 9, '덤', 1)`,
    sql`delete from contract_items where contract_id = ${id}`,
    sql`truncate contract_items`,
    sql`update contract_events set ip = null where contract_id = ${id}`,
    sql`delete from contract_events where contract_id = ${id}`,
  ]) {
    await assert.rejects(server.context.db.execute(statement), ({ cause }) =>
      /cannot be changed|append-only/.test(cause.message),
    );
  }
});

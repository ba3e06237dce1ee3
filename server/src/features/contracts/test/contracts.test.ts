import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PDF } from '@libpdf/core';
import { contractRoutes } from '@meokjul/domain/contracts';
import { DEFAULT_TERMS } from '@meokjul/domain/contractTerms';
import { mediaRoutes } from '@meokjul/domain/media';
import { projectRoutes } from '@meokjul/domain/projects';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { createClient } from '../../../../../dev/server/client';
import { refused, serverForFile } from '../../../../../test/support';
import { spawnServer } from '../../../../../test/support/processes';
import { startTestServer } from '../../../../../test/support/server';
import { pagesOf, verifySeal } from '../../../../../test/support/seals';
import {
  askingRewrite,
  consenting,
  contractAt,
  contractBody,
  deciding,
  DECLINE,
  fillFirm,
  issue,
  newsOf,
  REASON,
  reread,
  showingId,
  signing,
  withSpouse,
} from './fixtures';

const server = await serverForFile();

const fetching = (id: string) =>
  [mediaRoutes.fetch, { params: { id } }] as const;
const textOf = async (person, fileId: string) =>
  (await pagesOf(await person.call(...fetching(fileId)))).join(' ');
const tryIssuing = (site, fields = {}) =>
  site.staff.request(contractRoutes.issue, {
    params: site.params,
    body: contractBody(site, fields),
  });
const listed = async (person, { params }) =>
  (await person.call(contractRoutes.list, { params })).items;
const statusOfProject = async ({ staff, params }) =>
  (await staff.call(projectRoutes.read, { params })).status;

function assertHolds(text: string, parts: string[]) {
  assert.deepEqual(
    parts.filter(part => !text.includes(part)),
    [],
  );
}

async function uploadPdf({ staff, project }, words: string) {
  const pdf = PDF.create();
  pdf.addPage().drawText(words, { x: 50, y: 700 });
  return staff.upload(
    await pdf.save(),
    { kind: 'document', projectId: project.id },
    '시방서.pdf',
  );
}

test("issuing waits for the firm's profile, and a draft does not", async () => {
  const site = await server.site();
  await refused(tryIssuing(site), 409, 'firm_unfilled');
  assert.equal((await issue(site, { draft: true })).status, 'draft');
  await fillFirm(server);
});

test('issuing freezes a PDF that says what the contract says, and tells the signer once', async () => {
  const site = await server.site();
  const attachment = await uploadPdf(site, 'Specification');
  const fields = {
    signerName: '홍길동(洪吉童)',
    items: [
      { label: '전체 공사', amount: 60_000_000 },
      { label: '입주 청소', amount: 0 },
    ],
    attachmentFileId: attachment.id,
    clientId: 'once',
  };
  const [contract, repeat] = await Promise.all([
    issue(site, fields),
    issue(site, fields),
  ]);
  assert.deepEqual(repeat, contract);
  assert.deepEqual(
    [
      contract.status,
      contract.version,
      contract.subtotal,
      contract.tax,
      contract.terms,
    ],
    ['sent', 1, 54_545_455, 5_454_545, DEFAULT_TERMS],
  );
  assert.deepEqual(
    contract.instalments.map(share => share.amount),
    [6e6, 24e6, 24e6, 6e6],
  );
  assert.deepEqual(await newsOf(site.customer), [
    ['contract_issued', contract.id],
  ]);
  assert.equal(await statusOfProject(site), 'contracting');

  await site.staff.call(projectRoutes.edit, {
    params: site.params,
    body: { name: '다른 이름' },
  });
  assert.deepEqual(await reread(site.customer, contract), contract);
  const pdf = await site.customer.call(...fetching(contract.documentFileId));
  assert.equal(
    createHash('sha256').update(pdf).digest('hex'),
    contract.documentSha256,
  );
  const pages = await pagesOf(pdf);
  assertHolds(pages.join(' '), [
    '홍길동(洪吉童)',
    '망원동 아파트',
    '온결 인테리어',
    '육천만',
    '54,545,455',
    '입주 청소 서비스',
    '하자 보수',
  ]);
  assertHolds(pages.at(-1), ['Specification']);
});

test('200 items and 20,000 characters of terms are all in the PDF', async () => {
  const site = await server.site();
  const items = Array.from({ length: 200 }, (_, at) => ({
    label: `세부공사${at}번`,
    amount: 12_345,
  }));
  const terms = `${'甲과 乙은 ㉠을 따른다.\n'.repeat(1500).slice(0, 19_996)}끝맺음말`;
  const contract = await issue(site, { items, terms, vat: 'added' });
  assert.deepEqual([contract.tax, contract.total], [246_900, 2_715_900]);
  const text = await textOf(site.customer, contract.documentFileId);
  assertHolds(text, [...items.map(item => item.label), '끝맺음말']);
  assert.equal(text.match(/㉠/g).length, terms.match(/㉠/g).length);
  assert.ok(text.match(/부가세 별도/g).length > 3);
});

test('a contract that cannot stand is refused by field, and nothing is kept', async () => {
  const [site, other] = await Promise.all([server.site(), server.site()]);
  const elsewhere = await uploadPdf({ ...other, staff: site.staff }, 'Other');
  for (const [fields, faults] of [
    [{ items: [] }, { items: 'required' }],
    [
      { items: [{ label: '할인', amount: -1 }] },
      { 'items.0.amount': 'too_small' },
    ],
    [
      { items: [{ label: '도배 😀', amount: 1 }] },
      { 'items.0.label': 'unprintable' },
    ],
    [
      { instalments: [{ label: '잔금', percent: 99.99 }] },
      { instalments: 'instalments_not_whole' },
    ],
    [{ signerId: other.customer.id }, { signerId: 'signer_not_customer' }],
    [
      { attachmentFileId: elsewhere.id },
      { attachmentFileId: 'file_unavailable' },
    ],
  ]) {
    await refused(tryIssuing(site, fields), 422, faults);
  }
  assert.deepEqual(await listed(site.staff, site), []);
});

test('a draft and a preview reach no customer, and a colleague can issue the draft', async () => {
  const site = await server.site();
  const first = await issue(site);
  const { id: attachmentFileId } = await uploadPdf(site, 'Specification');
  const draft = await issue(site, { draft: true, attachmentFileId });
  const preview = await site.staff.call(contractRoutes.preview, {
    params: site.params,
    body: contractBody(site),
  });
  assertHolds(await textOf(site.staff, preview.id), ['미리보기', '철거 공사']);
  for (const id of [preview.id, attachmentFileId]) {
    await refused(site.customer.request(...fetching(id)), 404, 'not_found');
  }
  await refused(site.customer.request(...consenting(draft)), 404, 'not_found');
  assert.deepEqual(await listed(site.customer, site), [first]);

  const colleague = { ...site, staff: await server.person('staff') };
  await issue(colleague, { draftId: draft.id, attachmentFileId });
  assert.deepEqual(
    (await listed(site.staff, site)).map(({ id, version, status }) => [
      id,
      version,
      status,
    ]),
    [
      [draft.id, 2, 'sent'],
      [first.id, 1, 'superseded'],
    ],
  );
  assertHolds(await textOf(site.customer, attachmentFileId), ['Specification']);
  await refused(
    tryIssuing(site, { draftId: draft.id, draft: true }),
    409,
    'wrong_state',
  );
  await refused(
    site.staff.request(contractRoutes.discardDraft, { params: draft }),
    409,
    'wrong_state',
  );
});

test('deleting a draft deletes its attachment, unless another contract carries it', async () => {
  const site = await server.site();
  const { id } = await uploadPdf(site, 'Specification');
  const fields = { draft: true, attachmentFileId: id };
  const statuses = [];
  for (const draft of [await issue(site, fields), await issue(site, fields)]) {
    await site.staff.call(contractRoutes.discardDraft, { params: draft });
    statuses.push((await site.staff.request(...fetching(id))).status);
  }
  assert.deepEqual(statuses, [200, 404]);
});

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

  const sealed = await spouse.call(...fetching(signedFileId));
  await verifySeal(sealed);
  assertHolds((await pagesOf(sealed)).at(-1), [
    '홍길동(洪吉童)',
    '21:30',
    '자동으로 확인',
    '127.0.0.1',
    contract.documentSha256,
  ]);
  const letters = server.letters.filter(letter => letter.to === customer.email);
  assert.deepEqual(
    letters.map(letter => letter.attachments[0].content),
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

test('a server killed between signing and sealing seals once after its restart', async t => {
  const first = await startTestServer();
  const database = new pg.Client(first.environment.DATABASE_URL);
  let running;
  t.after(async () => {
    await Promise.all([database.end(), running?.stop('SIGKILL')]);
    await first.clear();
  });
  const site = await first.site();
  const contract = await contractAt(first, site, 'id_verified');
  const token = await site.customer.token();
  const signer = createClient(
    () => running.url,
    async () => token,
  );
  await first.halt();

  // No seal can get its certificate until this is rolled back.
  await database.connect();
  await database.query('begin; lock table seal_certificates');
  running = await spawnServer(first.environment);
  await signer.call(...signing(contract));
  await running.stop('SIGKILL');
  await database.query('rollback');

  running = await spawnServer(first.environment);
  const { attachments } = await first.letterTo(site.customer.email);
  await verifySeal(attachments[0].content);
  const { documentFileId, signedFileId } = await reread(signer, contract);
  const { rows } = await database.query(
    `select id from media_files where kind = 'document' order by ordinal`,
  );
  assert.deepEqual(rows, [{ id: documentFileId }, { id: signedFileId }]);
});

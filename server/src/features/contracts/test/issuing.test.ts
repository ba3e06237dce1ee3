import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { PDF } from '@libpdf/core';
import { contractRoutes } from '@meokjul/domain/contracts';
import { DEFAULT_TERMS } from '@meokjul/domain/contractTerms';
import { projectRoutes } from '@meokjul/domain/projects';
import { refused, serverForFile } from '../../../../../test/support';
import {
  downloadFile,
  getFileStatus,
  requestFile,
} from '../../../../../test/support/media';
import { pagesOf } from '../../../../../test/support/seals';
import {
  assertHolds,
  clearFirm,
  consenting,
  contractBody,
  fillFirm,
  issue,
  listed,
  newsOf,
  reread,
  statusOfProject,
  tryIssuing,
} from './fixtures';

const server = await serverForFile();
await fillFirm(server);

const textOf = async (person, fileId: string) =>
  (await pagesOf(await downloadFile(person, fileId))).join(' ');
async function uploadPdf({ staff, project }, words: string) {
  const pdf = PDF.create();
  pdf.addPage().drawText(words, { x: 50, y: 700 });
  return staff.upload(
    await pdf.save(),
    { kind: 'document', projectId: project.id },
    '시방서.pdf',
  );
}

test("issuing waits for the firm's profile, and a draft does not", async t => {
  await clearFirm(server);
  t.after(() => fillFirm(server));
  const site = await server.site();
  await refused(tryIssuing(site), 409, 'firm_unfilled');
  assert.equal((await issue(site, { draft: true })).status, 'draft');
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
  const pdf = await downloadFile(site.customer, contract.documentFileId);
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
    await refused(requestFile(site.customer, id), 404, 'not_found');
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
    statuses.push(await getFileStatus(site.staff, id));
  }
  assert.deepEqual(statuses, [200, 404]);
});

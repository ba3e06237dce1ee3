import assert from 'node:assert/strict';
import { contractRoutes, type Contract } from '@meokjul/domain/contracts';
import type { ContractStatus } from '@meokjul/domain/contractStatus';
import { idCheckRoutes } from '@meokjul/domain/idChecks';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { projectRoutes } from '@meokjul/domain/projects';
import { sampleFirm } from '../../../../../dev/sample/cast';
import { handwriting } from '../../../../../dev/server/handwriting';
import type { Person } from '../../../../../dev/server/people';
import { photo } from '../../../../../test/support/photos';
import type { TestServer } from '../../../../../test/support/server';
import { firmProfile } from '../../firm/tables';

type Site = Awaited<ReturnType<TestServer['site']>>;

/** Twelve characters. */
export const REASON = '타일 금액이 다릅니다.';

/** Contract fields for tests that issue many contracts and never read the terms. The default terms are most of a PDF's typesetting time. */
export const SHORT_TERMS = {
  terms: '제1조 (목적) 이 계약은 공사의 조건을 정한다.',
};

export const fillFirm = ({ context }: TestServer) =>
  context.db.insert(firmProfile).values(sampleFirm).onConflictDoNothing();

export const clearFirm = ({ context }: TestServer) =>
  context.db.delete(firmProfile);

/** A contract for 48,000,000 won. */
export const contractBody = ({ customer }: Site, fields = {}) => ({
  signerId: customer.id,
  signerName: '홍길동',
  items: [
    { label: '철거 공사', amount: 8_000_000 },
    { label: '목공사', amount: 40_000_000 },
    { label: '입주 청소', amount: 0 },
  ],
  ...fields,
});

export const issue = (site: Site, fields = {}) =>
  site.staff.call(contractRoutes.issue, {
    params: site.params,
    body: contractBody(site, fields),
  });

export const reread = (person: Person, { id }: { id: string }) =>
  person.call(contractRoutes.read, { params: { id } });

// Each step is a route with its arguments, for either `call` or `request`.

export const consenting = ({ id, items }: Contract, count = items.length) =>
  [
    contractRoutes.consent,
    {
      params: { id },
      body: { itemIds: items.slice(0, count).map(item => item.id) },
    },
  ] as const;

export async function showingId(signer: Person, { id, projectId }: Contract) {
  const file = await signer.upload(photo, { kind: 'id_card', projectId });
  return [
    idCheckRoutes.submit,
    { params: { id }, body: { fileId: file.id } },
  ] as const;
}

export const reviewing = ({ id }: Contract, decision: string, rest = {}) =>
  [
    idCheckRoutes.review,
    { params: { id }, body: { decision, note: '확인했습니다', ...rest } },
  ] as const;

export const signing = ({ id, documentSha256 }: Contract, rest = {}) =>
  [
    contractRoutes.sign,
    {
      params: { id },
      body: { documentSha256, signature: handwriting, ...rest },
    },
  ] as const;

export const askingRewrite = ({ id }: Contract, reason = REASON) =>
  [
    contractRoutes.requestRewrite,
    { params: { id }, body: { reason } },
  ] as const;

export const deciding = ({ id }: { id: string }, body: object) =>
  [contractRoutes.decideRewrite, { params: { id }, body }] as const;

export const DECLINE = {
  decision: 'decline',
  reply: '상담 때와 같은 금액입니다.',
};

/** Issues a contract on a site, and takes it to a status through the API. */
export async function contractAt(
  server: TestServer,
  site: Site,
  status: ContractStatus,
  fields = {},
): Promise<Contract> {
  const { customer, staff } = site;
  if (status === 'draft' || status === 'sent') {
    await fillFirm(server);
    return issue(site, { ...fields, draft: status === 'draft' });
  }
  const [from, step] = {
    consented: ['sent', one => customer.call(...consenting(one))],
    id_verified: [
      'consented',
      async one => customer.call(...(await showingId(customer, one))),
    ],
    signed: ['id_verified', one => customer.call(...signing(one))],
    rewrite_requested: ['sent', one => customer.call(...askingRewrite(one))],
    superseded: ['sent', () => issue(site, fields)],
  }[status];
  const contract = await contractAt(server, site, from, fields);
  await step(contract);
  return reread(staff, contract);
}

/** A site with a second customer, who does not sign. */
export async function withSpouse(server: TestServer) {
  const [site, spouse] = await Promise.all([
    server.site(),
    server.person('customer', { displayName: '이배우' }),
  ]);
  await site.staff.call(projectRoutes.edit, {
    params: site.params,
    body: { customerIds: [site.customer.id, spouse.id] },
  });
  return { ...site, spouse };
}

/** Each notification's event and target, newest first. */
export async function newsOf(person: Person) {
  const { items } = await person.call(notificationRoutes.list);
  return items.map(({ event, targetId }) => [event, targetId]);
}

export const tryIssuing = (site, fields = {}) =>
  site.staff.request(contractRoutes.issue, {
    params: site.params,
    body: contractBody(site, fields),
  });

export const listed = async (person, { params }) =>
  (await person.call(contractRoutes.list, { params })).items;

export const statusOfProject = async ({ staff, params }) =>
  (await staff.call(projectRoutes.read, { params })).status;

export function assertHolds(text: string, parts: string[]) {
  assert.deepEqual(
    parts.filter(part => !text.includes(part)),
    [],
  );
}

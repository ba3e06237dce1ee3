import { z } from 'zod';
import {
  contractStatuses,
  reviewCauses,
  rewriteStatuses,
  trailActions,
  vatModes,
} from './contractStatus';
import { MAX_TERMS_CHARACTERS } from './contractTerms';
import {
  day,
  fieldIssue,
  id,
  ids,
  instant,
  optionalText,
  plainText,
  readDecimal,
  text,
  typedNumber,
} from './fields';
import { firmRoutes } from './firm';
import { mediaFile } from './media';
import { won } from './money';
import { clientId, done, pageOf, pageQuery, route } from './route';
import { signature } from './signature';

export const MAX_CONTRACT_ITEMS = 500;
export const MIN_REWRITE_REASON = 10;

export const CONTRACT_TITLE = '실내건축 공사 계약서';
export const SEALED_CONTRACT_NAME = `${CONTRACT_TITLE} 서명본.pdf`;
export const contractFileName = ({ version }: { version: number }) =>
  `${CONTRACT_TITLE} 제${version}판.pdf`;

export const DEFAULT_INSTALMENTS = [
  { label: '계약금', percent: 10 },
  { label: '착수금', percent: 40 },
  { label: '중도금', percent: 40 },
  { label: '잔금', percent: 10 },
];

const rewriteRequest = z.object({
  id,
  contractId: id,
  requesterId: id,
  reason: z.string(),
  status: z.enum(rewriteStatuses),
  staffReply: z.string().nullable(),
  decidedAt: instant.nullable(),
  createdAt: instant,
});
export type RewriteRequest = z.output<typeof rewriteRequest>;

const listedRewrite = rewriteRequest.extend({
  projectId: id,
  projectName: z.string(),
  requesterName: z.string(),
});

/** The firm and the site as they stood at issue. Later edits to either do not reach a contract. */
const particulars = z.object({
  firm: firmRoutes.read.reply.omit({ terms: true }),
  project: z.object({
    name: z.string(),
    siteLabel: z.string(),
    areaM2: z.number(),
    startDate: day,
    endDate: day,
  }),
});

const contract = z.object({
  id,
  projectId: id,
  version: z.int(),
  status: z.enum(contractStatuses),
  signerId: id,
  signerName: z.string(),
  particulars,
  items: z.array(
    z.object({
      id,
      label: z.string(),
      amount: z.int(),
      consented: z.boolean(),
      consentedAt: instant.nullable(),
    }),
  ),
  vat: z.enum(vatModes),
  subtotal: z.int(),
  tax: z.int(),
  total: z.int(),
  instalments: z.array(
    z.object({ label: z.string(), percent: z.number(), amount: z.int() }),
  ),
  terms: z.string(),
  attachmentFileId: id.nullable(),
  attachmentName: z.string().nullable(),
  /** Null in a draft, and in an unsigned version whose signer deleted their account. */
  documentFileId: id.nullable(),
  documentSha256: z.string().nullable(),
  /** The check that passed, and its image for as long as that is kept. */
  idCheckId: id.nullable(),
  idCardFileId: id.nullable(),
  idVerifiedAt: instant.nullable(),
  reviewCause: z.enum(reviewCauses).nullable(),
  reviewSince: instant.nullable(),
  signatureFileId: id.nullable(),
  signedAt: instant.nullable(),
  /** The sealed PDF, which follows the signature by a few seconds. */
  signedFileId: id.nullable(),
  previousId: id.nullable(),
  successorId: id.nullable(),
  /** The newest one. */
  rewriteRequest: rewriteRequest.nullable(),
  createdAt: instant,
});
export type Contract = z.output<typeof contract>;

const trailEvent = z.object({
  id,
  action: z.enum(trailActions),
  /** Null where the server acted by itself. */
  actorName: z.string().nullable(),
  at: instant,
});

export const itemFields = z.object({ label: text(200), amount: won });
export type ItemFields = z.output<typeof itemFields>;

export const hundredthsOf = (percent: number) => Math.round(percent * 100);

const percent = z
  .number()
  .refine(
    value => value > 0 && value <= 100 && hundredthsOf(value) / 100 === value,
    fieldIssue('percent_invalid'),
  );

export const typedPercent = typedNumber(
  typed => readDecimal(typed.trim().replace(/[%％]$/, '')),
  'percent_invalid',
).pipe(percent);

export const instalmentFields = z.object({ label: text(60), percent });
export type InstalmentFields = z.output<typeof instalmentFields>;

export const itemList = <Item extends z.ZodType>(item: Item) =>
  z.array(item).min(1).max(MAX_CONTRACT_ITEMS);

export const MAX_INSTALMENTS = 12;

export const isWhole = (shares: { percent: number }[]) =>
  shares.reduce((sum, share) => sum + hundredthsOf(share.percent), 0) ===
  10_000;

export const instalmentList = <Share extends z.ZodType<InstalmentFields>>(
  share: Share,
) =>
  z
    .array(share)
    .min(1)
    .max(MAX_INSTALMENTS)
    .refine(isWhole, fieldIssue('instalments_not_whole'));

export const contractFields = z.object({
  signerId: id,
  signerName: text(60),
  items: itemList(itemFields),
  vat: z.enum(vatModes).default('included'),
  instalments: instalmentList(instalmentFields).default(DEFAULT_INSTALMENTS),
  /** The firm's own, unless set. */
  terms: optionalText(MAX_TERMS_CHARACTERS),
  attachmentFileId: id.nullish(),
  /** The draft that this one replaces. */
  draftId: id.optional(),
});
export type ContractFields = z.output<typeof contractFields>;

export const declineReply = text(2000);
export const acceptanceReply = optionalText(2000);

export const contractRoutes = {
  list: route({
    method: 'GET',
    path: '/projects/:id/contracts',
    access: 'user',
    summary: "A project's contracts, newest first. Only staff see drafts",
    query: pageQuery,
    reply: pageOf(contract),
  }),
  issue: route({
    method: 'POST',
    path: '/projects/:id/contracts',
    access: 'staff',
    summary: 'Issue a contract in place of any unsigned one, or save a draft',
    body: contractFields.extend({
      draft: z.boolean().default(false),
      clientId,
    }),
    reply: contract,
    status: 201,
  }),
  preview: route({
    method: 'POST',
    path: '/projects/:id/contracts/preview',
    access: 'staff',
    summary: 'Typeset a contract without issuing it',
    body: contractFields,
    reply: mediaFile,
  }),
  read: route({
    method: 'GET',
    path: '/contracts/:id',
    access: 'user',
    summary: 'One contract',
    reply: contract,
  }),
  discardDraft: route({
    method: 'DELETE',
    path: '/contracts/:id',
    access: 'staff',
    summary: 'Delete a draft',
    reply: done,
  }),
  trail: route({
    method: 'GET',
    path: '/contracts/:id/trail',
    access: 'user',
    summary: 'Every step of a contract, oldest first',
    reply: z.object({ events: z.array(trailEvent) }),
  }),
  consent: route({
    method: 'POST',
    path: '/contracts/:id/consent',
    access: 'user',
    summary: 'Set the items that the signer consents to',
    body: z.object({ itemIds: ids(MAX_CONTRACT_ITEMS) }),
    reply: contract,
  }),
  sign: route({
    method: 'POST',
    path: '/contracts/:id/sign',
    access: 'user',
    summary: 'Sign the document with this hash',
    body: z.object({
      documentSha256: plainText.min(1).max(128).toLowerCase(),
      signature,
    }),
    reply: contract,
  }),
  requestRewrite: route({
    method: 'POST',
    path: '/contracts/:id/rewrite',
    access: 'user',
    summary: 'Ask for the contract to be rewritten',
    body: z.object({ reason: text(2000, MIN_REWRITE_REASON), clientId }),
    reply: contract,
  }),
  rewrites: route({
    method: 'GET',
    path: '/rewrite-requests',
    access: 'staff',
    summary: 'Rewrite requests, newest first',
    query: pageQuery.extend({ status: z.enum(rewriteStatuses).optional() }),
    reply: pageOf(listedRewrite),
  }),
  decideRewrite: route({
    method: 'POST',
    path: '/rewrite-requests/:id/decision',
    access: 'staff',
    summary: 'Decline a rewrite with a reply, or accept it with a new version',
    body: z.discriminatedUnion('decision', [
      z.object({
        decision: z.literal('decline'),
        reply: declineReply,
        clientId,
      }),
      z.object({
        decision: z.literal('accept'),
        reply: acceptanceReply,
        contract: contractFields.extend({ draft: z.literal(false).optional() }),
        clientId,
      }),
    ]),
    reply: listedRewrite,
  }),
};

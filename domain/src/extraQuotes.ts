import { z } from 'zod';
import { lineAmount, sumOfAmounts, withTaxAdded } from './amounts';
import { fieldIssue, id, ids, instant, optionalText, text } from './fields';
import { MAX_WON, signedWon } from './money';
import { clientId, pageOf, pageQuery, route } from './route';
import { signature } from './signature';

export const MAX_QUOTE_LINES = 200;
export const MAX_QUOTE_PHOTOS = 10;
const MAX_QTY = 1_000_000;

export const quoteStatuses = [
  'sent',
  'approved',
  'rejected',
  'withdrawn',
] as const;
type QuoteStatus = (typeof quoteStatuses)[number];

/** Where each move leads. All start from `sent`, and none can be taken back. */
export const quoteStatusAfter = {
  approve: 'approved',
  reject: 'rejected',
  withdraw: 'withdrawn',
} as const satisfies Record<string, QuoteStatus>;
export type QuoteMove = keyof typeof quoteStatusAfter;

export const isUndecided = ({ status }: { status: QuoteStatus }) =>
  status === 'sent';

const totals = { subtotal: z.int(), tax: z.int(), total: z.int() };

const extraQuote = z.object({
  id,
  projectId: id,
  number: z.int(),
  reason: z.string(),
  lines: z.array(
    z.object({
      label: z.string(),
      qty: z.number(),
      unitPrice: z.int(),
      amount: z.int(),
    }),
  ),
  ...totals,
  addedDays: z.int(),
  photoIds: z.array(id),
  status: z.enum(quoteStatuses),
  /** The customer who decided, or the member of staff who withdrew it. */
  deciderId: id.nullable(),
  /** As they were called at the time. */
  deciderName: z.string().nullable(),
  decisionReason: z.string().nullable(),
  decidedAt: instant.nullable(),
  signatureFileId: id.nullable(),
  /** The sealed PDF, a few seconds after approval. */
  signedFileId: id.nullable(),
  createdAt: instant,
});
export type ExtraQuote = z.output<typeof extraQuote>;

export const sealedQuoteName = ({ number }: { number: number }) =>
  `추가 견적서 제${number}호 (승인본).pdf`;

const agreedTotal = z.object({
  /** Null until a contract is signed in the app. */
  contractTotal: z.int().nullable(),
  approvedCount: z.int(),
  approvedTotal: z.int(),
  addedDays: z.int(),
  total: z.int(),
});
export type AgreedTotal = z.output<typeof agreedTotal>;

const pricing = z.object({
  qty: z
    .number()
    .max(MAX_QTY)
    .refine(
      qty => qty > 0 && Number(qty.toFixed(2)) === qty,
      fieldIssue('qty_invalid'),
    ),
  unitPrice: signedWon,
});
type Pricing = z.output<typeof pricing>;

export const quoteLine = pricing.extend({ label: text(200) });

/** Each line with its amount, and the totals. */
export function priceLines<Line extends Pricing>(given: Line[]) {
  const lines = given.map(line => ({
    ...line,
    amount: lineAmount(line.qty, line.unitPrice),
  }));
  return {
    lines,
    ...withTaxAdded(sumOfAmounts(lines)),
  };
}

const linesOf = <Line extends z.ZodType<Pricing>>(line: Line) =>
  z
    .array(line)
    .min(1)
    .max(MAX_QUOTE_LINES)
    .check(({ value, issues }) => {
      if (issues.length > 0) {
        return;
      }
      const { lines, subtotal } = priceLines(value);
      const sizes = lines.map(({ amount }) => Math.abs(amount));
      const largest = Math.max(...sizes);
      if (Math.max(largest, Math.abs(subtotal)) > MAX_WON) {
        issues.push({
          code: 'custom',
          input: value,
          path: [sizes.indexOf(largest), 'unitPrice'],
          message: fieldIssue('total_too_big'),
        });
      }
    });

export const quoteFields = z.object({
  reason: text(4000),
  lines: linesOf(quoteLine),
  addedDays: z.int().min(0).max(365).default(0),
});

export const rejection = z.object({ reason: text(1000) });
export const withdrawal = z.object({ reason: optionalText(1000) });

export const quoteRoutes = {
  list: route({
    method: 'GET',
    path: '/projects/:id/extra-quotes',
    access: 'user',
    summary: "A project's extra quotes, newest first",
    query: pageQuery,
    reply: pageOf(extraQuote),
  }),
  price: route({
    method: 'POST',
    path: '/extra-quotes/totals',
    access: 'staff',
    summary: 'The totals that these lines would come to. Nothing is stored',
    body: z.object({ lines: linesOf(pricing) }),
    reply: z.object(totals),
  }),
  issue: route({
    method: 'POST',
    path: '/projects/:id/extra-quotes',
    access: 'staff',
    summary: "Issue an extra quote and notify the project's customers",
    body: quoteFields.extend({
      photoIds: ids(MAX_QUOTE_PHOTOS).default([]),
      clientId,
    }),
    reply: extraQuote,
    status: 201,
  }),
  read: route({
    method: 'GET',
    path: '/extra-quotes/:id',
    access: 'user',
    summary: 'One extra quote',
    reply: extraQuote,
  }),
  decide: route({
    method: 'POST',
    path: '/extra-quotes/:id/decision',
    access: 'user',
    summary:
      "As one of the project's customers, approve with a signature or reject with a reason",
    body: z.discriminatedUnion('decision', [
      z.object({ decision: z.literal('approve'), signature }),
      rejection.extend({ decision: z.literal('reject') }),
    ]),
    reply: extraQuote,
  }),
  withdraw: route({
    method: 'POST',
    path: '/extra-quotes/:id/withdraw',
    access: 'staff',
    summary: 'Withdraw a quote that is not yet decided',
    body: withdrawal,
    reply: extraQuote,
  }),
  agreedTotal: route({
    method: 'GET',
    path: '/projects/:id/agreed-total',
    access: 'user',
    summary:
      'The signed contract plus approved extra quotes; `withQuoteId` counts that one as approved',
    query: z.object({ withQuoteId: id.optional() }),
    reply: agreedTotal,
  }),
};

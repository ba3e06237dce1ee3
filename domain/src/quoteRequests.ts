import { z } from 'zod';
import { user } from './accounts';
import { areaM2 } from './area';
import { fieldIssue, id, ids, instant, optionalText, text } from './fields';
import { won } from './money';
import { spaceType } from './portfolio';
import { project, projectRoutes } from './projects';
import { clientId, pageOf, pageQuery, route } from './route';
import { dayParts, seoulDay } from './seoul';

export const MAX_REFERENCE_PHOTOS = 10;

export const requestStatuses = [
  'received',
  'reviewing',
  'quoted',
  'closed',
] as const;
const status = z.enum(requestStatuses);
export type RequestStatus = z.output<typeof status>;

/** In these, the next move is the firm's. */
export const waitingStatuses: RequestStatus[] = ['received', 'reviewing'];

export const quoteRequest = z.object({
  id,
  requesterId: id,
  requester: user.pick({ displayName: true, email: true, phone: true }),
  spaceType,
  areaM2: z.number(),
  region: z.string(),
  budgetMin: z.int(),
  budgetMax: z.int(),
  startMonth: z.string(),
  notes: z.string(),
  referenceFileIds: z.array(id),
  /** The firm's work that the request was sent from. */
  portfolioItem: z.object({ id, title: z.string() }).nullable(),
  status,
  staffReply: z.string().nullable(),
  quotedAmount: z.int().nullable(),
  answeredAt: instant.nullable(),
  /** The project that it became. */
  projectId: id.nullable(),
  createdAt: instant,
});
export type QuoteRequest = z.output<typeof quoteRequest>;

/** The month that is so many after the present one in Seoul, as YYYY-MM. */
export function monthFrom(now: Date, ahead = 0) {
  const { year, month } = dayParts(seoulDay(now));
  return new Date(Date.UTC(year, month - 1 + ahead)).toISOString().slice(0, 7);
}

export const requestFields = z.object({
  spaceType,
  areaM2,
  region: text(100),
  budgetMin: won,
  budgetMax: won,
  startMonth: z
    .string()
    .min(1)
    .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, fieldIssue('month_invalid')),
  notes: text(4000, 0).default(''),
});

const budget = requestFields.pick({ budgetMin: true, budgetMax: true });

export const budgetInOrder = z.refine<z.output<typeof budget>>(
  ({ budgetMin, budgetMax }) => budgetMin <= budgetMax,
  {
    path: ['budgetMax'],
    error: fieldIssue('budget_reversed'),
    // Also while other fields are still at fault.
    when: ({ value }) => budget.safeParse(value).success,
  },
);

export const requestRoutes = {
  list: route({
    method: 'GET',
    path: '/quote-requests',
    access: 'user',
    summary: "The caller's quote requests. Staff get everybody's",
    query: pageQuery.extend({ status: status.optional() }),
    reply: pageOf(quoteRequest),
  }),
  send: route({
    method: 'POST',
    path: '/quote-requests',
    access: 'user',
    summary: 'Ask for a quote and notify staff',
    body: requestFields
      .extend({
        referenceFileIds: ids(MAX_REFERENCE_PHOTOS).default([]),
        portfolioItemId: id.optional(),
        clientId,
      })
      .check(budgetInOrder),
    reply: quoteRequest,
    status: 201,
  }),
  read: route({
    method: 'GET',
    path: '/quote-requests/:id',
    access: 'user',
    summary: 'One quote request',
    reply: quoteRequest,
  }),
  answer: route({
    method: 'PATCH',
    path: '/quote-requests/:id',
    access: 'staff',
    summary:
      'Answer a request and notify its sender. With `seenAnsweredAt`, 409 if another answer has been given since',
    body: z.object({
      status,
      staffReply: optionalText(4000),
      quotedAmount: won.nullish(),
      seenAnsweredAt: instant.nullish(),
    }),
    reply: quoteRequest,
  }),
  openProject: route({
    method: 'POST',
    path: '/quote-requests/:id/project',
    access: 'staff',
    summary:
      'Open a project with the requester as its customer, and close the request',
    body: projectRoutes.create.body,
    reply: project,
    status: 201,
  }),
};

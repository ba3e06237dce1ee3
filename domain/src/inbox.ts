import { z } from 'zod';
import { fieldIssue, id, instant } from './fields';
import { quoteRequest } from './quoteRequests';
import { pageOf, pageQuery, route } from './route';

export const inboxKinds = [
  'request',
  'invitation',
  'rewrite',
  'id_review',
] as const;
const kind = z.enum(inboxKinds);
export type InboxKind = z.output<typeof kind>;

const projectMatter = z.object({
  kind: kind.exclude(['request']),
  /** The invitation's, or the contract's. */
  targetId: id,
  projectId: id,
  projectName: z.string(),
  personName: z.string(),
  /** The invited address, or the reason for a rewrite. */
  detail: z.string().nullable(),
});

const waiting = { id, since: instant };
const inboxItem = z.discriminatedUnion('kind', [
  z.object({ ...waiting, kind: z.literal('request'), request: quoteRequest }),
  projectMatter.extend(waiting),
]);
export type InboxItem = z.output<typeof inboxItem>;

/** A page of the inbox ends at `milliseconds_id`. */
const cursor = z
  .string()
  .regex(
    /^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    fieldIssue('invalid'),
  );

export const inboxRoutes = {
  list: route({
    method: 'GET',
    path: '/inbox',
    access: 'staff',
    summary: 'All that waits on the firm',
    query: pageQuery.extend({
      before: cursor.optional(),
      kind: kind.optional(),
    }),
    reply: pageOf(inboxItem),
  }),
  counts: route({
    method: 'GET',
    path: '/inbox/counts',
    access: 'staff',
    summary: 'How much of each kind waits on the firm',
    reply: z.record(kind, z.int()),
  }),
};

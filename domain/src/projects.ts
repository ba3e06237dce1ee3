import { z } from 'zod';
import { areaM2 } from './area';
import { day, fieldIssue, id, ids, instant, text } from './fields';
import { clientId, pageOf, pageQuery, route } from './route';
import { stage } from './stages';

export const projectStatuses = [
  'planning',
  'contracting',
  'in_progress',
  'completed',
] as const;

/** Something that waits for a customer: a contract to consent to or sign, a quote to approve. */
const pendingAction = z.object({
  kind: z.enum(['consent', 'sign', 'approve']),
  targetId: id,
  /** The contract's version, or the quote's number. */
  number: z.int(),
  total: z.int(),
});
export type PendingAction = z.output<typeof pendingAction>;

export const project = z.object({
  id,
  name: z.string(),
  siteLabel: z.string(),
  areaM2: z.number(),
  startDate: day,
  endDate: day,
  status: z.enum(projectStatuses),
  progressPct: z.int(),
  customerIds: z.array(id),
  customerNames: z.array(z.string()),
  staffIds: z.array(id),
  managerId: id.nullable(),
  /** The phone is the manager's own, or else the firm's. */
  manager: z
    .object({
      displayName: z.string(),
      title: z.string().nullable(),
      phone: z.string().nullable(),
    })
    .nullable(),
  roomId: id,
  /** Chat messages that the caller has yet to read. */
  unreadCount: z.int(),
  currentStage: stage.pick({ id: true, name: true, status: true }).nullable(),
  latestLogDate: day.nullable(),
  coverPhotoId: id.nullable(),
  pendingActions: z.array(pendingAction),
  createdAt: instant,
});
export type Project = z.output<typeof project>;

export const projectFields = z.object({
  name: text(80),
  siteLabel: text(200),
  areaM2,
  startDate: day,
  endDate: day,
  status: z.enum(projectStatuses).optional(),
  customerIds: ids(100).optional(),
  staffIds: ids(100).optional(),
  managerId: id.nullish(),
});

export const endsAfterStart = z.refine<{ startDate: string; endDate: string }>(
  ({ startDate, endDate }) => startDate <= endDate,
  { path: ['endDate'], error: fieldIssue('ends_before_start') },
);

export const projectRoutes = {
  list: route({
    method: 'GET',
    path: '/projects',
    access: 'user',
    summary: "The caller's projects; `q` searches names, sites and customers",
    query: pageQuery.extend({
      q: text(80, 0).optional(),
      status: z.enum(projectStatuses).optional(),
    }),
    reply: pageOf(project),
  }),
  create: route({
    method: 'POST',
    path: '/projects',
    access: 'staff',
    summary: 'Open a project',
    body: projectFields.extend({ clientId }).check(endsAfterStart),
    reply: project,
    status: 201,
  }),
  read: route({
    method: 'GET',
    path: '/projects/:id',
    access: 'user',
    summary: 'One project',
    reply: project,
  }),
  edit: route({
    method: 'PATCH',
    path: '/projects/:id',
    access: 'staff',
    summary: 'Change a project',
    body: projectFields.partial(),
    reply: project,
  }),
};

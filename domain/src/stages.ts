import { z } from 'zod';
import { day, fieldIssue, id, text } from './fields';
import { clientId, pageOf, route } from './route';

export const stageStatuses = [
  'not_started',
  'in_progress',
  'done',
  'delayed',
] as const;
export type StageStatus = (typeof stageStatuses)[number];

export const stage = z.object({
  id,
  projectId: id,
  order: z.int(),
  name: text(60),
  plannedStart: day,
  plannedEnd: day,
  actualStart: day.nullable(),
  actualEnd: day.nullable(),
  status: z.enum(stageStatuses),
  pct: z.int().min(0).max(100),
});
export type Stage = z.output<typeof stage>;

export const stageRoutes = {
  list: route({
    method: 'GET',
    path: '/projects/:id/stages',
    access: 'user',
    summary: "All of a project's stages, in order",
    reply: pageOf(stage),
  }),
  add: route({
    method: 'POST',
    path: '/projects/:id/stages',
    access: 'staff',
    summary: 'Add a stage at the end',
    body: stage
      .pick({ name: true, plannedStart: true, plannedEnd: true })
      .extend({ clientId })
      .refine(input => input.plannedStart <= input.plannedEnd, {
        path: ['plannedEnd'],
        error: fieldIssue('ends_before_start'),
      }),
    reply: stage,
    status: 201,
  }),
  edit: route({
    method: 'PATCH',
    path: '/stages/:id',
    access: 'staff',
    summary:
      'Change a stage; status, percent and actual dates follow each other',
    body: stage.omit({ id: true, projectId: true }).partial(),
    reply: stage,
  }),
};

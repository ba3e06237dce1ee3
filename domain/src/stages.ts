import { z } from 'zod';
import { day, fieldIssue, id, ids, text } from './fields';
import { clientId, done, pageOf, pageQuery, route } from './route';

export const stageStatuses = [
  'not_started',
  'in_progress',
  'done',
  'delayed',
] as const;
export type StageStatus = (typeof stageStatuses)[number];

export const MAX_STAGES = 100;
/** The most working days that a template's stage can last, or that stages can be shifted at once. */
export const MAX_WORKING_DAYS = 250;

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

export const stagePlan = stage
  .pick({ name: true, plannedStart: true, plannedEnd: true })
  .refine(input => input.plannedStart <= input.plannedEnd, {
    path: ['plannedEnd'],
    error: fieldIssue('ends_before_start'),
  });

export const stageRoutes = {
  list: route({
    method: 'GET',
    path: '/projects/:id/stages',
    access: 'user',
    summary: "A project's stages, in order",
    query: pageQuery,
    reply: pageOf(stage),
  }),
  add: route({
    method: 'POST',
    path: '/projects/:id/stages',
    access: 'staff',
    summary: 'Add a stage at the end',
    body: stagePlan.safeExtend({ clientId }),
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
  remove: route({
    method: 'DELETE',
    path: '/stages/:id',
    access: 'staff',
    summary: 'Remove a stage; the others keep their dates',
    reply: done,
  }),
  layOut: route({
    method: 'POST',
    path: '/projects/:id/stages/template',
    access: 'staff',
    summary:
      'Lay out an empty schedule on weekdays, from these stages or the standard ones',
    body: z.object({
      startDate: day,
      stages: z
        .array(
          z.object({
            name: stage.shape.name,
            days: z.int().min(1).max(MAX_WORKING_DAYS),
          }),
        )
        .min(1)
        .max(MAX_STAGES)
        .optional(),
      clientId,
    }),
    reply: pageOf(stage),
    status: 201,
  }),
  reorder: route({
    method: 'PUT',
    path: '/projects/:id/stages/order',
    access: 'staff',
    summary:
      "Put the stages in this order; 409 unless these are exactly the project's stages",
    body: z.object({ stageIds: ids(MAX_STAGES) }),
    reply: pageOf(stage),
  }),
  shiftLater: route({
    method: 'POST',
    path: '/stages/:id/shift-later',
    access: 'staff',
    summary:
      'Move the plans of the unfinished stages after this one by so many working days',
    body: z.object({
      days: z.int().min(-MAX_WORKING_DAYS).max(MAX_WORKING_DAYS),
      clientId,
    }),
    reply: pageOf(stage),
  }),
};

import { z } from 'zod';
import {
  day,
  fieldIssue,
  id,
  ids,
  instant,
  optionalText,
  readDecimal,
  text,
  typedNumber,
} from './fields';
import { clientId, done, pageOf, pageQuery, route } from './route';

export const MAX_LOG_PHOTOS = 30;

const workLog = z.object({
  id,
  projectId: id,
  date: day,
  summary: z.string(),
  weather: z.string().nullable(),
  workerCount: z.int(),
  photoIds: z.array(id),
  authorId: id,
  authorName: z.string(),
  authorTitle: z.string().nullable(),
  editedAt: instant.nullable(),
  createdAt: instant,
});
export type WorkLog = z.output<typeof workLog>;

const workerCount = z.int().min(0).max(999);
const photoIds = ids(MAX_LOG_PHOTOS);

export const typedWorkerCount = typedNumber(
  typed => readDecimal(typed.trim().replace(/[명인]$/, '')),
  'not_a_number',
).pipe(workerCount);

export const logFields = z.object({
  date: day,
  summary: text(4000),
  weather: optionalText(40),
  workerCount,
});

/** A page of logs ends at `date_ordinal`. */
const logCursor = z
  .string()
  .refine(
    cursor =>
      /^.{10}_\d{1,15}$/.test(cursor) &&
      day.safeParse(cursor.slice(0, 10)).success,
    fieldIssue('invalid'),
  );

export const logRoutes = {
  list: route({
    method: 'GET',
    path: '/projects/:id/logs',
    access: 'user',
    summary: "A project's logs, newest date first",
    query: pageQuery.extend({ before: logCursor.optional() }),
    reply: pageOf(workLog),
  }),
  post: route({
    method: 'POST',
    path: '/projects/:id/logs',
    access: 'staff',
    summary: "Post a log and notify the project's customers",
    body: logFields.extend({ photoIds: photoIds.default([]), clientId }),
    reply: workLog,
    status: 201,
  }),
  read: route({
    method: 'GET',
    path: '/logs/:id',
    access: 'user',
    summary: 'One log',
    reply: workLog,
  }),
  edit: route({
    method: 'PATCH',
    path: '/logs/:id',
    access: 'staff',
    summary:
      'Change a log. With `seenPhotoIds`, photos that others added meanwhile stay',
    body: logFields.extend({ photoIds, seenPhotoIds: photoIds }).partial(),
    reply: workLog,
  }),
  addPhotos: route({
    method: 'POST',
    path: '/logs/:id/photos',
    access: 'staff',
    summary: 'Add photos to a log',
    body: z.object({ photoIds: photoIds.min(1), clientId }),
    reply: workLog,
  }),
  remove: route({
    method: 'DELETE',
    path: '/logs/:id',
    access: 'staff',
    summary: 'Delete a log with its photos',
    reply: done,
  }),
};

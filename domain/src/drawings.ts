import { z } from 'zod';
import { stemOf } from './fileNames';
import { MAX_TITLE_CHARACTERS, mediaFile, uploadFields } from './media';
import { done, pageOf, pageQuery, route } from './route';

export const kindsOfDrawing = ['floor_plan', 'rendering'] as const;

/** A drawing is made by uploading a file of one of these kinds. */
export const drawingFields = uploadFields
  .pick({ title: true })
  .extend({ kind: z.enum(kindsOfDrawing) });

export const drawing = mediaFile.extend({
  kind: drawingFields.shape.kind,
  projectId: mediaFile.shape.id,
  title: z.string(),
  revision: z.int(),
});
export type Drawing = z.output<typeof drawing>;

/**
 * The title that revisions are counted under: the one given, or else the file's name.
 * It is never longer than a typed one may be, so that a later revision can always name it.
 */
export const drawingTitle = (
  title: string | null | undefined,
  fileName: string,
) =>
  Array.from(
    (title?.trim() || stemOf(fileName) || fileName)
      .normalize('NFC')
      .replace(/\s+/g, ' '),
  )
    .slice(0, MAX_TITLE_CHARACTERS)
    .join('')
    .trim();

export interface Revisions {
  latest: Drawing;
  /** Newest first. */
  earlier: Drawing[];
}

/** Gathers the revisions of each drawing of one kind, from a list that is newest first. */
export function revisionsOf(drawings: Drawing[], kind: Drawing['kind']) {
  const byTitle = new Map<string, Revisions>();
  for (const file of drawings.filter(other => other.kind === kind)) {
    const known = byTitle.get(file.title);
    if (known) {
      known.earlier.push(file);
    } else {
      byTitle.set(file.title, { latest: file, earlier: [] });
    }
  }
  return [...byTitle.values()];
}

export const drawingRoutes = {
  list: route({
    method: 'GET',
    path: '/projects/:id/drawings',
    access: 'user',
    summary:
      "Every revision of a project's floor plans and renderings, newest first",
    query: pageQuery,
    reply: pageOf(drawing),
  }),
  remove: route({
    method: 'DELETE',
    path: '/drawings/:id',
    access: 'staff',
    summary: 'Delete one revision, with its file and its notifications',
    reply: done,
  }),
};

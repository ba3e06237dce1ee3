import {
  drawing,
  drawingTitle,
  kindsOfDrawing,
} from '@meokjul/domain/drawings';
import { found } from '@meokjul/domain/errors';
import type { PageQuery } from '@meokjul/domain/route';
import { and, desc, eq, inArray, isNotNull, lt, max } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import {
  ordinalBefore,
  sole,
  toPage,
} from '../../infrastructure/database/queries';
import {
  discardFiles,
  originalRule,
  type KindRule,
  type KindRules,
} from '../media';
import { mediaFiles, type MediaRow } from '../media/tables';
import { notify, retractNotifications } from '../notifications';
import { customersOf } from '../projects';

const isDrawing = inArray(mediaFiles.kind, kindsOfDrawing);

/** Makes an upload the next revision under its title, and tells the project's customers. */
async function publish(tx: Transaction, file: MediaRow) {
  const projectId = found(file.projectId);
  const title = drawingTitle(file.title, file.fileName);
  const { last } = sole(
    await tx.db
      .select({ last: max(mediaFiles.revision) })
      .from(mediaFiles)
      .where(
        and(
          eq(mediaFiles.projectId, projectId),
          eq(mediaFiles.kind, file.kind),
          eq(mediaFiles.title, title),
          isNotNull(mediaFiles.revision),
        ),
      ),
  );
  await notify(tx, await customersOf(tx.db, projectId), {
    event: 'drawing_added',
    targetId: file.id,
    projectId,
    excerpt: title,
  });
  tx.emit({ type: 'project.changed', projectId, subject: 'drawings' });
  return sole(
    await tx.db
      .update(mediaFiles)
      .set({ title, revision: (last ?? 0) + 1, audience: 'project' })
      .where(eq(mediaFiles.id, file.id))
      .returning(),
  );
}

const rule: KindRule = {
  ...originalRule,
  uploaders: 'staff',
  inProject: true,
  publish,
};

export const drawingKinds: KindRules = { floor_plan: rule, rendering: rule };

export async function listRevisions(
  { db }: Context,
  projectId: string,
  { before, limit }: PageQuery,
) {
  const rows = await db
    .select()
    .from(mediaFiles)
    .where(
      and(
        eq(mediaFiles.projectId, projectId),
        isDrawing,
        lt(mediaFiles.ordinal, ordinalBefore(before)),
      ),
    )
    .orderBy(desc(mediaFiles.ordinal))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit);
  return { items: items.map(row => drawing.parse(row)), nextCursor };
}

export async function removeRevision(tx: Transaction, id: string) {
  const which = eq(mediaFiles.id, id);
  const [file] = await tx.db
    .select()
    .from(mediaFiles)
    .where(and(which, isDrawing))
    .for('update');
  const projectId = found(file?.projectId);
  await discardFiles(tx, which);
  await retractNotifications(tx, id);
  tx.emit({ type: 'project.changed', projectId, subject: 'drawings' });
}

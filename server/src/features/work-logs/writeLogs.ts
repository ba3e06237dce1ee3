import { isDeepStrictEqual } from 'node:util';
import { found, invalidField } from '@meokjul/domain/errors';
import { mergeEdit, without } from '@meokjul/domain/lists';
import type { Body } from '@meokjul/domain/route';
import { seoulDay } from '@meokjul/domain/seoul';
import { MAX_LOG_PHOTOS, type logRoutes } from '@meokjul/domain/workLogs';
import { eq, inArray } from 'drizzle-orm';
import type { Actor, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { attachFiles, discardFiles } from '../media';
import { mediaFiles } from '../media/tables';
import { notify, retractNotifications } from '../notifications';
import { customersOf, requireProject } from '../projects';
import { readLog } from './readLogs';
import { workLogs } from './tables';

type LogRow = typeof workLogs.$inferSelect;

function refuseFutureDate({ clock }: Transaction, date?: string) {
  if (date && date > seoulDay(clock.now())) {
    throw invalidField('date', 'date_in_future');
  }
}

async function lockLog({ db }: Transaction, id: string) {
  const [log] = await db
    .select()
    .from(workLogs)
    .where(eq(workLogs.id, id))
    .for('update');
  return found(log);
}

/** Attaches the photos that a log gains, deletes those that it loses, and tells open screens. */
async function settlePhotos(
  tx: Transaction,
  actor: Actor,
  projectId: string,
  before: string[],
  after: string[],
) {
  if (after.length > MAX_LOG_PHOTOS) {
    throw invalidField('photoIds', 'too_many');
  }
  await attachFiles(tx, {
    field: 'photoIds',
    ids: without(after, before),
    kind: 'site_photo',
    projectId,
    uploaderId: actor.id,
    audience: 'project',
  });
  await discardFiles(tx, inArray(mediaFiles.id, without(before, after)));
  tx.emit({ type: 'project.changed', projectId, subject: 'logs' });
}

const tellCustomers = async (
  tx: Transaction,
  event: 'log_posted' | 'log_photos_added',
  { id, projectId, summary }: LogRow,
) =>
  notify(tx, await customersOf(tx.db, projectId), {
    event,
    targetId: id,
    projectId,
    excerpt: summary,
  });

export async function postLog(
  tx: Transaction,
  actor: Actor,
  projectId: string,
  input: Body<typeof logRoutes.post>,
) {
  await requireProject(tx, actor, projectId);
  refuseFutureDate(tx, input.date);
  await settlePhotos(tx, actor, projectId, [], input.photoIds);
  const log = sole(
    await tx.db
      .insert(workLogs)
      .values({
        ...input,
        projectId,
        authorId: actor.id,
        createdAt: tx.clock.now().toISOString(),
      })
      .returning(),
  );
  await tellCustomers(tx, 'log_posted', log);
  return readLog(tx, actor, log.id);
}

export async function editLog(
  tx: Transaction,
  actor: Actor,
  id: string,
  input: Body<typeof logRoutes.edit>,
) {
  const log = await lockLog(tx, id);
  const { seenPhotoIds, photoIds: wanted, ...fields } = input;
  refuseFutureDate(tx, fields.date);
  const photoIds = mergeEdit(log.photoIds, seenPhotoIds, wanted);
  if (!isDeepStrictEqual({ ...log, ...fields, photoIds }, log)) {
    await settlePhotos(tx, actor, log.projectId, log.photoIds, photoIds);
    await tx.db
      .update(workLogs)
      .set({ ...fields, photoIds, editedAt: tx.clock.now().toISOString() })
      .where(eq(workLogs.id, id));
  }
  return readLog(tx, actor, id);
}

export async function addPhotos(
  tx: Transaction,
  actor: Actor,
  id: string,
  ids: string[],
) {
  const log = await lockLog(tx, id);
  const photoIds = [...log.photoIds, ...without(ids, log.photoIds)];
  if (photoIds.length > log.photoIds.length) {
    await settlePhotos(tx, actor, log.projectId, log.photoIds, photoIds);
    await tx.db.update(workLogs).set({ photoIds }).where(eq(workLogs.id, id));
    await tellCustomers(tx, 'log_photos_added', log);
  }
  return readLog(tx, actor, id);
}

export async function removeLog(tx: Transaction, actor: Actor, id: string) {
  const log = await lockLog(tx, id);
  await settlePhotos(tx, actor, log.projectId, log.photoIds, []);
  await tx.db.delete(workLogs).where(eq(workLogs.id, id));
  await retractNotifications(tx, id);
}

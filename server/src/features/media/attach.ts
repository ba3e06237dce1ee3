import { Refusal, type FieldErrors } from '@meokjul/domain/errors';
import type { MediaKind } from '@meokjul/domain/media';
import { DAY, later } from '@meokjul/domain/seoul';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { transact } from '../../infrastructure/database/transact';
import { defineJob } from '../../infrastructure/jobs';
import { discardFiles } from './store';
import { mediaFiles, type MediaRow } from './tables';

const UNATTACHED_DAYS = 7;

interface Attachment {
  /** The request's field that holds the ids, for the refusal. */
  field: string;
  ids: string[];
  kind: MediaKind;
  projectId: string | null;
  uploaderId: string;
  audience: NonNullable<MediaRow['audience']>;
}

/**
 * A file is attached once: by its uploader, as its own kind, in its own project.
 * A refusal names the field and the place of each id at fault, such as `photoIds.2`.
 */
export async function attachFiles(
  { db }: Transaction,
  { field, ids, kind, projectId, uploaderId, audience }: Attachment,
) {
  if (ids.length === 0) {
    return;
  }
  const attached = await db
    .update(mediaFiles)
    .set({ audience })
    .where(
      and(
        inArray(mediaFiles.id, ids),
        isNull(mediaFiles.audience),
        eq(mediaFiles.uploadedBy, uploaderId),
        eq(mediaFiles.kind, kind),
        sql`${mediaFiles.projectId} is not distinct from ${projectId}`,
      ),
    )
    .returning({ id: mediaFiles.id });
  if (attached.length < ids.length) {
    const fields: FieldErrors = { [field]: 'file_unavailable' };
    ids.forEach((id, place) => {
      if (!attached.some(file => file.id === id)) {
        fields[`${field}.${place}`] = 'file_unavailable';
      }
    });
    throw new Refusal('validation', fields);
  }
}

export const sweepUnattached = defineJob({
  name: 'sweep-unattached-files',
  cron: '41 * * * *',
  run(context) {
    const cutOff = later(
      context.clock.now(),
      -UNATTACHED_DAYS * DAY,
    ).toISOString();
    return transact(context, tx =>
      discardFiles(
        tx,
        sql`${mediaFiles.audience} is null and ${mediaFiles.createdAt} < ${cutOff}`,
      ),
    );
  },
});

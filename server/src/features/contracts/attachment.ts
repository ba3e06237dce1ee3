import { invalidField } from '@meokjul/domain/errors';
import { and, eq, isNull, not, or, sql } from 'drizzle-orm';
import type { Actor, Context, Transaction } from '../../infrastructure/context';
import { discardFiles } from '../media';
import { mediaFiles } from '../media/tables';
import type { Wording } from './wording';

export const ATTACHMENT_FIELD = 'attachmentFileId';

const isAnAttachment = sql`exists (
  select from contracts
  where contracts.project_id = media_files.project_id and contracts.attachment_file_id = media_files.id
)`;

/** A document that the actor has just uploaded, or one that a draft or an earlier version already carries. */
export async function attachmentOf(
  { db }: Context,
  actor: Actor,
  { projectId, attachmentFileId }: Wording,
) {
  if (!attachmentFileId) {
    return undefined;
  }
  const [file] = await db
    .select()
    .from(mediaFiles)
    .where(
      and(
        eq(mediaFiles.id, attachmentFileId),
        eq(mediaFiles.kind, 'document'),
        eq(mediaFiles.projectId, projectId),
        or(
          and(isNull(mediaFiles.audience), eq(mediaFiles.uploadedBy, actor.id)),
          isAnAttachment,
        ),
      ),
    );
  if (!file) {
    throw invalidField(ATTACHMENT_FIELD, 'file_unavailable');
  }
  return file;
}

/** Keeps the attachment from being swept. Customers may fetch it once an issued contract carries it. */
export async function holdAttachment(
  tx: Transaction,
  actor: Actor,
  wording: Wording,
  audience: 'nobody' | 'project',
) {
  const file = await attachmentOf(tx, actor, wording);
  if (file && file.audience !== 'project') {
    await tx.db
      .update(mediaFiles)
      .set({ audience })
      .where(eq(mediaFiles.id, file.id));
  }
}

/** Deletes what was a draft's attachment, unless another contract carries it. */
export const releaseAttachment = (tx: Transaction, fileId: string | null) =>
  discardFiles(
    tx,
    sql`${mediaFiles.id} = ${fileId} and ${not(isAnAttachment)}`,
  );

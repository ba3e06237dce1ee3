import { ID_KEPT_DAYS, ID_UNUSED_DAYS } from '@meokjul/domain/idChecks';
import { DAY, later, MINUTE } from '@meokjul/domain/seoul';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { transact } from '../../infrastructure/database/transact';
import { defineJob } from '../../infrastructure/jobs';
import { endUnsignedContracts } from '../contracts';
import { discardFiles } from '../media';
import { mediaFiles } from '../media/tables';
import { takeSignerTurn } from './checks';
import { idChecks } from './tables';

/** With a sweep every ten minutes, this is within the hour. */
const UNSUBMITTED_MINUTES = 45;

/** Deletes ID images with all that was derived from their pixels. The results stay. */
export async function eraseImages(tx: Transaction, which: SQL) {
  const images = await tx.db
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(and(eq(mediaFiles.kind, 'id_card'), which))
    .for('update');
  const ids = images.map(image => image.id);
  await tx.db
    .update(idChecks)
    .set({ fingerprint: null, flags: [] })
    .where(inArray(idChecks.fileId, ids));
  await discardFiles(tx, inArray(mediaFiles.id, ids));
}

export const eraseOldImages = defineJob({
  name: 'erase-id-images',
  cron: '*/10 * * * *',
  run(context) {
    const ago = (span: number) =>
      later(context.clock.now(), -span).toISOString();
    const isDue = sql`coalesce(
      (select max(signed_at) <= ${ago(ID_KEPT_DAYS * DAY)} from contracts where id_card_file_id = media_files.id),
      case when media_files.audience is null
        then media_files.created_at <= ${ago(UNSUBMITTED_MINUTES * MINUTE)}
        else media_files.created_at <= ${ago(ID_UNUSED_DAYS * DAY)}
      end
    )`;
    return transact(context, tx => eraseImages(tx, isDue));
  },
});

/** For an account that is being deleted: ends its unsigned contracts, tells staff and erases its ID images. */
export async function releaseSigner(tx: Transaction, userId: string) {
  await takeSignerTurn(tx, userId);
  await endUnsignedContracts(tx, userId);
  await eraseImages(tx, eq(mediaFiles.uploadedBy, userId));
}

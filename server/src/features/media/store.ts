import { randomUUID } from 'node:crypto';
import { Refusal } from '@meokjul/domain/errors';
import {
  mediaFile,
  type ImageSize,
  type MediaFile,
} from '@meokjul/domain/media';
import { HOUR } from '@meokjul/domain/seoul';
import { eq, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { transact } from '../../infrastructure/database/transact';
import { defineJob, enqueue, enqueueUndo } from '../../infrastructure/jobs';
import type { Content } from './kinds';
import { mediaFiles, type MediaRow } from './tables';

export const keyOf = (
  { storageKey }: Pick<MediaRow, 'storageKey'>,
  size: ImageSize = 'full',
) => `${storageKey}/${size}`;

export const toMediaFile = (row: MediaRow): MediaFile => mediaFile.parse(row);

/** A file's row, for a caller that knows it to exist and has already checked who is asking. */
export const fileRow = async ({ db }: Context, id: string) =>
  sole(await db.select().from(mediaFiles).where(eq(mediaFiles.id, id)));

export const removeUnlistedBytes = defineJob({
  name: 'remove-unlisted-bytes',
  async run(
    { db, files },
    { id, storageKey }: Pick<MediaRow, 'id' | 'storageKey'>,
  ) {
    if ((await db.$count(mediaFiles, eq(mediaFiles.id, id))) === 0) {
      await files.remove(storageKey);
    }
  },
});

type RowValues = Pick<
  typeof mediaFiles.$inferInsert,
  'kind' | 'projectId' | 'title' | 'audience' | 'uploadedBy'
>;

/** A transaction that waits for a thumbnail holds a pool connection, so few may do so at once. */
const MAX_OVERLAPPED_TRANSACTIONS = 3;
const overlappedTransactions = pLimit(MAX_OVERLAPPED_TRANSACTIONS);

async function writeSizes(
  { files }: Context,
  location: Pick<MediaRow, 'storageKey'>,
  sizes: Content['sizes'],
) {
  const writes = Object.entries(sizes).map(([size, content]) =>
    files.write(keyOf(location, size as ImageSize), content),
  );
  // Every write must have ended before a failure makes the caller remove the directory.
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/** Stores a smaller size. A failure is only logged, since `readSize` regenerates a size that is missing. */
export const cacheSize = (
  { files, log }: Context,
  key: string,
  jpeg: Uint8Array,
) =>
  files
    .writeDerived(key, jpeg)
    .catch(err => log.warn({ err }, 'caching an image size failed'));

/**
 * Writes a file's bytes, then runs `work` in a transaction, where `insertRow` gives the file its row.
 * Bytes that end up with no row are removed: at once, or by a job if the server dies first.
 * Call it outside any transaction.
 */
export async function withNewFile<Result>(
  context: Context,
  content: Content & { directory?: string },
  work: (
    tx: Transaction,
    insertRow: (values: RowValues) => Promise<MediaRow>,
  ) => Promise<Result>,
) {
  const { sizes, pendingThumbnail, directory = 'files', ...metadata } = content;
  // Prevents an unhandled rejection until the transaction awaits it.
  pendingThumbnail?.catch(() => {});
  const id = randomUUID();
  const location = { id, storageKey: `${directory}/${id.slice(0, 2)}/${id}` };
  const cancelRemoval = await enqueueUndo(
    context,
    removeUnlistedBytes,
    location,
    HOUR,
  );
  let isInserted = false;
  // A COMMIT that reports failure may still have happened, so once it is sent only the job may remove the bytes.
  let mayBeCommitted = false;
  let thumbnailWrite: Promise<void> | undefined;

  async function insertRow(tx: Transaction, values: RowValues) {
    // Another process may have run the job while this one was disconnected from the database.
    if (!(await cancelRemoval(tx))) {
      throw new Refusal('unavailable');
    }
    isInserted = true;
    const createdAt = tx.clock.now().toISOString();
    return sole(
      await tx.db
        .insert(mediaFiles)
        .values({ ...metadata, ...location, ...values, createdAt })
        .returning(),
    );
  }

  const runTransaction = () =>
    transact(context, async tx => {
      const result = await work(tx, values => insertRow(tx, values));
      if (pendingThumbnail) {
        const thumbnail = await pendingThumbnail;
        // Written concurrently with the COMMIT.
        thumbnailWrite = cacheSize(
          context,
          keyOf(location, 'thumb'),
          thumbnail,
        );
      }
      mayBeCommitted = isInserted;
      return result;
    });

  try {
    await writeSizes(context, location, sizes);
    const hasFreeSlot =
      overlappedTransactions.activeCount + overlappedTransactions.pendingCount <
      MAX_OVERLAPPED_TRANSACTIONS;
    if (pendingThumbnail && hasFreeSlot) {
      return await overlappedTransactions(runTransaction);
    }
    // It does not queue for a slot, so that blocked transactions cannot stall every upload.
    await pendingThumbnail;
    return await runTransaction();
  } finally {
    await thumbnailWrite;
    if (!mayBeCommitted) {
      await context.files.remove(location.storageKey);
    }
  }
}

/** Deletes files' rows now, and their bytes once that is committed. */
export async function discardFiles(tx: Transaction, which: SQL) {
  const deleted = await tx.db
    .delete(mediaFiles)
    .where(which)
    .returning({ id: mediaFiles.id, storageKey: mediaFiles.storageKey });
  for (const location of deleted) {
    await enqueue(tx, removeUnlistedBytes, location);
  }
}

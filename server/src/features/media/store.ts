import { randomUUID } from 'node:crypto';
import { Refusal } from '@meokjul/domain/errors';
import {
  mediaFile,
  type ImageSize,
  type MediaFile,
} from '@meokjul/domain/media';
import { HOUR } from '@meokjul/domain/seoul';
import { eq, type SQL } from 'drizzle-orm';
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

type Listing = Pick<
  typeof mediaFiles.$inferInsert,
  'kind' | 'projectId' | 'title' | 'audience' | 'uploadedBy'
>;

/**
 * Writes a file's bytes, then runs `work` in a transaction, where `list` gives the file its row.
 * Bytes that end up with no row are removed: at once, or by a job if the server dies first.
 * Call it outside any transaction.
 */
export async function withNewFile<Result>(
  context: Context,
  { sizes, folder = 'files', ...facts }: Content & { folder?: string },
  work: (
    tx: Transaction,
    list: (listing: Listing) => Promise<MediaRow>,
  ) => Promise<Result>,
) {
  const id = randomUUID();
  const place = { id, storageKey: `${folder}/${id.slice(0, 2)}/${id}` };
  const undoQueued = enqueueUndo(context, removeUnlistedBytes, place, HOUR);
  const writes = Object.entries(sizes).map(async ([size, content]) => {
    const [bytes] = await Promise.all([content, undoQueued]);
    await context.files.write(keyOf(place, size as ImageSize), bytes);
  });
  // No write may still be under way when a failed one has the folder removed.
  await Promise.allSettled(writes);
  // A commit that fails may still have happened, so from that point on only the job may remove.
  let mayBeListed = false;
  try {
    const [keepBytes] = await Promise.all([undoQueued, ...writes]);
    return await transact(context, async tx => {
      let listed = false;
      const result = await work(tx, async listing => {
        // A server that was cut off from the database may have been taken for dead.
        if (!(await keepBytes(tx))) {
          throw new Refusal('unavailable');
        }
        listed = true;
        const createdAt = tx.clock.now().toISOString();
        return sole(
          await tx.db
            .insert(mediaFiles)
            .values({ ...facts, ...place, ...listing, createdAt })
            .returning(),
        );
      });
      mayBeListed = listed;
      return result;
    });
  } finally {
    if (!mayBeListed) {
      await context.files.remove(place.storageKey);
    }
  }
}

/** Deletes files' rows now, and their bytes once that is committed. */
export async function discardFiles(tx: Transaction, which: SQL) {
  const gone = await tx.db
    .delete(mediaFiles)
    .where(which)
    .returning({ id: mediaFiles.id, storageKey: mediaFiles.storageKey });
  for (const place of gone) {
    await enqueue(tx, removeUnlistedBytes, place);
  }
}

import { buffer } from 'node:stream/consumers';
import { found, Refusal } from '@meokjul/domain/errors';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import type { Judged } from '../../infrastructure/id-verifier/idVerifier';
import { contractRow } from '../contracts';
import { keyOf, photoRule, type KindRules } from '../media';
import { mediaFiles, type MediaRow } from '../media/tables';
import { idCardViews, idChecks } from './tables';

const KEY_PURPOSE = 'id cards';

export async function readImage({ files, keys }: Context, file: MediaRow) {
  const { stream } = await files.read(keyOf(file)).catch(error => {
    // Backups leave these images out, so a restored row can have no bytes.
    throw error.code === 'ENOENT' ? new Refusal('not_found') : error;
  });
  return keys.decrypt(KEY_PURPOSE, await buffer(stream));
}

/** Overwrites an upload with its masked copy. The row stays locked meanwhile, so no deletion can miss the new bytes. */
export async function keepMaskedCopy(
  { db, files, keys }: Transaction,
  fileId: string,
  { jpeg, width, height }: Judged['masked'],
) {
  const [file] = await db
    .update(mediaFiles)
    .set({ width, height, sizeBytes: jpeg.length })
    .where(eq(mediaFiles.id, fileId))
    .returning();
  if (file) {
    await files.write(keyOf(file), keys.encrypt(KEY_PURPOSE, jpeg));
  }
  return file !== undefined;
}

export const idCardKinds: KindRules = {
  id_card: {
    uploaders: 'user',
    inProject: true,
    limit: photoRule.limit,
    directory: 'id-cards',

    async prepare(context, received) {
      const { sizes, ...facts } = await photoRule.prepare(context, received);
      return {
        ...facts,
        // A scan's own name can hold the holder's name or number.
        fileName: 'id-card.jpg',
        sizes: { full: context.keys.encrypt(KEY_PURPOSE, sizes.full) },
      };
    },

    async reveal(context, actor, file) {
      const isAdmin = actor.role === 'admin';
      // A verdict other than `error` is committed only after the masked copy is in place.
      const [judged] = await context.db
        .select({ contractId: idChecks.contractId })
        .from(idChecks)
        .where(
          and(
            eq(idChecks.fileId, file.id),
            inArray(idChecks.result, ['pass', 'suspect', 'fail']),
            isAdmin ? undefined : eq(idChecks.signerId, actor.id),
          ),
        );
      const { id } = await contractRow(
        context,
        found(judged).contractId,
        actor,
      );
      const image = await readImage(context, file);
      if (isAdmin) {
        await context.db.insert(idCardViews).values({
          contractId: id,
          fileId: file.id,
          adminId: actor.id,
          at: context.clock.now().toISOString(),
        });
      }
      return image;
    },
  },
};

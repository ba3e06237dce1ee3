import { found, invalidField } from '@meokjul/domain/errors';
import { mergeEdit, without } from '@meokjul/domain/lists';
import {
  MAX_PORTFOLIO_PHOTOS,
  type PortfolioItem,
  type portfolioRoutes,
} from '@meokjul/domain/portfolio';
import type { Body } from '@meokjul/domain/route';
import { eq, inArray } from 'drizzle-orm';
import type { Actor, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { attachFiles, discardFiles } from '../media';
import { mediaFiles } from '../media/tables';
import { readItem } from './readItems';
import { portfolioItems } from './tables';

/** Makes the files follow the item: customers can fetch its photos exactly while it is published. */
async function alignPhotos(
  tx: Transaction,
  actor: Actor,
  held: string[],
  { photoIds, published }: Pick<PortfolioItem, 'photoIds' | 'published'>,
) {
  const audience = published ? 'everyone' : 'nobody';
  await discardFiles(tx, inArray(mediaFiles.id, without(held, photoIds)));
  await tx.db
    .update(mediaFiles)
    .set({ audience })
    .where(inArray(mediaFiles.id, held));
  await attachFiles(tx, {
    field: 'photoIds',
    ids: without(photoIds, held),
    kind: 'portfolio',
    projectId: null,
    uploaderId: actor.id,
    audience,
  });
  tx.emit({ type: 'portfolio.changed' });
}

export async function createItem(
  tx: Transaction,
  actor: Actor,
  input: Body<typeof portfolioRoutes.create>,
) {
  await alignPhotos(tx, actor, [], input);
  const { id } = sole(
    await tx.db
      .insert(portfolioItems)
      .values({ ...input, createdAt: tx.clock.now().toISOString() })
      .returning(),
  );
  return readItem(tx, actor, id);
}

export async function editItem(
  tx: Transaction,
  actor: Actor,
  id: string,
  { seenPhotoIds, ...fields }: Body<typeof portfolioRoutes.edit>,
) {
  const thisOne = eq(portfolioItems.id, id);
  const [row] = await tx.db
    .select()
    .from(portfolioItems)
    .where(thisOne)
    .for('no key update');
  const item = found(row);
  const photoIds = mergeEdit(item.photoIds, seenPhotoIds, fields.photoIds);
  if (photoIds.length > MAX_PORTFOLIO_PHOTOS) {
    throw invalidField('photoIds', 'too_many');
  }
  await alignPhotos(tx, actor, item.photoIds, { ...item, ...fields, photoIds });
  await tx.db
    .update(portfolioItems)
    .set({ ...fields, photoIds })
    .where(thisOne);
  return readItem(tx, actor, id);
}

export async function removeItem(tx: Transaction, actor: Actor, id: string) {
  const [item] = await tx.db
    .delete(portfolioItems)
    .where(eq(portfolioItems.id, id))
    .returning();
  await alignPhotos(tx, actor, found(item).photoIds, {
    photoIds: [],
    published: false,
  });
}

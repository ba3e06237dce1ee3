import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { discardFiles } from '../media';
import { mediaFiles } from '../media/tables';
import { retractNotifications } from '../notifications';
import { quoteRequests } from './tables';

/** Deletes a user's requests, the notifications about them, and their reference photos, sent or not. */
export async function eraseRequestsOf(tx: Transaction, requesterId: string) {
  const erased = await tx.db
    .delete(quoteRequests)
    .where(eq(quoteRequests.requesterId, requesterId))
    .returning({ id: quoteRequests.id });
  for (const { id } of erased) {
    await retractNotifications(tx, id);
  }
  await discardFiles(
    tx,
    and(
      eq(mediaFiles.kind, 'reference'),
      eq(mediaFiles.uploadedBy, requesterId),
    )!,
  );
  tx.emit({ type: 'requests.changed', requesterId });
}

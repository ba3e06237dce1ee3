import { DELETED_USER } from '@meokjul/domain/accounts';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { discardFiles } from '../media';
import { mediaFiles } from '../media/tables';
import { staffToTell } from '../projects';
import { discardDraft } from './drafts';
import { supersede } from './issue';
import { lockContract, tellOfContract } from './steps';
import { contracts, rewriteRequests } from './tables';

/** Ends a departing user's unsigned contracts, and erases their name from them. Signed ones stay whole. */
export async function endUnsignedContracts(tx: Transaction, userId: string) {
  const theirs = await tx.db
    .select({ id: contracts.id })
    .from(contracts)
    .where(eq(contracts.signerId, userId))
    .orderBy(contracts.projectId);
  for (const { id } of theirs) {
    const contract = await lockContract(tx, id);
    if (await supersede(tx, contract)) {
      const staff = await staffToTell(tx.db, contract.projectId);
      await tellOfContract(tx, staff, 'contract_signer_left', contract);
    }
    if (contract.status === 'draft') {
      await discardDraft(tx, id);
    } else if (contract.status !== 'signed' && contract.documentFileId) {
      await tx.db
        .update(contracts)
        .set({ signerName: DELETED_USER, documentFileId: null })
        .where(eq(contracts.id, id));
      await discardFiles(tx, eq(mediaFiles.id, contract.documentFileId));
    }
  }
  await tx.db
    .delete(rewriteRequests)
    .where(eq(rewriteRequests.requesterId, userId));
}

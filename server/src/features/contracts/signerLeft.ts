import { DELETED_USER } from '@meokjul/domain/accounts';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { discardFiles } from '../media';
import { mediaFiles } from '../media/tables';
import { staffToTell } from '../projects';
import { discardDraft } from './drafts';
import { supersede } from './issue';
import { lockContract, takeProjectTurn, tellOfContract } from './steps';
import { contracts, rewriteRequests, type ContractRow } from './tables';
import { latestIssued } from './wording';

/** Supersedes a locked, unsigned contract, deletes its open rewrite request and notifies staff. */
async function supersedeWithoutSigner(tx: Transaction, contract: ContractRow) {
  if (!(await supersede(tx, contract))) {
    return;
  }
  await tx.db
    .delete(rewriteRequests)
    .where(
      and(
        eq(rewriteRequests.contractId, contract.id),
        eq(rewriteRequests.status, 'open'),
      ),
    );
  const staff = await staffToTell(tx.db, contract.projectId);
  await tellOfContract(tx, staff, 'contract_signer_left', contract);
}

/**
 * Supersedes the project's unsigned contract if `isRemoved` is true for its signer.
 * Call it before locking the project's row: issuing and signing take the two locks in that order.
 */
export async function supersedeIfSignerRemoved(
  tx: Transaction,
  projectId: string,
  isRemoved: (userId: string) => boolean,
) {
  await takeProjectTurn(tx, projectId);
  const contract = await latestIssued(tx, projectId);
  if (contract && isRemoved(contract.signerId)) {
    await supersedeWithoutSigner(tx, contract);
  }
}

/** Ends a departing user's unsigned contracts, and erases their name from them. Signed ones stay whole. */
export async function endUnsignedContracts(tx: Transaction, userId: string) {
  const theirs = await tx.db
    .select({ id: contracts.id })
    .from(contracts)
    .where(eq(contracts.signerId, userId))
    .orderBy(contracts.projectId);
  for (const { id } of theirs) {
    const contract = await lockContract(tx, id);
    await supersedeWithoutSigner(tx, contract);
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

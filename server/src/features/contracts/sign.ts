import type { contractRoutes } from '@meokjul/domain/contracts';
import { Refusal } from '@meokjul/domain/errors';
import type { Body } from '@meokjul/domain/route';
import type { Context } from '../../infrastructure/context';
import { transact } from '../../infrastructure/database/transact';
import { withSignatureFile } from '../documents';
import { staffToTell } from '../projects';
import { lapseIfOld } from './lapse';
import { advanceProject } from './projectStatus';
import { readContract } from './readContracts';
import { contractSeal } from './seal';
import {
  lockAsSigner,
  requireMove,
  takeStep,
  tellOfContract,
  type Caller,
} from './steps';

export async function signContract(
  context: Context,
  by: Caller,
  id: string,
  { documentSha256, signature }: Body<typeof contractRoutes.sign>,
) {
  // On its own, so that the refusal which follows a lapse does not undo it.
  await transact(context, async tx =>
    lapseIfOld(tx, await lockAsSigner(tx, id, by)),
  );
  return withSignatureFile(context, signature, async (tx, keep) => {
    const contract = await lockAsSigner(tx, id, by);
    const { projectId } = contract;
    const status = requireMove(contract, 'sign');
    if (documentSha256 !== contract.documentSha256) {
      throw new Refusal('document_changed');
    }
    const at = tx.clock.now().toISOString();
    const signatureFileId = await keep({ projectId, uploadedBy: by.id });
    await takeStep(tx, contract, {
      action: 'signed',
      by,
      at,
      changes: { status, signedAt: at, signatureFileId },
    });
    await advanceProject(tx, projectId, 'in_progress');
    await contractSeal.queue(tx, id);
    const staff = await staffToTell(tx.db, projectId);
    await tellOfContract(tx, staff, 'contract_signed', contract);
    return readContract(tx, id);
  });
}

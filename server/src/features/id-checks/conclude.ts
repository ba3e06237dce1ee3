import { allows } from '@meokjul/domain/contractStatus';
import { ID_ATTEMPTS_A_DAY } from '@meokjul/domain/idChecks';
import { eq } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { transact } from '../../infrastructure/database/transact';
import {
  unjudged,
  type IdVerdict,
} from '../../infrastructure/id-verifier/idVerifier';
import { defineJob } from '../../infrastructure/jobs';
import { isActiveAdmin } from '../accounts';
import { users } from '../accounts/tables';
import {
  announceChange,
  lockContract,
  takeStep,
  tellOfContract,
  type Caller,
} from '../contracts';
import type { ContractRow } from '../contracts/tables';
import { mediaFiles } from '../media/tables';
import { staffToTell } from '../projects';
import { applyPass, newestChecks, takeSignerTurn, tallyOfDay } from './checks';
import { eraseImages } from './erase';
import { keepMaskedCopy } from './images';
import { idChecks, type IdCheckRow } from './tables';

const ERRORS_IN_A_ROW = 3;

/** A check that has been handed to the verifier. */
interface Started extends Pick<IdCheckRow, 'id' | 'contractId' | 'signerId'> {
  fileId: string;
}

/** Keeps the masked copy or erases the upload, and gives what is stored about the image. */
async function settleImage(
  tx: Transaction,
  fileId: string,
  verdict: IdVerdict,
) {
  if (verdict.result === 'error') {
    await eraseImages(tx, eq(mediaFiles.id, fileId));
    return {};
  }
  const { masked, flags, fingerprint } = verdict;
  const kept = await keepMaskedCopy(tx, fileId, masked);
  return kept ? { flags, fingerprint } : {};
}

async function causeForReview(tx: Transaction, check: IdCheckRow) {
  if (check.result !== 'error') {
    const { failures } = await tallyOfDay(tx, check.signerId, check.createdAt);
    return failures >= ID_ATTEMPTS_A_DAY ? 'attempts_used' : undefined;
  }
  const newest = await newestChecks(tx, check.contractId, ERRORS_IN_A_ROW);
  const errors = newest.filter(({ result }) => result === 'error');
  return errors.length === ERRORS_IN_A_ROW ? 'unreadable' : undefined;
}

async function tellReviewers(tx: Transaction, contract: ContractRow) {
  const admins = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(isActiveAdmin);
  const staff = await staffToTell(tx.db, contract.projectId);
  const everyone = new Set([...staff, ...admins.map(admin => admin.id)]);
  await tellOfContract(tx, [...everyone], 'id_review_needed', contract);
}

async function applySetback(
  tx: Transaction,
  contract: ContractRow,
  check: IdCheckRow,
  by?: Caller,
) {
  const reviewCause = await causeForReview(tx, check);
  const reviewSince = contract.reviewSince ?? check.checkedAt;
  await takeStep(tx, contract, {
    action: 'id_not_confirmed',
    by,
    changes: reviewCause && { reviewCause, reviewSince },
  });
  if (reviewCause && reviewCause !== contract.reviewCause) {
    await tellReviewers(tx, contract);
  }
}

/** Stores a verdict, once. The contract may have moved on while the verifier worked, and is then left alone. */
export const conclude = (
  context: Context,
  { id, contractId, signerId, fileId }: Started,
  verdict: IdVerdict,
  by?: Caller,
) =>
  transact(context, async tx => {
    await takeSignerTurn(tx, signerId);
    const contract = await lockContract(tx, contractId);
    const same = eq(idChecks.id, id);
    const before = sole(await tx.db.select().from(idChecks).where(same));
    if (before.result !== 'pending') {
      return before;
    }
    const { result, score, reasons } = verdict;
    const ofImage = await settleImage(tx, fileId, verdict);
    const checkedAt = tx.clock.now().toISOString();
    const check = sole(
      await tx.db
        .update(idChecks)
        .set({ result, score, reasons, checkedAt, ...ofImage })
        .where(same)
        .returning(),
    );
    const needsId = allows(contract.status, 'supersede') && !contract.idCheckId;
    if (result === 'pass' && allows(contract.status, 'pass_id')) {
      await applyPass(tx, contract, check, by);
    } else if (result !== 'pass' && needsId) {
      await applySetback(tx, contract, check, by);
    } else {
      announceChange(tx, contract);
    }
    return check;
  });

/** Ends a check whose server died: the attempt is given back, and the unmasked upload is erased. */
export const abandonCheck = defineJob({
  name: 'abandon-id-check',
  run: (context, started: Started) =>
    conclude(context, started, unjudged('checker_failed')),
});

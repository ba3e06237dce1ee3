import { Refusal } from '@meokjul/domain/errors';
import type { idCheckRoutes } from '@meokjul/domain/idChecks';
import type { Body } from '@meokjul/domain/route';
import { desc, eq } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { users } from '../accounts/tables';
import {
  contractRow,
  lockContract,
  NO_REVIEW,
  requireMove,
  takeStep,
  tellSigner,
  type Caller,
} from '../contracts';
import { mediaFiles } from '../media/tables';
import { applyPass, toIdCheck } from './checks';
import { idCardViews, idChecks } from './tables';

const MOST_SHOWN = 50;

async function checksOf({ db }: Context, contractId: string) {
  const rows = await db
    .select({
      check: idChecks,
      file: mediaFiles,
      reviewerName: users.displayName,
    })
    .from(idChecks)
    .leftJoin(mediaFiles, eq(mediaFiles.id, idChecks.fileId))
    .leftJoin(users, eq(users.id, idChecks.reviewerId))
    .where(eq(idChecks.contractId, contractId))
    .orderBy(desc(idChecks.ordinal))
    .limit(MOST_SHOWN);
  return rows.map(({ check, file, reviewerName }) => ({
    ...toIdCheck(check),
    flags: check.flags,
    reviewerName,
    image:
      check.method === 'automatic' &&
      check.result !== 'pending' &&
      file?.width &&
      file.height
        ? { id: file.id, width: file.width, height: file.height }
        : null,
  }));
}

export async function dossierOf(context: Context, contractId: string) {
  await contractRow(context, contractId);
  return {
    checks: await checksOf(context, contractId),
    views: await context.db
      .select({
        id: idCardViews.id,
        adminName: users.displayName,
        at: idCardViews.at,
      })
      .from(idCardViews)
      .innerJoin(users, eq(users.id, idCardViews.adminId))
      .where(eq(idCardViews.contractId, contractId))
      .orderBy(desc(idCardViews.at))
      .limit(MOST_SHOWN),
  };
}

/** An admin's decision is a check of its own. The verifier's are never changed. */
export async function reviewId(
  tx: Transaction,
  by: Caller,
  contractId: string,
  { decision, note, inPerson }: Body<typeof idCheckRoutes.review>,
) {
  const contract = await lockContract(tx, contractId);
  requireMove(contract, 'pass_id');
  if (contract.signerId === by.id) {
    throw new Refusal('forbidden');
  }
  const waiting = contract.reviewCause ? await checksOf(tx, contractId) : [];
  const image = waiting.find(check => check.image)?.image;
  const passes = decision === 'pass';
  const metSigner = passes && (inPerson ?? !image);
  if (!metSigner && !(passes ? image : contract.reviewCause)) {
    throw new Refusal('wrong_state');
  }

  const now = tx.clock.now().toISOString();
  const check = sole(
    await tx.db
      .insert(idChecks)
      .values({
        contractId,
        signerId: contract.signerId,
        fileId: metSigner ? null : image?.id,
        method: metSigner ? 'in_person' : 'review',
        result: passes ? 'pass' : 'fail',
        score: passes ? 1 : 0,
        reviewerId: by.id,
        note,
        checkedAt: now,
        createdAt: now,
      })
      .returning(),
  );
  if (passes) {
    await applyPass(tx, contract, check, by);
    await tellSigner(tx, 'id_review_passed', contract);
  } else {
    await takeStep(tx, contract, {
      action: 'id_retake_asked',
      by,
      changes: NO_REVIEW,
    });
    await tellSigner(tx, 'id_review_rejected', contract, note);
  }
}

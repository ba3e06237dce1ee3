import { ID_ATTEMPTS_A_DAY, type IdCheck } from '@meokjul/domain/idChecks';
import { addDays, seoulDay } from '@meokjul/domain/seoul';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import { takeTurn } from '../../infrastructure/database/queries';
import { NO_REVIEW, requireMove, takeStep, type Caller } from '../contracts';
import type { ContractRow } from '../contracts/tables';
import { idChecks, type IdCheckRow } from './tables';

/** Errors use no attempt, but each one costs the server seconds of work. */
const CHECKS_A_DAY = 20;

export const toIdCheck = ({
  ordinal: _ordinal,
  signerId: _signerId,
  reviewerId: _reviewerId,
  flags: _flags,
  fingerprint: _fingerprint,
  ...check
}: IdCheckRow): IdCheck => check;

/** A signer's attempts are counted across projects, so this comes before any contract's lock. */
export const takeSignerTurn = ({ db }: Transaction, signerId: string) =>
  takeTurn(db, `id checks of ${signerId}`);

/** How a signer's checks stand on the Seoul day of a moment. One that is still running holds an attempt. */
export async function tallyOfDay(
  { db }: Context,
  signerId: string,
  moment: Date | string,
) {
  const midnight = (days: number) =>
    `${addDays(seoulDay(moment), days)}T00:00+09:00`;
  const checks = await db
    .select({ result: idChecks.result })
    .from(idChecks)
    .where(
      and(
        eq(idChecks.signerId, signerId),
        eq(idChecks.method, 'automatic'),
        gte(idChecks.createdAt, midnight(0)),
        lt(idChecks.createdAt, midnight(1)),
      ),
    );
  const count = (...results: IdCheck['result'][]) =>
    checks.filter(check => results.includes(check.result)).length;
  return {
    failures: count('suspect', 'fail'),
    attemptsLeft: Math.min(
      ID_ATTEMPTS_A_DAY - (checks.length - count('error')),
      CHECKS_A_DAY - checks.length,
    ),
  };
}

export const newestChecks = (
  { db }: Context,
  contractId: string,
  limit: number,
) =>
  db
    .select()
    .from(idChecks)
    .where(eq(idChecks.contractId, contractId))
    .orderBy(desc(idChecks.ordinal))
    .limit(limit);

const passActions = {
  automatic: 'id_passed',
  review: 'id_passed_on_review',
  in_person: 'id_passed_in_person',
} as const;

/** Unlocks the signature step of a locked contract. */
export const applyPass = (
  tx: Transaction,
  contract: ContractRow,
  check: IdCheckRow,
  by?: Caller,
) =>
  takeStep(tx, contract, {
    action: passActions[check.method],
    by,
    changes: {
      status: requireMove(contract, 'pass_id'),
      idCheckId: check.id,
      idCardFileId: check.fileId,
      idVerifiedAt: check.checkedAt,
      ...NO_REVIEW,
    },
  });

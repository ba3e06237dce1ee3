import { statusAfter } from '@meokjul/domain/contractStatus';
import { ID_UNUSED_DAYS } from '@meokjul/domain/idChecks';
import { DAY, later } from '@meokjul/domain/seoul';
import { and, eq, lte } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import { transact } from '../../infrastructure/database/transact';
import { defineJob } from '../../infrastructure/jobs';
import { lockContract, NO_ID_PASS, takeStep } from './steps';
import { contracts, type ContractRow } from './tables';

const cutOff = ({ clock }: Context) =>
  later(clock.now(), -ID_UNUSED_DAYS * DAY).toISOString();

/** Takes a locked contract back to `consented` if its ID pass has run out. */
export async function lapseIfOld(tx: Transaction, contract: ContractRow) {
  const status = statusAfter('lapse_id', contract.status);
  if (status && contract.idVerifiedAt && contract.idVerifiedAt <= cutOff(tx)) {
    await takeStep(tx, contract, {
      action: 'id_lapsed',
      changes: { status, ...NO_ID_PASS },
    });
  }
}

export const lapseIdPasses = defineJob({
  name: 'lapse-id-passes',
  cron: '*/10 * * * *',
  async run(context) {
    const due = await context.db
      .select({ id: contracts.id })
      .from(contracts)
      .where(
        and(
          eq(contracts.status, 'id_verified'),
          lte(contracts.idVerifiedAt, cutOff(context)),
        ),
      );
    for (const { id } of due) {
      await transact(context, async tx =>
        lapseIfOld(tx, await lockContract(tx, id)),
      );
    }
  },
});

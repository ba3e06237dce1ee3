import { isStaff } from '@meokjul/domain/accounts';
import { found, Refusal } from '@meokjul/domain/errors';
import {
  isUndecided,
  quoteStatusAfter,
  type QuoteMove,
  type quoteRoutes,
} from '@meokjul/domain/extraQuotes';
import { eq } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { transact } from '../../infrastructure/database/transact';
import type { Call } from '../../infrastructure/http/router';
import { readUser } from '../accounts';
import { withSignatureFile, witnessOf } from '../documents';
import { notify } from '../notifications';
import { customersOf, staffToTell } from '../projects';
import { quoteColumns, readQuote, seenBy } from './readQuotes';
import { quoteSeal } from './sealQuote';
import { extraQuotes, type QuoteRow } from './tables';

type Withdrawal = Call<typeof quoteRoutes.withdraw>;

const trailActions: Record<QuoteMove, string> = {
  approve: '자필 서명으로 승인',
  reject: '거절',
  withdraw: '철회',
};

/** Makes a quote's one move. Of racing calls, the first to lock the row wins and the rest get 409. */
async function close(
  tx: Transaction,
  { actor, params: { id }, request }: Omit<Withdrawal, 'body'>,
  move: QuoteMove,
  outcome: Partial<Pick<QuoteRow, 'decisionReason' | 'signatureFileId'>>,
) {
  const [row] = await tx.db
    .select()
    .from(extraQuotes)
    .where(seenBy(actor, id))
    .for('update');
  const { projectId, trail, ...quote } = found(row);
  if (!isUndecided(quote)) {
    throw new Refusal('wrong_state');
  }
  const { displayName: who } = await readUser(tx.db, actor.id);
  const witness = witnessOf(tx, request);
  const status = quoteStatusAfter[move];
  const concerned = [
    ...(await customersOf(tx.db, projectId)),
    ...(move === 'withdraw' ? [] : await staffToTell(tx.db, projectId)),
  ];
  await notify(
    tx,
    [...new Set(concerned)].filter(userId => userId !== actor.id),
    {
      event: `quote_${status}`,
      targetId: id,
      projectId,
      excerpt: outcome.decisionReason ?? quote.reason,
    },
  );
  tx.emit({ type: 'project.changed', projectId, subject: 'extra-quotes' });
  return sole(
    await tx.db
      .update(extraQuotes)
      .set({
        ...outcome,
        status,
        deciderId: actor.id,
        deciderName: who,
        decidedAt: witness.at,
        trail: [...trail, { action: trailActions[move], who, ...witness }],
      })
      .where(eq(extraQuotes.id, id))
      .returning(quoteColumns),
  );
}

export const withdrawQuote = (tx: Transaction, call: Withdrawal) =>
  close(tx, call, 'withdraw', { decisionReason: call.body.reason });

export async function decideQuote(
  context: Context,
  call: Call<typeof quoteRoutes.decide>,
) {
  const { actor, params, body } = call;
  const { id, projectId } = await readQuote(context, actor, params.id);
  if (isStaff(actor)) {
    throw new Refusal('forbidden');
  }
  if (body.decision === 'reject') {
    return transact(context, tx =>
      close(tx, call, 'reject', { decisionReason: body.reason }),
    );
  }
  return withSignatureFile(context, body.signature, async (tx, keep) => {
    const signatureFileId = await keep({ projectId, uploadedBy: actor.id });
    const approved = await close(tx, call, 'approve', { signatureFileId });
    await quoteSeal.queue(tx, id);
    return approved;
  });
}

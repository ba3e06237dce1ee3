import { invalidField } from '@meokjul/domain/errors';
import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import {
  lockAsSigner,
  NO_ID_PASS,
  requireMove,
  takeStep,
  type Caller,
} from './steps';
import { contractItems } from './tables';

/** `itemIds` is the whole set now consented to. An item that stays in it keeps its first time. */
export async function setConsent(
  tx: Transaction,
  by: Caller,
  id: string,
  itemIds: string[],
) {
  const contract = await lockAsSigner(tx, id, by);
  const items = await tx.db
    .select()
    .from(contractItems)
    .where(eq(contractItems.contractId, id));
  const wanted = items.filter(item => itemIds.includes(item.id));
  const toAll = wanted.length === items.length;
  const status = requireMove(
    contract,
    toAll ? 'consent_to_all' : 'consent_to_some',
  );
  if (wanted.length < itemIds.length) {
    throw invalidField('itemIds', 'invalid');
  }

  const given = wanted.filter(item => !item.consentedAt);
  const takenBack = items.filter(
    item => item.consentedAt && !wanted.includes(item),
  );
  if (given.length + takenBack.length === 0) {
    return;
  }
  const at = tx.clock.now().toISOString();
  const mark = (some: typeof items, consentedAt: string | null) =>
    tx.db
      .update(contractItems)
      .set({ consentedAt })
      .where(
        inArray(
          contractItems.id,
          some.map(item => item.id),
        ),
      );
  await mark(given, at);
  await mark(takenBack, null);
  await takeStep(tx, contract, {
    action: toAll
      ? 'consented'
      : takenBack.length > 0
        ? 'consent_withdrawn'
        : 'consent_changed',
    by,
    at,
    changes: toAll ? { status } : { status, ...NO_ID_PASS },
  });
}

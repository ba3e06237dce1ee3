import { invalidField, Refusal } from '@meokjul/domain/errors';
import { and, eq } from 'drizzle-orm';
import type { Actor, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { projectCustomers } from '../projects/tables';
import { holdAttachment, releaseAttachment } from './attachment';
import { announceChange, lockContract, takeProjectTurn } from './steps';
import { contractItems, contracts, type ContractRow } from './tables';
import { latestIssued, type Wording } from './wording';

async function deleteDraft(
  { db }: Transaction,
  { id, projectId }: Pick<ContractRow, 'id' | 'projectId'>,
) {
  const [draft] = await db
    .delete(contracts)
    .where(
      and(
        eq(contracts.id, id),
        eq(contracts.projectId, projectId),
        eq(contracts.status, 'draft'),
      ),
    )
    .returning();
  if (!draft) {
    throw new Refusal('wrong_state');
  }
  return draft;
}

async function requireSigner(
  { db }: Transaction,
  { projectId, signerId }: Wording,
) {
  const isCustomer = and(
    eq(projectCustomers.projectId, projectId),
    eq(projectCustomers.userId, signerId),
  );
  if ((await db.$count(projectCustomers, isCustomer)) === 0) {
    throw invalidField('signerId', 'signer_not_customer');
  }
}

/** Every contract starts as a draft, since the database lets nothing else gain items. */
export async function saveDraft(
  tx: Transaction,
  actor: Actor,
  wording: Wording,
) {
  const { items, replacesDraft, ...columns } = wording;
  await takeProjectTurn(tx, wording.projectId);
  const previous = await latestIssued(tx, wording.projectId);
  if (previous?.status === 'signed') {
    throw new Refusal('contract_already_signed');
  }
  await requireSigner(tx, wording);
  await holdAttachment(tx, actor, wording, 'nobody');

  const replaced = replacesDraft && (await deleteDraft(tx, wording));
  const draft = sole(
    await tx.db
      .insert(contracts)
      .values({ ...columns, status: 'draft' })
      .returning(),
  );
  await tx.db
    .insert(contractItems)
    .values(
      items.map((item, place) => ({ ...item, place, contractId: draft.id })),
    );
  if (replaced) {
    await releaseAttachment(tx, replaced.attachmentFileId);
  }
  announceChange(tx, draft);
  return { draft, previous };
}

export async function discardDraft(tx: Transaction, id: string) {
  const draft = await deleteDraft(tx, await lockContract(tx, id));
  await releaseAttachment(tx, draft.attachmentFileId);
  announceChange(tx, draft);
}

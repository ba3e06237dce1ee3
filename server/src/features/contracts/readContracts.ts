import { isStaff } from '@meokjul/domain/accounts';
import type { Contract } from '@meokjul/domain/contracts';
import { found } from '@meokjul/domain/errors';
import type { PageQuery } from '@meokjul/domain/route';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  lt,
  ne,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Actor, Context } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import { ordinalBefore, toPage } from '../../infrastructure/database/queries';
import { mediaFiles } from '../media/tables';
import { requireProject, visibleTo } from '../projects';
import { contractItems, contracts, rewriteRequests } from './tables';

const successors = alias(contracts, 'successors');

const {
  ordinal: _ordinal,
  earlierStatus: _earlierStatus,
  ...shownOfRewrite
} = getTableColumns(rewriteRequests);
export const rewriteColumns = shownOfRewrite;

/** Staff see every contract, and a project's customers all but its drafts. */
const seenBy = (actor: Actor) =>
  and(
    visibleTo(actor, contracts.projectId),
    isStaff(actor) ? undefined : ne(contracts.status, 'draft'),
  );

/** Whole contracts, newest first, in three queries however many there are. */
async function loadContracts(db: Database, which: SQL | undefined, limit = 1) {
  const rows = await db
    .select({
      ...getTableColumns(contracts),
      successorId: successors.id,
      attachmentName: mediaFiles.fileName,
    })
    .from(contracts)
    .leftJoin(successors, eq(successors.previousId, contracts.id))
    .leftJoin(mediaFiles, eq(mediaFiles.id, contracts.attachmentFileId))
    .where(which)
    .orderBy(desc(contracts.ordinal))
    .limit(limit);
  const ids = rows.map(row => row.id);
  const items = await db
    .select()
    .from(contractItems)
    .where(inArray(contractItems.contractId, ids))
    .orderBy(contractItems.place);
  const requests = await db
    .selectDistinctOn([rewriteRequests.contractId], rewriteColumns)
    .from(rewriteRequests)
    .where(inArray(rewriteRequests.contractId, ids))
    .orderBy(rewriteRequests.contractId, desc(rewriteRequests.ordinal));
  return rows.map(row => ({
    ...row,
    items: items
      .filter(item => item.contractId === row.id)
      .map(({ id, label, amount, consentedAt }) => ({
        id,
        label,
        amount,
        consented: consentedAt !== null,
        consentedAt,
      })),
    rewriteRequest:
      requests.find(request => request.contractId === row.id) ?? null,
  }));
}

export async function listContracts(
  context: Context,
  actor: Actor,
  projectId: string,
  { before, limit }: PageQuery,
) {
  await requireProject(context, actor, projectId);
  const which = and(
    eq(contracts.projectId, projectId),
    lt(contracts.ordinal, ordinalBefore(before)),
    seenBy(actor),
  );
  return toPage(await loadContracts(context.db, which, limit + 1), limit);
}

/** Without an actor, for a caller that has already checked who is asking. */
export async function readContract(
  { db }: Context,
  id: string,
  actor?: Actor,
): Promise<Contract> {
  const [row] = await loadContracts(
    db,
    and(eq(contracts.id, id), actor && seenBy(actor)),
  );
  const { ordinal: _, ...contract } = found(row);
  return contract;
}

/** The contract's own row, or 404 where it does not exist or is not the actor's to see. */
export async function contractRow({ db }: Context, id: string, actor?: Actor) {
  const [row] = await db
    .select()
    .from(contracts)
    .where(and(eq(contracts.id, id), actor && seenBy(actor)));
  return found(row);
}

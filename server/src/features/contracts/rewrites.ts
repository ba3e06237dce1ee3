import type { contractRoutes } from '@meokjul/domain/contracts';
import { found, Refusal } from '@meokjul/domain/errors';
import type { Query } from '@meokjul/domain/route';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import { ordinalBefore, toPage } from '../../infrastructure/database/queries';
import { users } from '../accounts/tables';
import { staffToTell } from '../projects';
import { projects } from '../projects/tables';
import { lapseIfOld } from './lapse';
import { rewriteColumns } from './readContracts';
import {
  lockAsSigner,
  lockContract,
  requireMove,
  takeStep,
  tellOfContract,
  tellSigner,
  type Caller,
} from './steps';
import { contracts, rewriteRequests, type ContractRow } from './tables';

const selectRewrites = ({ db }: Context) =>
  db
    .select({
      ...rewriteColumns,
      ordinal: rewriteRequests.ordinal,
      projectId: projects.id,
      projectName: projects.name,
      requesterName: users.displayName,
    })
    .from(rewriteRequests)
    .innerJoin(contracts, eq(contracts.id, rewriteRequests.contractId))
    .innerJoin(projects, eq(projects.id, contracts.projectId))
    .innerJoin(users, eq(users.id, rewriteRequests.requesterId));

export async function listRewrites(
  context: Context,
  { status, before, limit }: Query<typeof contractRoutes.rewrites>,
) {
  const rows = await selectRewrites(context)
    .where(
      and(
        status && eq(rewriteRequests.status, status),
        lt(rewriteRequests.ordinal, ordinalBefore(before)),
      ),
    )
    .orderBy(desc(rewriteRequests.ordinal))
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function readRewrite(context: Context, id: string) {
  const [row] = await selectRewrites(context).where(eq(rewriteRequests.id, id));
  const { ordinal: _, ...request } = found(row);
  return request;
}

export async function requestRewrite(
  tx: Transaction,
  by: Caller,
  id: string,
  reason: string,
) {
  const contract = await lockAsSigner(tx, id, by);
  await takeStep(tx, contract, {
    action: 'rewrite_requested',
    by,
    changes: { status: requireMove(contract, 'request_rewrite') },
  });
  await tx.db.insert(rewriteRequests).values({
    contractId: id,
    requesterId: by.id,
    reason,
    earlierStatus: contract.status,
    createdAt: tx.clock.now().toISOString(),
  });
  const staff = await staffToTell(tx.db, contract.projectId);
  await tellOfContract(tx, staff, 'rewrite_requested', contract, reason);
}

/** Locks a request's contract, or refuses if the request has been answered. */
export async function lockOpenRewrite(tx: Transaction, id: string) {
  const { contractId } = await readRewrite(tx, id);
  const contract = await lockContract(tx, contractId);
  const [request] = await tx.db
    .select()
    .from(rewriteRequests)
    .where(eq(rewriteRequests.id, id));
  if (request?.status !== 'open') {
    throw new Refusal('wrong_state');
  }
  return { contract, request };
}

/** Answers a locked contract's open request, if it has one. */
export const answerRewrite = (
  { db, clock }: Transaction,
  contract: ContractRow,
  status: 'accepted' | 'declined',
  staffReply?: string | null,
) =>
  db
    .update(rewriteRequests)
    .set({ status, staffReply, decidedAt: clock.now().toISOString() })
    .where(
      and(
        eq(rewriteRequests.contractId, contract.id),
        eq(rewriteRequests.status, 'open'),
      ),
    );

export async function declineRewrite(
  tx: Transaction,
  by: Caller,
  id: string,
  reply: string,
) {
  const { contract, request } = await lockOpenRewrite(tx, id);
  await answerRewrite(tx, contract, 'declined', reply);
  const restored = await takeStep(tx, contract, {
    action: 'rewrite_declined',
    by,
    changes: { status: request.earlierStatus },
  });
  await lapseIfOld(tx, restored);
  await tellSigner(tx, 'rewrite_declined', contract, reply);
}

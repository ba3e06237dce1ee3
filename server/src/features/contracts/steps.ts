import {
  statusAfter,
  type ContractMove,
  type TrailAction,
} from '@meokjul/domain/contractStatus';
import { Refusal } from '@meokjul/domain/errors';
import type { NotificationEvent } from '@meokjul/domain/notifications';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Actor, Context, Transaction } from '../../infrastructure/context';
import { sole, takeTurn } from '../../infrastructure/database/queries';
import { users } from '../accounts/tables';
import { witnessOf } from '../documents';
import { notify } from '../notifications';
import { customersOf } from '../projects';
import { contractRow } from './readContracts';
import { contractEvents, contracts, type ContractRow } from './tables';

/** Whoever takes a step, with where they took it from. */
export interface Caller extends Actor {
  ip: string | null;
  device: string | null;
}

export function callerOf(
  context: Context,
  { actor, request }: { actor: Actor; request: FastifyRequest },
): Caller {
  const { ip, device } = witnessOf(context, request);
  return { ...actor, ip, device };
}

/** All changes to one project's contracts take turns, since issuing one changes another. */
export const takeProjectTurn = ({ db }: Transaction, projectId: string) =>
  takeTurn(db, `contracts of ${projectId}`);

export async function lockContract(tx: Transaction, id: string, actor?: Actor) {
  await takeProjectTurn(tx, (await contractRow(tx, id, actor)).projectId);
  return contractRow(tx, id, actor);
}

export function asSigner(contract: ContractRow, actor: Actor) {
  if (contract.signerId !== actor.id) {
    throw new Refusal('forbidden');
  }
  return contract;
}

export const lockAsSigner = async (tx: Transaction, id: string, actor: Actor) =>
  asSigner(await lockContract(tx, id, actor), actor);

/** The status that a move leads to, or 409. */
export function requireMove({ status }: ContractRow, move: ContractMove) {
  const next = statusAfter(move, status);
  if (!next) {
    throw new Refusal('wrong_state');
  }
  return next;
}

export const NO_ID_PASS = {
  idCheckId: null,
  idCardFileId: null,
  idVerifiedAt: null,
};
export const NO_REVIEW = { reviewCause: null, reviewSince: null };

export const announceChange = (
  tx: Transaction,
  { projectId }: Pick<ContractRow, 'projectId'>,
) => tx.emit({ type: 'project.changed', projectId, subject: 'contracts' });

interface Step {
  action: TrailAction;
  /** Left out where the server acts by itself. */
  by?: Caller;
  at?: string;
  changes?: Partial<ContractRow>;
}

/** Changes a locked contract, writes the step into its trail and tells open screens. */
export async function takeStep(
  tx: Transaction,
  contract: ContractRow,
  { action, by, at = tx.clock.now().toISOString(), changes }: Step,
) {
  await tx.db.insert(contractEvents).values({
    contractId: contract.id,
    action,
    at,
    actorId: by?.id,
    ip: by?.ip,
    device: by?.device,
  });
  announceChange(tx, contract);
  return sole(
    await tx.db
      .update(contracts)
      .set({ status: contract.status, ...changes })
      .where(eq(contracts.id, contract.id))
      .returning(),
  );
}

export const trailOf = ({ db }: Context, contractId: string) =>
  db
    .select({
      id: contractEvents.id,
      action: contractEvents.action,
      actorId: contractEvents.actorId,
      actorName: users.displayName,
      at: contractEvents.at,
      ip: contractEvents.ip,
      device: contractEvents.device,
    })
    .from(contractEvents)
    .leftJoin(users, eq(users.id, contractEvents.actorId))
    .where(eq(contractEvents.contractId, contractId))
    .orderBy(contractEvents.ordinal);

export const tellOfContract = (
  tx: Transaction,
  userIds: string[],
  event: NotificationEvent,
  { id, projectId }: ContractRow,
  excerpt?: string | null,
) => notify(tx, userIds, { event, targetId: id, projectId, excerpt });

/** A signer who has been removed from the project hears no more of it. */
export async function tellSigner(
  tx: Transaction,
  event: NotificationEvent,
  contract: ContractRow,
  excerpt?: string | null,
) {
  const customers = await customersOf(tx.db, contract.projectId);
  const signer = customers.filter(id => id === contract.signerId);
  await tellOfContract(tx, signer, event, contract, excerpt);
}

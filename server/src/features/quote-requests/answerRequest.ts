import { found, Refusal } from '@meokjul/domain/errors';
import type { requestRoutes } from '@meokjul/domain/quoteRequests';
import type { Body } from '@meokjul/domain/route';
import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Actor, Transaction } from '../../infrastructure/context';
import { notify } from '../notifications';
import { openProject } from '../projects';
import { readRequest } from './readRequests';
import { quoteRequests } from './tables';

type RequestRow = typeof quoteRequests.$inferSelect;

/** Once a request has become a project, the conversation goes on there. */
async function lockAnswerable({ db }: Transaction, id: string) {
  const [row] = await db
    .select()
    .from(quoteRequests)
    .where(eq(quoteRequests.id, id))
    .for('update');
  if (row?.projectId) {
    throw new Refusal('request_has_project');
  }
  return found(row);
}

async function recordAnswer(
  tx: Transaction,
  { id, requesterId }: RequestRow,
  answer: Partial<RequestRow>,
  excerpt: string,
) {
  await tx.db.update(quoteRequests).set(answer).where(eq(quoteRequests.id, id));
  await notify(tx, [requesterId], {
    event: 'request_answered',
    targetId: id,
    excerpt,
  });
  tx.emit({ type: 'requests.changed', requesterId });
}

/** The same answer again notifies nobody. */
export async function answerRequest(
  tx: Transaction,
  actor: Actor,
  id: string,
  { seenAnsweredAt, ...answer }: Body<typeof requestRoutes.answer>,
) {
  const request = await lockAnswerable(tx, id);
  if (!isDeepStrictEqual(request, { ...request, ...answer })) {
    if (seenAnsweredAt !== undefined && seenAnsweredAt !== request.answeredAt) {
      throw new Refusal('answered_meanwhile');
    }
    await recordAnswer(
      tx,
      request,
      { ...answer, answeredAt: tx.clock.now().toISOString() },
      answer.staffReply ?? request.region,
    );
  }
  return readRequest(tx, actor, id);
}

/** The requester needs no invitation, since it was their own account that asked. */
export async function turnIntoProject(
  tx: Transaction,
  actor: Actor,
  id: string,
  { customerIds = [], ...fields }: Body<typeof requestRoutes.openProject>,
) {
  const request = await lockAnswerable(tx, id);
  const project = await openProject(tx, actor, {
    ...fields,
    customerIds: [...new Set([request.requesterId, ...customerIds])],
  });
  await recordAnswer(
    tx,
    request,
    { status: 'closed', projectId: project.id },
    project.name,
  );
  return project;
}

import { invalidField } from '@meokjul/domain/errors';
import { without } from '@meokjul/domain/lists';
import { monthFrom, type requestRoutes } from '@meokjul/domain/quoteRequests';
import type { Body } from '@meokjul/domain/route';
import { and, eq } from 'drizzle-orm';
import type { Actor, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { attachFiles } from '../media';
import { notify } from '../notifications';
import { itemsShownTo } from '../portfolio';
import { portfolioItems } from '../portfolio/tables';
import { staffToTell } from '../projects';
import { readRequest } from './readRequests';
import { quoteRequests } from './tables';

/** An item taken down while the form was being filled in is left out, rather than cost the request. */
async function ifStillShown({ db }: Transaction, actor: Actor, id: string) {
  const [item] = await db
    .select({ id: portfolioItems.id })
    .from(portfolioItems)
    .where(and(eq(portfolioItems.id, id), itemsShownTo(actor)))
    .for('key share');
  return item?.id;
}

export async function sendRequest(
  tx: Transaction,
  actor: Actor,
  input: Body<typeof requestRoutes.send>,
) {
  const now = tx.clock.now();
  if (input.startMonth < monthFrom(now)) {
    throw invalidField('startMonth', 'month_past');
  }
  await attachFiles(tx, {
    field: 'referenceFileIds',
    ids: input.referenceFileIds,
    kind: 'reference',
    projectId: null,
    uploaderId: actor.id,
    audience: 'uploader',
  });
  const portfolioItemId =
    input.portfolioItemId &&
    (await ifStillShown(tx, actor, input.portfolioItemId));
  const { id } = sole(
    await tx.db
      .insert(quoteRequests)
      .values({
        ...input,
        portfolioItemId,
        requesterId: actor.id,
        createdAt: now.toISOString(),
      })
      .returning(),
  );
  const request = await readRequest(tx, actor, id);
  await notify(tx, without(await staffToTell(tx.db), [actor.id]), {
    event: 'request_received',
    targetId: id,
    excerpt: `${request.requester.displayName} · ${request.region}`,
  });
  tx.emit({ type: 'requests.changed', requesterId: actor.id });
  return request;
}

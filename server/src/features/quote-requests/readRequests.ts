import { isStaff } from '@meokjul/domain/accounts';
import { found } from '@meokjul/domain/errors';
import type {
  QuoteRequest,
  requestRoutes,
} from '@meokjul/domain/quoteRequests';
import type { Page, Query } from '@meokjul/domain/route';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  lt,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { ordinalBefore, toPage } from '../../infrastructure/database/queries';
import { users } from '../accounts/tables';
import { itemsShownTo } from '../portfolio';
import { portfolioItems } from '../portfolio/tables';
import { visibleTo } from '../projects';
import { quoteRequests } from './tables';

const { portfolioItemId, projectId, ...stored } =
  getTableColumns(quoteRequests);

/** The requests that the actor may see, naming only the project and the portfolio item that they may see too. */
async function pageOfRequests(
  { db }: Context,
  actor: Actor,
  where: SQL | undefined,
  limit: number,
): Promise<Page<QuoteRequest>> {
  const rows = await db
    .select({
      ...stored,
      requester: {
        displayName: users.displayName,
        email: users.email,
        phone: users.phone,
      },
      portfolioItem: { id: portfolioItems.id, title: portfolioItems.title },
      projectId: sql<
        string | null
      >`case when ${visibleTo(actor, projectId)} then ${projectId} end`,
    })
    .from(quoteRequests)
    .innerJoin(users, eq(users.id, stored.requesterId))
    .leftJoin(
      portfolioItems,
      and(eq(portfolioItems.id, portfolioItemId), itemsShownTo(actor)),
    )
    .where(
      and(where, isStaff(actor) ? undefined : eq(stored.requesterId, actor.id)),
    )
    .orderBy(desc(stored.ordinal))
    .limit(limit + 1);
  return toPage(rows, limit);
}

export const listRequests = (
  context: Context,
  actor: Actor,
  { status, before, limit }: Query<typeof requestRoutes.list>,
) =>
  pageOfRequests(
    context,
    actor,
    and(
      status && eq(stored.status, status),
      lt(stored.ordinal, ordinalBefore(before)),
    ),
    limit,
  );

export const readRequests = async (
  context: Context,
  actor: Actor,
  ids: string[],
) =>
  (await pageOfRequests(context, actor, inArray(stored.id, ids), ids.length))
    .items;

export async function readRequest(context: Context, actor: Actor, id: string) {
  const [request] = await readRequests(context, actor, [id]);
  return found(request);
}

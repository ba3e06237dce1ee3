import { isStaff } from '@meokjul/domain/accounts';
import { found } from '@meokjul/domain/errors';
import { spaceTypes, type portfolioRoutes } from '@meokjul/domain/portfolio';
import type { Query } from '@meokjul/domain/route';
import { and, count, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { ordinalBefore, toPage } from '../../infrastructure/database/queries';
import { tally } from '../../infrastructure/database/tally';
import { portfolioItems } from './tables';

const { ordinal, ...itemColumns } = getTableColumns(portfolioItems);

/** The items that somebody may see: staff all, others the published. */
export const itemsShownTo = (actor: Actor) =>
  isStaff(actor) ? undefined : eq(portfolioItems.published, true);

export async function listItems(
  { db }: Context,
  actor: Actor,
  { spaceType, before, limit }: Query<typeof portfolioRoutes.list>,
) {
  const rows = await db
    .select()
    .from(portfolioItems)
    .where(
      and(
        itemsShownTo(actor),
        spaceType && eq(portfolioItems.spaceType, spaceType),
        lt(ordinal, ordinalBefore(before)),
      ),
    )
    .orderBy(desc(ordinal))
    .limit(limit + 1);
  const groups = await db
    .select({ key: portfolioItems.spaceType, count: count() })
    .from(portfolioItems)
    .where(itemsShownTo(actor))
    .groupBy(portfolioItems.spaceType);
  return { ...toPage(rows, limit), counts: tally(spaceTypes, groups) };
}

export async function readItem({ db }: Context, actor: Actor, id: string) {
  const [item] = await db
    .select(itemColumns)
    .from(portfolioItems)
    .where(and(eq(portfolioItems.id, id), itemsShownTo(actor)));
  return found(item);
}

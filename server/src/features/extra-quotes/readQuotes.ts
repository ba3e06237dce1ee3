import { found } from '@meokjul/domain/errors';
import type { AgreedTotal, ExtraQuote } from '@meokjul/domain/extraQuotes';
import type { PageQuery } from '@meokjul/domain/route';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  or,
  sql,
  type Column,
} from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import {
  ordinalBefore,
  sole,
  toPage,
} from '../../infrastructure/database/queries';
import { contracts } from '../contracts/tables';
import { requireProject, visibleTo } from '../projects';
import { extraQuotes } from './tables';

const {
  particulars: _particulars,
  trail: _trail,
  ...shown
} = getTableColumns(extraQuotes);
export const quoteColumns = shown;

export const seenBy = (actor: Actor, id: string) =>
  and(eq(extraQuotes.id, id), visibleTo(actor, extraQuotes.projectId));

export async function readQuote(
  { db }: Context,
  actor: Actor,
  id: string,
): Promise<ExtraQuote> {
  const [quote] = await db
    .select(quoteColumns)
    .from(extraQuotes)
    .where(seenBy(actor, id));
  return found(quote);
}

export async function listQuotes(
  context: Context,
  actor: Actor,
  projectId: string,
  { before, limit }: PageQuery,
) {
  await requireProject(context, actor, projectId);
  const rows = await context.db
    .select({ ...quoteColumns, ordinal: extraQuotes.number })
    .from(extraQuotes)
    .where(
      and(
        eq(extraQuotes.projectId, projectId),
        sql`${extraQuotes.number} < ${ordinalBefore(before)}::bigint`,
      ),
    )
    .orderBy(desc(extraQuotes.number))
    .limit(limit + 1);
  return toPage(rows, limit);
}

const sumOf = (column: Column) =>
  sql`coalesce(sum(${column}), 0)`.mapWith(Number);

export async function readAgreedTotal(
  context: Context,
  actor: Actor,
  projectId: string,
  withQuoteId?: string,
): Promise<AgreedTotal> {
  await requireProject(context, actor, projectId);
  const signed = context.db
    .select({ total: contracts.total })
    .from(contracts)
    .where(
      and(eq(contracts.projectId, projectId), eq(contracts.status, 'signed')),
    );
  const counted = or(
    eq(extraQuotes.status, 'approved'),
    withQuoteId ? eq(extraQuotes.id, withQuoteId) : undefined,
  );
  const parts = sole(
    await context.db
      .select({
        contractTotal: sql`${signed}`.mapWith((total): number | null =>
          Number(total),
        ),
        approvedCount: count(),
        approvedTotal: sumOf(extraQuotes.total),
        addedDays: sumOf(extraQuotes.addedDays),
      })
      .from(extraQuotes)
      .where(and(eq(extraQuotes.projectId, projectId), counted)),
  );
  return { ...parts, total: (parts.contractTotal ?? 0) + parts.approvedTotal };
}

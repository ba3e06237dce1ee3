import { found } from '@meokjul/domain/errors';
import type { PageQuery } from '@meokjul/domain/route';
import type { WorkLog } from '@meokjul/domain/workLogs';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { prepared, toPage } from '../../infrastructure/database/queries';
import { users } from '../accounts/tables';
import { requireProject, viewerOf, visibleToViewer } from '../projects';
import { workLogs } from './tables';

const { ordinal, ...stored } = getTableColumns(workLogs);
const logColumns = {
  ...stored,
  authorName: users.displayName,
  authorTitle: users.title,
};
const byAuthor = eq(users.id, workLogs.authorId);

const logPage = prepared(db =>
  db
    .select({ ...logColumns, ordinal })
    .from(workLogs)
    .innerJoin(users, byAuthor)
    .where(
      and(
        eq(workLogs.projectId, sql.placeholder('projectId')),
        visibleToViewer(sql.placeholder('projectId')),
        sql`(${workLogs.date}, ${ordinal}) < (${sql.placeholder('beforeDate')}, ${sql.placeholder('beforeOrdinal')})`,
      ),
    )
    .orderBy(desc(workLogs.date), desc(ordinal))
    .limit(sql.placeholder('limit'))
    .prepare('log_page'),
);

export async function listLogs(
  context: Context,
  actor: Actor,
  projectId: string,
  { before, limit }: PageQuery,
) {
  const [beforeDate, beforeOrdinal] = (before ?? 'infinity_0').split('_');
  const rows = await logPage(context.db).execute({
    ...viewerOf(actor),
    projectId,
    beforeDate,
    beforeOrdinal,
    limit: limit + 1,
  });
  if (rows.length === 0) {
    await requireProject(context, actor, projectId);
  }
  return toPage(rows, limit, row => `${row.date}_${row.ordinal}`);
}

const oneLog = prepared(db =>
  db
    .select(logColumns)
    .from(workLogs)
    .innerJoin(users, byAuthor)
    .where(
      and(
        eq(workLogs.id, sql.placeholder('id')),
        visibleToViewer(workLogs.projectId),
      ),
    )
    .prepare('one_log'),
);

export async function readLog(
  { db }: Context,
  actor: Actor,
  id: string,
): Promise<WorkLog> {
  const [log] = await oneLog(db).execute({ id, ...viewerOf(actor) });
  return found(log);
}

import { found } from '@meokjul/domain/errors';
import type { Page, PageQuery } from '@meokjul/domain/route';
import type { WorkLog } from '@meokjul/domain/workLogs';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { isoText } from '../../infrastructure/database/columns';
import { prepared, toPage } from '../../infrastructure/database/queries';
import type { JsonText } from '../../infrastructure/http/jsonText';
import { users } from '../accounts/tables';
import { requireProject, viewerOf, visibleToViewer } from '../projects';
import { workLogs } from './tables';

const { date, ordinal } = workLogs;
const byAuthor = eq(users.id, workLogs.authorId);

/** A row of `work_logs`, joined to its author, as the API shows it. */
const shownLog = sql<WorkLog>`(select row_to_json(shown) from (
  select work_logs.id, project_id as "projectId", date, summary, weather,
    worker_count as "workerCount", photo_ids as "photoIds",
    author_id as "authorId", display_name as "authorName", title as "authorTitle",
    ${isoText(sql`edited_at`)} as "editedAt",
    ${isoText(sql`work_logs.created_at`)} as "createdAt") shown)`;

const logPage = prepared(db =>
  db
    .select({ json: sql<string>`${shownLog}::text`, date, ordinal })
    .from(workLogs)
    .innerJoin(users, byAuthor)
    .where(
      and(
        eq(workLogs.projectId, sql.placeholder('projectId')),
        visibleToViewer(sql.placeholder('projectId')),
        sql`(${date}, ${ordinal}) < (${sql.placeholder('beforeDate')}, ${sql.placeholder('beforeOrdinal')})`,
      ),
    )
    .orderBy(desc(date), desc(ordinal))
    .limit(sql.placeholder('limit'))
    .prepare('log_page'),
);

/** The most frequent read of all, so its JSON goes from PostgreSQL to the client unparsed. */
export async function listLogs(
  context: Context,
  actor: Actor,
  projectId: string,
  { before, limit }: PageQuery,
): Promise<JsonText<Page<WorkLog>>> {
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
  const page = toPage(rows, limit, row => `${row.date}_${row.ordinal}`);
  const items = page.items.map(({ json }) => json).join();
  return `{"items":[${items}],"nextCursor":${JSON.stringify(page.nextCursor)}}`;
}

const oneLog = prepared(db =>
  db
    .select({ log: shownLog })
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

export async function readLog({ db }: Context, actor: Actor, id: string) {
  const [row] = await oneLog(db).execute({ id, ...viewerOf(actor) });
  return found(row).log;
}

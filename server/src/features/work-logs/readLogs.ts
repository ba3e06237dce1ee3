import { found } from '@meokjul/domain/errors';
import type { Page, PageQuery } from '@meokjul/domain/route';
import type { WorkLog } from '@meokjul/domain/workLogs';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { isoText } from '../../infrastructure/database/columns';
import { prepared } from '../../infrastructure/database/queries';
import type { JsonText } from '../../infrastructure/http/jsonText';
import { users } from '../accounts/tables';
import { viewerOf, visibleToViewer } from '../projects';
import { projects } from '../projects/tables';
import { workLogs } from './tables';

/** A row of `work_logs`, joined to its author, as the API shows it. */
const shownLog = sql<WorkLog>`(select row_to_json(shown) from (
  select work_logs.id, project_id as "projectId", date, summary, weather,
    worker_count as "workerCount", photo_ids as "photoIds",
    author_id as "authorId", display_name as "authorName", title as "authorTitle",
    ${isoText(sql`edited_at`)} as "editedAt",
    ${isoText(sql`work_logs.created_at`)} as "createdAt") shown)`;

const limit = sql`${sql.placeholder('limit')}::int`;

/** A page of the row's project. One log more is fetched, to tell whether another page follows. */
const pageText = sql<JsonText<Page<WorkLog>>>`(
  select json_build_object(
    'items', coalesce((array_agg(log))[:${limit}], '{}'),
    'nextCursor', case when count(*) > ${limit} then (array_agg(cursor))[${limit}] end)::text
  from (
    select ${shownLog} as log, concat(date, '_', ordinal) as cursor
    from work_logs join users on users.id = author_id
    where project_id = projects.id
      and (date, ordinal) < (${sql.placeholder('beforeDate')}, ${sql.placeholder('beforeOrdinal')})
    order by date desc, ordinal desc
    limit ${limit} + 1) fetched)`;

const logPage = prepared(db =>
  db
    .select({ pageText })
    .from(projects)
    .where(
      and(eq(projects.id, sql.placeholder('id')), visibleToViewer(projects.id)),
    )
    .prepare('log_page'),
);

/** The most frequent read of all, so its JSON goes from PostgreSQL to the client unparsed. */
export async function listLogs(
  { db }: Context,
  actor: Actor,
  id: string,
  query: PageQuery,
) {
  const [beforeDate, beforeOrdinal] = (query.before ?? 'infinity_0').split('_');
  const [row] = await logPage(db).execute({
    id,
    beforeDate,
    beforeOrdinal,
    limit: query.limit,
    ...viewerOf(actor),
  });
  return found(row).pageText;
}

const oneLog = prepared(db =>
  db
    .select({ log: shownLog })
    .from(workLogs)
    .innerJoin(users, eq(users.id, workLogs.authorId))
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

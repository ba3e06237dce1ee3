import { found } from '@meokjul/domain/errors';
import type { Page, PageQuery } from '@meokjul/domain/route';
import type { WorkLog } from '@meokjul/domain/workLogs';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { createBatchLoader } from '../../infrastructure/database/batchLoader';
import { isoText } from '../../infrastructure/database/columns';
import { prepared } from '../../infrastructure/database/queries';
import type { JsonText } from '../../infrastructure/http/jsonText';
import { users } from '../accounts/tables';
import { seesProject, viewerOf, visibleToViewer } from '../projects';
import { workLogs } from './tables';

/** Small enough that concurrent requests still spread over several database connections. */
const MAX_PAGES_PER_QUERY = 8;

/** The API's fields of a `work_logs` row that is joined to its author. */
const logColumns = sql`
  work_logs.id, project_id as "projectId", date, summary, weather,
  worker_count as "workerCount", photo_ids as "photoIds",
  author_id as "authorId", display_name as "authorName", title as "authorTitle",
  ${isoText(sql`edited_at`)} as "editedAt",
  ${isoText(sql`work_logs.created_at`)} as "createdAt"`;

interface PageRequest {
  projectId: string;
  viewerId: string;
  viewerIsStaff: boolean;
  beforeDate: string;
  beforeOrdinal: string;
  limit: number;
}

const pageRequests = sql`rows from (
  json_to_recordset(${sql.placeholder('requests')}) as (
    "projectId" uuid, "viewerId" uuid, "viewerIsStaff" boolean,
    "beforeDate" date, "beforeOrdinal" bigint, "limit" int)
) with ordinality request`;

const newestFirstFromCursor = sql`
  where project_id = request."projectId" and (date, ordinal) < (request."beforeDate", request."beforeOrdinal")
  order by date desc, ordinal desc`;

/** The cursor of the page's last log, or null unless another log follows it. */
const nextCursor = sql`(
  select (array_agg(concat(date, '_', ordinal)))[1]
  from (select date, ordinal from work_logs ${newestFirstFromCursor} offset request.limit - 1 limit 2) boundary
  having count(*) = 2)`;

/** Null where the project does not exist or is not visible to the viewer. */
const pageJson = sql<JsonText<Page<WorkLog>> | null>`(
  select json_build_object(
    'items', (
      select coalesce(json_agg(log), '[]') from (
        select ${logColumns} from work_logs join users on users.id = author_id
        ${newestFirstFromCursor} limit request.limit) log),
    'nextCursor', ${nextCursor})::text
  from projects
  where projects.id = request."projectId"
    and ${seesProject(sql`request."viewerIsStaff"`, sql`request."viewerId"`, sql`request."projectId"`)})`;

const pageLoader = prepared(db => {
  const query = db
    .select({ pageJson })
    .from(pageRequests)
    .orderBy(sql`ordinality`)
    .prepare('log_pages');
  return createBatchLoader(async (requests: PageRequest[]) => {
    const rows = await query.execute({ requests: JSON.stringify(requests) });
    return rows.map(row => row.pageJson);
  }, MAX_PAGES_PER_QUERY);
});

/**
 * The most frequent read of all. Concurrent requests share a query, and each page's JSON goes
 * from PostgreSQL to the client unparsed.
 */
export async function listLogs(
  { db }: Context,
  actor: Actor,
  projectId: string,
  { before, limit }: PageQuery,
) {
  const [beforeDate = 'infinity', beforeOrdinal = '0'] =
    before?.split('_') ?? [];
  const loadPage = pageLoader(db);
  return found(
    await loadPage({
      projectId,
      beforeDate,
      beforeOrdinal,
      limit,
      ...viewerOf(actor),
    }),
  );
}

const oneLog = prepared(db =>
  db
    .select({
      log: sql<WorkLog>`(select row_to_json(log) from (select ${logColumns}) log)`,
    })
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

import { isStaff } from '@meokjul/domain/accounts';
import { found } from '@meokjul/domain/errors';
import type { Project, projectRoutes } from '@meokjul/domain/projects';
import type { Query } from '@meokjul/domain/route';
import { and, desc, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import {
  ordinalBefore,
  prepared,
  toPage,
} from '../../infrastructure/database/queries';
import { containsWord } from '../../infrastructure/database/search';
import { chatRooms } from '../chat/tables';
import { viewerOf, visibleToViewer } from './access';
import { pendingActions } from './pendingActions';
import { joinNameAndSite, projects } from './tables';
import { unreadMessages } from './unreadMessages';

/** All that a project's card shows, so that Home takes one query. */
const cardColumns = {
  ...getTableColumns(projects),
  roomId: chatRooms.id,
  customerIds: sql<string[]>`array(
    select user_id from project_customers where project_id = projects.id order by ordinal)`,
  customerNames: sql<string[]>`array(
    select display_name from project_customers member join users on users.id = member.user_id
    where member.project_id = projects.id order by member.ordinal)`,
  staffIds: sql<string[]>`array(
    select user_id from project_staff member join users on users.id = member.user_id
    where member.project_id = projects.id and users.role <> 'customer' and users.disabled_at is null
    order by member.ordinal)`,
  manager: sql<Project['manager']>`(
    select json_build_object(
      'displayName', display_name,
      'title', title,
      'phone', coalesce(phone, (select phone from firm_profile)))
    from users where users.id = projects.manager_id and role <> 'customer' and disabled_at is null)`,
  progressPct: sql<number>`(
    select coalesce(round(avg(pct)), 0)::int from stages where project_id = projects.id)`,
  // The first that is running or delayed, else the first not started, else the last.
  currentStage: sql<Project['currentStage']>`(
    select json_build_object('id', stage.id, 'name', stage.name, 'status', stage.status)
    from stages stage where stage.project_id = projects.id
    order by
      case stage.status when 'done' then 2 when 'not_started' then 1 else 0 end,
      case stage.status when 'done' then -stage."order" else stage."order" end
    limit 1)`,
  latestLogDate: sql<string | null>`(
    select max(date)::text from work_logs where project_id = projects.id)`,
  coverPhotoId: sql<string | null>`(
    select photo_ids[1] from work_logs log where log.project_id = projects.id and photo_ids <> '{}'
    order by log.date desc, log.ordinal desc limit 1)`,
  pendingActions,
  unreadCount: unreadMessages(sql.placeholder('viewerId')),
};

const selectCards = (db: Database) =>
  db
    .select(cardColumns)
    .from(projects)
    .innerJoin(chatRooms, eq(chatRooms.projectId, projects.id));

const matchesWord = (word: string) => sql`(
  ${containsWord(joinNameAndSite(projects), word)}
  or projects.id = any(array(
    select project_id from users join project_customers member on member.user_id = users.id
    where ${containsWord(sql`users.display_name`, word)})))`;

const matchesStatus = sql`(
  ${sql.placeholder('status')}::text is null or ${projects.status} = ${sql.placeholder('status')})`;

const selectCardPage = (db: Database, filter?: SQL) =>
  selectCards(db)
    .where(
      and(
        filter,
        lt(projects.ordinal, sql.placeholder('before')),
        matchesStatus,
      ),
    )
    .orderBy(desc(projects.ordinal))
    .limit(sql.placeholder('limit'));

/** A search is not prepared: its plan uses the search indexes for a rare word, and stops at a full page for a common one. */
function definePageQuery(name: string, scope?: SQL) {
  const unfiltered = prepared(db => selectCardPage(db, scope).prepare(name));
  return (db: Database, words: string[]) =>
    words.length === 0
      ? unfiltered(db)
      : selectCardPage(db, and(scope, ...words.map(matchesWord)));
}

const getStaffPageQuery = definePageQuery('project_cards');
const getCustomerPageQuery = definePageQuery(
  'own_project_cards',
  sql`projects.id in (select project_id from project_customers where user_id = ${sql.placeholder('viewerId')})`,
);

export async function listProjects(
  { db }: Context,
  actor: Actor,
  query: Query<typeof projectRoutes.list>,
) {
  const getQuery = isStaff(actor) ? getStaffPageQuery : getCustomerPageQuery;
  const rows = await getQuery(db, query.q?.match(/\S+/g) ?? []).execute({
    ...viewerOf(actor),
    before: ordinalBefore(query.before),
    status: query.status ?? null,
    limit: query.limit + 1,
  });
  return toPage(rows, query.limit);
}

const oneCard = prepared(db =>
  selectCards(db)
    .where(
      and(eq(projects.id, sql.placeholder('id')), visibleToViewer(projects.id)),
    )
    .prepare('project_card'),
);

export async function readProject(
  { db }: Context,
  actor: Actor,
  id: string,
): Promise<Project> {
  const [row] = await oneCard(db).execute({ id, ...viewerOf(actor) });
  const { ordinal: _ordinal, ...project } = found(row);
  return project;
}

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
import { chatRooms } from '../chat/tables';
import { viewerOf, visibleToViewer } from './access';
import { pendingActions } from './pendingActions';
import { projects } from './tables';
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

// Spaces are dropped from what is searched, since Korean spacing varies: 래미안 퍼스티지, 래미안퍼스티지.
const hasEveryWord = sql`not exists (
  select from unnest(${sql.placeholder('words')}::text[]) word
  where strpos(
    lower(replace(concat_ws(E'\n', projects.name, projects.site_label, array_to_string(${cardColumns.customerNames}, E'\n')), ' ', '')),
    lower(word)) = 0)`;

const cardPage = (name: string, scope?: SQL) =>
  prepared(db =>
    selectCards(db)
      .where(
        and(
          scope,
          lt(projects.ordinal, sql.placeholder('before')),
          eq(
            projects.status,
            sql`coalesce(${sql.placeholder('status')}, ${projects.status})`,
          ),
          hasEveryWord,
        ),
      )
      .orderBy(desc(projects.ordinal))
      .limit(sql.placeholder('limit'))
      .prepare(name),
  );

const staffPage = cardPage('project_cards');
const customerPage = cardPage(
  'own_project_cards',
  sql`projects.id in (select project_id from project_customers where user_id = ${sql.placeholder('viewerId')})`,
);

export async function listProjects(
  { db }: Context,
  actor: Actor,
  query: Query<typeof projectRoutes.list>,
) {
  const rows = await (isStaff(actor) ? staffPage : customerPage)(db).execute({
    ...viewerOf(actor),
    before: ordinalBefore(query.before),
    status: query.status ?? null,
    words: query.q?.match(/\S+/g) ?? [],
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

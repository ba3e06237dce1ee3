import { isStaff } from '@meokjul/domain/accounts';
import { found } from '@meokjul/domain/errors';
import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { prepared } from '../../infrastructure/database/queries';
import { projects } from './tables';

type Viewer = Pick<Actor, 'id' | 'role'>;

/** `visibleTo` for a viewer given as SQL expressions. */
export const seesProject = (
  staff: unknown,
  userId: unknown,
  projectId: SQLWrapper | string,
) => sql<boolean>`(
  ${staff}::boolean or exists (
    select from project_customers member where member.project_id = ${projectId} and member.user_id = ${userId}
  ))`;

/** True where the viewer may see the project: staff always, customers their own. */
export const visibleTo = (viewer: Viewer, projectId: SQLWrapper | string) =>
  seesProject(isStaff(viewer), viewer.id, projectId);

/** `visibleTo` for a prepared query, which is then run with `viewerOf(actor)`. */
export const visibleToViewer = (projectId: SQLWrapper) =>
  seesProject(
    sql.placeholder('viewerIsStaff'),
    sql.placeholder('viewerId'),
    projectId,
  );

export const viewerOf = (viewer: Viewer) => ({
  viewerId: viewer.id,
  viewerIsStaff: isStaff(viewer),
});

const visibleRow = prepared(db =>
  db
    .select()
    .from(projects)
    .where(
      and(eq(projects.id, sql.placeholder('id')), visibleToViewer(projects.id)),
    )
    .prepare('visible_project'),
);

/** The project's row, or 404 where it does not exist or is not the viewer's to see. */
export async function requireProject(
  { db }: Context,
  viewer: Viewer,
  id: string,
) {
  const [project] = await visibleRow(db).execute({ id, ...viewerOf(viewer) });
  return found(project);
}

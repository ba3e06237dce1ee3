import {
  inboxKinds,
  type InboxItem,
  type inboxRoutes,
} from '@meokjul/domain/inbox';
import type { Query } from '@meokjul/domain/route';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { tally } from '../../infrastructure/database/tally';
import { users } from '../accounts/tables';
import { projects } from '../projects/tables';
import { readRequests } from '../quote-requests';
import { waitingMatters } from './waiting';

export async function countInbox(context: Context) {
  const waiting = waitingMatters(context);
  const groups = await context.db
    .select({ key: waiting.kind, count: count() })
    .from(waiting)
    .groupBy(waiting.kind);
  return tally(inboxKinds, groups);
}

function placeOf(cursor: string) {
  const [milliseconds, id] = cursor.split('_');
  return sql`(${new Date(Number(milliseconds)).toISOString()}, ${id})`;
}

export async function listInbox(
  context: Context,
  actor: Actor,
  query: Query<typeof inboxRoutes.list>,
) {
  const { before, limit } = query;
  const waiting = waitingMatters(context);
  const rows = await context.db
    .select({
      id: waiting.id,
      kind: waiting.kind,
      since: waiting.since,
      targetId: waiting.targetId,
      detail: waiting.detail,
      personName: users.displayName,
      project: { projectId: projects.id, projectName: projects.name },
    })
    .from(waiting)
    .innerJoin(users, eq(users.id, waiting.personId))
    .leftJoin(projects, eq(projects.id, waiting.projectId))
    .where(
      and(
        query.kind && eq(waiting.kind, query.kind),
        before
          ? sql`(${waiting.since}, ${waiting.id}) < ${placeOf(before)}`
          : undefined,
      ),
    )
    .orderBy(desc(waiting.since), desc(waiting.id))
    .limit(limit + 1);
  const requests = await readRequests(
    context,
    actor,
    rows.flatMap(({ id, kind }) => (kind === 'request' ? id : [])),
  );

  const last = rows.length > limit && rows[limit - 1];
  return {
    items: rows
      .slice(0, limit)
      .flatMap(({ id, kind, since, project, ...facts }): InboxItem[] => {
        if (kind === 'request') {
          return requests
            .filter(request => request.id === id)
            .map(request => ({ id, kind, since, request }));
        }
        return project ? [{ id, kind, since, ...project, ...facts }] : [];
      }),
    nextCursor: last ? `${Date.parse(last.since)}_${last.id}` : null,
  };
}

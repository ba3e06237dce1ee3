import { found } from '@meokjul/domain/errors';
import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { prepared } from '../../infrastructure/database/queries';
import { staffToTellIn, viewerOf, visibleToViewer } from '../projects';
import { chatRooms } from './tables';

// The fragments here are for queries on `chat_rooms`, and speak of the room in their row.
const projectId = sql`chat_rooms.project_id`;

/** The room `roomId`, where it is the viewer's to see. Run with `viewerOf(actor)`. */
export const isViewersRoom = and(
  eq(chatRooms.id, sql.placeholder('roomId')),
  visibleToViewer(projectId),
);

/** True where the row of `users` is one of the room's members: the project's customers and all staff. */
export const isMember = sql`(users.disabled_at is null and (
  users.role <> 'customer'
  or users.id = any(array(select user_id from project_customers where project_id = ${projectId}))))`;

/** A table of the `id` of each session in the JSON array `sessionIds` that is still open and belongs to a member. */
export const selectAuthorizedSessions = (
  sessionIds: SQLWrapper | string,
) => sql`(
  select sessions.id from sessions join users on users.id = sessions.user_id
  where sessions.id = any(array(select value::uuid from json_array_elements_text(${sessionIds}::json)))
    and ${isMember})`;

/** The distinct session ids, as a JSON array. */
export const serializeSessionIds = (actors: { sessionId: string }[]) =>
  JSON.stringify([...new Set(actors.map(actor => actor.sessionId))]);

/** A table of the `id` of each member whom the room notifies. An id may appear twice. */
export const followers = sql`(
  select users.id from project_customers join users on users.id = user_id
  where project_id = ${projectId} and users.disabled_at is null
  union all ${staffToTellIn(projectId)})`;

const viewersRoom = prepared(db =>
  db.select().from(chatRooms).where(isViewersRoom).prepare('viewers_room'),
);

/** The room's row, or 404 where it does not exist or is not the viewer's to see. */
export async function requireRoom(
  { db }: Context,
  viewer: Actor,
  roomId: string,
) {
  const [room] = await viewersRoom(db).execute({ roomId, ...viewerOf(viewer) });
  return found(room);
}

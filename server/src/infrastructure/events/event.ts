import type { ServerFrame } from '@meokjul/domain/socket';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { eventBatches } from './tables';

/** What one server process tells all of them, itself included. */
export type ServerEvent =
  | Extract<ServerFrame, { type: 'notification.new' | 'project.changed' }>
  | { type: 'requests.changed'; requesterId: string }
  | { type: 'portfolio.changed' }
  /** The user's sockets must sign in again: those of one sign-in, or all. */
  | { type: 'access.changed'; userId: string; sessionId?: string };

/** Says only that the tables are worth a look. Hints are not stored, so they can be lost. */
export type Hint =
  /** `origin` names the process that wrote, which needs no telling. */
  | { type: 'room.changed'; roomId: string; origin: string }
  /** The listener was away, and any hint may have been missed. */
  | { type: 'hints.missed' };

export const EVENT_CHANNEL = 'meokjul_events';
export const HINT_CHANNEL = 'meokjul_hints';

/** An expression that sends a hint, given as JSON, if and when its transaction commits. */
export const sendHint = (json: SQLWrapper | string) =>
  sql`pg_notify(${HINT_CHANNEL}, ${json})`;

export const recordEvents = (db: Database, events: ServerEvent[]) =>
  db.execute(sql`
    with batch as (
      insert into ${eventBatches} (events) values (${JSON.stringify(events)}) returning id
    )
    select pg_notify(${EVENT_CHANNEL}, id::text) from batch`);

import type { ServerFrame } from '@meokjul/domain/socket';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { eventBatches } from './tables';

/** What one server process tells all of them, itself included. */
export type ServerEvent =
  | Extract<ServerFrame, { type: 'notification.new' | 'project.changed' }>
  /** The user's sockets must sign in again: those of one sign-in, or all. */
  | { type: 'access.changed'; userId: string; sessionId?: string };

export const EVENT_CHANNEL = 'meokjul_events';

export const recordEvents = (db: Database, events: ServerEvent[]) =>
  db.execute(sql`
    with batch as (
      insert into ${eventBatches} (events) values (${JSON.stringify(events)}) returning id
    )
    select pg_notify(${EVENT_CHANNEL}, id::text) from batch`);

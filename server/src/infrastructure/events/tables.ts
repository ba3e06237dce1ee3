import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { moment, ordinal } from '../database/columns';

/** The events of one transaction, kept for a while so that a server that was cut off can catch up. */
export const eventBatches = pgTable(
  'event_batches',
  {
    id: ordinal().primaryKey(),
    events: jsonb().notNull(),
    createdAt: moment()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  table => [index().on(table.createdAt)],
);

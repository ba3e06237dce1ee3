import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  moment,
  ordinal,
  primaryId,
} from '../../infrastructure/database/columns';
import { users } from '../accounts/tables';
import { projects } from '../projects/tables';

export const workLogs = pgTable(
  'work_logs',
  {
    id: primaryId(),
    ordinal: ordinal(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    date: date().notNull(),
    summary: text().notNull(),
    weather: text(),
    workerCount: integer().notNull(),
    /** In the order shown. Kept on the row, so that a page of logs is one index scan. */
    photoIds: uuid().array().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    editedAt: moment(),
    createdAt: moment().notNull(),
  },
  table => [
    index().on(table.projectId, table.date, table.ordinal),
    check(
      'work_logs_worker_count',
      sql`${table.workerCount} between 0 and 999`,
    ),
  ],
);

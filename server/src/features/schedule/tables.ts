import { stageStatuses } from '@meokjul/domain/stages';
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
import { enumCheck, primaryId } from '../../infrastructure/database/columns';
import { projects } from '../projects/tables';

export const stages = pgTable(
  'stages',
  {
    id: primaryId(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    order: integer().notNull(),
    name: text().notNull(),
    plannedStart: date().notNull(),
    plannedEnd: date().notNull(),
    actualStart: date(),
    actualEnd: date(),
    status: text({ enum: stageStatuses }).notNull().default('not_started'),
    pct: integer().notNull().default(0),
  },
  table => [
    index().on(table.projectId, table.order),
    enumCheck('stages_status', table.status, stageStatuses),
    check('stages_pct', sql`${table.pct} between 0 and 100`),
    check(
      'stages_planned_dates',
      sql`${table.plannedStart} <= ${table.plannedEnd}`,
    ),
  ],
);

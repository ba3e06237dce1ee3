import { projectStatuses } from '@meokjul/domain/projects';
import { sql, type SQLWrapper } from 'drizzle-orm';
import {
  check,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  enumCheck,
  moment,
  ordinal,
  primaryId,
  squareMetres,
} from '../../infrastructure/database/columns';
import { createSearchIndex } from '../../infrastructure/database/search';
import { users } from '../accounts/tables';

/** The line break keeps a search word from matching across the two columns. */
export const joinNameAndSite = (
  table: Record<'name' | 'siteLabel', SQLWrapper>,
) => sql`${table.name} || chr(10) || ${table.siteLabel}`;

export const projects = pgTable(
  'projects',
  {
    id: primaryId(),
    ordinal: ordinal().unique(),
    name: text().notNull(),
    siteLabel: text().notNull(),
    areaM2: squareMetres().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    status: text({ enum: projectStatuses }).notNull().default('planning'),
    managerId: uuid().references(() => users.id),
    createdAt: moment().notNull(),
  },
  table => [
    enumCheck('projects_status', table.status, projectStatuses),
    check('projects_dates', sql`${table.startDate} <= ${table.endDate}`),
    createSearchIndex('projects_search', joinNameAndSite(table)),
  ],
);

const membership = (name: string) =>
  pgTable(
    name,
    {
      projectId: uuid()
        .notNull()
        .references(() => projects.id),
      userId: uuid()
        .notNull()
        .references(() => users.id),
      ordinal: ordinal(),
    },
    table => [
      primaryKey({ columns: [table.projectId, table.userId] }),
      index().on(table.userId),
    ],
  );

export const projectCustomers = membership('project_customers');

/** The assigned staff, who are notified. All staff can see every project. */
export const projectStaff = membership('project_staff');

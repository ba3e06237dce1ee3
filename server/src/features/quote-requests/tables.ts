import { spaceTypes } from '@meokjul/domain/portfolio';
import { requestStatuses } from '@meokjul/domain/quoteRequests';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  enumCheck,
  moment,
  ordinal,
  primaryId,
  squareMetres,
  won,
} from '../../infrastructure/database/columns';
import { users } from '../accounts/tables';
import { portfolioItems } from '../portfolio/tables';
import { projects } from '../projects/tables';

export const quoteRequests = pgTable(
  'quote_requests',
  {
    id: primaryId(),
    ordinal: ordinal().unique(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    spaceType: text({ enum: spaceTypes }).notNull(),
    areaM2: squareMetres().notNull(),
    region: text().notNull(),
    budgetMin: won().notNull(),
    budgetMax: won().notNull(),
    startMonth: text().notNull(),
    notes: text().notNull(),
    referenceFileIds: uuid().array().notNull(),
    portfolioItemId: uuid().references(() => portfolioItems.id, {
      onDelete: 'set null',
    }),
    status: text({ enum: requestStatuses }).notNull().default('received'),
    staffReply: text(),
    quotedAmount: won(),
    answeredAt: moment(),
    projectId: uuid().references(() => projects.id),
    createdAt: moment().notNull(),
  },
  table => [
    enumCheck('quote_requests_space_type', table.spaceType, spaceTypes),
    enumCheck('quote_requests_status', table.status, requestStatuses),
    check(
      'quote_requests_budget',
      sql`${table.budgetMin} between 0 and ${table.budgetMax}`,
    ),
    index().on(table.requesterId, table.ordinal),
    index().on(table.status, table.ordinal),
  ],
);

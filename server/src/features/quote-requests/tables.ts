import { spaceTypes } from '@meokjul/domain/portfolio';
import { requestStatuses } from '@meokjul/domain/quoteRequests';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  enumCheck,
  moment,
  ordinal,
  primaryId,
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
    areaM2: numeric({ precision: 7, scale: 2, mode: 'number' }).notNull(),
    region: text().notNull(),
    budgetMin: bigint({ mode: 'number' }).notNull(),
    budgetMax: bigint({ mode: 'number' }).notNull(),
    startMonth: text().notNull(),
    notes: text().notNull(),
    referenceFileIds: uuid().array().notNull(),
    portfolioItemId: uuid().references(() => portfolioItems.id, {
      onDelete: 'set null',
    }),
    status: text({ enum: requestStatuses }).notNull().default('received'),
    staffReply: text(),
    quotedAmount: bigint({ mode: 'number' }),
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

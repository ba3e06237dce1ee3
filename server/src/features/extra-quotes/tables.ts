import { quoteStatuses, type ExtraQuote } from '@meokjul/domain/extraQuotes';
import type { Firm } from '@meokjul/domain/firm';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  enumCheck,
  moment,
  primaryId,
  won,
} from '../../infrastructure/database/columns';
import { users } from '../accounts/tables';
import type { TrailEntry } from '../documents';
import { mediaFiles } from '../media/tables';
import { projects } from '../projects/tables';

/** The firm and the site as they were when the quote was issued. */
interface Particulars {
  firm: Omit<Firm, 'terms'>;
  project: { name: string; siteLabel: string };
}

/** A trigger lets a quote change in two ways only, once each: by its decision, and by its seal. */
export const extraQuotes = pgTable(
  'extra_quotes',
  {
    id: primaryId(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    number: integer().notNull(),
    reason: text().notNull(),
    lines: jsonb().$type<ExtraQuote['lines']>().notNull(),
    subtotal: won().notNull(),
    tax: won().notNull(),
    total: won().notNull(),
    addedDays: integer().notNull(),
    photoIds: uuid().array().notNull(),
    particulars: jsonb().$type<Particulars>().notNull(),
    status: text({ enum: quoteStatuses }).notNull().default('sent'),
    deciderId: uuid().references(() => users.id),
    deciderName: text(),
    decisionReason: text(),
    decidedAt: moment(),
    signatureFileId: uuid().references(() => mediaFiles.id),
    signedFileId: uuid().references(() => mediaFiles.id),
    /** The issue, and then the decision. */
    trail: jsonb().$type<TrailEntry[]>().notNull(),
    createdAt: moment().notNull(),
  },
  table => [
    unique('extra_quotes_number').on(table.projectId, table.number),
    index().on(table.deciderId),
    index('extra_quotes_unsealed')
      .on(table.id)
      .where(
        sql`${table.status} = 'approved' and ${table.signedFileId} is null`,
      ),
    enumCheck('extra_quotes_status', table.status, quoteStatuses),
    check(
      'extra_quotes_total',
      sql`${table.total} = ${table.subtotal} + ${table.tax}`,
    ),
    check(
      'extra_quotes_decision',
      sql`num_nulls(${table.deciderId}, ${table.deciderName}, ${table.decidedAt}) = case ${table.status} when 'sent' then 3 else 0 end`,
    ),
    check(
      'extra_quotes_signature',
      sql`(${table.status} = 'approved') = (${table.signatureFileId} is not null)`,
    ),
  ],
);
export type QuoteRow = typeof extraQuotes.$inferSelect;

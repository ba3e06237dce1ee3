import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';

/** One server serves one firm, so this holds at most one row. */
export const firmProfile = pgTable(
  'firm_profile',
  {
    sole: boolean().primaryKey().default(true),
    name: text().notNull(),
    representative: text().notNull(),
    businessNumber: text().notNull(),
    licenceNumber: text().notNull(),
    address: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    terms: text(),
  },
  table => [check('firm_profile_sole', sql`${table.sole}`)],
);

import type { VersionPolicy } from '@meokjul/domain/appVersion';
import { sql } from 'drizzle-orm';
import { boolean, check, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** At most one row. With none, every version is let in. */
export const appVersionPolicy = pgTable(
  'app_version_policy',
  {
    sole: boolean().primaryKey().default(true),
    minVersion: text().notNull(),
    recommendedVersion: text().notNull(),
    storeUrlKey: text().notNull(),
    storeUrls: jsonb().$type<VersionPolicy['storeUrls']>().notNull(),
  },
  table => [check('app_version_policy_sole', sql`${table.sole}`)],
);

import { languages, roles } from '@meokjul/domain/accounts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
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
import { createSearchIndex } from '../../infrastructure/database/search';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    role: text({ enum: roles }).notNull().default('customer'),
    displayName: text().notNull(),
    email: text().unique(),
    phone: text().unique(),
    title: text(),
    language: text({ enum: languages }).notNull(),
    passwordHash: text(),
    reminders: boolean().notNull().default(true),
    disabledAt: moment(),
    createdAt: moment().notNull(),
  },
  table => [
    enumCheck('users_role', table.role, roles),
    enumCheck('users_language', table.language, languages),
    index('users_staff')
      .on(table.id)
      .where(sql`${table.role} <> 'customer'`),
    createSearchIndex('users_search', table.displayName),
  ],
);

/** One sign-in: a family of refresh tokens, of which only the newest and its parent are good. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    newestHash: text().notNull(),
    parentHash: text(),
    expiresAt: moment().notNull(),
  },
  table => [index().on(table.userId)],
);

/** Every token that a family ever had, so that a spent one is recognised. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  table => [index().on(table.sessionId)],
);

export const codes = pgTable(
  'codes',
  {
    id: ordinal().primaryKey(),
    address: text().notNull(),
    purpose: text().notNull(),
    /** Null once the code is spent or replaced. */
    hash: text(),
    ip: text().notNull(),
    wrongGuesses: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  table => [
    index().on(table.address, table.createdAt),
    index().on(table.ip, table.createdAt),
  ],
);

/** Kept by address, account or not, so that a pause says nothing about who has one. */
export const passwordTries = pgTable('password_tries', {
  email: text().primaryKey(),
  count: integer().notNull(),
  lastAt: moment().notNull(),
});

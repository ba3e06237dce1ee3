import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** The first reply to each request that carried a `clientId`. */
export const firstReplies = pgTable(
  'first_replies',
  {
    userId: uuid().notNull(),
    path: text().notNull(),
    clientId: text().notNull(),
    reply: json(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.path, table.clientId] }),
  ],
);

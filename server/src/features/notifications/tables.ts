import type { Notification } from '@meokjul/domain/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  moment,
  ordinal,
  primaryId,
} from '../../infrastructure/database/columns';
import { users } from '../accounts/tables';
import { projects } from '../projects/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    ordinal: ordinal(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<Notification['type']>().notNull(),
    event: text().$type<Notification['event']>().notNull(),
    targetId: uuid().notNull(),
    projectId: uuid().references(() => projects.id),
    excerpt: text(),
    read: boolean().notNull().default(false),
    /** When it is due to go out by mail or SMS too. Null once that is settled. */
    remindAt: moment(),
    createdAt: moment().notNull(),
  },
  table => [
    index().on(table.userId, table.ordinal),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    index().on(table.targetId),
    index('notifications_to_remind')
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
  ],
);

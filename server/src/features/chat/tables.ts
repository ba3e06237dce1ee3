import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../../infrastructure/database/columns';
import { projects } from '../projects/tables';

export const chatRooms = pgTable('chat_rooms', {
  id: primaryId(),
  projectId: uuid()
    .notNull()
    .unique()
    .references(() => projects.id),
  externalChannelId: text().notNull(),
});

import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../../infrastructure/database/columns';
import { users } from '../accounts/tables';
import { mediaFiles } from '../media/tables';
import { projects } from '../projects/tables';

/** Whatever writes in a room updates this row first, so both counters follow commit order. */
export const chatRooms = pgTable('chat_rooms', {
  id: primaryId(),
  projectId: uuid()
    .notNull()
    .unique()
    .references(() => projects.id),
  externalChannelId: text().notNull(),
  lastSeq: integer().notNull().default(0),
  /** Counts the commits that moved read positions. */
  lastReadTurn: integer().notNull().default(0),
});

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().notNull().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => chatRooms.id),
    seq: integer().notNull(),
    clientId: text().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    text: text(),
    imageId: uuid().references(() => mediaFiles.id),
    createdAt: moment().notNull(),
  },
  table => [
    primaryKey({ columns: [table.roomId, table.seq] }),
    uniqueIndex('chat_messages_once').on(
      table.senderId,
      table.clientId,
      table.roomId,
    ),
    index('chat_messages_image')
      .on(table.imageId)
      .where(sql`${table.imageId} is not null`),
    check(
      'chat_messages_content',
      sql`${table.text} is not null or ${table.imageId} is not null`,
    ),
  ],
);

/** How far each member has read. */
export const chatReads = pgTable(
  'chat_reads',
  {
    roomId: uuid()
      .notNull()
      .references(() => chatRooms.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    seq: integer().notNull(),
    /** The room's `lastReadTurn` when this last moved. */
    turn: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.roomId, table.userId] })],
);

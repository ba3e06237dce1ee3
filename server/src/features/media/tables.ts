import { mediaKinds } from '@meokjul/domain/media';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  enumCheck,
  moment,
  ordinal,
  primaryId,
} from '../../infrastructure/database/columns';
import { users } from '../accounts/tables';
import { projects } from '../projects/tables';

const audiences = ['nobody', 'uploader', 'project', 'everyone'] as const;

export const mediaFiles = pgTable(
  'media_files',
  {
    id: primaryId(),
    ordinal: ordinal(),
    projectId: uuid().references(() => projects.id),
    kind: text({ enum: mediaKinds }).notNull(),
    /** A directory in the file store, with one file for each size. */
    storageKey: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    fileName: text().notNull(),
    width: integer(),
    height: integer(),
    revision: integer(),
    title: text(),
    /**
     * Who besides staff may fetch it, as set by the record that it belongs to.
     * Null until it is attached, when that is its uploader.
     */
    audience: text({ enum: audiences }),
    uploadedBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: moment().notNull(),
  },
  table => [
    enumCheck('media_files_kind', table.kind, mediaKinds),
    enumCheck('media_files_audience', table.audience, audiences),
    index().on(table.projectId, table.kind, table.ordinal),
    uniqueIndex('media_files_revision')
      .on(table.projectId, table.kind, table.title, table.revision)
      .where(sql`${table.revision} is not null`),
    index('media_files_unattached')
      .on(table.createdAt)
      .where(sql`${table.audience} is null`),
  ],
);
export type MediaRow = typeof mediaFiles.$inferSelect;

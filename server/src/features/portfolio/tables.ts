import { spaceTypes } from '@meokjul/domain/portfolio';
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
  squareMetres,
} from '../../infrastructure/database/columns';

export const portfolioItems = pgTable(
  'portfolio_items',
  {
    id: primaryId(),
    ordinal: ordinal().unique(),
    title: text().notNull(),
    spaceType: text({ enum: spaceTypes }).notNull(),
    areaM2: squareMetres().notNull(),
    durationDays: integer().notNull(),
    description: text().notNull(),
    photoIds: uuid().array().notNull(),
    published: boolean().notNull(),
    createdAt: moment().notNull(),
  },
  table => [
    enumCheck('portfolio_items_space_type', table.spaceType, spaceTypes),
    index().on(table.spaceType, table.ordinal),
  ],
);

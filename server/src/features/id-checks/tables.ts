import { idMethods, idResults } from '@meokjul/domain/contractStatus';
import type { IdFlag, IdReason } from '@meokjul/domain/idReasons';
import {
  doublePrecision,
  index,
  jsonb,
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
import { users } from '../accounts/tables';
import { ofContract } from '../contracts/tables';

const person = () => uuid().references(() => users.id);

/** A result outlives its image, so `fileId` is no foreign key. Nothing read from a card is stored. */
export const idChecks = pgTable(
  'id_checks',
  {
    id: primaryId(),
    ordinal: ordinal(),
    contractId: ofContract(),
    signerId: person().notNull(),
    fileId: uuid(),
    method: text({ enum: idMethods }).notNull(),
    result: text({ enum: idResults }).notNull(),
    score: doublePrecision().notNull().default(0),
    reasons: jsonb().$type<IdReason[]>().notNull().default([]),
    flags: jsonb().$type<IdFlag[]>().notNull().default([]),
    /** Erased with the image. */
    fingerprint: text(),
    reviewerId: person(),
    note: text(),
    checkedAt: moment(),
    createdAt: moment().notNull(),
  },
  table => [
    enumCheck('id_checks_method', table.method, idMethods),
    enumCheck('id_checks_result', table.result, idResults),
    index().on(table.contractId, table.ordinal),
    index().on(table.signerId, table.createdAt),
    index().on(table.fileId),
  ],
);
export type IdCheckRow = typeof idChecks.$inferSelect;

/** Each time that an admin was sent an ID image. A trigger refuses every update and delete. */
export const idCardViews = pgTable(
  'id_card_views',
  {
    id: primaryId(),
    contractId: ofContract(),
    fileId: uuid().notNull(),
    adminId: person().notNull(),
    at: moment().notNull(),
  },
  table => [index().on(table.contractId, table.at)],
);

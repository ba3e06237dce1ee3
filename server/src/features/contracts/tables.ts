import type { Contract } from '@meokjul/domain/contracts';
import {
  contractStatuses,
  reviewCauses,
  rewriteStatuses,
  trailActions,
  vatModes,
} from '@meokjul/domain/contractStatus';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  enumCheck,
  moment,
  ordinal,
  primaryId,
  won,
} from '../../infrastructure/database/columns';
import { users } from '../accounts/tables';
import { mediaFiles } from '../media/tables';
import { projects } from '../projects/tables';

const file = () => uuid().references(() => mediaFiles.id);

/** Triggers freeze what an issued contract says, and all of a signed one but its seal and its ID image. */
export const contracts = pgTable(
  'contracts',
  {
    id: primaryId(),
    ordinal: ordinal(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    /** In a draft, the number that it would have been issued under when it was saved. */
    version: integer().notNull(),
    previousId: uuid()
      .unique('contracts_previous')
      .references((): AnyPgColumn => contracts.id),
    status: text({ enum: contractStatuses }).notNull(),
    signerId: uuid()
      .notNull()
      .references(() => users.id),
    signerName: text().notNull(),
    particulars: jsonb().$type<Contract['particulars']>().notNull(),
    vat: text({ enum: vatModes }).notNull(),
    subtotal: won().notNull(),
    tax: won().notNull(),
    total: won().notNull(),
    instalments: jsonb().$type<Contract['instalments']>().notNull(),
    terms: text().notNull(),
    attachmentFileId: file(),
    documentFileId: file(),
    documentSha256: text('document_sha256'),
    idCheckId: uuid(),
    idCardFileId: uuid().references(() => mediaFiles.id, {
      onDelete: 'set null',
    }),
    idVerifiedAt: moment(),
    reviewCause: text({ enum: reviewCauses }),
    reviewSince: moment(),
    signatureFileId: file(),
    signedAt: moment(),
    signedFileId: file(),
    createdAt: moment().notNull(),
  },
  table => [
    enumCheck('contracts_status', table.status, contractStatuses),
    enumCheck('contracts_vat', table.vat, vatModes),
    enumCheck('contracts_review_cause', table.reviewCause, reviewCauses),
    check(
      'contracts_total',
      sql`${table.total} = ${table.subtotal} + ${table.tax}`,
    ),
    check(
      'contracts_document',
      sql`${table.status} in ('draft', 'superseded') or num_nulls(${table.documentFileId}, ${table.documentSha256}) = 0`,
    ),
    check(
      'contracts_signature',
      sql`(${table.status} = 'signed') = (num_nulls(${table.signedAt}, ${table.signatureFileId}, ${table.idCheckId}) = 0)`,
    ),
    index().on(table.projectId, table.ordinal),
    index().on(table.signerId),
    index().on(table.idCardFileId),
    uniqueIndex('contracts_version')
      .on(table.projectId, table.version)
      .where(sql`${table.status} <> 'draft'`),
    uniqueIndex('contracts_one_in_force')
      .on(table.projectId)
      .where(sql`${table.status} not in ('draft', 'superseded')`),
    index('contracts_in_review')
      .on(table.reviewSince)
      .where(sql`${table.reviewSince} is not null`),
  ],
);
export type ContractRow = typeof contracts.$inferSelect;

export const contractItems = pgTable(
  'contract_items',
  {
    id: primaryId(),
    contractId: uuid()
      .notNull()
      .references(() => contracts.id, { onDelete: 'cascade' }),
    place: integer().notNull(),
    label: text().notNull(),
    amount: won().notNull(),
    consentedAt: moment(),
  },
  table => [
    unique('contract_items_place').on(table.contractId, table.place),
    check('contract_items_amount', sql`${table.amount} >= 0`),
  ],
);

export const ofContract = () =>
  uuid()
    .notNull()
    .references(() => contracts.id);

/** The trail. A trigger refuses every update and delete. */
export const contractEvents = pgTable(
  'contract_events',
  {
    id: primaryId(),
    ordinal: ordinal(),
    contractId: ofContract(),
    action: text({ enum: trailActions }).notNull(),
    actorId: uuid().references(() => users.id),
    at: moment().notNull(),
    ip: text(),
    device: text(),
  },
  table => [index().on(table.contractId, table.ordinal)],
);

export const rewriteRequests = pgTable(
  'rewrite_requests',
  {
    id: primaryId(),
    ordinal: ordinal().unique(),
    contractId: ofContract(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    status: text({ enum: rewriteStatuses }).notNull().default('open'),
    /** What declining restores. */
    earlierStatus: text({ enum: contractStatuses }).notNull(),
    staffReply: text(),
    decidedAt: moment(),
    createdAt: moment().notNull(),
  },
  table => [
    enumCheck('rewrite_requests_status', table.status, rewriteStatuses),
    index().on(table.contractId, table.ordinal),
    uniqueIndex('rewrite_requests_open')
      .on(table.contractId)
      .where(sql`${table.status} = 'open'`),
  ],
);

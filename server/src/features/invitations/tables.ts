import { invitationStatuses } from '@meokjul/domain/invitations';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  enumCheck,
  moment,
  ordinal,
  primaryId,
} from '../../infrastructure/database/columns';
import { users } from '../accounts/tables';
import { projects } from '../projects/tables';

export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    ordinal: ordinal(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    address: text().notNull(),
    /** The account that gave the address up, so that deleting it erases this too. */
    formerHolderId: uuid().references(() => users.id),
    status: text({ enum: invitationStatuses }).notNull().default('open'),
    invitedBy: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: moment().notNull(),
    createdAt: moment().notNull(),
  },
  table => [
    enumCheck('invitations_status', table.status, invitationStatuses),
    index().on(table.projectId),
    index().on(table.address),
    index().on(table.formerHolderId),
  ],
);

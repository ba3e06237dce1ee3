import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../../infrastructure/database/columns';

export const sealCertificates = pgTable('seal_certificates', {
  /** A keyed hash of the firm's name, so that a new name or a new APP_SECRET gets a new certificate. */
  holder: text().primaryKey(),
  /** PKCS#12, encrypted, in base64. */
  encrypted: text().notNull(),
  createdAt: moment().notNull(),
});

import type { KeptDocument } from '@meokjul/domain/myAccount';
import { eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Database } from '../../infrastructure/database/connect';
import { contracts } from '../contracts/tables';
import { extraQuotes } from '../extra-quotes/tables';
import { mediaFiles } from '../media/tables';
import { projectCustomers, projects } from '../projects/tables';

type Kind = KeptDocument['kind'];

/** The sealed PDFs that a customer can no longer fetch once their account is gone. */
export function keptDocuments(
  db: Database,
  userId: string,
): Promise<KeptDocument[]> {
  const documents = unionAll(
    db
      .select({
        kind: sql<Kind>`'contract'`.as('document_kind'),
        number: contracts.version,
        fileId: contracts.signedFileId,
        signedAt: contracts.signedAt,
        projectId: contracts.projectId,
      })
      .from(contracts),
    db
      .select({
        kind: sql<Kind>`'quote'`.as('document_kind'),
        number: extraQuotes.number,
        fileId: extraQuotes.signedFileId,
        signedAt: extraQuotes.decidedAt,
        projectId: extraQuotes.projectId,
      })
      .from(extraQuotes),
  ).as('documents');
  return db
    .select({
      kind: documents.kind,
      number: documents.number,
      projectName: projects.name,
      fileId: mediaFiles.id,
      fileName: mediaFiles.fileName,
      signedAt: sql`${documents.signedAt}`.mapWith(contracts.signedAt),
    })
    .from(projectCustomers)
    .innerJoin(projects, eq(projects.id, projectCustomers.projectId))
    .innerJoin(documents, eq(documents.projectId, projects.id))
    .innerJoin(mediaFiles, eq(mediaFiles.id, documents.fileId))
    .where(eq(projectCustomers.userId, userId))
    .orderBy(projects.ordinal, documents.signedAt);
}

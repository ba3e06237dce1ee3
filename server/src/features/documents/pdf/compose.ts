import { readFile } from 'node:fs/promises';
import type { FieldCode } from '@meokjul/domain/errors';
import type { Paper } from '../paper';
import { typeset } from './typeset';

/** A thread's task: returns `paper` followed by the attachment's pages, or the attachment's error code. */
export default async function compose({
  paper,
  at,
  attachmentPath,
}: {
  paper: Paper;
  at: Date;
  attachmentPath?: string;
}) {
  const document = await typeset(paper, at);
  if (!attachmentPath) {
    return document;
  }
  // Imported lazily: most documents have no attachment, and @libpdf/core is slow to load.
  const { appendAttachment } = await import('./appendAttachment');
  return appendAttachment(document, await readFile(attachmentPath)).catch(
    (): FieldCode => 'attachment_unreadable',
  );
}

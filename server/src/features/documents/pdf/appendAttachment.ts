import { PDF, PdfNumber } from '@libpdf/core';
import type { FieldCode } from '@meokjul/domain/errors';
import { insertPages } from './insertPages';

// What decides how pages look. Scripts, bookmarks, embedded files and the like are left behind.
const KEPT_IN_CATALOG = [
  'Type',
  'Version',
  'Pages',
  'AcroForm',
  'OCProperties',
  'OutputIntents',
];
const READ_ONLY = 1;

/** Stops a PDF from changing as it is read. A form is locked rather than flattened, which can erase its values. */
function makeInert(pdf: PDF) {
  const catalog = pdf.getCatalog();
  for (const [{ value: key }] of [...catalog]) {
    if (!KEPT_IN_CATALOG.includes(key)) {
      catalog.delete(key);
    }
  }
  catalog.getDict('AcroForm', ref => pdf.getObject(ref))?.delete('XFA');
  pdf.getPages().forEach(page => page.dict.delete('AA'));
  for (const field of pdf.getForm()?.getFields() ?? []) {
    field.getDict().delete('AA');
    if (!field.isReadOnly()) {
      field.getDict().set('Ff', PdfNumber.of(field.flags + READ_ONLY));
    }
  }
}

/** Inserts `document`'s pages at the start of `attachment`, since a page copied out of it loses its form values and layers. */
export async function appendAttachment(
  document: Uint8Array,
  attachment: Uint8Array,
): Promise<Uint8Array | FieldCode> {
  const pdf = await PDF.load(attachment);
  if (pdf.isEncrypted) {
    return 'attachment_encrypted';
  }
  if (
    pdf
      .getForm()
      ?.getSignatureFields()
      .some(field => field.isSigned())
  ) {
    return 'attachment_signed';
  }
  if (pdf.getPageCount() === 0) {
    return 'attachment_unreadable';
  }
  makeInert(pdf);
  const front = await insertPages(pdf, document, 0);
  pdf.setMetadata({
    ...front.getMetadata(),
    author: '',
    subject: '',
    keywords: [],
  });
  pdf.upgradeVersion(front.version);
  return pdf.save();
}

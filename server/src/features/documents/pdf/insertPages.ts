import { PDF, PdfNumber } from '@libpdf/core';

/** Puts every page of one of our own PDFs into another PDF, and gives the first as loaded. */
export async function insertPages(
  target: PDF,
  bytes: Uint8Array,
  insertAt: number,
) {
  const source = await PDF.load(bytes);
  const pages = await target.copyPagesFrom(
    source,
    [...source.getPages().keys()],
    { insertAt },
  );
  // Left unsaid, these would be inherited from the other PDF's page tree.
  for (const { dict } of pages) {
    const size = dict.get('MediaBox');
    dict.set('Rotate', PdfNumber.of(0));
    if (size) {
      dict.set('CropBox', size);
    }
  }
  return source;
}

import { PDF, type PdfDict } from '@libpdf/core';

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

/**
 * Moves onto each page what it inherits from the page tree. Inserting flattens the tree, which would otherwise
 * strip pages of their fonts and size, and give new pages the old ones' rotation.
 */
function settleInheritance(pdf: PDF) {
  const parentOf = (node: PdfDict) =>
    node.getDict('Parent', ref => pdf.getObject(ref));
  const branches = pdf.getPages().flatMap(({ dict: page }) => {
    const ancestors: PdfDict[] = [];
    for (
      let node = parentOf(page);
      node && !ancestors.includes(node);
      node = parentOf(node)
    ) {
      ancestors.push(node);
    }
    for (const key of INHERITED) {
      const value = [page, ...ancestors].find(node => node.has(key))?.get(key);
      if (value) {
        page.set(key, value);
      }
    }
    return ancestors;
  });
  for (const branch of new Set(branches)) {
    INHERITED.forEach(key => branch.delete(key));
  }
}

/** Puts every page of one of our own PDFs into another PDF, and gives ours as loaded. */
export async function insertPages(
  target: PDF,
  bytes: Uint8Array,
  insertAt: number,
) {
  const source = await PDF.load(bytes);
  settleInheritance(target);
  await target.copyPagesFrom(source, [...source.getPages().keys()], {
    insertAt,
  });
  return source;
}

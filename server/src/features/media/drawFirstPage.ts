import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';

/** How far into a file readers look for the PDF header. */
const HEADER_WINDOW = 1024;

async function draw(library: PDFiumLibrary, bytes: Buffer, longEdge: number) {
  const page = (await library.loadDocument(bytes)).getPage(0);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longEdge / Math.max(originalWidth, originalHeight);
  if (!Number.isFinite(scale)) {
    throw new Error('The document has no first page');
  }
  const { data, width, height } = await page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    render: 'bitmap',
    renderFormFields: true,
  });
  return { data, width, height };
}

/** RGBA pixels of a PDF's first page, or why there are none. It blocks for seconds, so it runs on a thread. */
export default async function drawFirstPage({
  path,
  longEdge,
}: {
  path: string;
  longEdge: number;
}) {
  const bytes = await readFile(path);
  // An instance for each file, dropped whole afterwards: its memory never shrinks, and a bad file can wreck it.
  const library = await PDFiumLibrary.init();
  return draw(library, bytes, longEdge).catch((error: Error) => {
    if (/password|security/i.test(error.message)) {
      return 'locked' as const;
    }
    return bytes.subarray(0, HEADER_WINDOW).includes('%PDF-')
      ? ('damaged' as const)
      : ('other' as const);
  });
}

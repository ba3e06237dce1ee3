import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Paper } from '../paper';
import { setBlocks } from './blocks';
import { bytesOf, faces } from './fonts';
import { BOTTOM, LEFT, openSheet, WIDTH } from './sheet';
import { drawLine, inks, leadingOf, wrap } from './type';

const footer = { size: 7.5, color: inks.subtle };
const NUMBER_WIDTH = 60;

function setFooters(pdf: PDFKit.PDFDocument, reference: string) {
  const { count } = pdf.bufferedPageRange();
  const lines = wrap(
    reference.replace(/\s+/g, ' '),
    WIDTH - NUMBER_WIDTH,
    footer,
  );
  const box = { x: LEFT, y: BOTTOM + 24, width: WIDTH };
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    lines.forEach((line, place) =>
      drawLine(
        pdf,
        line,
        { ...box, y: box.y + place * leadingOf(footer) },
        footer,
      ),
    );
    drawLine(pdf, `${page + 1} / ${count}`, box, { ...footer, align: 'right' });
  }
}

/** Sets a paper on A4. `at` becomes the file's creation date. */
export function typeset({ title, reference, blocks }: Paper, at: Date) {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    pdfVersion: '1.7',
    lang: 'ko-KR',
    info: { Title: title, Creator: 'Meokjul', CreationDate: at },
  });
  for (const [face, url] of Object.entries(faces)) {
    pdf.registerFont(face, bytesOf(url));
  }
  const sheet = openSheet(pdf);
  sheet.text(title, { size: 21, bold: true, align: 'center' });
  sheet.skip(20);
  setBlocks(sheet, blocks);
  setFooters(pdf, reference);
  pdf.end();
  return buffer(pdf);
}

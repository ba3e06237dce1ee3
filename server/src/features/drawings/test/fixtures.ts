import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A PDF of two landscape pages, the first of them red all over. */
export function planPdf({ rotate = 0, ...options } = {}) {
  const pen = new PDFDocument({ size: [800, 600], ...options });
  pen.page.dictionary.data.Rotate = rotate;
  pen.rect(0, 0, 800, 600).fill('red').addPage().end();
  return buffer(pen);
}

export const uploadPlan = (
  { staff, project },
  bytes: Uint8Array,
  fileName: string,
  fields = {},
) =>
  staff.upload(
    bytes,
    { kind: 'floor_plan', projectId: project.id, ...fields },
    fileName,
  );

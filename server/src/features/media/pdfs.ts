import { Refusal } from '@meokjul/domain/errors';
import { imageEdge, type ImageSize } from '@meokjul/domain/media';
import type { Context } from '../../infrastructure/context';
import type drawFirstPage from './drawFirstPage';
import { pixelsToJpeg } from './images';

const refusals = {
  locked: 'pdf_needs_password',
  damaged: 'file_damaged',
  other: 'pdf_required',
} as const;

/** A PDF's first page as a JPEG. A PDF is whatever pdfium opens; anything else is refused with its reason. */
export async function firstPageJpeg(
  { threads }: Context,
  path: string,
  size: ImageSize,
) {
  const page = await threads
    .run<typeof drawFirstPage>(new URL('./drawFirstPage.ts', import.meta.url), {
      path,
      longEdge: imageEdge[size],
    })
    .catch((error: Error) => {
      throw error.name === 'AbortError'
        ? new Refusal('pdf_too_complex')
        : error;
    });
  if (typeof page === 'string') {
    throw new Refusal(refusals[page]);
  }
  return pixelsToJpeg(page, size);
}

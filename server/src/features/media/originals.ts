import { createReadStream } from 'node:fs';
import { Refusal, type ErrorCode } from '@meokjul/domain/errors';
import { MAX_DOCUMENT_BYTES, PDF_MIME } from '@meokjul/domain/media';
import type { Context } from '../../infrastructure/context';
import { inspectImage, toJpeg } from './images';
import type { Content, KindRule, KindRules, Received } from './kinds';
import { firstPageJpeg } from './pdfs';

const limit = { bytes: MAX_DOCUMENT_BYTES, refusal: 'file_too_large' } as const;

/** Each chunk is flushed to disk by itself, so the default of 64 KiB would be slow. */
const COPY_CHUNK_BYTES = 512 * 1024;

/** Opens the file only once it is read, so that an upload which fails before then leaves nothing open. */
async function* readLazily(path: string) {
  yield* createReadStream(path, { highWaterMark: COPY_CHUNK_BYTES });
}

async function keepPdf(
  context: Context,
  { spool, ...metadata }: Received,
): Promise<Content> {
  const path = await spool.getPath();
  const thumb = await firstPageJpeg(context, path, 'thumb');
  return {
    ...metadata,
    mime: PDF_MIME,
    sizes: { full: readLazily(path), thumb: thumb.data },
  };
}

async function keepImage({ spool, ...metadata }: Received): Promise<Content> {
  const path = await spool.getPath();
  const { format, autoOrient } = await inspectImage(path);
  if (format !== 'jpeg' && format !== 'png') {
    throw new Refusal('pdf_or_image_required');
  }
  const thumb = await toJpeg(path, 'thumb');
  return {
    ...metadata,
    ...autoOrient,
    mime: `image/${format}`,
    sizes: { full: readLazily(path), thumb: thumb.data },
  };
}

const on =
  <Result>(code: ErrorCode, instead: () => Result) =>
  (error: unknown) => {
    if (error instanceof Refusal && error.code === code) {
      return instead();
    }
    throw error;
  };

/** A PDF, JPEG or PNG that is kept byte for byte, under its own name. */
export const originalRule = {
  limit,
  prepare: (context, received) =>
    keepImage(received)
      .catch(on('image_type_unsupported', () => keepPdf(context, received)))
      .catch(
        on('pdf_required', () =>
          Promise.reject(new Refusal('pdf_or_image_required')),
        ),
      ),
} satisfies Partial<KindRule>;

export const documentKinds: KindRules = {
  document: { uploaders: 'staff', inProject: true, limit, prepare: keepPdf },
};

/** A PDF that the server made, ready for `withNewFile`. */
export const pdfContent = (bytes: Uint8Array, fileName: string): Content => ({
  mime: PDF_MIME,
  fileName,
  sizeBytes: bytes.length,
  sizes: { full: bytes },
});

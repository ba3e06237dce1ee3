import { Readable } from 'node:stream';
import { PDF_MIME, type ImageSize } from '@meokjul/domain/media';
import type { Context } from '../../infrastructure/context';
import { toJpeg } from './images';
import { firstPageJpeg } from './pdfs';
import { cacheSize, keyOf } from './store';
import type { MediaRow } from './tables';

/** By key, so that concurrent requests for one size decode the file once. */
const pendingSizes = new Map<string, Promise<Buffer>>();

async function generateSize(context: Context, file: MediaRow, size: ImageSize) {
  const path = context.files.pathOf(keyOf(file));
  const { data } = await (file.mime === PDF_MIME
    ? firstPageJpeg(context, path, size)
    : toJpeg(path, size));
  await cacheSize(context, keyOf(file, size), data);
  return data;
}

/** A smaller size that the upload did not make is made when first asked for. */
export function readSize(context: Context, file: MediaRow, size: ImageSize) {
  const key = keyOf(file, size);
  return context.files.read(key).catch(async error => {
    if (error.code !== 'ENOENT' || size === 'full') {
      throw error;
    }
    const pendingSize =
      pendingSizes.get(key) ??
      generateSize(context, file, size).finally(() => pendingSizes.delete(key));
    pendingSizes.set(key, pendingSize);
    const jpeg = await pendingSize;
    return { stream: Readable.from(jpeg), size: jpeg.length };
  });
}

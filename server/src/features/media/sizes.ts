import { PDF_MIME, type ImageSize } from '@meokjul/domain/media';
import type { Context } from '../../infrastructure/context';
import { toJpeg } from './images';
import { firstPageJpeg } from './pdfs';
import { keyOf } from './store';
import type { MediaRow } from './tables';

/** By key, so that a family opening one drawing together has it decoded once. */
const pendingWrites = new Map<string, Promise<void>>();

async function makeSize(context: Context, file: MediaRow, size: ImageSize) {
  const path = context.files.pathOf(keyOf(file));
  const { data } = await (file.mime === PDF_MIME
    ? firstPageJpeg(context, path, size)
    : toJpeg(path, size));
  await context.files.writeDerived(keyOf(file, size), data);
}

/** A smaller size that the upload did not make is made when first asked for. */
export function readSize(context: Context, file: MediaRow, size: ImageSize) {
  const key = keyOf(file, size);
  return context.files.read(key).catch(async error => {
    if (error.code !== 'ENOENT' || size === 'full') {
      throw error;
    }
    if (!pendingWrites.has(key)) {
      pendingWrites.set(
        key,
        makeSize(context, file, size).finally(() => pendingWrites.delete(key)),
      );
    }
    await pendingWrites.get(key);
    return context.files.read(key);
  });
}

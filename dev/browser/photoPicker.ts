import { imageEdge, MAX_IMAGE_PIXELS } from '@meokjul/domain/media';
import type { PhotoPicker } from '../../src/infrastructure/pickers/photoPicker';
import { chooseFiles, toLocalFile } from './chooseFiles';
import { pretence } from './device';

/** Shrinks as a phone's picker does. Like one, it passes on untouched what it cannot decode. */
async function shrink(file: File): Promise<Blob> {
  const image = await createImageBitmap(file).catch(() => null);
  const scale = image
    ? imageEdge.full / Math.max(image.width, image.height)
    : 1;
  if (!image || scale >= 1 || image.width * image.height > MAX_IMAGE_PIXELS) {
    return file;
  }
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

export const browserPhotoPicker: PhotoPicker = {
  async pick(source, limit) {
    if (pretence.has('deny', source)) {
      return { outcome: 'denied' };
    }
    const chosen = (await chooseFiles('image/*,.heic', limit > 1)).slice(
      0,
      limit,
    );
    const files = await Promise.all(
      chosen.map(async file => toLocalFile(await shrink(file), file.name)),
    );
    return files.length > 0
      ? { outcome: 'picked', files }
      : { outcome: 'cancelled' };
  },
};

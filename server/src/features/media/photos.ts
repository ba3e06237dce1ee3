import { MAX_IMAGE_BYTES } from '@meokjul/domain/media';
import { asJpegName } from './fileNames';
import { readableImage, toJpeg } from './images';
import type { KindRule, KindRules } from './kinds';

export const photoRule = {
  limit: { bytes: MAX_IMAGE_BYTES, refusal: 'image_too_large' },
  async prepare(context, { path, fileName }) {
    const source = await readableImage(context, path);
    const [full, thumb] = await Promise.all([
      toJpeg(source, 'full'),
      toJpeg(source, 'thumb'),
    ]);
    return {
      mime: 'image/jpeg',
      fileName: asJpegName(fileName),
      sizeBytes: full.info.size,
      width: full.info.width,
      height: full.info.height,
      sizes: { full: full.data, thumb: thumb.data },
    };
  },
} satisfies Partial<KindRule>;

export const photoKinds: KindRules = {
  site_photo: { ...photoRule, uploaders: 'staff', inProject: true },
  chat_image: { ...photoRule, uploaders: 'user', inProject: true },
  reference: { ...photoRule, uploaders: 'user', inProject: false },
  portfolio: { ...photoRule, uploaders: 'staff', inProject: false },
};

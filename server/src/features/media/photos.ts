import { readFile } from 'node:fs/promises';
import { imageEdge, MAX_IMAGE_BYTES } from '@meokjul/domain/media';
import { bareJpeg } from './bareJpeg';
import { asJpegName } from './fileNames';
import { inspectImage, isSrgb, readableImage, toJpeg } from './images';
import type { Content, KindRule, KindRules, Received } from './kinds';

/** A heavier photo is worth compressing again, for those who download it. */
const MOST_BYTES_AS_SENT = 3_000_000;

/** Any photo that we take, decoded and written afresh. */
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

/** A JPEG that is already small, upright and sRGB keeps its pixels, and loses all else. */
async function asSent({
  path,
  sizeBytes,
  fileName,
}: Received): Promise<Content | undefined> {
  const [{ width, height, orientation = 1, channels, icc }, full] =
    await Promise.all([
      inspectImage(path),
      sizeBytes <= MOST_BYTES_AS_SENT && readFile(path).then(bareJpeg),
    ]);
  if (
    !full ||
    Math.max(width, height) > imageEdge.full ||
    orientation !== 1 ||
    channels !== 3 ||
    (icc && !(await isSrgb(icc)))
  ) {
    return undefined;
  }
  return {
    mime: 'image/jpeg',
    fileName: asJpegName(fileName),
    sizeBytes: full.length,
    width,
    height,
    // Making the thumbnail decodes the whole picture, and so refuses a damaged one.
    sizes: { full, thumb: toJpeg(full, 'thumb').then(({ data }) => data) },
  };
}

const shownPhoto = {
  ...photoRule,
  prepare: async (context, received) =>
    (await asSent(received)) ?? photoRule.prepare(context, received),
} satisfies Partial<KindRule>;

export const photoKinds: KindRules = {
  site_photo: { ...shownPhoto, uploaders: 'staff', inProject: true },
  chat_image: { ...shownPhoto, uploaders: 'user', inProject: true },
  reference: { ...shownPhoto, uploaders: 'user', inProject: false },
  portfolio: { ...shownPhoto, uploaders: 'staff', inProject: false },
};

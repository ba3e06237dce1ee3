import { imageEdge, MAX_IMAGE_BYTES } from '@meokjul/domain/media';
import { asJpegName } from './fileNames';
import { inspectImage, isSrgb, prepareDecoding, toJpeg } from './images';
import type { Content, KindRule, KindRules, Received } from './kinds';
import { hasJpegSignature, stripJpegMetadata } from './stripJpegMetadata';

/** A heavier photo is worth compressing again, for those who download it. */
const MAX_PASSTHROUGH_BYTES = 3_000_000;

/** Any photo that we take, decoded and written afresh. */
export const photoRule = {
  limit: { bytes: MAX_IMAGE_BYTES, refusal: 'image_too_large' },
  async prepare(context, { spool, fileName }) {
    const { source, options } = await prepareDecoding(
      context,
      await spool.getPath(),
    );
    const [full, thumb] = await Promise.all([
      toJpeg(source, 'full', options),
      toJpeg(source, 'thumb', options),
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

/**
 * The fast path, for an sRGB JPEG that is already small enough. An upright one keeps its pixels
 * and loses its metadata. Returns undefined for any other file.
 */
async function prepareResizedJpeg({
  spool,
  sizeBytes,
  fileName,
}: Received): Promise<Content | undefined> {
  const bytes = sizeBytes <= MAX_PASSTHROUGH_BYTES && (await spool.read());
  if (!bytes || !hasJpegSignature(bytes)) {
    return undefined;
  }
  const options = { ignoreIcc: true, limitInputPixels: imageEdge.full ** 2 };
  // Making the thumbnail decodes the whole picture, and so refuses a damaged one. It takes longest, so it starts first.
  const pendingThumbnail = toJpeg(bytes, 'thumb', options).then(
    ({ data }) => data,
  );
  // It is never awaited if the checks below fail.
  pendingThumbnail.catch(() => {});

  const {
    width,
    height,
    orientation = 1,
    channels,
    icc,
    isProgressive,
  } = await inspectImage(bytes);
  if (
    Math.max(width, height) > imageEdge.full ||
    channels !== 3 ||
    (icc && !(await isSrgb(icc)))
  ) {
    return undefined;
  }
  const stripped =
    orientation === 1 && !isProgressive && stripJpegMetadata(bytes);
  const { data, info } = stripped
    ? { data: stripped, info: { width, height } }
    : await toJpeg(bytes, 'full', options);
  return {
    mime: 'image/jpeg',
    fileName: asJpegName(fileName),
    sizeBytes: data.length,
    width: info.width,
    height: info.height,
    sizes: { full: data },
    pendingThumbnail,
  };
}

const passthroughRule = {
  ...photoRule,
  prepare: async (context, received) =>
    (await prepareResizedJpeg(received)) ??
    photoRule.prepare(context, received),
} satisfies Partial<KindRule>;

export const photoKinds: KindRules = {
  site_photo: { ...passthroughRule, uploaders: 'staff', inProject: true },
  chat_image: { ...passthroughRule, uploaders: 'user', inProject: true },
  reference: { ...passthroughRule, uploaders: 'user', inProject: false },
  portfolio: { ...passthroughRule, uploaders: 'staff', inProject: false },
};

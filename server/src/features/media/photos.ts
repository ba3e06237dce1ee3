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

/** A JPEG that is already small, upright and sRGB keeps its pixels, and loses all else. */
async function preparePassthrough({
  spool,
  sizeBytes,
  fileName,
}: Received): Promise<Content | undefined> {
  const bytes = sizeBytes <= MAX_PASSTHROUGH_BYTES && (await spool.read());
  if (!bytes || !hasJpegSignature(bytes)) {
    return undefined;
  }
  const {
    width,
    height,
    orientation = 1,
    channels,
    icc,
    isProgressive,
  } = await inspectImage(bytes);
  if (
    isProgressive ||
    Math.max(width, height) > imageEdge.full ||
    orientation !== 1 ||
    channels !== 3 ||
    (icc && !(await isSrgb(icc)))
  ) {
    return undefined;
  }
  // Making the thumbnail decodes the whole picture, and so refuses a damaged one. It takes longest, so it starts first.
  const pendingThumbnail = toJpeg(bytes, 'thumb', { ignoreIcc: true }).then(
    ({ data }) => data,
  );
  const full = stripJpegMetadata(bytes);
  if (!full) {
    await pendingThumbnail;
    return undefined;
  }
  return {
    mime: 'image/jpeg',
    fileName: asJpegName(fileName),
    sizeBytes: full.length,
    width,
    height,
    sizes: { full },
    pendingThumbnail,
  };
}

const passthroughRule = {
  ...photoRule,
  prepare: async (context, received) =>
    (await preparePassthrough(received)) ??
    photoRule.prepare(context, received),
} satisfies Partial<KindRule>;

export const photoKinds: KindRules = {
  site_photo: { ...passthroughRule, uploaders: 'staff', inProject: true },
  chat_image: { ...passthroughRule, uploaders: 'user', inProject: true },
  reference: { ...passthroughRule, uploaders: 'user', inProject: false },
  portfolio: { ...passthroughRule, uploaders: 'staff', inProject: false },
};

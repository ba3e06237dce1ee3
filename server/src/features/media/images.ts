import { crc32, deflateSync } from 'node:zlib';
import { Refusal } from '@meokjul/domain/errors';
import {
  imageEdge,
  MAX_IMAGE_PIXELS,
  type ImageSize,
} from '@meokjul/domain/media';
import sharp, {
  type JpegOptions,
  type Metadata,
  type Sharp,
  type SharpOptions,
} from 'sharp';
import type { Context } from '../../infrastructure/context';
import type decodeHeic from './decodeHeic';

// Uploads are read as files unless they begin as a JPEG, so the formats that we do not take never reach their parser.
sharp.block({
  operation: ['Svg', 'Tiff', 'Nsgif', 'Vips'].map(
    format => `VipsForeignLoad${format}File`,
  ),
});
// Each file is read once, and the cache would hold deleted ones open.
sharp.cache(false);

/** A path, or encoded bytes. */
type Source = string | Uint8Array;

type DecodeOptions = Pick<SharpOptions, 'ignoreIcc' | 'limitInputPixels'>;

/** Decoded RGBA. */
interface Pixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

const openPixels = ({ data, width, height }: Pixels) =>
  sharp(data, { raw: { width, height, channels: 4 } });

// The default, 'warning', refuses ordinary Samsung photos; 'none' would accept half a file.
const open = (source: Source, options?: DecodeOptions) =>
  sharp(source, { failOn: 'error', autoOrient: true, ...options });

const damaged = (): never => {
  throw new Refusal('file_damaged');
};

/** What the bytes say they are, refusing what is no image of ours or too large to decode. */
export async function inspectImage(source: Source): Promise<Metadata> {
  const metadata = await sharp(source, {
    failOn: 'error',
    limitInputPixels: false,
  })
    .metadata()
    .catch((error: Error) => {
      throw new Refusal(
        /unsupported image format/.test(error.message)
          ? 'image_type_unsupported'
          : 'file_damaged',
      );
    });
  if (
    !['jpeg', 'png', 'webp'].includes(metadata.format) &&
    metadata.compression !== 'hevc'
  ) {
    throw new Refusal('image_type_unsupported');
  }
  if (metadata.width * metadata.height > MAX_IMAGE_PIXELS) {
    throw new Refusal('image_too_many_pixels');
  }
  return metadata;
}

const PNG_HEADER_BYTES = 33;

/** Tags a PNG with a colour profile. sharp can convert from one, but cannot assign one to raw pixels. */
function withProfile(png: Buffer, profile: Buffer) {
  const body = Buffer.concat([
    Buffer.from('iCCPicc\0\0'),
    deflateSync(profile),
  ]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    chunk,
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

const swatches: Pixels = {
  data: Buffer.from('c83c28ff3cb45aff3246c8ff1e1e1eff', 'hex'),
  width: 4,
  height: 1,
};
const RECENT_PROFILES = 8;
let provedSrgb: Buffer[] = [];

/** Whether colours mean the same without this profile. Names do not tell: Display P3's often holds "sRGB". */
export async function isSrgb(profile: Buffer) {
  if (provedSrgb.some(proved => proved.equals(profile))) {
    return true;
  }
  const png = await openPixels(swatches).png().toBuffer();
  const tagged = open(withProfile(png, profile));
  // A PNG's reader drops an irregular profile, which would then seem to change nothing.
  if (!(await tagged.metadata()).icc) {
    return false;
  }
  const converted = await tagged.raw().toBuffer();
  const same = converted.every(
    (level, place) => Math.abs(level - (swatches.data[place] ?? 0)) <= 2,
  );
  if (same) {
    provedSrgb = [profile, ...provedSrgb].slice(0, RECENT_PROFILES);
  }
  return same;
}

/** Returns what `toJpeg` needs to decode the file at `path`. sharp reads a HEIC's metadata, but not its pixels. */
export async function prepareDecoding(
  { threads }: Context,
  path: string,
): Promise<{ source: Source; options?: DecodeOptions }> {
  const { format, icc, channels } = await inspectImage(path);
  if (format !== 'heif') {
    // Converting from sRGB to sRGB would take a quarter of the time.
    const ignoreIcc =
      icc !== undefined && channels === 3 && (await isSrgb(icc));
    return { source: path, options: { ignoreIcc } };
  }
  const pixels = await threads
    .run<typeof decodeHeic>(new URL('./decodeHeic.ts', import.meta.url), path)
    .catch(damaged);
  const png = await openPixels(pixels).png({ compressionLevel: 0 }).toBuffer();
  return { source: icc ? withProfile(png, icc) : png };
}

const compression: Record<ImageSize, JpegOptions> = {
  tile: { quality: 65, mozjpeg: true },
  thumb: { quality: 72 },
  preview: { quality: 80 },
  large: { quality: 88 },
  full: { quality: 85 },
};

const encode = (image: Sharp, size: ImageSize) =>
  image
    .resize({
      width: imageEdge[size],
      height: imageEdge[size],
      fit: size === 'tile' ? 'cover' : 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg(compression[size])
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);

/** Upright, in sRGB, on white, no larger than the size, and with no metadata. */
export const toJpeg = (
  source: Source,
  size: ImageSize,
  options?: DecodeOptions,
) => encode(open(source, options), size);

export const pixelsToJpeg = (pixels: Pixels, size: ImageSize) =>
  encode(openPixels(pixels), size);

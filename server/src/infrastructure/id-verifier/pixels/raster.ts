import sharp from 'sharp';
import {
  distance,
  perspectiveMatrix,
  quadOfBar,
  quadOfBox,
  type Bar,
  type Quad,
} from './geometry';
import { clamp } from './statistics';

/** Red, green and blue bytes, row by row. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
}

export type Colour = [red: number, green: number, blue: number];

const LONGEST_EDGE = 2560;

export async function decodePhoto(image: Uint8Array): Promise<Raster> {
  const { data, info } = await sharp(image, {
    failOn: 'error',
    autoOrient: true,
  })
    .resize(LONGEST_EDGE, LONGEST_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export const encoderOf = ({ data, width, height }: Raster) =>
  sharp(data, { raw: { width, height, channels: 3 } });

export const frameOf = ({ width, height }: Raster) =>
  quadOfBox({ left: 0, top: 0, right: width, bottom: height });

export function colourAt(
  { data, width }: Raster,
  x: number,
  y: number,
): Colour {
  const at = (y * width + x) * 3;
  return [data[at]!, data[at + 1]!, data[at + 2]!];
}

const brightnessOf = ([red, green, blue]: Colour) =>
  0.3 * red + 0.59 * green + 0.11 * blue;

/** The brightness of each pixel, row by row. */
export const brightnesses = (raster: Raster) =>
  new Float32Array(raster.width * raster.height).map((_, at) =>
    brightnessOf(colourAt(raster, at, 0)),
  );

/** Straightens a quad into a raster of its own. Beyond the source, its border continues. */
export function warp(
  source: Raster,
  quad: Quad,
  width: number,
  height: number,
): Raster {
  // The hottest loop of a check, so the projection is written out and nothing is allocated in it.
  const { xu, xv, yu, yv, depthU, depthV } = perspectiveMatrix(quad);
  const { x: startX, y: startY } = quad[0];
  // Two samples to a pixel when shrinking, or fine print would alias.
  const samples = distance(quad[0], quad[1]) > 1.9 * width ? 2 : 1;
  const from = source.data;
  const row = source.width * 3;
  const [lastX, lastY] = [source.width - 1.001, source.height - 1.001];
  const data = new Uint8Array(width * height * 3);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let red = 0.5;
      let green = 0.5;
      let blue = 0.5;
      for (let part = 0.5 / samples; part < 1; part += 1 / samples) {
        const u = (x + part) / width;
        const v = (y + part) / height;
        const nearness = 1 / (depthU * u + depthV * v + 1);
        const exactX = clamp(
          (xu * u + xv * v + startX) * nearness - 0.5,
          0,
          lastX,
        );
        const exactY = clamp(
          (yu * u + yv * v + startY) * nearness - 0.5,
          0,
          lastY,
        );
        const left = Math.trunc(exactX);
        const top = Math.trunc(exactY);
        const upper = top * row + left * 3;
        const lower = upper + row;
        const down = (exactY - top) / samples;
        const up = 1 / samples - down;
        const b = up * (exactX - left);
        const d = down * (exactX - left);
        const a = up - b;
        const c = down - d;
        red +=
          a * from[upper]! +
          b * from[upper + 3]! +
          c * from[lower]! +
          d * from[lower + 3]!;
        green +=
          a * from[upper + 1]! +
          b * from[upper + 4]! +
          c * from[lower + 1]! +
          d * from[lower + 4]!;
        blue +=
          a * from[upper + 2]! +
          b * from[upper + 5]! +
          c * from[lower + 2]! +
          d * from[lower + 5]!;
      }
      data[to++] = red;
      data[to++] = green;
      data[to++] = blue;
    }
  }
  return { data, width, height };
}

/** A bar of the source, level, at this height in pixels. */
export const stripOf = (source: Raster, bar: Bar, height: number) =>
  warp(
    source,
    quadOfBar(bar),
    Math.ceil((bar.length / bar.height) * height),
    height,
  );

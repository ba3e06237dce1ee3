import sharp from 'sharp';
import {
  distance,
  perspectiveOnto,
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

export const brightnessOf = ([red, green, blue]: Colour) =>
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
  const project = perspectiveOnto(quad);
  // Several samples to a pixel when shrinking, or fine print would alias.
  const samples = distance(quad[0], quad[1]) > 1.9 * width ? 2 : 1;
  const { data: from, width: across, height: down } = source;
  const row = across * 3;
  const data = new Uint8Array(width * height * 3);
  const total = new Float32Array(3);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let v = 0.5; v < samples; v++) {
        for (let u = 0.5; u < samples; u++) {
          const point = project(
            (x + u / samples) / width,
            (y + v / samples) / height,
          );
          const exactX = clamp(point.x - 0.5, 0, across - 1.001);
          const exactY = clamp(point.y - 0.5, 0, down - 1.001);
          const left = Math.floor(exactX);
          const top = Math.floor(exactY);
          const dx = exactX - left;
          for (let channel = 0; channel < 3; channel++) {
            const at = top * row + left * 3 + channel;
            const upper = from[at]! * (1 - dx) + from[at + 3]! * dx;
            const lower = from[at + row]! * (1 - dx) + from[at + row + 3]! * dx;
            total[channel]! += upper + (lower - upper) * (exactY - top);
          }
        }
      }
      for (let channel = 0; channel < 3; channel++) {
        data[to++] = total[channel]! / (samples * samples) + 0.5;
        total[channel] = 0;
      }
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

import type { Quad } from '../pixels/geometry';
import { brightnesses, frameOf, warp, type Raster } from '../pixels/raster';
import { median, range, sum } from '../pixels/statistics';
import type { Signal } from './signal';

const SIZE = 128;
const WAVES = range(1, 17).map(wave =>
  range(0, SIZE).map(at => Math.cos((Math.PI * wave * (at + 0.5)) / SIZE)),
);
const MOST_BITS_APART = 12;

/**
 * A perceptual hash of the whole photo, turned so that the card is upright: 256 bits about its
 * broadest shapes, far too coarse to hold a digit. It survives shrinking and saving again.
 */
export function fingerprintOf(photo: Raster, [start, end]: Quad) {
  const turns = Math.round(
    Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 2),
  );
  const frame = frameOf(photo);
  const upright = frame.map((_, place) =>
    frame.at((place + turns) % 4),
  ) as Quad;
  const greys = brightnesses(warp(photo, upright, SIZE, SIZE));
  const weights = WAVES.flatMap(across => {
    const rows = range(0, SIZE).map(y =>
      sum(across.map((weight, x) => weight * greys[y * SIZE + x]!)),
    );
    return WAVES.map(down => sum(down.map((weight, y) => weight * rows[y]!)));
  });
  const middle = median(weights);
  return BigInt(`0b${weights.map(weight => Number(weight > middle)).join('')}`)
    .toString(16)
    .padStart(64, '0');
}

const bitsApart = (one: string, other: string) =>
  // eslint-disable-next-line no-bitwise
  (BigInt(`0x${one}`) ^ BigInt(`0x${other}`)).toString(2).replaceAll('0', '')
    .length;

export const reusedPicture: Signal<'fingerprint' | 'othersFingerprints'> = ({
  fingerprint,
  othersFingerprints,
}) =>
  othersFingerprints.some(
    other => bitsApart(fingerprint, other) <= MOST_BITS_APART,
  )
    ? [{ reason: 'picture_reused' }]
    : [];

import type { IdReason } from '@meokjul/domain/idReasons';
import {
  distance,
  encloses,
  perspectiveOnto,
  type Bar,
  type Quad,
} from '../pixels/geometry';
import {
  brightnesses,
  frameOf,
  stripOf,
  warp,
  type Raster,
} from '../pixels/raster';
import { mean, quantile, range } from '../pixels/statistics';

const LEAST_WIDTH = 450;
const LEAST_BRIGHTNESS = 45;
const LEAST_IN_FRAME = 0.85;
const LEAST_SHARPNESS = 0.3;
const BURNT_OUT = 250;

const thumbnailOf = (photo: Raster, quad: Quad) =>
  brightnesses(warp(photo, quad, 64, 40));

export const isDark = (photo: Raster, quad: Quad) =>
  quantile(thumbnailOf(photo, quad), 0.9) < LEAST_BRIGHTNESS;

/** What is wrong with how the card sits in the photo, if anything. */
export function framingTrouble(
  photo: Raster,
  corners: Quad,
): IdReason | undefined {
  if (isDark(photo, corners)) {
    return 'too_dark';
  }
  if (distance(corners[0], corners[1]) < LEAST_WIDTH) {
    return 'too_small';
  }
  const inPhoto = perspectiveOnto(corners);
  const shown = range(0, 400).map(at =>
    Number(
      encloses(
        frameOf(photo),
        inPhoto(((at % 20) + 0.5) / 20, (Math.floor(at / 20) + 0.5) / 20),
      ),
    ),
  );
  return mean(shown) < LEAST_IN_FRAME ? 'cut_off' : undefined;
}

/** The steepest steps from ink to ground in a row, as a share of the whole difference. */
function sharpnessOf(face: Raster, row: Bar) {
  const greys = brightnesses(stripOf(face, row, 32));
  const steps = greys
    .subarray(1)
    .map((grey, at) => Math.abs(grey - greys[at]!));
  return (
    quantile(steps, 0.98) / (quantile(greys, 0.7) - quantile(greys, 0.02) || 1)
  );
}

export const isBlurred = (face: Raster, row: Bar) =>
  sharpnessOf(face, row) < LEAST_SHARPNESS;

/** A field that is burnt out where the card as a whole is not. Elsewhere a reflection does no harm. */
export const isGlared = (face: Raster, field: Bar) =>
  quantile(brightnesses(stripOf(face, field, 16)), 0.7) > BURNT_OUT &&
  quantile(thumbnailOf(face, frameOf(face)), 0.6) < 0.88 * BURNT_OUT;

/** For a field that is missing altogether: whether a reflection anywhere may be why. */
export function hasReflection(face: Raster) {
  const greys = thumbnailOf(face, frameOf(face));
  return (
    quantile(greys, 0.96) > BURNT_OUT && quantile(greys, 0.6) < 0.88 * BURNT_OUT
  );
}

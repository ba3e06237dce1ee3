import { quadOfBox, type Box } from '../pixels/geometry';
import { brightnesses, frameOf, warp, type Raster } from '../pixels/raster';
import { mean, quantile, range, sum } from '../pixels/statistics';
import type { Signal } from './signal';

/** The side of the card on which each document has its portrait, in shares of its width and height. */
const SIDES = {
  resident: { left: 0.6, top: 0.05, right: 1, bottom: 0.8 },
  licence: { left: 0, top: 0.2, right: 0.4, bottom: 0.95 },
};
const GRID = { width: 50, height: 60 };
/** Steps between neighbouring cells, as shares of the card's brightness. */
const SHADING = { faintest: 0.012, steepest: 0.12 };
const LEAST_SHADED = 0.01;

/** The share of an area whose tone changes gently, as skin and cloth do. Print and flat drawings change all at once. */
function shadedShare(face: Raster, area: Box) {
  const { width, height } = GRID;
  // Halved twice, which averages the sensor's noise away.
  const greys = brightnesses(
    [2, 1].reduce(
      (larger, times) =>
        warp(larger, frameOf(larger), width * times, height * times),
      warp(face, quadOfBox(area), width * 4, height * 4),
    ),
  );
  const ground = quantile(greys, 0.85);
  const stepsThrough = (at: number, stride: number) =>
    range(-2, 2)
      .map(
        place =>
          (greys[at + (place + 1) * stride]! - greys[at + place * stride]!) /
          ground,
      )
      .filter(
        step =>
          Math.abs(step) > SHADING.faintest &&
          Math.abs(step) < SHADING.steepest,
      );
  const isShaded = (at: number) => {
    const ways = [stepsThrough(at, 1), stepsThrough(at, width)];
    const slopes = ways.some(
      steps => Math.abs(sum(steps.map(Math.sign))) === 4,
    );
    return slopes || (greys[at]! < 0.88 * ground && ways.flat().length >= 7);
  };
  return mean(
    range(2, height - 2)
      .flatMap(y => range(y * width + 2, (y + 1) * width - 2))
      .map(at => Number(isShaded(at))),
  );
}

export const missingPortrait: Signal<'face' | 'kind'> = ({ face, kind }) => {
  const side = SIDES[kind];
  const box = {
    left: side.left * face.width,
    top: side.top * face.height,
    right: side.right * face.width,
    bottom: side.bottom * face.height,
  };
  return shadedShare(face, box) < LEAST_SHADED
    ? [{ reason: 'portrait_missing', box }]
    : [];
};

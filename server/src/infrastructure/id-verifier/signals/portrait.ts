import { quadOfBox, type Box } from '../pixels/geometry';
import { brightnesses, warp, type Raster } from '../pixels/raster';
import { mean, quantile, range } from '../pixels/statistics';
import type { Signal } from './signal';

/** The side of the card on which each document has its portrait, in shares of its width and height. */
const SIDES = {
  resident: { left: 0.6, top: 0.05, right: 1, bottom: 0.8 },
  licence: { left: 0, top: 0.2, right: 0.4, bottom: 0.95 },
};
const GRID = { width: 50, height: 60 };
/** Steps between neighbouring cells, as shares of the card's brightness. */
const SHADING = { faintest: 0.012, steepest: 0.09 };
const LEAST_SHADED = 0.01;

/** The share of an area that darkens gradually, as skin and cloth do. Print and flat drawings change in steps. */
export function shadedShare(face: Raster, area: Box) {
  const { width, height } = GRID;
  const fine = warp(face, quadOfBox(area), width * 2, height * 2);
  const greys = brightnesses(
    warp(
      fine,
      quadOfBox({ left: 0, top: 0, right: width * 2, bottom: height * 2 }),
      width,
      height,
    ),
  );
  const ground = quantile(greys, 0.85);
  const slopes = (at: number, stride: number) => {
    const steps = range(-2, 2).map(
      place =>
        (greys[at + (place + 1) * stride]! - greys[at + place * stride]!) /
        ground,
    );
    return [1, -1].some(way =>
      steps.every(
        step => way * step > SHADING.faintest && way * step < SHADING.steepest,
      ),
    );
  };
  return mean(
    range(2, height - 2).flatMap(y =>
      range(2, width - 2).map(x =>
        Number(slopes(y * width + x, 1) || slopes(y * width + x, width)),
      ),
    ),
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

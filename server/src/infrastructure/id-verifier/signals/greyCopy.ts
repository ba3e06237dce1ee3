import { quadOfBox, type Box } from '../pixels/geometry';
import { colourAt, warp, type Raster } from '../pixels/raster';
import { median, quantile, range } from '../pixels/statistics';
import type { Signal } from './signal';

const GRID = { width: 72, height: 44 };
// The outline is never exact, and the desk has colours of its own.
const INSET = 0.07;
const LEAST_COLOUR = 0.11;

/** The colour that remains once the light's tint is taken out, as a share of the card's brightness. */
function colourLeft(face: Raster, ignored: Box[]) {
  const [left, top] = [INSET * face.width, INSET * face.height];
  const [width, height] = [face.width - 2 * left, face.height - 2 * top];
  const small = warp(
    face,
    quadOfBox({ left, top, right: left + width, bottom: top + height }),
    GRID.width,
    GRID.height,
  );
  const colours = range(0, GRID.width * GRID.height)
    .filter(at => {
      const x = left + ((at % GRID.width) / GRID.width) * width;
      const y = top + (at / GRID.width / GRID.height) * height;
      return !ignored.some(
        box =>
          x > box.left - top &&
          x < box.right + top &&
          y > box.top - top &&
          y < box.bottom + top,
      );
    })
    .map(at => colourAt(small, at, 0));

  const redTint = median(colours.map(([red, green]) => red / (green + 1)));
  const blueTint = median(colours.map(([, green, blue]) => blue / (green + 1)));
  const remainders = colours.map(([red, green, blue]) =>
    Math.hypot(red - redTint * green, blue - blueTint * green),
  );
  return (
    quantile(remainders, 0.97) / (median(colours.map(([, green]) => green)) + 1)
  );
}

/** The rear digits' place is left out, as whatever covers them may be coloured. */
export const greyCopy: Signal<'face' | 'secrets'> = ({ face, secrets }) =>
  colourLeft(face, secrets) < LEAST_COLOUR ? [{ reason: 'grey_copy' }] : [];

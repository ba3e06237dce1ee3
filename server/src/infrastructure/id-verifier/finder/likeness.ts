import type { Bar } from '../pixels/geometry';
import { brightnesses, stripOf, type Raster } from '../pixels/raster';
import { clamp, mean, quantile, range } from '../pixels/statistics';

const HEIGHT = 32;
/** The width of six digits, in their own height. */
const SIX_DIGITS = 5.2;

/** The rows in which one column of pixels has ink. */
type Column = number[];

/** Six evenly spaced figures, each of which runs unbroken from top to bottom, as Hangul seldom does. */
function likeSixDigits(columns: Column[]) {
  const pitch = columns.length / 6;
  const rowsInked = (some: Column[]) => new Set(some.flat()).size;
  const inkIn = (some: Column[]) => some.map(column => column.length);
  const heights = range(0, 6).map(place =>
    rowsInked(columns.slice(place * pitch, (place + 1) * pitch)),
  );
  const tallest = Math.max(...heights);
  const gaps = range(1, 6).map(place =>
    Math.min(...inkIn(columns.slice(place * pitch - 3, place * pitch + 2))),
  );
  return (
    (mean(heights) / tallest) ** 3 *
    clamp(1 - mean(gaps) / mean(inkIn(columns)), 0, 1) *
    clamp(1.5 - Math.abs(columns.length / tallest - SIX_DIGITS) / 1.5, 0, 1)
  );
}

/**
 * How much a line looks like a resident number, from 0 to 1, as it lies and turned over.
 * This costs far less than reading it, so it decides what is read first.
 */
export function numberLikeness(image: Raster, bar: Bar) {
  const strip = stripOf(
    image,
    { ...bar, length: bar.length + 0.6 * bar.height },
    HEIGHT,
  );
  const greys = brightnesses(strip);
  const inkBelow = 0.35 * quantile(greys, 0.04) + 0.65 * quantile(greys, 0.65);
  const rows = range(2, HEIGHT - 2);
  const columns = range(0, strip.width).map(x =>
    rows.filter(y => greys[y * strip.width + x]! < inkBelow),
  );
  const isHyphen = (column: Column) =>
    column.length > 0 &&
    column.length <= 6 &&
    column.every(y => Math.abs(y - HEIGHT / 2) <= 6);

  const likenessOf = (inOrder: Column[]) => {
    const start = inOrder.findIndex(column => column.length > 1);
    return Math.max(
      0,
      ...range(start + HEIGHT, inOrder.length - 4)
        .filter(
          x =>
            !isHyphen(inOrder[x - 1]!) &&
            inOrder.slice(x, x + 4).every(isHyphen),
        )
        .map(x => likeSixDigits(inOrder.slice(start, x)) || 0),
    );
  };
  return {
    asItLies: likenessOf(columns),
    turned: likenessOf(columns.toReversed()),
  };
}

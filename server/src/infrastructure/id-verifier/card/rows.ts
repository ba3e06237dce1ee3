import { barAround, quadOfBar, toBar, type Bar } from '../pixels/geometry';
import { median, ranked } from '../pixels/statistics';

const isLong = ({ length, height }: Bar) => length > 3 * height;

const slantOf = (bars: Bar[]) =>
  median(bars.filter(isLong).map(bar => bar.angle));

/** The largest few lines that lie across the others, as a stamp does. */
export const stampsAmong = (bars: Bar[]) =>
  ranked(
    bars.filter(
      ({ angle, length, height }) =>
        Math.abs(angle - slantOf(bars)) > 0.1 && length > 1.3 * height,
    ),
    bar => bar.height,
  ).slice(0, 2);

function continues(row: Bar, bar: Bar) {
  const { x, y } = toBar(row, bar);
  const height = Math.min(row.height, bar.height);
  return (
    Math.abs(y) < 0.3 * height &&
    x - (row.length + bar.length) / 2 < 0.6 * height &&
    Math.max(row.height, bar.height) < 1.5 * height
  );
}

/** Joins the pieces into which wide spacing breaks a straightened card's lines. Top row first. */
export function rowsOf(bars: Bar[]) {
  const slant = slantOf(bars);
  const rows: Bar[] = [];
  for (const found of ranked(bars, ({ x }) => -x)) {
    // A short piece has no direction of its own.
    const bar = isLong(found) ? found : barAround(quadOfBar(found), slant);
    const place = rows.findIndex(row => continues(row, bar));
    if (place < 0) {
      rows.push(bar);
    } else {
      rows[place] = barAround([rows[place]!, bar].flatMap(quadOfBar), slant);
    }
  }
  return ranked(rows, ({ y }) => -y);
}

/** How far one row lies below another, in heights of the other. */
export const dropFrom = (from: Bar, to: Bar) => toBar(from, to).y / from.height;

import { boxAround, fromBar, stretchOf } from '../pixels/geometry';
import {
  brightnesses,
  colourAt,
  stripOf,
  type Colour,
  type Raster,
} from '../pixels/raster';
import { clamp, mean, median, range, ranked } from '../pixels/statistics';
import type { Line } from '../reader/textReader';
import type { Glyph } from './card';

// The strip is twice the line's height, to show the ground above and below it.
const HEIGHT = 112;
const MIDDLE = HEIGHT / 2;
const WIDEST_BREAK = 5;

/** The usual distance from one letter of a line to the next. */
export const pitchOf = ({ letters }: Line) =>
  (letters.at(-1)!.along - letters[0]!.along) / (letters.length - 1);

/** Where ink ends on the way out from the middle row, to a fraction of a pixel. */
function inkEnd(darkest: number[], inkBelow: number, step: 1 | -1) {
  let last = MIDDLE + step * 8;
  for (
    let y = last;
    Math.abs(y - last) <= WIDEST_BREAK && y > 0 && y < HEIGHT - 1;
    y += step
  ) {
    last = darkest[y]! < inkBelow ? y : last;
  }
  const part =
    (inkBelow - darkest[last]!) / (darkest[last + step]! - darkest[last]! || 1);
  return last + 0.5 + step * clamp(part, 0, 1);
}

/** Measures each digit of a field that has been read. */
export function measureDigits(face: Raster, field: Line): Glyph[] {
  const { bar, letters } = field;
  const pitch = pitchOf(field);
  const start = letters[0]!.along - 1.5 * pitch;
  const end = letters.at(-1)!.along + 1.5 * pitch;
  const strip = stripOf(
    face,
    { ...stretchOf(bar, start, end), height: 2 * bar.height },
    HEIGHT,
  );
  const zoom = strip.width / (end - start);
  const greys = brightnesses(strip);
  const greyAt = (x: number, y: number) => greys[y * strip.width + x]!;
  const core = range(MIDDLE - 18, MIDDLE + 18);

  // The reader places a letter only roughly, so each is cut from the next at the palest column.
  const places = [
    start + pitch / 2,
    ...letters.map(letter => letter.along),
    end - pitch / 2,
  ].map(along => (along - start) * zoom);
  const cuts = places.slice(1).map((to, place) => {
    const from = places[place]!;
    return ranked(
      range(from, to + 1),
      x =>
        Math.min(...core.map(y => greyAt(x, y))) -
        1.5 * Math.abs(x - (from + to) / 2),
    )[0]!;
  });

  const groundOf = (columns: number[], from: number, to: number) => {
    const pixels = range(Math.max(0, from), Math.min(HEIGHT, to)).flatMap(y =>
      columns.map(x => ({ x, y })),
    );
    const palest = ranked(pixels, ({ x, y }) => greyAt(x, y))
      .slice(0, pixels.length / 3)
      .map(({ x, y }) => colourAt(strip, x, y));
    return [0, 1, 2].map(channel =>
      mean(palest.map(colour => colour[channel]!)),
    ) as Colour;
  };

  return letters.flatMap(({ text }, place) => {
    if (!/\d/.test(text)) {
      return [];
    }
    const [left, right] = [cuts[place]!, cuts[place + 1]!];
    const columns = range(left, right + 1);
    const darkest = range(0, HEIGHT).map(y =>
      Math.min(...columns.map(x => greyAt(x, y))),
    );
    const paper = median(
      core.map(y => Math.max(...columns.map(x => greyAt(x, y)))),
    );
    const inkBelow =
      0.4 * Math.min(...core.map(y => darkest[y]!)) + 0.6 * paper;
    const [top, bottom] = [
      inkEnd(darkest, inkBelow, -1),
      inkEnd(darkest, inkBelow, 1),
    ];
    const tall = bottom - top;
    const onFace = (x: number, y: number) =>
      fromBar(bar, start + x / zoom, (y - MIDDLE) / zoom);
    return {
      box: boxAround([onFace(left, top), onFace(right, bottom)]),
      along: start + (left + right) / 2 / zoom,
      top: (top - MIDDLE) / zoom,
      bottom: (bottom - MIDDLE) / zoom,
      ground: {
        behind: groundOf(columns, top - 0.12 * tall, bottom + 0.12 * tall),
        above: groundOf(columns, top - 0.5 * tall, top - 0.28 * tall),
        below: groundOf(columns, bottom + 0.28 * tall, bottom + 0.5 * tall),
      },
    };
  });
}

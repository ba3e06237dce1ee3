import type { Glyph } from '../card/card';
import { median, trendOf } from '../pixels/statistics';
import type { Signal } from './signal';

/** As a share of the ground's brightness. */
const PATCH_STEP = 0.08;
/** As a share of the digits' height. */
const OFF_LINE = 0.085;

/** How much paler a channel is behind a digit than on either side of its line. */
const stepBehind = (
  { ground: { behind, above, below } }: Glyph,
  channel: number,
) => behind[channel]! / Math.max(above[channel]!, below[channel]!, 1) - 1;

const patchStep = (glyph: Glyph, others: Glyph[]) =>
  Math.max(
    ...[0, 1, 2].map(
      channel =>
        stepBehind(glyph, channel) -
        median(others.map(other => stepBehind(other, channel))),
    ),
  );

/** Both ends must have moved the same way: a blot or a faint stroke moves only one. */
function shiftOf(glyph: Glyph, others: Glyph[]) {
  const [top, bottom] = (['top', 'bottom'] as const).map(
    end =>
      glyph[end] -
      trendOf(others.map(other => ({ x: other.along, y: other[end] })))(
        glyph.along,
      ),
  ) as [number, number];
  const height = median(others.map(other => other.bottom - other.top));
  return top * bottom > 0
    ? Math.min(Math.abs(top), Math.abs(bottom)) / height
    : 0;
}

const oddOnesOut = (rows: Glyph[][], measure: typeof shiftOf, limit: number) =>
  rows.flatMap(row =>
    row.filter(
      glyph =>
        measure(
          glyph,
          row.filter(other => other !== glyph),
        ) > limit,
    ),
  );

export const patchedDigit: Signal<'digitRows'> = ({ digitRows }) =>
  oddOnesOut(digitRows, patchStep, PATCH_STEP).map(({ box }) => ({
    reason: 'digit_patched',
    box,
  }));

export const digitOffLine: Signal<'digitRows'> = ({ digitRows }) =>
  oddOnesOut(digitRows, shiftOf, OFF_LINE).map(({ box }) => ({
    reason: 'digit_off_line',
    box,
  }));

import {
  boxAround,
  boxOfBar,
  fromBar,
  quadOfBar,
  stretchOf,
  type Bar,
  type Box,
} from '../pixels/geometry';
import type { Line } from '../reader/textReader';
import { CARD_SIZE } from './card';
import { partOf } from './fields';
import { pitchOf } from './glyphs';

/** Seven digits, a hyphen that may have spaces round it, and room for narrow digits in front. */
const REAR_PITCHES = 10;
const TALLER = 1.25;

/** Where the number's last seven digits are printed, whether or not they could be read. */
export function rearDigitsPlace(number: Line): Box {
  const { letters } = number;
  const bar = { ...number.bar, height: TALLER * number.bar.height };
  const pitch = Math.max(
    pitchOf(partOf(number, 0, 6)),
    0.52 * number.bar.height,
  );
  const sixth = letters[5]!.along;
  const from = sixth + 0.85 * pitch;
  const to = Math.max(
    sixth + REAR_PITCHES * pitch,
    letters.at(-1)!.along + 1.5 * pitch,
  );
  // Six digits give their line's angle only roughly, so the place also takes in a level line.
  const level = { ...bar, ...fromBar(bar, sixth), angle: 0 };
  return boxAround(
    [
      stretchOf(bar, from, to),
      stretchOf(level, from - sixth, to - sixth),
    ].flatMap(quadOfBar),
  );
}

/** The row of a licence's number or, where it was not read, the whole band above the name. */
export function licenceNumberPlace(row: Bar | undefined, name: Bar): Box {
  if (row) {
    return boxOfBar({
      ...row,
      length: row.length + row.height,
      height: 1.1 * row.height,
    });
  }
  const { left, top } = boxOfBar(name);
  return {
    left: left - name.height,
    top: top - 2.2 * name.height,
    right: CARD_SIZE.width,
    bottom: top + 0.1 * name.height,
  };
}

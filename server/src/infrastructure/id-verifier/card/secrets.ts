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
import { CARD_SIZE, type CardKind } from './card';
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

/** How far each document reaches to the left and right of its number's start, in heights of its print. */
const REACH = { resident: [0.3, 1.85], licence: [0.85, 1.3] } as const;

/** Where the card is by its own print, from the title down to the issuer, whatever its outline said. */
export function extentOfPrint(
  kind: CardKind,
  {
    title,
    name,
    birth,
    issue,
  }: { title?: Bar; name: Bar; birth: Bar; issue: Bar },
): Box {
  const top = title ? boxOfBar(title).top : name.y - 0.46 * (issue.y - name.y);
  // A resident card has its issuer on a line below the date.
  const bottom =
    issue.y + (kind === 'resident' ? 0.21 : 0.07) * (issue.y - top);
  const start = boxOfBar(birth).left;
  const [left, right] = REACH[kind];
  return {
    left: start - left * (bottom - top),
    top,
    right: start + right * (bottom - top),
    bottom,
  };
}

/** Whatever lies round the card, which may be a form with other people's numbers on it. */
export function placesBeyond(
  { left, top, right, bottom }: Box,
  rows: Bar[],
): Box[] {
  const margin = 0.1 * (bottom - top);
  const all = {
    left: -Infinity,
    top: -Infinity,
    right: Infinity,
    bottom: Infinity,
  };
  return [
    { ...all, bottom: top - margin },
    { ...all, top: bottom + margin },
    { ...all, right: left },
    { ...all, left: right },
    ...rows
      .filter(({ x, y }) => y < top || y > bottom || x < left || x > right)
      .map(boxOfBar),
  ];
}

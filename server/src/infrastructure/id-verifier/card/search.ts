import { numberLikeness } from '../finder/likeness';
import {
  boxOfBar,
  startOf,
  stretchOf,
  toBar,
  type Bar,
} from '../pixels/geometry';
import type { Raster } from '../pixels/raster';
import { ranked } from '../pixels/statistics';
import type { Line } from '../reader/textReader';
import { CARD_SIZE, type CardKind } from './card';
import { partOf, type RowReader } from './fields';
import { pitchOf } from './glyphs';
import { kindByIssuer, kindByTitle } from './kind';
import { LICENCE_NUMBER, PRINTED_DATE, RESIDENT_NUMBER } from './patterns';
import { dropFrom } from './rows';

/** The most that a date spans, in heights of its row. */
const DATE_HEIGHTS = 7;
/** A date further below the number than this many widths of its six digits is not on the card. */
const DEEPEST_DATE = { resident: 2.1, licence: 3.2 };
const LAST_LINE = 0.82 * CARD_SIZE.height;
/** The birth date, the hyphen and the digit that gives the century. */
const LETTERS_USED = 8;

export async function firstFound<Found>(
  rows: Bar[],
  look: (row: Bar) => Promise<Found | undefined>,
) {
  for (const row of rows) {
    const found = await look(row);
    if (found) {
      return found;
    }
  }
  return undefined;
}

export const barOf = ({ bar, letters }: Line) =>
  stretchOf(
    bar,
    letters[0]!.along - 0.35 * bar.height,
    letters.at(-1)!.along + 0.35 * bar.height,
  );

export const findNumber = (read: RowReader, face: Raster, rows: Bar[]) =>
  firstFound(
    ranked(
      rows.filter(row => row.length > 2 * row.height),
      row =>
        numberLikeness(face, row).asItLies -
        Math.abs(row.y / face.height - 0.4) * 2,
    ).slice(0, 6),
    async row => {
      const { text } = await read.letters(row);
      const field =
        /\d{5}/.test(text) &&
        !LICENCE_NUMBER.test(text) &&
        (await read.sureField(row, RESIDENT_NUMBER, LETTERS_USED));
      return field ? { row, field } : undefined;
    },
  );

/** Where the issuer's Hangul shares the row, the reader may lose the digits with it, so the start is tried alone. */
async function dateIn(read: RowReader, row: Bar) {
  const start = startOf(row, DATE_HEIGHTS * row.height);
  const date =
    start.length < row.length &&
    (await read.sureField(start, PRINTED_DATE, Infinity));
  const isWhole = date && boxOfBar(barOf(date)).right < boxOfBar(start).right;
  return isWhole ? date : read.sureField(row, PRINTED_DATE, Infinity);
}

/**
 * The lowest date on the card. A licence also has dates of renewal, rightly in the future, so
 * there a date counts only at the start of the last line or beside the issuer's name.
 */
export const findIssueDate = (
  read: RowReader,
  kind: CardKind,
  birth: Bar,
  rows: Bar[],
) =>
  firstFound(
    rows
      .filter(
        row =>
          dropFrom(birth, row) > 2 &&
          toBar(birth, row).y <
            DEEPEST_DATE[kind] * Math.max(birth.length, 3 * birth.height),
      )
      .reverse()
      .slice(0, 4),
    async row => {
      const date = await dateIn(read, row);
      if (
        !date ||
        kind === 'resident' ||
        (row.y > LAST_LINE && boxOfBar(barOf(date)).left < birth.x)
      ) {
        return date;
      }
      return firstFound(
        rows.filter(other => Math.abs(dropFrom(row, other)) < 1.3),
        async other =>
          kindByIssuer(await read.hangul(other)) === 'licence'
            ? date
            : undefined,
      );
    },
  );

export const findTitle = (read: RowReader, rows: Bar[]) =>
  firstFound(
    ranked(rows, row => row.height * row.length).slice(0, 4),
    async row => {
      await read.hangul(row);
      const kind = kindByTitle(read.wordsSeenIn(row));
      return kind && { kind, row };
    },
  );

/** The first rear digit, unless it is covered and the one that was read is a later one. */
export function centuryDigitOf(number: Line) {
  const [hyphen, digit] = number.letters.slice(6);
  const isFirst =
    hyphen &&
    digit &&
    (number.text.length === 14 ||
      digit.along - hyphen.along < 1.35 * pitchOf(partOf(number, 0, 6)));
  return isFirst ? Number(digit.text) : undefined;
}

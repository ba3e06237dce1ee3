import type { IdReason } from '@meokjul/domain/idReasons';
import { findCard } from '../finder';
import { numberLikeness } from '../finder/likeness';
import {
  boxOfBar,
  startOf,
  stretchOf,
  type Bar,
  type Quad,
} from '../pixels/geometry';
import { frameOf, warp, type Raster } from '../pixels/raster';
import { ranked } from '../pixels/statistics';
import type { Line, TextReader } from '../reader/textReader';
import { CARD_SIZE, type Card, type CardKind } from './card';
import { confidenceOf, partOf, rowReader, type RowReader } from './fields';
import { measureDigits } from './glyphs';
import { kindByIssuer, kindByTitle } from './kind';
import {
  framingTrouble,
  hasReflection,
  isBlurred,
  isDark,
  isGlared,
} from './legibility';
import { LICENCE_NUMBER, PRINTED_DATE, RESIDENT_NUMBER } from './patterns';
import { dropFrom, rowsOf } from './rows';
import { licenceNumberPlace, rearDigitsPlace } from './secrets';

const ROW_SEARCH_EDGE = 576;
/** The most that a date spans, in heights of its row. */
const DATE_HEIGHTS = 7;
const LEGIBLE_NAME = 0.5;
/** The birth date, the hyphen and the digit that gives the century. */
const LETTERS_USED = 8;

async function firstFound<Found>(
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

const barOf = ({ bar, letters }: Line) =>
  stretchOf(
    bar,
    letters[0]!.along - 0.35 * bar.height,
    letters.at(-1)!.along + 0.35 * bar.height,
  );

const findNumber = (read: RowReader, face: Raster, rows: Bar[]) =>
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
 * The lowest date on the card. A licence also has dates of renewal, indented and rightly in the
 * future, so there an indented date counts only beside the issuer's name.
 */
const findIssueDate = (
  read: RowReader,
  kind: CardKind,
  birth: Bar,
  rows: Bar[],
) =>
  firstFound(
    rows
      .filter(row => dropFrom(birth, row) > 2)
      .reverse()
      .slice(0, 4),
    async row => {
      const date = await dateIn(read, row);
      if (
        !date ||
        kind === 'resident' ||
        boxOfBar(barOf(date)).left < birth.x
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

const findTitle = (read: RowReader, rows: Bar[]) =>
  firstFound(
    ranked(rows, row => row.height * row.length).slice(0, 4),
    async row => {
      await read.hangul(row);
      return kindByTitle(read.wordsSeenIn(row));
    },
  );

async function readAt(
  reader: TextReader,
  photo: Raster,
  corners: Quad,
): Promise<Card | IdReason> {
  const face = warp(photo, corners, CARD_SIZE.width, CARD_SIZE.height);
  const rows = rowsOf(await reader.findLines(face, ROW_SEARCH_EDGE));
  const read = rowReader(reader, face);
  const framing = framingTrouble(photo, corners);
  const whyNot = (otherwise: IdReason) => {
    if (framing || hasReflection(face)) {
      return framing ?? 'glare';
    }
    return rows.filter(row => isBlurred(face, row)).length > rows.length / 2
      ? 'blurred'
      : otherwise;
  };

  const number = await findNumber(read, face, rows);
  if (!number) {
    const title = await findTitle(
      read,
      rows.filter(row => row.y < face.height / 3),
    );
    if (title && title !== 'other') {
      return whyNot('number_unreadable');
    }
    return whyNot(rows.length < 4 ? 'no_card' : 'unsupported_document');
  }

  const birth = partOf(number.field, 0, 6);
  const birthBar = barOf(birth);
  const above = rows.filter(row => dropFrom(number.row, row) < -0.5);
  const nameRow = above.findLast(
    row => Math.abs(row.x - birthBar.x) < row.length / 2 + birthBar.length / 4,
  );
  if (!nameRow) {
    return whyNot('name_unreadable');
  }
  const heading = above.filter(row => dropFrom(nameRow, row) < -0.5).reverse();
  const licenceRow = await firstFound(heading, async row =>
    LICENCE_NUMBER.test((await read.letters(row)).text) ? row : undefined,
  );
  const kind = licenceRow
    ? 'licence'
    : ((await findTitle(read, heading)) ??
      (await firstFound(rows.slice(-2), async row =>
        kindByIssuer(await read.hangul(row)),
      )));
  if (!kind || kind === 'other') {
    return kind ? 'unsupported_document' : whyNot('unsupported_document');
  }

  const name = await read.name(nameRow);
  // Under a finger or a reflection, the row above the number may be the title.
  if (
    !name.readings.some(
      ({ text, confidence }) =>
        confidence >= LEGIBLE_NAME && !kindByTitle(text),
    )
  ) {
    return whyNot('name_unreadable');
  }
  const issue = await findIssueDate(read, kind, birthBar, rows);
  if (!issue) {
    return whyNot('issue_date_unreadable');
  }

  if (framing || isBlurred(face, birthBar)) {
    return framing ?? 'blurred';
  }
  if ([name.bar, birthBar, barOf(issue)].some(field => isGlared(face, field))) {
    return 'glare';
  }

  // A stamp is a word or two. The address is never read.
  for (const row of rows.filter(({ length, height }) => length < 6 * height)) {
    if (row !== nameRow && row !== number.row) {
      await read.eitherScript(row);
    }
  }

  const { text } = number.field;
  return {
    kind,
    corners,
    face,
    confidence: Math.min(confidenceOf(birth), confidenceOf(issue)),
    name: {
      box: boxOfBar(name.bar),
      readings: ranked(name.readings, reading => reading.confidence).map(
        reading => reading.text,
      ),
    },
    birth: {
      box: boxOfBar(birthBar),
      digits: birth.text,
      centuryDigit: text[7] ? Number(text[7]) : undefined,
    },
    issue: {
      box: boxOfBar(barOf(issue)),
      day: issue.text
        .split('.')
        .map(part => part.padStart(2, '0'))
        .join('-'),
    },
    // A digit beside whatever covers the rest would look patched.
    digitRows: [text.length === 14 ? number.field : birth, issue].map(field =>
      measureDigits(face, field),
    ),
    print: rows.map(row => ({
      box: boxOfBar(row),
      words: read.wordsSeenIn(row),
    })),
    secrets: [
      rearDigitsPlace(number.field),
      ...(kind === 'licence' ? [licenceNumberPlace(licenceRow, nameRow)] : []),
    ],
  };
}

/** Finds and reads the card in a photo, or says why it cannot. */
export async function readCard(
  reader: TextReader,
  photo: Raster,
): Promise<Card | IdReason> {
  let trouble: IdReason | undefined;
  for (const corners of await findCard(reader, photo)) {
    const card = await readAt(reader, photo, corners);
    if (typeof card !== 'string') {
      return card;
    }
    trouble ??= card;
  }
  return trouble ?? (isDark(photo, frameOf(photo)) ? 'too_dark' : 'no_card');
}

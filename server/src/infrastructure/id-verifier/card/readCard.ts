import type { IdReason } from '@meokjul/domain/idReasons';
import { findCard } from '../finder';
import { boxOfBar, type Quad } from '../pixels/geometry';
import { frameOf, warp, type Raster } from '../pixels/raster';
import { ranked } from '../pixels/statistics';
import type { TextReader } from '../reader/textReader';
import { CARD_SIZE, type Card } from './card';
import { confidenceOf, partOf, rowReader } from './fields';
import { measureDigits } from './glyphs';
import { kindByIssuer, kindByTitle } from './kind';
import {
  framingTrouble,
  hasReflection,
  isBlurred,
  isDark,
  isGlared,
} from './legibility';
import { LICENCE_NUMBER } from './patterns';
import { dropFrom, rowsOf, stampsAmong } from './rows';
import {
  barOf,
  centuryDigitOf,
  findIssueDate,
  findNumber,
  findTitle,
  firstFound,
} from './search';
import {
  extentOfPrint,
  licenceNumberPlace,
  placesBeyond,
  rearDigitsPlace,
} from './secrets';

const ROW_SEARCH_EDGE = 576;
const LEGIBLE_NAME = 0.5;
/** A card's print spans nine tenths of its height. Much less, and the outline is not the card's. */
const LEAST_PRINTED = 0.6;

async function readAt(
  reader: TextReader,
  photo: Raster,
  corners: Quad,
): Promise<Card | IdReason> {
  const face = warp(photo, corners, CARD_SIZE.width, CARD_SIZE.height);
  const bars = await reader.findLines(face, ROW_SEARCH_EDGE);
  const rows = rowsOf(bars);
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
    if (title && title.kind !== 'other') {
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
  // A form's label 주민등록번호 reads much like the title, but has a number beside it.
  const title = licenceRow
    ? undefined
    : await findTitle(
        read,
        heading.filter(row => !read.showedNumber(row)),
      );
  const kind = licenceRow
    ? 'licence'
    : (title?.kind ??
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

  const extent = extentOfPrint(kind, {
    title: title?.row,
    name: nameRow,
    birth: birthBar,
    issue: barOf(issue),
  });
  if (extent.bottom - extent.top < LEAST_PRINTED * face.height) {
    return 'edges_unclear';
  }
  if (framing || isBlurred(face, birthBar)) {
    return framing ?? 'blurred';
  }
  if ([name.bar, birthBar, barOf(issue)].some(field => isGlared(face, field))) {
    return 'glare';
  }

  const print = [...rows, ...stampsAmong(bars)];
  // A stamp is a word or two. The address is never read.
  for (const row of print.filter(({ length, height }) => length < 6 * height)) {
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
      centuryDigit: centuryDigitOf(number.field),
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
    print: print.map(row => ({
      box: boxOfBar(row),
      words: read.wordsSeenIn(row),
    })),
    secrets: [
      rearDigitsPlace(number.field),
      ...placesBeyond(extent, rows),
      ...rows
        .filter(row => row !== number.row && read.showedNumber(row))
        .map(boxOfBar),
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

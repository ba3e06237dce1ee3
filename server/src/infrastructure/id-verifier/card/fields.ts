import { startOf, stretchOf, type Bar } from '../pixels/geometry';
import type { Raster } from '../pixels/raster';
import {
  readLine,
  type Line,
  type TextReader,
  type Words,
} from '../reader/textReader';

/** Blur turns one digit into another, and the reader's confidence then drops below this. */
const SURE_DIGIT = 0.8;
const SURE_WORDS = 0.85;
const NAME_HEIGHTS = [48, 36, 64, 28];

export const confidenceOf = ({ letters }: Pick<Line, 'letters'>) =>
  Math.min(
    ...letters
      .filter(({ text }) => /\d/.test(text))
      .map(letter => letter.confidence),
  );

export const partOf = (
  { bar, text, letters }: Line,
  from: number,
  to: number,
): Line => ({
  bar,
  text: text.slice(from, to),
  letters: letters.slice(from, to),
});

function matchIn(line: Line, pattern: RegExp) {
  const match = pattern.exec(line.text);
  return match
    ? partOf(line, match.index, match.index + match[0].length)
    : undefined;
}

/** Reads the rows of one straightened card as they are needed, and remembers their words. */
export function rowReader(reader: TextReader, face: Raster) {
  const lines = new Map<Bar, Line>();
  const words = new Map<Bar, Words>();

  async function letters(row: Bar) {
    // A hyphen or a stop at the end is often left outside the row that was found.
    const whole = stretchOf(
      row,
      -row.length / 2,
      (row.length + row.height) / 2,
    );
    lines.set(row, lines.get(row) ?? (await readLine(reader, face, whole)));
    return lines.get(row)!;
  }

  async function hangul(row: Bar) {
    words.set(row, words.get(row) ?? (await reader.readHangul(face, row, 44)));
    return words.get(row)!.text;
  }

  return {
    letters,
    hangul,
    async eitherScript(row: Bar) {
      await hangul(row);
      if (words.get(row)!.confidence < SURE_WORDS) {
        await letters(row);
      }
    },
    /** Whether a row that has been read holds a long number. */
    showedNumber: (row: Bar) => /\d{6}/.test(lines.get(row)?.text ?? ''),
    wordsSeenIn: (row: Bar) =>
      `${words.get(row)?.text ?? ''} ${lines.get(row)?.text ?? ''}`.replace(
        /\d/g,
        '',
      ),

    /** A field whose first `checked` letters are sure, and the same in two differently cut copies. */
    async sureField(row: Bar, pattern: RegExp, checked: number) {
      const line = await letters(row);
      const digits = line.letters.filter(({ text }) => /\d/.test(text));
      if (digits.length < 5) {
        return undefined;
      }
      const readings = [matchIn(line, pattern)];
      for (const [margin, taller] of [
        [0.7, 1.15],
        [1, 0.9],
        [0.55, 1.3],
      ] as const) {
        const cut = stretchOf(
          line.bar,
          digits[0]!.along - 0.6 * row.height,
          digits.at(-1)!.along + margin * row.height,
        );
        readings.push(
          matchIn(
            await readLine(reader, face, {
              ...cut,
              height: taller * row.height,
            }),
            pattern,
          ),
        );
        const sure = readings
          .filter(field => field !== undefined)
          .filter(
            field => confidenceOf(partOf(field, 0, checked)) >= SURE_DIGIT,
          );
        const agreed = sure.find(one =>
          sure.some(
            other =>
              other !== one &&
              other.text.slice(0, checked) === one.text.slice(0, checked),
          ),
        );
        if (agreed) {
          return agreed;
        }
      }
      return undefined;
    },

    /** The ways in which a row reads as a name, without the Hanja in brackets after it. */
    async name(row: Bar) {
      const line = await letters(row);
      const bracket = line.letters.find(
        ({ text, along }) =>
          text === '(' && along + line.bar.length / 2 > 1.3 * row.height,
      );
      const bar = bracket
        ? startOf(
            line.bar,
            line.bar.length / 2 + bracket.along - 0.1 * row.height,
          )
        : row;
      const readings: Words[] = [];
      for (const height of NAME_HEIGHTS) {
        const { text, confidence } = await reader.readHangul(face, bar, height);
        const name = /[가-힣]{2,}/.exec(
          text.replace(/^성명:?(?=[가-힣]{2})/, ''),
        );
        if (
          name &&
          readings.push({ text: name[0], confidence }) > 1 &&
          confidence > SURE_WORDS
        ) {
          break;
        }
      }
      return { bar, readings };
    },
  };
}
export type RowReader = ReturnType<typeof rowReader>;

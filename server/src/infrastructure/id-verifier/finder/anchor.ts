import { distance, startOf, type Bar } from '../pixels/geometry';
import type { Raster } from '../pixels/raster';
import { mean, ranked, sum } from '../pixels/statistics';
import { readLine, type Line, type TextReader } from '../reader/textReader';
import { numberLikeness } from './likeness';

// Reading is the slow step, so only the start of a few lines is read.
const HEIGHTS_READ = 5.5;

const couldBeNumber = ({ length, height }: Bar) =>
  length > 2.2 * height && length < 13 * height;

const turnedOver = (bar: Bar) => ({ ...bar, angle: bar.angle + Math.PI });

const offCentre = ({ width, height }: Raster, bar: Bar) =>
  (2 * distance(bar, { x: width / 2, y: height / 2 })) /
  Math.hypot(width, height);

/** Each line, either way up, starting with those that look most like a resident number. */
export const byLikeness = (photo: Raster, bars: Bar[]) =>
  ranked(
    bars.filter(couldBeNumber).flatMap(bar => {
      const { asItLies, turned } = numberLikeness(photo, bar);
      return [
        { bar, likeness: asItLies },
        { bar: turnedOver(bar), likeness: turned },
      ];
    }),
    ({ bar, likeness }) => likeness - 0.8 * offCentre(photo, bar),
  ).map(({ bar }) => bar);

/** Each line, either way up, starting with large print near the middle. */
export const byProminence = (photo: Raster, bars: Bar[]) =>
  ranked(
    bars.filter(couldBeNumber),
    bar => bar.height / (offCentre(photo, bar) + 0.35),
  ).flatMap(bar => [bar, turnedOver(bar)]);

const startsNumber = ({ text, letters }: Line) =>
  /^\d{6}(-|$)/.test(text) &&
  mean(letters.slice(0, 6).map(letter => letter.confidence)) > 0.95;

const sureDigits = ({ letters }: Line) =>
  sum(
    letters.map(({ text, confidence }) =>
      /[\d.-]/.test(text) ? confidence ** 8 : -0.5,
    ),
  );

/**
 * A line that lies on the card and shows which way is up: the resident number, whose merit is
 * infinite, or else the clearest run of digits near the middle.
 */
export async function findAnchor(
  reader: TextReader,
  photo: Raster,
  bars: Bar[],
) {
  const others = [];
  for (const bar of bars) {
    const line = await readLine(
      reader,
      photo,
      startOf(bar, HEIGHTS_READ * bar.height),
    );
    if (startsNumber(line)) {
      return { bar, merit: Infinity };
    }
    others.push({
      bar,
      merit: (sureDigits(line) - 3.5) * (1 - offCentre(photo, bar)) ** 2,
    });
  }
  return ranked(others, ({ merit }) => merit)[0];
}

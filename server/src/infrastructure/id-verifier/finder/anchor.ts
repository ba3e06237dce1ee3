import { distance, startOf, type Bar } from '../pixels/geometry';
import type { Raster } from '../pixels/raster';
import { mean, ranked, sum } from '../pixels/statistics';
import { readLine, type Line, type TextReader } from '../reader/textReader';
import { numberLikeness } from './likeness';

// Reading is the slow step, and a card may lie on a page of print.
const MOST_READINGS = 16;
const HEIGHTS_READ = 5.5;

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
 * A line that lies on the card and shows which way is up: the resident number or, failing that,
 * the clearest run of digits near the middle.
 */
export async function findAnchor(
  reader: TextReader,
  photo: Raster,
  bars: Bar[],
) {
  const centre = { x: photo.width / 2, y: photo.height / 2 };
  const offCentre = (bar: Bar) =>
    distance(bar, centre) / Math.hypot(centre.x, centre.y);
  const candidates = bars
    .filter(
      ({ length, height }) => length > 2.2 * height && length < 13 * height,
    )
    .flatMap(bar => {
      const { asItLies, turned } = numberLikeness(photo, bar);
      return [
        { bar, likeness: asItLies },
        { bar: { ...bar, angle: bar.angle + Math.PI }, likeness: turned },
      ];
    });

  const others = [];
  for (const { bar } of ranked(
    candidates,
    one => one.likeness - 0.8 * offCentre(one.bar),
  ).slice(0, MOST_READINGS)) {
    const line = await readLine(
      reader,
      photo,
      startOf(bar, HEIGHTS_READ * bar.height),
    );
    if (startsNumber(line)) {
      return { bar, isNumber: true };
    }
    others.push({ bar, digits: sureDigits(line) });
  }
  const [clearest] = ranked(
    others.filter(({ digits }) => digits >= 4),
    ({ bar, digits }) => digits - 10 * offCentre(bar),
  );
  return clearest && { bar: clearest.bar, isNumber: false };
}

import { z } from 'zod';
import { fieldIssue } from './fields';

export const MAX_SIGNATURE_POINTS = 20_000;
const MAX_EDGE = 10_000;

const edge = z.number().min(1).max(MAX_EDGE);
const coordinate = z.number().min(-MAX_EDGE).max(MAX_EDGE);
const stroke = z.array(z.tuple([coordinate, coordinate])).min(1);
export type Stroke = z.output<typeof stroke>;
type Point = Stroke[number];

const drawing = z.object({
  width: edge,
  height: edge,
  strokes: z.array(stroke),
});

/** What was drawn, in the units of the pad that it was drawn on. */
export type Signature = z.output<typeof drawing>;

export const distance = ([x1, y1]: Point, [x2, y2]: Point = [x1, y1]) =>
  Math.hypot(x2 - x1, y2 - y1);

const lengthOf = (points: Stroke) =>
  points.reduce((sum, point, at) => sum + distance(point, points[at + 1]), 0);

/** The smallest box that holds the ink, with a margin on every side. */
export function inkBox({ strokes }: Signature, margin = 0) {
  const points = strokes.flat();
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [x, y] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  return {
    x,
    y,
    width: Math.max(...xs) + margin - x,
    height: Math.max(...ys) + margin - y,
  };
}

// In shares of the pad's shorter side, so that the rule is the same on any screen.
const LEAST_INK = 0.4;
const LEAST_SPAN = 0.15;
const SHORT_LINE = 1;
/** Ink no longer than this many times its span has no bend in it. */
const STRAIGHT = 1.1;

/** False for a dot, a smudge and a single short line. */
export function isEnoughInk(drawn: Signature) {
  const unit = Math.min(drawn.width, drawn.height);
  const lines = drawn.strokes.map(lengthOf).filter(length => length > 0);
  const ink = lines.reduce((sum, length) => sum + length, 0);
  if (ink < LEAST_INK * unit) {
    return false;
  }
  const { width, height } = inkBox(drawn);
  const span = Math.hypot(width, height);
  const isOneLine = lines.length === 1 && ink < STRAIGHT * span;
  return isOneLine ? ink >= SHORT_LINE * unit : span >= LEAST_SPAN * unit;
}

export const signature = drawing
  .refine(({ strokes }) => strokes.flat().length <= MAX_SIGNATURE_POINTS, {
    error: fieldIssue('invalid'),
    abort: true,
  })
  .refine(isEnoughInk, fieldIssue('signature_too_short'));

export const penWidth = ({ width, height }: Omit<Signature, 'strokes'>) =>
  Math.min(width, height) / 70;

/** A stroke as SVG path data, curved through the midpoints of its samples. A lone point becomes a dot. */
export const strokePath = (points: Stroke) =>
  points
    .map(([x, y], at) => {
      const [nextX, nextY] = points[at + 1] ?? [x, y];
      const end = `${((x + nextX) / 2).toFixed(2)} ${((y + nextY) / 2).toFixed(2)}`;
      return at === 0 ? `M${x} ${y}l0.01 0L${end}` : `Q${x} ${y} ${end}`;
    })
    .join('');

/** The request header in which the app names its phone, for the trail beside a signature. */
export const DEVICE_HEADER = 'x-device';

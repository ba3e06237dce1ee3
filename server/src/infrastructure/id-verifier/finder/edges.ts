import type { Point } from '../pixels/geometry';
import type { Raster } from '../pixels/raster';
import { clamp, range, ranked } from '../pixels/statistics';

/** A straight edge. From the view's centre, it lies at `offset + slope * along`. */
export interface Edge {
  offset: number;
  slope: number;
  /** How clearly it shows between two places along it, from 0 to 1. */
  clarity(from: number, to: number): number;
}

type Direction = 'level' | 'upright';

const SLOPES = range(-13, 14).map(step => step / 65);
const EDGES_PER_SIDE = 12;
/** The step, as a share of the brightness, that counts as half clear. */
const HALF_CLEAR = 0.06;
// A pale card on white paper differs from it in tint more than in brightness.
const TINT_WEIGHT = 1.5;

/** The picture in which edges are sought. */
interface EdgeView {
  raster: Raster;
  /** Set under lines of print, where only a change of tint can be a card's edge. */
  printed: Uint8Array;
  /** Set where the photo shows nothing, to the clarity that is assumed there. */
  assumed: Float32Array;
}

const logOfByte = Float32Array.from({ length: 256 }, (_, byte) =>
  Math.log(byte + 25),
);

/** How strongly each pixel steps across the direction and not along it, stored along the direction. */
function stepsOf(
  { raster: { data, width, height }, printed, assumed }: EdgeView,
  direction: Direction,
) {
  const level = direction === 'level';
  const [length, breadth] = level ? [width, height] : [height, width];
  const [along, across] = level ? [1, width] : [width, 1];
  const step = (at: number, over: number, beside: number) => {
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let middle = at - beside; middle <= at + beside; middle += beside) {
      const before = (middle - over) * 3;
      const after = (middle + over) * 3;
      red += logOfByte[data[after]!]! - logOfByte[data[before]!]!;
      green += logOfByte[data[after + 1]!]! - logOfByte[data[before + 1]!]!;
      blue += logOfByte[data[after + 2]!]! - logOfByte[data[before + 2]!]!;
    }
    const tint = Math.abs(red - green) + Math.abs(blue - green);
    return (
      (TINT_WEIGHT * tint + (printed[at] ? -0.3 : 1) * Math.abs(green)) / 3
    );
  };

  const steps = new Float32Array(width * height);
  for (let row = 1; row < breadth - 1; row++) {
    for (let column = 1; column < length - 1; column++) {
      const at = row * across + column * along;
      const size = assumed[at]
        ? 0
        : Math.max(
            0,
            step(at, across, along) - Math.abs(step(at, along, across)),
          );
      steps[row * length + column] = assumed[at] || size / (size + HALF_CLEAR);
    }
  }
  return { steps, length, breadth };
}

/** The clearest straight edges before and after the view's centre, judged within `reach` of it. */
export function findEdges(view: EdgeView, direction: Direction, reach: number) {
  const { steps, length, breadth } = stepsOf(view, direction);
  const stepAt = (offset: number, slope: number, along: number) =>
    steps[
      Math.floor(breadth / 2 + offset + slope * along) * length +
        length / 2 +
        along
    ] ?? 0;

  const edgeAt = (offset: number, slope: number): Edge => {
    let total = 0;
    const totals = range(-length / 2, length / 2).map(
      along => (total += stepAt(offset, slope, along)),
    );
    const upTo = (along: number) =>
      totals[clamp(Math.round(along + length / 2), 0, length - 1)]!;
    return {
      offset,
      slope,
      clarity: (from, to) => (upTo(to) - upTo(from)) / (to - from),
    };
  };

  const nearCentre = (offset: number, slope: number) => {
    let total = 0;
    for (let along = -reach; along < reach; along += 2) {
      total += stepAt(offset, slope, along);
    }
    return total;
  };

  const clearestAmong = (rows: number[]) => {
    const tried = rows.map(row => {
      const totals = SLOPES.map(slope => nearCentre(row + 0.5, slope));
      const total = Math.max(...totals);
      return {
        offset: row + 0.5,
        slope: SLOPES[totals.indexOf(total)]!,
        total,
      };
    });
    const edges: Edge[] = [];
    for (const { offset, slope } of ranked(tried, ({ total }) => total)) {
      const isNew = edges.every(
        edge =>
          Math.abs(edge.offset - offset) +
            0.4 * reach * Math.abs(edge.slope - slope) >
          4,
      );
      if (isNew && edges.push(edgeAt(offset, slope)) === EDGES_PER_SIDE) {
        break;
      }
    }
    return edges;
  };

  return {
    before: clearestAmong(range(-breadth / 2, -6)),
    after: clearestAmong(range(6, breadth / 2)),
    /** The edge itself, and those a little off it. */
    around: ({ offset, slope }: Edge) =>
      range(-2, 3).flatMap(shift =>
        range(-3, 4).map(turn =>
          edgeAt(offset + shift / 2, slope + turn / 120),
        ),
      ),
  };
}

export function crossing(level: Edge, upright: Edge): Point {
  const x =
    (upright.offset + upright.slope * level.offset) /
    (1 - upright.slope * level.slope);
  return { x, y: level.offset + level.slope * x };
}

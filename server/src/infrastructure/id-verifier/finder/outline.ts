import { CARD_SHAPE } from '../card/card';
import {
  boxAround,
  distance,
  encloses,
  fromBar,
  mapQuad,
  perspectiveOnto,
  quadOfBar,
  toBar,
  type Bar,
  type Point,
  type Quad,
} from '../pixels/geometry';
import { warp, type Raster } from '../pixels/raster';
import { mean, range, ranked } from '../pixels/statistics';
import { crossing, findEdges, type Edge } from './edges';

// The search runs in a small view, centred on the anchor and level with it.
const VIEW = { width: 460, height: 320, anchorHeight: 8 };
const CARD_WIDTHS = {
  least: 9 * VIEW.anchorHeight,
  most: 38 * VIEW.anchorHeight,
};
const LEAST_MERIT = 0.22;
// A side may run out of the photo, or the photo may be cropped to the card.
const CLARITY = { beyondPhoto: 0.2, atPhotoEdge: 0.5 };
const OVERRUN = 11;

type Sides = [top: Edge, right: Edge, bottom: Edge, left: Edge];

const cornersOf = ([top, right, bottom, left]: Sides): Quad => [
  crossing(top, left),
  crossing(top, right),
  crossing(bottom, right),
  crossing(bottom, left),
];

/** High for four clear sides that end at their corners and have a card's proportions. */
function meritOf(sides: Sides) {
  const [top, right, bottom, left] = sides;
  const [a, b, c, d] = cornersOf(sides);
  const width = (distance(a, b) + distance(d, c)) / 2;
  const height = (distance(a, d) + distance(b, c)) / 2;
  const misshape = Math.abs(Math.log(width / height / CARD_SHAPE));
  if (
    misshape > 0.25 ||
    width < CARD_WIDTHS.least ||
    width > CARD_WIDTHS.most
  ) {
    return -Infinity;
  }
  const spans = [
    [top, a.x, b.x],
    [right, b.y, c.y],
    [bottom, d.x, c.x],
    [left, a.y, d.y],
  ] as const;
  const clarities = spans.map(([edge, from, to]) => edge.clarity(from, to));
  const overruns = spans.flatMap(([edge, from, to]) => [
    edge.clarity(from - OVERRUN, from - 2),
    edge.clarity(to + 2, to + OVERRUN),
  ]);
  const taper =
    Math.abs(top.slope - bottom.slope) + Math.abs(left.slope - right.slope);
  const shear =
    Math.abs(top.slope + bottom.slope + left.slope + right.slope) / 2;
  const offLevel = Math.abs(top.slope + bottom.slope) / 2;
  return (
    0.7 * mean(clarities) +
    0.3 * Math.min(...clarities) -
    0.55 * mean(overruns) -
    3 * misshape ** 2 -
    taper ** 2 -
    4 * (shear ** 2 + offLevel ** 2)
  );
}

/** The card's four corners, where its sides show against what it lies on. */
export function findOutline(
  photo: Raster,
  anchor: Bar,
  bars: Bar[],
): Quad | undefined {
  const scale = anchor.height / VIEW.anchorHeight;
  const { width, height } = VIEW;
  const frame = quadOfBar({
    ...anchor,
    length: width * scale,
    height: height * scale,
  });
  const project = perspectiveOnto(frame);
  const inPhoto = ({ x, y }: Point) => fromBar(anchor, x * scale, y * scale);
  const inView = (point: Point) => {
    const { x, y } = toBar(anchor, point);
    return { x: x / scale, y: y / scale };
  };
  const coreOf = (bar: Bar) =>
    mapQuad(
      quadOfBar({
        ...bar,
        length: bar.length - 0.8 * bar.height,
        height: 0.75 * bar.height,
      }),
      inView,
    );

  const printed = new Uint8Array(width * height);
  for (const core of bars.map(coreOf)) {
    const { left, top, right, bottom } = boxAround(core);
    for (const y of range(
      Math.max(top, -height / 2),
      Math.min(bottom, height / 2),
    )) {
      for (const x of range(
        Math.max(left, -width / 2),
        Math.min(right, width / 2),
      )) {
        printed[(y + height / 2) * width + x + width / 2]! += Number(
          encloses(core, { x, y }),
        );
      }
    }
  }
  const assumed = new Float32Array(width * height).map((_, at) => {
    const { x, y } = project(
      (at % width) / width,
      Math.floor(at / width) / height,
    );
    const depth = Math.min(x, y, photo.width - x, photo.height - y) / scale;
    if (depth > 1) {
      return 0;
    }
    return depth < -1 ? CLARITY.beyondPhoto : CLARITY.atPhotoEdge;
  });
  const view = { raster: warp(photo, frame, width, height), printed, assumed };

  const level = findEdges(view, 'level', 8 * VIEW.anchorHeight);
  const upright = findEdges(view, 'upright', 5 * VIEW.anchorHeight);
  const clearOfAnchor = (edge: Edge) =>
    Math.abs(edge.offset) * scale > (anchor.length - anchor.height) / 2;
  const candidates = level.before.flatMap(top =>
    upright.after
      .filter(clearOfAnchor)
      .flatMap(right =>
        level.after.flatMap(bottom =>
          upright.before
            .filter(clearOfAnchor)
            .map((left): Sides => [top, right, bottom, left]),
        ),
      ),
  );

  // A card holds several whole lines, all level with its number, and is larger than any box drawn on it.
  const printMerit = (quad: Quad) => {
    const touched = bars
      .map(bar => ({
        bar,
        corners: coreOf(bar).filter(corner => encloses(quad, corner)).length,
      }))
      .filter(
        ({ bar, corners }) => corners >= 2 && bar.length > 2 * bar.height,
      );
    const fitting = touched.filter(
      ({ bar, corners }) => corners === 4 && isLevelWith(anchor, bar),
    ).length;
    const size = Math.log(distance(quad[0], quad[2]));
    return (
      0.03 * Math.min(fitting, 12) -
      0.02 * (touched.length - fitting) +
      0.1 * size
    );
  };
  let [best] = ranked(
    ranked(candidates, meritOf).slice(0, 60),
    sides => meritOf(sides) + printMerit(cornersOf(sides)),
  );
  if (!best) {
    return undefined;
  }
  for (const [place, edges] of [level, upright, level, upright].entries()) {
    const sides: Sides = best;
    best = ranked(
      edges.around(sides[place]!).map(edge => sides.with(place, edge) as Sides),
      meritOf,
    )[0]!;
  }
  return meritOf(best) < LEAST_MERIT
    ? undefined
    : mapQuad(cornersOf(best), inPhoto);
}

export const isLevelWith = (anchor: Bar, bar: Bar) =>
  Math.abs(Math.sin(bar.angle - anchor.angle)) < 0.1;

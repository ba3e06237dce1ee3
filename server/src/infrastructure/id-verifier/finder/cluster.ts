import { CARD_SHAPE } from '../card/card';
import {
  boxAround,
  fromBar,
  mapQuad,
  quadOfBar,
  quadOfBox,
  toBar,
  type Bar,
  type Box,
} from '../pixels/geometry';
import { isLevelWith } from './outline';

// In heights of the anchor.
const REACH = { above: 6, below: 10, aside: 15, between: 2.5 };
const MARGIN = 0.08;

/** A gap along a row counts half, as a portrait may stand in it. */
const gapBetween = (one: Box, other: Box) =>
  Math.max(
    (one.left - other.right) / 2,
    (other.left - one.right) / 2,
    one.top - other.bottom,
    other.top - one.bottom,
  );

/** Where the card must be, going by the lines of print that gather round the anchor. */
export function boundsOfPrint(anchor: Bar, bars: Bar[]) {
  const boxOf = (bar: Bar) =>
    boxAround(quadOfBar(bar).map(corner => toBar(anchor, corner)));
  const unit = anchor.height;
  const near = bars
    .filter(bar => isLevelWith(anchor, bar))
    .map(boxOf)
    .filter(
      ({ left, top, right, bottom }) =>
        top > -REACH.above * unit &&
        bottom < REACH.below * unit &&
        Math.max(-left, right) < REACH.aside * unit,
    );
  const cluster = new Set([boxOf(anchor)]);
  for (const member of cluster) {
    near
      .filter(box => gapBetween(box, member) < REACH.between * unit)
      .forEach(box => cluster.add(box));
  }

  // On both documents the print spans the height and starts at the left; a portrait may fill the right.
  const print = boxAround([...cluster].flatMap(quadOfBox));
  const margin = MARGIN * (print.bottom - print.top);
  const [left, top, bottom] = [
    print.left - margin,
    print.top - margin,
    print.bottom + margin,
  ];
  const right = Math.max(
    print.right + margin,
    left + (bottom - top) * CARD_SHAPE,
  );
  return mapQuad(quadOfBox({ left, top, right, bottom }), ({ x, y }) =>
    fromBar(anchor, x, y),
  );
}

import type { Box, Quad } from '../pixels/geometry';
import type { Colour, Raster } from '../pixels/raster';

/** 85.6 by 54 mm, at 15 pixels to the millimetre. */
export const CARD_SIZE = { width: 1284, height: 810 };
export const CARD_SHAPE = CARD_SIZE.width / CARD_SIZE.height;

export type CardKind = 'resident' | 'licence';

/** One printed digit. `along`, `top` and `bottom` are measured from the axis of its line. */
export interface Glyph {
  box: Box;
  along: number;
  top: number;
  bottom: number;
  /** The card's colour behind the digit, and just clear of it. */
  ground: Record<'behind' | 'above' | 'below', Colour>;
}

/** What was read from a card. It lives in memory for the length of one check. */
export interface Card {
  kind: CardKind;
  /** Where it lies in the photo. */
  corners: Quad;
  /** The card, straightened. Every box is a place on it. */
  face: Raster;
  /** The lowest confidence among the digits that the rules use. */
  confidence: number;
  /** The surest reading comes first. */
  name: { box: Box; readings: string[] };
  /** YYMMDD, and the first rear digit where it shows. */
  birth: { box: Box; digits: string; centuryDigit?: number };
  /** YYYY-MM-DD as printed, which may be no day at all. */
  issue: { box: Box; day: string };
  /** The digits of the number, and those of the issue date. */
  digitRows: Glyph[][];
  /** Every line of print, with its words but not its digits. */
  print: { box: Box; words: string }[];
  /** What the kept copy must not show. */
  secrets: Box[];
}

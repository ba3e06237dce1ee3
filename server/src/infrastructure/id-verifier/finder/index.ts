import type { Quad } from '../pixels/geometry';
import type { Raster } from '../pixels/raster';
import type { TextReader } from '../reader/textReader';
import { findAnchor } from './anchor';
import { boundsOfPrint } from './cluster';
import { findOutline } from './outline';

/** A quick look suits most photos; a small card needs the closer one. */
const SEARCH_EDGES = [768, 1152];

/** The places where a card may lie, the likeliest first; none if the photo shows no digits. */
export async function findCard(
  reader: TextReader,
  photo: Raster,
): Promise<Quad[]> {
  let found;
  for (const edge of SEARCH_EDGES) {
    const bars = await reader.findLines(photo, edge);
    const anchor = await findAnchor(reader, photo, bars);
    found = anchor ? { anchor: anchor.bar, bars } : found;
    if (anchor?.isNumber) {
      break;
    }
  }
  return found
    ? [
        findOutline(photo, found.anchor, found.bars),
        boundsOfPrint(found.anchor, found.bars),
      ].filter(quad => quad !== undefined)
    : [];
}

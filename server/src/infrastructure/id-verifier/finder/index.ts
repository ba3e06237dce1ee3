import type { Bar, Quad } from '../pixels/geometry';
import type { Raster } from '../pixels/raster';
import type { TextReader } from '../reader/textReader';
import { byLikeness, byProminence, findAnchor } from './anchor';
import { boundsOfPrint } from './cluster';
import { findOutline } from './outline';

/** A quick look suits most photos, a small card needs a closer one, and the last trusts size over likeness. */
const LOOKS = [
  { edge: 768, order: byLikeness, readings: 9 },
  { edge: 1152, order: byLikeness, readings: 9 },
  { edge: 960, order: byProminence, readings: 28 },
];

/** The places where a card may lie, the likeliest first; none if the photo shows no digits. */
export async function findCard(
  reader: TextReader,
  photo: Raster,
): Promise<Quad[]> {
  const barsAt: Record<number, Bar[]> = {};
  let found;
  for (const { edge, order, readings } of LOOKS) {
    const bars = (barsAt[edge] ??= await reader.findLines(photo, edge));
    const anchor = await findAnchor(
      reader,
      photo,
      order(photo, bars).slice(0, readings),
    );
    if (anchor && anchor.merit > (found?.merit ?? 0)) {
      found = { ...anchor, bars };
    }
    if (anchor?.merit === Infinity) {
      break;
    }
  }
  if (!found) {
    return [];
  }
  const { bar, bars, merit } = found;
  // Without a resident number in sight, a second place is not worth the wait.
  return [findOutline(photo, bar, bars), boundsOfPrint(bar, bars)]
    .filter(quad => quad !== undefined)
    .slice(0, merit === Infinity ? 2 : 1);
}

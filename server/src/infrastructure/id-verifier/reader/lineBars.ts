import { barAround, type Bar, type Point } from '../pixels/geometry';
import { mean } from '../pixels/statistics';

const TEXT_LIKELIHOOD = 0.3;
const FEWEST_PIXELS = 16;
// The detector marks only the core of a line, and was trained to be widened by this ratio.
const WIDENING = 1.6;

function blobsOf(likelihoods: Float32Array, width: number) {
  const unseen = likelihoods.map(value => Number(value > TEXT_LIKELIHOOD));
  const blobs: Point[][] = [];
  for (
    let start = unseen.indexOf(1);
    start >= 0;
    start = unseen.indexOf(1, start)
  ) {
    const blob: Point[] = [];
    const take = (x: number, y: number) => {
      if (x >= 0 && x < width && unseen[y * width + x]) {
        unseen[y * width + x] = 0;
        blob.push({ x, y });
      }
    };
    take(start % width, Math.floor(start / width));
    for (const { x, y } of blob) {
      take(x - 1, y);
      take(x + 1, y);
      take(x, y - 1);
      take(x, y + 1);
    }
    blobs.push(blob);
  }
  return blobs.filter(blob => blob.length >= FEWEST_PIXELS);
}

function mainAxisOf(points: Point[]) {
  const centreX = mean(points.map(({ x }) => x));
  const centreY = mean(points.map(({ y }) => y));
  return (
    Math.atan2(
      2 * mean(points.map(({ x, y }) => (x - centreX) * (y - centreY))),
      mean(points.map(({ x, y }) => (x - centreX) ** 2 - (y - centreY) ** 2)),
    ) / 2
  );
}

/** Turns the detector's map of where text is into one bar for each line, scaled to the image. */
export const lineBars = (
  likelihoods: Float32Array,
  width: number,
  scale: Point,
): Bar[] =>
  blobsOf(likelihoods, width).map(blob => {
    const points = blob.map(({ x, y }) => ({
      x: (x + 0.5) * scale.x,
      y: (y + 0.5) * scale.y,
    }));
    const core = barAround(points, mainAxisOf(points));
    const length = core.length + scale.x;
    const height = Math.max(core.height, scale.y);
    const margin = (WIDENING * length * height) / (length + height);
    return { ...core, length: length + margin, height: height + margin };
  });

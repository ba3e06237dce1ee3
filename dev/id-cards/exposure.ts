import sharp from 'sharp';
import {
  perspectiveOnto,
  type Quad,
} from '../../server/src/infrastructure/id-verifier/pixels/geometry';
import type { TestCard } from '.';

const BLACK = 24;

/**
 * Traces every pixel of a kept copy back to the drawing, and counts those that lie where the rear
 * digits or a licence's number were drawn, and how many of them are not black.
 */
export async function exposureOf(
  card: TestCard,
  photo: Buffer,
  { masked, corners }: { masked: { jpeg: Uint8Array }; corners: Quad },
) {
  const frame = await sharp(photo).metadata();
  const { data, info } = await sharp(masked.jpeg)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const inPhoto = perspectiveOnto(corners);
  const secret = data.filter((_, at) => {
    const point = inPhoto(
      ((at % info.width) + 0.5) / info.width,
      (Math.floor(at / info.width) + 0.5) / info.height,
    );
    const { x, y } = card.onCard(point.x / frame.width, point.y / frame.height);
    return card.secrets.some(
      area =>
        x >= area.x &&
        x <= area.x + area.width &&
        y >= area.y &&
        y <= area.y + area.height,
    );
  });
  return {
    secret: secret.length,
    showing: secret.filter(grey => grey > BLACK).length,
  };
}

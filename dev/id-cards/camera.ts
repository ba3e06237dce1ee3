import sharp from 'sharp';
import type { Dice } from './dice';
import { CARD } from './face';
import { paint } from './svg';

const SENSOR = [2880, 2160];
const UPLOAD_EDGE = 2560;

export interface Shot {
  /** The share of the frame's width that the card spans before it is tilted. */
  fill: number;
  quarterTurns: number;
  tiltDegrees: number;
  /** In pixels of the upload. */
  blur: number;
  exposure: number;
  /** The centre of a reflection, in millimetres on the card. */
  glare?: readonly [number, number];
  greyCard?: boolean;
}

/** Frames a card, with the phone leaning up to 15 degrees from straight above it. */
export function aim(shot: Shot, dice: Dice) {
  const sideways = shot.quarterTurns % 2 === 1;
  const upright = dice.chance(0.5) || sideways;
  const [width, height] = upright ? [...SENSOR].reverse() : SENSOR;
  const [across, down] = sideways
    ? [CARD.height, CARD.width]
    : [CARD.width, CARD.height];
  const scale = Math.min((shot.fill * width) / across, (0.95 * height) / down);
  const centreX = width / 2 + dice.around(0.25) * (width - across * scale);
  const centreY = height / 2 + dice.around(0.25) * (height - down * scale);
  const angle = ((shot.quarterTurns * 90 + shot.tiltDegrees) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle) / scale, Math.sin(angle) / scale];

  const distance = (0.8 * SENSOR[0]) / scale;
  const lean = (dice.between(0, 15) * Math.PI) / 180;
  const towards = dice.around(Math.PI);
  const [leanX, leanY] = [lean * Math.cos(towards), lean * Math.sin(towards)];
  const [shrinkX, shrinkY] = [Math.cos(leanX), Math.cos(leanY)];
  const [depthX, depthY] = [
    Math.sin(leanX) / distance,
    Math.sin(leanY) / distance,
  ];

  return {
    shot,
    scale,
    view: { x: 0, y: 0, width: width / scale, height: height / scale },
    /** Where a point, in fractions of the photo, lies on the card, in millimetres. */
    onCard(shareX: number, shareY: number) {
      const dx = shareX * width - centreX;
      const dy = shareY * height - centreY;
      const u = (dx * cos + dy * sin) / shrinkX;
      const v = (dy * cos - dx * sin) / shrinkY;
      const nearness = 1 - u * depthX - v * depthY;
      return {
        x: u / nearness + CARD.width / 2,
        y: v / nearness + CARD.height / 2,
      };
    },
  };
}

/** Lays the card on the desk, lights both, adds a sensor's noise, and saves as the app uploads. */
export async function photograph(
  { shot, scale, view, onCard }: ReturnType<typeof aim>,
  svg: { desk: string; card: string },
  dice: Dice,
) {
  const { data: desk, width, height } = await paint(svg.desk, view, scale);
  const card = await paint(svg.card, CARD, scale);
  const face = card.data;
  if (shot.greyCard) {
    for (let at = 0; at < face.length; at += 4) {
      face[at] =
        face[at + 1] =
        face[at + 2] =
          0.3 * face[at] + 0.59 * face[at + 1] + 0.11 * face[at + 2];
    }
  }

  const warmth = dice.between(-0.06, 0.14);
  const tint = [1 + warmth / 2, 1, 1 - warmth];
  const [slopeX, slopeY] = [dice.around(0.25), dice.around(0.25)];
  const shadow = {
    depth: dice.pick([0, 0, 0.15, 0.3]),
    at: dice.between(0.2, 0.8),
    slant: dice.around(1),
  };
  const grain = dice.between(2, 7);
  const noise = Float32Array.from(
    { length: 30_011 },
    () => dice.around(grain) + dice.around(grain),
  );

  const pixels = new Uint8ClampedArray(width * height * 3);
  const below = card.width * 4;
  for (let row = 0; row < height; row++) {
    const y = row / height;
    let speck = dice.whole(0, noise.length - width * 3);
    for (let column = 0; column < width; column++) {
      const x = column / width;
      const place = onCard(x, y);
      const u = place.x * scale;
      const v = place.y * scale;
      const inside =
        u >= 0 && v >= 0 && u < card.width - 1 && v < card.height - 1;
      const from = (Math.floor(v) * card.width + Math.floor(u)) * 4;
      const opacity = inside ? face[from + 3] / 255 : 0;
      const shade = Math.min(
        1,
        Math.max(0, (y - shadow.at + (x - 0.5) * shadow.slant) * 12),
      );
      const light =
        shot.exposure *
        (1 + slopeX * (x - 0.5) + slopeY * (y - 0.5)) *
        (1 - shadow.depth * shade);
      const reflection = shot.glare
        ? 600 *
          Math.exp(
            -((place.x - shot.glare[0]) ** 2 + (place.y - shot.glare[1]) ** 2) /
              50,
          )
        : 0;
      const at = row * width + column;
      const du = u - Math.floor(u);
      const dv = v - Math.floor(v);
      for (let channel = 0; channel < 3; channel++) {
        let value = desk[at * 4 + channel];
        if (opacity) {
          const near = from + channel;
          const upper = face[near] * (1 - du) + face[near + 4] * du;
          const lower =
            face[near + below] * (1 - du) + face[near + below + 4] * du;
          value += (upper * (1 - dv) + lower * dv - value) * opacity;
        }
        pixels[at * 3 + channel] =
          value * light * tint[channel] + reflection + noise[speck++];
      }
    }
  }

  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .resize(UPLOAD_EDGE, UPLOAD_EDGE, { fit: 'inside' })
    .blur({ sigma: shot.blur, minAmplitude: 0.05 })
    .jpeg({ quality: 80 })
    .toBuffer();
}

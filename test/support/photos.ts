import sharp from 'sharp';

/** A grainy picture, as a sharp pipeline that is a JPEG unless told otherwise. */
export const picture = (width = 64, height = 48) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'tan',
      noise: { type: 'gaussian', mean: 150, sigma: 12 },
    },
  }).jpeg();

export const photo = await picture().toBuffer();

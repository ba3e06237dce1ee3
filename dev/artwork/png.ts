import sharp from 'sharp';
import mark from '../../src/theme/mark.json';
import palette from '../../src/theme/palette.json';

const { primary, paper } = palette.light;
const { side, strokeWidth, lines, pin } = mark;

/** The logo at a size in pixels. With no corner it has no alpha channel, which the App Store refuses. */
export function logoPng(pixels: number, corner = mark.corner) {
  const image = sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
        <rect width="${side}" height="${side}" rx="${corner}" fill="${primary}"/>
        <path d="${lines}" stroke="${paper}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round" fill="none"/>
        <path d="${pin}" fill="${paper}"/>
      </svg>`),
  );
  return (corner ? image : image.removeAlpha()).png().toBuffer();
}

import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';
import sharp from 'sharp';

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

const inRepository = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const pretendard = (weight: string) =>
  inRepository(`assets/fonts/Pretendard-${weight}.otf`);

export const fontsource = (family: string, weight: number) =>
  fileURLToPath(
    import.meta.resolve(
      `@fontsource/${family}/files/${family}-korean-${weight}-normal.woff2`,
    ),
  );

const HANJA_FONT = inRepository('server/assets/fonts/NotoSansKR-Regular.ttf');

const opened = new Map();
function glyphOf(file: string, letter: string) {
  if (!opened.has(file)) {
    opened.set(file, openSync(file));
  }
  const font = opened.get(file);
  const code = letter.codePointAt(0);
  return font.hasGlyphForCodePoint(code) || file === HANJA_FONT
    ? { glyph: font.glyphForCodePoint(code), em: font.unitsPerEm }
    : glyphOf(HANJA_FONT, letter);
}

export interface Type {
  font: string;
  size: number;
  fill: string;
  /** Extra room after each letter, in ems. */
  spacing?: number;
}

/** Sets text as outlines, so that no font of the machine is used. Each letter comes with its place. */
export function setLetters(
  text: string,
  x: number,
  baseline: number,
  { font, size, fill, spacing = 0 }: Type,
) {
  let pen = x;
  return [...text].map(letter => {
    const { glyph, em } = glyphOf(font, letter);
    const scale = size / em;
    const area: Area = {
      x: pen,
      y: baseline - glyph.bbox.maxY * scale,
      width: glyph.advanceWidth * scale + spacing * size,
      height: glyph.bbox.height * scale,
    };
    pen += area.width;
    return {
      ...area,
      svg: `<path transform="translate(${area.x} ${baseline}) scale(${scale} ${-scale})" fill="${fill}" d="${glyph.path.toSVG()}"/>`,
    };
  });
}

export const setText = (...what: Parameters<typeof setLetters>) =>
  setLetters(...what)
    .map(letter => letter.svg)
    .join('');

export const hsl = (hue: number, saturation: number, lightness: number) =>
  `hsl(${Math.round(hue)}, ${Math.round(saturation)}%, ${Math.round(lightness)}%)`;

export const rect = ({ x, y, width, height }: Area, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const ellipse = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const stroke = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;

/** RGBA pixels of shapes drawn in millimetres. */
export async function paint(
  shapes: string,
  size: { width: number; height: number },
  perMillimetre: number,
) {
  const width = Math.round(size.width * perMillimetre);
  const height = Math.round(size.height * perMillimetre);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${size.width} ${size.height}">${shapes}</svg>`;
  const data = await sharp(Buffer.from(svg), { unlimited: true })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { data, width, height };
}

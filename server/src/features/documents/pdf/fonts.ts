import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { oncePer } from '../../../infrastructure/oncePer';

const file = (name: string) =>
  new URL(`../../../../assets/fonts/${name}.ttf`, import.meta.url);

export const faces = {
  regular: file('Pretendard-Regular'),
  bold: file('Pretendard-Bold'),
  // Pretendard has no Hanja and no ㉠, and would print them as boxes without a word.
  fallback: file('NotoSansKR-Regular'),
};
export type Face = keyof typeof faces;

export const bytesOf = oncePer((url: URL) => readFileSync(url));
const fontOf = oncePer((url: URL) => create(bytesOf(url)) as Font);

/** The first face that has the character. */
export const faceFor = (character: string, bold = false) =>
  ([bold ? 'bold' : 'regular', 'fallback'] as const).find(face =>
    fontOf(faces[face]).hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );

/** Each character is set by itself. In context, 3x4 would print as 3×4, and -> as an arrow. */
export function getFontFeatures(text: string, tabular: boolean) {
  // The mark positioning tables are slow to decode, and pdfkit decodes a font again for each document.
  const hasCombiningMarks = /\p{M}/u.test(text);
  return {
    calt: false,
    clig: false,
    liga: false,
    kern: false,
    mark: hasCombiningMarks,
    mkmk: hasCombiningMarks,
    tnum: tabular,
  };
}

const advances = new Map<string, number>();

/** A character's width at size 1. */
export function advanceOf(character: string, face: Face, tabular: boolean) {
  const key = `${face} ${tabular} ${character}`;
  const font = fontOf(faces[face]);
  const advance =
    advances.get(key) ??
    font.layout(character, getFontFeatures(character, tabular)).advanceWidth /
      font.unitsPerEm;
  advances.set(key, advance);
  return advance;
}

/** Drops marks that draw nothing, and makes every kind of gap a space or a line break. */
const visible = (text: string) =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\v\f\u2028\u2029]/g, '\n')
    .replace(/(?!\n)[\p{Cc}\p{Zs}]/gu, ' ');

const isUnprintable = (character: string) =>
  character !== '\n' && !faceFor(character);

/** The characters that no font has, each once. */
export const unprintableIn = (text: string) =>
  [...new Set(visible(text))].filter(isUnprintable);

/** The text as it is printed. A character that no font has is written by its number. */
export const asPrinted = (text: string) =>
  Array.from(visible(text), character =>
    isUnprintable(character)
      ? `[U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`
      : character,
  ).join('');

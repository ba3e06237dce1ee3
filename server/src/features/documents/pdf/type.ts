import { LineBreaker } from 'linebreak';
import {
  advanceOf,
  asPrinted,
  faceFor,
  getFontFeatures,
  type Face,
} from './fonts';

export const inks = {
  text: '#0F172A',
  subtle: '#475569',
  rule: '#CBD5E1',
  shade: '#F1F5F9',
};

export interface Style {
  size: number;
  bold?: boolean;
  color?: string;
  align?: 'right' | 'center';
}

export const leadingOf = ({ size }: Style) => size * 1.6;

const isTabular = ({ align }: Style) => align === 'right';

const faceOf = (character: string, { bold }: Style) =>
  faceFor(character, bold) ?? 'regular';

/** Splits a line where its font changes. */
function runsOf(line: string, style: Style) {
  const runs: { face: Face; text: string }[] = [];
  for (const character of line) {
    const face = faceOf(character, style);
    const last = runs.at(-1);
    if (last?.face === face) {
      last.text += character;
    } else {
      runs.push({ face, text: character });
    }
  }
  return runs;
}

export const widthOf = (line: string, style: Style) =>
  style.size *
  Array.from(line).reduce(
    (width, character) =>
      width + advanceOf(character, faceOf(character, style), isTabular(style)),
    0,
  );

const INSIDE_WORD = /^[\p{L}\p{N})\]%][\p{L}\p{N}([]$/u;

/** The pieces that a line may break between. Korean, like English, breaks between words. */
function wordsOf(paragraph: string) {
  const words: string[] = [];
  for (const { substring } of new LineBreaker(paragraph)) {
    const joint = `${words.at(-1)?.at(-1) ?? ''}${substring[0]}`;
    words.push((INSIDE_WORD.test(joint) ? words.pop() : '') + substring);
  }
  return words;
}

/** Breaks text into lines no wider than `width`. Only a word too long for a line is itself broken. */
export function wrap(text: string, width: number, style: Style) {
  const measure = (piece: string) => widthOf(piece, style);
  const space = measure(' ');
  const lines: string[] = [];
  let [line, used] = ['', 0];
  function endLine() {
    lines.push(line.trimEnd());
    [line, used] = ['', 0];
  }
  function add(piece: string) {
    const word = piece.trimEnd();
    const needed = measure(word);
    if (needed > width && Array.from(word).length > 1) {
      return Array.from(piece).forEach(add);
    }
    if (line && used + needed > width) {
      endLine();
    }
    line += piece;
    used += needed + space * (piece.length - word.length);
  }
  for (const paragraph of asPrinted(text).split('\n')) {
    wordsOf(paragraph).forEach(add);
    endLine();
  }
  return lines;
}

/** Draws one line from `wrap`, in a box of one leading's height. */
export function drawLine(
  pdf: PDFKit.PDFDocument,
  line: string,
  { x, y, width }: { x: number; y: number; width: number },
  style: Style,
) {
  const slack = style.align ? width - widthOf(line, style) : 0;
  let left = x + (style.align === 'center' ? slack / 2 : slack);
  pdf.fillColor(style.color ?? inks.text);
  for (const { face, text } of runsOf(line, style)) {
    pdf.font(face, style.size).text(text, left, y + style.size * 1.15, {
      lineBreak: false,
      baseline: 'alphabetic',
      // pdfkit hands these to fontkit as they are, though its types know only a list.
      features: getFontFeatures(text, isTabular(style)) as never,
    });
    left += widthOf(text, style);
  }
}

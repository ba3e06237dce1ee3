import type { Bar } from '../pixels/geometry';
import type { Raster } from '../pixels/raster';

export interface Letter {
  /** One UTF-16 unit, so that places in a line's text are places among its letters. */
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** How far along the line's bar it lies, from the centre. */
  along: number;
}

export interface Words {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

/** Optical character recognition. It knows nothing of cards. */
export interface TextReader {
  /** Finds lines of print at any angle, in a copy this many pixels long. Any may be upside down. */
  findLines(image: Raster, longEdge: number): Promise<Bar[]>;
  /** Reads digits, Latin letters and Hanja. */
  readLetters(image: Raster, line: Bar): Promise<Letter[]>;
  /** Reads Hangul, from a copy of the line this many pixels high. */
  readHangul(image: Raster, line: Bar, height: number): Promise<Words>;
}

export interface Line {
  bar: Bar;
  text: string;
  letters: Letter[];
}

export async function readLine(
  reader: TextReader,
  image: Raster,
  bar: Bar,
): Promise<Line> {
  const letters = await reader.readLetters(image, bar);
  return { bar, letters, text: letters.map(letter => letter.text).join('') };
}

import { openPaddle } from './paddle';
import { openTesseract } from './tesseract';
import type { TextReader } from './textReader';

/** Loads the models. They are released when the thread ends. */
export async function openTextReader(): Promise<TextReader> {
  const [paddle, tesseract] = await Promise.all([
    openPaddle(),
    openTesseract(),
  ]);
  return { ...paddle, ...tesseract };
}

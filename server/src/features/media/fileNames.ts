import { parse } from 'node:path';

/** A name as a person's file system gave it, without folders or control characters. */
export const cleanFileName = (name = '') =>
  Array.from(
    name
      .normalize('NFC')
      .replace(/^.*[\\/]|[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')
      .trim(),
  )
    .slice(-200)
    .join('') || 'file';

export const asJpegName = (fileName: string) =>
  /\.jpe?g$/i.test(fileName) ? fileName : `${parse(fileName).name}.jpg`;

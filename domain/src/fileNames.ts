import { PDF_MIME } from './media';

/** File systems take 255, and the rest is for the ending and a copy's number. */
const MAX_STEM_BYTES = 240;

const EXTENSION = /\.(pdf|jpe?g|png)$/i;

// What file systems refuse, and what breaks a path that is read as a URL.
// eslint-disable-next-line no-control-regex
const RESERVED = /[\\/:*?"<>|#%\x00-\x1f\x7f]/g;

/** The server keeps only these three types. */
export const extensionOf = (mime: string) =>
  mime === PDF_MIME ? 'pdf' : mime === 'image/png' ? 'png' : 'jpg';

export const stemOf = (fileName: string) =>
  fileName.normalize('NFC').replace(EXTENSION, '').trim();

const bytesOf = (character: string) =>
  encodeURIComponent(character).replace(/%../g, '_').length;

function clip(stem: string) {
  let left = MAX_STEM_BYTES;
  return Array.from(stem)
    .filter(character => (left -= bytesOf(character)) >= 0)
    .join('');
}

/** The name to save and share a file under: its own where that is safe, ending as its bytes demand. */
export function nameOnDisk(fileName: string, mime: string) {
  const stem = clip(
    stemOf(fileName)
      .replace(RESERVED, '_')
      .replace(/^[.\s]+/, ''),
  );
  const own = EXTENSION.exec(fileName)?.[1];
  const fits = own?.toLowerCase().replace('jpeg', 'jpg') === extensionOf(mime);
  return `${stem || 'file'}.${fits ? own : extensionOf(mime)}`;
}

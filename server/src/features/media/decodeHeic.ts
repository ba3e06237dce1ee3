import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';

const BOX_HEADER_BYTES = 8;
/** Stands for a 64-bit length after the header. */
const LONG_LENGTH = 1;

/** Whether the box that holds the pixels is all there. The decoder does not say: it leaves missing tiles blank. */
function isWhole(file: Buffer) {
  for (let at = 0; at + 2 * BOX_HEADER_BYTES <= file.length;) {
    const stated = file.readUInt32BE(at);
    const length =
      stated === LONG_LENGTH
        ? Number(file.readBigUInt64BE(at + BOX_HEADER_BYTES))
        : stated;
    if (file.toString('latin1', at + 4, at + BOX_HEADER_BYTES) === 'mdat') {
      return at + length <= file.length;
    }
    at += Math.max(length, BOX_HEADER_BYTES);
  }
  return false;
}

/** Upright RGBA pixels of a HEIC file. It blocks for seconds, so it runs on a thread. */
export default async function decodeHeic(path: string) {
  const buffer = await readFile(path);
  if (!isWhole(buffer)) {
    throw new Error('The file is cut short');
  }
  const { width, height, data } = await decode({ buffer });
  return { width, height, data };
}

import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';

/** Upright RGBA pixels of a HEIC file. It blocks for seconds, so it runs on a thread. */
export default async function decodeHeic(path: string) {
  const { width, height, data } = await decode({
    buffer: await readFile(path),
  });
  return { width, height, data };
}

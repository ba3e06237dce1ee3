import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, parse } from 'node:path';
import type { Readable } from 'node:stream';
import { PROCESS_NAME } from './presence';

/** Files by key. A key is a relative path that the server made up, never a user's text. */
export interface FileStore {
  /** For libraries that read from disk themselves. */
  pathOf(key: string): string;
  /** The key holds either all of the content, safely on disk, or nothing. */
  write(
    key: string,
    content: Uint8Array | AsyncIterable<Uint8Array>,
  ): Promise<void>;
  read(key: string): Promise<{ stream: Readable; size: number }>;
  /** Removes a file, or a folder with all that is in it. */
  remove(key: string): Promise<void>;
}

/** Holds files on their way in. Whatever lingers here was left by a crash. */
export const SCRATCH_FOLDER = 'scratch';

export const scratchKey = () =>
  `${SCRATCH_FOLDER}/${PROCESS_NAME}.${randomUUID()}`;

/** The process that a file in the scratch folder belongs to. */
export const scratchOwner = (fileName: string) => parse(fileName).name;

/** A rename outlasts a power cut only once its folder is flushed. */
async function flushFolder(path: string) {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export async function openDiskStore(root: string): Promise<FileStore> {
  const pathOf = (key: string) => join(root, key);
  const makeFolder = (path: string) =>
    mkdir(path, { recursive: true, mode: 0o700 });
  const remove = (key: string) =>
    rm(pathOf(key), { recursive: true, force: true });
  await makeFolder(pathOf(SCRATCH_FOLDER));
  return {
    pathOf,
    remove,
    async write(key, content) {
      const partial = scratchKey();
      const flush = dirname(key) !== SCRATCH_FOLDER;
      try {
        await writeFile(pathOf(partial), content, { flush, mode: 0o600 });
        await makeFolder(dirname(pathOf(key)));
        await rename(pathOf(partial), pathOf(key));
        if (flush) {
          await flushFolder(dirname(pathOf(key)));
        }
      } catch (error) {
        await remove(partial);
        throw error;
      }
    },
    async read(key) {
      const file = await open(pathOf(key));
      return {
        size: (await file.stat()).size,
        stream: file.createReadStream(),
      };
    },
  };
}

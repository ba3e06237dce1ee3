import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, parse } from 'node:path';
import type { Readable } from 'node:stream';
import { PROCESS_NAME } from './presence';

type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

/** Files by key. A key is a relative path that the server made up, never a user's text. */
export interface FileStore {
  /** For libraries that read from disk themselves. */
  pathOf(key: string): string;
  /** Writes atomically and durably. A scratch key is written in place with no fsync, and its caller removes it. */
  write(key: string, content: FileContent): Promise<void>;
  /** Writes atomically into an existing directory. A power cut may lose the file, so it must be reproducible. */
  writeDerived(key: string, content: Uint8Array): Promise<void>;
  read(key: string): Promise<{ stream: Readable; size: number }>;
  /** Removes a file, or a directory recursively. */
  remove(key: string): Promise<void>;
}

/** Holds temporary files. Whatever lingers here was left by a crash. */
export const SCRATCH_DIRECTORY = 'scratch';

export const createScratchKey = () =>
  `${SCRATCH_DIRECTORY}/${PROCESS_NAME}.${randomUUID()}`;

/** The name of the process that created a scratch file. */
export const getScratchOwner = (fileName: string) => parse(fileName).name;

const FILE_MODE = 0o600;

const makeDirectory = (path: string) =>
  mkdir(path, { recursive: true, mode: 0o700 });

/** A rename survives a power cut only after an fsync of its directory. */
async function syncDirectory(path: string) {
  const directory = await open(path);
  await directory.sync().finally(() => directory.close());
}

export async function openDiskStore(root: string): Promise<FileStore> {
  const pathOf = (key: string) => join(root, key);
  const remove = (key: string) =>
    rm(pathOf(key), { recursive: true, force: true });

  async function writeAtomically(key: string, content: FileContent) {
    const scratchKey = createScratchKey();
    try {
      await writeFile(pathOf(scratchKey), content, {
        // O_SYNC flushes chunk by chunk. One fsync of 50 MB would stall PostgreSQL's commits on the same disk.
        flag: 'as',
        mode: FILE_MODE,
      });
      await rename(pathOf(scratchKey), pathOf(key));
    } catch (error) {
      await remove(scratchKey);
      throw error;
    }
  }

  await makeDirectory(pathOf(SCRATCH_DIRECTORY));
  return {
    pathOf,
    remove,
    async write(key, content) {
      const directory = dirname(key);
      if (directory === SCRATCH_DIRECTORY) {
        return writeFile(pathOf(key), content, { mode: FILE_MODE });
      }
      await makeDirectory(pathOf(directory));
      await writeAtomically(key, content);
      await syncDirectory(pathOf(directory));
    },
    writeDerived: writeAtomically,
    async read(key) {
      const file = await open(pathOf(key));
      return {
        size: (await file.stat()).size,
        stream: file.createReadStream(),
      };
    },
  };
}

import { readFile } from 'node:fs/promises';
import {
  createScratchKey,
  type FileStore,
} from '../../infrastructure/fileStore';

const MAX_BUFFERED_FILE_BYTES = 3 * 2 ** 20;
const MAX_BUFFERED_TOTAL_BYTES = 24 * 2 ** 20;

/** The memory that this process's open spools have reserved. */
let reservedBytes = 0;

/** Temporary storage for one upload. */
export interface Spool {
  /** Stores all of `chunks`. Call it once. */
  write(chunks: AsyncIterable<Uint8Array>): Promise<void>;
  read(): Promise<Buffer>;
  /** The path of a scratch file with the content, for libraries that read from disk. */
  getPath(): Promise<string>;
  dispose(): Promise<void>;
}

function createDiskSpool(files: FileStore): Spool {
  const key = createScratchKey();
  return {
    write: chunks => files.write(key, chunks),
    read: () => readFile(files.pathOf(key)),
    getPath: async () => files.pathOf(key),
    dispose: () => files.remove(key),
  };
}

function createMemorySpool(files: FileStore, maxBytes: number): Spool {
  const key = createScratchKey();
  let content = Buffer.alloc(0);
  let scratchWrite: Promise<void> | undefined;
  reservedBytes += maxBytes;
  return {
    async write(chunks) {
      const received = [];
      for await (const chunk of chunks) {
        received.push(chunk);
      }
      content = Buffer.concat(received);
    },
    read: async () => content,
    async getPath() {
      scratchWrite ??= files.write(key, content);
      await scratchWrite;
      return files.pathOf(key);
    },
    async dispose() {
      reservedBytes -= maxBytes;
      if (scratchWrite) {
        await files.remove(key);
      }
    },
  };
}

/** Uses memory if `maxBytes`, an upper bound of the content's size, fits the budget, and a scratch file otherwise. */
export function createSpool(files: FileStore, maxBytes: number) {
  const fitsInMemory =
    maxBytes <= MAX_BUFFERED_FILE_BYTES &&
    reservedBytes + maxBytes <= MAX_BUFFERED_TOTAL_BYTES;
  return fitsInMemory
    ? createMemorySpool(files, maxBytes)
    : createDiskSpool(files);
}

import type { LocalFiles } from '../../src/infrastructure/files/localFiles';
import type { Storage } from '../../src/infrastructure/storage/storage';

/** A phone's storage and files, in memory. `files` holds each file's bytes by its uri. */
export function phoneMemory(texts = new Map<string, string>()) {
  const files = new Map<string, Buffer>();
  const storage: Storage = {
    get: async key => texts.get(key) ?? null,
    async set(key, value) {
      texts.set(key, value);
    },
    async remove(key) {
      texts.delete(key);
    },
    keys: async () => [...texts.keys()],
  };
  const deleteFiles = async (matches: (uri: string) => boolean) =>
    [...files.keys()].filter(matches).forEach(uri => files.delete(uri));
  const localFiles: LocalFiles = {
    formPart: async ({ uri }) => new Blob([files.get(uri)]),
    async keep(name, { uri }) {
      files.set(`kept:${name}`, files.get(uri));
    },
    keptUri: async name => `kept:${name}`,
    drop: prefix => deleteFiles(uri => uri.startsWith(`kept:${prefix}`)),
    wipeCache: () => deleteFiles(uri => !uri.startsWith('kept:')),
  };
  return { storage, localFiles, texts, files };
}

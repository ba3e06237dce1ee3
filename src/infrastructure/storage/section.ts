import type { Storage } from './storage';

/** The part of a storage whose keys start with `prefix`, as a storage of its own. */
export const sectionOf = (storage: Storage, prefix: string): Storage => ({
  get: key => storage.get(prefix + key),
  set: (key, value) => storage.set(prefix + key, value),
  remove: key => storage.remove(prefix + key),
  keys: async () =>
    (await storage.keys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
});

export async function removeAll(
  storage: Storage,
  matches: (key: string) => boolean = () => true,
) {
  const keys = await storage.keys();
  await Promise.all(keys.filter(matches).map(key => storage.remove(key)));
}

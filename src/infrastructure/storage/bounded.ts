import { removeAll } from './section';
import type { Storage } from './storage';

const SIZES_KEY = 'sizes';

/** In characters. */
interface Limits {
  entry: number;
  total: number;
}

/**
 * A storage that makes room by forgetting what was written longest ago, and takes no value over the limit.
 * Its writes must come one at a time.
 */
export async function openBounded(
  storage: Storage,
  limits: Limits,
): Promise<Storage> {
  // Oldest first. What it does not list is deleted, so that no crash leaves a value uncounted.
  const sizes = await storage
    .get(SIZES_KEY)
    .then(saved => new Map<string, number>(JSON.parse(saved ?? '[]')))
    .catch(() => new Map<string, number>());
  await removeAll(storage, key => key !== SIZES_KEY && !sizes.has(key));

  const total = () => [...sizes.values()].reduce((sum, size) => sum + size, 0);

  async function remove(key: string) {
    sizes.delete(key);
    await storage.remove(key);
  }

  return {
    get: storage.get,
    keys: async () => [...sizes.keys()],
    remove,
    async set(key, value) {
      const size = key.length + value.length;
      if (size > limits.entry) {
        return remove(key);
      }
      sizes.delete(key);
      for (const oldest of [...sizes.keys()]) {
        if (total() + size <= limits.total) {
          break;
        }
        await remove(oldest);
      }
      sizes.set(key, size);
      await storage.set(SIZES_KEY, JSON.stringify([...sizes]));
      await storage.set(key, value);
    },
  };
}

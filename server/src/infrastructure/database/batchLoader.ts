import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function that loads one key. The keys of one event loop iteration share a call of
 * `loadBatch`, which must return one value per key, in order. Nothing is cached, so a value is
 * always read after it was requested.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: Key[]) => Promise<Value[]>,
  maxBatchSize = Infinity,
) {
  let openBatch: { keys: Key[]; values: Promise<Value[]> } | undefined;

  function scheduleBatch() {
    const keys: Key[] = [];
    const values = setImmediate().then(() => {
      openBatch = undefined;
      return loadBatch(keys);
    });
    return { keys, values };
  }

  return async (key: Key) => {
    if (!openBatch || openBatch.keys.length === maxBatchSize) {
      openBatch = scheduleBatch();
    }
    const index = openBatch.keys.push(key) - 1;
    const values = await openBatch.values;
    return values[index];
  };
}

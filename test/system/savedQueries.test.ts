import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { cacheKeys } from '../../src/infrastructure/cache/keys';
import { saveQueries } from '../../src/infrastructure/cache/savedQueries';
import { openBounded } from '../../src/infrastructure/storage/bounded';
import { phoneMemory } from '../support/phoneMemory';

/** One launch of the app, as far as its query cache goes. */
async function launch(
  storage,
  edition: string,
  work: (client: QueryClient) => unknown,
) {
  const client = new QueryClient();
  const stop = await saveQueries(client, storage, edition);
  try {
    return await work(client);
  } finally {
    await stop();
    client.clear();
  }
}

const readOffline = (storage, edition: string, queryKey) =>
  launch(storage, edition, client =>
    client
      .fetchQuery({
        queryKey,
        queryFn: () => Promise.reject(new Error('offline')),
      })
      .catch(() => undefined),
  );

test('only what is meant for offline reading reaches the disk, and only for the edition that saved it', async () => {
  const { storage, texts } = phoneMemory();
  const saved = [
    cacheKeys.projectList({}),
    cacheKeys.project('p'),
    cacheKeys.logs('p'),
    cacheKeys.stages('p'),
  ];
  const unsaved = [
    cacheKeys.projectList({ q: '망원' }),
    cacheKeys.contracts('p', 'c'),
    cacheKeys.extraQuotes('p'),
    cacheKeys.agreedTotal('p'),
    cacheKeys.customers('p'),
    cacheKeys.requests(),
  ];
  await launch(storage, '1.0.0 staff', client => {
    saved.forEach(key => client.setQueryData(key, { key }));
    unsaved.forEach(key => client.setQueryData(key, { private: true }));
  });
  assert.doesNotMatch([...texts.values()].join(), /private/);
  for (const key of saved) {
    assert.deepEqual(await readOffline(storage, '1.0.0 staff', key), { key });
  }
  assert.equal(
    await readOffline(storage, '1.0.0 customer', saved[0]),
    undefined,
  );
  assert.doesNotMatch([...texts.values()].join(), /1\.0\.0 staff/);
});

test('a long list is saved as its first two pages', async () => {
  const { storage } = phoneMemory();
  const key = cacheKeys.logs('p');
  await launch(storage, '', client =>
    client.setQueryData(key, {
      pages: ['a', 'b', 'c'],
      pageParams: [null, 1, 2],
    }),
  );
  assert.deepEqual(await readOffline(storage, '', key), {
    pages: ['a', 'b'],
    pageParams: [null, 1],
  });
});

test('across restarts, a bounded storage stays within its limit and holds the latest of what it keeps', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          key: fc.constantFrom(...'abcdefgh'),
          size: fc.nat(50),
          restart: fc.boolean(),
        }),
        { minLength: 20, maxLength: 60 },
      ),
      async writes => {
        const { storage, texts } = phoneMemory();
        const limits = { entry: 40, total: 100 };
        const latest = new Map();
        let bounded = await openBounded(storage, limits);
        for (const { key, size, restart } of writes) {
          latest.set(key, 'x'.repeat(size));
          await bounded.set(key, latest.get(key));
          bounded = restart ? await openBounded(storage, limits) : bounded;
          const kept = [...texts].filter(([name]) => latest.has(name));
          assert.ok(kept.flat().join('').length <= limits.total);
          assert.ok(kept.every(([name, value]) => value === latest.get(name)));
          assert.equal(texts.has(key), size < limits.entry);
        }
      },
    ),
    { seed: 4, numRuns: 100 },
  ));

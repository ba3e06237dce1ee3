import { DAY } from '@meokjul/domain/seoul';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type {
  InfiniteData,
  Query,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import pLimit from 'p-limit';
import { isRefusal } from '../http/send';
import { openBounded } from '../storage/bounded';
import type { Storage } from '../storage/storage';

// A Hangul character takes three bytes, and Android cannot read back a value over 2 MB.
const limits = { entry: 500_000, total: 3_000_000 };
const MAX_AGE_MS = 30 * DAY;
const MAX_PAGES = 2;
/** Garbage collection reads and parses every entry, so it runs after the first screen has read its own, and on stopping. */
const GC_DELAY_MS = 5000;

/** What stays readable with no network. Contracts, quotes and requests never reach the disk. */
function isSaved([root, scope, subject, part, more]: QueryKey) {
  switch (root) {
    case 'projects':
      return !(scope as { q?: string } | undefined)?.q;
    case 'project':
      return (
        subject === 'logs' || subject === 'stages' || (part === 'card' && !more)
      );
    case 'firm':
      return !scope;
    default:
      return root === 'chat' || root === 'notifications';
  }
}

/** A long list is saved as its first pages. A query of another shape can bring its own `meta.trim`. */
function firstPages(data: unknown) {
  const { pages, pageParams } = (data ?? {}) as InfiniteData<unknown>;
  return pages
    ? {
        pages: pages.slice(0, MAX_PAGES),
        pageParams: pageParams.slice(0, MAX_PAGES),
      }
    : data;
}

/**
 * Saves queries as they change. A saved one is its query's first answer, shown while the server is asked.
 * What was saved under another `edition` is dropped. Returns the way to stop.
 */
export async function saveQueries(
  queryClient: QueryClient,
  section: Storage,
  edition: string,
) {
  const cache = queryClient.getQueryCache();
  const storage = await openBounded(section, limits);
  const { persistQuery, persisterGc, retrieveQuery, removeQueries } =
    createQueryPersister({
      buster: edition,
      maxAge: MAX_AGE_MS,
      prefix: 'query',
      storage: {
        getItem: storage.get,
        setItem: storage.set,
        removeItem: storage.remove,
        entries: async () =>
          Promise.all(
            (await storage.keys()).map(
              async key => [key, await storage.get(key)] as [string, string],
            ),
          ),
      },
      serialize({ state: { data, dataUpdatedAt }, ...query }: PersistedQuery) {
        const { trim = firstPages } = (cache.get(query.queryHash)?.meta ??
          {}) as { trim?: typeof firstPages };
        return JSON.stringify({
          ...query,
          state: { data: trim(data), dataUpdatedAt },
        });
      },
    });
  const inOrder = pLimit(1);
  // A full disk costs only the copy.
  const write = (work: () => Promise<void>) => inOrder(work).catch(() => {});
  const gcTimer = setTimeout(() => write(persisterGc), GC_DELAY_MS);
  const justRestored = new WeakSet<object>();
  const awaitingSave = new Set<Query>();

  function save(query: Query) {
    awaitingSave.add(query);
    write(async () => {
      if (awaitingSave.delete(query)) {
        await persistQuery(query);
      }
    });
  }

  const unsubscribe = cache.subscribe(event => {
    const { queryKey } = event.query as Query;
    if (event.type !== 'updated' || !isSaved(queryKey)) {
      return;
    }
    const { action } = event;
    if (action.type === 'success' && !justRestored.delete(action.data)) {
      save(event.query);
    } else if (
      action.type === 'error' &&
      isRefusal(action.error, 'not_found')
    ) {
      // A project that has gone takes all that is under it along.
      const gone = queryKey[3] === 'card' ? queryKey.slice(0, 2) : queryKey;
      write(() => removeQueries({ queryKey: gone }));
    }
  });

  const restore = (query: Query) =>
    retrieveQuery<object>(query.queryHash, ({ state: { dataUpdatedAt } }) => {
      query.setState({ dataUpdatedAt });
      queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );
    });

  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaults,
    queries: {
      ...defaults.queries,
      // The library's own persisterFn leaves the rejection of its refetch unhandled, and offline that is every time.
      async persister(fetch, context, query) {
        const saved =
          query.state.data === undefined &&
          isSaved(query.queryKey) &&
          (await restore(query));
        if (!saved) {
          return fetch(context);
        }
        justRestored.add(saved);
        return saved;
      },
    },
  });

  return () => {
    clearTimeout(gcTimer);
    unsubscribe();
    queryClient.setDefaultOptions(defaults);
    return write(persisterGc);
  };
}

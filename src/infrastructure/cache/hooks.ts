import type { Arguments, Page, Reply, Route } from '@meokjul/domain/route';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { useService } from '../di/container';
import { applyChange, type Change } from './staleness';

export function useRouteQuery<R extends Route>(
  queryKey: QueryKey,
  route: R,
  args: Arguments<R>,
  options?: Omit<UseQueryOptions<Reply<R>>, 'queryKey' | 'queryFn'>,
) {
  const api = useService('api');
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => api(route, args, { signal }),
    ...options,
  });
}

type ListRoute = Route & { reply: z.ZodType<Page<unknown>> };

/** A list that loads page by page. Its data is the first page's reply, holding every page's items. */
export function usePagedQuery<R extends ListRoute>(
  queryKey: QueryKey,
  route: R,
  args: Arguments<R>,
) {
  const api = useService('api');
  return useInfiniteQuery({
    queryKey,
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam: before, signal }) =>
      (await api(route, args, {
        signal,
        params: { ...(args.query as object), before },
      })) as Page<unknown>,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) =>
      ({ ...pages[0], items: pages.flatMap(page => page.items) }) as Reply<R>,
  });
}

/** Tells the cache of a change that this phone has just made. */
export function useChanged() {
  const queryClient = useQueryClient();
  return (change: Change) => {
    applyChange(queryClient, change);
  };
}

/** Options that start a detail query from its row in a cached list, so that it shows at once. */
export function useListedItem<Item extends { id: string }>(
  listKey: QueryKey,
  id: string,
) {
  const queryClient = useQueryClient();
  const newest = () =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: listKey })
      .flatMap(({ state }) => {
        const pages =
          (state.data as InfiniteData<Page<Item>> | undefined)?.pages ?? [];
        const item = pages
          .flatMap(page => page.items)
          .find(row => row.id === id);
        return item
          ? [{ item, at: state.dataUpdatedAt, old: state.isInvalidated }]
          : [];
      })
      .sort((one, other) => other.at - one.at)[0];
  return {
    initialData: () => newest()?.item,
    initialDataUpdatedAt: () => newest()?.at,
    refetchOnMount({ state }: { state: { dataUpdatedAt: number } }) {
      const row = newest();
      return row?.old && state.dataUpdatedAt <= row.at
        ? ('always' as const)
        : true;
    },
  };
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type FlatListProps } from 'react-native';
import { Button } from './Button';
import { Failure } from './Notice';
import { Loaded, LoadingMore, type Loadable } from './states';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedQuery<Item> extends Loadable<{ items: Item[] }> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(options: { cancelRefetch: boolean }): Promise<unknown>;
}

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Follows the last item, once there are no more to load. */
  closing?: ReactElement;
}

/** A virtualised list that loads more as it scrolls, with its loading, empty and failed states. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  skeleton,
  closing,
  ...list
}: Props<Item>) {
  const { t } = useTranslation();
  const pull = usePullToRefresh(query.refetch);

  async function loadMore() {
    const wasReloading = query.isFetching;
    await query.fetchNextPage({ cancelRefetch: false });
    // During a reload the call above only waits for it, and the list does not ask twice.
    if (wasReloading) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  const footer = query.isFetchNextPageError ? (
    <View className="gap-3">
      <Failure error={query.error} />
      <Button variant="outline" label={t('common.retry')} onPress={loadMore} />
    </View>
  ) : (
    <LoadingMore />
  );

  return (
    <Loaded query={query} skeleton={skeleton}>
      {({ items }) =>
        items.length === 0 && !list.ListHeaderComponent ? (
          empty
        ) : (
          <FlatList
            data={items}
            keyExtractor={item => item.id}
            className="flex-1"
            contentContainerClassName="gap-3 px-6 pb-28 pt-3"
            keyboardShouldPersistTaps="handled"
            initialNumToRender={4}
            windowSize={5}
            {...pull}
            onEndReached={
              query.hasNextPage && !query.isFetchNextPageError
                ? loadMore
                : undefined
            }
            onEndReachedThreshold={1}
            ListFooterComponent={query.hasNextPage ? footer : closing}
            {...list}
          />
        )
      }
    </Loaded>
  );
}

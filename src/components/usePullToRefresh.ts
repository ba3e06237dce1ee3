import { useState } from 'react';

/** Props for a list or a RefreshControl. Its spinner shows only for a reload that the user asked for. */
export function usePullToRefresh(reload: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      reload().finally(() => setRefreshing(false));
    },
  };
}

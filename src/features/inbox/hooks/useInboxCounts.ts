import { inboxRoutes } from '@meokjul/domain/inbox';
import { cacheKeys, useIsStaff, useRouteQuery } from '../../../infrastructure';

/** How much of each kind waits on the firm. Nothing is asked for a customer. */
export const useInboxCounts = () =>
  useRouteQuery(
    cacheKeys.inbox('counts'),
    inboxRoutes.counts,
    {},
    { enabled: useIsStaff() },
  ).data;

export const useInboxCount = () =>
  Object.values<number>(useInboxCounts() ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );

import { quoteRoutes } from '@meokjul/domain/extraQuotes';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';

/** The signed contract plus approved changes; with `withQuoteId`, as if that quote were approved too. */
export const useAgreedTotal = (id: string, withQuoteId?: string) =>
  useRouteQuery(
    cacheKeys.agreedTotal(id, withQuoteId),
    quoteRoutes.agreedTotal,
    { params: { id }, query: { withQuoteId } },
    { staleTime: 0 },
  );

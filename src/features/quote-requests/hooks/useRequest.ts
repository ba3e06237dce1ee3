import {
  requestRoutes,
  type QuoteRequest,
} from '@meokjul/domain/quoteRequests';
import {
  cacheKeys,
  useListedItem,
  useRouteQuery,
} from '../../../infrastructure';

export const useRequest = (id: string) =>
  useRouteQuery(
    cacheKeys.requests(id),
    requestRoutes.read,
    { params: { id } },
    useListedItem<QuoteRequest>(cacheKeys.requests('list'), id),
  );

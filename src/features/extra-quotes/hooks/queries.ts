import { quoteRoutes, type ExtraQuote } from '@meokjul/domain/extraQuotes';
import {
  cacheKeys,
  useListedItem,
  usePagedQuery,
  useRouteQuery,
} from '../../../infrastructure';

const SEAL_POLL_MS = 4000;

const listKey = (projectId: string) => cacheKeys.extraQuotes(projectId, 'list');

export const useQuoteList = (id: string) =>
  usePagedQuery(listKey(id), quoteRoutes.list, { params: { id } });

export const useQuote = ({
  projectId,
  quoteId: id,
}: {
  projectId: string;
  quoteId: string;
}) =>
  useRouteQuery(
    cacheKeys.extraQuotes(projectId, id),
    quoteRoutes.read,
    { params: { id } },
    {
      ...useListedItem<ExtraQuote>(listKey(projectId), id),
      // The socket announces the seal too, but it may be down.
      refetchInterval: ({ state: { data } }) =>
        data?.status === 'approved' && !data.signedFileId && SEAL_POLL_MS,
    },
  );

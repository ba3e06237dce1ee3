import {
  isUndecided,
  quoteRoutes,
  quoteStatusAfter,
  type ExtraQuote,
  type QuoteMove,
} from '@meokjul/domain/extraQuotes';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import {
  cacheKeys,
  useChanged,
  useService,
  useUser,
} from '../../../infrastructure';

/** Sees a move's request through, and says how it ended. It fails only if the quote may still be open. */
export function useCloseQuote({ id, projectId }: ExtraQuote) {
  const { t } = useTranslation();
  const api = useService('api');
  const queryClient = useQueryClient();
  const changed = useChanged();
  const user = useUser();

  // The reply may have been lost after the move was made, or somebody else was first.
  async function lookAgain(error: unknown) {
    const quote = await api(quoteRoutes.read, { params: { id } }).catch(
      () => undefined,
    );
    if (!quote || isUndecided(quote)) {
      throw error;
    }
    return quote;
  }

  return async (move: QuoteMove, request: Promise<ExtraQuote>) => {
    const quote = await request.catch(lookAgain);
    const isMine =
      quote.deciderId === user.id && quote.status === quoteStatusAfter[move];
    queryClient.setQueryData(cacheKeys.extraQuotes(projectId, id), quote);
    changed({ type: 'project.changed', projectId, subject: 'extra-quotes' });
    showToast(t(isMine ? `quotes.${move}.done` : 'quotes.closedMeanwhile'));
  };
}

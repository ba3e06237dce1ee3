import { errorStatus, Refusal } from '@meokjul/domain/errors';
import { MINUTE } from '@meokjul/domain/seoul';
import { QueryClient } from '@tanstack/react-query';

const isRequestsFault = (error: Error) =>
  error instanceof Refusal && errorStatus[error.code] < 500;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // The socket says when something changes, so age alone is rarely a reason to ask again.
      queries: {
        staleTime: 5 * MINUTE,
        networkMode: 'always',
        retry: (failures, error) => failures < 1 && !isRequestsFault(error),
      },
      // A write fails now or succeeds now. It is never held back and replayed.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

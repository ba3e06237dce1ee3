import { accountRoutes } from '@meokjul/domain/accounts';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';

const ASK_AGAIN_MS = 5000;

/** Whether the firm's server can send text messages. It keeps asking until it knows. */
export function useHasSms() {
  const methods = useRouteQuery(
    cacheKeys.signInMethods,
    accountRoutes.methods,
    {},
    {
      refetchInterval: query => !query.state.data && ASK_AGAIN_MS,
    },
  );
  return methods.data?.phone ?? false;
}

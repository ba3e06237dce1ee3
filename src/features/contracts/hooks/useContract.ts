import { contractRoutes, type Contract } from '@meokjul/domain/contracts';
import { useQueryClient } from '@tanstack/react-query';
import {
  cacheKeys,
  useChanged,
  useListedItem,
  usePagedQuery,
  useRouteQuery,
} from '../../../infrastructure';

export interface OfContract {
  contract: Contract;
}

const listKey = (projectId: string) => cacheKeys.contracts(projectId, 'list');

export const useContracts = (projectId: string) =>
  usePagedQuery(listKey(projectId), contractRoutes.list, {
    params: { id: projectId },
  });

/** With no id it loads nothing. */
export const useContract = (projectId: string, id = '') =>
  useRouteQuery(
    cacheKeys.contracts(projectId, id),
    contractRoutes.read,
    { params: { id } },
    { ...useListedItem<Contract>(listKey(projectId), id), enabled: id !== '' },
  );

export function useContractCache(projectId: string) {
  const queryClient = useQueryClient();
  const changed = useChanged();
  return {
    /** Shows a reply at once, and keeps an older load from overwriting it. */
    async show(contract: Contract) {
      const queryKey = cacheKeys.contracts(projectId, contract.id);
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, contract);
    },
    /** Also after a failure: the request may have gone through, or lost to somebody else's. */
    reload: () =>
      changed({ type: 'project.changed', projectId, subject: 'contracts' }),
  };
}

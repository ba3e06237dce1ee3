import { contractRoutes, type Contract } from '@meokjul/domain/contracts';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useService } from '../../../infrastructure';
import { useContractCache } from './useContract';

/** The signer's ticks. Each shows at once and is saved in turn; one that fails to save comes off again. */
export function useConsent({ id, projectId, items }: Contract) {
  const api = useService('api');
  const cache = useContractCache(projectId);
  const [reminders, setReminders] = useState(0);
  const lastSave = useRef(Promise.resolve(true));
  const saving = useMutation({
    scope: { id },
    mutationFn: (itemIds: string[]) =>
      api(contractRoutes.consent, { params: { id }, body: { itemIds } }),
    onSuccess: cache.show,
    onSettled: cache.reload,
  });
  const ticked = saving.isPending
    ? saving.variables
    : items.filter(item => item.consented).map(item => item.id);
  const isComplete = ticked.length === items.length;

  function save(itemIds: string[]) {
    lastSave.current = saving.mutateAsync(itemIds).then(
      () => true,
      () => false,
    );
  }

  return {
    ticked,
    isComplete,
    failure: saving.error,
    /** How often the signer has tried to go on with an item unticked. */
    reminders,
    toggle: (itemId: string) =>
      save(
        ticked.includes(itemId)
          ? ticked.filter(other => other !== itemId)
          : [...ticked, itemId],
      ),
    toggleAll: () => save(isComplete ? [] : items.map(item => item.id)),
    /** Goes on once every tick is saved, or else points at what is missing. */
    async whenComplete(goOn: () => void) {
      if (!isComplete) {
        setReminders(reminders + 1);
      } else if (!saving.isPending || (await lastSave.current)) {
        goOn();
      }
    },
  };
}
export type Consent = ReturnType<typeof useConsent>;

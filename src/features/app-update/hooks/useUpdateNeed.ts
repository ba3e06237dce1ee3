import { updateNeed } from '@meokjul/domain/appVersion';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useService, watchReturns } from '../../../infrastructure';
import { policyWatch } from '../policyWatch';

/** Checks the version at launch and on each return. A dismissal lasts until the next launch, or a newer version. */
export function useUpdateNeed() {
  const watch = useService(policyWatch);
  const installed = useService('device').appVersion();
  const { isLaunchCheckDone, policy } = useStore(watch.store);
  const [dismissed, setDismissed] = useState<string>();
  useEffect(() => {
    watch.launch();
    return watchReturns(watch.check);
  }, [watch]);

  const need = policy && updateNeed(installed, policy);
  return {
    ready: isLaunchCheckDone || Boolean(policy),
    policy,
    blocked: need === 'required',
    advised: need === 'recommended' && policy?.recommendedVersion !== dismissed,
    dismiss: () => setDismissed(policy?.recommendedVersion),
  };
}

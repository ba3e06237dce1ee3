import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useService, type Resolve } from '../di/container';

function onlineState(get: Resolve) {
  const store = createStore(() => true);
  get('network').watch(online => store.setState(online));
  return store;
}

export const useOnline = () => useStore(useService(onlineState));

/** While offline, the words that say why an action is disabled. */
export function useOfflineReason() {
  const { t } = useTranslation();
  return useOnline() ? undefined : t('common.needsNetwork');
}

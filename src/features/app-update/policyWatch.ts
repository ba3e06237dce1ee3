import {
  versionPolicy,
  versionRoutes,
  type VersionPolicy,
} from '@meokjul/domain/appVersion';
import { createStore } from 'zustand/vanilla';
import type { Resolve } from '../../infrastructure';

const STORAGE_KEY = 'version-policy';

/** How long a launch with no saved policy waits for the server. */
const FIRST_CHECK_TIMEOUT_MS = 1500;

interface PolicyState {
  ready: boolean;
  policy?: VersionPolicy;
}

/** The newest version policy that this phone has seen. It belongs to the phone, not to a user. */
export function policyWatch(get: Resolve) {
  const store = createStore<PolicyState>(() => ({ ready: false }));

  async function recall() {
    const saved = await get('storage').get(STORAGE_KEY);
    if (saved) {
      store.setState({ policy: versionPolicy.parse(JSON.parse(saved)) });
    }
  }

  async function ask() {
    // Parsed, since a Wi-Fi sign-in page also answers 200.
    const policy = versionPolicy.parse(
      await get('api')(versionRoutes.read, {}),
    );
    store.setState({ policy });
    await get('storage').set(STORAGE_KEY, JSON.stringify(policy));
  }

  /** Without an answer, the last policy stands. */
  const check = () => Promise.allSettled([ask()]);

  return {
    store,
    check,
    /** Becomes ready with the saved policy if there is one. The server's answer takes effect whenever it arrives. */
    async launch() {
      const setReady = () => store.setState({ ready: true });
      await Promise.allSettled([recall()]);
      if (store.getState().policy) {
        setReady();
      }
      const timer = setTimeout(setReady, FIRST_CHECK_TIMEOUT_MS);
      await check();
      clearTimeout(timer);
      setReady();
    },
  };
}

import {
  versionPolicy,
  versionRoutes,
  type VersionPolicy,
} from '@meokjul/domain/appVersion';
import { createStore } from 'zustand/vanilla';
import type { Resolve } from '../../infrastructure';

const STORAGE_KEY = 'version-policy';
const LAUNCH_CHECK_TIMEOUT_MS = 1500;

interface PolicyState {
  /** Whether the request made at launch has settled or timed out. */
  isLaunchCheckDone: boolean;
  policy?: VersionPolicy;
}

/** The newest version policy that this phone has seen. It belongs to the phone, not to a user. */
export function policyWatch(get: Resolve) {
  const store = createStore<PolicyState>(() => ({ isLaunchCheckDone: false }));

  async function restorePolicy() {
    const saved = await get('storage').get(STORAGE_KEY);
    if (saved) {
      store.setState({ policy: versionPolicy.parse(JSON.parse(saved)) });
    }
  }

  async function fetchPolicy() {
    // Parsed, since a Wi-Fi sign-in page also answers 200.
    const policy = versionPolicy.parse(
      await get('api')(versionRoutes.read, {}),
    );
    store.setState({ policy });
    await get('storage').set(STORAGE_KEY, JSON.stringify(policy));
  }

  /** Without an answer, the last policy stands. */
  const check = () => Promise.allSettled([fetchPolicy()]);

  return {
    store,
    check,
    /** Restores the saved policy, then fetches the server's. A response after the timeout still takes effect. */
    async launch() {
      const finishCheck = () => store.setState({ isLaunchCheckDone: true });
      await Promise.allSettled([restorePolicy()]);
      const timer = setTimeout(finishCheck, LAUNCH_CHECK_TIMEOUT_MS);
      await check();
      clearTimeout(timer);
      finishCheck();
    },
  };
}

import {
  versionPolicy,
  versionRoutes,
  type VersionPolicy,
} from '@meokjul/domain/appVersion';
import { createStore } from 'zustand/vanilla';
import type { Resolve } from '../../infrastructure';

const STORAGE_KEY = 'version-policy';

/** How long a weak signal may hold up the launch. A later answer still takes effect. */
const LAUNCH_WAIT_MS = 1500;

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
    async launch() {
      const proceed = () => store.setState({ ready: true });
      await Promise.allSettled([recall()]);
      const patience = setTimeout(proceed, LAUNCH_WAIT_MS);
      await check();
      clearTimeout(patience);
      proceed();
    },
  };
}

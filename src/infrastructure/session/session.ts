import {
  accountRoutes,
  type SignIn,
  type User,
} from '@meokjul/domain/accounts';
import { Refusal } from '@meokjul/domain/errors';
import { MINUTE } from '@meokjul/domain/seoul';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { isRefusal, type Send } from '../http/send';
import type { SecureStore } from '../secure-store/secureStore';

/** A little less than an access token lasts. Counted on the phone's clock, which may be wrong. */
const RENEW_AFTER_MS = 13 * MINUTE;

interface SessionState {
  restored: boolean;
  signIn: (SignIn & { renewAt: number }) | null;
  /** Whether the last sign-in was ended by the server rather than by its user. */
  expired: boolean;
}

export function createSession(send: Send, secureStore: SecureStore) {
  const store = createStore<SessionState>(() => ({
    restored: false,
    signIn: null,
    expired: false,
  }));
  const inOrder = pLimit(1);
  let refreshing: { token: string; done: Promise<void> } | undefined;

  function keep(signIn: SessionState['signIn'], expired = false) {
    store.setState({ signIn, expired });
    return inOrder(() =>
      signIn ? secureStore.write(JSON.stringify(signIn)) : secureStore.clear(),
    );
  }

  const begin = (signIn: SignIn) =>
    keep({ ...signIn, renewAt: Date.now() + RENEW_AFTER_MS });

  /** Refuses once the user has changed, so that nothing is ever sent as somebody else. */
  function signInOf(userId?: string) {
    const { signIn } = store.getState();
    if (!signIn || (userId && signIn.user.id !== userId)) {
      throw new Refusal('signed_out');
    }
    return signIn;
  }

  async function refresh(refreshToken: string) {
    const stillCurrent = () =>
      store.getState().signIn?.refreshToken === refreshToken;
    try {
      const renewed = await send(accountRoutes.refresh, {
        body: { refreshToken },
      });
      if (stillCurrent()) {
        await begin(renewed);
      }
    } catch (error) {
      if (isRefusal(error, 'signed_out') && stillCurrent()) {
        await keep(null, true);
      }
      throw error;
    } finally {
      if (refreshing?.token === refreshToken) {
        refreshing = undefined;
      }
    }
  }

  /** A good access token. Pass the one that the server refused to get another. One refresh runs at a time. */
  async function token(refused?: string) {
    const { accessToken, refreshToken, renewAt, user } = signInOf();
    if (accessToken !== refused && Date.now() < renewAt) {
      return accessToken;
    }
    if (refreshing?.token !== refreshToken) {
      refreshing = { token: refreshToken, done: refresh(refreshToken) };
    }
    await refreshing.done;
    return signInOf(user.id).accessToken;
  }

  return {
    store,
    begin,
    token,

    /** Runs a request with the access token, and once more with a new one if it is refused. */
    async withToken<Result>(request: (accessToken: string) => Promise<Result>) {
      const { user } = signInOf();
      const first = await token();
      try {
        return await request(first);
      } catch (error) {
        if (!isRefusal(error, 'signed_out')) {
          throw error;
        }
        signInOf(user.id);
        return request(await token(first));
      }
    },

    async restore() {
      // An entry restored from a backup cannot be decrypted, which is the same as having none.
      const saved = await secureStore.read().catch(() => null);
      store.setState({
        restored: true,
        signIn: saved ? JSON.parse(saved) : null,
      });
    },

    setUser: (user: User) => keep({ ...signInOf(user.id), user }),

    /** Works with no network: the phone forgets its tokens whether or not the server hears. */
    async signOut() {
      const { refreshToken } = signInOf();
      await Promise.allSettled([
        keep(null),
        send(accountRoutes.logOut, { body: { refreshToken } }),
      ]);
    },
  };
}
export type Session = ReturnType<typeof createSession>;

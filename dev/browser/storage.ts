import type { SecureStore } from '../../src/infrastructure/secure-store/secureStore';
import type { Storage } from '../../src/infrastructure/storage/storage';

/** Each tab has its own, so two tabs are two phones. */
export const tabStorage: Storage = {
  get: async key => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async key => sessionStorage.removeItem(key),
  keys: async () => Object.keys(sessionStorage),
};

export const tabSecureStore: SecureStore = {
  read: () => tabStorage.get('keychain'),
  write: secret => tabStorage.set('keychain', secret),
  clear: () => tabStorage.remove('keychain'),
};

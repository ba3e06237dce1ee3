import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Storage } from '../storage/storage';
import type { SecureStore } from './secureStore';

const service = 'kr.meokjul.app.sign-in';
const INSTALLED = 'installed';

export const createPhoneSecureStore = (storage: Storage): SecureStore => ({
  async read() {
    // An iOS keychain item outlives the app, and a reinstall must start signed out.
    if (!(await storage.get(INSTALLED))) {
      await resetGenericPassword({ service });
      await storage.set(INSTALLED, 'yes');
    }
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    await setGenericPassword('sign-in', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
});

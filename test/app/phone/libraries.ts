import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, NativeModules } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { resetGenericPassword } from 'react-native-keychain';

jest.mock('@env', () => ({ SERVER_URL: process.env.TEST_SERVER_URL }), {
  virtual: true,
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  types: { pdf: 'com.adobe.pdf', images: 'public.image' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: require('./disk').fs,
  config: require('./radio').downloadTo,
  ios: { excludeFromBackupKey: jest.fn() },
  MediaCollection: { copyToMediaStore: jest.fn() },
}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => {
  let password;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
    getGenericPassword: jest.fn(async () => password && { password }),
    setGenericPassword: jest.fn(async (_name, secret) => (password = secret)),
    resetGenericPassword: async () => (password = false),
  };
});
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

jest.unmock('react-native/Libraries/Modal/Modal');
jest.mock('react-native/Libraries/Modal/RCTModalHostViewNativeComponent', () =>
  require('./ModalHost'),
);

// notifee's own JavaScript runs, since it validates every notification.
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  isChannelBlocked: jest.fn(async () => false),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  cancelDisplayedNotification: jest.fn(async () => {}),
  cancelDisplayedNotifications: jest.fn(async () => {}),
};

AppState.currentState = 'active';

beforeEach(async () => {
  getVersion.mockReturnValue('1.0.0');
  await Promise.all([AsyncStorage.clear(), resetGenericPassword()]);
});

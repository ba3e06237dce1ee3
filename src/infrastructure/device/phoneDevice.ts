import { Linking, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { Device } from './device';

export const phoneDevice: Device = {
  locale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  appVersion: getVersion,
  store: Platform.OS === 'ios' ? 'ios' : 'android',
  openSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
};

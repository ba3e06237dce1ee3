import { Linking, Platform } from 'react-native';
import {
  getBrand,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import type { Device } from './device';

export const phoneDevice: Device = {
  locale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  appVersion: getVersion,
  model: () =>
    `${getBrand()} ${getModel()}, ${getSystemName()} ${getSystemVersion()}`,
  store: Platform.OS === 'ios' ? 'ios' : 'android',
  openSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
};

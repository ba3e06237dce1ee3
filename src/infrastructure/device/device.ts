import { DEVICE_HEADER } from '@meokjul/domain/signature';

export interface Device {
  /** The user's language tag, such as ko-KR. */
  locale(): string;
  /** The installed version, as the platform spells it. */
  appVersion(): string;
  /** The make, model and system, such as `Apple iPhone 15, iOS 18.2`. */
  model(): string;
  /** The store that the app came from. */
  store: 'ios' | 'android';
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Hands a web, store, phone or mail address to the app that deals with it. */
  openUrl(url: string): Promise<void>;
}

/** A phone's own User-Agent names only its HTTP library. Android refuses a header that is not ASCII. */
export const deviceHeader = (device: Device) => ({
  [DEVICE_HEADER]: `${device.model()}, Meokjul ${device.appVersion()}`.replace(
    /[^ -~]/g,
    '?',
  ),
});

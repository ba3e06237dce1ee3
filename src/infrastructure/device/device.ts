export interface Device {
  /** The user's language tag, such as ko-KR. */
  locale(): string;
  /** The installed version, as the platform spells it. */
  appVersion(): string;
  /** The store that the app came from. */
  store: 'ios' | 'android';
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Hands a web, store, phone or mail address to the app that deals with it. */
  openUrl(url: string): Promise<void>;
}

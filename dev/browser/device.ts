import { version } from '../../package.json';
import type { Device } from '../../src/infrastructure/device/device';
import type { Network } from '../../src/infrastructure/network/network';

/** The page's address can play a part: `?deny=camera`, `?deny=gallery`, `?version=0.9`, `?store=ios`. */
export const pretence = new URLSearchParams(location.search);

export const browserDevice: Device = {
  locale: () => navigator.language,
  appVersion: () => pretence.get('version') ?? version,
  model: () => 'Browser preview',
  store: pretence.get('store') === 'ios' ? 'ios' : 'android',
  // As if the user had allowed everything there.
  openSettings: async () => pretence.delete('deny'),
  async openUrl(url) {
    window.open(url);
  },
};

export const browserNetwork: Network = {
  watch(listener) {
    const stop = new AbortController();
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report, stop);
    window.addEventListener('offline', report, stop);
    report();
    return () => stop.abort();
  },
};

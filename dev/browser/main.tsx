import '../../src/theme/global.css';
import './phone.css';
import { createRoot } from 'react-dom/client';
import { createApp } from '../../App';
import { browserAlerts } from './alerts';
import { browserDevice, browserNetwork } from './device';
import { browserLocalFiles } from './localFiles';
import { browserPhotoPicker } from './photoPicker';
import { tabSecureStore, tabStorage } from './storage';
import {
  BrowserDateDialog,
  BrowserGradient,
  BrowserRemoteImage,
} from './views';

const App = createApp({
  serverUrl: () => `${location.origin}/api`,
  alerts: () => browserAlerts,
  device: () => browserDevice,
  localFiles: () => browserLocalFiles,
  network: () => browserNetwork,
  openSocket: () => url => new WebSocket(url),
  photoPicker: () => browserPhotoPicker,
  secureStore: () => tabSecureStore,
  storage: () => tabStorage,
  DateDialog: () => BrowserDateDialog,
  Gradient: () => BrowserGradient,
  RemoteImage: () => BrowserRemoteImage,
});

createRoot(document.getElementById('root')!).render(<App />);

import '../../src/theme/global.css';
import './phone.css';
import { createRoot } from 'react-dom/client';
import { createApp } from '../../App';
import { browserAlerts } from './alerts';
import { browserDevice, browserNetwork } from './device';
import { browserDocumentPicker } from './documentPicker';
import { browserDownloads } from './downloads';
import { browserLocalFiles } from './localFiles';
import { BrowserPdfView } from './PdfView';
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
  documentPicker: () => browserDocumentPicker,
  downloads: () => browserDownloads,
  localFiles: () => browserLocalFiles,
  network: () => browserNetwork,
  openSocket: () => url => new WebSocket(url),
  photoPicker: () => browserPhotoPicker,
  secureStore: () => tabSecureStore,
  storage: () => tabStorage,
  DateDialog: () => BrowserDateDialog,
  Gradient: () => BrowserGradient,
  PdfView: () => BrowserPdfView,
  RemoteImage: () => BrowserRemoteImage,
});

createRoot(document.getElementById('root')!).render(<App />);

import './src/theme/global.css';
import { SERVER_URL } from '@env';
import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name } from './app.json';
import { createPhoneAlerts } from './src/infrastructure/alerts/phoneAlerts';
import { phoneDevice } from './src/infrastructure/device/phoneDevice';
import { phoneDownloads } from './src/infrastructure/files/phoneDownloads';
import { phoneLocalFiles } from './src/infrastructure/files/phoneLocalFiles';
import { createPhoneNetwork } from './src/infrastructure/network/phoneNetwork';
import { phoneDocumentPicker } from './src/infrastructure/pickers/phoneDocumentPicker';
import { phonePhotoPicker } from './src/infrastructure/pickers/phonePhotoPicker';
import { createPhoneSecureStore } from './src/infrastructure/secure-store/phoneSecureStore';
import { phoneStorage } from './src/infrastructure/storage/phoneStorage';
import { PhoneDateDialog } from './src/infrastructure/views/PhoneDateDialog';
import { PhoneGradient } from './src/infrastructure/views/PhoneGradient';
import { PhonePdfView } from './src/infrastructure/views/PhonePdfView';
import { PhoneRemoteImage } from './src/infrastructure/views/PhoneRemoteImage';

// Made at once: Android can deliver a tap on a notification before any screen exists.
const alerts = createPhoneAlerts();

const App = createApp({
  serverUrl: () => SERVER_URL,
  alerts: () => alerts,
  device: () => phoneDevice,
  documentPicker: () => phoneDocumentPicker,
  downloads: () => phoneDownloads,
  localFiles: () => phoneLocalFiles,
  network: () => createPhoneNetwork(SERVER_URL),
  openSocket: () => url => new WebSocket(url),
  photoPicker: () => phonePhotoPicker,
  secureStore: () => createPhoneSecureStore(phoneStorage),
  storage: () => phoneStorage,
  DateDialog: () => PhoneDateDialog,
  Gradient: () => PhoneGradient,
  PdfView: () => PhonePdfView,
  RemoteImage: () => PhoneRemoteImage,
});

AppRegistry.registerComponent(name, () => App);

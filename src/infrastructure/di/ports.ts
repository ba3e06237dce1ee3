import type { ComponentType } from 'react';
import type { Alerts } from '../alerts/alerts';
import type { Device } from '../device/device';
import type { Downloads } from '../files/downloads';
import type { LocalFiles } from '../files/localFiles';
import type { Network } from '../network/network';
import type { DocumentPicker } from '../pickers/documentPicker';
import type { PhotoPicker } from '../pickers/photoPicker';
import type { SecureStore } from '../secure-store/secureStore';
import type { Storage } from '../storage/storage';
import type {
  DateDialogProps,
  GradientProps,
  PdfViewProps,
  RemoteImageProps,
} from '../views/views';

/** All that the app needs from the platform under it. */
export interface Ports {
  serverUrl: string;
  alerts: Alerts;
  device: Device;
  documentPicker: DocumentPicker;
  downloads: Downloads;
  localFiles: LocalFiles;
  network: Network;
  openSocket: (url: string) => WebSocket;
  photoPicker: PhotoPicker;
  secureStore: SecureStore;
  storage: Storage;
  DateDialog: ComponentType<DateDialogProps>;
  Gradient: ComponentType<GradientProps>;
  PdfView: ComponentType<PdfViewProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
}

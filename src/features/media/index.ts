import type { Screens } from '../../routes';
import { FileViewerScreen } from './screens/FileViewerScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export { CoverCaption, CoverPhoto } from './components/CoverPhoto';
export { DownloadButton, DownloadStatus } from './components/DownloadButton';
export { FileField } from './components/FileField';
export { MediaImage } from './components/MediaImage';
export { PhotoButtons } from './components/PhotoButtons';
export { PhotoGrid } from './components/PhotoGrid';
export { PhotosField } from './components/PhotosField';
export { fileSize } from './fileSize';
export { useDownload } from './hooks/useDownload';
export { useFileUpload } from './hooks/useFileUpload';
export { usePhotoUploads, type PhotoUploads } from './hooks/usePhotoUploads';
export { uploader } from './uploader';

export const mediaScreens: Screens = {
  FileViewer: () => FileViewerScreen,
  PhotoViewer: () => PhotoViewerScreen,
};

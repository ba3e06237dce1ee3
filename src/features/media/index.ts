import type { Screens } from '../../routes';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export { CoverPhoto } from './components/CoverPhoto';
export { MediaImage } from './components/MediaImage';
export { PhotoButtons } from './components/PhotoButtons';
export { PhotoGrid } from './components/PhotoGrid';
export { PhotosField } from './components/PhotosField';
export { usePhotoUploads } from './hooks/usePhotoUploads';
export { uploader } from './uploader';

export const mediaScreens: Screens = { PhotoViewer: PhotoViewerScreen };

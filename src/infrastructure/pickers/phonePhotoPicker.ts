import { imageEdge } from '@meokjul/domain/media';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { PhotoPicker } from './photoPicker';

const options: OptionsCommon = {
  mediaType: 'photo',
  // Nothing is scaled unless both are set.
  maxWidth: imageEdge.full,
  maxHeight: imageEdge.full,
  // At quality 1, iOS passes HEIC bytes through under a .jpg name.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const phonePhotoPicker: PhotoPicker = {
  async pick(source, limit) {
    // On iOS the picker answers a refused camera with a black viewfinder. Android needs no permission.
    if (source === 'camera' && Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission !== 'granted') {
        return { outcome: permission === 'unavailable' ? 'failed' : 'denied' };
      }
    }
    const {
      didCancel,
      errorCode,
      assets = [],
    } = await (source === 'camera'
      ? launchCamera(options)
      : launchImageLibrary({ ...options, selectionLimit: limit }));
    if (didCancel) {
      return { outcome: 'cancelled' };
    }
    // Android does not hold the selection to its limit.
    const files = assets
      .slice(0, limit)
      .flatMap(({ uri, fileName, type, fileSize }) =>
        uri
          ? [
              {
                uri,
                name: fileName ?? 'photo.jpg',
                type: type ?? 'image/jpeg',
                sizeBytes: fileSize ?? 0,
              },
            ]
          : [],
      );
    return files.length > 0
      ? { outcome: 'picked', files }
      : { outcome: errorCode === 'permission' ? 'denied' : 'failed' };
  },
};

import { Platform } from 'react-native';
import { writeFile } from './disk';

export { disk, fs, namesIn, readUri, writeFile } from './disk';
export { answers, exchange, setSignal } from './radio';

let taken = 0;

/** A real JPEG, where the image picker leaves it and as the picker describes it. */
export function pickedPhoto(folder = '/app/tmp') {
  const fileName = `rn_image_picker_lib_temp_${++taken}.jpg`;
  const bytes = Buffer.from(process.env.TEST_PHOTO, 'base64');
  writeFile(`${folder}/${fileName}`, bytes);
  return {
    uri: `file://${folder}/${fileName}`,
    fileName,
    type: 'image/jpg',
    fileSize: bytes.length,
  };
}

/** For the rest of this test. Every test starts as an iPhone. */
export function becomeAndroid(apiLevel = 36) {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  Platform.OS = 'ios';
});

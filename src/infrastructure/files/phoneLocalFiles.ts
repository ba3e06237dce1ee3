import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { LocalFiles } from './localFiles';

async function empty(folder: string) {
  const names = await BlobUtil.fs.ls(folder);
  // The system keeps a few entries of its own here, and may refuse to part with them.
  await Promise.allSettled(
    names.map(name => BlobUtil.fs.unlink(`${folder}/${name}`)),
  );
}

export const phoneLocalFiles: LocalFiles = {
  // Android fails a part with no type, and both platforms percent-encode a name that is not ASCII.
  formPart: async ({ uri, type }) => ({ uri, type, name: 'upload' }),
  async wipeCache() {
    const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
    await empty(CacheDir);
    if (Platform.OS === 'ios') {
      // Where the pickers write on iOS.
      await empty(DocumentDir.replace(/Documents$/, 'tmp'));
    }
  },
};

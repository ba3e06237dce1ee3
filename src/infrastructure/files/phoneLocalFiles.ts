import { Refusal } from '@meokjul/domain/errors';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { LocalFiles } from './localFiles';

const pathOf = (uri: string) => decodeURI(uri.replace(/^file:\/\//, ''));

async function empty(folder: string, prefix = '') {
  const names = (await BlobUtil.fs.ls(folder)).filter(name =>
    name.startsWith(prefix),
  );
  // The system keeps a few entries of its own here, and may refuse to part with them.
  await Promise.allSettled(
    names.map(name => BlobUtil.fs.unlink(`${folder}/${name}`)),
  );
}

async function keptFolder() {
  const { DocumentDir, LibraryDir } = BlobUtil.fs.dirs;
  // On iOS, everything under Documents shows in the Files app.
  const folder = `${Platform.OS === 'ios' ? LibraryDir : DocumentDir}/unsent`;
  if (!(await BlobUtil.fs.exists(folder))) {
    await BlobUtil.fs.mkdir(folder);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(folder);
    }
  }
  return folder;
}

export const phoneLocalFiles: LocalFiles = {
  async formPart({ uri, type }) {
    // A missing file would fail the request like a lost signal, and be tried for ever.
    if (uri.startsWith('file:') && !(await BlobUtil.fs.exists(pathOf(uri)))) {
      throw new Refusal('file_damaged');
    }
    // Android fails a part with no type, and both platforms percent-encode a name that is not ASCII.
    return { uri, type, name: 'upload' };
  },
  async keep(name, { uri }) {
    await BlobUtil.fs.cp(pathOf(uri), `${await keptFolder()}/${name}`);
  },
  keptUri: async name => `file://${await keptFolder()}/${name}`,
  drop: async prefix => empty(await keptFolder(), prefix),
  async forgetPicked({ uri }) {
    await Promise.allSettled([
      BlobUtil.fs.unlink(pathOf(uri)),
      // On Android the picker also leaves an unscaled copy, whose path it never gives.
      empty(BlobUtil.fs.dirs.CacheDir, 'rn_image_picker_lib_temp_'),
    ]);
  },
  async wipeCache() {
    const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
    await empty(CacheDir);
    if (Platform.OS === 'ios') {
      // Where the pickers write on iOS.
      await empty(DocumentDir.replace(/Documents$/, 'tmp'));
    }
  },
};

import { nanoid } from 'nanoid/non-secure';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { PERMISSIONS, request } from 'react-native-permissions';
import Share from 'react-native-share';
import type { CachedFile, Downloads } from './downloads';

/** Android 10, from which apps reach the Download folder through the media store. */
const MEDIA_STORE_API = 29;

const { fs } = BlobUtil;
const pathOf = (uri: string) => uri.replace('file://', '');
const discard = (path: string) => fs.unlink(path).catch(() => {});

async function copyInto(folder: string, { uri, name }: CachedFile) {
  let path = `${folder}/${name}`;
  for (let count = 2; await fs.exists(path); count++) {
    path = `${folder}/${name.replace(/\.\w+$/, ` (${count})$&`)}`;
  }
  await fs.cp(pathOf(uri), path).catch(async error => {
    await discard(path);
    throw error;
  });
  return path;
}

async function save(file: CachedFile) {
  if (Platform.OS !== 'android') {
    await copyInto(fs.dirs.DocumentDir, file);
  } else if (Platform.Version >= MEDIA_STORE_API) {
    await BlobUtil.MediaCollection.copyToMediaStore(
      { name: file.name, parentFolder: '', mimeType: file.mime },
      'Download',
      pathOf(file.uri),
    );
  } else if (
    (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)) === 'granted'
  ) {
    const path = await copyInto(fs.dirs.LegacyDownloadDir, file);
    await fs.scanFile([{ path, mime: file.mime }]);
  } else {
    return 'denied';
  }
  return 'saved';
}

export const phoneDownloads: Downloads = {
  async fetch({ url, authorization, cacheName, signal, onProgress }) {
    const path = `${fs.dirs.CacheDir}/files/${cacheName}`;
    const cached = { outcome: 'cached', uri: `file://${path}` } as const;
    if (await fs.exists(path)) {
      return cached;
    }
    if (signal.aborted) {
      throw new Error('The download was stopped');
    }
    // An error's body is written as the file too, so it gets its real name only once it is known to be good.
    const partial = `${path}.${nanoid()}`;
    const task = BlobUtil.config({ path: partial })
      .fetch('GET', url, { authorization, 'cache-control': 'no-store' })
      .progress((received, total) => onProgress((100 * received) / total));
    signal.addEventListener('abort', () => task.cancel());
    try {
      const { status } = (await task).info();
      if (status !== 200) {
        return { outcome: 'refused', status };
      }
      if (!(await fs.exists(path))) {
        await fs.mv(partial, path);
      }
      return cached;
    } finally {
      await discard(partial);
    }
  },

  save: file => save(file).catch(() => 'failed'),

  // The name on disk is the one that is shared, and Android shares only from the cache.
  async share(file) {
    const folder = `${pathOf(file.uri)}.shared`;
    await discard(folder);
    await fs.mkdir(folder);
    await Share.open({
      url: `file://${encodeURI(await copyInto(folder, file))}`,
      type: file.mime,
      failOnCancel: false,
    });
  },
};

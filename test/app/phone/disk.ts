import { dirname } from 'node:path';

const dirs = {
  CacheDir: '/app/Library/Caches',
  DocumentDir: '/app/Documents',
  LibraryDir: '/app/Library',
  LegacyDownloadDir: '/sdcard/Download',
};

/** Each file's bytes by its path. A folder holds null. */
export const disk = new Map<string, Buffer | null>();

export const namesIn = (folder: string) =>
  [...disk.keys()]
    .filter(path => dirname(path) === folder)
    .map(path => path.slice(folder.length + 1));

export const writeFile = (path: string, bytes: Buffer) =>
  disk.set(dirname(path), null).set(path, bytes);

export const readUri = (uri: string) =>
  disk.get(decodeURI(uri.replace('file://', '')));

async function create(path: string, content: Buffer | null | undefined) {
  if (disk.has(path)) {
    throw Object.assign(new Error(`${path} exists`), { code: 'EEXIST' });
  }
  if (content === undefined || !disk.has(dirname(path))) {
    throw Object.assign(new Error(`${path} cannot be made`), {
      code: 'ENOENT',
    });
  }
  disk.set(path, content);
}

/** react-native-blob-util's `fs`, as strict as it is on iOS. */
export const fs = {
  dirs,
  exists: async (path: string) => disk.has(path),
  ls: async (folder: string) => namesIn(folder),
  mkdir: (path: string) => create(path, null),
  cp: (from: string, to: string) => create(to, disk.get(from)),
  mv: (from: string, to: string) => fs.cp(from, to).then(() => fs.unlink(from)),
  unlink: async (gone: string) =>
    [...disk.keys()]
      .filter(path => `${path}/`.startsWith(`${gone}/`))
      .forEach(path => disk.delete(path)),
  scanFile: jest.fn(),
};

beforeEach(() => {
  disk.clear();
  Object.values(dirs).forEach(folder => disk.set(folder, null));
});

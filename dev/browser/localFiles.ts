import type { LocalFiles } from '../../src/infrastructure/files/localFiles';

const resultOf = <Result>(request: IDBRequest<Result>) =>
  new Promise<Result>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

// A database for each tab, as two tabs are two phones.
sessionStorage.disk ??= `disk-${Math.random()}`;
const opening = indexedDB.open(sessionStorage.disk);
opening.onupgradeneeded = () => opening.result.createObjectStore('kept');
const disk = resultOf(opening);

async function onDisk<Result>(
  work: (kept: IDBObjectStore) => IDBRequest<Result>,
) {
  const transaction = (await disk).transaction('kept', 'readwrite');
  const request = work(transaction.objectStore('kept'));
  transaction.commit();
  return resultOf(request);
}

const read = async (uri: string) => (await fetch(uri)).blob();

export const browserLocalFiles: LocalFiles = {
  formPart: ({ uri }) => read(uri),
  async keep(name, { uri }) {
    const bytes = await (await read(uri)).arrayBuffer();
    await onDisk(kept => kept.put(bytes, name));
  },
  keptUri: async name =>
    URL.createObjectURL(new Blob(await onDisk(kept => kept.getAll(name)))),
  drop: prefix =>
    onDisk(kept => kept.delete(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
  forgetPicked: async ({ uri }) => URL.revokeObjectURL(uri),
  async wipeCache() {},
};

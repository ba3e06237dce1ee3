import { createStore } from 'zustand/vanilla';
import type { Disk } from '../storage/disk';
import { removeAll, sectionOf } from '../storage/section';
import type { ParcelPhoto } from './parcel';

/** Input that the user has not submitted yet. Each outbox lane has at most one. */
export interface Draft<Body = unknown> {
  body: Body;
  photos: ParcelPhoto[];
  /** The id that it will have in the outbox once it is submitted. */
  parcelId?: string;
}

type DraftsByLane = Record<string, Draft | undefined>;

/** One user's drafts on disk: a record for each lane, and a copy of each photo. */
export function createDraftStorage(
  userId: string,
  { storage, localFiles }: Disk,
) {
  const records = sectionOf(storage, `drafts/${userId}/`);
  const userPrefix = `draft.${userId}.`;
  const getLanePrefix = (lane: string) => `${userPrefix}${lane}.`;
  const getFileName = (lane: string, { key }: ParcelPhoto) =>
    `${getLanePrefix(lane)}${key}.jpg`;
  const copiedFilesByLane = new Map<string, string[]>();

  async function readDraft(lane: string): Promise<[string, Draft]> {
    const { photos, ...draft }: Draft = JSON.parse((await records.get(lane))!);
    const fileNames = photos.map(photo => getFileName(lane, photo));
    const uris = await Promise.all(fileNames.map(localFiles.keptUri));
    copiedFilesByLane.set(lane, fileNames);
    const copies = photos.map((photo, index) => ({
      ...photo,
      file: { ...photo.file, uri: uris[index]! },
    }));
    return [lane, { ...draft, photos: copies }];
  }

  /** Returns the photos that have a copy. A failed copy is omitted, so that the text is still saved. */
  async function copyNewPhotos(lane: string, photos: ParcelPhoto[]) {
    const results = await Promise.allSettled(
      photos.map(async photo => {
        const fileName = getFileName(lane, photo);
        if (!copiedFilesByLane.get(lane)?.includes(fileName)) {
          await localFiles.keep(fileName, photo.file);
        }
      }),
    );
    return photos.filter((_, index) => results[index]!.status === 'fulfilled');
  }

  return {
    /** Skips unreadable records. */
    async load(): Promise<DraftsByLane> {
      const lanes = await records.keys();
      const results = await Promise.allSettled(lanes.map(readDraft));
      return Object.fromEntries(
        results
          .filter(result => result.status === 'fulfilled')
          .map(result => result.value),
      );
    },

    /** Copies before the record is written and deletes after, so that a record never names a missing file. */
    async save(lane: string, draft: Draft) {
      const photos = await copyNewPhotos(lane, draft.photos);
      const fileNames = photos.map(photo => getFileName(lane, photo));
      const obsoleteFileNames = (copiedFilesByLane.get(lane) ?? []).filter(
        fileName => !fileNames.includes(fileName),
      );
      copiedFilesByLane.set(lane, fileNames);
      await records.set(lane, JSON.stringify({ ...draft, photos }));
      await Promise.all(obsoleteFileNames.map(localFiles.drop));
    },

    async remove(lane: string) {
      const hasFiles = Boolean(copiedFilesByLane.get(lane)?.length);
      copiedFilesByLane.delete(lane);
      await records.remove(lane);
      if (hasFiles) {
        await localFiles.drop(getLanePrefix(lane));
      }
    },

    async clear() {
      await removeAll(records);
      await localFiles.drop(userPrefix);
    },
  };
}

/** Loads a user's drafts. A change is visible in `store` at once, and is persisted through `enqueueWrite`. */
export async function openDrafts(
  userId: string,
  disk: Disk,
  enqueueWrite: (write: () => Promise<void>) => void,
) {
  const draftStorage = createDraftStorage(userId, disk);
  const loaded = await draftStorage.load();
  const store = createStore<DraftsByLane>(() => loaded);
  const get = <Body>(lane: string) =>
    store.getState()[lane] as Draft<Body> | undefined;

  return {
    store,
    get,

    save(lane: string, draft: Draft) {
      store.setState({ [lane]: draft });
      enqueueWrite(async () => {
        const isLatest = get(lane) === draft;
        if (isLatest) {
          await draftStorage.save(lane, draft);
        }
      });
    },

    remove(lane: string) {
      if (get(lane)) {
        store.setState({ [lane]: undefined });
        enqueueWrite(() => draftStorage.remove(lane));
      }
    },
  };
}

import { Refusal } from '@meokjul/domain/errors';
import { MAX_IMAGE_BYTES, type UploadFields } from '@meokjul/domain/media';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import {
  isFinal,
  newClientId,
  useOnline,
  useService,
  type LocalFile,
} from '../../../infrastructure';
import { uploader } from '../uploader';

export interface Photo {
  /** Also the upload's clientId. */
  key: string;
  /** Set once the server has it. */
  id?: string;
  /** Unset for a photo that was already attached when the form opened. */
  file?: LocalFile;
  pct?: number;
  error?: unknown;
  /** It did not get through, and is left for later. */
  waiting?: boolean;
}

interface Options extends Pick<UploadFields, 'kind' | 'projectId'> {
  max: number;
  initialIds?: string[];
  /** Photos on this phone that the form opens with. */
  initialPhotos?: Photo[];
  /** For a form that ends in the outbox, where having no signal is not a failure. */
  canWait?: boolean;
}

function createUploads(
  upload: ReturnType<typeof uploader>,
  {
    kind,
    projectId,
    max,
    initialIds = [],
    initialPhotos = [],
    canWait,
  }: Options,
) {
  const initial: Photo[] = [
    ...initialIds.map(id => ({ key: id, id })),
    ...initialPhotos.map(photo => ({ ...photo, waiting: !photo.id })),
  ];
  const store = createStore<Photo[]>(() => initial);
  const running = new Map<
    string,
    { done: Promise<unknown>; stop: AbortController }
  >();
  const update = (change: (photos: Photo[]) => Photo[]) =>
    store.setState(change, true);

  function start({ key, id, file }: Photo) {
    if (id || !file || running.has(key)) {
      return;
    }
    const set = (change: Partial<Photo>) =>
      update(photos =>
        photos.map(photo =>
          photo.key === key ? { ...photo, ...change } : photo,
        ),
      );
    if (file.sizeBytes > MAX_IMAGE_BYTES) {
      return set({ error: new Refusal('image_too_large') });
    }
    set({ pct: 0, error: undefined, waiting: false });
    const stop = new AbortController();
    const done = upload(
      file,
      { kind, projectId, clientId: key },
      { signal: stop.signal, onProgress: pct => set({ pct }) },
    )
      .then(
        stored => set({ id: stored.id }),
        error =>
          stop.signal.aborted ||
          set(canWait && !isFinal(error) ? { waiting: true } : { error }),
      )
      .finally(() => running.delete(key));
    running.set(key, { done, stop });
  }

  /** The photos whose file is on this phone, without their upload state. */
  const getLocalPhotos = () =>
    store
      .getState()
      .flatMap(({ key, id, file }) => (file ? [{ key, id, file }] : []));

  return {
    store,
    initial,
    max,
    getLocalPhotos,
    retry: start,
    add(files: LocalFile[]) {
      const added = files
        .slice(0, max - store.getState().length)
        .map(file => ({ key: newClientId(), file }));
      update(photos => [...photos, ...added]);
      added.forEach(start);
    },
    remove({ key }: Photo) {
      running.get(key)?.stop.abort();
      update(photos => photos.filter(photo => photo.key !== key));
    },
    resume: () =>
      store
        .getState()
        .filter(photo => photo.waiting)
        .forEach(start),
    /** Stops uploading and gives the photos as they stand, for the outbox to finish. Fails if one was refused. */
    handOver() {
      const refused = store.getState().find(photo => photo.error);
      if (refused) {
        throw refused.error;
      }
      running.forEach(({ stop }) => stop.abort());
      return getLocalPhotos();
    },
    /** Every photo's id, in order, after trying failed ones again. Fails if any is still missing. */
    async finish() {
      store.getState().forEach(start);
      while (running.size > 0) {
        await Promise.all([...running.values()].map(({ done }) => done));
      }
      return store.getState().map(photo => {
        if (!photo.id) {
          throw photo.error;
        }
        return photo.id;
      });
    },
  };
}

/** A form's photos. Each starts uploading as soon as it is picked. */
export function usePhotoUploads(options: Options) {
  const upload = useService(uploader);
  const [{ store, initial, resume, ...uploads }] = useState(() =>
    createUploads(upload, options),
  );
  const photos = useStore(store);
  const online = useOnline();
  useEffect(() => {
    if (online) {
      resume();
    }
  }, [online, resume]);
  return { ...uploads, photos, changed: photos !== initial };
}
export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

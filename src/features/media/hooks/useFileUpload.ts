import { Refusal } from '@meokjul/domain/errors';
import { MAX_DOCUMENT_BYTES, type UploadFields } from '@meokjul/domain/media';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import {
  newClientId,
  useService,
  type LocalFile,
} from '../../../infrastructure';
import type { DocumentType } from '../../../infrastructure/pickers/documentPicker';
import { uploader } from '../uploader';

interface Chosen {
  name: string;
  /** Set once the server has it. */
  id?: string;
  /** Unset for a file that was already attached when the form opened. */
  file?: LocalFile;
  clientId?: string;
  /** Set while it is being sent. */
  pct?: number;
  error?: unknown;
}

interface Options extends Pick<UploadFields, 'kind' | 'projectId'> {
  initial?: { id: string; name: string };
}

function createUpload(
  upload: ReturnType<typeof uploader>,
  { initial, ...fields }: Options,
) {
  const store = createStore<{ chosen?: Chosen }>(() => ({ chosen: initial }));
  // A drawing is published by its upload, so it waits for `finish`. A document is sent at once.
  const isDocument = fields.kind === 'document';
  const types: DocumentType[] = isDocument ? ['pdf'] : ['pdf', 'images'];
  let running: { done: Promise<unknown>; stop: AbortController } | undefined;
  const stop = () => running?.stop.abort();

  function send(late?: Partial<UploadFields>) {
    const { chosen } = store.getState();
    if (!chosen?.file || chosen.id || chosen.pct !== undefined) {
      return;
    }
    const sending = new AbortController();
    const set = (change: Partial<Chosen>) =>
      sending.signal.aborted ||
      store.setState({ chosen: { ...chosen, error: undefined, ...change } });
    set({ pct: 0 });
    const done = upload(
      chosen.file,
      { ...fields, ...late, clientId: chosen.clientId },
      { signal: sending.signal, onProgress: pct => set({ pct }) },
    )
      .then(
        ({ id }) => set({ id }),
        error => set({ error }),
      )
      // Progress is throttled, and its last report can come after the reply.
      .finally(() => sending.abort());
    running = { done, stop: sending };
  }

  function replace(chosen?: Chosen) {
    stop();
    store.setState({ chosen });
  }

  return {
    store,
    initial,
    stop,
    types,
    retry: isDocument ? () => send() : undefined,
    remove: () => replace(),
    choose(file: LocalFile) {
      const name = file.name.normalize('NFC');
      replace(
        file.sizeBytes > MAX_DOCUMENT_BYTES
          ? { name, error: new Refusal('file_too_large') }
          : { name, file, clientId: newClientId() },
      );
      if (isDocument) {
        send();
      }
    },
    /** The file's id, after sending it if need be, with any fields that only now are known. Undefined if none is chosen. */
    async finish(late?: Partial<UploadFields>) {
      send(late);
      while (running && !running.stop.signal.aborted) {
        await running.done;
      }
      const { chosen } = store.getState();
      if (chosen && !chosen.id) {
        throw chosen.error ?? new Refusal('bad_request');
      }
      return chosen?.id;
    },
  };
}

/** A form's one document or drawing. */
export function useFileUpload(options: Options) {
  const upload = useService(uploader);
  const [{ store, initial, stop, ...actions }] = useState(() =>
    createUpload(upload, options),
  );
  useEffect(() => stop, [stop]);
  const { chosen } = useStore(store);
  return { ...actions, chosen, changed: chosen !== initial };
}
export type FileUpload = ReturnType<typeof useFileUpload>;

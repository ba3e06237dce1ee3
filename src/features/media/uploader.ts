import { Refusal } from '@meokjul/domain/errors';
import { mediaRoutes, type UploadFields } from '@meokjul/domain/media';
import { MINUTE } from '@meokjul/domain/seoul';
import pLimit from 'p-limit';
import type { LocalFile, Resolve } from '../../infrastructure';

const AT_ONCE = 3;
const TIMEOUT_MS = 10 * MINUTE;

interface Watch {
  onProgress?(pct: number): void;
  signal?: AbortSignal;
}

/** Sends files to the server, a few at a time. Reach it with `useService(uploader)`. */
export function uploader(get: Resolve) {
  const inTurn = pLimit(AT_ONCE);
  const currentUser = () => get('session').store.getState().signIn?.user.id;
  return (
    file: LocalFile,
    fields: UploadFields,
    { onProgress, signal }: Watch = {},
  ) => {
    const sender = currentUser();
    return inTurn(async () => {
      const data = new FormData();
      for (const [name, value] of Object.entries({
        fileName: file.name,
        ...fields,
      })) {
        if (value) {
          data.append(name, value);
        }
      }
      data.append('file', await get('localFiles').formPart(file));
      // Behind uploads that hang, its turn may come after somebody else has signed in.
      if (currentUser() !== sender) {
        throw new Refusal('signed_out');
      }
      return get('api')(
        mediaRoutes.upload,
        {},
        {
          data,
          signal,
          timeout: TIMEOUT_MS,
          headers: { 'content-type': 'multipart/form-data' },
          onUploadProgress: ({ progress = 0 }) => onProgress?.(progress * 100),
        },
      );
    });
  };
}

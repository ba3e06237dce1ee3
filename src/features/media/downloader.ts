import { Refusal, type ErrorCode } from '@meokjul/domain/errors';
import { extensionOf } from '@meokjul/domain/fileNames';
import type { ImageSize } from '@meokjul/domain/media';
import { Unreachable, type Resolve } from '../../infrastructure';
import { mediaUrl } from './mediaUrl';

/** One of the server's files, with the name that it is saved under. */
export interface ServerFile {
  fileId: string;
  fileName: string;
  mime: string;
}

/** Android gives a download no timeout of its own. */
const STALLED_AFTER_MS = 30_000;

const refusals: Record<number, ErrorCode> = {
  401: 'signed_out',
  404: 'not_found',
  429: 'rate_limited',
};

/** Brings the server's files into the cache. `done` gives the copy's address, or fails as an API call does. */
export const downloader =
  (get: Resolve) =>
  (
    { fileId, mime }: ServerFile,
    size: ImageSize,
    onProgress: (pct: number) => void,
  ) => {
    const session = get('session');
    const transfer = new AbortController();
    const stop = () => transfer.abort();
    // Signing out wipes the cache, and nothing may arrive in it afterwards.
    const unsubscribe = session.store.subscribe(
      ({ signIn }) => signIn || stop(),
    );
    let watchdog = setTimeout(stop, STALLED_AFTER_MS);

    async function fetchWith(token: string) {
      const result = await get('downloads')
        .fetch({
          url: mediaUrl(get('serverUrl'), fileId, size),
          authorization: `Bearer ${token}`,
          cacheName: `${fileId}-${size}.${size === 'full' ? extensionOf(mime) : 'jpg'}`,
          signal: transfer.signal,
          onProgress(pct) {
            clearTimeout(watchdog);
            watchdog = setTimeout(stop, STALLED_AFTER_MS);
            // A proxy that drops the length makes the share meaningless.
            onProgress(pct >= 0 && pct <= 100 ? Math.floor(pct) : 0);
          },
        })
        .catch(() => Promise.reject(new Unreachable()));
      if (result.outcome === 'refused') {
        throw new Refusal(refusals[result.status] ?? 'unavailable');
      }
      return result.uri;
    }

    const done = session.withToken(fetchWith).finally(() => {
      clearTimeout(watchdog);
      unsubscribe();
    });
    return { done, stop };
  };

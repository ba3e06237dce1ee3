import type { Logger } from 'pino';
import { createThreads, type Threads } from '../threads/threads';
import { unjudged, type IdSubmission, type IdVerifier } from './idVerifier';
import type screenPhoto from './screenPhoto';
import type { SignalName } from './signals';

export { everySignal } from './signals';

const SCREEN_PHOTO = new URL('./screenPhoto.ts', import.meta.url);
/** The one being checked and those that wait. */
const MOST_IN_HAND = 6;
// With the time limit, this makes the minute for which the app waits.
const LONGEST_WAIT_MS = 15_000;
const THREAD = { count: 1, timeLimitMs: 45_000, idleMs: 180_000 };

/** The offline verifier. Its models load on a thread of their own at the first check, and go when it is idle. */
export function createIdVerifier(
  log: Logger,
  signals: SignalName[],
  threads: Threads = createThreads(THREAD),
) {
  const screen = (submission: IdSubmission) =>
    threads
      .run<typeof screenPhoto>(SCREEN_PHOTO, { ...submission, signals })
      .catch(error => {
        log.error({ err: error }, 'identity check failed');
        return unjudged('checker_failed');
      });

  // Checks queue here, because the pool starts no new thread for those queued behind a crash.
  let last: Promise<unknown> = Promise.resolve();
  let inHand = 0;
  return {
    async check(submission: IdSubmission) {
      if (inHand === MOST_IN_HAND) {
        return unjudged('checker_busy');
      }
      inHand++;
      const patience = AbortSignal.timeout(LONGEST_WAIT_MS);
      const verdict = last
        .then(async () =>
          patience.aborted ? unjudged('checker_busy') : screen(submission),
        )
        .finally(() => inHand--);
      last = verdict;
      return verdict;
    },
    stop: threads.stop,
  } satisfies IdVerifier;
}

import { destination } from 'pino';
import { systemClock } from './infrastructure/clock';
import type { Adapters } from './infrastructure/context';
import { openDiskStore } from './infrastructure/fileStore';
import { createIdVerifier, everySignal } from './infrastructure/id-verifier';
import { createLog } from './infrastructure/log';
import { createSmtpMailer } from './infrastructure/messages/mail';
import { createSmsSender } from './infrastructure/messages/sms';
import { blameSetting, type Settings } from './infrastructure/settings';
import { createThreads } from './infrastructure/threads/threads';

/** The adapters of the release server. */
export async function releaseAdapters(settings: Settings): Promise<Adapters> {
  const log = createLog(
    settings.LOG_LEVEL,
    destination({ sync: false, minLength: 4096, periodicFlush: 100 }),
  );
  return {
    clock: systemClock,
    files: await openDiskStore(settings.MEDIA_DIR).catch(
      blameSetting('MEDIA_DIR'),
    ),
    idVerifier: createIdVerifier(log, everySignal),
    log,
    mailer: createSmtpMailer(settings),
    sms: createSmsSender(settings),
    threads: createThreads(),
  };
}

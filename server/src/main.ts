import { releaseAdapters } from './adapters';
import { rootCause } from './infrastructure/log';
import { readSettings, serverSettings } from './infrastructure/settings';
import { startServer } from './server';

/** How long requests and jobs get to finish. What is cut short then is picked up as after a crash. */
const STOP_WITHIN_MS = 25_000;

try {
  const settings = readSettings(serverSettings, process.env);
  const { url, context, stop } = await startServer(
    settings,
    await releaseAdapters(settings),
  );
  context.log.info({ url }, 'listening');
  await new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  setTimeout(() => {
    context.log.warn('stopped with work unfinished');
    process.exit(0);
  }, STOP_WITHIN_MS).unref();
  await stop();
  context.log.info('stopped');
} catch (error) {
  console.error(rootCause(error).message);
  process.exit(1);
}

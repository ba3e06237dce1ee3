import { releaseAdapters } from './adapters';
import { rootCause } from './infrastructure/log';
import { readSettings, serverSettings } from './infrastructure/settings';
import { startServer } from './server';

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
  await stop();
  context.log.info('stopped');
} catch (error) {
  console.error(rootCause(error).message);
  process.exit(1);
}

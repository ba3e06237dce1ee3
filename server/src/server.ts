import { features } from './features';
import { identify } from './features/accounts';
import type { Adapters, Context } from './infrastructure/context';
import { connect } from './infrastructure/database/connect';
import { applyMigrations } from './infrastructure/database/migrate';
import { listenForEvents, pruneEvents } from './infrastructure/events/listener';
import { createApp } from './infrastructure/http/app';
import { createRouter } from './infrastructure/http/router';
import { retryFailedJobs } from './infrastructure/jobs';
import { deriveKeys } from './infrastructure/keys';
import { deliverLetter } from './infrastructure/messages/deliver';
import { blameSetting, type Settings } from './infrastructure/settings';
import { serveSockets } from './infrastructure/sockets/endpoint';
import { createHub } from './infrastructure/sockets/hub';
import { startWorkers, workerLogger } from './infrastructure/workers';

/** Migrates the database, then runs HTTP, sockets and the job worker until `stop`. */
export async function startServer(settings: Settings, adapters: Adapters) {
  const { pool, db } = connect(settings.DATABASE_URL, adapters.log);
  const context: Context = {
    ...adapters,
    settings,
    db,
    pool,
    keys: deriveKeys(settings.APP_SECRET),
  };
  await applyMigrations(pool, workerLogger(context)).catch(
    blameSetting('DATABASE_URL'),
  );

  const app = await createApp(context);
  const router = createRouter(app, context, identify);
  const hub = createHub();
  for (const feature of features) {
    await feature.checkSettings?.(context);
    feature.routes?.(router);
    feature.live?.(hub, context);
  }
  await serveSockets(app, context, hub, identify);

  const jobs = [
    pruneEvents,
    retryFailedJobs,
    ...features.flatMap(feature => feature.jobs ?? []),
  ];
  const stopListening = await listenForEvents(context, hub.deliver);
  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(blameSetting('HOST or PORT'));
  const workers = await startWorkers(context, pool, [jobs, [deliverLetter]]);

  return {
    url,
    context,
    jobs,
    routes: router.routes,
    async stop() {
      await Promise.all([app.close(), workers.stop()]);
      await Promise.all([
        workers.leave(),
        stopListening(),
        context.threads.stop(),
        context.idVerifier.stop(),
      ]);
      await pool.end();
    },
  };
}
export type RunningServer = Awaited<ReturnType<typeof startServer>>;

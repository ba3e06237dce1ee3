import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import type { WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from './context';
import { enqueue, type Job } from './jobs';
import { keepPresence, PROCESS_NAME } from './presence';
import { clearUpAfterTheDead } from './recovery';

const RETRY_MS = 500;

/** The worker's own reports of trouble, in the server's log. */
export const workerLogger = ({ log }: Context) =>
  new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      log.warn(message.split('\n')[0]);
    }
  });

/** Runs jobs until `stop`. Each lane has workers of its own, so that a slow one holds up no other. */
export async function startWorkers(
  context: Context,
  pgPool: Pool,
  lanes: Job<never>[][],
) {
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');
  const names = new Set<string>([PROCESS_NAME]);

  async function untilItWorks<Result>(attempt: () => Promise<Result>) {
    while (!stopping.signal.aborted) {
      try {
        return await attempt();
      } catch {
        await sleep(RETRY_MS);
      }
    }
    return undefined;
  }

  const taskOf = (job: Job<never>) => async (payload: unknown) => {
    try {
      await job.run(context, payload as never);
    } catch (err) {
      context.log.error({ err, job: job.name }, 'job failed');
      // The worker stores the message that it is given, so it gets none of the job's data.
      throw new Error('See the server log');
    } finally {
      // The worker tries once to record an outcome. A mail sent during an outage would be sent again.
      await untilItWorks(() => pgPool.query('select'));
    }
  };

  function openRunner(jobs: Job<never>[]) {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => names.add(workerPool.id));
    events.on('pool:release', ({ workerPool }) => names.delete(workerPool.id));
    return run({
      pgPool,
      events,
      concurrency: 4,
      noHandleSignals: true,
      logger: workerLogger(context),
      // Unless batched, an outcome that cannot be recorded is an unhandled rejection, and ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      parsedCronItems: parseCronItems(
        jobs.flatMap(({ name, cron }) =>
          cron ? [{ task: name, match: cron }] : [],
        ),
      ),
      taskList: Object.fromEntries(jobs.map(job => [job.name, taskOf(job)])),
    });
  }

  /** A runner that could not record an outcome stops itself, and is replaced. */
  async function keepRunning(jobs: Job<never>[]) {
    while (!stopping.signal.aborted) {
      const runner = await untilItWorks(() => openRunner(jobs));
      await Promise.race([runner?.promise, stopped]);
      await Promise.allSettled([runner?.stop(), runner?.promise]);
    }
  }

  for (const job of lanes.flat().filter(({ atStart }) => atStart)) {
    await enqueue(context, job as Job<void>, undefined);
  }
  const leave = keepPresence(context.settings.DATABASE_URL, names, (...beat) =>
    clearUpAfterTheDead(context, ...beat),
  );
  const running = Promise.all(lanes.map(keepRunning));
  return {
    /** Takes no more jobs, and waits for those under way. */
    async stop() {
      stopping.abort();
      await running;
    },
    /** From here on, other servers clear up whatever this one still has in hand. */
    leave,
  };
}

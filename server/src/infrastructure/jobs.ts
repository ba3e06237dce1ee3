import { sql } from 'drizzle-orm';
import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from './context';

/** Background work. It is retried until it succeeds, so it must be safe to run twice. */
export interface Job<Payload> {
  name: string;
  /** A crontab time, in UTC, for a job that also runs by itself. */
  cron?: string;
  /** Also runs whenever a server starts. */
  atStart?: boolean;
  run: (context: Context, payload: Payload) => PromiseLike<unknown>;
}

export const defineJob = <Payload = void>(job: Job<Payload>) => job;

/** Inside a transaction, the job exists exactly if that commits. A waiting job with the same key is replaced. */
export async function enqueue<Payload>(
  { db }: Pick<Context, 'db'>,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, key }: { delayMs?: number; key?: string } = {},
) {
  await db.execute(sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload ?? {})}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      job_key => ${key ?? null}
    )`);
}

/** The worker's own reports of trouble, in the server's log. */
export const workerLogger = ({ log }: Context) =>
  new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      log.warn(message.split('\n')[0]);
    }
  });

export async function startWorker(
  context: Context,
  pgPool: Pool,
  jobs: Job<never>[],
) {
  for (const job of jobs.filter(({ atStart }) => atStart)) {
    await enqueue(context, job as Job<void>, undefined);
  }
  return run({
    pgPool,
    concurrency: 4,
    noHandleSignals: true,
    logger: workerLogger(context),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) =>
        cron ? [{ task: name, match: cron }] : [],
      ),
    ),
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        async (payload: unknown) => {
          try {
            await job.run(context, payload as never);
          } catch (err) {
            context.log.error({ err, job: job.name }, 'job failed');
            // The worker stores the message that it is given, so it gets none of the job's data.
            throw new Error('See the server log');
          }
        },
      ]),
    ),
  });
}

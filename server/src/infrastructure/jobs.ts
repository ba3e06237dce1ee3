import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Context } from './context';
import { PROCESS_NAME } from './presence';

/** At five minutes apart, about a week. */
const MOST_ATTEMPTS = 2000;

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
      max_attempts => ${MOST_ATTEMPTS},
      job_key => ${key ?? null}
    )`);
}

export const UNDO_KEY = 'undo';

/**
 * Queues the job that undoes some work in hand. It runs as soon as this process is seen to be gone, or else after the delay.
 * Gives a way to call it off in the transaction that completes the work, which says whether that was in time.
 */
export async function enqueueUndo<Payload>(
  context: Pick<Context, 'db'>,
  job: Job<Payload>,
  payload: Payload,
  delayMs: number,
) {
  const key = `${UNDO_KEY}:${PROCESS_NAME}:${randomUUID()}`;
  await enqueue(context, job, payload, { delayMs, key });
  return async function callOff({ db }: Pick<Context, 'db'>) {
    const { rowCount } = await db.execute(sql`
      select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where key = ${key}))
      where attempts = 0`);
    return rowCount === 1;
  };
}

/** The worker's pauses between attempts grow to six hours, which would keep mail waiting long after an outage. */
export const retryFailedJobs = defineJob({
  name: 'retry-failed-jobs',
  cron: '*/5 * * * *',
  atStart: true,
  async run({ db, log }) {
    await db.execute(sql`
      select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where attempts > 0),
        run_at => now()
      )`);
    const { rowCount } = await db.execute(sql`
      select from graphile_worker.complete_jobs(
        array(select id from graphile_worker.jobs where attempts >= max_attempts)
      ) where last_error is not null`);
    if (rowCount) {
      log.error({ jobs: rowCount }, 'gave up on jobs that kept failing');
    }
  },
});

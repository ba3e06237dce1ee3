import { readdir } from 'node:fs/promises';
import type pg from 'pg';
import type { Context } from './context';
import { SCRATCH_DIRECTORY, getScratchOwner } from './fileStore';
import { UNDO_KEY } from './jobs';
import type { WhoIsGone } from './presence';

interface JobInHand {
  id: string;
  owner: string;
  locked: boolean;
  /** No job runs this long. Its machine vanished, or its worker never heard that it had got it. */
  overdue: boolean | null;
}

const JOBS_IN_HAND = `
  select id, coalesce(locked_by, split_part(key, ':', 2)) as owner,
    locked_by is not null as locked, locked_at < now() - interval '10 minutes' as overdue
  from graphile_worker.jobs
  where locked_by is not null or key like '${UNDO_KEY}:%' and attempts = 0 and run_at > now()`;

/** Frees the jobs that dead processes had locked, undoes what they left half done, and removes their scratch files. */
export async function clearUpAfterTheDead(
  { files, log }: Context,
  link: pg.Client,
  whoIsGone: WhoIsGone,
) {
  const { rows: jobs } = await link.query<JobInHand>(JOBS_IN_HAND);
  // Trouble with the disk must not cost this process its presence. The scheduled sweep reports it.
  const scratch = await readdir(files.pathOf(SCRATCH_DIRECTORY)).catch(
    () => [],
  );
  const gone = await whoIsGone([
    ...jobs.map(job => job.owner),
    ...scratch.map(getScratchOwner),
  ]);

  const left = jobs.filter(job => job.overdue || gone.includes(job.owner));
  if (left.length > 0) {
    await link.query(
      `select graphile_worker.force_unlock_workers($1),
        (select count(*) from graphile_worker.reschedule_jobs($2, run_at => now()))`,
      [
        left.filter(job => job.locked).map(job => job.owner),
        left.filter(job => !job.locked).map(job => job.id),
      ],
    );
    log.warn({ jobs: left.length }, 'took over from a server that is gone');
  }
  await Promise.allSettled(
    scratch
      .filter(name => gone.includes(getScratchOwner(name)))
      .map(name => files.remove(`${SCRATCH_DIRECTORY}/${name}`)),
  );
}

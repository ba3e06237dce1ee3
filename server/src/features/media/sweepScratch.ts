import { readdir, stat } from 'node:fs/promises';
import { later, MINUTE } from '@meokjul/domain/seoul';
import { SCRATCH_DIRECTORY } from '../../infrastructure/fileStore';
import { defineJob } from '../../infrastructure/jobs';

/** Longer than any request may last. */
const ABANDONED_AFTER_MS = 20 * MINUTE;

/** Removes the half-taken uploads of a machine that vanished without closing its connections. */
export const sweepScratch = defineJob({
  name: 'sweep-scratch',
  cron: '*/10 * * * *',
  async run({ files, clock }) {
    for (const name of await readdir(files.pathOf(SCRATCH_DIRECTORY))) {
      const key = `${SCRATCH_DIRECTORY}/${name}`;
      const facts = await stat(files.pathOf(key)).catch(() => null);
      if (facts && facts.mtime < later(clock.now(), -ABANDONED_AFTER_MS)) {
        await files.remove(key);
      }
    }
  },
});

import { DAY, later } from '@meokjul/domain/seoul';
import { lt } from 'drizzle-orm';
import { defineJob } from '../../infrastructure/jobs';
import { codes, passwordTries, sessions } from './tables';

export const pruneSignIns = defineJob({
  name: 'prune-sign-ins',
  cron: '23 * * * *',
  async run({ db, clock }) {
    const dayAgo = later(clock.now(), -DAY).toISOString();
    await db.delete(codes).where(lt(codes.createdAt, dayAgo));
    await db.delete(passwordTries).where(lt(passwordTries.lastAt, dayAgo));
    await db.delete(sessions).where(lt(sessions.expiresAt, dayAgo));
  },
});

import { healthRoute } from '@meokjul/domain/health';
import { DONE } from '@meokjul/domain/route';
import { sql } from 'drizzle-orm';
import type { Feature } from '../../infrastructure/feature';

export const health: Feature = {
  routes(router) {
    router.serve(healthRoute, async ({ db }) => {
      await db.execute(sql`select`);
      return DONE;
    });
  },
};

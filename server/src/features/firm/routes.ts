import { firmRoutes } from '@meokjul/domain/firm';
import type { Router } from '../../infrastructure/http/router';
import { legalTextOf, toHtml } from './legal/pages';
import { readFirm } from './profile';
import { firmProfile } from './tables';

export function routes(router: Router) {
  router.serve(firmRoutes.read, ({ db }) => readFirm(db));
  router.serve(firmRoutes.save, async ({ db }, { body }) => {
    await db
      .insert(firmProfile)
      .values(body)
      .onConflictDoUpdate({ target: firmProfile.sole, set: body });
    return readFirm(db);
  });
  router.serve(firmRoutes.legalText, async ({ db }, { params, query }) =>
    legalTextOf(params.page, query.language, await readFirm(db)),
  );
  router.serve(
    firmRoutes.legalPage,
    async ({ db }, { params, query, response }) => {
      response.type('text/html; charset=utf-8');
      return toHtml(
        legalTextOf(params.page, query.language, await readFirm(db)),
        query.language,
      );
    },
  );
}

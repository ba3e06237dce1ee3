import { portfolioRoutes } from '@meokjul/domain/portfolio';
import { DONE } from '@meokjul/domain/route';
import type { Router } from '../../infrastructure/http/router';
import { listItems, readItem } from './readItems';
import { createItem, editItem, removeItem } from './writeItems';

export function routes(router: Router) {
  router.serve(portfolioRoutes.list, (context, { actor, query }) =>
    listItems(context, actor, query),
  );
  router.serve(portfolioRoutes.read, (context, { actor, params }) =>
    readItem(context, actor, params.id),
  );
  router.write(portfolioRoutes.create, (tx, { actor, body }) =>
    createItem(tx, actor, body),
  );
  router.write(portfolioRoutes.edit, (tx, { actor, params, body }) =>
    editItem(tx, actor, params.id, body),
  );
  router.write(portfolioRoutes.remove, async (tx, { actor, params }) => {
    await removeItem(tx, actor, params.id);
    return DONE;
  });
}

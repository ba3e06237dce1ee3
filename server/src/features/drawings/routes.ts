import { drawingRoutes } from '@meokjul/domain/drawings';
import { DONE } from '@meokjul/domain/route';
import type { Router } from '../../infrastructure/http/router';
import { requireProject } from '../projects';
import { listRevisions, removeRevision } from './revisions';

export function routes(router: Router) {
  router.serve(
    drawingRoutes.list,
    async (context, { actor, params, query }) => {
      await requireProject(context, actor, params.id);
      return listRevisions(context, params.id, query);
    },
  );
  router.write(drawingRoutes.remove, async (tx, { params }) => {
    await removeRevision(tx, params.id);
    return DONE;
  });
}

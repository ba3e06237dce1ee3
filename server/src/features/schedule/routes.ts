import { stageRoutes } from '@meokjul/domain/stages';
import type { Router } from '../../infrastructure/http/router';
import { requireProject } from '../projects';
import { addStage, editStage, stagesOf } from './stages';

export function routes(router: Router) {
  router.serve(stageRoutes.list, async (context, { actor, params }) => {
    await requireProject(context, actor, params.id);
    return { items: await stagesOf(context.db, params.id), nextCursor: null };
  });
  router.write(stageRoutes.add, async (tx, { actor, params, body }) => {
    await requireProject(tx, actor, params.id);
    return addStage(tx, params.id, body);
  });
  router.write(stageRoutes.edit, (tx, { params, body }) =>
    editStage(tx, params.id, body),
  );
}

import { DONE } from '@meokjul/domain/route';
import { stageRoutes } from '@meokjul/domain/stages';
import type { Router } from '../../infrastructure/http/router';
import { requireProject } from '../projects';
import {
  addStage,
  editStage,
  layOutSchedule,
  listStages,
  removeStage,
  reorderStages,
  shiftLaterStages,
} from './stages';

export function routes(router: Router) {
  router.serve(stageRoutes.list, async (context, { actor, params, query }) => {
    await requireProject(context, actor, params.id);
    return listStages(context.db, params.id, query);
  });
  router.write(stageRoutes.add, async (tx, { actor, params, body }) => {
    await requireProject(tx, actor, params.id);
    return addStage(tx, params.id, body);
  });
  router.write(stageRoutes.layOut, async (tx, { actor, params, body }) => {
    await requireProject(tx, actor, params.id);
    return layOutSchedule(tx, params.id, body);
  });
  router.write(stageRoutes.reorder, async (tx, { actor, params, body }) => {
    await requireProject(tx, actor, params.id);
    return reorderStages(tx, params.id, body.stageIds);
  });
  router.write(stageRoutes.edit, (tx, { params, body }) =>
    editStage(tx, params.id, body),
  );
  router.write(stageRoutes.shiftLater, (tx, { params, body }) =>
    shiftLaterStages(tx, params.id, body.days),
  );
  router.write(stageRoutes.remove, async (tx, { params }) => {
    await removeStage(tx, params.id);
    return DONE;
  });
}

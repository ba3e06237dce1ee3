import { projectRoutes } from '@meokjul/domain/projects';
import type { Router } from '../../infrastructure/http/router';
import { listProjects, readProject } from './cards';
import { changeProject, openProject } from './saveProject';

export function routes(router: Router) {
  router.serve(projectRoutes.list, (context, { actor, query }) =>
    listProjects(context, actor, query),
  );
  router.serve(projectRoutes.read, (context, { actor, params }) =>
    readProject(context, actor, params.id),
  );
  router.write(projectRoutes.create, (tx, { actor, body }) =>
    openProject(tx, actor, body),
  );
  router.write(projectRoutes.edit, (tx, { actor, params, body }) =>
    changeProject(tx, actor, params.id, body),
  );
}

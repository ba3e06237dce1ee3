import { projectRoutes } from '@meokjul/domain/projects';
import type { Transaction } from '../../infrastructure/context';
import type { Router } from '../../infrastructure/http/router';
import { listProjects, readProject } from './cards';
import { changeProject, openProject } from './saveProject';

/** Lets a slice that depends on this one react to an edit of a project's customers. It runs before the project's row is locked. */
export type BeforeCustomersChange = (
  tx: Transaction,
  projectId: string,
  isRemoved: (userId: string) => boolean,
) => Promise<void>;

export function routes(
  router: Router,
  beforeCustomersChange: BeforeCustomersChange,
) {
  router.serve(projectRoutes.list, (context, { actor, query }) =>
    listProjects(context, actor, query),
  );
  router.serve(projectRoutes.read, (context, { actor, params }) =>
    readProject(context, actor, params.id),
  );
  router.write(projectRoutes.create, (tx, { actor, body }) =>
    openProject(tx, actor, body),
  );
  router.write(projectRoutes.edit, async (tx, { actor, params, body }) => {
    const { customerIds } = body;
    if (customerIds) {
      await beforeCustomersChange(
        tx,
        params.id,
        userId => !customerIds.includes(userId),
      );
    }
    return changeProject(tx, actor, params.id, body);
  });
}

import { DONE } from '@meokjul/domain/route';
import { logRoutes } from '@meokjul/domain/workLogs';
import { asReply } from '../../infrastructure/http/jsonText';
import type { Router } from '../../infrastructure/http/router';
import { listLogs, readLog } from './readLogs';
import { addPhotos, editLog, postLog, removeLog } from './writeLogs';

export function routes(router: Router) {
  router.serve(
    logRoutes.list,
    async (context, { actor, params, query, response }) =>
      asReply(response, await listLogs(context, actor, params.id, query)),
  );
  router.serve(logRoutes.read, (context, { actor, params }) =>
    readLog(context, actor, params.id),
  );
  router.write(logRoutes.post, (tx, { actor, params, body }) =>
    postLog(tx, actor, params.id, body),
  );
  router.write(logRoutes.edit, (tx, { actor, params, body }) =>
    editLog(tx, actor, params.id, body),
  );
  router.write(logRoutes.addPhotos, (tx, { actor, params, body }) =>
    addPhotos(tx, actor, params.id, body.photoIds),
  );
  router.write(logRoutes.remove, async (tx, { actor, params }) => {
    await removeLog(tx, actor, params.id);
    return DONE;
  });
}

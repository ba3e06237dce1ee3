import { requestRoutes } from '@meokjul/domain/quoteRequests';
import type { Router } from '../../infrastructure/http/router';
import { answerRequest, turnIntoProject } from './answerRequest';
import { listRequests, readRequest } from './readRequests';
import { sendRequest } from './sendRequest';

export function routes(router: Router) {
  router.serve(requestRoutes.list, (context, { actor, query }) =>
    listRequests(context, actor, query),
  );
  router.serve(requestRoutes.read, (context, { actor, params }) =>
    readRequest(context, actor, params.id),
  );
  router.write(requestRoutes.send, (tx, { actor, body }) =>
    sendRequest(tx, actor, body),
  );
  router.write(requestRoutes.answer, (tx, { actor, params, body }) =>
    answerRequest(tx, actor, params.id, body),
  );
  router.write(requestRoutes.openProject, (tx, { actor, params, body }) =>
    turnIntoProject(tx, actor, params.id, body),
  );
}

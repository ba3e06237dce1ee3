import { idCheckRoutes } from '@meokjul/domain/idChecks';
import type { Feature } from '../../infrastructure/feature';
import { callerOf, readContract } from '../contracts';
import { abandonCheck } from './conclude';
import { eraseOldImages } from './erase';
import { dossierOf, reviewId } from './review';
import { progressOf, submitCard } from './submit';

export { releaseSigner } from './erase';
export { idCardKinds } from './images';

export const idChecks: Feature = {
  routes(router) {
    router.serve(idCheckRoutes.submit, (context, call) =>
      submitCard(
        context,
        callerOf(context, call),
        call.params.id,
        call.body.fileId,
      ),
    );
    router.serve(idCheckRoutes.progress, (context, { actor, params }) =>
      progressOf(context, actor, params.id),
    );
    router.serve(idCheckRoutes.dossier, (context, { params }) =>
      dossierOf(context, params.id),
    );
    router.write(idCheckRoutes.review, async (tx, call) => {
      await reviewId(tx, callerOf(tx, call), call.params.id, call.body);
      return readContract(tx, call.params.id);
    });
  },
  jobs: [abandonCheck, eraseOldImages],
};

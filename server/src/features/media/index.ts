import { mediaRoutes } from '@meokjul/domain/media';
import type { Feature } from '../../infrastructure/feature';
import { sweepUnattached } from './attach';
import { download } from './download';
import type { KindRules } from './kinds';
import { removeUnlistedBytes } from './store';
import { sweepScratch } from './sweepScratch';
import { upload } from './upload';

export { attachFiles } from './attach';
export { toJpeg } from './images';
export type { KindRule, KindRules } from './kinds';
export { documentKinds, originalRule, pdfContent } from './originals';
export { photoKinds, photoRule } from './photos';
export {
  discardFiles,
  fileRow,
  keyOf,
  toMediaFile,
  withNewFile,
} from './store';

export const media = (rules: KindRules): Feature => ({
  routes(router) {
    router.serve(mediaRoutes.upload, (context, { actor, request }) =>
      upload(context, actor, request, rules),
    );
    router.serve(mediaRoutes.fetch, (context, call) =>
      download(context, call, rules),
    );
  },
  jobs: [removeUnlistedBytes, sweepUnattached, sweepScratch],
});

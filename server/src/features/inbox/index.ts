import { inboxRoutes } from '@meokjul/domain/inbox';
import type { Feature } from '../../infrastructure/feature';
import { countInbox, listInbox } from './listInbox';

export const inbox: Feature = {
  routes(router) {
    router.serve(inboxRoutes.list, (context, { actor, query }) =>
      listInbox(context, actor, query),
    );
    router.serve(inboxRoutes.counts, countInbox);
  },
};

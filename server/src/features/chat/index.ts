import { chatRoutes } from '@meokjul/domain/chat';
import type { Feature } from '../../infrastructure/feature';
import { readHistory } from './history';
import { live } from './live';
import { countUnread } from './unread';

export const chat: Feature = {
  live,
  routes(router) {
    router.serve(chatRoutes.history, (context, { actor, params, query }) =>
      readHistory(context, actor, params.id, query),
    );
    router.serve(chatRoutes.unread, (context, { actor }) =>
      countUnread(context, actor),
    );
  },
};

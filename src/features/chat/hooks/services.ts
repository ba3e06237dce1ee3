import type { Resolve } from '../../../infrastructure';

/** What the chat client works with. Reach it with `useService(chatServices)`. */
export const chatServices = (get: Resolve) => ({
  api: get('api'),
  connection: get('connection'),
  queryClient: get('queryClient'),
});

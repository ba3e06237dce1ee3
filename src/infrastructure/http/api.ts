import type { Session } from '../session/session';
import type { Send } from './send';

export type Api = Send;

/** Calls any route, as the signed-in user where the route needs one. */
export const createApi =
  (send: Send, session: Session): Api =>
  (route, args, config) =>
    route.access === 'public'
      ? send(route, args, config)
      : session.withToken(token =>
          send(route, args, {
            ...config,
            headers: { ...config?.headers, authorization: `Bearer ${token}` },
          }),
        );

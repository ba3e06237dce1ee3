import type { QueryClient } from '@tanstack/react-query';
import { createQueryClient } from '../cache/queryClient';
import { deviceHeader } from '../device/device';
import { createApi, type Api } from '../http/api';
import { createSend } from '../http/send';
import { createSession, type Session } from '../session/session';
import { createConnection, type Connection } from '../socket/connection';
import type { Factories } from './container';

/** What the app builds on top of its ports, the same on every platform. */
export interface Services {
  session: Session;
  api: Api;
  connection: Connection;
  queryClient: QueryClient;
}

export const serviceFactories: Factories<Services> = {
  session: get =>
    createSession(createSend(get('serverUrl')), get('secureStore')),
  api: get =>
    createApi(
      createSend(get('serverUrl'), deviceHeader(get('device'))),
      get('session'),
    ),
  connection: get =>
    createConnection(get('serverUrl'), get('openSocket'), get('session')),
  queryClient: createQueryClient,
};

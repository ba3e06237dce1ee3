import { z } from 'zod';
import type { ErrorBody } from './errors';
import type { Notification } from './notifications';

export const SOCKET_PATH = '/ws';

/** The socket's 401: React Native cannot see a handshake's status. */
export const CLOSE_SIGNED_OUT = 4401;

export type ProjectSubject =
  'project' | 'logs' | 'stages' | 'drawings' | 'contracts' | 'extra-quotes';

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(2000) }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.output<typeof clientFrame>;

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'notification.new'; notification: Notification }
  | { type: 'project.changed'; projectId: string; subject: ProjectSubject }
  | ({ type: 'error'; clientId?: string } & ErrorBody);

import { z } from 'zod';
import { MAX_MESSAGE_CHARACTERS, messageText, type Message } from './chat';
import type { ErrorBody } from './errors';
import { fieldIssue, id, optionalText } from './fields';
import type { Notification } from './notifications';
import { clientId } from './route';

export const SOCKET_PATH = '/ws';

/** The socket's 401: React Native cannot see a handshake's status. */
export const CLOSE_SIGNED_OUT = 4401;

export type ProjectSubject =
  'project' | 'logs' | 'stages' | 'drawings' | 'contracts' | 'extra-quotes';

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(2000) }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('room.join'), roomId: id }),
  z.object({ type: z.literal('room.leave'), roomId: id }),
  z
    .object({
      type: z.literal('message.send'),
      roomId: id,
      clientId: clientId.unwrap(),
      text: optionalText(MAX_MESSAGE_CHARACTERS),
      imageId: id.nullish(),
    })
    .refine(
      frame => frame.imageId || messageText.safeParse(frame.text).success,
      {
        path: ['text'],
        error: fieldIssue('required'),
      },
    ),
  z.object({
    type: z.literal('message.read'),
    roomId: id,
    seq: z.int().min(0),
  }),
  z.object({ type: z.literal('unread.watch') }),
]);
export type ClientFrame = z.output<typeof clientFrame>;

/** What an error repeats of the frame that caused it. */
export const frameNames = z.object({
  clientId: clientId.catch(undefined),
  roomId: id.optional().catch(undefined),
});
export type FrameNames = z.output<typeof frameNames>;

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'room.joined'; roomId: string; lastSeq: number }
  | { type: 'room.unread'; roomId: string; projectId: string; count: number }
  | { type: 'message.new'; message: Message }
  | { type: 'message.read'; roomId: string; userId: string; seq: number }
  | { type: 'notification.new'; notification: Notification }
  | { type: 'project.changed'; projectId: string; subject: ProjectSubject }
  | { type: 'requests.changed' }
  | { type: 'portfolio.changed' }
  | ({ type: 'error' } & FrameNames & ErrorBody);

import { z } from 'zod';
import { fieldIssue, id, instant, text } from './fields';
import { pageOf, pageQuery, route } from './route';

export const MAX_MESSAGE_CHARACTERS = 4000;
export const messageText = text(MAX_MESSAGE_CHARACTERS);

/** A room's unread messages are counted no further than this, which shows as 99+. */
export const MOST_UNREAD = 100;

const message = z.object({
  id,
  roomId: id,
  /** Counts from 1 in each room with no gaps, in commit order. */
  seq: z.int(),
  clientId: z.string(),
  senderId: id,
  senderName: z.string(),
  senderTitle: z.string().nullable(),
  text: z.string().nullable(),
  imageId: id.nullable(),
  /** Width over height, so that a list can keep the image's place before it loads. */
  imageRatio: z.number().nullable(),
  createdAt: instant,
});
export type Message = z.output<typeof message>;

const readPosition = z.object({
  userId: id,
  seq: z.int(),
  /** The reader's side: the firm's, or the customers'. */
  isStaff: z.boolean(),
});
export type ReadPosition = z.output<typeof readPosition>;

export const chatRoutes = {
  history: route({
    method: 'GET',
    path: '/rooms/:id/messages',
    access: 'user',
    summary:
      "A room's messages: newest first below `before`, or oldest first above `after`",
    query: pageQuery
      .extend({ after: pageQuery.shape.before })
      .refine(({ before, after }) => !(before && after), {
        path: ['after'],
        error: fieldIssue('invalid'),
      }),
    reply: pageOf(message).extend({ reads: z.array(readPosition) }),
  }),
  unread: route({
    method: 'GET',
    path: '/rooms/unread',
    access: 'user',
    summary:
      'Unread messages in all the rooms that notify the caller, up to 100',
    reply: z.object({ count: z.int() }),
  }),
};

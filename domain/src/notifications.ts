import { z } from 'zod';
import { id, instant } from './fields';
import { done, pageOf, pageQuery, route } from './route';

/** What happened, and the type of record that `targetId` then names. */
export const notificationTypeOf = {
  log_posted: 'log',
  log_photos_added: 'log',
  drawing_added: 'drawing',
  chat_message: 'chat',
  contract_issued: 'contract',
  contract_signed: 'contract',
  contract_signer_left: 'contract',
  id_review_needed: 'contract',
  id_review_passed: 'contract',
  id_review_rejected: 'contract',
  rewrite_requested: 'rewrite',
  rewrite_declined: 'rewrite',
  quote_issued: 'quote',
  quote_approved: 'quote',
  quote_rejected: 'quote',
  quote_withdrawn: 'quote',
  request_received: 'request',
  request_answered: 'request',
} as const;
export type NotificationEvent = keyof typeof notificationTypeOf;

const notification = z.object({
  id,
  userId: id,
  type: z.enum(Object.values(notificationTypeOf)),
  event: z.enum(Object.keys(notificationTypeOf) as NotificationEvent[]),
  targetId: id,
  projectId: id.nullable(),
  projectName: z.string().nullable(),
  /** The opening of the text that it is about. */
  excerpt: z.string().nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notification = z.output<typeof notification>;

export const notificationRoutes = {
  list: route({
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: "The caller's notifications",
    query: pageQuery,
    reply: pageOf(notification).extend({ unreadCount: z.int() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/:id/read',
    access: 'user',
    summary: 'Mark one notification as read',
    reply: notification,
  }),
  markAllRead: route({
    method: 'POST',
    path: '/notifications/read',
    access: 'user',
    summary: 'Mark every notification as read',
    reply: done,
  }),
};

import {
  notificationTypeOf,
  type NotificationEvent,
} from '@meokjul/domain/notifications';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { notificationColumns } from './columns';
import { notifications } from './tables';

const EXCERPT_CHARACTERS = 120;

interface News {
  event: NotificationEvent;
  targetId: string;
  projectId?: string;
  /** The text that it is about, at any length. */
  excerpt?: string | null;
}

/** The opening of a text, on one line. */
export const excerptOf = (text: string) =>
  Array.from(text.replace(/\s+/g, ' ')).slice(0, EXCERPT_CHARACTERS).join('');

/** Writes a notification for each user, in the transaction that causes it. */
export async function notify(
  tx: Transaction,
  userIds: string[],
  { excerpt, ...news }: News,
) {
  if (userIds.length === 0) {
    return;
  }
  const shared = {
    ...news,
    type: notificationTypeOf[news.event],
    excerpt: excerpt && excerptOf(excerpt),
    createdAt: tx.clock.now().toISOString(),
  };
  const written = await tx.db
    .insert(notifications)
    .values(userIds.map(userId => ({ ...shared, userId })))
    .returning(notificationColumns);
  for (const notification of written) {
    tx.emit({ type: 'notification.new', notification });
  }
}

/** Removes the notifications about a record that is gone. */
export const retractNotifications = ({ db }: Transaction, targetId: string) =>
  db.delete(notifications).where(eq(notifications.targetId, targetId));

import {
  notificationTypeOf,
  type NotificationEvent,
} from '@meokjul/domain/notifications';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { notificationColumns } from './columns';
import { planReminder } from './reminders';
import { notifications } from './tables';

const EXCERPT_CHARACTERS = 120;

interface News {
  event: NotificationEvent;
  targetId: string;
  projectId?: string;
  /** The text that it is about, at any length. */
  excerpt?: string | null;
}

const excerptOf = (text: string) =>
  Array.from(text.replace(/\s+/g, ' ')).slice(0, EXCERPT_CHARACTERS).join('');

const about = (targetId: string, userIds: string[]) =>
  and(
    eq(notifications.targetId, targetId),
    inArray(notifications.userId, userIds),
  );

/** A room has one line in each user's list: a read one makes way, and an unread one moves to the top. */
async function renewRoomLines(
  { db }: Transaction,
  userIds: string[],
  roomId: string,
  latest: { excerpt: string | null; createdAt: string },
) {
  await db
    .delete(notifications)
    .where(and(about(roomId, userIds), notifications.read));
  const renewal = { ...latest, ordinal: sql`default` };
  return db
    .update(notifications)
    .set(renewal)
    .where(and(about(roomId, userIds), not(notifications.read)))
    .returning(notificationColumns);
}

/** Writes a notification for each user, in the transaction that causes it. For chat, hold the room's lock. */
export async function notify(
  tx: Transaction,
  userIds: string[],
  { excerpt, ...news }: News,
) {
  if (userIds.length === 0) {
    return;
  }
  const latest = {
    excerpt: excerpt ? excerptOf(excerpt) : null,
    createdAt: tx.clock.now().toISOString(),
  };
  const written =
    news.event === 'chat_message'
      ? await renewRoomLines(tx, userIds, news.targetId, latest)
      : [];
  const untold = new Set(userIds);
  written.forEach(({ userId }) => untold.delete(userId));
  if (untold.size > 0) {
    const shared = {
      ...news,
      ...latest,
      type: notificationTypeOf[news.event],
      remindAt: await planReminder(tx, news.event),
    };
    written.push(
      ...(await tx.db
        .insert(notifications)
        .values([...untold].map(userId => ({ ...shared, userId })))
        .returning(notificationColumns)),
    );
  }
  for (const notification of written) {
    tx.emit({ type: 'notification.new', notification });
  }
}

/** Marks as read what these users were told about a record, once they have seen the record itself. */
export const readNotificationsOf = (
  { db }: Transaction,
  userIds: string[],
  targetId: string,
) =>
  db
    .update(notifications)
    .set({ read: true })
    .where(and(about(targetId, userIds), not(notifications.read)));

/** Removes the notifications about a record that is gone. */
export const retractNotifications = ({ db }: Transaction, targetId: string) =>
  db.delete(notifications).where(eq(notifications.targetId, targetId));

import { found } from '@meokjul/domain/errors';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { DONE } from '@meokjul/domain/route';
import { and, desc, eq, lt, not } from 'drizzle-orm';
import { ordinalBefore, toPage } from '../../infrastructure/database/queries';
import type { Router } from '../../infrastructure/http/router';
import { notificationColumns } from './columns';
import { notifications } from './tables';

const unreadOf = (userId: string) =>
  and(eq(notifications.userId, userId), not(notifications.read));

export function routes(router: Router) {
  router.serve(notificationRoutes.list, async ({ db }, { actor, query }) => {
    const [rows, unreadCount] = await Promise.all([
      db
        .select({ ...notificationColumns, ordinal: notifications.ordinal })
        .from(notifications)
        .where(
          and(
            eq(notifications.userId, actor.id),
            lt(notifications.ordinal, ordinalBefore(query.before)),
          ),
        )
        .orderBy(desc(notifications.ordinal))
        .limit(query.limit + 1),
      db.$count(notifications, unreadOf(actor.id)),
    ]);
    return { ...toPage(rows, query.limit), unreadCount };
  });
  router.serve(
    notificationRoutes.markRead,
    async ({ db }, { actor, params }) => {
      const [notification] = await db
        .update(notifications)
        .set({ read: true })
        .where(
          and(
            eq(notifications.id, params.id),
            eq(notifications.userId, actor.id),
          ),
        )
        .returning(notificationColumns);
      return found(notification);
    },
  );
  router.serve(notificationRoutes.markAllRead, async ({ db }, { actor }) => {
    await db
      .update(notifications)
      .set({ read: true })
      .where(unreadOf(actor.id));
    return DONE;
  });
}

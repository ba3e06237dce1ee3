import type { NotificationEvent } from '@meokjul/domain/notifications';
import { later, MINUTE, seoulDay, seoulTime } from '@meokjul/domain/seoul';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { transact } from '../../infrastructure/database/transact';
import { defineJob, enqueue } from '../../infrastructure/jobs';
import { sendLetter } from '../../infrastructure/messages/deliver';
import { users } from '../accounts/tables';
import { contracts } from '../contracts/tables';
import { extraQuotes } from '../extra-quotes/tables';
import { notificationColumns } from './columns';
import { reminderLetter, type RemindedEvent } from './letters';
import { notifications } from './tables';

const DAY_STARTS = '08:00';
const DAY_ENDS = '21:00';

interface Rule {
  afterMs: number;
  /** Whether the notification's user has yet to deal with it. */
  stillOpen: SQL;
}

const unread = sql`not ${notifications.read}`;

const rules: Partial<Record<NotificationEvent, Rule>> = {
  contract_issued: {
    afterMs: 0,
    stillOpen: sql`exists (
      select from ${contracts}
      where ${contracts.id} = ${notifications.targetId}
        and ${contracts.signerId} = ${notifications.userId}
        and ${contracts.status} in ('sent', 'consented', 'id_verified'))`,
  },
  quote_issued: {
    afterMs: 0,
    stillOpen: sql`exists (
      select from ${extraQuotes}
      where ${extraQuotes.id} = ${notifications.targetId} and ${extraQuotes.status} = 'sent')`,
  },
  request_answered: { afterMs: 0, stillOpen: unread },
  chat_message: { afterMs: 30 * MINUTE, stillOpen: unread },
} satisfies Record<RemindedEvent, Rule>;

const stillOpen = sql<boolean>`case ${notifications.event} ${sql.join(
  Object.entries(rules).map(
    ([event, rule]) => sql`when ${event} then ${rule.stillOpen}`,
  ),
  sql` `,
)} end`;

/** Settles all of one user's due reminders, with one letter for those that are still open. */
async function remind(tx: Transaction, userId: string, now: Date) {
  const due = await tx.db
    .select({
      id: notifications.id,
      event: sql<RemindedEvent>`${notifications.event}`,
      projectName: notificationColumns.projectName,
      wanted: sql<boolean>`${users.reminders} and ${users.disabledAt} is null and ${stillOpen}`,
      user: {
        email: users.email,
        phone: users.phone,
        language: users.language,
      },
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(
      and(
        eq(notifications.userId, userId),
        lte(notifications.remindAt, now.toISOString()),
      ),
    )
    .orderBy(notifications.ordinal)
    .for('update', { of: notifications, skipLocked: true });
  await tx.db
    .update(notifications)
    .set({ remindAt: null })
    .where(
      inArray(
        notifications.id,
        due.map(({ id }) => id),
      ),
    );

  const open = due.filter(({ wanted }) => wanted);
  const user = open[0]?.user;
  const to = user?.email ?? user?.phone;
  if (user && to) {
    await sendLetter(tx, {
      to,
      ...reminderLetter(user.language, user.email ? 'mail' : 'sms', open),
      // A relay that is down now must not deliver it in the night.
      expiresAt: `${seoulDay(now)}T${DAY_ENDS}+09:00`,
    });
  }
}

/** There is no push service, so this is how people whose app is closed hear of what awaits them. */
export const sendReminders = defineJob({
  name: 'send-reminders',
  cron: '* * * * *',
  async run(context) {
    const now = context.clock.now();
    if (seoulTime(now) < DAY_STARTS || seoulTime(now) >= DAY_ENDS) {
      return;
    }
    const people = await context.db
      .selectDistinct({ userId: notifications.userId })
      .from(notifications)
      .where(lte(notifications.remindAt, now.toISOString()));
    for (const { userId } of people) {
      await transact(context, tx => remind(tx, userId, now));
    }
  },
});

/** When a notification of this event, written now, is due to go out by mail or SMS, if ever. */
export async function planReminder(tx: Transaction, event: NotificationEvent) {
  const rule = rules[event];
  if (rule?.afterMs === 0) {
    await enqueue(tx, sendReminders, undefined);
  }
  return rule && later(tx.clock.now(), rule.afterMs).toISOString();
}

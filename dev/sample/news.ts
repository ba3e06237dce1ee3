import {
  notificationRoutes,
  type Notification,
} from '@meokjul/domain/notifications';
import type { Person } from '../server/people';

/** Marks as read what these people would have seen long ago. */
export async function readNews(
  people: Person[],
  matches: (news: Notification) => boolean,
) {
  for (const person of people) {
    const { items } = await person.call(notificationRoutes.list, {
      query: { limit: 100 },
    });
    for (const news of items.filter(matches)) {
      await person.call(notificationRoutes.markRead, { params: news });
    }
  }
}

export const readNewsOf = ({ id }: { id: string }, people: Person[]) =>
  readNews(people, ({ targetId }) => targetId === id);

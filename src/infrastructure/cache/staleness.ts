import type { ServerFrame } from '@meokjul/domain/socket';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { cacheKeys } from './keys';

/** A change, whether this phone made it or the socket reported it. */
export type Change =
  | ServerFrame
  | { type: 'unread.changed'; projectId: string }
  | {
      type: 'notifications.read' | 'firm.changed';
    };

type StaleKeys = {
  [Type in Change['type']]?: (
    change: Extract<Change, { type: Type }>,
  ) => QueryKey[];
};

const staleKeys: StaleKeys = {
  // A project's card sums up every subject.
  'project.changed': ({ projectId, subject }) => [
    cacheKeys.subject(projectId, subject),
    cacheKeys.project(projectId),
    cacheKeys.projectLists,
    cacheKeys.inbox(),
  ],
  'notification.new': () => [cacheKeys.notifications],
  'unread.changed': ({ projectId }) => [
    cacheKeys.project(projectId),
    cacheKeys.projectLists,
    cacheKeys.unreadMessages,
  ],
  // Reading a room, on any of the user's phones, clears its notification.
  'room.unread': ({ count }) => (count === 0 ? [cacheKeys.notifications] : []),
  'firm.changed': () => [cacheKeys.firm],
  'portfolio.changed': () => [cacheKeys.portfolio()],
  'requests.changed': () => [cacheKeys.requests(), cacheKeys.inbox()],
  'notifications.read': () => [cacheKeys.notifications],
};

/** Reloads what is on screen and touched by the change, and marks the rest as old. */
export function applyChange(queryClient: QueryClient, change: Change) {
  const keys = staleKeys[change.type]?.(change as never) ?? [];
  return Promise.all(
    keys.map(async queryKey => {
      // A first load that is still under way may have been answered before the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries(
        { queryKey },
        { cancelRefetch: false },
      );
    }),
  );
}

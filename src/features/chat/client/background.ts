import { cacheKeys } from '../../../infrastructure/cache/keys';
import { applyChange } from '../../../infrastructure/cache/staleness';
import { visitRoom } from './room';

type ChatServices = Parameters<typeof visitRoom>[0];

/** Brings a room's recent messages to the phone. An open room does that by itself. */
export function fetchUnlessOpen(services: ChatServices, roomId: string) {
  const query = services.queryClient
    .getQueryCache()
    .find({ queryKey: cacheKeys.room(roomId) });
  if (!query?.isActive()) {
    visitRoom(services, roomId).catchUp();
  }
}

/**
 * Looks after the rooms that are not open: their unread counts stay current, and what the user
 * is notified of, or has sent, is on the phone before the signal goes. Returns the way to stop.
 */
export function watchRooms(services: ChatServices) {
  const { connection, queryClient } = services;
  const counts = new Map<string, number>();

  const stopWatching = connection.keepUp({ type: 'unread.watch' });
  const stopListening = connection.listen(frame => {
    if (frame.type === 'ready') {
      counts.clear();
    } else if (
      frame.type === 'room.unread' &&
      counts.get(frame.roomId) !== frame.count
    ) {
      counts.set(frame.roomId, frame.count);
      applyChange(queryClient, {
        type: 'unread.changed',
        projectId: frame.projectId,
      });
    } else if (
      frame.type === 'notification.new' &&
      frame.notification.type === 'chat'
    ) {
      fetchUnlessOpen(services, frame.notification.targetId);
    } else if (frame.type === 'message.new') {
      fetchUnlessOpen(services, frame.message.roomId);
    }
  });
  return () => {
    stopWatching();
    stopListening();
  };
}

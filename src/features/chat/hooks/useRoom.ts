import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useService } from '../../../infrastructure';
import { fetchUnlessOpen } from '../client/background';
import { visitRoom, type RoomVisit } from '../client/room';
import { chatServices } from './services';

/** A room's timeline, live for as long as the screen is mounted. */
export function useRoom(roomId: string) {
  const services = useService(chatServices);
  const visit = useMemo(() => visitRoom(services, roomId), [services, roomId]);
  useEffect(() => visit.follow(), [visit]);
  return { visit, timeline: useQuery(visit.query) };
}

/** Loads the page above the oldest message. */
export const useOlder = (visit: RoomVisit) =>
  useMutation({ mutationFn: visit.loadOlder });

/** Fetches a room's recent messages, without joining or reading it. */
export function useRecentMessages(roomId: string) {
  const services = useService(chatServices);
  useEffect(() => fetchUnlessOpen(services, roomId), [services, roomId]);
}

import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import { useUser } from '../../../infrastructure';
import { useIsUnderNotice } from '../../app-update';
import type { RoomVisit } from '../client/room';
import { furthestRead, newestSeq, type Timeline } from '../client/timeline';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState === 'active';

/**
 * Reports the room as read while its newest message is before the user's eyes.
 * Gives where they had stopped reading, if they came back to unread messages.
 */
export function useReading(
  visit: RoomVisit,
  timeline: Timeline,
  { atNewest, unreadCount }: { atNewest: boolean; unreadCount: number },
) {
  const { id } = useUser();
  const inForeground = useSyncExternalStore(watchAppState, isInForeground);
  const underNotice = useIsUnderNotice();
  const onScreen = useIsFocused() && inForeground && !underNotice;
  const newest = newestSeq(timeline);
  const position = furthestRead(timeline, read => read.userId === id);
  const [stoppedAt, setStoppedAt] = useState<number>();
  const [seen, setSeen] = useState(newest);

  const arrive = useEffectEvent(() =>
    setStoppedAt(unreadCount > 0 ? position : undefined),
  );
  useEffect(() => {
    if (onScreen) {
      arrive();
    }
  }, [onScreen]);

  useEffect(() => {
    if (onScreen && atNewest) {
      setSeen(newest);
      if (newest > position) {
        visit.markRead(newest);
      }
    }
  }, [onScreen, atNewest, newest, position, visit]);

  return {
    stoppedAt,
    unseenCount: timeline.messages
      .slice(0, Math.max(0, newest - seen))
      .filter(message => message.senderId !== id).length,
  };
}

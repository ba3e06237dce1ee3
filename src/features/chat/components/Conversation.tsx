import type { Message } from '@meokjul/domain/chat';
import type { Project } from '@meokjul/domain/projects';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import {
  Button,
  EmptyState,
  Failure,
  IconButton,
  LoadingMore,
} from '../../../components';
import {
  useIsStaff,
  useParcels,
  useUser,
  type Parcel,
} from '../../../infrastructure';
import { useScreens } from '../../../routes';
import type { Unsent } from '../client/courier';
import type { RoomVisit } from '../client/room';
import { furthestRead, oldestSeq, type Timeline } from '../client/timeline';
import { useReading } from '../hooks/useReading';
import { useOlder } from '../hooks/useRoom';
import { MessageRow } from './MessageRow';
import { UnsentRow } from './UnsentRow';

/** Within this distance of the newest message, the list follows new ones. Further up, it holds still. */
const NEAR_NEWEST = 80;
const holdStill = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_NEWEST,
};

type Line = Message | Parcel<Unsent>;
export type LineList = FlatList<Line>;

const asMessage = (line?: Line) => (line && 'seq' in line ? line : undefined);

export const showNewest = (list: RefObject<LineList | null>) =>
  list.current?.scrollToOffset({ offset: 0, animated: false });

/** Newest first: what waits in the outbox, then the room. A message can be in both until its acknowledgement comes. */
function useLines(projectId: string, messages: Message[]) {
  const { id: userId } = useUser();
  const parcels = useParcels<Unsent>('chat', projectId);
  return useMemo(() => {
    const unsent: Line[] = parcels.filter(
      ({ id }) =>
        !messages.some(
          ({ clientId, senderId }) => clientId === id && senderId === userId,
        ),
    );
    return unsent.reverse().concat(messages);
  }, [parcels, messages, userId]);
}

function OlderStatus({ older }: { older: ReturnType<typeof useOlder> }) {
  const { t } = useTranslation();
  return older.error ? (
    <View className="gap-3 pt-3">
      <Failure error={older.error} />
      <Button
        compact
        variant="outline"
        label={t('chat.loadOlder')}
        onPress={older.mutate}
      />
    </View>
  ) : (
    <LoadingMore />
  );
}

interface Props {
  project: Project;
  visit: RoomVisit;
  timeline: Timeline;
  list: RefObject<LineList | null>;
}

/** The list is inverted, so older pages are added at its far end and move nothing on screen. */
export function Conversation({ project, visit, timeline, list }: Props) {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const isStaff = useIsStaff();
  const screens = useScreens();
  const queryClient = useQueryClient();
  const lines = useLines(project.id, timeline.messages);
  const older = useOlder(visit);
  const [atNewest, setAtNewest] = useState(true);
  const { stoppedAt, unseenCount } = useReading(visit, timeline, {
    atNewest,
    unreadCount: project.unreadCount,
  });
  const readUpTo = furthestRead(timeline, read => read.isStaff !== isStaff);
  const hasOlder = oldestSeq(timeline) > 1;

  const openPhoto = useCallback(
    (imageId: string) => {
      const photoIds = (
        queryClient.getQueryData<Timeline>(visit.query.queryKey)?.messages ?? []
      )
        .flatMap(message => message.imageId ?? [])
        .reverse();
      screens.navigate('PhotoViewer', {
        photoIds,
        index: photoIds.indexOf(imageId),
      });
    },
    [queryClient, screens, visit],
  );

  const renderLine = ({ item, index }: ListRenderItemInfo<Line>) =>
    'seq' in item ? (
      <MessageRow
        message={item}
        above={asMessage(lines[index + 1])}
        below={asMessage(lines[index - 1])}
        own={item.senderId === userId}
        read={item.seq <= readUpTo}
        firstUnread={item.seq > 1 && item.seq - 1 === stoppedAt}
        onOpenPhoto={openPhoto}
      />
    ) : (
      <UnsentRow parcel={item} />
    );

  if (lines.length === 0) {
    return (
      <EmptyState
        icon="MessageCircle"
        title={t('chat.emptyTitle')}
        hint={t(isStaff ? 'chat.emptyStaffHint' : 'chat.emptyHint')}
      />
    );
  }
  return (
    <View className="flex-1">
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        role="group"
        aria-label={t('chat.messages')}
        data={lines}
        keyExtractor={line =>
          'seq' in line ? line.senderId + line.clientId : userId + line.id
        }
        renderItem={renderLine}
        className="flex-1"
        contentContainerClassName="px-4 py-3"
        keyboardShouldPersistTaps="handled"
        // Android cannot select text in a list that clips its rows.
        removeClippedSubviews={false}
        initialNumToRender={16}
        windowSize={7}
        maintainVisibleContentPosition={holdStill}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setAtNewest(nativeEvent.contentOffset.y <= NEAR_NEWEST)
        }
        onEndReached={() => hasOlder && !older.isPending && older.mutate()}
        onEndReachedThreshold={2}
        ListFooterComponent={
          hasOlder ? <OlderStatus older={older} /> : undefined
        }
      />
      {!atNewest && (
        <View className="absolute bottom-3 right-3">
          {unseenCount > 0 ? (
            <Button
              compact
              icon="ArrowDown"
              label={t('chat.newMessages', { count: unseenCount })}
              onPress={() => showNewest(list)}
            />
          ) : (
            <IconButton
              icon="ArrowDown"
              label={t('chat.toNewest')}
              onPress={() => showNewest(list)}
              className="border border-outline bg-card"
            />
          )}
        </View>
      )}
    </View>
  );
}

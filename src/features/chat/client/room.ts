import { chatRoutes, type Message } from '@meokjul/domain/chat';
import type { ServerFrame } from '@meokjul/domain/socket';
import { cacheKeys } from '../../../infrastructure/cache/keys';
import type { Services } from '../../../infrastructure/di/services';
import { isRefusal } from '../../../infrastructure/http/send';
import {
  newestSeq,
  oldestSeq,
  withMessages,
  withReads,
  type Timeline,
} from './timeline';

/** What a room opens with, and what is kept of it for reading offline. */
const RECENT = 50;
const PAGE = 100;
/** After a longer absence the room starts again from its newest messages. */
const LONGEST_CATCH_UP = 1000;
const RETRY_MS = 2000;
const READ_EVERY_MS = 250;

const recentOf = (timeline: Timeline): Timeline => ({
  ...timeline,
  messages: timeline.messages.slice(0, RECENT),
});

/** One visit to a room. It keeps the room's timeline in the query cache, whole and in order. */
export function visitRoom(
  {
    api,
    connection,
    queryClient,
  }: Pick<Services, 'api' | 'connection' | 'queryClient'>,
  roomId: string,
) {
  const queryKey = cacheKeys.room(roomId);
  const joinFrame = { type: 'room.join', roomId } as const;
  /** Live messages that wait for the ones before them. */
  let early: Message[] = [];
  let lastSeq = 0;
  /** Until the first load, what the cache holds is from another visit, and names in it may be old. */
  let loaded = false;
  let behind = false;
  let catchingUp = false;
  let following = false;
  let seenSeq = 0;
  let reportedSeq = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let readPause: ReturnType<typeof setTimeout> | undefined;

  const held = () => queryClient.getQueryData<Timeline>(queryKey);
  const change = (how: (timeline: Timeline) => Timeline) =>
    queryClient.setQueryData<Timeline>(
      queryKey,
      timeline => timeline && how(timeline),
    );
  const fetchPage = (query: {
    limit: number;
    before?: string;
    after?: string;
  }) => api(chatRoutes.history, { params: { id: roomId }, query });

  function withEarly(timeline: Timeline) {
    const joined = withMessages(timeline, early);
    early = early.filter(message => message.seq > newestSeq(joined));
    return joined;
  }

  async function fetchNews(): Promise<Timeline> {
    const before = held();
    if (loaded && before && lastSeq - newestSeq(before) <= LONGEST_CATCH_UP) {
      const page = await fetchPage({
        after: String(newestSeq(before)),
        limit: PAGE,
      });
      behind ||= page.nextCursor !== null;
      return withReads(withMessages(held() ?? before, page.items), page.reads);
    }
    const { items, reads } = await fetchPage({ limit: RECENT });
    loaded = true;
    const meanwhile = held();
    return withReads(
      withMessages(
        { messages: items, reads: meanwhile?.reads ?? [] },
        meanwhile?.messages ?? [],
      ),
      reads,
    );
  }

  const query = {
    queryKey,
    staleTime: 0,
    structuralSharing: false,
    meta: { trim: recentOf },
    async queryFn(): Promise<Timeline> {
      behind = false;
      const timeline = withEarly(await fetchNews());
      // Where the cache itself asked for this load, nobody would ask for the pages after it.
      if (behind && following && !catchingUp) {
        setTimeout(catchUp, 0);
      }
      return timeline;
    },
  };

  /** Joining again also brings a new catch-up, and repeats the read position. */
  function tryAgainSoon() {
    clearTimeout(retry);
    retry = following
      ? setTimeout(() => connection.send(joinFrame), RETRY_MS)
      : undefined;
  }

  async function catchUp() {
    behind = true;
    if (catchingUp) {
      return;
    }
    catchingUp = true;
    try {
      // A load that is already under way may have been answered too early.
      while (behind) {
        queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
        await queryClient.fetchQuery(query);
      }
    } catch (error) {
      if (!isRefusal(error, 'not_found')) {
        tryAgainSoon();
      }
    }
    catchingUp = false;
  }

  function reportRead() {
    if (
      !readPause &&
      seenSeq > reportedSeq &&
      connection.send({ type: 'message.read', roomId, seq: seenSeq })
    ) {
      reportedSeq = seenSeq;
      readPause = setTimeout(() => {
        readPause = undefined;
        reportRead();
      }, READ_EVERY_MS);
    }
  }

  function hearMessage(message: Message) {
    lastSeq = Math.max(lastSeq, message.seq);
    early = [...early.slice(-LONGEST_CATCH_UP), message];
    change(withEarly);
    if (early.length > 0) {
      catchUp();
    }
  }

  function hearRead(userId: string, seq: number) {
    const known = held()?.reads.find(read => read.userId === userId);
    if (known) {
      change(timeline => withReads(timeline, [{ ...known, seq }]));
    } else {
      // Only the history says which side a new reader is on.
      catchUp();
    }
  }

  function hear(frame: ServerFrame) {
    if (frame.type === 'message.new' && frame.message.roomId === roomId) {
      hearMessage(frame.message);
    } else if (frame.type === 'message.read' && frame.roomId === roomId) {
      hearRead(frame.userId, frame.seq);
    } else if (frame.type === 'room.joined' && frame.roomId === roomId) {
      lastSeq = frame.lastSeq;
      reportedSeq = 0;
      reportRead();
      catchUp();
    } else if (
      frame.type === 'error' &&
      frame.roomId === roomId &&
      !frame.clientId
    ) {
      (frame.code === 'not_found' ? catchUp : tryAgainSoon)();
    }
  }

  return {
    query,
    catchUp,

    /** Stays in the room across reconnections, and returns the way to leave. */
    follow() {
      following = true;
      const stopListening = connection.listen(hear);
      const leave = connection.keepUp(joinFrame, {
        type: 'room.leave',
        roomId,
      });
      return () => {
        following = false;
        clearTimeout(retry);
        stopListening();
        leave();
      };
    },

    async loadOlder() {
      const timeline = held();
      if (timeline && oldestSeq(timeline) > 1) {
        const { items } = await fetchPage({
          before: String(oldestSeq(timeline)),
          limit: PAGE,
        });
        change(current => withMessages(current, items));
      }
    },

    /** The user has seen the room up to here. The server is told now, or once it can be. */
    markRead(seq: number) {
      seenSeq = Math.max(seenSeq, seq);
      reportRead();
    },
  };
}
export type RoomVisit = ReturnType<typeof visitRoom>;

import { setTimeout as sleep } from 'node:timers/promises';
import { CLOSE_SIGNED_OUT } from '@meokjul/domain/socket';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../infrastructure/context';
import { prepared, sole } from '../../infrastructure/database/queries';
import type { Peer } from '../../infrastructure/sockets/hub';
import { encode } from '../../infrastructure/sockets/link';
import { barredAmong, signInsOf } from './access';
import { messagesOn } from './history';
import { chatRooms } from './tables';

const MOST_PER_FETCH = 200;
const RETRY_MS = 500;

/** How far one socket has been served. */
interface Listener {
  joinedAt: number;
  seq: number;
  readTurn: number;
  /** The newest of its own messages. It is not let go before that is acknowledged. */
  owed: number;
  leaving?: boolean;
}

/** One room's sockets on this server. */
interface Feed {
  roomId: string;
  listeners: Map<Peer, Listener>;
  stale?: boolean;
  fetching?: boolean;
}

// One snapshot answers both what is new and who may hear it. So whatever was committed after a
// removal comes with word of that removal, however late the removal's own event is.
const news = prepared(db =>
  db
    .select({
      lastSeq: chatRooms.lastSeq,
      lastReadTurn: chatRooms.lastReadTurn,
      messages: messagesOn('after'),
      reads: sql<{ userId: string; seq: number }[]>`to_json(array(
        select json_build_object('userId', user_id, 'seq', seq) from chat_reads
        where room_id = chat_rooms.id and turn > ${sql.placeholder('readTurn')}))`,
      barred: sql<string[]>`array${barredAmong(sql.placeholder('signIns'))}`,
    })
    .from(chatRooms)
    .where(eq(chatRooms.id, sql.placeholder('roomId')))
    .prepare('room_news'),
);

/** Sends what is committed in each room to the sockets that joined it, from the tables and in order. */
export function createFeeds({ db, log }: Context) {
  const feeds = new Map<string, Feed>();

  function remove(peer: Peer, roomId: string) {
    const listeners = feeds.get(roomId)?.listeners;
    if (listeners?.delete(peer) && listeners.size === 0) {
      feeds.delete(roomId);
    }
  }

  async function sendNews(feed: Feed) {
    const { roomId } = feed;
    const served = [...feed.listeners];
    const least = (counter: 'seq' | 'readTurn') =>
      Math.min(...served.map(([, listener]) => listener[counter]));
    const seq = least('seq');
    const { messages, reads, barred, lastSeq, lastReadTurn } = sole(
      await news(db).execute({
        roomId,
        seq,
        readTurn: least('readTurn'),
        limit: MOST_PER_FETCH,
        signIns: signInsOf(served.map(([peer]) => peer.actor)),
      }),
    );

    const reached = messages.at(-1)?.seq ?? lastSeq;
    const frames = [
      ...messages.map(message => encode({ type: 'message.new', message })),
      ...reads.map(read => encode({ type: 'message.read', roomId, ...read })),
    ];
    for (const [peer, listener] of served) {
      if (barred.includes(peer.actor.sessionId)) {
        peer.close(CLOSE_SIGNED_OUT);
      } else if (feed.listeners.get(peer) === listener) {
        peer.write(frames.slice(Math.min(messages.length, listener.seq - seq)));
        listener.seq = Math.max(listener.seq, reached);
        listener.readTurn = lastReadTurn;
        if (listener.leaving && listener.owed <= listener.seq) {
          remove(peer, roomId);
        }
      }
    }
    feed.stale ||= reached < lastSeq;
  }

  async function refresh(feed?: Feed) {
    if (!feed) {
      return;
    }
    feed.stale = true;
    if (feed.fetching) {
      return;
    }
    feed.fetching = true;
    while (feed.stale && feed.listeners.size > 0) {
      feed.stale = false;
      try {
        await sendNews(feed);
      } catch (err) {
        log.warn({ err }, 'a room could not be read');
        feed.stale = true;
        await sleep(RETRY_MS, undefined, { ref: false });
      }
    }
    feed.fetching = false;
  }

  const listenerOf = (peer: Peer, roomId: string) =>
    feeds.get(roomId)?.listeners.get(peer);

  return {
    /** Gives the seq after which the socket gets every message. */
    join(
      peer: Peer,
      { id, lastSeq, lastReadTurn }: typeof chatRooms.$inferSelect,
    ) {
      const feed: Feed = feeds.get(id) ?? { roomId: id, listeners: new Map() };
      const listener = feed.listeners.get(peer) ?? {
        joinedAt: lastSeq,
        seq: lastSeq,
        readTurn: lastReadTurn,
        owed: 0,
      };
      listener.leaving = false;
      feed.listeners.set(peer, listener);
      feeds.set(id, feed);
      // Something may have been committed since the room's row was read.
      refresh(feed);
      return Math.max(lastSeq, listener.seq);
    },

    leave(peer: Peer, roomId: string) {
      const listener = listenerOf(peer, roomId);
      if (listener && listener.owed > listener.seq) {
        listener.leaving = true;
      } else {
        remove(peer, roomId);
      }
    },
    leaveAll: (peer: Peer) =>
      [...feeds.keys()].forEach(roomId => remove(peer, roomId)),

    /** Takes on acknowledging a socket's message, where that socket is to get it anyway. */
    acknowledge(peer: Peer, roomId: string, seq: number) {
      const listener = listenerOf(peer, roomId);
      if (!listener || seq <= listener.joinedAt) {
        return false;
      }
      listener.owed = seq;
      return true;
    },

    refresh(roomId: string) {
      refresh(feeds.get(roomId));
    },
    refreshAll: () => feeds.forEach(feed => refresh(feed)),
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { CLOSE_SIGNED_OUT } from '@meokjul/domain/socket';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import { prepared, sole } from '../../infrastructure/database/queries';
import type { Peer } from '../../infrastructure/sockets/hub';
import { encode } from '../../infrastructure/sockets/link';
import { selectAuthorizedSessions, serializeSessionIds } from './access';
import { messagesOn } from './history';
import { chatRooms } from './tables';

const MAX_MESSAGES_PER_QUERY = 200;
const RETRY_DELAY_MS = 500;
/** A batch goes to its senders first, and to the other sockets while the database commits the next one. */
const FAN_OUT_DELAY_MS = 2;

/** One socket's progress in one room. */
interface Subscription {
  joinedAtSeq: number;
  deliveredSeq: number;
  deliveredReadTurn: number;
  /** The socket's own newest message. Leaving takes effect once that is delivered. */
  lastOwnSeq: number;
  isLeaving?: boolean;
}

/** One room's sockets in this process. */
interface Feed {
  roomId: string;
  subscriptions: Map<Peer, Subscription>;
  isStale?: boolean;
  isRefreshing?: boolean;
}

// Messages and access are read from one snapshot. So a query that returns a message committed
// after a removal also reports that removal, however late its `access.changed` event arrives.
const roomUpdates = prepared(db =>
  db
    .select({
      lastSeq: chatRooms.lastSeq,
      lastReadTurn: chatRooms.lastReadTurn,
      messages: messagesOn('after'),
      reads: sql<{ userId: string; seq: number }[]>`to_json(array(
        select json_build_object('userId', user_id, 'seq', seq) from chat_reads
        where room_id = chat_rooms.id and turn > ${sql.placeholder('readTurn')}))`,
      authorizedSessionIds: sql<
        string[]
      >`to_json(array${selectAuthorizedSessions(sql.placeholder('sessionIds'))})`,
    })
    .from(chatRooms)
    .where(eq(chatRooms.id, sql.placeholder('roomId')))
    .prepare('room_updates'),
);

/** Delivers what is committed in each room to the sockets that joined it, from the tables and in order. */
export function createFeeds(context: Context) {
  const feeds = new Map<string, Feed>();

  const getSubscription = (peer: Peer, roomId: string) =>
    feeds.get(roomId)?.subscriptions.get(peer);

  function unsubscribe(peer: Peer, roomId: string) {
    const subscriptions = feeds.get(roomId)?.subscriptions;
    if (subscriptions?.delete(peer) && subscriptions.size === 0) {
      feeds.delete(roomId);
    }
  }

  /** Calls may overlap: each socket is sent only what is newer than its subscription's progress. */
  async function deliverUpdates(feed: Feed, db: Database) {
    const { roomId } = feed;
    // Copied, since the access check does not cover a socket that joins during the query.
    const recipients = [...feed.subscriptions].map(([peer, subscription]) => ({
      peer,
      subscription,
      sessionId: peer.actor.sessionId,
    }));
    const getMinimum = (field: 'deliveredSeq' | 'deliveredReadTurn') =>
      Math.min(...recipients.map(({ subscription }) => subscription[field]));
    const afterSeq = getMinimum('deliveredSeq');
    const updates = sole(
      await roomUpdates(db).execute({
        roomId,
        seq: afterSeq,
        readTurn: getMinimum('deliveredReadTurn'),
        limit: MAX_MESSAGES_PER_QUERY,
        sessionIds: serializeSessionIds(recipients),
      }),
    );
    const { messages, reads, lastSeq, lastReadTurn } = updates;
    const fetchedSeq = messages.at(-1)?.seq ?? lastSeq;
    const senderIds = new Set(messages.map(message => message.senderId));
    const messageFrames = messages.map(message =>
      encode({ type: 'message.new', message }),
    );
    const readFrames = reads.map(read =>
      encode({ type: 'message.read', roomId, ...read }),
    );

    function sendUpdates(peer: Peer, subscription: Subscription) {
      const frames = messageFrames.slice(subscription.deliveredSeq - afterSeq);
      subscription.deliveredSeq = Math.max(
        subscription.deliveredSeq,
        fetchedSeq,
      );
      if (subscription.deliveredReadTurn < lastReadTurn) {
        frames.push(...readFrames);
        subscription.deliveredReadTurn = lastReadTurn;
      }
      if (messages.length > 1 && !senderIds.has(peer.actor.id)) {
        peer.writeDeferred(frames, FAN_OUT_DELAY_MS);
      } else {
        peer.write(frames);
      }
      if (subscription.isLeaving) {
        leave(peer, roomId);
      }
    }

    const authorizedSessionIds = new Set(updates.authorizedSessionIds);
    for (const { peer, subscription, sessionId } of recipients) {
      if (!authorizedSessionIds.has(sessionId)) {
        unsubscribe(peer, roomId);
        peer.close(CLOSE_SIGNED_OUT);
      } else if (feed.subscriptions.get(peer) === subscription) {
        sendUpdates(peer, subscription);
      }
    }
    if (fetchedSeq < lastSeq) {
      refreshFeed(feed);
    }
  }

  /** Delivers until the feed is up to date, retrying on failure. Calls made meanwhile share the next query. */
  async function refreshFeed(feed: Feed) {
    feed.isStale = true;
    if (feed.isRefreshing) {
      return;
    }
    feed.isRefreshing = true;
    while (feed.isStale && feed.subscriptions.size > 0) {
      feed.isStale = false;
      try {
        await deliverUpdates(feed, context.db);
      } catch (err) {
        context.log.warn({ err }, 'room updates query failed');
        feed.isStale = true;
        await sleep(RETRY_DELAY_MS, undefined, { ref: false });
      }
    }
    feed.isRefreshing = false;
  }

  function refreshRoom(roomId: string) {
    const feed = feeds.get(roomId);
    if (feed) {
      refreshFeed(feed);
    }
  }

  function leave(peer: Peer, roomId: string) {
    const subscription = getSubscription(peer, roomId);
    if (subscription && subscription.deliveredSeq < subscription.lastOwnSeq) {
      subscription.isLeaving = true;
    } else {
      unsubscribe(peer, roomId);
    }
  }

  return {
    /** Returns the seq after which the socket gets every message. */
    join(
      peer: Peer,
      { id, lastSeq, lastReadTurn }: typeof chatRooms.$inferSelect,
    ) {
      const feed: Feed = feeds.get(id) ?? {
        roomId: id,
        subscriptions: new Map(),
      };
      const subscription = feed.subscriptions.get(peer) ?? {
        joinedAtSeq: lastSeq,
        deliveredSeq: lastSeq,
        deliveredReadTurn: lastReadTurn,
        lastOwnSeq: 0,
      };
      subscription.isLeaving = false;
      feed.subscriptions.set(peer, subscription);
      feeds.set(id, feed);
      // Something may have been committed since the room's row was read.
      refreshFeed(feed);
      return Math.max(lastSeq, subscription.deliveredSeq);
    },

    leave,
    leaveAll: (peer: Peer) =>
      [...feeds.keys()].forEach(roomId => unsubscribe(peer, roomId)),

    /** Records that `seq` is the socket's own message. Returns false if its feed does not cover that message. */
    trackOwnMessage(peer: Peer, roomId: string, seq: number) {
      const subscription = getSubscription(peer, roomId);
      if (!subscription || seq <= subscription.joinedAtSeq) {
        return false;
      }
      subscription.lastOwnSeq = seq;
      return true;
    },

    /** Makes one delivery with a query on `db`. It never rejects: a failure is retried in the background. */
    async deliverOnce(roomId: string, db: Database) {
      const feed = feeds.get(roomId);
      if (feed) {
        await deliverUpdates(feed, db).catch(() => refreshRoom(roomId));
      }
    },

    /** Whether every socket in the room has been sent the messages up to `seq`. */
    hasDelivered(roomId: string, seq: number) {
      const subscriptions = feeds.get(roomId)?.subscriptions.values() ?? [];
      return [...subscriptions].every(
        ({ deliveredSeq }) => deliveredSeq >= seq,
      );
    },

    refreshRoom,
    refreshAll: () => feeds.forEach(feed => refreshFeed(feed)),
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@meokjul/domain/errors';
import type { Logger } from 'pino';
import { toRefusal } from '../../infrastructure/http/refusals';

const MOST_PER_COMMIT = 200;
/** Long enough to ride out a dropped connection or a quick restart of the database. */
const RETRY_AFTER_MS = [0, 100, 500, 2000];

/** Writes a batch, and gives each item's outcome. Running it twice must change nothing. */
type Commit<Item, Result> = (
  roomId: string,
  items: Item[],
) => Promise<(Result | Refusal)[]>;

interface Waiting<Item, Result> {
  item: Item;
  settle(outcome: Result | Refusal): void;
}

/** One writer for each room, which commits together what arrived during its last commit. */
export function createWriters<Item, Result>(
  log: Logger,
  commit: Commit<Item, Result>,
) {
  const queues = new Map<string, Waiting<Item, Result>[]>();

  async function commitPatiently(roomId: string, items: Item[]) {
    for (const delay of RETRY_AFTER_MS) {
      try {
        return await commit(roomId, items);
      } catch {
        await sleep(delay, undefined, { ref: false });
      }
    }
    return commit(roomId, items);
  }

  async function drain(roomId: string, queue: Waiting<Item, Result>[]) {
    while (queue.length > 0) {
      const batch = queue.splice(0, MOST_PER_COMMIT);
      try {
        const outcomes = await commitPatiently(
          roomId,
          batch.map(({ item }) => item),
        );
        outcomes.forEach((outcome, place) => batch[place]?.settle(outcome));
      } catch (error) {
        // What waits behind fails too, or it would overtake what its sender has to send again.
        const refusal = toRefusal(error, log);
        [...batch, ...queue.splice(0)].forEach(({ settle }) => settle(refusal));
      }
    }
    queues.delete(roomId);
  }

  return (roomId: string, item: Item) =>
    new Promise<Result>((resolve, reject) => {
      const queue = queues.get(roomId) ?? [];
      queue.push({
        item,
        settle: outcome =>
          outcome instanceof Refusal ? reject(outcome) : resolve(outcome),
      });
      if (!queues.has(roomId)) {
        queues.set(roomId, queue);
        // After the other sockets that are readable now, so that their frames share the commit.
        setImmediate(drain, roomId, queue);
      }
    });
}

import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@meokjul/domain/errors';
import type { Logger } from 'pino';
import { toRefusal } from '../../infrastructure/http/refusals';

const MAX_BATCH_SIZE = 200;
/** How long a busy room waits to fill its next batch. Most of a commit's cost is the same for any batch size. */
const MAX_COMMIT_DELAY_MS = 2;
/** Long enough in total for a dropped connection or a quick restart of the database. */
const RETRY_DELAYS_MS = [0, 100, 500, 2000];

/** Writes a batch, and returns one result per item. It must be idempotent. */
type CommitBatch<Item, Result> = (
  roomId: string,
  items: Item[],
) => Promise<(Result | Refusal)[]>;

interface PendingWrite<Item, Result> {
  item: Item;
  settle(result: Result | Refusal): void;
}

interface Writer<Item, Result> {
  queue: PendingWrite<Item, Result>[];
  onEnqueue?(): void;
}

/** Resolves once `count` more items have been queued, or after `MAX_COMMIT_DELAY_MS`. */
function waitForItems(writer: Writer<unknown, never>, count: number) {
  const targetLength = writer.queue.length + count;
  return new Promise<void>(resolve => {
    setTimeout(resolve, MAX_COMMIT_DELAY_MS);
    writer.onEnqueue = () => {
      if (writer.queue.length >= targetLength) {
        resolve();
      }
    };
  });
}

/** Group commit: each room has one writer, whose next batch is what arrived during its last. */
export function createWriters<Item, Result>(
  log: Logger,
  commitBatch: CommitBatch<Item, Result>,
) {
  const writers = new Map<string, Writer<Item, Result>>();

  async function commitWithRetries(roomId: string, items: Item[]) {
    for (const delay of RETRY_DELAYS_MS) {
      try {
        return await commitBatch(roomId, items);
      } catch {
        await sleep(delay, undefined, { ref: false });
      }
    }
    return commitBatch(roomId, items);
  }

  async function drainQueue(roomId: string, writer: Writer<Item, Result>) {
    const { queue } = writer;
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const results = await commitWithRetries(
          roomId,
          batch.map(({ item }) => item),
        );
        results.forEach((result, index) => batch[index]?.settle(result));
      } catch (error) {
        // Queued items fail too, or they would overtake the ones that their senders must resend.
        const refusal = toRefusal(error, log);
        [...batch, ...queue.splice(0)].forEach(({ settle }) => settle(refusal));
      }
      // Senders often send their next message as soon as the last one is acknowledged.
      if (batch.length > 1) {
        await waitForItems(writer, batch.length);
      }
    }
    writers.delete(roomId);
  }

  return (roomId: string, item: Item) =>
    new Promise<Result>((resolve, reject) => {
      const writer: Writer<Item, Result> = writers.get(roomId) ?? { queue: [] };
      writer.queue.push({
        item,
        settle: result =>
          result instanceof Refusal ? reject(result) : resolve(result),
      });
      writer.onEnqueue?.();
      if (!writers.has(roomId)) {
        writers.set(roomId, writer);
        // After the other sockets that are readable now, so that their frames share the commit.
        setImmediate(drainQueue, roomId, writer);
      }
    });
}

import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@meokjul/domain/seoul';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Context } from '../context';
import { connectionOptions } from '../database/connect';
import { defineJob } from '../jobs';
import {
  EVENT_CHANNEL,
  HINT_CHANNEL,
  type Hint,
  type ServerEvent,
} from './event';
import { eventBatches } from './tables';

const RETRY_MS = 500;
/** How long before a loss was noticed the link may already have been dead. */
const OVERLAP_MS = 2 * MINUTE;

/**
 * Hands every committed event and hint to `deliver`, in order. When the database or a delivery fails,
 * it reconnects and replays the events that were missed.
 */
export async function listenForEvents(
  { settings, log }: Context,
  deliver: (event: ServerEvent | Hint) => Promise<void>,
) {
  const deliveredAt = new Map<string, number>();
  const startedAt = Date.now();
  let lostAt: number | undefined;
  let stopped = false;
  let client: pg.Client;
  let queue = Promise.resolve();

  async function deliverWhere(condition: string, value: unknown) {
    const { rows } = await client.query<{ id: string; events: ServerEvent[] }>(
      `select id, events from event_batches where ${condition} order by id`,
      [value],
    );
    for (const batch of rows.filter(row => !deliveredAt.has(row.id))) {
      for (const event of batch.events) {
        await deliver(event);
      }
      deliveredAt.set(batch.id, Date.now());
    }
    for (const [id, time] of deliveredAt) {
      if (time > Date.now() - 2 * OVERLAP_MS) {
        break;
      }
      deliveredAt.delete(id);
    }
  }

  /** Resolves once it listens, with a promise of the link's end. */
  async function open() {
    const link = (client = new pg.Client(
      connectionOptions(settings.DATABASE_URL),
    ));
    const ended = new Promise(resolve => link.once('end', resolve));
    const drop = (err: unknown) => {
      log.warn({ err }, 'event listener lost the database');
      return link.end();
    };
    link.on('error', drop);
    link.on('notification', ({ channel, payload = '' }) => {
      queue = queue
        .then(() =>
          channel === HINT_CHANNEL
            ? deliver(JSON.parse(payload))
            : deliverWhere('id = $1', payload),
        )
        .catch(drop);
    });
    queue = queue
      .then(async () => {
        await link.connect();
        await link.query(`listen ${EVENT_CHANNEL}; listen ${HINT_CHANNEL}`);
        if (lostAt) {
          const since = Math.max(startedAt, lostAt - OVERLAP_MS);
          await deliverWhere(
            `created_at > now() - $1 * interval '1 millisecond'`,
            Date.now() - since,
          );
          await deliver({ type: 'hints.missed' });
          lostAt = undefined;
        }
      })
      .catch(drop);
    await queue;
    return { ended };
  }

  async function stayConnected(ended: Promise<unknown>) {
    await ended;
    while (!stopped) {
      lostAt ??= Date.now();
      await sleep(RETRY_MS);
      if (!stopped) {
        await (
          await open()
        ).ended;
      }
    }
  }

  const running = stayConnected((await open()).ended);
  return async () => {
    stopped = true;
    await queue;
    await client.end();
    await running;
  };
}

export const pruneEvents = defineJob({
  name: 'prune-events',
  cron: '17 * * * *',
  run: ({ db }) =>
    db.delete(eventBatches).where(sql`created_at < now() - interval '1 day'`),
});

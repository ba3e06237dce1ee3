import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionOptions } from './database/connect';

/** Marks what this process has in hand, so that others can clear up after it. */
export const PROCESS_NAME = randomUUID();

const BEAT_MS = 1000;
/** After an outage, a living process needs a beat or two to take its names again. */
const BEATS_UNTIL_GONE = 4;

/** Of these names, the ones that no living process answers to. */
export type WhoIsGone = (names: string[]) => Promise<string[]>;

/**
 * Tells the living from the dead. A process holds an advisory lock on each of its names, which
 * PostgreSQL lets go the moment that the process dies. Calls `onBeat` each second that the database answers.
 */
export function keepPresence(
  databaseUrl: string,
  names: ReadonlySet<string>,
  onBeat: (link: pg.Client, whoIsGone: WhoIsGone) => Promise<void>,
) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const rest = () => sleep(BEAT_MS, null, { signal }).catch(() => {});

  async function beatOn(link: pg.Client) {
    let held: string[] = [];
    let missedBeats = new Map<string, number>();

    async function whoIsGone(asked: string[]) {
      const { rows } = await link.query<{ name: string }>(
        `select name from unnest($1::text[]) name where pg_try_advisory_xact_lock(hashtextextended(name, 0))`,
        [[...new Set(asked)].filter(name => !names.has(name))],
      );
      missedBeats = new Map(
        rows.map(({ name }) => [name, (missedBeats.get(name) ?? 0) + 1]),
      );
      return [...missedBeats].flatMap(([name, beats]) =>
        beats >= BEATS_UNTIL_GONE ? name : [],
      );
    }

    await link.connect();
    while (!signal.aborted) {
      const fresh = [...names].filter(name => !held.includes(name));
      held = [...names];
      for (const name of fresh) {
        await link.query(
          'select pg_advisory_lock_shared(hashtextextended($1, 0))',
          [name],
        );
      }
      await onBeat(link, whoIsGone);
      await rest();
    }
  }

  async function stayPresent() {
    while (!signal.aborted) {
      const link = new pg.Client(connectionOptions(databaseUrl));
      // The pool and the event listener already report an outage.
      await beatOn(link.on('error', () => {})).catch(() => {});
      await link.end();
      await rest();
    }
  }

  const running = stayPresent();
  return () => {
    stopping.abort();
    return running;
  };
}

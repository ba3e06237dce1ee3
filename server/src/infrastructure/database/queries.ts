import type { Page } from '@meokjul/domain/route';
import { sql } from 'drizzle-orm';
import { oncePer } from '../oncePer';
import type { Database } from './connect';

/** Builds a hot query once for each database handle, not once for each call. */
export const prepared = <Query>(build: (db: Database) => Query) =>
  oncePer(build);

/** The row of a statement that always returns one. */
export function sole<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error('The statement returned no row');
  }
  return row;
}

/** The ordinal that a page starts below. */
export const ordinalBefore = (cursor?: string) =>
  cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER;

/** Makes a page of rows that were fetched with `limit + 1`. */
export function toPage<Row extends { ordinal: number }>(
  rows: Row[],
  limit: number,
  cursorOf = (row: Row) => String(row.ordinal),
): Page<Omit<Row, 'ordinal'>> {
  const last = rows.length > limit && rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(({ ordinal: _ordinal, ...item }) => item),
    nextCursor: last ? cursorOf(last) : null,
  };
}

/** Makes transactions with the same key take turns, where there is no row to lock. */
export const takeTurn = (db: Database, key: string) =>
  db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);

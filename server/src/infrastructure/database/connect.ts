import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { oncePer } from '../oncePer';

export type Database = PgDatabase<NodePgQueryResultHKT>;

export const connectionOptions = (connectionString: string) => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // With many rooms, PostgreSQL would spend 100 ms compiling a count that takes one to run.
  options: '-c jit=off',
});

// One handle per connection, so that its prepared queries are built once.
const getDrizzleHandle = oncePer((client: pg.Pool | pg.PoolClient): Database =>
  drizzle(client, { casing: 'snake_case' }),
);

/**
 * Runs `work` on a single connection. Statements that it starts without awaiting the previous one
 * are pipelined: PostgreSQL runs them in order, with no round trip in between.
 */
export async function withConnection<Result>(
  pool: pg.Pool,
  work: (db: Database) => Promise<Result>,
) {
  const client = await pool.connect();
  try {
    return await work(getDrizzleHandle(client));
  } finally {
    client.release();
  }
}

export function connect(url: string, log: Logger) {
  // Two of these only listen for jobs.
  const pool = new pg.Pool({
    ...connectionOptions(url),
    max: 12,
    pipeline: true,
  });
  // A connection that drops emits on the pool while idle, and on itself while lent out.
  const onDrop = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', onDrop);
  pool.on('connect', client => client.on('error', onDrop));
  const db = getDrizzleHandle(pool);
  // Drizzle never returns a connection on which BEGIN failed, so each outage would shrink the pool.
  db.transaction = (work, config) =>
    withConnection(pool, connection => connection.transaction(work, config));
  return { pool, db };
}

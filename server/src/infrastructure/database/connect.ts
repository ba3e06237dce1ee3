import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = PgDatabase<NodePgQueryResultHKT>;

export const connectionOptions = (connectionString: string) => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

export function connect(url: string, log: Logger) {
  const pool = new pg.Pool({ ...connectionOptions(url), max: 10 });
  // A connection that drops emits on the pool while idle, and on itself while lent out.
  const onDrop = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', onDrop);
  pool.on('connect', client => client.on('error', onDrop));
  const db: Database = drizzle(pool, { casing: 'snake_case' });
  return { pool, db };
}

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
  // With many rooms, PostgreSQL would spend 100 ms compiling a count that takes one to run.
  options: '-c jit=off',
});

const queryThrough = (client: pg.Pool | pg.PoolClient): Database =>
  drizzle(client, { casing: 'snake_case' });

export function connect(url: string, log: Logger) {
  // Two of these only listen for jobs.
  const pool = new pg.Pool({ ...connectionOptions(url), max: 12 });
  // A connection that drops emits on the pool while idle, and on itself while lent out.
  const onDrop = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', onDrop);
  pool.on('connect', client => client.on('error', onDrop));
  const db = queryThrough(pool);
  // Drizzle never returns a connection on which BEGIN failed, so each outage would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await queryThrough(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return { pool, db };
}

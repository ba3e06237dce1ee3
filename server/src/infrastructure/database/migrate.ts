import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations, type Logger } from 'graphile-worker';
import type { Pool } from 'pg';

const migrationsFolder = fileURLToPath(
  new URL('../../../migrations', import.meta.url),
);

/** Brings the database up to date. Servers that start together take turns. */
export async function applyMigrations(pool: Pool, logger: Logger) {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await runMigrations({ pgPool: pool, logger });
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Ending the connection releases the lock.
    client.release(true);
  }
}

import pg from 'pg';

const postgresUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

/** Runs one statement on the PostgreSQL server that development and tests make their databases on. */
export async function onPostgres(statement: string, values: unknown[] = []) {
  const client = new pg.Client({
    connectionString: postgresUrl,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

export const urlOfDatabase = (name: string) =>
  Object.assign(new URL(postgresUrl), { pathname: name }).href;

export const dropDatabase = (name: string) =>
  onPostgres(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );

export const createDatabase = (name: string) =>
  onPostgres(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );

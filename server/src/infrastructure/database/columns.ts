import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  check,
  customType,
  numeric,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Order of creation. Lists page by it, since timestamps can tie. */
export const ordinal = () =>
  bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity();

export const won = () => bigint({ mode: 'number' });

export const squareMetres = () =>
  numeric({ precision: 7, scale: 2, mode: 'number' });

/** A timestamptz, read and written as the ISO 8601 text that the API speaks. */
export const moment = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

/** The same text, for JSON that the database builds. */
export const isoText = (timestamp: SQL) =>
  sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Makes the database hold a text column to these values. */
export const enumCheck = (
  name: string,
  column: PgColumn,
  values: readonly string[],
) => check(name, sql`${column} in ${values}`.inlineParams());

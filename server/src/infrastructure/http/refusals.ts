import { Refusal } from '@meokjul/domain/errors';
import { fieldErrorsOf } from '@meokjul/domain/fields';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { rootCause } from '../log';

export function validated<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Refusal('validation', fieldErrorsOf(result.error));
  }
  return result.data;
}

/** For a query or a multipart form, where a blank value is one that was left out: `?before=`. */
export const validatedPairs = <Schema extends z.ZodType>(
  schema: Schema,
  pairs: [name: string, value: unknown][],
) =>
  validated(
    schema,
    Object.fromEntries(pairs.filter(([, value]) => value !== '')),
  );

// Socket errors, SQLSTATEs for connections, shutdown and a closed database, and the driver's own words, which have no code.
const DATABASE_AWAY =
  /^(ECONN|EPIPE|ETIMEDOUT|08|57P|53300|55000|Connection terminated|timeout exceeded|Client has encountered)/;
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;

/** What a client is told about any error. The server's own faults are logged here. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode < 500) {
    return new Refusal(statusCode === 413 ? 'body_too_large' : 'bad_request');
  }
  log.error({ err: error }, 'request failed');
  const { message, code = message } = rootCause(error);
  if (DISK_FULL.test(code)) {
    return new Refusal('storage_full');
  }
  return new Refusal(DATABASE_AWAY.test(code) ? 'unavailable' : 'internal');
}

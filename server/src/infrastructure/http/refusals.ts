import { Refusal } from '@meokjul/domain/errors';
import { fieldErrorsOf } from '@meokjul/domain/fields';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { rootCause } from '../log';

/** More than the longest signature has. A schema reports a fault for each, at a kilobyte apiece. */
const MOST_VALUES = 100_000;
/** Normalising a run of combining marks takes its length squared: over a minute for a megabyte. */
const PILED_MARKS = /(?<![\p{M}\uff9e\uff9f])[\p{M}\uff9e\uff9f]{200}/u;

/** Turns down what would take a schema too long even to refuse. */
function refuseFloods(input: unknown) {
  const values = [input];
  for (const value of values) {
    if (typeof value === 'string' && PILED_MARKS.test(value)) {
      throw new Refusal('bad_request');
    }
    if (value && typeof value === 'object') {
      for (const inner of Object.values(value)) {
        if (values.push(inner) > MOST_VALUES) {
          throw new Refusal('body_too_large');
        }
      }
    }
  }
}

export function validated<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  refuseFloods(input);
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
  /^(ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08|57P|53300|55000|Connection terminated|timeout exceeded|Client has encountered)/;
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

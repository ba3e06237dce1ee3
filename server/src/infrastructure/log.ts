import { pino, type DestinationStream } from 'pino';
import type { Settings } from './settings';

/** The innermost error. Drizzle's wrapper spells out a query's values, which must stay out of logs. */
export function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) {
    return new Error(String(error));
  }
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

export const createLog = (
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
) =>
  pino(
    {
      level,
      serializers: {
        err(error) {
          const { name, code, message, stack } = rootCause(error);
          return { name, code, message, stack };
        },
      },
    },
    destination,
  );

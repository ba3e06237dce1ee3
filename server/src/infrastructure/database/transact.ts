import type { Transaction } from '../context';
import { recordEvents, type ServerEvent } from '../events/event';
import type { Database } from './connect';

/** Runs `work` in one transaction, together with the events that it emits. */
export const transact = <Outer extends { db: Database }, Result>(
  context: Outer,
  work: (tx: Outer & Pick<Transaction, 'emit'>) => Promise<Result>,
) =>
  context.db.transaction(async db => {
    const events: ServerEvent[] = [];
    const result = await work({
      ...context,
      db,
      emit: event => events.push(event),
    });
    if (events.length > 0) {
      await recordEvents(db, events);
    }
    return result;
  });

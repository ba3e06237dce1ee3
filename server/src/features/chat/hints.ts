import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context';
import type { Hint } from '../../infrastructure/events/event';
import { oncePer } from '../../infrastructure/oncePer';

const nameOfServer = oncePer<object, string>(() => randomUUID());

export const originOf = ({ settings }: Context) => nameOfServer(settings);

/** What tells the other servers to look at a room. */
export const roomHint = (context: Context, roomId: string) =>
  JSON.stringify({
    type: 'room.changed',
    roomId,
    origin: originOf(context),
  } satisfies Hint);

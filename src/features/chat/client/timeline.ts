import type { Message, ReadPosition } from '@meokjul/domain/chat';

/** What the phone holds of a room: an unbroken run of its messages, newest first, and who has read how far. */
export interface Timeline {
  messages: Message[];
  reads: ReadPosition[];
}

export const newestSeq = ({ messages }: Timeline) => messages[0]?.seq ?? 0;

export const oldestSeq = ({ messages }: Timeline) =>
  messages[messages.length - 1]?.seq ?? 1;

/** Adds those of the messages that extend the run at either end. Repeats, and any beyond a gap, are left out. */
export function withMessages(timeline: Timeline, arrived: Message[]): Timeline {
  const bySeq = new Map(arrived.map(message => [message.seq, message]));
  function runFrom(seq: number, step: number) {
    const run: Message[] = [];
    for (
      let next = bySeq.get(seq + step);
      next;
      next = bySeq.get(next.seq + step)
    ) {
      run.push(next);
    }
    return run;
  }
  const newer = runFrom(newestSeq(timeline), 1).reverse();
  const older = runFrom(oldestSeq(timeline), -1);
  return newer.length + older.length > 0
    ? { ...timeline, messages: newer.concat(timeline.messages, older) }
    : timeline;
}

/** Positions only move forwards, in whatever order their reports come. */
export function withReads(
  timeline: Timeline,
  reported: ReadPosition[],
): Timeline {
  const byUser = new Map(timeline.reads.map(read => [read.userId, read]));
  for (const read of reported) {
    const seq = Math.max(read.seq, byUser.get(read.userId)?.seq ?? 0);
    byUser.set(read.userId, { ...read, seq });
  }
  return { ...timeline, reads: [...byUser.values()] };
}

/** The furthest that any of these readers has come. */
export const furthestRead = (
  { reads }: Timeline,
  counts: (read: ReadPosition) => boolean,
) => Math.max(0, ...reads.filter(counts).map(read => read.seq));

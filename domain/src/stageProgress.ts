import { invalidField } from './errors';
import type { Stage, StageStatus } from './stages';

type Progress = Pick<Stage, 'status' | 'pct' | 'actualStart' | 'actualEnd'>;

const pctRange: Record<StageStatus, [number, number]> = {
  not_started: [0, 0],
  in_progress: [1, 99],
  delayed: [0, 99],
  done: [100, 100],
};

function statusAt(pct: number, before: Progress): StageStatus {
  if (pct === before.pct) {
    return before.status;
  }
  if (pct === 0 || pct === 100) {
    return pct ? 'done' : 'not_started';
  }
  return before.status === 'delayed' ? 'delayed' : 'in_progress';
}

/** The status that a change names, or else the one that its percent or its actual dates mean. */
function statusAfter(change: Partial<Progress>, before: Progress): StageStatus {
  if (change.status) {
    return change.status;
  }
  if (change.pct !== undefined) {
    return statusAt(change.pct, before);
  }
  if (change.actualEnd) {
    return 'done';
  }
  return change.actualStart && before.status === 'not_started'
    ? 'in_progress'
    : before.status;
}

/** Applies a change so that a stage's status, percent and actual dates agree. Refuses an actual date after `today`. */
export function settleProgress(
  before: Progress,
  change: Partial<Progress>,
  today: string,
): Progress {
  for (const field of ['actualStart', 'actualEnd'] as const) {
    const date = change[field];
    if (date && date > today) {
      throw invalidField(field, 'date_in_future');
    }
  }
  const status = statusAfter(change, before);
  const [least, most] = pctRange[status];
  const pct = change.pct ?? Math.min(most, Math.max(least, before.pct));
  if (pct < least || pct > most) {
    throw invalidField('pct', 'pct_conflicts_status');
  }
  if (status === 'not_started') {
    return { status, pct, actualStart: null, actualEnd: null };
  }
  const {
    actualStart: start = before.actualStart,
    actualEnd: end = before.actualEnd,
  } = change;
  const actualEnd = status === 'done' ? (end ?? today) : null;
  const actualStart = start ?? (pct > 0 ? (actualEnd ?? today) : null);
  if (actualStart && actualEnd && actualEnd < actualStart) {
    throw invalidField('actualEnd', 'ends_before_start');
  }
  return { status, pct, actualStart, actualEnd };
}

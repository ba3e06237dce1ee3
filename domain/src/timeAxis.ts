import { addDays, dayParts, daysBetween } from './seoul';
import type { Stage } from './stages';

type Dated = Pick<
  Stage,
  'plannedStart' | 'plannedEnd' | 'actualStart' | 'actualEnd'
>;

/** A run of days, both ends included. */
export type Span = [first: string, last: string];

const MAX_RULES = 12;

/** When a stage was really worked on. One that is still running reaches today. */
export function actualSpan(
  { actualStart, actualEnd }: Dated,
  today: string,
): Span | null {
  return actualStart
    ? [actualStart, actualEnd ?? (today > actualStart ? today : actualStart)]
    : null;
}

/** One axis for all of a schedule's bars. Places along it run from 0 to 100. */
export function timeAxis(stages: Dated[], today: string) {
  const days = stages
    .flatMap(stage => [
      stage.plannedStart,
      stage.plannedEnd,
      ...(actualSpan(stage, today) ?? []),
    ])
    .sort();
  const [first = today, last = today] = [days[0], days[days.length - 1]];
  const length = daysBetween(first, last) + 1;
  const share = (count: number) => (100 * count) / length;
  const toMonday = 7 - ((dayParts(first).weekday + 6) % 7);
  const ruleEvery = 7 * Math.ceil(length / 7 / MAX_RULES);
  return {
    /** The days at its left end, its middle and its right end. */
    labels: [...new Set([first, addDays(first, Math.floor(length / 2)), last])],
    /** The start of each Monday, or of every few in a long schedule. */
    rules: Array.from(
      { length: Math.ceil((length - toMonday) / ruleEvery) },
      (_, place) => share(toMonday + place * ruleEvery),
    ),
    /** Null while today lies outside the schedule. */
    todayAt:
      first <= today && today <= last
        ? share(daysBetween(first, today) + 0.5)
        : null,
    barOf: ([from, to]: Span) => ({
      left: share(daysBetween(first, from)),
      width: share(daysBetween(from, to) + 1),
    }),
  };
}
export type TimeAxis = ReturnType<typeof timeAxis>;

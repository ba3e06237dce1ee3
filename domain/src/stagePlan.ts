import type { Language } from './accounts';
import { addDays, dayParts, daysBetween } from './seoul';
import type { Stage } from './stages';

type Plan = Pick<Stage, 'plannedStart' | 'plannedEnd'>;

const WORKING_WEEK = 5;

/** The trades of a full refit in their usual order, with our own estimate of each one's working days. */
const refit = [
  [1, '보양', 'Protection'],
  [2, '철거', 'Demolition'],
  [3, '설비·방수', 'Plumbing and waterproofing'],
  [1, '창호', 'Windows'],
  [2, '전기', 'Electrics'],
  [4, '목공', 'Carpentry'],
  [4, '타일·욕실', 'Tiles and bathroom'],
  [2, '도장·필름', 'Paint and film'],
  [2, '도배', 'Wallpaper'],
  [1, '바닥', 'Flooring'],
  [2, '가구·주방', 'Furniture and kitchen'],
  [1, '조명·마감', 'Lighting and finishing'],
  [1, '입주 청소', 'Cleaning'],
  [1, '준공 검수', 'Final inspection'],
] as const;

export const stageTemplate = (language: Language) =>
  refit.map(([days, ko, en]) => ({
    name: { ko, en }[language] as string,
    days: days as number,
  }));

const isWeekday = (day: string) => dayParts(day).weekday % 6 !== 0;

/** Counts Monday to Friday, backwards if negative. Whole weeks keep the weekday, even a Saturday. */
export function stepWeekdays(from: string, count: number) {
  let day = addDays(from, Math.trunc(count / WORKING_WEEK) * 7);
  for (let left = Math.abs(count % WORKING_WEEK); left > 0;) {
    day = addDays(day, Math.sign(count));
    left -= Number(isWeekday(day));
  }
  return day;
}

/** The weekdays after the earlier day, up to the later one. Negative if `to` is the earlier. */
export function weekdaysBetween(from: string, to: string): number {
  if (to < from) {
    return 0 - weekdaysBetween(to, from);
  }
  const days = daysBetween(from, to);
  const rest = Array.from({ length: days % 7 }, (_, back) =>
    addDays(to, -back),
  );
  return Math.floor(days / 7) * WORKING_WEEK + rest.filter(isWeekday).length;
}

/** Puts stages one after another on weekdays, from the first weekday on or after `startDate`. */
export function layOut(
  startDate: string,
  stages: { name: string; days: number }[],
) {
  let plannedEnd = addDays(startDate, -1);
  return stages.map(({ name, days }) => {
    const plannedStart = stepWeekdays(plannedEnd, 1);
    plannedEnd = stepWeekdays(plannedStart, days - 1);
    return { name, plannedStart, plannedEnd };
  });
}

/** The stages after one that are not done, with their plans moved by so many working days. */
export const shiftedAfter = (
  stages: Stage[],
  stageId: string,
  days: number,
): Stage[] =>
  stages
    .slice(stages.findIndex(stage => stage.id === stageId) + 1)
    .filter(stage => stage.status !== 'done')
    .map(stage => ({
      ...stage,
      plannedStart: stepWeekdays(stage.plannedStart, days),
      plannedEnd: stepWeekdays(stage.plannedEnd, days),
    }));

export const lastPlannedDay = (plans: Plan[]) =>
  plans
    .map(plan => plan.plannedEnd)
    .sort()
    .pop();

/** How many calendar days an unfinished stage is past its planned end. */
export const daysOverdue = (
  { status, plannedEnd }: Pick<Stage, 'status' | 'plannedEnd'>,
  today: string,
) => (status === 'done' ? 0 : Math.max(0, daysBetween(plannedEnd, today)));

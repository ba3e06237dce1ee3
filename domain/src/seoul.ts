export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Korea keeps UTC+9 all year, so no time zone database is needed.
const OFFSET = 9 * HOUR;

type Moment = Date | string | number;

const wallClock = (moment: Moment) =>
  new Date(new Date(moment).getTime() + OFFSET).toISOString();

/** The day in Seoul, as YYYY-MM-DD. */
export const seoulDay = (moment: Moment) => wallClock(moment).slice(0, 10);

/** The time in Seoul, as HH:MM. */
export const seoulTime = (moment: Moment) => wallClock(moment).slice(11, 16);

export const later = (moment: Date, milliseconds: number) =>
  new Date(moment.getTime() + milliseconds);

export const addDays = (day: string, count: number) =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** Month counts from 1, weekday from Sunday as 0. */
export function dayParts(day: string) {
  const date = new Date(day);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    date: date.getUTCDate(),
    weekday: date.getUTCDay(),
  };
}

/** A Gregorian `YYYY-MM-DD` on Tehran's calendar day. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Iran has kept UTC+03:30 all year since 2022. Old zone data on a phone would be an hour out in summer, so none is used. */
export const TEHRAN_OFFSET_MS = 210 * MINUTE_MS;

function wallClock(instant: Date): string {
  return new Date(instant.getTime() + TEHRAN_OFFSET_MS).toISOString();
}

export function tehranDay(instant: Date): Day {
  return wallClock(instant).slice(0, 10);
}

/** `HH:mm` in Tehran. */
export function timeOfDay(instant: Date): string {
  return wallClock(instant).slice(11, 16);
}

/** The instant of `time` (`HH:mm`) on that day in Tehran. */
export function tehranTime(day: Day, time: string): Date {
  return new Date(Date.parse(`${day}T${time}:00Z`) - TEHRAN_OFFSET_MS);
}

export function startOfDay(day: Day): Date {
  return tehranTime(day, '00:00');
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isFriday(day: Day): boolean {
  return new Date(day).getUTCDay() === 5;
}

export interface Hours {
  opens: string;
  closes: string;
}

/** The opening minute is open and the closing minute closed. Hours may run past midnight. */
export function isOpenAt({ opens, closes }: Hours, instant: Date): boolean {
  const time = timeOfDay(instant);
  return opens <= closes ? opens <= time && time < closes : opens <= time || time < closes;
}

/** Whole days since 1970, on Tehran's calendar. */
export type Day = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 1_440 * MINUTE_MS;
const TEHRAN_MS = 210 * MINUTE_MS;
const FRIDAY = 5;
const PAYA_CYCLE_HOURS = [3.75, 9.75, 12.75, 18.75];

export const dayOf = (instant: number): Day => Math.floor((instant + TEHRAN_MS) / DAY_MS);
export const startOf = (day: Day): number => day * DAY_MS - TEHRAN_MS;
export const isoDay = (day: Day): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

// The product computes Jalali dates itself, so ICU's calendar is a second opinion.
const jalaliDay = new Intl.DateTimeFormat('en-u-ca-persian', { day: 'numeric', timeZone: 'UTC' });
const dayOfMonth = (day: Day): number => Number(jalaliDay.format(day * DAY_MS));

/** The same day of the Jalali month, `months` on, or that month's last day. */
export function monthsAfter(start: Day, months: number): Day {
  const following = (first: Day): Day => first + 32 - dayOfMonth(first + 31);
  let first = start - dayOfMonth(start) + 1;
  for (let count = 0; count < months; count++) first = following(first);
  return Math.min(first + dayOfMonth(start) - 1, following(first) - 1);
}

export function nextPayaCycle(now: number, holidays: Set<string>): number {
  for (let day = dayOf(now); ; day++) {
    if (new Date(day * DAY_MS).getUTCDay() === FRIDAY || holidays.has(isoDay(day))) continue;
    const cycle = PAYA_CYCLE_HOURS.map((hour) => startOf(day) + hour * 60 * MINUTE_MS).find((at) => at > now);
    if (cycle) return cycle;
  }
}

import { addDays, type Day, MINUTE_MS, tehranDay, tehranTime } from '../calendar/index.ts';

const MAX_DAYS_AHEAD = 366;

export interface Timetable {
  /** `HH:mm` in Tehran, in order. */
  cycles: string[];
  /** How long before a cycle its batch is built. */
  cutOffMinutes: number;
  isWorkingDay(day: Day): boolean;
}

/** The first cycle that a withdrawal asked for at `now` can make. */
export function nextCycle(now: Date, { cycles, cutOffMinutes, isWorkingDay }: Timetable): Date {
  const earliest = now.getTime() + cutOffMinutes * MINUTE_MS;
  for (let ahead = 0; ahead < MAX_DAYS_AHEAD; ahead++) {
    const day = addDays(tehranDay(now), ahead);
    const cycle =
      isWorkingDay(day) && cycles.map((time) => tehranTime(day, time)).find((at) => at.getTime() > earliest);
    if (cycle) return cycle;
  }
  throw new Error('The calendar has no working day in the coming year');
}

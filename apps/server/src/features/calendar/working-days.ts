import { addDays, type Day, isFriday, tehranDay } from '@goldsilver/domain/calendar';
import type { Db } from '../../platform/database/tables.ts';

export type IsWorkingDay = (day: Day) => boolean;

/** True for Saturday to Thursday, holidays excepted, from a fortnight before `now` onwards. */
export async function loadWorkingDays(db: Db, now: Date): Promise<IsWorkingDay> {
  const rows = await db
    .selectFrom('holidays')
    .select('day')
    .where('day', '>=', addDays(tehranDay(now), -14))
    .execute();
  const holidays = new Set(rows.map(({ day }) => day));
  return (day) => !isFriday(day) && !holidays.has(day);
}

import { CalendarDate, GregorianCalendar, PersianCalendar, parseDate, toCalendar } from '@internationalized/date';
import type { Day } from './days.ts';

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

const persian = new PersianCalendar();
const gregorian = new GregorianCalendar();

function exactDay(date: CalendarDate, { month, day }: DateParts): Day | undefined {
  // The library clamps a day that does not exist; that must be refused instead.
  return date.month === month && date.day === day ? toCalendar(date, gregorian).toString() : undefined;
}

export function toJalali(day: Day): DateParts {
  const jalali = toCalendar(parseDate(day), persian);
  return { year: jalali.year, month: jalali.month, day: jalali.day };
}

export function fromJalali(parts: DateParts): Day | undefined {
  return exactDay(new CalendarDate(persian, parts.year, parts.month, parts.day), parts);
}

export function fromGregorian(parts: DateParts): Day | undefined {
  return exactDay(new CalendarDate(parts.year, parts.month, parts.day), parts);
}

/** Such as `1405/10/16`, in Latin digits. */
export function spellJalali(day: Day, separator = '/'): string {
  const parts = toJalali(day);
  return [parts.year, parts.month, parts.day].map((part) => String(part).padStart(2, '0')).join(separator);
}

/** Clamped to the end of a shorter month. */
export function addJalaliMonths(day: Day, months: number): Day {
  return toCalendar(toCalendar(parseDate(day), persian).add({ months }), gregorian).toString();
}

export function isAtLeastAged(years: number, birthDay: Day, today: Day): boolean {
  return addJalaliMonths(birthDay, years * 12) <= today;
}

export const jalaliMonths = [
  'فروردین',
  'اردیبهشت',
  'خرداد',
  'تیر',
  'مرداد',
  'شهریور',
  'مهر',
  'آبان',
  'آذر',
  'دی',
  'بهمن',
  'اسفند',
];
export const gregorianMonths = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

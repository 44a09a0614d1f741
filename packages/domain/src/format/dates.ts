import { type Day, gregorianMonths, jalaliMonths, tehranDay, timeOfDay, toJalali } from '../calendar/index.ts';
import type { Language } from './language.ts';
import { formatDigits } from './numbers.ts';

/** Jalali in Persian, and Gregorian in English. */
export function formatDay(day: Day, language: Language): string {
  if (language === 'en')
    return `${Number(day.slice(8))} ${gregorianMonths[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`;
  const jalali = toJalali(day);
  return formatDigits(`${jalali.day} ${jalaliMonths[jalali.month - 1]} ${jalali.year}`, language);
}

export function formatTime(instant: Date, language: Language): string {
  return formatDigits(timeOfDay(instant), language);
}

export function formatDateTime(instant: Date, language: Language): string {
  return `${formatDay(tehranDay(instant), language)}${language === 'fa' ? '، ساعت ' : ', '}${formatTime(instant, language)}`;
}

import {
  type DateParts,
  type Day,
  fromGregorian,
  fromJalali,
  gregorianMonths,
  jalaliMonths,
} from '../calendar/index.ts';
import { type Parsed, understood, unreadable } from './parsed.ts';
import { searchKey, toLatinDigits } from './text.ts';

const notDate = unreadable(
  'not_a_date',
  'Write the date with its whole year, such as 1405/10/16 or 2027-01-06.',
  'تاریخ را با سال کامل و مانند ۱۴۰۵/۱۰/۱۶ بنویسید.',
);

function toDay(parts: DateParts): Parsed<Day> {
  const isJalali = parts.year >= 1200 && parts.year < 1600;
  if (!isJalali && (parts.year < 1850 || parts.year > 2200)) return notDate;
  const day = isJalali ? fromJalali(parts) : fromGregorian(parts);
  return day
    ? understood(day)
    : unreadable('no_such_date', 'That day is not in the calendar.', 'چنین روزی در تقویم نیست.');
}

function namedMonth(word: string): number {
  const key = searchKey(word);
  const index = Math.max(
    jalaliMonths.findIndex((name) => searchKey(name) === key),
    gregorianMonths.findIndex((name) => key.startsWith(name.toLowerCase())),
  );
  return index + 1;
}

/** A Jalali or Gregorian date, told apart by its year. A time after it is ignored. */
export function parseDate(typed: string): Parsed<Day> {
  const text = toLatinDigits(typed)
    .trim()
    .replace(/[T ]+\d{1,2}:\d\d.*$/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const words = text.split(/[\s,،./-]+/).filter(Boolean);
  const [first = '', second = '', third = ''] = words;
  if (words.length !== 3) return notDate;
  const monthOf = (word: string): number => (/^\d{1,2}$/.test(word) ? Number(word) : namedMonth(word));
  if (/^\d{4}$/.test(first) && /^\d{1,2}$/.test(third))
    return toDay({ year: Number(first), month: monthOf(second), day: Number(third) });
  if (!/^\d{4}$/.test(third)) return notDate;

  const year = Number(third);
  const dayFirst = toDay({ year, month: monthOf(second), day: Number(first) });
  // Only Gregorian dates are ever written month first.
  const monthFirst = year > 1600 ? toDay({ year, month: monthOf(first), day: Number(second) }) : notDate;
  if (dayFirst.ok && monthFirst.ok && dayFirst.value !== monthFirst.value) {
    return unreadable(
      'ambiguous_date',
      `${text} could be day or month first. Write the year first, such as ${dayFirst.value}.`,
      'معلوم نیست روز اول آمده است یا ماه. تاریخ را با سال شروع کنید.',
    );
  }
  return monthFirst.ok ? monthFirst : dayFirst;
}

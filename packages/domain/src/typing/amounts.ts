import { formatGrams, formatRial } from '../format/index.ts';
import { MAX_MILLIGRAMS, MAX_RIAL, type Milligrams, type Rial } from '../money/index.ts';
import { type Parsed, understood, unreadable } from './parsed.ts';
import { toLatinDigits } from './text.ts';

const notNumber = unreadable(
  'not_a_number',
  'Enter a number, in digits and without a sign.',
  'مقدار را فقط با رقم و بدون علامت وارد کنید.',
);
const ambiguousComma = unreadable(
  'ambiguous_number',
  'A comma here could be a decimal point or a thousands mark. Write 1.5 or 1500.',
  'معلوم نیست ویرگول نشانهٔ اعشار است یا هزارگان. مقدار را مانند ۱٫۵ یا ۱۵۰۰ بنویسید.',
);

export function parseGrams(typed: string): Parsed<Milligrams> {
  const text = toLatinDigits(typed)
    .trim()
    .replace(/[٫/]/, '.')
    .replace(/،/g, ',')
    // A comma is a decimal point when it cannot be grouping, and grouping when it cannot be a decimal point.
    .replace(/^(0(?=,\d+$)|\d+(?=,\d{1,2}$)),/, '$1.')
    .replace(/^[1-9]\d{0,2}((,\d{3})+\.|(,\d{3}){2,}$|([\s٬']\d{3})+(\.|$))/, (grouped) =>
      grouped.replace(/[\s,٬']/g, ''),
    );
  if (/^\d+,\d+$/.test(text)) return ambiguousComma;
  const [, whole = '', fraction = ''] = /^(\d*)(?:\.(\d*))?$/.exec(text) ?? [];
  if (!whole && !fraction) return notNumber;
  if (fraction.length > 3)
    return unreadable('too_precise', 'Grams have three decimals at most.', 'وزن حداکثر سه رقم اعشار دارد.');
  const milligrams = BigInt(whole + fraction.padEnd(3, '0'));
  if (milligrams <= MAX_MILLIGRAMS) return understood(milligrams);
  return unreadable(
    'too_big',
    `The most is ${formatGrams(MAX_MILLIGRAMS, 'en')}.`,
    `حداکثر مقدار ${formatGrams(MAX_MILLIGRAMS, 'fa')} است.`,
  );
}

export function parseRial(typed: string): Parsed<Rial> {
  const text = toLatinDigits(typed)
    .replace(/\s*(ریال|ريال|﷼|rials?|irr)\s*/i, '')
    .trim()
    .replace(/[.,٫]0{1,2}$/, '')
    .replace(/^[1-9]\d{0,2}([\s,،٬'’./-])\d{3}(\1\d{3})*$/, (grouped) =>
      /^\d+[./]\d+$/.test(grouped) ? grouped : grouped.replace(/\D/g, ''),
    );
  if (/^[1-9]\d{0,2}[./]\d{3}$/.test(text)) {
    return unreadable(
      'ambiguous_number',
      'That mark could be a decimal point or a thousands mark. Write the digits alone.',
      'معلوم نیست این نشانه اعشار است یا هزارگان. فقط رقم‌ها را بنویسید.',
    );
  }
  if (/^[\d,]+[.٫/]\d+$/.test(text))
    return unreadable('not_whole', 'Rials are whole numbers.', 'مبلغ ریالی اعشار ندارد.');
  if (!/^\d+$/.test(text)) return notNumber;
  if (BigInt(text) <= MAX_RIAL) return understood(BigInt(text));
  return unreadable(
    'too_big',
    `The most is ${formatRial(MAX_RIAL, 'en')}.`,
    `حداکثر مبلغ ${formatRial(MAX_RIAL, 'fa')} است.`,
  );
}

/** Rials, from tomans typed with at most one decimal. */
export function parseToman(typed: string): Parsed<Rial> {
  const [, whole = '', tenth = '0'] = /^(.*?)(?:[.٫/](\d))?\s*$/s.exec(toLatinDigits(typed)) ?? [];
  const toman = parseRial(whole);
  return toman.ok ? parseRial(`${toman.value}${tenth}`) : toman;
}

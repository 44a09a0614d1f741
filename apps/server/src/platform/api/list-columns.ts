import { spellJalali, tehranDay, timeOfDay } from '@goldsilver/domain/calendar';
import type { Language, Text } from '@goldsilver/domain/format';
import { toGrams } from '@goldsilver/domain/money';
import { trackingNumber } from '@goldsilver/domain/tracking';
import type { Cell } from '../spreadsheets/write-xlsx.ts';

export const columnKinds = [
  'text',
  'code',
  'words',
  'rial',
  'grams',
  'count',
  'instant',
  'day',
  'choice',
  'tracking',
  'lines',
  'hidden',
] as const;
type Kind = (typeof columnKinds)[number];

/** A list's column, declared once for the JSON answer, the console's table and the exported file. */
export interface Column {
  kind: Kind;
  label: Text;
  choices?: Record<string, Text>;
  spell?(value: unknown, language: Language): string;
}

const ofKind =
  (kind: Kind) =>
  (en: string, fa: string): Column => ({ kind, label: { en, fa } });
const choice = (en: string, fa: string, choices: Record<string, Text>): Column => ({
  kind: 'choice',
  label: { en, fa },
  choices,
});

export const column = {
  text: ofKind('text'),
  /** Latin digits and letters that are read left to right, such as a Sheba. */
  code: ofKind('code'),
  /** A value in both languages. */
  words: ofKind('words'),
  rial: ofKind('rial'),
  /** From milligrams. */
  grams: ofKind('grams'),
  count: ofKind('count'),
  instant: ofKind('instant'),
  day: ofKind('day'),
  /** Lines of text that `spell` makes from the row's value. */
  lines: <Value>(en: string, fa: string, spell: (value: Value, language: Language) => string): Column => ({
    ...ofKind('lines')(en, fa),
    spell,
  }),
  /** Also a filter. */
  choice,
  /** From an id. */
  tracking: ofKind('tracking')('Tracking number', 'شمارهٔ پیگیری'),
  /** In the answer for the console's actions, but not shown or exported. */
  hidden: ofKind('hidden')('', ''),
  customer: ofKind('text')('Customer', 'مشتری'),
  phone: ofKind('code')('Mobile', 'همراه'),
  time: ofKind('instant')('Time', 'زمان'),
  amount: ofKind('rial')('Amount (rials)', 'مبلغ (ریال)'),
  weight: ofKind('grams')('Grams', 'وزن (گرم)'),
  metal: choice('Metal', 'فلز', { gold: { en: 'Gold', fa: 'طلا' }, silver: { en: 'Silver', fa: 'نقره' } }),
  state: (choices: Record<string, Text>): Column => choice('State', 'وضعیت', choices),
};

export function wireValue({ kind, spell }: Column, value: unknown, language: Language): string | null {
  if (value === null || value === undefined) return null;
  if (value instanceof Date) return value.toISOString();
  if (kind === 'grams') return toGrams(BigInt(value as bigint));
  if (kind === 'words') return (value as Text)[language];
  if (spell) return spell(value, language) || null;
  return kind === 'tracking' ? trackingNumber(String(value)) : String(value);
}

export function fileCell({ kind, choices }: Column, value: string | null, language: Language): Cell {
  if (value === null) return null;
  const spell = (day: string): string => (language === 'fa' ? spellJalali(day) : day);
  if (kind === 'instant') return `${spell(tehranDay(new Date(value)))} ${timeOfDay(new Date(value))}`;
  if (kind === 'day') return spell(value);
  if (kind === 'rial' || kind === 'grams' || kind === 'count') return { number: value };
  return choices?.[value]?.[language] ?? value;
}

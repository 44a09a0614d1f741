import { expect, test } from 'vitest';
import { formatDay, formatGrams, formatMoney, formatPercent, tomanInWords } from './index.ts';

test('an amount is said in tomans, in words', () => {
  expect(tomanInWords(3_000_000n, 'en')).toBe('three hundred thousand toman');
  expect(tomanInWords(90_450_215n, 'fa')).toBe('نه میلیون و چهل و پنج هزار و بیست و یک تومان و پنج ریال');
});

test('figures keep their last rial and their sign', () => {
  expect([
    formatMoney(9_994_725n, 'en', 'toman'),
    formatMoney(900_000n, 'en', 'rial', true),
    formatPercent('-5.02', 'en'),
  ]).toEqual(['999,472.5 toman', '+900,000 rials', '−5.02%']);
  expect([formatGrams(10_000n, 'en'), formatGrams(0n, 'en'), formatGrams(1_105n, 'fa')]).toEqual([
    '10 g',
    '0 g',
    '۱٫۱۰۵ گرم',
  ]);
  expect(formatDay('2027-01-06', 'fa')).toBe('۱۶ دی ۱۴۰۵');
});

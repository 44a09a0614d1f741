import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { gramsFigure, moneyFigure } from '../format/index.ts';
import { parseDate, parseGrams, parseRial, searchKey } from './index.ts';

const read = (parsed) => (parsed.ok ? parsed.value : parsed.code);

test.each([
  ['۰٫۵', 500n],
  ['0/5', 500n],
  ['٠.٥', 500n],
  ['.5', 500n],
  ['1,5', 1_500n],
  ['0,500', 500n],
  ['\u200f2 ', 2_000n],
  ['1,500.25', 1_500_250n],
  ['۱٬۵۰۰', 1_500_000n],
  ['1,500', 'ambiguous_number'],
  ['1.0005', 'too_precise'],
  ['-1', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['', 'not_a_number'],
  ['1 5', 'not_a_number'],
  ['99999999999', 'too_big'],
])('%s grams', (typed, expected) => expect(read(parseGrams(typed))).toBe(expected));

test.each([
  ['۱۰٬۰۰۰٬۰۰۰', 10_000_000n],
  ['10,000,000', 10_000_000n],
  ['10 000 000 ریال', 10_000_000n],
  ['10.000.000', 10_000_000n],
  ['1000000.00', 1_000_000n],
  ['1.500', 'ambiguous_number'],
  ['1.5', 'not_whole'],
  ['-5', 'not_a_number'],
  ['500 تومان', 'not_a_number'],
])('%s rials', (typed, expected) => expect(read(parseRial(typed))).toBe(expected));

test.each([
  ['1403/12/30', '2025-03-20'],
  ['1404/12/30', 'no_such_date'],
  ['۱۴۰۸/۱۲/۳۰', '2030-03-20'],
  ['14051016', '2027-01-06'],
  ['۱۶ دی ۱۴۰۵', '2027-01-06'],
  ['16/10/1405', '2027-01-06'],
  ['2027-1-6', '2027-01-06'],
  ['6 Jan 2027', '2027-01-06'],
  ['January 6, 2027', '2027-01-06'],
  ['22.07.2013', '2013-07-22'],
  ['7/22/2013', '2013-07-22'],
  ['01/02/2027', 'ambiguous_date'],
  ['2027-02-30', 'no_such_date'],
  ['05/10/16', 'not_a_date'],
])('the date %s', (typed, expected) => expect(read(parseDate(typed))).toBe(expected));

test('what the app shows in Persian can be typed back', async () => {
  const property = fc.property(fc.bigInt(0n, 10n ** 10n), (amount) => {
    expect(read(parseGrams(gramsFigure(amount, 'fa')))).toBe(amount);
    expect(read(parseRial(moneyFigure(amount, 'fa', 'rial')))).toBe(amount);
  });
  await fc.assert(property, { seed: 1 });
});

test('Arabic and Persian letters, spaces and half-spaces search alike', () => {
  expect(searchKey('علي  رضا كريمي')).toBe(searchKey('علی‌رضا کریمی'));
});

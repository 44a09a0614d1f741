import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromJalali, spellJalali } from '../calendar/index.ts';
import { sum } from '../money/index.ts';
import { instalmentSchedule } from './index.ts';

test('instalments fall on Jalali months, clamped, and the last takes the remainder', () => {
  const schedule = instalmentSchedule(10_000_000n, 6, fromJalali({ year: 1406, month: 6, day: 31 }));
  expect(schedule.slice(0, 3).map(({ dueDate }) => spellJalali(dueDate))).toEqual([
    '1406/07/30',
    '1406/08/30',
    '1406/09/30',
  ]);
  expect(schedule.map(({ amountRial }) => amountRial)).toEqual([...Array(5).fill(1_666_666n), 1_666_670n]);
});

test('instalments always add up to the principal', async () => {
  const property = fc.property(fc.bigInt(12n, 10n ** 15n), fc.constantFrom(3, 6, 12), (principal, months) => {
    expect(sum(instalmentSchedule(principal, months, '2027-01-06').map(({ amountRial }) => amountRial))).toBe(
      principal,
    );
  });
  await fc.assert(property, { seed: 1 });
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, fromJalali, isOpenAt, tehranDay, timeOfDay, toJalali } from './index.ts';

test('Tehran keeps +03:30 in summer, and its day ends at its own midnight', () => {
  expect(timeOfDay(new Date('2027-06-01T16:00Z'))).toBe('19:30');
  expect(['2027-01-06T20:29Z', '2027-01-06T20:30Z'].map((instant) => tehranDay(new Date(instant)))).toEqual([
    '2027-01-06',
    '2027-01-07',
  ]);
});

test('08:00 is open and 20:00 is closed', () => {
  const times = ['04:29', '04:30', '16:29', '16:30'].map((time) => new Date(`2027-01-06T${time}Z`));
  expect(times.map((time) => isOpenAt({ opens: '08:00', closes: '20:00' }, time))).toEqual([false, true, true, false]);
});

test("Jalali dates agree with the runtime's Persian calendar, both ways", async () => {
  const persian = new Intl.DateTimeFormat('en-u-ca-persian', { timeZone: 'UTC' });
  const property = fc.property(fc.integer({ min: 0, max: 40_000 }), (days) => {
    const day = addDays('1940-01-01', days);
    const parts = toJalali(day);
    expect(persian.format(new Date(day))).toContain(`${parts.month}/${parts.day}/${parts.year}`);
    expect(fromJalali(parts)).toBe(day);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

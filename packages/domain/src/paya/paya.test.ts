import { expect, test } from 'vitest';
import { isFriday, tehranTime } from '../calendar/index.ts';
import { nextCycle } from './index.ts';

const nowruz = ['2027-03-20', '2027-03-21', '2027-03-22', '2027-03-23', '2027-03-24'];
const timetable = {
  cycles: ['03:45', '09:45', '12:45', '18:45'],
  cutOffMinutes: 0,
  isWorkingDay: (day) => !isFriday(day) && !nowruz.includes(day),
};

test.each([
  ['2027-01-28 20:00', '2027-01-30 03:45', 0],
  ['2027-03-19 10:00', '2027-03-25 03:45', 0],
  ['2027-01-28 09:45', '2027-01-28 12:45', 0],
  ['2027-01-28 09:30', '2027-01-28 12:45', 30],
])('asked for at %s, it goes at %s', (asked, cycle, cutOffMinutes) => {
  expect(nextCycle(tehranTime(...asked.split(' ')), { ...timetable, cutOffMinutes })).toEqual(
    tehranTime(...cycle.split(' ')),
  );
});

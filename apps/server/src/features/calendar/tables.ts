import { type Day, fromJalali } from '@goldsilver/domain/calendar';
import type { Migrations } from '../../platform/database/tables.ts';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    holidays: { day: Day; title: string };
  }
}

/** Iran's official holidays as Jalali month/day. The lunar ones of 1406 are calculated, and may be a day out. */
const official = {
  1405: '1/1 1/2 1/3 1/4 1/12 1/13 1/25 3/6 3/14 3/15 4/3 4/4 5/13 5/21 5/22 5/30 6/8 8/22 10/2 10/16 11/4 11/22 12/9 12/19 12/20 12/29',
  1406: '1/1 1/2 1/3 1/4 1/12 1/13 1/14 2/27 3/4 3/14 3/15 3/24 3/25 5/3 5/11 5/12 5/20 5/29 8/11 9/21 10/5 10/22 11/22 11/28 12/8 12/9 12/29',
};

const officialDays = Object.entries(official).flatMap(([year, dates]) =>
  dates
    .split(' ')
    .map((date) =>
      fromJalali({ year: Number(year), month: Number(date.split('/')[0]), day: Number(date.split('/')[1]) }),
    ),
);

export const migrations: Migrations = {
  '0025_calendar': `
    create table holidays (day date primary key, title text not null);
    insert into holidays select unnest('{${officialDays.join()}}'::date[]), 'تعطیل رسمی';`,
};

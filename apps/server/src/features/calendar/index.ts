import { addDays, tehranDay } from '@goldsilver/domain/calendar';
import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export { loadWorkingDays } from './working-days.ts';

const WARNING_DAYS = 60;

export const calendar: Feature = {
  name: 'calendar',
  migrations,
  routes,
  async alerts({ db, clock }) {
    const later = await db
      .selectFrom('holidays')
      .select('day')
      .where('day', '>', addDays(tehranDay(clock.now()), WARNING_DAYS))
      .limit(1)
      .execute();
    const text = {
      en: "The holiday calendar is about to run out. Add next year's holidays.",
      fa: 'تقویم تعطیلات رو به پایان است. تعطیلات سال بعد را وارد کنید.',
    };
    return later.length > 0 ? [] : [{ name: 'calendar_ending', page: 'holidays', text }];
  },
};

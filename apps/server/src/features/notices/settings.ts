import { setting } from '../../platform/setting-kinds.ts';

/** A customer can cause alerts at will, and each is paid for. Kinds are counted apart, so that one cannot drown another. */
export const alertsPerDay = setting.integer(
  'notices.alertsPerDay',
  { en: 'SMS alerts of one kind for a customer in a day', fa: 'سقف روزانهٔ پیامک‌های هر نوع هشدار برای هر مشتری' },
  30,
  { min: 5, max: 10_000, money: false },
);

import { setting } from '../platform/setting-kinds.ts';

export const requestsPerMinute = setting.integer(
  'ledger.requestsPerMinute',
  { en: 'Money requests a customer can make in a minute', fa: 'سقف درخواست‌های مالی هر مشتری در دقیقه' },
  600,
  { min: 1, max: 10_000_000, money: false },
);

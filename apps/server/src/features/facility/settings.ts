import { setting } from '../../platform/setting-kinds.ts';

export const shareOfAssets = setting.percent(
  'facility.limitPercent',
  { en: "The limit, as a share of the customer's free assets", fa: 'سقف خرید قسطی نسبت به دارایی آزاد مشتری' },
  '50',
  { max: 100 },
);
export const customerCap = setting.rial(
  'facility.customerCapRial',
  { en: 'The most for one customer', fa: 'سقف خرید قسطی هر مشتری' },
  '2000000000',
);
export const dealerCap = setting.rial(
  'facility.dealerCapRial',
  { en: 'The most owed by all customers', fa: 'سقف کل بدهی اقساطی' },
  '200000000000',
);
export const minimumAge = setting.integer(
  'facility.minimumAge',
  { en: 'Youngest age for a facility', fa: 'حداقل سن برای خرید قسطی' },
  18,
  { min: 18, max: 100 },
);
export const graceDays = setting.integer(
  'facility.graceDays',
  { en: 'Days late before default', fa: 'مهلت تأخیر تا نکول (روز)' },
  30,
  { min: 1, max: 365 },
);
export const reminderDays = setting.integer(
  'facility.reminderDays',
  { en: 'Days before an instalment to remind', fa: 'یادآوری پیش از سررسید (روز)' },
  3,
  { min: 1, max: 20, money: false },
);

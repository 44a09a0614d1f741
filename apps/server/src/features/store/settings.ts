import { setting } from '../../platform/setting-kinds.ts';

export const vatRate = setting.percent(
  'store.vatPercent',
  { en: 'VAT on making fees', fa: 'مالیات بر ارزش افزودهٔ اجرت ساخت' },
  '0',
  { max: 30, needsConfirming: true },
);
export const cancelMinutes = setting.integer(
  'store.cancelMinutes',
  { en: 'Minutes in which a customer can cancel', fa: 'مهلت لغو سفارش توسط مشتری (دقیقه)' },
  30,
  { min: 0, max: 10_080 },
);

import { setting } from '../../platform/setting-kinds.ts';

export const commissionRate = setting.percent(
  'trading.commissionPercent',
  { en: 'Commission on a trade', fa: 'کارمزد معامله' },
  '0.5',
  { max: 10 },
);

export const slippage = setting.percent(
  'trading.slippagePercent',
  { en: 'How far the price may move before the app asks again', fa: 'تغییر مجاز قیمت بدون تأیید دوبارهٔ مشتری' },
  '0.3',
  { max: 5 },
);

export const minimumOrder = setting.grams(
  'trading.minimumGrams',
  { en: 'Smallest order', fa: 'حداقل مقدار سفارش' },
  '0.010',
);

export const maxOpenOrders = setting.integer(
  'trading.maxOpenOrders',
  { en: 'Open orders for each customer', fa: 'سقف سفارش‌های باز هر مشتری' },
  200,
  { min: 1, max: 10_000, money: false },
);

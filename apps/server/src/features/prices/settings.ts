import { z } from 'zod';
import { setting } from '../../platform/setting-kinds.ts';

const sources = ['console', 'push', 'brsapi', 'navasan'] as const;
const symbol = z
  .string()
  .trim()
  .regex(/^[\w.-]{0,50}$/);

export const staleAfterSeconds = setting.integer(
  'prices.staleAfterSeconds',
  { en: 'Seconds after which a price is too old to trade on', fa: 'مدت اعتبار قیمت برای معامله (ثانیه)' },
  60,
  { min: 10, max: 3_600 },
);
export const maxStep = setting.percent(
  'prices.maxStepPercent',
  { en: 'Largest move from the last price that is not held', fa: 'بیشترین تغییر مجاز نسبت به قیمت قبلی' },
  '3',
  { max: 50 },
);
export const maxHourlyMove = setting.percent(
  'prices.maxHourlyPercent',
  { en: 'Largest move in an hour that is not held', fa: 'بیشترین تغییر مجاز در یک ساعت' },
  '10',
  { max: 50 },
);
export const outlierFactor = setting.integer(
  'prices.outlierFactor',
  {
    en: 'Most that an imported price may differ from its neighbours (times)',
    fa: 'بیشترین اختلاف مجاز قیمت واردشده با روزهای مجاور (برابر)',
  },
  2,
  { min: 2, max: 100, money: false },
);
export const goldSource = setting.choice(
  'prices.goldSource',
  { en: 'Source of the gold price', fa: 'منبع قیمت طلا' },
  sources,
  { needsConfirming: true },
);
export const silverSource = setting.choice(
  'prices.silverSource',
  { en: 'Source of the silver price', fa: 'منبع قیمت نقره' },
  sources,
  { needsConfirming: true },
);
export const goldSymbol = setting.text(
  'prices.goldSymbol',
  { en: "The feed's symbol for a gram of gold (empty: its 18k)", fa: 'نماد هر گرم طلا در منبع قیمت (خالی: ۱۸ عیار)' },
  '',
  symbol,
);
export const silverSymbol = setting.text(
  'prices.silverSymbol',
  { en: "The feed's symbol for a gram of silver", fa: 'نماد هر گرم نقره در منبع قیمت' },
  '',
  symbol,
);
export const spread = setting.percent(
  'prices.spreadPercent',
  { en: "Gap between buy and sell around a feed's price", fa: 'فاصلهٔ خرید و فروش حول قیمت منبع' },
  '0.6',
  { max: 20 },
);
export const frozenAfterMinutes = setting.integer(
  'prices.frozenAfterMinutes',
  {
    en: 'Minutes without a change after which a feed counts as frozen',
    fa: 'مدت بی‌تغییری قیمت تا راکد شمردن منبع (دقیقه)',
  },
  30,
  { min: 1, max: 1_440 },
);
export const marketOpens = setting.time(
  'prices.marketOpens',
  { en: 'The source market opens', fa: 'ساعت بازگشایی بازار مرجع' },
  '11:00',
);
export const marketCloses = setting.time(
  'prices.marketCloses',
  { en: 'The source market closes', fa: 'ساعت بسته‌شدن بازار مرجع' },
  '20:00',
);
export const closedSpread = setting.percent(
  'prices.closedSpreadPercent',
  { en: 'Gap between buy and sell while the source market is shut', fa: 'فاصلهٔ خرید و فروش هنگام تعطیلی بازار' },
  '2',
  { max: 20 },
);
export const closedCustomerCap = setting.rial(
  'prices.closedCustomerCapRial',
  { en: 'What one customer can trade while the market is shut', fa: 'سقف معاملهٔ هر مشتری هنگام تعطیلی بازار' },
  '2000000000',
);
export const closedDealerCap = setting.rial(
  'prices.closedDealerCapRial',
  { en: 'What all customers can trade while the market is shut', fa: 'سقف کل معاملات هنگام تعطیلی بازار' },
  '100000000000',
);
export const tradingOpens = setting.time(
  'prices.tradingOpens',
  { en: 'Trading opens', fa: 'ساعت آغاز معاملات' },
  '00:00',
  { money: false },
);
export const tradingCloses = setting.time(
  'prices.tradingCloses',
  { en: 'Trading closes', fa: 'ساعت پایان معاملات' },
  '24:00',
  { money: false },
);

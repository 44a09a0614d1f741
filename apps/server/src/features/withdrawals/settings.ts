import { parseSheba } from '@goldsilver/domain/identifiers';
import { z } from 'zod';
import { field, typed } from '../../platform/api/fields.ts';
import { setting } from '../../platform/setting-kinds.ts';

export const minimumWithdrawal = setting.rial(
  'withdrawals.minimumRial',
  { en: 'Smallest withdrawal', fa: 'حداقل مبلغ برداشت' },
  '1',
);
export const maximumWithdrawal = setting.rial(
  'withdrawals.maximumRial',
  { en: 'Largest withdrawal', fa: 'حداکثر مبلغ هر برداشت' },
  '2000000000',
);
export const cycles = setting.text(
  'withdrawals.cycles',
  { en: 'Paya cycles, Tehran time', fa: 'ساعت چرخه‌های پایا' },
  '03:45, 09:45, 12:45, 18:45',
  field.times,
  { money: false },
);
export const cutOffMinutes = setting.integer(
  'withdrawals.cutOffMinutes',
  { en: 'Minutes before a cycle that the bank needs its file', fa: 'مهلت تحویل فایل به بانک پیش از هر چرخه (دقیقه)' },
  0,
  { min: 0, max: 720, money: false, needsConfirming: true },
);
export const overdueHours = setting.integer(
  'withdrawals.overdueHours',
  { en: 'Hours after its cycle that a withdrawal is overdue', fa: 'مهلت هشدار تأخیر برداشت پس از چرخه (ساعت)' },
  6,
  { min: 1, max: 168, money: false },
);
export const debtorIban = setting.text(
  'withdrawals.debtorIban',
  { en: "The dealer's Sheba, which withdrawals are paid from", fa: 'شبای حساب فروشنده برای پرداخت برداشت‌ها' },
  '',
  z.union([z.literal(''), typed(parseSheba)]),
  { needsConfirming: true },
);
export const purpose = setting.text(
  'withdrawals.purpose',
  { en: "The bank's purpose code for withdrawals", fa: 'کد «بابت» برداشت‌ها' },
  'DRPA',
  z.string().regex(/^[A-Z]{4}$/),
  { money: false, needsConfirming: true },
);

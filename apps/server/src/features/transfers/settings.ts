import { setting } from '../../platform/setting-kinds.ts';

export const operatorRunEnabled = setting.boolean(
  'transfers.operatorRun',
  { en: 'Operators carry out transfers with the outside service', fa: 'انتقال دارایی به دست اپراتور انجام شود' },
  false,
);
export const alertMinutes = setting.integer(
  'transfers.alertMinutes',
  { en: 'Minutes after which a pending transfer raises an alert', fa: 'مهلت هشدار انتقال معلق (دقیقه)' },
  30,
  { min: 1, max: 10_080, money: false },
);

import { setting } from '../../platform/setting-kinds.ts';

export const minimumDeposit = setting.rial(
  'deposits.minimumRial',
  { en: 'Smallest deposit', fa: 'حداقل مبلغ واریز' },
  '10000',
);
export const maximumDeposit = setting.rial(
  'deposits.maximumRial',
  { en: 'Largest deposit', fa: 'حداکثر مبلغ واریز' },
  '4000000000',
);

export const gatewaySwitches = {
  zarinpal: setting.boolean(
    'deposits.zarinpal',
    { en: 'Take deposits through ZarinPal', fa: 'واریز از درگاه زرین‌پال' },
    true,
    { money: false },
  ),
  sep: setting.boolean(
    'deposits.sep',
    { en: 'Take deposits through Saman (SEP)', fa: 'واریز از درگاه سامان (سپ)' },
    true,
    { money: false },
  ),
  zibal: setting.boolean('deposits.zibal', { en: 'Take deposits through Zibal', fa: 'واریز از درگاه زیبال' }, true, {
    money: false,
  }),
};

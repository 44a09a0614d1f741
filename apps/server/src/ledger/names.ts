import type { Text } from '@goldsilver/domain/format';
import type { TransactionType } from './tables.ts';

export const transactionNames: Record<TransactionType, Text> = {
  deposit: { en: 'Deposit', fa: 'واریز' },
  withdraw: { en: 'Withdrawal', fa: 'برداشت' },
  buy: { en: 'Buy', fa: 'خرید' },
  sell: { en: 'Sell', fa: 'فروش' },
  transferOut: { en: 'Transfer out', fa: 'انتقال به دیگران' },
  transferIn: { en: 'Transfer in', fa: 'انتقال ورودی' },
  facility: { en: 'Facility', fa: 'خرید قسطی' },
  instalment: { en: 'Instalment', fa: 'قسط' },
  storePurchase: { en: 'Store purchase', fa: 'خرید از فروشگاه' },
  delivery: { en: 'Delivery', fa: 'تحویل فیزیکی' },
  adjustment: { en: 'Adjustment', fa: 'اصلاح حساب' },
};

/** Every kind of ledger entry. */
export const entryNames = {
  buy: transactionNames.buy,
  sell: transactionNames.sell,
  deposit: transactionNames.deposit,
  withdrawal: transactionNames.withdraw,
  withdrawal_paid: { en: 'Withdrawal paid by the bank', fa: 'پرداخت برداشت توسط بانک' },
  withdrawal_return: { en: 'Withdrawal returned', fa: 'برگشت برداشت' },
  transfer_out: transactionNames.transferOut,
  transfer_in: transactionNames.transferIn,
  facility: transactionNames.facility,
  instalment: transactionNames.instalment,
  store: transactionNames.storePurchase,
  store_shipment: { en: 'Store shipment', fa: 'ارسال سفارش فروشگاه' },
  store_refund: { en: 'Store refund', fa: 'بازپرداخت فروشگاه' },
  delivery: transactionNames.delivery,
  delivery_fee: { en: 'Delivery fee', fa: 'هزینهٔ تحویل' },
  adjustment: transactionNames.adjustment,
  vault: { en: 'Vault movement', fa: 'گردش خزانه' },
  bank: { en: 'Bank movement', fa: 'گردش بانکی' },
  sandbox: { en: 'Sample balance', fa: 'موجودی آزمایشی' },
} satisfies Record<string, Text>;

export type EntryKind = keyof typeof entryNames;

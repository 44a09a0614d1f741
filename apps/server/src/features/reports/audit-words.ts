import type { Text } from '@goldsilver/domain/format';
import { customerAccounts, dealerAccounts, transactionNames } from '../../ledger/index.ts';
import { column } from '../../platform/api/list-columns.ts';
import { parcelStates } from '../addresses/index.ts';
import { roleNames } from '../operators/index.ts';
import { actionNames } from './audit-actions.ts';
import { bankMovementNames } from './bank-movements.ts';

const states = {
  pending: { en: 'Waiting', fa: 'در انتظار' },
  review: { en: 'Waiting', fa: 'در انتظار' },
  verified: { en: 'Verified', fa: 'تأییدشده' },
  approved: { en: 'Approved', fa: 'تأییدشده' },
  confirmed: { en: 'Confirmed', fa: 'تأییدشده' },
  rejected: { en: 'Rejected', fa: 'ردشده' },
  discarded: { en: 'Discarded', fa: 'ردشده' },
  published: { en: 'Published', fa: 'منتشرشده' },
  held: { en: 'Held', fa: 'معلق' },
  settled: { en: 'Paid', fa: 'واریزشده' },
  returned: { en: 'Returned', fa: 'برگشتی' },
  queued: { en: 'Queued', fa: 'در صف' },
  sentToPaya: { en: 'At the bank', fa: 'ارسال به پایا' },
  failed: { en: 'Failed', fa: 'ناموفق' },
  done: { en: 'Done', fa: 'انجام‌شده' },
  requested: { en: 'Requested', fa: 'درخواست‌شده' },
  preparing: { en: 'Being prepared', fa: 'در حال آماده‌سازی' },
  paid: { en: 'Paid', fa: 'پرداخت‌شده' },
  packed: { en: 'Packed', fa: 'بسته‌بندی‌شده' },
  active: { en: 'Active', fa: 'فعال' },
  defaulted: { en: 'Defaulted', fa: 'نکول' },
  repaid: { en: 'Repaid', fa: 'تسویه‌شده' },
};

const [yes, no] = [
  { en: 'Yes', fa: 'بله' },
  { en: 'No', fa: 'خیر' },
];

const others = {
  true: yes,
  shown: yes,
  false: no,
  hidden: no,
  in: { en: 'In', fa: 'ورود' },
  out: { en: 'Out', fa: 'خروج' },
  idCard: { en: 'ID card', fa: 'کارت ملی' },
  selfie: { en: 'Selfie', fa: 'عکس چهره' },
  kyc: { en: 'Identity reviews', fa: 'احراز هویت' },
  pin: { en: 'Forgotten PIN', fa: 'فراموشی رمز' },
  phone: { en: 'New number', fa: 'تغییر شماره' },
  unfreeze: { en: 'Unfreezing', fa: 'رفع مسدودی' },
  wrong_amount: { en: 'Another amount', fa: 'مبلغ مغایر' },
  wrong_card: { en: 'Another card', fa: 'کارت دیگر' },
  goldBar: { en: 'Gold bar', fa: 'شمش طلا' },
  silverBar: { en: 'Silver bar', fa: 'شمش نقره' },
  jewellery: { en: 'Jewellery', fa: 'زیورآلات' },
};

/** What can be halted, and the lists that can be exported, by the end of their address. */
const subjects = {
  'gold.buy': { en: 'Buying gold', fa: 'خرید طلا' },
  'gold.sell': { en: 'Selling gold', fa: 'فروش طلا' },
  'silver.buy': { en: 'Buying silver', fa: 'خرید نقره' },
  'silver.sell': { en: 'Selling silver', fa: 'فروش نقره' },
  store: { en: 'Store', fa: 'فروشگاه' },
  deposits: { en: 'Deposits', fa: 'واریزها' },
  withdrawals: { en: 'Withdrawals', fa: 'برداشت‌ها' },
  transfers: { en: 'Transfers', fa: 'انتقال‌ها' },
  approvals: { en: 'Second approval', fa: 'تأیید دوم' },
  customers: { en: 'Customers', fa: 'مشتریان' },
  transactions: { en: 'History', fa: 'تاریخچه' },
  orders: { en: 'Open orders', fa: 'سفارش‌های باز' },
  cards: { en: 'Cards', fa: 'کارت‌ها' },
  facilities: { en: 'Facilities', fa: 'خرید قسطی' },
  'books/balances': { en: 'Trial balance', fa: 'تراز آزمایشی' },
  'books/journal': { en: 'Journal', fa: 'دفتر روزنامه' },
  'books/bank': { en: 'Bank movements', fa: 'گردش بانکی' },
  'books/result': { en: 'Result', fa: 'سود و زیان' },
  'books/close': { en: 'Daily close', fa: 'بستن روز' },
  'vault/movements': { en: 'Vault movements', fa: 'گردش خزانه' },
  deliveries: { en: 'Deliveries', fa: 'تحویل فیزیکی' },
  'store-orders': { en: 'Store orders', fa: 'سفارش‌های فروشگاه' },
  products: { en: 'Products', fa: 'کالاها' },
  chat: { en: 'Chat', fa: 'گفت‌وگو' },
  replies: { en: 'Saved replies', fa: 'پاسخ‌های آماده' },
  slots: { en: 'Consultations', fa: 'مشاوره' },
  articles: { en: 'Articles', fa: 'مقاله‌ها' },
  holidays: { en: 'Holidays', fa: 'تعطیلات' },
  operators: { en: 'Operators', fa: 'اپراتورها' },
  audit: { en: 'Audit log', fa: 'سابقهٔ اقدام‌ها' },
};

/** The system's own codes, as the audit log says them. */
export const words = new Map<string, Text>(
  [
    customerAccounts,
    dealerAccounts,
    transactionNames,
    column.metal.choices ?? {},
    parcelStates,
    roleNames,
    bankMovementNames,
    actionNames,
    states,
    others,
    subjects,
  ].flatMap((names) => Object.entries<Text>(names)),
);

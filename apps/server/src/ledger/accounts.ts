import type { Text } from '@goldsilver/domain/format';
import type { Metal, Milligrams, Rial } from '@goldsilver/domain/money';

export type Asset = 'rial' | Metal;

/**
 * The chart of accounts. Credits are positive: what the dealer owes or has earned is above zero, and what it holds or
 * is owed (the vault, the bank, a customer's debt) is below.
 */
export const customerAccounts = {
  wallet: { en: "Customers' wallets", fa: 'کیف پول مشتریان' },
  holding: { en: "Customers' metal", fa: 'فلز مشتریان' },
  debt: { en: "Customers' facility debt", fa: 'بدهی اقساطی مشتریان' },
} satisfies Record<string, Text>;

export const dealerAccounts = {
  vault: { en: 'Metal in the vault', fa: 'موجودی خزانه' },
  free_metal: { en: 'Unsold metal', fa: 'فلز آزاد برای فروش' },
  undelivered: { en: 'Metal paid for store orders not yet shipped', fa: 'فلز سفارش‌های ارسال‌نشده' },
  bank: { en: 'Bank account', fa: 'حساب بانکی' },
  gateway: { en: 'Due from payment gateways', fa: 'طلب از درگاه‌های پرداخت' },
  paya: { en: 'Withdrawals sent to Paya', fa: 'برداشت‌های ارسال‌شده به پایا' },
  trading: { en: 'Metal sold less metal bought back', fa: 'خالص خرید و فروش فلز' },
  metal_cost: { en: 'Cost of metal for the vault', fa: 'بهای فلز خزانه' },
  commission: { en: 'Commission', fa: 'کارمزد معاملات' },
  store: { en: 'Store sales', fa: 'فروش فروشگاه' },
  fees: { en: 'Making and delivery fees', fa: 'اجرت ساخت و هزینهٔ ارسال' },
  vat: { en: 'VAT collected', fa: 'مالیات بر ارزش افزوده' },
  expenses: { en: 'Expenses', fa: 'هزینه‌ها' },
  capital: { en: 'Capital', fa: 'سرمایه' },
  adjustments: { en: 'Adjustments', fa: 'اصلاح حساب' },
} satisfies Record<string, Text>;

export const accountNames = { ...customerAccounts, ...dealerAccounts };

export type DealerAccount = keyof typeof dealerAccounts;
export type Account = keyof typeof customerAccounts | DealerAccount;

/** What a holding's line does to its cost and results. An outflow always removes its share of the cost. */
export interface Basis {
  /** What an inflow cost. */
  costRial?: Rial;
  /** What a sale raised before commission. Without it, an outflow realises no profit. */
  proceedsRial?: Rial;
  commissionRial?: Rial;
}

export interface Line {
  account: Account;
  userId: string | null;
  asset: Asset;
  amount: bigint;
  basis?: Basis;
}

/** The lines of an entry. */
export const line = {
  wallet: (userId: string, amount: Rial): Line => ({ account: 'wallet', userId, asset: 'rial', amount }),
  /** Lending is negative and repaying positive. */
  debt: (userId: string, amount: Rial): Line => ({ account: 'debt', userId, asset: 'rial', amount }),
  holding: (userId: string, asset: Metal, amount: Milligrams, basis: Basis = {}): Line => ({
    account: 'holding',
    userId,
    asset,
    amount,
    basis,
  }),
  dealer: (account: DealerAccount, asset: Asset, amount: bigint): Line => ({ account, userId: null, asset, amount }),
};

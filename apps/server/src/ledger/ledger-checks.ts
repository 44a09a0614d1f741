import { leftToRight, metalName } from '@goldsilver/domain/format';
import type { Metal } from '@goldsilver/domain/money';
import { type RawBuilder, sql } from 'kysely';
import { type BooksCheck, booksCheck, type Difference, persianAccount, persianAmount } from './findings.ts';

type AssetDifference = Difference & { asset: string };
type AccountDifference = AssetDifference & { account: string };

export const ledgerChecks: BooksCheck[] = [
  booksCheck(
    sql<AssetDifference & { id: string }>`select entry_id as id, asset, sum(amount) as amount
      from postings group by entry_id, asset having sum(amount) <> 0`,
    ({ id, asset, amount }) => ({
      en: `Entry ${id} is out by ${amount} ${asset}`,
      fa: `سند ${leftToRight(id)} تراز نیست و ${persianAmount(amount, asset)} اختلاف دارد`,
    }),
  ),
  booksCheck(
    sql<AccountDifference & { id: string }>`select user_id as id, account, asset, sum(amount) as amount
      from (
        select user_id, account, asset, amount from postings where user_id is not null
        union all select user_id, 'wallet', 'rial', -balance from wallets
        union all select user_id, 'debt', 'rial', debt from wallets
        union all select user_id, 'holding', metal, -balance from holdings
      ) sides group by user_id, account, asset having sum(amount) <> 0`,
    ({ id, account, asset, amount }) => ({
      en: `The ${account} of customer ${id} differs from its ${asset} postings by ${amount}`,
      fa: `ماندهٔ مشتری ${leftToRight(id)} در حساب «${persianAccount(account)}» با اسناد آن ${persianAmount(amount, asset)} مغایرت دارد`,
    }),
  ),
  booksCheck(
    sql<AccountDifference>`select account, asset, sum(amount) as amount
      from (select account, asset, amount from postings union all select account, asset, -balance from account_totals) sides
      group by account, asset having sum(amount) <> 0`,
    ({ account, asset, amount }) => ({
      en: `The total of ${account} differs from its ${asset} postings by ${amount}`,
      fa: `جمع حساب «${persianAccount(account)}» با اسناد آن ${persianAmount(amount, asset)} مغایرت دارد`,
    }),
  ),
  booksCheck(
    sql<AssetDifference>`select asset, sum(balance) as amount
      from account_totals where account in ('holding', 'undelivered', 'vault') group by asset having sum(balance) > 0`,
    ({ asset, amount }) => ({
      en: `${amount} mg more ${asset} is owed than is held`,
      fa: `تعهد به مشتریان ${persianAmount(amount, asset)} بیشتر از موجودی خزانه است`,
    }),
  ),
  booksCheck(
    sql<{ id: string; metal: Metal }>`select user_id as id, metal from holdings where balance = 0 and cost_rial <> 0`,
    ({ id, metal }) => ({
      en: `The empty ${metal} holding of customer ${id} has a cost`,
      fa: `مشتری ${leftToRight(id)} ${metalName(metal, 'fa')} ندارد، اما برای آن بهای تمام‌شده ثبت شده است`,
    }),
  ),
];

export function lockCheck(explained: RawBuilder<unknown>[]): BooksCheck {
  const locked = [
    sql`select user_id, 'rial' as asset, -locked as amount from wallets`,
    sql`select user_id, metal, -locked from holdings`,
  ];
  const sides = [...locked, ...explained].map((part) => sql`(${part})`);
  return booksCheck(
    sql<AssetDifference & { id: string }>`select user_id as id, asset, sum(amount) as amount
      from (${sql.join(sides, sql` union all `)}) sides group by user_id, asset having sum(amount) <> 0`,
    ({ id, asset, amount }) => ({
      en: `The ${asset} lock of customer ${id} differs from what is open by ${amount}`,
      fa: `موجودی مسدود مشتری ${leftToRight(id)} با درخواست‌های باز او ${persianAmount(amount, asset)} مغایرت دارد`,
    }),
  );
}

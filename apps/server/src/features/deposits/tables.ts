import type { Rial } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import {
  type BooksRules,
  booksCheck,
  type Difference,
  persianAmount,
  type TransactionStatus,
} from '../../ledger/index.ts';
import type { Migrations } from '../../platform/database/tables.ts';
import type { GatewayName } from '../../providers/index.ts';

export interface Deposit {
  id: string;
  user_id: string;
  card_id: string;
  amount_rial: Rial;
  status: TransactionStatus;
  return_to: 'web' | 'app';
  gateway: GatewayName | null;
  token: string | null;
  /** The receipt that funded it. */
  receipt: string | null;
  /** The receipt of a payment that has a `problem`. */
  claimed_receipt: string | null;
  /** Why an operator must look: money was taken, but not what was asked for. */
  problem: 'wrong_amount' | 'wrong_card' | null;
  created_at: Date;
  settled_at: Date | null;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    deposits: Deposit;
    deposit_receipts: { gateway: GatewayName; receipt: string; deposit_id: string };
  }
}

export const migrations: Migrations = {
  '0070_deposits': `
    create table deposits (
      id uuid primary key,
      user_id uuid not null references users,
      card_id uuid not null references bank_cards,
      amount_rial bigint not null check (amount_rial > 0),
      status text not null,
      return_to text not null,
      gateway text,
      token text,
      receipt text,
      claimed_receipt text,
      problem text,
      created_at timestamptz not null,
      settled_at timestamptz,
      constraint one_deposit_for_each_receipt unique (gateway, receipt),
      check ((status = 'settled') = (receipt is not null))
    );
    create index on deposits (status, id) where status <> 'settled';
    create index on deposits (settled_at);`,
  '0071_deposit_receipts': `
    create table deposit_receipts (gateway text, receipt text, deposit_id uuid not null references deposits, primary key (gateway, receipt));
    create index on deposit_receipts (deposit_id);
    insert into deposit_receipts select gateway, receipt, id from deposits where gateway is not null and receipt is not null;
    insert into deposit_receipts select gateway, claimed_receipt, id from deposits where claimed_receipt is not null on conflict do nothing;
    update deposits set claimed_receipt = null, problem = null
      where claimed_receipt is not null and (problem is null or not exists (select from deposit_receipts where deposit_id = id));`,
};

export const books: BooksRules = {
  checks: [
    booksCheck(
      sql<Difference>`select sum(amount) as amount
        from (select amount_rial as amount from deposits where status = 'settled'
          union all select amount from postings where account = 'gateway' and kind = 'deposit') sides having sum(amount) <> 0`,
      ({ amount }) => ({
        en: `Settled deposits differ from what was credited by ${amount} rials`,
        fa: `جمع واریزهای موفق با مبلغ افزوده‌شده به کیف پول‌ها ${persianAmount(amount, 'rial')} مغایرت دارد`,
      }),
    ),
  ],
};

import type { Rial } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import { type BooksRules, booksCheck, type Difference, persianAmount } from '../../ledger/index.ts';
import type { Migrations } from '../../platform/database/tables.ts';

export const withdrawalStates = ['queued', 'sentToPaya', 'settled', 'returned', 'cancelled'] as const;

export interface Withdrawal {
  id: string;
  user_id: string;
  card_id: string;
  amount_rial: Rial;
  state: (typeof withdrawalStates)[number];
  /** As they were when it was asked for, so that a batch's file never changes. */
  iban: string;
  payee: string;
  cycle_at: Date;
  batch_id: string | null;
  note: string | null;
  created_at: Date;
  sent_at: Date | null;
  concluded_at: Date | null;
}

export interface PayaBatch {
  id: string;
  serial: number;
  cycle_at: Date;
  built_at: Date;
  /** When the operator noted that the bank has the file. */
  handed_at: Date | null;
  row_count: number;
  total_rial: Rial;
  debtor_name: string;
  debtor_iban: string;
  purpose: string;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    withdrawals: Withdrawal;
    paya_batches: PayaBatch;
  }
}

/** A batch is filled in many commits and then added up. Only then is it shown, and its file never changes. */
export const isSealed = sql<boolean>`(row_count > 0)`;

export const migrations: Migrations = {
  '0090_withdrawals': `
    create table paya_batches (
      id uuid primary key,
      serial integer not null unique,
      cycle_at timestamptz not null,
      built_at timestamptz not null,
      handed_at timestamptz,
      row_count integer not null,
      total_rial bigint not null,
      debtor_name text not null,
      debtor_iban text not null,
      purpose text not null
    );

    create table withdrawals (
      id uuid primary key,
      user_id uuid not null references wallets,
      card_id uuid not null references bank_cards,
      amount_rial bigint not null check (amount_rial > 0),
      state text not null,
      iban text not null,
      payee text not null,
      cycle_at timestamptz not null,
      batch_id uuid references paya_batches,
      note text,
      created_at timestamptz not null,
      sent_at timestamptz,
      concluded_at timestamptz
    );
    create index on withdrawals (user_id, id);
    create index on withdrawals (batch_id, id) where batch_id is not null;
    create index on withdrawals (state, id) where state <> 'settled';`,
};

export const books: BooksRules = {
  locks: sql`select user_id, 'rial', amount_rial from withdrawals where state = 'queued'`,
  checks: [
    booksCheck(
      sql<Difference>`select sum(amount) as amount
        from (select amount_rial as amount from withdrawals where state = 'sentToPaya'
          union all select -balance from account_totals where account = 'paya') sides having sum(amount) <> 0`,
      ({ amount }) => ({
        en: `Withdrawals at the bank differ from the Paya account by ${amount} rials`,
        fa: `جمع برداشت‌های ارسال‌شده به بانک با حساب پایا ${persianAmount(amount, 'rial')} مغایرت دارد`,
      }),
    ),
  ],
};

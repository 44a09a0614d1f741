import type { Day } from '@goldsilver/domain/calendar';
import { leftToRight } from '@goldsilver/domain/format';
import type { Metal, Milligrams, Rial } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import { type BooksRules, booksCheck, type Difference, persianAmount } from '../../ledger/index.ts';
import type { Migrations } from '../../platform/database/tables.ts';

export const facilityStates = ['requested', 'active', 'repaid', 'defaulted', 'rejected'] as const;

export interface Facility {
  id: string;
  user_id: string;
  metal: Metal;
  /** An estimate until approval. */
  milligrams: Milligrams;
  locked: Milligrams;
  principal_rial: Rial;
  term_months: number;
  state: (typeof facilityStates)[number];
  note: string | null;
  /** The last day on which collection and reminders ran. */
  visited_on: Day | null;
  created_at: Date;
}

export interface InstalmentRow {
  facility_id: string;
  due_date: Day;
  amount_rial: Rial;
  /** Less than the amount only after a sale that fell short. */
  paid_rial: Rial;
  paid_at: Date | null;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    facilities: Facility;
    instalments: InstalmentRow;
  }
}

export const migrations: Migrations = {
  '0110_facility': `
    create table facilities (
      id uuid primary key,
      user_id uuid not null references wallets,
      metal text not null,
      milligrams bigint not null,
      locked bigint not null,
      principal_rial bigint not null,
      term_months integer not null,
      state text not null,
      note text,
      visited_on date,
      created_at timestamptz not null
    );
    create index on facilities (user_id, id);
    create index on facilities (state, id);
    create unique index one_open_facility on facilities (user_id) where state in ('requested', 'active', 'defaulted');

    create table instalments (
      facility_id uuid not null references facilities,
      due_date date not null,
      amount_rial bigint not null,
      paid_rial bigint not null check (paid_rial between 0 and amount_rial),
      paid_at timestamptz,
      primary key (facility_id, due_date)
    );
    create index on instalments (due_date) where paid_at is null;`,
};

export const books: BooksRules = {
  locks: sql`select user_id, metal, locked from facilities`,
  checks: [
    booksCheck(
      sql<Difference & { id: string }>`select user_id as id, sum(amount) as amount
        from (select user_id, amount_rial - paid_rial as amount from instalments join facilities on id = facility_id
          union all select user_id, -debt from wallets where debt > 0) sides group by user_id having sum(amount) <> 0`,
      ({ id, amount }) => ({
        en: `The debt of customer ${id} differs from their instalments by ${amount} rials`,
        fa: `بدهی مشتری ${leftToRight(id)} با اقساط او ${persianAmount(amount, 'rial')} مغایرت دارد`,
      }),
    ),
  ],
};

import type { Metal, Milligrams } from '@goldsilver/domain/money';
import { referenceKey } from '@goldsilver/domain/typing';
import { sql } from 'kysely';
import type { BooksRules } from '../../ledger/index.ts';
import { fillKeys } from '../../platform/database/fill-keys.ts';
import type { Migrations } from '../../platform/database/tables.ts';

export const transferStates = ['pending', 'done', 'failed'] as const;

export interface Transfer {
  id: string;
  user_id: string;
  metal: Metal;
  milligrams: Milligrams;
  /** Null on a transfer in. */
  recipient_code: string | null;
  external_ref: string | null;
  state: (typeof transferStates)[number];
  note: string | null;
  created_at: Date;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    /** Only a transfer in has a `reference_key`. */
    transfers: Transfer & { reference_key: string | null };
  }
}

export const migrations: Migrations = {
  '0100_transfers': `
    create table transfers (
      id uuid primary key,
      user_id uuid not null references wallets,
      metal text not null,
      milligrams bigint not null check (milligrams > 0),
      recipient_code text,
      external_ref text,
      state text not null,
      note text,
      created_at timestamptz not null
    );
    create index on transfers (user_id, id);
    create index on transfers (id) where state = 'pending';
    create unique index one_credit_for_each_reference on transfers (external_ref) where recipient_code is null;`,
  '0101_reference_keys': [
    'alter table transfers add reference_key text',
    fillKeys('transfers', 'external_ref', 'reference_key', referenceKey),
    `update transfers set reference_key = null where recipient_code is not null;
    update transfers later set reference_key = null
      where exists (select from transfers where reference_key = later.reference_key and id < later.id);
    drop index one_credit_for_each_reference;
    create unique index one_credit_for_each_reference on transfers (reference_key);`,
  ],
};

export const books: BooksRules = {
  locks: sql`select user_id, metal, milligrams from transfers where state = 'pending'`,
};

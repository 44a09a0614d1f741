import type { Metal, Milligrams, PricePerGram, Rial } from '@goldsilver/domain/money';
import type { Generated } from 'kysely';
import type { Migrations } from '../platform/database/tables.ts';
import type { Account, Asset } from './accounts.ts';

export const transactionTypes = [
  'deposit',
  'withdraw',
  'buy',
  'sell',
  'transferOut',
  'transferIn',
  'facility',
  'instalment',
  'storePurchase',
  'delivery',
  'adjustment',
] as const;
export type TransactionType = (typeof transactionTypes)[number];

export const transactionStatuses = ['pending', 'settled', 'failed'] as const;
export type TransactionStatus = (typeof transactionStatuses)[number];

/** A row of a customer's History. Amounts are sizes, and the type gives the direction; only an adjustment has a sign. */
export interface TransactionRow {
  id: string;
  user_id: string;
  type: TransactionType;
  status: TransactionStatus;
  amount_rial: Rial | null;
  metal: Metal | null;
  milligrams: Milligrams | null;
  price: PricePerGram | null;
  commission_rial: Rial | null;
  card_id: string | null;
  /** The order, facility or other object behind the row, where its id is not the row's own. */
  source_id: string | null;
  created_at: Date;
}

declare module '../platform/database/tables.ts' {
  interface Tables {
    wallets: {
      user_id: string;
      balance: Generated<Rial>;
      locked: Generated<Rial>;
      debt: Generated<Rial>;
      request_minute: Generated<number>;
      request_count: Generated<number>;
    };
    holdings: {
      user_id: string;
      metal: Metal;
      balance: Generated<Milligrams>;
      locked: Generated<Milligrams>;
      cost_rial: Generated<Rial>;
      realised_rial: Generated<Rial>;
      commission_rial: Generated<Rial>;
    };
    postings: {
      entry_id: string;
      line: number;
      at: Date;
      kind: string;
      account: Account;
      user_id: string | null;
      asset: Asset;
      amount: bigint;
    };
    account_totals: { account: Account; asset: Asset; balance: bigint };
    transactions: TransactionRow;
    requests: { actor_id: string; request_id: string; fingerprint: string; refused: boolean; answer: string };
  }
}

export const ledgerMigrations: Migrations = {
  '0002_ledger': `
    -- A wallet's row is the lock on all of that customer's money. Spare room on each page keeps its updates off the index.
    create table wallets (
      user_id uuid primary key,
      balance bigint not null default 0,
      locked bigint not null default 0,
      debt bigint not null default 0 check (debt >= 0),
      request_minute integer not null default 0,
      request_count integer not null default 0,
      check (0 <= locked and locked <= balance)
    ) with (fillfactor = 70);

    create table holdings (
      user_id uuid not null references wallets,
      balance bigint not null default 0,
      locked bigint not null default 0,
      cost_rial bigint not null default 0 check (cost_rial >= 0),
      realised_rial bigint not null default 0,
      commission_rial bigint not null default 0,
      metal text collate "C" not null check (metal in ('gold', 'silver')),
      primary key (user_id, metal),
      check (0 <= locked and locked <= balance)
    ) with (fillfactor = 70);

    create table postings (
      entry_id uuid not null,
      at timestamptz not null,
      amount bigint not null,
      user_id uuid,
      line integer not null,
      kind text not null,
      account text not null,
      asset text not null,
      primary key (entry_id, line)
    );
    create index on postings (user_id, entry_id) where user_id is not null;
    -- The accounts that every trade touches are dense enough to be read through the primary key.
    create index on postings (account, entry_id)
      where account not in ('wallet', 'holding', 'trading', 'commission', 'free_metal');
    create trigger append_only before update or delete or truncate on postings execute function refuse_change();

    create table account_totals (
      account text collate "C" not null,
      asset text collate "C" not null,
      balance bigint not null default 0,
      primary key (account, asset),
      constraint backed_by_vault check (account <> 'free_metal' or balance >= 0)
    ) with (fillfactor = 10);
    insert into account_totals (account, asset)
      select unnest(array['wallet', 'debt', 'bank', 'gateway', 'paya', 'trading', 'metal_cost', 'commission', 'store',
        'fees', 'vat', 'expenses', 'capital', 'adjustments']), 'rial'
      union all
      select account, asset
      from unnest(array['holding', 'vault', 'free_metal', 'undelivered']) account, unnest(array['gold', 'silver']) asset;

    create table transactions (
      id uuid primary key,
      user_id uuid not null references wallets,
      created_at timestamptz not null,
      amount_rial bigint,
      milligrams bigint,
      price bigint,
      commission_rial bigint,
      card_id uuid,
      source_id uuid,
      type text not null,
      status text not null,
      metal text
    );
    create index on transactions (user_id, id);
    create index on transactions (user_id, type, id) where type not in ('buy', 'sell');
    create index on transactions (card_id, id) where card_id is not null;

    create table requests (
      actor_id uuid not null,
      request_id uuid not null,
      refused boolean not null,
      fingerprint text not null,
      answer text not null,
      primary key (actor_id, request_id)
    );`,
  // For the console's filters. A trade matches neither, so it pays for neither.
  '0200_history_filters': `
    create index on transactions (type, id) where type not in ('buy', 'sell');
    create index on transactions (status, id) where status <> 'settled';`,
  // Savers mostly buy, so sales can be too sparse to find through the primary key.
  '0211_sales': `create index on transactions (id) where type = 'sell';`,
  // What is common in the whole book can be missing from its newest rows. An index for one value only grows at its end,
  // which is the cheapest kind to write, and PostgreSQL prefers it to the primary key.
  '0230_busy_accounts': `
    create index wallet_postings on postings (entry_id, line) where account = 'wallet';
    create index holding_postings on postings (entry_id, line) where account = 'holding';
    create index trading_postings on postings (entry_id, line) where account = 'trading';
    create index commission_postings on postings (entry_id, line) where account = 'commission';
    create index free_metal_postings on postings (entry_id, line) where account = 'free_metal';`,
  '0231_history_by_metal': `
    create index purchases on transactions (id) where type = 'buy';
    create index gold_transactions on transactions (id) where metal = 'gold';
    create index silver_transactions on transactions (id) where metal = 'silver';
    -- For pairs of filters that nothing matches, such as deposits of gold. No trade is in these.
    create index on transactions (type, metal, id) where type not in ('buy', 'sell') and metal is not null;
    create index on transactions (status, metal, id) where status <> 'settled' and metal is not null;
    create index on transactions (status, type, id) where status <> 'settled';
    create statistics history_filters (mcv) on type, status, metal from transactions;
    analyze transactions;`,
};

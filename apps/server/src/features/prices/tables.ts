import type { Text } from '@goldsilver/domain/format';
import type { Metal, PricePerGram, Quote, Rial } from '@goldsilver/domain/money';
import type { Generated } from 'kysely';
import type { Migrations } from '../../platform/database/tables.ts';

export interface Price extends Quote {
  metal: Metal;
  at: Date;
}

export interface Candle {
  t: Date;
  open: PricePerGram;
  high: PricePerGram;
  low: PricePerGram;
  close: PricePerGram;
}

export const haltScopes = [
  'gold',
  'gold.buy',
  'gold.sell',
  'silver',
  'silver.buy',
  'silver.sell',
  'deposits',
  'withdrawals',
  'transfers',
  'store',
  'delivery',
  'facility',
] as const;
export type HaltScope = (typeof haltScopes)[number];

declare module '../../platform/database/tables.ts' {
  interface Tables {
    prices: Price & {
      /** Set while this is the dealer's own quote: when the source market shut. */
      closed_since: Date | null;
      confirmed_sell: PricePerGram | null;
      confirmed_at: Date | null;
    };
    held_prices: Price & {
      id: string;
      typed_by: string | null;
      last_sell: PricePerGram;
      state: Generated<'held' | 'confirmed' | 'discarded'>;
    };
    candles: Candle & { metal: Metal; minutes: number };
    halts: { scope: HaltScope; notice: Text; since: Date };
    feed_health: {
      metal: Metal;
      checked_at: Date;
      source_price: PricePerGram | null;
      changed_at: Date | null;
      problem: string | null;
      /** Null beside a problem that was stored in English alone. */
      problem_fa: string | null;
    };
    closed_market_trades: { closed_since: Date; user_id: string; value_rial: Rial };
  }
}

export const migrations: Migrations = {
  '0030_prices': `
    create table prices (
      metal text primary key,
      buy bigint not null,
      sell bigint not null,
      at timestamptz not null,
      closed_since timestamptz,
      confirmed_sell bigint,
      confirmed_at timestamptz,
      check (0 < sell and sell <= buy)
    );

    create table held_prices (
      id uuid primary key,
      metal text not null,
      buy bigint not null,
      sell bigint not null,
      at timestamptz not null,
      last_sell bigint not null,
      typed_by uuid,
      state text not null default 'held'
    );
    create unique index one_held_price on held_prices (metal) where state = 'held';

    create table candles (
      metal text not null,
      minutes integer not null,
      t timestamptz not null,
      open bigint not null,
      high bigint not null,
      low bigint not null,
      close bigint not null,
      primary key (metal, minutes, t)
    );

    create table halts (scope text primary key, notice jsonb not null, since timestamptz not null);

    create table feed_health (
      metal text primary key,
      checked_at timestamptz not null,
      source_price bigint,
      changed_at timestamptz,
      problem text
    );

    -- The row of the nil user is the dealer's total.
    create table closed_market_trades (
      closed_since timestamptz not null,
      user_id uuid not null,
      value_rial bigint not null,
      primary key (closed_since, user_id)
    );`,
  '0220_feed_problem_fa': 'alter table feed_health add column problem_fa text;',
};

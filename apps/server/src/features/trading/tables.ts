import { formatGrams, leftToRight } from '@goldsilver/domain/format';
import type { Metal, Milligrams, Ppm, PricePerGram, Rial, Side } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import { type BooksRules, booksCheck, type Difference } from '../../ledger/index.ts';
import type { Migrations } from '../../platform/database/tables.ts';

export const orderTypes = ['market', 'limit', 'stop'] as const;
export const orderStatuses = ['open', 'partial', 'filled', 'cancelled', 'rejected'] as const;

export interface Order {
  id: string;
  user_id: string;
  metal: Metal;
  side: Side;
  type: (typeof orderTypes)[number];
  status: (typeof orderStatuses)[number];
  milligrams: Milligrams;
  filled_milligrams: Milligrams;
  limit_price: PricePerGram | null;
  /** A stop-loss sells, at whatever the price then is, once `sell` is at or under this. */
  stop_price: PricePerGram | null;
  /** The rate in force when it was placed. */
  commission_ppm: Ppm;
  /** What it still holds back: rials on a buy, milligrams on a sell. */
  locked: bigint;
  created_at: Date;
}

/** Its id is also that of its ledger entry and History row, and of its order when it filled on placing. */
export interface Trade {
  id: string;
  order_id: string;
  milligrams: Milligrams;
  price: PricePerGram;
  commission_rial: Rial;
  total_rial: Rial;
  executed_at: Date;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    orders: Order;
    trades: Trade;
  }
}

/** Spelt out rather than sent as parameters, so that a prepared plan can use the partial indexes. */
export const isOpen = sql<boolean>`status in ('open', 'partial')`;

export function isResting({ status }: Order): boolean {
  return status === 'open' || status === 'partial';
}

export const migrations: Migrations = {
  '0040_trading': `
    create table orders (
      id uuid primary key,
      user_id uuid not null references wallets,
      created_at timestamptz not null,
      milligrams bigint not null,
      filled_milligrams bigint not null,
      commission_ppm bigint not null,
      locked bigint not null,
      limit_price bigint,
      stop_price bigint,
      metal text not null,
      side text not null,
      type text not null,
      status text not null,
      check (milligrams > 0 and filled_milligrams between 0 and milligrams and locked >= 0)
    );
    create index on orders (user_id, id);
    create index open_orders on orders (user_id, id) where status in ('open', 'partial');
    create index open_buys on orders (metal, limit_price desc, id) where status in ('open', 'partial') and side = 'buy';
    create index open_sells on orders (metal, limit_price, id) where status in ('open', 'partial') and side = 'sell';

    create index open_stops on orders (metal, stop_price desc, id) where status in ('open', 'partial') and stop_price is not null;

    create table trades (
      id uuid primary key,
      order_id uuid not null references orders,
      executed_at timestamptz not null,
      milligrams bigint not null,
      price bigint not null,
      commission_rial bigint not null,
      total_rial bigint not null
    );
    create index later_fills on trades (order_id) where id <> order_id;`,
  '0201_open_orders': `create index newest_open_orders on orders (id) where status in ('open', 'partial');`,
};

export const books: BooksRules = {
  locks: sql`select user_id, case side when 'buy' then 'rial' else metal end, locked from orders where ${isOpen}`,
  checks: [
    booksCheck(
      sql<Difference & { id: string }>`select id, sum(milligrams) as amount
        from (select id, filled_milligrams as milligrams from orders union all select order_id, -milligrams from trades) sides
        group by id having sum(milligrams) <> 0`,
      ({ id, amount }) => ({
        en: `Order ${id} differs from its trades by ${amount} mg`,
        fa: `سفارش ${leftToRight(id)} با معامله‌های آن ${formatGrams(BigInt(amount), 'fa')} مغایرت دارد`,
      }),
    ),
  ],
};

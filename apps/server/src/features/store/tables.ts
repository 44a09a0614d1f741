import type { Text } from '@goldsilver/domain/format';
import type { Metal, Milligrams, Rial } from '@goldsilver/domain/money';
import { codeKey } from '@goldsilver/domain/typing';
import { sql } from 'kysely';
import { type BooksRules, booksCheck, type Difference, persianAmount } from '../../ledger/index.ts';
import type { Timeline } from '../../platform/api/fields.ts';
import { fillKeys } from '../../platform/database/fill-keys.ts';
import type { Migrations } from '../../platform/database/tables.ts';
import type { Address } from '../addresses/index.ts';

export const productKinds = ['goldBar', 'silverBar', 'jewellery'] as const;
export const storeOrderStates = ['paid', 'packed', 'shipped', 'delivered', 'cancelled'] as const;

export interface Product {
  id: string;
  sku: string;
  sku_key: string;
  title: Text;
  kind: (typeof productKinds)[number];
  metal: Metal;
  weight_milligrams: Milligrams;
  purity: number;
  making_fee_rial: Rial;
  stock: number;
  active: boolean;
  picture_id: string | null;
}

export interface StoreOrder {
  id: string;
  user_id: string;
  state: (typeof storeOrderStates)[number];
  pay_with: 'wallet' | 'metal';
  total_rial: Rial;
  address: Address;
  shipment_code: string | null;
  timeline: Timeline;
  created_at: Date;
}

/** Figures are for the whole quantity, and are what a cancellation gives back. */
export interface StoreItem {
  order_id: string;
  product_id: string;
  title: Text;
  metal: Metal;
  qty: number;
  metal_rial: Rial;
  making_fee_rial: Rial;
  vat_rial: Rial;
  /** Zero when the wallet paid. */
  paid_milligrams: Milligrams;
  paid_cost_rial: Rial;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    products: Product;
    store_orders: StoreOrder;
    store_items: StoreItem;
  }
}

export const migrations: Migrations = {
  '0120_store': `
    create table products (
      id uuid primary key,
      sku text not null unique,
      title jsonb not null,
      kind text not null,
      metal text not null,
      weight_milligrams bigint not null check (weight_milligrams > 0),
      purity integer not null,
      making_fee_rial bigint not null,
      stock integer not null check (stock >= 0),
      active boolean not null,
      picture_id uuid
    );

    create table store_orders (
      id uuid primary key,
      user_id uuid not null references wallets,
      state text not null,
      pay_with text not null,
      total_rial bigint not null,
      address jsonb not null,
      shipment_code text,
      timeline jsonb not null,
      created_at timestamptz not null
    );
    create index on store_orders (user_id, id);
    create index on store_orders (state, id);

    create table store_items (
      order_id uuid not null references store_orders,
      product_id uuid not null references products,
      title jsonb not null,
      metal text not null,
      qty integer not null,
      metal_rial bigint not null,
      making_fee_rial bigint not null,
      vat_rial bigint not null,
      paid_milligrams bigint not null,
      paid_cost_rial bigint not null,
      primary key (order_id, product_id)
    );`,
  '0121_product_keys': [
    'alter table products add sku_key text',
    fillKeys('products', 'sku', 'sku_key', codeKey),
    'alter table products alter sku_key set not null; create index on products (sku_key);',
  ],
};

/** Metal that customers have paid for goods not yet shipped. It is still owed to them. */
export const undeliveredMetal = sql`select user_id, metal, paid_milligrams as milligrams from store_items join store_orders on id = order_id where state in ('paid', 'packed')`;

export const books: BooksRules = {
  checks: [
    booksCheck(
      sql<Difference & { metal: Metal }>`select metal, sum(milligrams) as amount
        from (select metal, milligrams from (${undeliveredMetal}) paid union all select asset, -balance from account_totals where account = 'undelivered') sides
        group by metal having sum(milligrams) <> 0`,
      ({ metal, amount }) => ({
        en: `Unshipped orders differ from undelivered ${metal} by ${amount} mg`,
        fa: `جمع سفارش‌های ارسال‌نشدهٔ فروشگاه با حساب آن‌ها ${persianAmount(amount, metal)} مغایرت دارد`,
      }),
    ),
  ],
};

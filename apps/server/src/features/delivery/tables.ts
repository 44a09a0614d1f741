import type { Metal, Milligrams, Rial } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import type { BooksRules } from '../../ledger/index.ts';
import type { Timeline } from '../../platform/api/fields.ts';
import type { Migrations } from '../../platform/database/tables.ts';
import type { Address } from '../addresses/index.ts';

export const deliveryStates = ['requested', 'preparing', 'shipped', 'delivered', 'cancelled'] as const;

export interface Delivery {
  id: string;
  user_id: string;
  metal: Metal;
  /** What was asked for; from shipment on, what was packed. */
  milligrams: Milligrams;
  fee_rial: Rial;
  address: Address;
  state: (typeof deliveryStates)[number];
  /** Shown to the customer alone. */
  handover_code: string;
  serials: string | null;
  shipment_code: string | null;
  timeline: Timeline;
  created_at: Date;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    deliveries: Delivery;
  }
}

export const migrations: Migrations = {
  '0130_delivery': `
    create table deliveries (
      id uuid primary key,
      user_id uuid not null references wallets,
      metal text not null,
      milligrams bigint not null check (milligrams > 0),
      fee_rial bigint not null,
      address jsonb not null,
      state text not null,
      handover_code text not null,
      serials text,
      shipment_code text,
      timeline jsonb not null,
      created_at timestamptz not null
    );
    create index on deliveries (user_id, id);
    create index on deliveries (state, id);`,
};

export const books: BooksRules = {
  locks: sql`select user_id, asset, amount from deliveries, lateral (values (metal, milligrams), ('rial', fee_rial)) held (asset, amount) where state in ('requested', 'preparing')`,
};

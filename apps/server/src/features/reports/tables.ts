import type { Day } from '@goldsilver/domain/calendar';
import type { Rial } from '@goldsilver/domain/money';
import { referenceKey } from '@goldsilver/domain/typing';
import { fillKeys } from '../../platform/database/fill-keys.ts';
import type { Migrations } from '../../platform/database/tables.ts';

export const bankMovementKinds = ['gateway_settlement', 'capital_in', 'capital_out', 'expense', 'vat_paid'] as const;

declare module '../../platform/database/tables.ts' {
  interface Tables {
    bank_movements: {
      id: string;
      kind: (typeof bankMovementKinds)[number];
      amount_rial: Rial;
      day: Day;
      reference: string;
      reference_key: string;
    };
    books_checks: { day: Day; ok: boolean };
    daily_trading: { day: Day; volume_rial: Rial; commission_rial: Rial; counted_until: Date };
  }
}

export const migrations: Migrations = {
  '0170_reports': `
    create table bank_movements (id uuid primary key, kind text not null, amount_rial bigint not null, day date not null, reference text not null);
    create index on bank_movements (day);
    create unique index one_movement_for_each_reference on bank_movements (kind, reference);

    create table books_checks (day date primary key, ok boolean not null);
    create table daily_trading (day date primary key, volume_rial bigint not null, commission_rial bigint not null, counted_until timestamptz not null);`,
  '0171_bank_reference_keys': [
    'alter table bank_movements add reference_key text',
    fillKeys('bank_movements', 'reference', 'reference_key', referenceKey),
    'alter table bank_movements alter reference_key set not null; create index on bank_movements (reference_key);',
  ],
  // For the console's filters, where one value can be rare among a million rows. A market order is in none of these.
  '0232_rare_filters': `
    create index newest_open_gold on orders (id) where status in ('open', 'partial') and metal = 'gold';
    create index newest_open_silver on orders (id) where status in ('open', 'partial') and metal = 'silver';
    create index newest_open_buys on orders (id) where status in ('open', 'partial') and side = 'buy';
    create index newest_open_sells on orders (id) where status in ('open', 'partial') and side = 'sell';
    create index on deposits (gateway, id);
    create index on deposits (problem, id) where problem is not null;`,
};

import type { Migrations } from '../../platform/database/tables.ts';
import type { Address } from './address.ts';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    addresses: { id: string; user_id: string; address: Address; used_at: Date };
  }
}

export const migrations: Migrations = {
  '0115_addresses': `
      create table addresses (id uuid primary key, user_id uuid not null references wallets, address jsonb not null, used_at timestamptz not null);
      create index on addresses (user_id, used_at);`,
};

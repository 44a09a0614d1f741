import type { Metal, Milligrams, Rial } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import type { BooksRules } from '../../ledger/index.ts';
import type { Migrations } from '../../platform/database/tables.ts';

export interface Movement {
  id: string;
  metal: Metal;
  /** At the held fineness; negative when metal leaves. */
  milligrams: Milligrams;
  weight_milligrams: Milligrams;
  purity: number;
  serial: string | null;
  receipt: string;
  cost_rial: Rial;
  at: Date;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    vault_movements: Movement;
  }
}

export const migrations: Migrations = {
  '0080_vault': `
    create table vault_movements (
      id uuid primary key,
      metal text not null,
      milligrams bigint not null,
      weight_milligrams bigint not null,
      purity integer not null,
      serial text,
      receipt text not null,
      cost_rial bigint not null,
      at timestamptz not null
    );
    create index on vault_movements (serial);
    create trigger append_only before update or delete or truncate on vault_movements execute function refuse_change();`,
};

export const books: BooksRules = {
  checks: [
    sql`select format('The vault''s %s movements differ from its account by %s mg', metal, sum(milligrams)) as problem
        from (select metal, milligrams from vault_movements union all select asset, balance from account_totals where account = 'vault') sides
        group by metal having sum(milligrams) <> 0`,
  ],
};

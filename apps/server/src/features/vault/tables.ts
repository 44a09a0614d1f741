import type { Metal, Milligrams, Rial } from '@goldsilver/domain/money';
import { codeKey } from '@goldsilver/domain/typing';
import { sql } from 'kysely';
import { type BooksRules, booksCheck, type Difference, persianAmount } from '../../ledger/index.ts';
import { fillKeys } from '../../platform/database/fill-keys.ts';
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
    vault_movements: Movement & { serial_key: string | null };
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
  '0081_serial_keys': [
    'alter table vault_movements add serial_key text, disable trigger append_only',
    fillKeys('vault_movements', 'serial', 'serial_key', codeKey),
    `alter table vault_movements enable trigger append_only;
    create index on vault_movements (serial_key) where serial_key is not null;`,
  ],
};

export const books: BooksRules = {
  checks: [
    booksCheck(
      sql<Difference & { metal: Metal }>`select metal, sum(milligrams) as amount
        from (select metal, milligrams from vault_movements union all select asset, balance from account_totals where account = 'vault') sides
        group by metal having sum(milligrams) <> 0`,
      ({ metal, amount }) => ({
        en: `The vault's ${metal} movements differ from its account by ${amount} mg`,
        fa: `گردش خزانه با حساب آن ${persianAmount(amount, metal)} مغایرت دارد`,
      }),
    ),
  ],
};

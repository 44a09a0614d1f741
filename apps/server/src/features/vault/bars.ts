import type { Text } from '@goldsilver/domain/format';
import { codeKey } from '@goldsilver/domain/typing';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';

function barsWhere(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`select * from (select distinct on (serial) * from vault_movements where ${condition} order by serial, id desc) latest where milligrams > 0`;
}

/** The numbered bars that are in the vault now. */
export const barsInVault = barsWhere(sql`serial is not null`);

/** Serial numbers of bars in the vault as they were recorded, by their `codeKey`. */
export type Serials = Map<string, string>;

/** Those of `typed` that are in the vault. */
export async function loadSerials(db: Db, typed: string[]): Promise<Serials> {
  const bars = barsWhere(sql`serial_key = any(${typed.map(codeKey)}::text[])`);
  const { rows } = await sql<{ serial: string }>`select serial from (${bars}) bars`.execute(db);
  return new Map(rows.map(({ serial }) => [codeKey(serial), serial]));
}

/** The vault's bars in a typed list. A space separates two serials, unless a bar has it in its own. */
export async function findBarsNamedIn(db: Db, list: string): Promise<string[]> {
  const parts = list.split(/[,،;؛\n]/).map((whole) => ({ whole, words: whole.split(/\s+/) }));
  const inVault = await loadSerials(
    db,
    parts.flatMap(({ whole, words }) => [whole, ...words]),
  );
  const find = (serial: string): string | undefined => inVault.get(codeKey(serial));
  return parts.flatMap(({ whole, words }) => find(whole) ?? words.flatMap((word) => find(word) ?? []));
}

export function alreadyInVault(serial: string): Text {
  return { en: `Bar ${serial} is already in the vault.`, fa: `شمش ${serial} هم‌اکنون در خزانه است.` };
}

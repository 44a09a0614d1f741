import type { Text } from '@goldsilver/domain/format';
import { toLatinDigits } from '@goldsilver/domain/typing';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';

/** The numbered bars that are in the vault now. */
export const barsInVault = sql`select * from (select distinct on (serial) * from vault_movements where serial is not null order by serial, id desc) latest where milligrams > 0`;

/** The same however a serial number's digits, letter case and spaces are typed. */
export function serialKey(serial: string): string {
  return toLatinDigits(serial).replace(/\s/g, '').toUpperCase();
}

/** The serial number of each bar in the vault as it was recorded, by its `serialKey`. */
export type Serials = Map<string, string>;

export async function loadSerials(db: Db): Promise<Serials> {
  const { rows } = await sql<{ serial: string }>`select serial from (${barsInVault}) bars`.execute(db);
  return new Map(rows.map(({ serial }) => [serialKey(serial), serial]));
}

/** The vault's bars in a typed list. A space separates two serials, unless a bar has it in its own. */
export function barsNamedIn(list: string, inVault: Serials): string[] {
  const find = (serial: string): string | undefined => inVault.get(serialKey(serial));
  return list.split(/[,،;؛\n]/).flatMap((part) => find(part) ?? part.split(/\s+/).flatMap((word) => find(word) ?? []));
}

export function alreadyInVault(serial: string): Text {
  return { en: `Bar ${serial} is already in the vault.`, fa: `شمش ${serial} هم‌اکنون در خزانه است.` };
}

import { type Metal, type Milligrams, smaller, sum, toGrams } from '@goldsilver/domain/money';
import type { Statement } from '@goldsilver/domain/reserves';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { barsInVault } from '../vault/index.ts';

interface Lot {
  serial: string | null;
  milligrams: Milligrams;
  receipt: string;
}

/**
 * Numbered bars one by one, then the receipts of metal that came in without a number. Such metal leaves oldest first,
 * so the newest receipts are listed, for as much as is still held.
 */
export async function listBars(db: Db, metal: Metal, held: Milligrams): Promise<Statement['items'][number]['bars']> {
  const { rows: lots } =
    await sql<Lot>`select serial, milligrams, receipt from (${barsInVault}) bars where metal = ${metal}`.execute(db);
  const { rows: unnumbered } =
    await sql<Lot>`select null as serial, sum(milligrams)::int8 as milligrams, receipt from vault_movements
    where metal = ${metal} and serial is null and milligrams > 0 group by receipt order by max(at) desc, receipt`.execute(
      db,
    );
  let unlisted = held - sum(lots.map(({ milligrams }) => milligrams));
  for (const lot of unnumbered) {
    if (unlisted > 0n) lots.push({ ...lot, milligrams: smaller(lot.milligrams, unlisted) });
    unlisted -= lot.milligrams;
  }
  return lots.map(({ serial, milligrams, receipt }) => ({ serial, receipt, grams: toGrams(milligrams) }));
}

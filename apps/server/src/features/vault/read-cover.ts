import { type Metal, type Milligrams, metals } from '@goldsilver/domain/money';
import { readTotals } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';

export interface Cover {
  metal: Metal;
  held: Milligrams;
  /** To customers, locked and undelivered included. */
  owed: Milligrams;
  free: Milligrams;
}

export async function readCover(db: Db): Promise<Cover[]> {
  const total = await readTotals(db);
  return metals.map((metal) => ({
    metal,
    held: -total('vault', metal),
    owed: total('holding', metal) + total('undelivered', metal),
    free: total('free_metal', metal),
  }));
}

import { addDays, type Day, startOfDay } from '@goldsilver/domain/calendar';
import { sql } from 'kysely';
import type { EntryKind } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';
import { tooLarge } from '../../platform/refusal.ts';

const MAX_ENTRIES = 20_000;

export type Amounts = Record<'rial' | 'gold' | 'silver', bigint>;

export interface Statement {
  opening: Amounts;
  entries: (Amounts & { id: string; at: Date; kind: EntryKind })[];
  closing: Amounts;
}

export const sumsByAsset = sql.join(
  ['rial', 'gold', 'silver'].map(
    (asset) => sql`coalesce(sum(amount) filter (where asset = ${sql.lit(asset)}), 0)::int8 as ${sql.ref(asset)}`,
  ),
);

/** Straight from the postings, so that it cannot disagree with the ledger. */
export async function readStatement(db: Db, userId: string, from: Day, to: Day): Promise<Statement> {
  const own = sql`postings where user_id = ${userId} and account <> 'debt'`;
  const [first, next] = [firstIdAt(startOfDay(from)), firstIdAt(startOfDay(addDays(to, 1)))];
  const [opening = { rial: 0n, gold: 0n, silver: 0n }] = (
    await sql<Amounts>`select ${sumsByAsset} from ${own} and entry_id < ${first}`.execute(db)
  ).rows;
  const { rows: entries } = await sql<
    Statement['entries'][number]
  >`select entry_id as id, min(at) as at, min(kind) as kind, ${sumsByAsset}
    from ${own} and entry_id >= ${first} and entry_id < ${next} group by entry_id order by entry_id limit ${MAX_ENTRIES + 1}`.execute(
    db,
  );
  if (entries.length > MAX_ENTRIES)
    throw tooLarge(
      {
        en: 'A statement holds 20,000 entries at most. Choose a shorter period.',
        fa: 'هر صورت‌حساب حداکثر ۲۰٬۰۰۰ ردیف دارد. بازهٔ کوتاه‌تری انتخاب کنید.',
      },
      { maxEntries: MAX_ENTRIES },
    );
  const closing = entries.reduce(
    (total, { rial, gold, silver }) => ({
      rial: total.rial + rial,
      gold: total.gold + gold,
      silver: total.silver + silver,
    }),
    opening,
  );
  return { opening, entries, closing };
}

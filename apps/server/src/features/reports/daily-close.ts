import { addDays, type Day, startOfDay } from '@goldsilver/domain/calendar';
import type { Text } from '@goldsilver/domain/format';
import { type RawBuilder, sql } from 'kysely';
import type { Asset } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';

export interface CloseLine {
  label: Text;
  asset: Asset;
  ledger: bigint;
  outside: bigint;
}

/** Sets a day of the ledger against the gateways' settlements, the bank's Paya results and the vault's own record. */
export async function closeDay(db: Db, day: Day): Promise<CloseLine[]> {
  const [start, end] = [startOfDay(day), startOfDay(addDays(day, 1))];
  const within = (id: string): RawBuilder<unknown> =>
    sql`${sql.ref(id)} >= ${firstIdAt(start)} and ${sql.ref(id)} < ${firstIdAt(end)}`;
  const posted = (account: string, asset: Asset, kind?: string): RawBuilder<unknown> =>
    sql`select amount from postings where account = ${account} and asset = ${asset} and ${kind ? sql`kind = ${kind}` : true} and ${within('entry_id')}`;
  const moved = (metal: Asset): RawBuilder<unknown> =>
    sql`select milligrams from vault_movements where metal = ${metal} and ${within('id')}`;

  async function compare(
    label: Text,
    asset: Asset,
    sign: bigint,
    ledger: RawBuilder<unknown>,
    outside: RawBuilder<unknown>,
  ): Promise<CloseLine> {
    const total = (rows: RawBuilder<unknown>): RawBuilder<unknown> =>
      sql`(select coalesce(sum(amount), 0)::int8 from (${rows}) part (amount))`;
    const [row] = (
      await sql<{
        ledger: bigint;
        outside: bigint;
      }>`select ${total(ledger)} as ledger, ${total(outside)} as outside`.execute(db)
    ).rows;
    return { label, asset, ledger: sign * (row?.ledger ?? 0n), outside: row?.outside ?? 0n };
  }

  return Promise.all([
    compare(
      { en: "Deposits credited, against the gateways' settlements", fa: 'واریزها در برابر تسویهٔ درگاه‌ها' },
      'rial',
      -1n,
      posted('gateway', 'rial', 'deposit'),
      sql`select amount_rial from bank_movements where kind = 'gateway_settlement' and day = ${day}`,
    ),
    compare(
      { en: "Withdrawals debited, against the bank's results", fa: 'برداشت‌ها در برابر نتیجهٔ بانک' },
      'rial',
      1n,
      posted('paya', 'rial', 'withdrawal'),
      // A batch that was opened just before midnight can debit rows just after it.
      sql`select amount_rial from withdrawals where state <> 'sentToPaya' and sent_at >= ${start} and sent_at < ${end}
        and batch_id in (select id from paya_batches where id >= ${firstIdAt(startOfDay(addDays(day, -1)))} and id < ${firstIdAt(end)})`,
    ),
    compare(
      { en: "Gold in and out, against the vault's record", fa: 'گردش طلا در برابر دفتر خزانه' },
      'gold',
      -1n,
      posted('vault', 'gold'),
      moved('gold'),
    ),
    compare(
      { en: "Silver in and out, against the vault's record", fa: 'گردش نقره در برابر دفتر خزانه' },
      'silver',
      -1n,
      posted('vault', 'silver'),
      moved('silver'),
    ),
  ]);
}

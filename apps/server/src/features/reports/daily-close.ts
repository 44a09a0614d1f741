import { addDays, type Day, startOfDay } from '@goldsilver/domain/calendar';
import { formatDigits, type Text } from '@goldsilver/domain/format';
import { type Metal, sum } from '@goldsilver/domain/money';
import { type RawBuilder, sql } from 'kysely';
import type { Asset } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';
import { gatewayNames } from '../deposits/index.ts';

/** A side is null where the part has none: a settlement is the outside's word alone. */
export interface ClosePart {
  label: Text;
  ledger: bigint | null;
  outside: bigint | null;
  batchId?: string;
}

interface CloseLine extends ClosePart {
  asset: Asset;
  parts: ClosePart[];
}

const endOf = (day: Day): Date => startOfDay(addDays(day, 1));

function madeOn(day: Day, id: string): RawBuilder<unknown> {
  return sql`${sql.ref(id)} >= ${firstIdAt(startOfDay(day))} and ${sql.ref(id)} < ${firstIdAt(endOf(day))}`;
}

async function total(db: Db, amounts: RawBuilder<unknown>): Promise<bigint> {
  const { rows } = await sql<{ total: bigint | null }>`
    select sum(amount)::int8 as total from (${amounts}) part (amount)`.execute(db);
  return rows[0]?.total ?? 0n;
}

function posted(db: Db, day: Day, account: string, asset: Asset, kind?: string): Promise<bigint> {
  return total(
    db,
    sql`select amount from postings
      where account = ${account} and asset = ${asset} and ${kind ? sql`kind = ${kind}` : true} and ${madeOn(day, 'entry_id')}`,
  );
}

async function closeDeposits(db: Db, day: Day): Promise<CloseLine> {
  const [due, credited, settlements] = await Promise.all([
    posted(db, day, 'gateway', 'rial', 'deposit'),
    sql<{ gateway: string; rial: bigint }>`select gateway, sum(amount_rial)::int8 as rial from deposits
      where settled_at >= ${startOfDay(day)} and settled_at < ${endOf(day)} group by 1 order by 1`.execute(db),
    db
      .selectFrom('bank_movements')
      .selectAll()
      .where('kind', '=', 'gateway_settlement')
      .where('day', '=', day)
      .orderBy('id')
      .execute(),
  ]);
  return {
    label: { en: "Deposits credited, against the gateways' settlements", fa: 'واریزها در برابر تسویهٔ درگاه‌ها' },
    asset: 'rial',
    ledger: -due,
    outside: sum(settlements.map(({ amount_rial }) => amount_rial)),
    parts: [
      ...credited.rows.map(({ gateway, rial }) => ({
        label: gatewayNames[gateway] ?? { en: gateway, fa: gateway },
        ledger: rial,
        outside: null,
      })),
      ...settlements.map(({ reference, amount_rial }) => ({
        label: { en: `Settlement ${reference}`, fa: `تسویه با سند ${reference}` },
        ledger: null,
        outside: amount_rial,
      })),
    ],
  };
}

async function closePaya(db: Db, day: Day): Promise<CloseLine> {
  const [ledger, batches] = await Promise.all([
    posted(db, day, 'paya', 'rial', 'withdrawal'),
    // A batch that was opened just before midnight can debit rows just after it.
    sql<{ batchId: string; serial: number; ledger: bigint; outside: bigint }>`
      select batch.id as "batchId", serial, sent.* from paya_batches batch, lateral (
        select sum(amount_rial)::int8 as ledger, coalesce(sum(amount_rial) filter (where state <> 'sentToPaya'), 0)::int8 as outside
        from withdrawals where batch_id = batch.id and sent_at >= ${startOfDay(day)} and sent_at < ${endOf(day)}) sent
      where batch.id >= ${firstIdAt(startOfDay(addDays(day, -1)))} and batch.id < ${firstIdAt(endOf(day))} and ledger is not null
      order by batch.id`.execute(db),
  ]);
  return {
    label: { en: "Withdrawals debited, against the bank's results", fa: 'برداشت‌ها در برابر نتیجهٔ بانک' },
    asset: 'rial',
    ledger,
    outside: sum(batches.rows.map(({ outside }) => outside)),
    parts: batches.rows.map(({ serial, ...batch }) => ({
      ...batch,
      label: { en: `Batch ${serial}`, fa: `دستهٔ ${formatDigits(serial, 'fa')}` },
    })),
  };
}

async function closeVault(db: Db, day: Day, metal: Metal, label: Text): Promise<CloseLine> {
  const [held, outside] = await Promise.all([
    posted(db, day, 'vault', metal),
    total(db, sql`select milligrams from vault_movements where metal = ${metal} and ${madeOn(day, 'id')}`),
  ]);
  return { label, asset: metal, ledger: -held, outside, parts: [] };
}

/** Sets a day of the ledger against the gateways' settlements, the bank's Paya results and the vault's own record. */
export function closeDay(db: Db, day: Day): Promise<CloseLine[]> {
  return Promise.all([
    closeDeposits(db, day),
    closePaya(db, day),
    closeVault(db, day, 'gold', {
      en: "Gold in and out, against the vault's record",
      fa: 'گردش طلا در برابر دفتر خزانه',
    }),
    closeVault(db, day, 'silver', {
      en: "Silver in and out, against the vault's record",
      fa: 'گردش نقره در برابر دفتر خزانه',
    }),
  ]);
}

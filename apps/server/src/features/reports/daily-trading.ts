import { addDays, type Day, tehranDay } from '@goldsilver/domain/calendar';
import type { Rial } from '@goldsilver/domain/money';
import { type RawBuilder, sql } from 'kysely';
import { LONGEST_COMMIT_MS } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { tehranDayOf } from '../../platform/database/tehran-day.ts';
import { firstIdAt } from '../../platform/ids.ts';
import type { Job } from '../../platform/jobs.ts';
import type { Services } from '../feature.ts';

const DAYS_SHOWN = 30;

async function countedUntil(db: Db): Promise<Date> {
  return (
    (await db.selectFrom('daily_trading').select('counted_until').orderBy('day', 'desc').limit(1).executeTakeFirst())
      ?.counted_until ?? new Date(0)
  );
}

function tradesByDay(from: Date, until: Date): RawBuilder<unknown> {
  return sql`select ${tehranDayOf('executed_at')} as day, sum(total_rial) as volume_rial, sum(commission_rial) as commission_rial
    from trades where id >= ${firstIdAt(from)} and id < ${firstIdAt(until)} group by 1`;
}

/** Adds up trades behind the trading path, so that the Today page reads a row a day rather than every trade. */
export const rollUpTrading: Job<Services> = {
  name: 'reports.rollUpTrading',
  everySeconds: 60,
  async run({ db, clock }) {
    await db.transaction().execute(async (trx) => {
      // Two runs that read the same starting point would add the same trades twice.
      await sql`lock table daily_trading in exclusive mode`.execute(trx);
      const [from, until] = [await countedUntil(trx), new Date(clock.now().getTime() - LONGEST_COMMIT_MS)];
      await sql`insert into daily_trading select *, ${until} from (${tradesByDay(from, until)}) fresh
      on conflict (day) do update set volume_rial = daily_trading.volume_rial + excluded.volume_rial,
        commission_rial = daily_trading.commission_rial + excluded.commission_rial, counted_until = excluded.counted_until`.execute(
        trx,
      );
    });
  },
};

export async function readDailyTrading(
  db: Db,
  now: Date,
): Promise<{ day: Day; volumeRial: string; commissionRial: string }[]> {
  const days = Array.from({ length: DAYS_SHOWN }, (_, index) => addDays(tehranDay(now), index + 1 - DAYS_SHOWN));
  const rows = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const tail = tradesByDay(await countedUntil(trx), new Date(now.getTime() + 1));
      return (
        await sql<{
          day: Day;
          volume: Rial;
          commission: Rial;
        }>`select day, sum(volume_rial)::int8 as volume, sum(commission_rial)::int8 as commission
      from (select day, volume_rial, commission_rial from daily_trading where day >= ${days[0]} union all ${tail}) parts group by day`.execute(
          trx,
        )
      ).rows;
    });
  return days.map((day) => {
    const row = rows.find((candidate) => candidate.day === day);
    return { day, volumeRial: String(row?.volume ?? 0), commissionRial: String(row?.commission ?? 0) };
  });
}

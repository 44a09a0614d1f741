import { addDays, type Day, daysBetween, tehranDay } from '@goldsilver/domain/calendar';
import { type Metal, metals, type Rial, sum, worth } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { tehranDayOf } from '../../platform/database/tehran-day.ts';
import { DAILY, loadMarket, readCandles } from '../prices/index.ts';
import { type Amounts, sumsByAsset } from './read-statement.ts';

const DAYS_SHOWN = 365;
/** Longer than any run of holidays, which have no candle. */
const LOOK_BACK_DAYS = 30;

/**
 * Net worth at the end of each day, against what was put in. Trades and facilities only change the form of savings;
 * anything else puts some in or takes some out, with metal at that day's price.
 */
export async function readValueHistory(
  db: Db,
  userId: string,
  now: Date,
): Promise<{ day: Day; valueRial: Rial; putInRial: Rial }[]> {
  const { rows } = await sql<Amounts & { day: Day; external: boolean }>`
    select ${tehranDayOf('at')} as day, kind not in ('buy', 'sell', 'facility', 'instalment') as external, ${sumsByAsset}
    from postings where user_id = ${userId} group by 1, 2 order by 1`.execute(db);
  const [first] = rows;
  if (!first) return [];
  const [market, changes] = [await loadMarket(db), Map.groupBy(rows, ({ day }) => day)];
  const closes = async (metal: Metal): Promise<Map<Day, bigint>> =>
    new Map(
      (
        await readCandles(
          db,
          metal,
          { days: daysBetween(first.day, tehranDay(now)) + LOOK_BACK_DAYS, minutes: DAILY },
          now,
        )
      ).map(({ t, close }) => [tehranDay(t), close]),
    );
  const history = { gold: await closes('gold'), silver: await closes('silver') };
  const opening = (metal: Metal): bigint =>
    [...history[metal]].findLast(([day]) => day <= first.day)?.[1] ?? market[metal]?.sell ?? 0n;

  const price = { gold: opening('gold'), silver: opening('silver') };
  const priced = (amounts: Amounts): Rial =>
    amounts.rial + sum(metals.map((metal) => worth(amounts[metal], price[metal])));
  const held = { rial: 0n, gold: 0n, silver: 0n };
  const points = [];
  let putInRial = 0n;
  for (let day = first.day; day <= tehranDay(now); day = addDays(day, 1)) {
    for (const metal of metals) price[metal] = history[metal].get(day) ?? price[metal];
    for (const change of changes.get(day) ?? []) {
      for (const asset of ['rial', ...metals] as const) held[asset] += change[asset];
      if (change.external) putInRial += priced(change);
    }
    points.push({ day, valueRial: priced(held), putInRial });
  }
  return points.slice(-DAYS_SHOWN);
}

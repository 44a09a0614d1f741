import { DAY_MS, MINUTE_MS, TEHRAN_OFFSET_MS } from '@goldsilver/domain/calendar';
import { larger, type Metal, type PricePerGram, smaller } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import type { Candle } from './tables.ts';

export const DAILY = 1_440;
const FINEST = 5;

/** No range has more than about 370 candles. */
export const ranges = {
  '1D': { days: 1, minutes: FINEST },
  '1W': { days: 7, minutes: 30 },
  '1M': { days: 30, minutes: 120 },
  '1Y': { days: 365, minutes: DAILY },
};

export type StoredCandle = Candle & { metal: Metal; minutes: number };

function bucketStart(at: Date, minutes: number): Date {
  return new Date(at.getTime() - ((at.getTime() + TEHRAN_OFFSET_MS) % (minutes * MINUTE_MS)));
}

/** `extend` grows a candle that exists, and `replace` overwrites it. */
export async function storeCandles(db: Db, candles: StoredCandle[], onExisting: 'extend' | 'replace'): Promise<void> {
  const all = (key: keyof StoredCandle): unknown[] => candles.map((candle) => candle[key]);
  const update =
    onExisting === 'extend'
      ? sql`high = greatest(candles.high, excluded.high), low = least(candles.low, excluded.low)`
      : sql`open = excluded.open, high = excluded.high, low = excluded.low`;
  await sql`insert into candles (metal, minutes, t, open, high, low, close)
    select * from unnest(${all('metal')}::text[], ${all('minutes')}::int[], ${all('t')}::timestamptz[],
      ${all('open')}::int8[], ${all('high')}::int8[], ${all('low')}::int8[], ${all('close')}::int8[])
    on conflict (metal, minutes, t) do update set close = excluded.close, ${update}`.execute(db);
}

/** Rolls prices, oldest first, into a candle of each length. */
export function rollUp(metal: Metal, ticks: { at: Date; sell: PricePerGram }[]): StoredCandle[] {
  return Object.values(ranges).flatMap(({ minutes }) => {
    const candles: StoredCandle[] = [];
    for (const { at, sell } of ticks) {
      const t = bucketStart(at, minutes);
      const last = candles.at(-1);
      if (last?.t.getTime() !== t.getTime())
        candles.push({ metal, minutes, t, open: sell, high: sell, low: sell, close: sell });
      else
        Object.assign(last, {
          close: sell,
          high: larger(sell, last.high),
          low: smaller(sell, last.low),
        });
    }
    return candles;
  });
}

/** Imported history is daily, so daily candles fill whatever part of a range lies before the first finer one. */
export async function readCandles(
  db: Db,
  metal: Metal,
  { days, minutes }: { days: number; minutes: number },
  now: Date,
): Promise<Candle[]> {
  const read = (length: number, before: Date): Promise<Candle[]> =>
    db
      .selectFrom('candles')
      .select(['t', 'open', 'high', 'low', 'close'])
      .where('metal', '=', metal)
      .where('minutes', '=', length)
      .where('t', '>=', bucketStart(new Date(now.getTime() - days * DAY_MS), length))
      .where('t', '<', before)
      .orderBy('t')
      .execute();
  const soon = new Date(now.getTime() + 1);
  const fine = await read(minutes, soon);
  if (minutes === DAILY) return fine;
  return [...(await read(DAILY, fine[0] ? bucketStart(fine[0].t, DAILY) : soon)), ...fine];
}

/** The `sell` price that stood at `instant`, to the nearest candle. */
export async function sellPriceAt(
  db: Db,
  metal: Metal,
  instant: Date,
  lengths: number[] = [FINEST, DAILY],
): Promise<PricePerGram | undefined> {
  // Today's daily candle closes at the present price, so a daily one counts only when no finer one began on its day.
  const { rows } = await sql<{ close: PricePerGram }>`
    select close from unnest(${lengths}::int[]) length, lateral (
      select t, close from candles candle where metal = ${metal} and minutes = length and t <= ${instant}
        and (length = ${FINEST} or not exists (
          select from candles where metal = ${metal} and minutes = ${FINEST} and t >= candle.t and t < candle.t + interval '24 hours'))
      order by t desc limit 1
    ) latest order by t desc limit 1`.execute(db);
  return rows[0]?.close;
}

export function liveSellPriceAt(db: Db, metal: Metal, instant: Date): Promise<PricePerGram | undefined> {
  return sellPriceAt(db, metal, instant, [FINEST]);
}

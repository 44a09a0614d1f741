import { isOpenAt } from '@goldsilver/domain/calendar';
import { formatDigits, metalName, type Text } from '@goldsilver/domain/format';
import type { Metal, PricePerGram, Side } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import type { Moment } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { type Refusal, refuse } from '../../platform/refusal.ts';
import { staleAfterSeconds, tradingCloses, tradingOpens } from './settings.ts';
import type { HaltScope, Price } from './tables.ts';

export interface MarketPrice extends Price {
  closed_since: Date | null;
  /** A large move awaits an operator. */
  held: boolean;
  halts: Partial<Record<HaltScope, Text>> | null;
}

/** The latest price of each metal, whatever its age. */
export type Market = Partial<Record<Metal, MarketPrice>>;

const readMarket = sql<MarketPrice>`
  select metal, buy, sell, at, closed_since,
    exists (select from held_prices where held_prices.metal = prices.metal and state = 'held') as held,
    (select json_object_agg(scope, notice) from halts where scope between 'gold' and 'silver.sell') as halts
  from prices where metal in ('gold', 'silver')`;

/** A command loads this in its own transaction, so that it never trades on a process's copy. */
export async function loadMarket(db: Db): Promise<Market> {
  const { rows } = await readMarket.execute(db);
  return Object.fromEntries(rows.map((row) => [row.metal, row]));
}

export function isStale({ at }: Price, { now, settings }: Moment): boolean {
  return now.getTime() - at.getTime() > settings.get(staleAfterSeconds) * 1_000;
}

/** Why this side of this metal is not trading, as customers are told. */
export function haltNotice(
  { metal, held, halts }: MarketPrice,
  side: Side,
  { now, settings }: Moment,
): Text | undefined {
  if (held) {
    return {
      en: `The ${metal} price moved sharply. Trading resumes once we have checked it.`,
      fa: `قیمت ${metalName(metal, 'fa')} جهش داشته است. معامله پس از بررسی ما از سر گرفته می‌شود.`,
    };
  }
  const hours = { opens: settings.get(tradingOpens), closes: settings.get(tradingCloses) };
  const allDay = hours.opens === '00:00' && hours.closes === '24:00';
  if (!allDay && !isOpenAt(hours, now))
    return {
      en: `Trading opens at ${hours.opens}, Tehran time.`,
      fa: `معاملات از ساعت ${formatDigits(hours.opens, 'fa')} آغاز می‌شود.`,
    };
  return halts?.[metal] ?? halts?.[`${metal}.${side}`];
}

/** The price to trade at now, or why there is none. All that is priced goes through here. */
export function tradablePrice(market: Market, metal: Metal, side: Side, moment: Moment): PricePerGram | Refusal {
  const price = market[metal];
  const notice = price && haltNotice(price, side, moment);
  if (notice) return refuse(422, 'trading_halted', notice, { metal });
  if (price && !isStale(price, moment)) return price[side];
  const en = `The ${metal} price is out of date, so nothing was traded. Try again in a moment.`;
  const fa = `قیمت ${metalName(metal, 'fa')} به‌روز نیست و معامله‌ای انجام نشد. لحظاتی بعد دوباره تلاش کنید.`;
  return refuse(422, 'stale_price', { en, fa }, { metal, at: price?.at.toISOString() ?? null });
}

/** The refusal for a service that an operator has halted, in the words of its public notice. */
export async function loadServiceHalt(db: Db, scope: HaltScope): Promise<Refusal | undefined> {
  const halt = await db.selectFrom('halts').select('notice').where('scope', '=', scope).executeTakeFirst();
  return halt && refuse(422, 'trading_halted', halt.notice, { scope });
}

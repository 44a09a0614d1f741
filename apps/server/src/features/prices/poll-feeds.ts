import { addDays, isOpenAt, MINUTE_MS, tehranDay, tehranTime } from '@goldsilver/domain/calendar';
import type { Text } from '@goldsilver/domain/format';
import {
  divideRounded,
  type Metal,
  MILLION,
  metals,
  type Ppm,
  type PricePerGram,
  type Quote,
} from '@goldsilver/domain/money';
import type { Job } from '../../platform/jobs.ts';
import { loadWorkingDays } from '../calendar/index.ts';
import type { Services } from '../feature.ts';
import { describeProblem, frozenPrice, noKey, noSymbol } from './feed-problems.ts';
import { loadMarket } from './market.ts';
import { offerPrice } from './publish-price.ts';
import * as rules from './settings.ts';

/** The longest run of holidays, with room to spare. */
const LOOK_BACK_DAYS = 14;

export const sourceOf = { gold: rules.goldSource, silver: rules.silverSource };
const symbolOf = { gold: rules.goldSymbol, silver: rules.silverSymbol };

function quoteAround(price: PricePerGram, spread: Ppm): Quote {
  const half = divideRounded(price * spread, 2n * MILLION);
  return { buy: price + half, sell: price - half };
}

/** When the source market last shut by its calendar; undefined while it is open. */
async function marketClosedSince({ db, clock, settings }: Services): Promise<Date | undefined> {
  const now = clock.now();
  const hours = { opens: settings.get(rules.marketOpens), closes: settings.get(rules.marketCloses) };
  const isWorkingDay = await loadWorkingDays(db, now);
  if (isWorkingDay(tehranDay(now)) && isOpenAt(hours, now)) return undefined;
  const days = Array.from({ length: LOOK_BACK_DAYS }, (_, back) => addDays(tehranDay(now), -back));
  return days
    .filter(isWorkingDay)
    .map((day) => tehranTime(day, hours.closes))
    .find((closing) => closing <= now);
}

/** The dealer's own quote, around the last price. One that had stopped well before the close is not brought back to life. */
async function quoteWhileClosed(services: Services, metal: Metal, closedSince: Date): Promise<void> {
  const last = (await loadMarket(services.db))[metal];
  if (!last || closedSince.getTime() - last.at.getTime() > services.settings.get(rules.frozenAfterMinutes) * MINUTE_MS)
    return;
  const quote = quoteAround((last.buy + last.sell) / 2n, services.settings.get(rules.closedSpread));
  await offerPrice(services, { metal, ...quote, closedSince });
}

async function readFeed(services: Services, metal: Metal, source: string): Promise<void> {
  const { db, clock, settings, providers } = services;
  const before = await db.selectFrom('feed_health').selectAll().where('metal', '=', metal).executeTakeFirst();
  const health = {
    metal,
    source_price: before?.source_price ?? null,
    changed_at: before?.changed_at ?? null,
  };
  let problem: Text | undefined;
  try {
    const feed = providers.priceFeeds.find(({ name }) => name === source);
    const symbol = settings.get(symbolOf[metal]) || (metal === 'gold' && feed?.goldSymbol);
    if (!feed || !symbol) throw feed ? noSymbol() : noKey(source);
    const { price, at } = await feed.read(symbol);
    if (price !== health.source_price || !health.changed_at)
      Object.assign(health, { source_price: price, changed_at: clock.now() });
    else if (clock.now().getTime() - health.changed_at.getTime() > settings.get(rules.frozenAfterMinutes) * MINUTE_MS)
      throw frozenPrice();
    const last = (await loadMarket(db))[metal];
    if (!last || at > last.at)
      await offerPrice(services, { metal, at, ...quoteAround(price, settings.get(rules.spread)) });
  } catch (error) {
    problem = describeProblem(error as Error);
  }
  const row = { ...health, problem: problem?.en ?? null, problem_fa: problem?.fa ?? null, checked_at: clock.now() };
  await db
    .insertInto('feed_health')
    .values(row)
    .onConflict((conflict) => conflict.column('metal').doUpdateSet(row))
    .execute();
}

/** A feed that fails or freezes publishes nothing, so its price goes stale and trading on it stops. */
export const pollFeeds: Job<Services> = {
  name: 'prices.pollFeeds',
  everySeconds: 10,
  async run(services) {
    const fed = metals.filter((metal) => services.settings.get(sourceOf[metal]) !== 'console');
    if (fed.length === 0) return;
    const closedSince = await marketClosedSince(services);
    const market = await loadMarket(services.db);
    for (const metal of fed) {
      const source = services.settings.get(sourceOf[metal]);
      const last = market[metal];
      // A price that was pushed or typed a moment ago is the dealer's word, and stands.
      const spoken = last && !last.closed_since && services.clock.now().getTime() - last.at.getTime() < MINUTE_MS / 2;
      if (closedSince && !spoken) await quoteWhileClosed(services, metal, closedSince);
      else if (!closedSince && source !== 'push') await readFeed(services, metal, source);
    }
  },
};

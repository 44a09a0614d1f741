import { type Metal, metals, type Side, size, type Terms } from './arithmetic.ts';
import { MINUTE_MS } from './calendar.ts';
import type { Price, World } from './world.ts';

export const STALE_AFTER_MS = MINUTE_MS;
/** The product finds "the price an hour ago" in candles, so the model allows for any price of the last two. */
const RECENT_MS = 120 * MINUTE_MS;

const movesOver = (percent: bigint, from: bigint, to: bigint): boolean => size(to - from) * 100n > from * percent;

export function priceRefusals({ quotes, now }: World, metal: Metal): Record<'stale_price' | 'trading_halted', boolean> {
  return { stale_price: now - quotes[metal].at > STALE_AFTER_MS, trading_halted: Boolean(quotes[metal].held) };
}

export const isTrading = (world: World, metal: Metal): boolean =>
  !Object.values(priceRefusals(world, metal)).includes(true);

export function marketTerms({ quotes, commissionPpm }: World, metal: Metal, side: Side): Terms {
  return { side, price: quotes[metal][side], commissionPpm };
}

/** What may rightly become of a price that is offered. */
export function fatesOf({ quotes, now }: World, metal: Metal, { buy, sell }: Price): string[] {
  const last = quotes[metal];
  if (last.held || movesOver(3n, last.buy, buy) || movesOver(3n, last.sell, sell)) return ['held'];
  const hasRun = last.earlier.some((old) => now - old.until < RECENT_MS && movesOver(10n, old.sell, sell));
  return hasRun ? ['published', 'held'] : ['published'];
}

export function publish({ quotes, now }: World, metal: Metal, price: Price): void {
  const { earlier, sell } = quotes[metal];
  quotes[metal] = {
    ...price,
    earlier: [...earlier.filter(({ until }) => now - until < RECENT_MS), { sell, until: now }],
  };
}

export function pricesView(world: World): object {
  return {
    items: metals.map((metal) => {
      const { buy, sell, at } = world.quotes[metal];
      const stale = priceRefusals(world, metal).stale_price;
      return { metal, buy: Number(buy), sell: Number(sell), at: new Date(at).toISOString(), stale };
    }),
  };
}

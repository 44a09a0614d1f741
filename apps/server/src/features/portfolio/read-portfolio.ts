import { averageCost, type Metal, metals, sum, toGrams, toPercent, worth } from '@goldsilver/domain/money';
import { z } from 'zod';
import { type Balances, type Holding, readManyBalances } from '../../ledger/index.ts';
import { wire } from '../../platform/api/fields.ts';
import type { Db } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/refusal.ts';
import { loadMarket, type Market } from '../prices/index.ts';

const holdingSchema = z.object({
  metal: wire.metal,
  grams: wire.grams,
  lockedGrams: wire.grams,
  valueRial: wire.rial,
  costRial: wire.rial,
  avgCostPerGram: wire.price.nullable(),
  profitRial: wire.rial,
  profitPercent: wire.percent.nullable(),
  realisedProfitRial: wire.rial,
  commissionRial: wire.rial,
  netProfitRial: wire.rial.meta({ description: 'Profit, realised and not, less all commission paid' }),
});

export const portfolioSchema = z
  .object({
    totalRial: wire.rial,
    debtRial: wire.rial,
    netWorthRial: wire.rial,
    wallet: z.object({ balanceRial: wire.rial, lockedRial: wire.rial }),
    holdings: z.array(holdingSchema),
  })
  .meta({ id: 'Portfolio' });

type Portfolio = z.infer<typeof portfolioSchema>;

/** Valued at the last `sell`, however old: a stale price blocks trading, not looking. Before any price, at cost. */
function holdingView(metal: Metal, holding: Holding, market: Market): z.infer<typeof holdingSchema> {
  const price = market[metal];
  const valueRial = price ? worth(holding.balance, price.sell) : holding.costRial;
  const profitRial = valueRial - holding.costRial;
  const average = averageCost(holding);
  return {
    metal,
    grams: toGrams(holding.balance),
    lockedGrams: toGrams(holding.locked),
    valueRial: String(valueRial),
    costRial: String(holding.costRial),
    avgCostPerGram: average === null ? null : Number(average),
    profitRial: String(profitRial),
    profitPercent: toPercent(profitRial, holding.costRial),
    realisedProfitRial: String(holding.realisedRial),
    commissionRial: String(holding.commissionRial),
    netProfitRial: String(profitRial + holding.realisedRial - holding.commissionRial),
  };
}

function portfolioView(balances: Balances, market: Market): Portfolio {
  const { balance, locked, debt } = balances.rial;
  const holdings = metals.map((metal) => holdingView(metal, balances[metal], market));
  const totalRial = balance + sum(holdings.map(({ valueRial }) => BigInt(valueRial)));
  return {
    totalRial: String(totalRial),
    debtRial: String(debt),
    netWorthRial: String(totalRial - debt),
    wallet: { balanceRial: String(balance), lockedRial: String(locked) },
    holdings,
  };
}

export async function readPortfolios(db: Db, userIds: readonly string[]): Promise<Map<string, Portfolio>> {
  const [found, market] = await Promise.all([readManyBalances(db, userIds), loadMarket(db)]);
  return new Map([...found].map(([userId, balances]) => [userId, portfolioView(balances, market)]));
}

export async function readPortfolio(db: Db, userId: string): Promise<Portfolio> {
  const [portfolio] = (await readPortfolios(db, [userId])).values();
  if (!portfolio) throw notFound();
  return portfolio;
}

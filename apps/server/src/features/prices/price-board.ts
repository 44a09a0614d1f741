import { DAY_MS } from '@goldsilver/domain/calendar';
import { metals, sides, toPercent } from '@goldsilver/domain/money';
import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import type { Services } from '../feature.ts';
import { ranges, readCandles, sellPriceAt } from './candles.ts';
import { haltNotice, isStale, loadMarket, type MarketPrice } from './market.ts';
import { PRICES_CHANGED } from './publish-price.ts';
import { staleAfterSeconds } from './settings.ts';
import { haltScopes } from './tables.ts';

const SPARK_POINTS = 24;
/** How long one rendering of the answer is sent again. */
const REUSE_MS = 5;

export const boardSchema = z
  .object({
    now: wire.instant,
    staleAfterSeconds: z.int(),
    items: z.array(
      z.object({
        metal: wire.metal,
        buy: wire.price,
        sell: wire.price,
        at: wire.instant,
        stale: z.boolean(),
        change24hPercent: wire.percent.nullable(),
        marketClosed: z.boolean().meta({ description: "The dealer's own quote, while the source market is shut" }),
        halts: z.array(z.object({ side: z.enum(sides), notice: wire.text })),
        spark: z.array(wire.price).meta({ description: 'Recent sell prices, for a mini chart' }),
        sparkRange: z.enum(['1D', '1M']).meta({ description: 'A month when the day has too few prices to draw' }),
      }),
    ),
    serviceHalts: z.array(z.object({ scope: z.enum(haltScopes), notice: wire.text })),
  })
  .meta({ id: 'Prices' });

type Trend = Pick<z.infer<typeof boardSchema>['items'][number], 'change24hPercent' | 'spark' | 'sparkRange'>;

async function loadTrend({ db, clock }: Services, price: MarketPrice): Promise<Trend & { price: MarketPrice }> {
  const now = clock.now();
  const before = await sellPriceAt(db, price.metal, new Date(now.getTime() - DAY_MS));
  const day = await readCandles(db, price.metal, ranges['1D'], now);
  const sparkRange = day.length < SPARK_POINTS ? '1M' : '1D';
  const candles = sparkRange === '1D' ? day : await readCandles(db, price.metal, ranges[sparkRange], now);
  const step = Math.ceil(candles.length / SPARK_POINTS);
  const spark = candles
    .filter((_candle, index) => (candles.length - 1 - index) % step === 0)
    .map(({ close }) => Number(close));
  return { price, spark, sparkRange, change24hPercent: before ? toPercent(price.sell - before, before) : null };
}

/** Every phone asks for this every ten seconds, so it is answered from memory, as ready JSON. */
async function openPriceBoard(services: Services): Promise<() => string> {
  const { db, clock, settings, signals } = services;
  const board = await signals.mirror(PRICES_CHANGED, async () => {
    const market = await loadMarket(db);
    const halts = await db.selectFrom('halts').select(['scope', 'notice']).execute();
    const trends = await Promise.all(
      metals.flatMap((metal) => market[metal] ?? []).map((price) => loadTrend(services, price)),
    );
    return { trends, serviceHalts: halts.filter(({ scope }) => !metals.some((metal) => scope.startsWith(metal))) };
  });
  let rendered: { from: unknown; at: number; json: string } | undefined;

  return () => {
    const [from, now] = [board.get(), clock.now()];
    if (rendered?.from === from && Math.abs(now.getTime() - rendered.at) < REUSE_MS) return rendered.json;
    const moment = { now, settings };
    const items = from.trends.map(({ price, ...trend }) => ({
      metal: price.metal,
      buy: Number(price.buy),
      sell: Number(price.sell),
      at: price.at.toISOString(),
      stale: isStale(price, moment),
      marketClosed: price.closed_since !== null,
      halts: sides.flatMap((side) =>
        [haltNotice(price, side, moment) ?? []].flat().map((notice) => ({ side, notice })),
      ),
      ...trend,
    }));
    const answer: z.infer<typeof boardSchema> = {
      now: now.toISOString(),
      staleAfterSeconds: settings.get(staleAfterSeconds),
      items,
      serviceHalts: from.serviceHalts,
    };
    rendered = { from, at: now.getTime(), json: JSON.stringify(answer) };
    return rendered.json;
  };
}

const boards = new WeakMap<Services, Promise<() => string>>();

/** A server's one board, which is opened when it is first asked for. */
export function priceBoardOf(services: Services): Promise<() => string> {
  let board = boards.get(services);
  if (!board) {
    board = openPriceBoard(services);
    boards.set(services, board);
    board.catch(() => boards.delete(services));
  }
  return board;
}

export async function readPriceBoard(services: Services): Promise<z.infer<typeof boardSchema>> {
  return JSON.parse((await priceBoardOf(services))());
}

import {
  divideRounded,
  MILLIGRAMS_PER_GRAM,
  MILLION,
  type Milligrams,
  type Ppm,
  type PricePerGram,
  type Rial,
  worth,
} from './amounts.ts';

export const sides = ['buy', 'sell'] as const;
export type Side = (typeof sides)[number];

/** `buy` is what the customer pays for a gram, and `sell` what the customer receives. */
export type Quote = Record<Side, PricePerGram>;

export interface TradeTerms {
  side: Side;
  price: PricePerGram;
  commissionPpm: Ppm;
}

export interface TradeFigures {
  valueRial: Rial;
  commissionRial: Rial;
  /** What the wallet pays on a buy, or receives on a sell. */
  totalRial: Rial;
}

/** Value and commission are each rounded once, from the unrounded product. */
export function priceTrade(milligrams: Milligrams, { side, price, commissionPpm }: TradeTerms): TradeFigures {
  const valueRial = worth(milligrams, price);
  const commissionRial = divideRounded(milligrams * price * commissionPpm, MILLIGRAMS_PER_GRAM * MILLION);
  const totalRial = side === 'buy' ? valueRial + commissionRial : valueRial - commissionRial;
  return { valueRial, commissionRial, totalRial };
}

/** On a buy, the most metal that `amountRial` pays for; on a sell, the least that raises it. Commission is included. */
export function milligramsFor(amountRial: Rial, terms: TradeTerms): Milligrams {
  const { side, price, commissionPpm } = terms;
  const total = (milligrams: Milligrams): Rial => priceTrade(milligrams, terms).totalRial;
  const netPpm = side === 'buy' ? MILLION + commissionPpm : MILLION - commissionPpm;
  // Rounding moves a total by a rial at most, so the search starts two rials on the safe side and walks in.
  const estimate = (rial: Rial): Milligrams =>
    rial > 0n ? (rial * MILLIGRAMS_PER_GRAM * MILLION) / (price * netPpm) : 0n;
  let milligrams = estimate(amountRial - 2n);
  if (side === 'buy') while (total(milligrams + 1n) <= amountRial) milligrams++;
  else while (total(milligrams) < amountRial) milligrams++;
  return milligrams;
}

/** Whether `price` is as good for the customer as `bound`, or better. */
export function isWithin(side: Side, price: PricePerGram, bound: PricePerGram): boolean {
  return side === 'buy' ? price <= bound : price >= bound;
}

/** How far past the shown price a market order may fill. */
export function worstPrice(side: Side, shown: PricePerGram, slippagePpm: Ppm): PricePerGram {
  const slippage = (shown * slippagePpm) / MILLION;
  return side === 'buy' ? shown + slippage : shown - slippage;
}

/** A whole remainder can be sold however small it is, or it would be stranded for good. */
export function meetsMinimum(
  order: { side: Side; milligrams: Milligrams },
  minimum: Milligrams,
  available: Milligrams,
): boolean {
  const sellsRemainder = order.side === 'sell' && order.milligrams > 0n && order.milligrams === available;
  return order.milligrams >= minimum || sellsRemainder;
}

import {
  fromGrams,
  type Metal,
  meetsMinimum,
  milligramsFor,
  type Ppm,
  priceTrade,
  type Side,
  type TradeFigures,
  type TradeTerms,
} from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useGet, usePortfolio } from '~/api/hooks';
import { freeGrams, freeRial } from '~/features/portfolio/free-balance';
import { useQuote } from '~/features/prices/use-quote';
import { type Amount, useAmount, useFormat } from '~/ui';

export type OrderType = 'market' | 'limit' | 'stop';

/** An order as far as it is typed. */
export interface Draft {
  metal: Metal;
  terms: TradeTerms;
  type: OrderType;
  slippagePpm: Ppm;
  /** Set when the amount was given in money. */
  amountRial?: bigint;
  milligrams: bigint;
  figures: TradeFigures;
}

export function sizeOrder(order: Omit<Draft, 'figures'>): Draft {
  const milligrams = order.amountRial ? milligramsFor(order.amountRial, order.terms) : order.milligrams;
  return { ...order, milligrams, figures: priceTrade(milligrams, order.terms) };
}

interface OrderForm {
  amount: Amount;
  ownPrice: Amount;
  switchUnit(): void;
  /** Fills in a share of what is available. */
  takePercent(percent: bigint): void;
  /** Rials on a buy, and milligrams on a sell. */
  free: bigint | undefined;
  draft: Draft | undefined;
  /** Why the order cannot be sent. */
  objection: string | undefined;
}

/** The figures come from the same functions that the server decides with. */
export function useOrderForm(metal: Metal, side: Side, type: OrderType): OrderForm {
  const { t } = useLingui();
  const format = useFormat();
  const [grams, money, ownPrice] = [useAmount('grams'), useAmount('money'), useAmount('money')];
  const [inMoney, setInMoney] = useState(false);
  const [rules, portfolio, { price: quote }] = [useGet('/trading/rules').data, usePortfolio().data, useQuote(metal)];
  const amount = inMoney ? money : grams;
  const price = type === 'market' ? quote && BigInt(quote[side]) : ownPrice.value;
  const terms = rules && price ? { side, price, commissionPpm: BigInt(rules.commissionPpm) } : undefined;
  const draft =
    rules && terms && amount.value
      ? sizeOrder({
          metal,
          terms,
          type,
          slippagePpm: BigInt(rules.slippagePpm),
          milligrams: amount.value,
          amountRial: inMoney ? amount.value : undefined,
        })
      : undefined;
  const free = portfolio && (side === 'buy' ? freeRial(portfolio) : freeGrams(portfolio, metal));

  function objection(): string | undefined {
    if (!draft || !rules) return undefined;
    const minimum = format.grams(rules.minimumGrams);
    if (!meetsMinimum({ side, milligrams: draft.milligrams }, fromGrams(rules.minimumGrams), free ?? 0n))
      return t`The smallest order is ${minimum}.`;
    const over = free !== undefined && (side === 'buy' ? draft.figures.totalRial : draft.milligrams) > free;
    return over ? t`That is more than you have available.` : undefined;
  }

  return {
    amount,
    ownPrice,
    free,
    draft,
    objection: objection(),
    switchUnit: () => setInMoney(!inMoney),
    takePercent(percent) {
      setInMoney(side === 'buy');
      (side === 'buy' ? money : grams).set(((free ?? 0n) * percent) / 100n);
    },
  };
}

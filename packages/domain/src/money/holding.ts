import { divideRounded, MILLIGRAMS_PER_GRAM, type Milligrams, type PricePerGram, type Rial } from './amounts.ts';

/** A balance includes what is locked in it. */
export interface Balance {
  balance: bigint;
  locked: bigint;
}

/** Milligrams held, with their total cost. Commission is not part of the cost. */
export interface CostedBalance {
  balance: Milligrams;
  costRial: Rial;
}

export function available({ balance, locked }: Balance): bigint {
  return balance - locked;
}

export function averageCost({ balance, costRial }: CostedBalance): PricePerGram | null {
  return balance > 0n ? divideRounded(costRial * MILLIGRAMS_PER_GRAM, balance) : null;
}

/** An outflow takes its share of the cost, so it never moves the average. */
export function costRemoved({ balance, costRial }: CostedBalance, milligrams: Milligrams): Rial {
  return divideRounded(costRial * milligrams, balance);
}

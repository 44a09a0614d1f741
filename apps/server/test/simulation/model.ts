// What the rules say should happen, written apart from the product: it imports nothing from it.
export type Metal = 'gold' | 'silver';
export type Side = 'buy' | 'sell';

export interface Resting {
  id: string;
  metal: Metal;
  side: Side;
  mg: bigint;
  limit: bigint;
}
export interface Payout {
  id: string;
  rial: bigint;
  cycleAt: string;
}

const halfUp = (amount: bigint, divisor: bigint): bigint => (2n * amount + divisor) / (2n * divisor);

export const grams = (mg: bigint): string => `${mg / 1_000n}.${String(mg % 1_000n).padStart(3, '0')}`;

export function total(side: Side, mg: bigint, price: bigint): bigint {
  const [value, commission] = [halfUp(mg * price, 1_000n), halfUp(mg * price, 200_000n)];
  return side === 'buy' ? value + commission : value - commission;
}

export class Account {
  held = { rial: 0n, gold: 0n, silver: 0n };
  resting: Resting[] = [];
  queued: Payout[] = [];
  atBank: Payout[] = [];

  locked(asset: Metal | 'rial'): bigint {
    const amounts =
      asset === 'rial'
        ? [
            ...this.queued.map(({ rial }) => rial),
            ...this.resting.map(({ side, mg, limit }) => (side === 'buy' ? total(side, mg, limit) : 0n)),
          ]
        : this.resting.map(({ side, metal, mg }) => (side === 'sell' && metal === asset ? mg : 0n));
    return amounts.reduce((sum, amount) => sum + amount, 0n);
  }

  free(asset: Metal | 'rial'): bigint {
    return this.held[asset] - this.locked(asset);
  }

  affords(metal: Metal, side: Side, mg: bigint, price: bigint): boolean {
    return side === 'buy' ? this.free('rial') >= total(side, mg, price) : this.free(metal) >= mg;
  }

  trade(metal: Metal, side: Side, mg: bigint, price: bigint): void {
    const sign = side === 'buy' ? 1n : -1n;
    this.held[metal] += sign * mg;
    this.held.rial -= sign * total(side, mg, price);
  }

  priceMoved(metal: Metal, quote: Record<Side, bigint>): void {
    const crossed = this.resting.filter(
      (order) => order.metal === metal && (order.side === 'buy' ? quote.buy <= order.limit : quote.sell >= order.limit),
    );
    for (const { side, mg } of crossed) this.trade(metal, side, mg, quote[side]);
    this.resting = this.resting.filter((order) => !crossed.includes(order));
  }

  timePassed(now: string): void {
    const due = this.queued.filter(({ cycleAt }) => cycleAt <= now);
    for (const { rial } of due) this.held.rial -= rial;
    this.atBank.push(...due);
    this.queued = this.queued.filter((payout) => !due.includes(payout));
  }

  portfolio(): object {
    return {
      wallet: { balanceRial: String(this.held.rial), lockedRial: String(this.locked('rial')) },
      holdings: (['gold', 'silver'] as const).map((metal) => ({
        grams: grams(this.held[metal]),
        lockedGrams: grams(this.locked(metal)),
      })),
    };
  }
}

export const metals = ['gold', 'silver'] as const;
export type Metal = (typeof metals)[number];
export type Side = 'buy' | 'sell';

export interface Terms {
  side: Side;
  price: bigint;
  commissionPpm: bigint;
}

export const least = (a: bigint, b: bigint): bigint => (a < b ? a : b);
export const size = (amount: bigint): bigint => (amount < 0n ? -amount : amount);
export const total = (amounts: bigint[]): bigint => amounts.reduce((sum, amount) => sum + amount, 0n);
export const halfUp = (amount: bigint, divisor: bigint): bigint =>
  amount / divisor + (2n * (amount % divisor) >= divisor ? 1n : 0n);
export const roundUp = (amount: bigint, divisor: bigint): bigint => amount / divisor + (amount % divisor ? 1n : 0n);

export const valueAt = (mg: bigint, price: bigint): bigint => halfUp(mg * price, 1_000n);

export function commissionOn(mg: bigint, { price, commissionPpm }: Terms): bigint {
  return halfUp(mg * price * commissionPpm, 1_000_000_000n);
}

/** What a buy costs, or a sell pays. */
export function rialsFor(mg: bigint, terms: Terms): bigint {
  return valueAt(mg, terms.price) + (terms.side === 'buy' ? 1n : -1n) * commissionOn(mg, terms);
}

/** The most metal that `rial` buys, or the least that sells for it. By search, so that no formula is taken on trust. */
export function metalFor(rial: bigint, terms: Terms): bigint {
  const tooMuch = terms.side === 'buy' ? rial + 1n : rial;
  let [low, high] = [0n, 10n ** 12n];
  while (low < high) {
    const middle = (low + high) / 2n;
    if (rialsFor(middle, terms) >= tooMuch) high = middle;
    else low = middle + 1n;
  }
  return terms.side === 'buy' ? low - 1n : low;
}

export const grams = (mg: bigint): string => `${mg / 1_000n}.${String(mg % 1_000n).padStart(3, '0')}`;

export function percent(part: bigint, whole: bigint): string {
  const hundredths = halfUp(size(part) * 10_000n, whole);
  const sign = part < 0n && hundredths > 0n ? '-' : '';
  return `${sign}${hundredths / 100n}.${String(hundredths % 100n).padStart(2, '0')}`;
}

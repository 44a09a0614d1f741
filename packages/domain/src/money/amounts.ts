/** Whole rials. */
export type Rial = bigint;
/** Whole milligrams at the metal's held fineness. */
export type Milligrams = bigint;
/** Whole rials for one gram. */
export type PricePerGram = bigint;
/** A rate in parts per million: 0.5% is 5,000. */
export type Ppm = bigint;

export const metals = ['gold', 'silver'] as const;
export type Metal = (typeof metals)[number];

export const MILLIGRAMS_PER_GRAM = 1_000n;
export const MILLION = 1_000_000n;

/** Bounds on any one input, chosen so that every product and running total fits in 64 bits. */
export const MAX_RIAL: Rial = 10n ** 15n;
export const MAX_MILLIGRAMS: Milligrams = 10n ** 10n;
export const MAX_PRICE: PricePerGram = 10n ** 11n;

/** Division by a positive number, with halves rounded away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  return dividend < 0n ? -divideRounded(-dividend, divisor) : (2n * dividend + divisor) / (2n * divisor);
}

/** Division of a non-negative number by a positive one, rounded up. */
export function divideUp(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor - 1n) / divisor;
}

export function smaller(a: bigint, b: bigint): bigint {
  return a < b ? a : b;
}

export function larger(a: bigint, b: bigint): bigint {
  return a > b ? a : b;
}

export function sum(amounts: readonly bigint[]): bigint {
  return amounts.reduce((total, amount) => total + amount, 0n);
}

export function worth(milligrams: Milligrams, price: PricePerGram): Rial {
  return divideRounded(milligrams * price, MILLIGRAMS_PER_GRAM);
}

function toDecimal(scaled: bigint, places: number): string {
  const digits = (scaled < 0n ? -scaled : scaled).toString().padStart(places + 1, '0');
  return `${scaled < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** The API's spelling of a weight: 1,105 mg is "1.105". */
export function toGrams(milligrams: Milligrams): string {
  return toDecimal(milligrams, 3);
}

/** Reads back what `toGrams` wrote. Typed text goes through `parseGrams` instead. */
export function fromGrams(grams: string): Milligrams {
  return BigInt(grams.replace('.', ''));
}

/** The API's spelling of `part` as a percentage of `whole`, such as "10.00"; null when there is no whole. */
export function toPercent(part: bigint, whole: bigint): string | null {
  return whole > 0n ? toDecimal(divideRounded(part * 10_000n, whole), 2) : null;
}

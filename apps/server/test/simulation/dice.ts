import { hash } from 'node:crypto';

/** Every choice of a run comes from here, so its seed decides it all. */
export interface Dice {
  below(bound: number): number;
  /** Both ends included. */
  between(low: bigint, high: bigint): bigint;
  chance(percent: number): boolean;
  oneOf<Item>(items: readonly Item[]): Item;
  /** A positive amount: mostly within `limit`, and often right at it or one over. */
  upTo(limit: bigint): bigint;
  /** Mostly one that is `ready`, and now and then any recent one, so that refusals are tried too. */
  mostly<Item>(items: Item[], ready: (item: Item) => boolean): Item | undefined;
}

export function diceFor(seed: number): Dice {
  let draws = 0;
  const below = (bound: number): number => hash('sha1', `${seed} ${draws++}`, 'buffer').readUIntBE(0, 6) % bound;
  const between = (low: bigint, high: bigint): bigint => low + BigInt(below(Number(high - low) + 1));
  const chance = (percent: number): boolean => below(100) < percent;
  const oneOf = <Item>(items: readonly Item[]): Item => items[below(items.length || 1)] as Item;
  return {
    below,
    between,
    chance,
    oneOf,
    upTo: (limit) => (chance(16) ? oneOf([limit, limit + 1n]) : between(0n, limit / oneOf([1n, 3n, 10n]))) || 1n,
    mostly: (items, ready) => oneOf(chance(12) ? items.slice(-4) : items.filter(ready)),
  };
}

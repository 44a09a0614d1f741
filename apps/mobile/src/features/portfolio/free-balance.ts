import type { Schemas } from '@goldsilver/client';
import { fromGrams, type Metal, type Milligrams, type Rial } from '@goldsilver/domain/money';

export function freeRial({ wallet }: Schemas['Portfolio']): Rial {
  return BigInt(wallet.balanceRial) - BigInt(wallet.lockedRial);
}

export function freeGrams({ holdings }: Schemas['Portfolio'], metal: Metal): Milligrams {
  const holding = holdings.find((candidate) => candidate.metal === metal);
  return holding ? fromGrams(holding.grams) - fromGrams(holding.lockedGrams) : 0n;
}

import { grams, type Metal, total } from './arithmetic.ts';
import type { Ruling, World } from './world.ts';

/** Metal in, or with a negative weight out. Only what is unsold can leave. */
export function moveMetal({ unsold }: World, metal: Metal, mg: bigint): Ruling {
  return {
    refusals: { vault_short: unsold[metal] + mg < 0n },
    apply() {
      unsold[metal] += mg;
      return {};
    },
  };
}

export function coverView(world: World, metal: Metal): Record<'metal' | 'heldGrams' | 'owedGrams', string> {
  const owed = total(
    world.accounts.flatMap(({ holdings, storeOrders }) => [
      holdings[metal].mg,
      ...storeOrders
        .filter(({ state }) => state === 'paid' || state === 'packed')
        .flatMap(({ items }) => items.filter(({ product }) => product.metal === metal).map(({ mg }) => mg)),
    ]),
  );
  return { metal, heldGrams: grams(owed + world.unsold[metal]), owedGrams: grams(owed) };
}

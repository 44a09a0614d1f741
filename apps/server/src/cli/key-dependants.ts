import type { KeyedStores, KeyUse } from '../platform/key-uses.ts';
import { features } from './features.ts';

export const keyUses = features.flatMap((feature) => feature.keyUses ?? []);

export interface Dependants {
  keyId: string;
  use: KeyUse;
  count: number;
}

export async function countDependants(stores: KeyedStores, uses: KeyUse[]): Promise<Dependants[]> {
  const counted = uses.map(async (use) =>
    [...(await use.count(stores))].map(([keyId, count]) => ({ keyId, use, count })),
  );
  return (await Promise.all(counted)).flat();
}

/** A key that was dropped too soon is better found here than by a customer whose PIN cannot be checked. */
export async function requireKeys(stores: KeyedStores, uses: KeyUse[]): Promise<void> {
  const lost = (await countDependants(stores, uses)).filter(({ keyId }) => !stores.keys.ids.includes(keyId));
  if (lost.length === 0) return;
  const lines = lost.map(({ keyId, use, count }) => `  - ${keyId}, for ${use.name}: ${count}`);
  throw new Error(`SECRET_KEYS lacks keys that the stored data needs. Add them before serving:\n${lines.join('\n')}`);
}

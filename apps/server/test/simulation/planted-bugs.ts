import type { Plugin } from 'vitest/config';

/** Money bugs that the simulation must catch, as [file, right, wrong]. */
export const plantedBugs: Record<string, [string, string, string]> = {
  'value is rounded down': [
    'money/amounts.ts',
    'divideRounded(milligrams * price, MILLIGRAMS_PER_GRAM)',
    '(milligrams * price) / MILLIGRAMS_PER_GRAM',
  ],
  'a gap fills at the limit': [
    'fill-crossed-orders.ts',
    'fillOrder(changes, order, price,',
    'fillOrder(changes, order, order.limit_price,',
  ],
  'a sale pays no commission': [
    'fill-order.ts',
    '{ side, price, commissionPpm: order.commission_ppm }',
    "{ side, price, commissionPpm: side === 'sell' ? 0n : order.commission_ppm }",
  ],
  'a cheap fill leaves rials locked': [
    'fill-order.ts',
    'order.locked - stillLocked)',
    "side === 'buy' ? figures.totalRial : milligrams)",
  ],
  'crossed sells never fill': ['fill-crossed-orders.ts', "crosses: '<='", "crosses: '='"],
};

/** Changes the source as the test runner loads it, and never on disk. */
export function plantBug(name: string): Plugin {
  const [file = '', right = '', wrong = ''] = plantedBugs[name] ?? [];
  return {
    name: 'planted-bug',
    enforce: 'pre',
    transform: (code, id) => (id.endsWith(file) ? code.replace(right, wrong) : undefined),
  };
}

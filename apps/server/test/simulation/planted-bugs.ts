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
  'default begins a day early': ['facility/collect.ts', 'daysLate > settings', 'daysLate >= settings'],
  'a cancelled store order is not restocked': ['store/move-order.ts', '?? 0) + qty', '?? 0)'],
  'a plan buys twice in a period': ['run-plans.ts', 'dayAfter(plan, today)', 'dayAfter(plan, plan.next_on)'],
  'a delivery debits what was not packed': [
    'move-delivery.ts',
    "move.state === 'shipped' ? move.grams : delivery.milligrams",
    'delivery.milligrams',
  ],
  'a repeated request is carried out again': ['decide-call.ts', 'requests.get(keyOf(caller))', 'undefined'],
};

/** Changes the source as the test runner loads it, and never on disk. */
export function plantBug(name: string): Plugin {
  const [file = '', right = '', wrong = ''] = plantedBugs[name] ?? [];
  return {
    // Vitest caches transformed modules by the plugins' names, so under one name every run would get the first bug.
    name: `planted bug: ${name}`,
    enforce: 'pre',
    transform(code, id) {
      if (!id.endsWith(file)) return undefined;
      if (!code.includes(right)) throw new Error(`${file} no longer has the line for "${name}"`);
      return code.replace(right, wrong);
    },
  };
}

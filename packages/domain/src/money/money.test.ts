import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { averageCost, costRemoved, milligramsFor, priceTrade, toGrams, toPercent, worstPrice } from './index.ts';

const buy = { side: 'buy', price: 9_000_000n, commissionPpm: 5_000n };
const sell = { side: 'sell', price: 8_950_000n, commissionPpm: 5_000n };

test('a gram costs 9,045,000 and returns 8,905,250', () => {
  expect(priceTrade(1_000n, buy).totalRial).toBe(9_045_000n);
  expect(priceTrade(1_000n, sell).totalRial).toBe(8_905_250n);
});

test('commission is rounded half up, from the unrounded product', () => {
  expect(priceTrade(10n, { ...buy, price: 9_010_000n }).commissionRial).toBe(451n);
});

test('a rial amount is a ceiling on a buy and a floor on a sell, by the last milligram', async () => {
  const terms = fc.record({ price: fc.bigInt(1_000n, 10n ** 11n), commissionPpm: fc.bigInt(0n, 100_000n) });
  const property = fc.property(fc.bigInt(1n, 10n ** 15n), terms, (amount, { price, commissionPpm }) => {
    const total = (side, milligrams) => priceTrade(milligrams, { side, price, commissionPpm }).totalRial;
    const bought = milligramsFor(amount, { side: 'buy', price, commissionPpm });
    const sold = milligramsFor(amount, { side: 'sell', price, commissionPpm });
    expect([total('buy', bought) <= amount, total('buy', bought + 1n) > amount]).toEqual([true, true]);
    expect([total('sell', sold) >= amount, total('sell', sold - 1n) < amount]).toEqual([true, true]);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test('an outflow takes its share of the cost, and the last takes all of it', () => {
  const holding = { balance: 16_055n, costRial: 143_245_000n };
  expect(holding.costRial - costRemoved(holding, 3_000n)).toBe(116_478_572n);
  expect(costRemoved(holding, 16_055n)).toBe(143_245_000n);
  expect([averageCost(holding), averageCost({ balance: 0n, costRial: 0n })]).toEqual([8_922_143n, null]);
});

test('figures are spelt as the API says', () => {
  expect([toGrams(7n), toPercent(-1n, 3n), toPercent(-1n, 10n ** 9n), toPercent(1n, 0n)]).toEqual([
    '0.007',
    '-33.33',
    '0.00',
    null,
  ]);
});

test('the worst price is the shown one, moved against the customer by the slippage', () => {
  expect(worstPrice('buy', 9_000_000n, 3_000n)).toBe(9_027_000n);
  expect(worstPrice('sell', 9_000_000n, 10_000n)).toBe(8_910_000n);
  expect(worstPrice('buy', 9_000_000n, 0n)).toBe(9_000_000n);
});

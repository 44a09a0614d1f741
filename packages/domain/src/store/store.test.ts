import { expect, test } from 'vitest';
import { pricePiece } from './index.ts';

const bar = { weight: 1_000n, purity: 995, makingFeeRial: 500_000n };
const quote = { buy: 9_000_000n, sell: 8_950_000n };

test.each([
  [0n, { vatRial: 0n, totalRial: 12_440_000n, milligrams: 1_383n }],
  [100_000n, { vatRial: 50_000n, totalRial: 12_490_000n, milligrams: 1_389n }],
])('a 1 g bar of 995 converts by purity, with VAT of %d ppm on its making fee alone', (vatPpm, price) => {
  expect(pricePiece(bar, quote, 750, vatPpm)).toEqual({ metalRial: 11_940_000n, makingFeeRial: 500_000n, ...price });
});

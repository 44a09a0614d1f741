import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { apiAt, balances, order, withId } from '../api.ts';
import type { Site } from './start-site.ts';

const PATIENCE_MS = 3_000;

/**
 * Eight customers buy on both servers through `fault`, repeating each request under its own id until a server says
 * what became of it. Afterwards each must hold exactly what was acknowledged. Returns how many answers were unknown.
 */
export async function buyThrough(site: Site, fault: () => Promise<unknown>): Promise<number> {
  const traders = await Promise.all(Array.from({ length: 8 }, () => site.server().trader({ rial: '900000000000' })));
  const keepPriceFresh = setInterval(() => Promise.allSettled([site.server().price()]), 2_000);
  const statuses = new Set<number>();
  let [going, unknown] = [true, 0];

  async function buyUntilStopped(trader): Promise<number> {
    let [bought, id, settled] = [0, withId(), true];
    for (let turn = 0; going || !settled; turn++) {
      const sent = apiAt(site.children[turn % 2].url, trader).send('POST', '/orders', order('buy', { grams: '1' }), id);
      const answer = await Promise.race([sent.catch(() => undefined), sleep(PATIENCE_MS, undefined, { ref: false })]);
      if (answer) statuses.add(answer.status);
      settled = answer !== undefined && answer.status < 500;
      if (settled) id = withId();
      else unknown++;
      if (answer?.status < 300) bought++;
      await sleep(10);
    }
    return bought;
  }

  const buying = Promise.all(traders.map(buyUntilStopped));
  try {
    await sleep(500);
    await fault();
    await sleep(1_000);
  } finally {
    going = false;
    clearInterval(keepPriceFresh);
  }
  const bought = await buying;
  console.log(`${bought.reduce((sum, count) => sum + count)} buys acknowledged, ${unknown} answers unknown`);
  expect(statuses).not.toContain(500);
  expect(Math.min(...bought)).toBeGreaterThan(0);
  for (const [index, trader] of traders.entries())
    expect(await balances(apiAt(site.server().url, trader))).toMatchObject({
      gold: `${bought[index]}.000`,
      rial: String(900_000_000_000 - bought[index] * 9_045_000),
    });
  await site.checkBooks();
  return unknown;
}

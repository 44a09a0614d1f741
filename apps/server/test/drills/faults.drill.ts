import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiAt, balances, order, sandboxAt, withId } from '../api.ts';
import { findPostgres, startCluster } from '../postgres.ts';
import { BUILT, spawnServer } from '../spawn-server.ts';

const KILLS = Number(process.env.KILLS ?? 100);
const children = [];
let cluster;
let env;

beforeAll(async () => {
  cluster = await startCluster(findPostgres(), {});
  env = { DATABASE_URL: cluster.url, DATA_DIR: mkdtempSync(path.join(tmpdir(), 'goldsilver-faults-')) };
  for (const index of [0, 1]) children[index] = await spawnServer(env, [BUILT]);
  const server = sandboxAt(children[0].url);
  await server.setting('ledger.requestsPerMinute', 1_000_000);
  await server.visitor.post('/sandbox/vault', { metal: 'gold', freeGrams: '1000000' });
});

afterAll(async () => {
  await Promise.all(children.map((child) => child.stop()));
  cluster.stop();
  rmSync(env.DATA_DIR, { recursive: true });
});

/** Buys go on through `fault`, each repeated under its own id until a server says what became of it. */
async function buyThrough(fault) {
  const server = () => sandboxAt(children[0].url);
  await server().price();
  const traders = await Promise.all(Array.from({ length: 8 }, () => server().trader({ rial: '900000000000' })));
  const tick = setInterval(
    () =>
      server()
        .price()
        .catch(() => undefined),
    2_000,
  );
  let [going, unknown] = [true, 0];
  async function buyUntilStopped(trader) {
    let bought = 0;
    for (let turn = 0, id = withId(); going || id.retried; turn++) {
      const sent = apiAt(children[turn % 2].url, trader).send('POST', '/orders', order('buy', { grams: '1' }), {
        'idempotency-key': id['idempotency-key'],
      });
      const answer = await Promise.race([sent.catch(() => undefined), sleep(3_000, undefined, { ref: false })]);
      if (answer && answer.status < 500) {
        if (answer.status < 300) bought++;
        id = withId();
      } else {
        expect(answer?.status ?? 503).toBe(503);
        id.retried = ++unknown;
      }
      await sleep(10);
    }
    return bought;
  }
  const buying = Promise.all(traders.map(buyUntilStopped));
  await sleep(500);
  await fault();
  await sleep(1_000);
  going = false;
  const bought = await buying;
  clearInterval(tick);
  expect([unknown > 0, Math.min(...bought) > 0]).toEqual([true, true]);
  for (const [index, trader] of traders.entries())
    expect(await balances(apiAt(children[0].url, trader))).toMatchObject({
      gold: `${bought[index]}.000`,
      rial: String(900_000_000_000 - bought[index] * 9_045_000),
    });
  expect(await (await server().operator()).get('/operator/books/check')).toEqual({ ok: true, problems: [] });
}

test(`${KILLS} kills of a server lose and double nothing`, { timeout: 0 }, () =>
  buyThrough(async () => {
    for (let kill = 0; kill < KILLS; kill++) {
      await children[kill % 2].stop('SIGKILL');
      children[kill % 2] = await spawnServer(env, [BUILT]);
      await sleep(100);
    }
  }),
);

test('both servers outlive a crash of PostgreSQL', () =>
  buyThrough(async () => {
    cluster.crashAndRestart();
    await vi.waitFor(() => Promise.all(children.map(({ url }) => apiAt(url).get('/health'))), 30_000);
  }));

test('a frozen server loses nothing, and does nothing twice when it wakes', () =>
  buyThrough(async () => {
    process.kill(children[1].pid, 'SIGSTOP');
    await sleep(12_000);
    process.kill(children[1].pid, 'SIGCONT');
  }));

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { apiAt, balances, order, sandboxAt } from './api.ts';
import { spawnServer } from './spawn-server.ts';

test('the embedded database refuses a second process, and keeps every answered trade through kill -9', async () => {
  const env = { DATA_DIR: mkdtempSync(path.join(tmpdir(), 'goldsilver-embedded-')), DATABASE_URL: undefined };
  let child = await spawnServer(env);
  onTestFinished(async () => {
    await child.stop();
    rmSync(env.DATA_DIR, { recursive: true });
  });
  await expect(spawnServer(env)).rejects.toThrow(/another/i);

  const server = sandboxAt(child.url);
  await server.price();
  const trader = await server.trader({ rial: '100000000' });
  for (let count = 0; count < 5; count++) await trader.post('/orders', order('buy', { grams: '1' }));
  await child.stop('SIGKILL');

  child = await spawnServer(env);
  expect(await balances(apiAt(child.url, trader))).toMatchObject({ rial: '54775000', gold: '5.000' });
}, 120_000);

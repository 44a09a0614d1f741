import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { generateKey } from '../src/platform/keyring.ts';
import { apiAt, balances, order, sandboxAt } from './api.ts';
import { identityForm, newPhone, signIn } from './people.ts';
import { createDatabase } from './postgres.ts';
import { MAIN, spawnServer } from './spawn-server.ts';
import { postgresUrl, useServer } from './use-server.ts';

const METRICS_TOKEN = 'sample-scraper-token';
const server = useServer({ env: () => ({ METRICS_TOKEN, SECRET_KEYS: generateKey() }) });
const cli = (env, ...args) =>
  promisify(execFile)(process.execPath, [MAIN, ...args], { env: { ...process.env, ...env } });

test('metrics need the token, and show alerts and queues', async () => {
  await server.trader({ kyc: 'pending' });
  await server.passSeconds(61);
  expect((await server.visitor.send('GET', '/metrics')).status).toBe(404);
  const text = await apiAt(server.url, { token: METRICS_TOKEN }).get('/metrics');
  expect(text).toContain('goldsilver_alert{name="stale_price"} 1');
  expect(text).toContain('goldsilver_queue_items{name="kyc"} 1');
  expect(text).toContain('route="POST /sandbox/traders",status="200"');
});

test('a backup restores into an empty database only, with its balances, photos and books', async () => {
  const trader = await server.trader({ rial: '10000000' });
  await trader.post('/orders', order('buy', { grams: '1' }));
  await (await signIn(server, newPhone())).post('/kyc', await identityForm({ nationalId: '7400001231' }));
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'goldsilver-restore-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const [folder, env] = [
    path.join(DATA_DIR, 'backup'),
    { ...server.env, DATA_DIR, DATABASE_URL: await createDatabase(postgresUrl) },
  ];

  await cli(server.env, 'backup', folder);
  await expect(cli(server.env, 'backup', folder)).rejects.toThrow('is not empty');
  await expect(cli(server.env, 'restore', folder)).rejects.toThrow('The database is not empty');
  await cli(env, 'restore', folder);

  const child = await spawnServer(env);
  onTestFinished(() => child.stop());
  const operator = await sandboxAt(child.url).operator();
  const review = (await operator.get('/operator/kyc?q=7400001231')).items.find(
    ({ nationalId }) => nationalId === '7400001231',
  );
  expect(await balances(apiAt(child.url, trader))).toMatchObject({ rial: '955000', gold: '1.000' });
  expect((await operator.send('GET', `/operator/kyc/${review.id}/photos/selfie`)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
  expect(await operator.get('/operator/books/check')).toEqual({ ok: true, problems: [] });
});

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../src/cli/backup.ts';
import { sandboxAt } from './api.ts';
import { createDatabase } from './postgres.ts';
import { spawnServer } from './spawn-server.ts';
import { postgresUrl } from './use-server.ts';

// Each folder is a `goldsilver backup` of a sandbox with sample data, made under this key. Add one for each new format.
const SECRET_KEYS = `sample:${'A'.repeat(43)}`;

test.each(['format-1'])('the stored database of %s opens whole', async (format) => {
  const env = {
    SECRET_KEYS,
    DATA_DIR: mkdtempSync(path.join(tmpdir(), 'goldsilver-stored-')),
    DATABASE_URL: await createDatabase(postgresUrl),
  };
  await restore({ ...process.env, ...env }, path.join(import.meta.dirname, 'stored', format));
  const child = await spawnServer(env);
  onTestFinished(async () => {
    await child.stop();
    rmSync(env.DATA_DIR, { recursive: true });
  });
  const operator = await sandboxAt(child.url).operator();
  for (const [list, rows] of Object.entries({
    withdrawals: 2,
    transfers: 1,
    facilities: 1,
    deliveries: 1,
    'store-orders': 1,
  }))
    expect((await operator.get(`/operator/${list}`)).items, list).toHaveLength(rows);
  const [review] = (await operator.get('/operator/kyc?q=7400001231')).items;
  expect((await operator.send('GET', `/operator/kyc/${review.id}/photos/selfie`)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
  for (const audit of ['check', 'seals'])
    expect(await operator.get(`/operator/books/${audit}`)).toEqual({ ok: true, problems: [] });
});

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../src/cli/backup.ts';
import { sandboxAt } from './api.ts';
import { createDatabase } from './postgres.ts';
import { spawnServer } from './spawn-server.ts';
import { postgresUrl } from './use-server.ts';

// Each folder is a `goldsilver backup` of a sandbox with sample data, made under this key. Add one for each new format.
const SECRET_KEYS = `sample:${'A'.repeat(43)}`;

async function openStored(format, moreRows = '') {
  const env = {
    SECRET_KEYS,
    DATA_DIR: mkdtempSync(path.join(tmpdir(), 'goldsilver-stored-')),
    DATABASE_URL: await createDatabase(postgresUrl),
  };
  await restore({ ...process.env, ...env }, path.join(import.meta.dirname, 'stored', format));
  const stored = new pg.Pool({ connectionString: env.DATABASE_URL });
  await stored.query(moreRows);
  await stored.end();
  const child = await spawnServer(env);
  onTestFinished(async () => {
    await child.stop();
    rmSync(env.DATA_DIR, { recursive: true });
  });
  return sandboxAt(child.url);
}

test.each(['format-1'])('the stored database of %s opens whole', async (format) => {
  const operator = await (await openStored(format)).operator();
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

test('references, serials and codes that were stored as typed all stay, and are known in any spelling', async () => {
  const server = await openStored(
    'format-1',
    `insert into transfers select gen_random_uuid(), user_id, metal, 1, null, reference, 'done', null, created_at
      from transfers, unnest(array['z-۷', 'z ۷']) reference;
    insert into vault_movements select gen_random_uuid(), 'gold', size, 1000, 750, serial, 'Sample', 0, now()
      from (values (1000, 'ab ۱۲'), (-1000, null)) bars (size, serial);
    insert into bank_movements values (gen_random_uuid(), 'capital_in', 0, '2027-01-01', 'c-۹')`,
  );
  const [operator, { phone }] = [await server.operator(), await server.trader()];
  const outcome = async (path, body) => {
    const { state, note } = await server.approve(await operator.post(`/operator/${path}`, body));
    return state === 'failed' ? note.en : state;
  };
  const { items } = await operator.get('/operator/transfers');
  const transfer = { phone, metal: 'gold', grams: '1' };
  const bar = { metal: 'gold', direction: 'in', weightGrams: '1', purity: 750, receipt: 'R', costRial: '0' };
  expect([
    items.length,
    await outcome('transfers', { ...transfer, externalRef: 'Z7' }),
    await outcome('transfers', { ...transfer, externalRef: items.find((sent) => sent.recipientCode).externalRef }),
    await outcome('vault/movements', { ...bar, serial: 'AB12' }),
  ]).toEqual([3, expect.stringMatching(/already credited, as z.۷/), 'applied', 'Bar AB12 is already in the vault.']);

  const capital = { kind: 'capital_in', amountRial: '1', day: '2027-01-01', reference: 'C9' };
  expect((await operator.refused('/operator/books/bank', capital)).code).toBe('already_recorded');
  const products = await operator.get('/operator/products');
  const { id: _id, stock: _stock, active: _active, sku, purity, ...product } = products.items[0];
  await operator.post('/operator/products', {
    ...product,
    purity: Number(purity),
    sku: [...sku.toLowerCase()].join(' '),
  });
  expect(await operator.get('/operator/products')).toEqual(products);
});

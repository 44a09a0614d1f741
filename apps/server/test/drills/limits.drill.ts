import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@goldsilver/domain/calendar';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { xlsxChunks } from '../../src/platform/spreadsheets/write-xlsx.ts';
import { form, order, sampleBar, sandboxAt, tally } from '../api.ts';
import { identityForm, newPhone, photo, signIn } from '../people.ts';
import { createDatabase } from '../postgres.ts';
import { BUILT, spawnServer } from '../spawn-server.ts';
import { postgresUrl } from '../use-server.ts';
import { oneCellAt, workbook } from '../workbooks.ts';

const MB = 1_024 * 1_024;
const ROWS = 200_000;
const HEAP_MB = 768;
/** The embedded database lives in the server's own memory. */
const MAX_RESIDENT_MB = postgresUrl ? 1_500 : 2_500;
const WORK_SECONDS = 90;
const REFUSAL_SECONDS = 30;

const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'goldsilver-limits-'));
const report = [];
let child;
let server;
let admin;

beforeAll(async () => {
  const DATABASE_URL = postgresUrl && (await createDatabase(postgresUrl));
  child = await spawnServer({ DATA_DIR, DATABASE_URL, NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` }, [BUILT]);
  server = sandboxAt(child.url);
  admin = await server.operator();
  await server.setting('prices.staleAfterSeconds', 600);
});

const peakMegabytes = () =>
  Math.round(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))[1] / 1_024);

afterEach(async () => {
  expect(await admin.get('/operator/books/check')).toEqual({ ok: true, problems: [] });
  expect(peakMegabytes()).toBeLessThan(MAX_RESIDENT_MB);
});

afterAll(async () => {
  await child.stop();
  rmSync(DATA_DIR, { recursive: true });
  console.table(report);
});

/** Times `work`, while a customer goes on buying. */
async function timed(what, capSeconds, work) {
  await server.price();
  const trader = await server.trader({ rial: '900000000000' });
  let [going, slowestOrderMs] = [true, 0];
  const buying = (async () => {
    for (; going; await sleep(100)) {
      const sent = performance.now();
      await trader.post('/orders', order('buy', { grams: '0.01' }));
      slowestOrderMs = Math.max(slowestOrderMs, Math.round(performance.now() - sent));
    }
  })();
  const start = performance.now();
  const [result] = await Promise.all([
    work().finally(() => {
      going = false;
    }),
    buying,
  ]);
  const seconds = Math.round((performance.now() - start) / 100) / 10;
  report.push({ what, seconds, slowestOrderMs, peakMB: peakMegabytes() });
  expect(seconds).toBeLessThan(capSeconds);
  return result;
}

const accepted = (what, work) => timed(what, WORK_SECONDS, work);
const refused = (what, url, file) => timed(what, REFUSAL_SECONDS, () => admin.refused(url, form({ file })));
const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const csv = (rows) => Buffer.from(rows.map((row) => row.join()).join('\n'));
const xlsx = (rows) => buffer(xlsxChunks([rows], false));
const padded = (bytes, size) => Buffer.concat([bytes], size);

test('a JSON body can be 64 KB, and not a byte more', async () => {
  const body = (bytes) => ({
    phone: '09121234567',
    pad: 'x'.repeat(bytes - '{"phone":"09121234567","pad":""}'.length),
  });
  await server.visitor.post('/auth/otp', body(65_536));
  expect(await server.visitor.refused('/auth/otp', body(65_537))).toMatchObject({ status: 413, maxBytes: 65_536 });
});

test('a chat message can have 4,000 characters, and a page 200 rows', async () => {
  const trader = await server.trader();
  await trader.post('/support/messages', { text: 'ط'.repeat(4_000) });
  expect((await trader.refused('/support/messages', { text: 'ط'.repeat(4_001) })).detail).toContain('4000');
  for (const [caller, url] of [
    [trader, '/transactions'],
    [admin, '/operator/customers'],
  ]) {
    await caller.get(`${url}?limit=200`);
    expect((await caller.send('GET', `${url}?limit=201`)).body).toMatchObject({
      field: 'limit',
      detail: expect.stringContaining('200'),
    });
  }
});

test('of 250 orders sent at once, 200 open, and they fill one page', async () => {
  await server.price();
  const trader = await server.trader({ gold: '10' });
  const sell = order('sell', { grams: '0.01', limitPrice: 99_000_000 });
  const answers = await Promise.all(many(250, () => trader.send('POST', '/orders', sell)));
  expect(tally(answers.map(({ body }) => body.maximum ?? body.status))).toEqual({ open: 200, 200: 50 });
  expect((await trader.get('/orders?limit=200')).items).toHaveLength(200);
});

describe('pictures', () => {
  const blank = (width, height) =>
    sharp({ create: { width, height, channels: 4, background: '#b9c2ce' }, limitInputPixels: false });
  const pictureUrl = async () => `/operator/products/${(await sampleBar(server)).id}/picture`;

  test('a photo can be 15 MB and 60 megapixels, and no more', async () => {
    const [url, largest] = [await pictureUrl(), padded(await blank(10_000, 6_000).jpeg().toBuffer(), 15 * MB)];
    const [customer, both] = [
      await signIn(server, newPhone()),
      await identityForm({ idCard: largest, selfie: largest }),
    ];
    await accepted('two photos of 15 MB and 60 MP', () => customer.post('/kyc', both));
    expect(await refused('15 MB and a byte', url, padded(largest, 15 * MB + 1))).toMatchObject({ maxMegabytes: 15 });
    expect(await refused('100 MB', url, padded(largest, 100 * MB))).toMatchObject({ maxMegabytes: 15 });
    expect(await refused('60.01 MP', url, await blank(10_000, 6_001).png().toBuffer())).toMatchObject({
      maxPixels: 60_000_000,
    });
  });

  test('small pictures that unpack whole take turns', async () => {
    const [url, file] = [
      await pictureUrl(),
      await blank(10_000, 6_000).toColourspace('rgb16').png({ progressive: true }).toBuffer(),
    ];
    expect(file.length).toBeLessThan(3 * MB);
    await accepted('four PNGs that unpack to 480 MB each', () =>
      Promise.all(many(4, () => admin.post(url, form({ file })))),
    );
  });

  test('a crowd of large uploads is partly told to wait, and the room is free again afterwards', async () => {
    const large = padded(await photo(), 15 * MB);
    const [customers, both] = [
      await Promise.all(many(40, () => signIn(server, newPhone()))),
      await identityForm({ idCard: large, selfie: large }),
    ];
    const answers = await accepted('forty uploads of 30 MB at once', () =>
      Promise.all(customers.map((customer) => customer.send('POST', '/kyc', both))),
    );
    expect(Object.keys(tally(answers.map(({ status }) => status)))).toEqual(['200', '503']);
    for (const [index, { status }] of answers.entries()) if (status === 503) await customers[index].post('/kyc', both);
  });
});

describe.each([
  ['CSV', csv],
  ['xlsx', xlsx],
])('200,000 rows of %s', (format, save) => {
  async function imported(what, url, rows) {
    const file = form({ file: await save(rows) });
    return accepted(`${what}, ${format}`, () => admin.post(url, file));
  }

  test('products', async () => {
    const header = 'sku titleFa titleEn kind metal weightGrams purity makingFeeRial stock'.split(' ');
    const rows = many(ROWS, (index) => [
      `P-${index}`,
      `حلقهٔ ${index}`,
      `Ring ${format}`,
      'jewellery',
      'gold',
      '3.5',
      '750',
      '38000000',
      '5',
    ]);
    expect(await imported('products', '/operator/products/import', [header, ...rows])).toMatchObject({
      rowCount: ROWS,
      problemCount: 0,
    });
    expect((await server.visitor.get('/products?limit=1')).items).toMatchObject([
      { title: `Ring ${format}`, stock: 5 },
    ]);
  });

  test('bars, which one approval brings into the vault', async () => {
    const heldSilver = async () => Number((await admin.get('/operator/vault')).items[1].heldGrams);
    const [before, header] = [await heldSilver(), 'metal weightGrams purity serial receipt costRial'.split(' ')];
    const rows = many(ROWS, (index) => ['silver', '100', '999', `${format}-${index}`, 'R-17', '10000000']);
    expect(await imported('bars proposed', '/operator/vault/import', [header, ...rows])).toMatchObject({
      rowCount: ROWS,
      problemCount: 0,
    });
    const [proposal] = (await admin.get('/operator/approvals')).items;
    expect((await accepted('bars approved', () => server.approve(proposal))).state).toBe('applied');
    expect((await heldSilver()) - before).toBe(20_000_000);
  });

  // Dates are read from 1850 to 2200, so a file this long must repeat some.
  test('holidays', async () => {
    const rows = many(ROWS, (index) => [addDays('1850-01-01', index % 60_000), 'تعطیل']);
    expect(await imported('holidays', '/operator/holidays/import', [['date', 'title'], ...rows])).toMatchObject({
      rowCount: 60_000,
      problemCount: 140_000,
    });
  });

  test('prices', async () => {
    const rows = many(ROWS, (index) => [
      index % 2 ? 'gold' : 'silver',
      addDays('1850-01-01', (index >> 1) % 60_000),
      '100',
      '102',
      '99',
      '101',
    ]);
    expect(
      await imported('prices', '/operator/prices/import', ['metal date open high low close'.split(' '), ...rows]),
    ).toMatchObject({ rowCount: 120_000, problemCount: 80_000 });
  });

  test('and one more is refused', async () => {
    const file = await save([['date', 'title'], ...many(ROWS + 1, () => ['1850-01-01', 'x'])]);
    expect(await refused(`200,001 rows, ${format}`, '/operator/holidays/import', file)).toMatchObject({
      status: 413,
      maxRows: ROWS,
    });
  });
});

describe('files that are, or unpack to, too much', () => {
  const url = '/operator/holidays/import?dryRun=true';
  const filled = (text) => padded(Buffer.concat([Buffer.from('date,title\n'), Buffer.alloc(20 * MB, text)]), 20 * MB);

  test('a file can be 20 MB, and not a byte more', async () => {
    const file = filled(`1850-01-01,${'x'.repeat(150)}\n`);
    expect((await accepted('20 MB of CSV', () => admin.post(url, form({ file })))).rowCount).toBe(1);
    expect(await refused('20 MB and a byte', url, padded(file, 20 * MB + 1))).toMatchObject({ maxMegabytes: 20 });
  });

  test.each([
    ['20 MB of commas', ',', 'Max Record Size'],
    ['20 MB of empty lines', '\n', '200,000 rows'],
    ['20 MB in one cell', 'x', 'Max Record Size'],
  ])('%s', async (what, text, cause) => {
    expect((await refused(what, url, filled(text))).detail).toContain(cause);
  });

  const spaces = () => workbook('', { 'xl/more.xml': Buffer.alloc(1_000 * MB, ' ') });
  /** Says that its gigabyte is one byte in the archive's index, which is all that can be read without unpacking. */
  function lying() {
    const bytes = spaces();
    bytes.writeUInt32LE(1, bytes.lastIndexOf('PK\x01\x02', -1, 'latin1') + 24);
    return bytes;
  }
  const sharedText = `<sst><si><t>${'x'.repeat(MB)}</t></si></sst>`;

  test.each([
    ['a workbook that unpacks to 1 GB', spaces],
    ['the same, lying about its size', lying],
    ['5,000 parts', () => workbook('', Object.fromEntries(many(5_000, (index) => [`${index}.xml`, ''])))],
    ['one cell in row 2,000,000,000', () => workbook(oneCellAt('A', 2_000_000_000))],
    ['one cell in column XFD of row 200,000', () => workbook(oneCellAt('XFD', ROWS))],
    [
      'a text of 1 MB in 10,000 cells',
      () =>
        workbook(
          many(10_000, (index) => `<row r="${index + 1}"><c r="A${index + 1}" t="s"><v>0</v></c></row>`).join(''),
          { 'xl/sharedStrings.xml': sharedText },
        ),
    ],
  ])('%s', async (what, make) => {
    expect(await refused(what, url, make())).toMatchObject({ status: 413, maxUnpackedBytes: 150 * MB });
  });
});

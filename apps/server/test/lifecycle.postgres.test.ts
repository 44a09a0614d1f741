import { execFile, spawn } from 'node:child_process';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { generateKey } from '../src/platform/keyring.ts';
import { apiAt } from './api.ts';
import { connect, createDatabase } from './postgres.ts';
import { MAIN, spawnServer, untilReady } from './spawn-server.ts';
import { postgresUrl, useServer } from './use-server.ts';

const server = useServer();
const METRICS_TOKEN = 'sample-scraper-token';
const PATIENCE = { timeout: 60_000 };
const cli = (env, ...args) => promisify(execFile)(process.execPath, [MAIN, ...args], { env });

/** No provider is called here, and each one's address is a closed port on loopback. */
const liveEnv = async () => ({
  PORT: '0',
  DATA_DIR: tmpdir(),
  DATABASE_URL: await createDatabase(postgresUrl),
  SECRET_KEYS: generateKey(),
  PUBLIC_URL: 'http://127.0.0.1',
  METRICS_TOKEN,
  ZIBAL_MERCHANT: 'sample',
  ZIBAL_URL: 'http://127.0.0.1:9',
  KAVENEGAR_API_KEY: 'sample',
  KAVENEGAR_CODE_TEMPLATE: 'sample',
  KAVENEGAR_URL: 'http://127.0.0.1:9',
});

async function administrator(url) {
  const client = await connect(url);
  onTestFinished(() => client.end());
  return client;
}

test('serve names everything that is missing or malformed, and refuses a sandbox database', async () => {
  await expect(cli({}, 'serve')).rejects.toThrow(/DATABASE_URL.*SECRET_KEYS.*PUBLIC_URL.*SMS/s);
  await expect(cli({ PORT: 'eighty', DATABASE_URL: 'mysql://x' }, 'serve')).rejects.toThrow(/PORT.*DATABASE_URL/s);
  await expect(cli({ ...(await liveEnv()), DATABASE_URL: server.env.DATABASE_URL }, 'serve')).rejects.toThrow(
    'created for sandbox mode',
  );
});

test('serve refuses to start without a key that the stored data needs', async () => {
  const env = await liveEnv();
  await cli(env, 'operator', 'first', 'Sample admin');
  await expect(cli({ ...env, SECRET_KEYS: generateKey() }, 'serve')).rejects.toThrow(
    `${env.SECRET_KEYS.split(':')[0]}, for operators' authenticators: 1`,
  );
});

test('three processes migrate one empty database at once', async () => {
  const env = await liveEnv();
  const runs = await Promise.all([1, 2, 3].map(() => cli(env, 'migrate')));
  expect(runs.map(({ stdout }) => stdout)).toEqual(Array(3).fill('The database is up to date.\n'));
  expect((await cli(env, 'books', 'check')).stdout).toBe('The books are in order.\n');
});

test('without its database a live server is alive, not ready, and says so in its metrics, until it is back', async () => {
  const env = await liveEnv();
  const child = await untilReady(spawn(process.execPath, [MAIN, 'serve'], { env, stdio: ['ignore', 'pipe', 'pipe'] }));
  onTestFinished(() => child.stop());
  const scraper = apiAt(child.url, { token: METRICS_TOKEN });
  const state = async () => [
    (await scraper.send('GET', '/health/live')).status,
    (await scraper.send('GET', '/health')).status,
    /^goldsilver_database_up (\d)/m.exec(await scraper.get('/metrics'))[1],
  ];
  const [admin, name] = [await administrator(postgresUrl), new URL(env.DATABASE_URL).pathname.slice(1)];
  expect((await scraper.send('POST', '/sandbox/traders', {})).status).toBe(404);

  await admin.query(`alter database ${name} allow_connections false`);
  await expect
    .poll(async () => {
      await admin.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [name]);
      return state();
    }, PATIENCE)
    .toEqual([200, 503, '0']);
  await admin.query(`alter database ${name} allow_connections true`);
  await expect.poll(state, PATIENCE).toEqual([200, 200, '1']);
});

test('SIGTERM takes no new request, answers the one in flight, and then ends the process', async () => {
  const child = await spawnServer(server.env);
  onTestFinished(() => child.stop('SIGKILL'));
  const [trader, admin] = [await server.trader({ gold: '1' }), await administrator(server.env.DATABASE_URL)];
  await admin.query('begin; lock table price_alerts in share mode');
  const inFlight = apiAt(child.url, trader).send('POST', '/alerts', { metal: 'gold', price: 9_900_000 });
  const blocked = `select from pg_locks where not granted and relation = 'price_alerts'::regclass
    and pid in (select pid from pg_locks where relation = 'wallets'::regclass)`;
  await vi.waitUntil(async () => (await admin.query(blocked)).rowCount, PATIENCE);

  const exited = child.stop();
  await vi.waitFor(() => expect(apiAt(child.url).get('/health/live')).rejects.toThrow(), PATIENCE);
  await admin.query('commit');
  expect([(await inFlight).status, await exited]).toEqual([200, 0]);
  expect((await trader.get('/alerts')).items).toHaveLength(1);
});

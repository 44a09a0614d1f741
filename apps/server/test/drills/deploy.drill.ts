import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { apiAt, order } from '../api.ts';
import { freePort } from '../postgres.ts';
import { METRICS_TOKEN, startSite } from './start-site.ts';

const PATIENCE = { timeout: 40_000, interval: 250 };

/** A scratch copy of deploy/, with the programs that are run in it. */
function deployFolder() {
  const cwd = mkdtempSync(path.join(tmpdir(), 'goldsilver-deploy-'));
  cpSync(path.resolve(import.meta.dirname, '../../../../deploy'), cwd, { recursive: true });
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const read = (file: string) => readFileSync(path.join(cwd, file), 'utf8');
  const write = (file: string, text: string) => writeFileSync(path.join(cwd, file), text);
  async function serve(program: string, args: string[], env = {}) {
    const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio: 'ignore' });
    await once(child, 'spawn');
    onTestFinished(async () => void (child.kill('SIGKILL') && (await once(child, 'exit'))));
  }
  return { cwd, read, write, serve };
}

test('systemd accepts the unit without a warning', () => {
  const { status, stderr } = spawnSync('systemd-analyze', ['verify', `${deployFolder().cwd}/goldsilver@.service`]);
  expect([status, String(stderr)]).toEqual([0, '']);
});

test('Compose accepts the file, passes any password on whole, and opens only the proxy to the outside', () => {
  const { cwd, write } = deployFolder();
  write('.env', "DOMAIN=gold.example\nPOSTGRES_PASSWORD='a/b#c@d'\nSECRET_KEYS=sample\n");
  const { services } = JSON.parse(String(execFileSync('docker-compose', ['config', '--format=json'], { cwd })));
  expect(services.server.environment).toMatchObject({ PGPASSWORD: 'a/b#c@d', PUBLIC_URL: 'https://gold.example' });
  expect(Object.keys(services).filter((name) => services[name].ports)).toEqual(['proxy']);
});

test('Caddy serves TLS, and no request fails while a server stops', async () => {
  const [site, { cwd, read, write, serve }, port] = [await startSite(), deployFolder(), await freePort()];
  // Its own certificate authority, trusted by this drill alone.
  const options = [
    'admin off',
    'local_certs',
    'skip_install_trust',
    'auto_https disable_redirects',
    'default_bind 127.0.0.1',
  ];
  write('Caddyfile.drill', `{\n${options.join('\n')}\n}\nimport Caddyfile\n`);
  await serve('caddy', ['run', '--adapter=caddyfile', '--config=Caddyfile.drill'], {
    DOMAIN: `127.0.0.1:${port}`,
    SERVERS: site.children.map(({ url }) => new URL(url).host).join(' '),
    XDG_DATA_HOME: cwd,
    XDG_CONFIG_HOME: cwd,
  });
  async function status() {
    const ca = read('caddy/pki/authorities/local/root.crt');
    const [response] = await once(get(`https://127.0.0.1:${port}/health`, { ca }), 'response');
    return response.resume().statusCode;
  }
  await expect.poll(status, PATIENCE).toBe(200);

  const [statuses, stopped] = [new Set(), site.children[1].stop()];
  for (let count = 0; count < 50; count++) statuses.add(await status());
  expect([statuses, await stopped]).toEqual([new Set([200]), 0]);
});

test('each alert is raised in Prometheus by the trouble that it names', { timeout: 240_000 }, async () => {
  const [site, { cwd, read, write, serve }, port] = [await startSite(), deployFolder(), await freePort()];
  const [server, targets] = [site.server(), site.children.map(({ url }) => new URL(url).host)];
  write('metrics-token', METRICS_TOKEN);
  execFileSync('promtool', ['check', 'config', 'prometheus.yaml'], { cwd });
  write(
    'prometheus.yaml',
    read('prometheus.yaml')
      .replace(/targets: .*/, `targets: ${JSON.stringify(targets)}`)
      .replace('scrape_interval: 15s', 'scrape_interval: 5s')
      .replace('evaluation_interval: 15s', 'evaluation_interval: 1s'),
  );
  await serve('prometheus', ['--config.file=prometheus.yaml', `--web.listen-address=127.0.0.1:${port}`]);
  const prometheus = apiAt(`http://127.0.0.1:${port}`);
  const raised = async () => (await prometheus.get('/api/v1/alerts')).data.alerts.map(({ labels }) => labels.alertname);
  const proven = [];
  async function expectRaised(...names: string[]) {
    await expect.poll(raised, PATIENCE).toEqual(expect.arrayContaining(names));
    proven.push(...names);
  }

  await server.visitor.post('/sandbox/prices/resume');
  await vi.waitFor(async () => {
    const { data } = await prometheus.get('/api/v1/query?query=sum(goldsilver_database_up)');
    expect(data.result[0].value[1]).toBe('2');
  }, PATIENCE);
  expect(await raised()).toEqual([]);

  await server.price();
  const [trader, operator] = [await server.trader({ rial: '900000000000' }), await server.operator()];
  await trader.post('/withdrawals', { amountRial: '500000', cardId: trader.cardId });
  await server.visitor.post('/sandbox/vault', { metal: 'gold', freeGrams: '1' });
  await operator.post('/operator/prices', { metal: 'gold', buy: 18_000_000, sell: 17_900_000 });
  await expectRaised('PriceHeld', 'CoverLow');

  await server.passSeconds(14 * 86_400);
  await site.query(`update wallets set balance = balance + 1 where user_id = '${trader.id}'`);
  await (await server.operator()).get('/operator/books/check');
  await expectRaised('StalePrice', 'PayaOverdue', 'BooksCheckFailed');

  await site.children[1].stop();
  await site.hold('lock table holdings');
  void Promise.allSettled(Array.from({ length: 3_000 }, () => trader.post('/orders', order('buy', { grams: '1' }))));
  await expectRaised('ServerDown', 'CommandsQueueing');

  site.cluster.crash();
  const probing = setInterval(() => Promise.allSettled([server.visitor.get('/health')]), 500);
  await expectRaised('DatabaseAway', 'RequestsFailing').finally(() => clearInterval(probing));
  expect(proven.sort()).toEqual(
    read('alerts.yaml')
      .match(/(?<=alert: )\w+/g)
      .sort(),
  );
});

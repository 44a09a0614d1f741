import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { apiAt, balances, order, withId } from '../api.ts';
import { findPostgres, startCluster } from '../postgres.ts';
import { buyThrough } from './buy-through.ts';
import { startSite, timed } from './start-site.ts';

const buy = order('buy', { grams: '1' });

test('both servers outlive a crash of PostgreSQL', async () => {
  const site = await startSite();
  await buyThrough(site, () =>
    timed('Healthy after the crash', async () => {
      site.cluster.crash();
      site.cluster.start();
      await site.untilHealthy();
    }),
  );
});

test('commits whose answers are lost are neither lost nor doubled', async () => {
  const site = await startSite();
  let [commits, dropped] = [0, 0];
  const unknown = await buyThrough(site, async () => {
    // Runs of eight outlast the server's own retries, so customers must repeat their requests too.
    site.proxy.dropsCommit = () => commits++ % 20 < 8 && ++dropped > 0;
    while (dropped < 300) await sleep(100);
    site.proxy.dropsCommit = () => false;
  });
  expect(unknown).toBeGreaterThan(0);
});

test('a database time-out is a 503, and the retry charges once', async () => {
  const site = await startSite();
  const [trader, id] = [await site.server().trader({ rial: '100000000' }), withId()];
  await buyThrough(site, async () => {
    const release = await site.hold('lock table holdings');
    const answers = await Promise.all([
      timed('Order refused', () => trader.send('POST', '/orders', buy, id)),
      timed('Read refused', () => apiAt(site.server(1).url, trader).send('GET', '/portfolio')),
    ]);
    await release();
    expect(answers.map(({ status, body }) => [status, body.code])).toEqual(Array(2).fill([503, 'unavailable']));
  });
  expect(await balances(trader)).toMatchObject({ rial: '100000000', gold: '0.000' });

  await site.server().price();
  const retries = await Promise.all(
    [0, 1].map((index) => apiAt(site.server(index).url, trader).send('POST', '/orders', buy, id)),
  );
  expect(retries[0].body).toEqual(retries[1].body);
  expect(await balances(trader)).toMatchObject({ rial: '90955000', gold: '1.000' });
});

test('failover to a synchronous standby loses nothing, though the primary vanishes without a word', async () => {
  const site = await startSite();
  const standby = await startCluster(findPostgres(), {}, site.cluster);
  onTestFinished(standby.stop);
  await site.query(`alter system set synchronous_standby_names = '*'`);
  await site.query('select pg_reload_conf()');
  await site.untilRow(`select from pg_stat_replication where sync_state = 'sync'`);
  const trader = await site.server().trader({ rial: '100000000' });

  const unknown = await buyThrough(site, async () => {
    await sleep(2_000);
    site.proxy.goSilent();
    site.cluster.crash();
    standby.promote();
    site.proxy.target = standby.url;
    await timed('Trading on the standby', async () => {
      await site.untilHealthy();
      for (const index of [0, 1]) await apiAt(site.server(index).url, trader).post('/orders', buy);
    });
  });
  expect(unknown).toBeGreaterThan(0);

  await site.server().price(9_100_000, 9_050_000);
  await expect.poll(async () => JSON.stringify(await site.server(1).visitor.get('/prices'))).toContain('9100000');
});

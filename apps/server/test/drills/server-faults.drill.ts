import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { apiAt, balances, order } from '../api.ts';
import { identityForm, newPhone, signIn } from '../people.ts';
import { buyThrough } from './buy-through.ts';
import { startSite, timed } from './start-site.ts';

const KILLS = Number(process.env.KILLS ?? 100);

test(`${KILLS} kills of a server lose and double nothing`, { timeout: 0 }, async () => {
  const site = await startSite();
  const unknown = await buyThrough(site, async () => {
    for (let kill = 0; kill < KILLS; kill++) {
      await site.children[kill % 2].stop('SIGKILL');
      await site.restart(kill % 2);
      await sleep(100);
    }
  });
  expect(unknown).toBeGreaterThan(0);
});

test('a task that a killed server was running is taken over within 30 s', async () => {
  const site = await startSite();
  await site.children[0].stop();
  const customer = await signIn(site.server(1), newPhone());
  // The review is held up just long enough to queue a lock behind it, which then stops its task half-way.
  const letReviewIn = await site.hold('lock table kyc_documents');
  const submitted = customer.post('/kyc', await identityForm());
  await site.untilRow(`select from pg_locks where not granted and relation = 'kyc_documents'::regclass`);
  const holding = site.hold('lock table identity_reviews');
  await site.untilRow(`select from pg_locks where not granted and relation = 'identity_reviews'::regclass`);
  await letReviewIn();
  const [release] = await Promise.all([holding, submitted]);
  const task = `select from pgboss.job where data->>'name' = 'kyc.checkMobile'`;
  await site.untilRow(`${task} and state = 'active'`);

  await site.children[1].stop('SIGKILL');
  await release();
  await site.restart(0);
  await timed('Task taken over', () => site.untilRow(`${task} and state = 'completed'`));
});

test('a frozen server loses its hold on a wallet and on a job, and does nothing twice when it wakes', async () => {
  const site = await startSite();
  const trader = await site.server().trader({ rial: '100000000' });
  const waiting = await trader.post('/orders', order('buy', { grams: '1', limitPrice: 8_000_000 }));
  await site.server().price(100_000, 99_000, 'silver');

  // The second server queues for both locks, is frozen, and is then handed them.
  const release = await site.hold(`select from wallets where user_id = '${trader.id}' for update;
    select pg_advisory_xact_lock(hashtextextended('job trading.fillCrossedOrders ', 0))`);
  void Promise.allSettled([
    apiAt(site.server(1).url, trader).post('/alerts', { metal: 'gold', price: 9_900_000 }),
    site.server(1).price(),
  ]);
  await site.untilRow(`select from pg_locks where not granted having count(distinct locktype) = 2`);
  process.kill(site.children[1].pid, 'SIGSTOP');
  await release();

  void Promise.allSettled([site.server().price(8_000_000, 7_950_000)]);
  await timed('Order filled past the frozen locks', () =>
    vi.waitFor(async () => expect((await trader.get(`/orders/${waiting.id}`)).status).toBe('filled'), 40_000),
  );
  process.kill(site.children[1].pid, 'SIGCONT');
  await site.untilHealthy();
  await site.server(1).price();
  expect(await balances(trader)).toMatchObject({ rial: '91960000', gold: '1.000' });
  await site.checkBooks();
});

test('a server frozen under load loses and doubles nothing', async () => {
  const site = await startSite();
  const unknown = await buyThrough(site, async () => {
    process.kill(site.children[1].pid, 'SIGSTOP');
    await sleep(20_000);
    process.kill(site.children[1].pid, 'SIGCONT');
  });
  expect(unknown).toBeGreaterThan(0);
});

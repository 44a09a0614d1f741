import { expect, test } from 'vitest';
import { apiAt, balances } from '../api.ts';
import { buyThrough } from './buy-through.ts';
import { startSite } from './start-site.ts';

const DAYS_DOWN = 40;

test(`after ${DAYS_DOWN} days with both servers down, each missed job runs once`, async () => {
  const site = await startSite();
  const server = site.server();
  await server.moveClock('2032-01-03T08:00:00Z');
  await server.price();
  await server.price(100_000, 99_000, 'silver');
  const [saver, borrower, leaver] = [
    await server.trader({ rial: '90450000' }),
    await server.trader({ silver: '200', rial: '6000000' }),
    await server.trader({ rial: '2000000' }),
  ];
  await saver.post('/plans', { metal: 'gold', amountRial: '9045000', every: 'week' });
  const facility = await borrower.post('/facilities', { metal: 'gold', principalRial: '6000000', termMonths: 6 });
  await (await server.operator()).post(`/operator/facilities/${facility.id}/approve`);
  await leaver.post('/withdrawals', { amountRial: '500000', cardId: leaver.cardId });
  await expect.poll(() => balances(saver), { timeout: 10_000 }).toMatchObject({ gold: '1.000' });

  await Promise.all(site.children.map((child) => child.stop('SIGKILL')));
  // The clock is moved in the table, so that nothing but the servers' own timers can run the jobs.
  await site.query(`update installation set clock_offset_ms = clock_offset_ms + ${DAYS_DOWN * 86_400_000}`);
  await Promise.all([site.restart(0), site.restart(1)]);

  const outcome = async () => {
    const [counts] = await site.query(`select
      (select count(*)::int from paya_batches where built_at > '2032-02-01') as batches,
      (select count(*)::int from reserve_statements where date > '2032-01-03') as statements,
      (select count(*)::int from books_checks where day > '2032-01-03' and ok) as audits`);
    const [saved, borrowed, left] = await Promise.all(
      [saver, borrower, leaver].map((person) => balances(apiAt(site.server().url, person))),
    );
    return { ...counts, saved: saved.gold, afterInstalment: borrowed.rial, afterWithdrawal: left.rial };
  };
  const once = {
    batches: 1,
    statements: 1,
    audits: 1,
    saved: '2.000',
    afterInstalment: '5003165',
    afterWithdrawal: '1500000',
  };
  // A plan waits for a fresh price, and so for its job's second round, a minute after the start.
  await buyThrough(site, () => expect.poll(outcome, { timeout: 80_000, interval: 500 }).toEqual(once));

  await Promise.all([0, 1].map((index) => site.server(index).passSeconds(1)));
  expect(await outcome()).toEqual(once);
});

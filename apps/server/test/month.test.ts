import { expect, test } from 'vitest';
import { balances, order } from './api.ts';
import { useServer } from './use-server.ts';

const server = useServer();

test("one customer's month", async () => {
  const [trader, operator] = [await server.trader(), await server.operator()];
  const holds = async (rial, gold) => expect(await balances(trader)).toMatchObject({ rial, gold });
  const gold = async () => (await trader.get('/portfolio')).holdings[0];
  async function deposit(amountRial) {
    const { id } = await trader.post('/deposits', { amountRial, cardId: trader.cardId });
    await server.visitor.post(`/sandbox/deposits/${id}/pay`);
    await server.passSeconds(120);
    await server.price();
  }

  await deposit('100000000');
  expect((await trader.post('/orders', order('buy', { amountRial: '100000000' }))).trades[0].commissionRial).toBe(
    '497475',
  );
  await holds('7525', '11.055');
  await deposit('50000000');
  await server.passSeconds(1);
  await holds('50007525', '11.055');

  await trader.post('/orders', order('buy', { grams: '5', limitPrice: 8_800_000 }));
  expect((await balances(trader)).lockedRial).toBe('44220000');
  await server.price(8_750_000, 8_700_000);
  await holds('6038775', '16.055');
  expect((await gold()).avgCostPerGram).toBe(8_922_143);

  await server.price(9_450_000, 9_400_000);
  await trader.post('/orders', order('sell', { grams: '3' }));
  await holds('34097775', '13.055');
  expect((await gold()).realisedProfitRial).toBe('1433572');

  await server.moveClock(
    (await trader.post('/withdrawals', { amountRial: '20000000', cardId: trader.cardId })).cycleAt,
  );
  await holds('14097775', '13.055');

  await trader.post('/transfers', { metal: 'gold', grams: '2', recipientCode: 'SILENT' });
  await server.passSeconds(60);
  await holds('14097775', '11.055');
  expect(116_478_572 - Number((await gold()).costRial)).toBe(17_844_285);

  await server.price(9_450_000, 9_400_000);
  const { id } = await trader.post('/facilities', { metal: 'gold', principalRial: '6000000', termMonths: 6 });
  await operator.post(`/operator/facilities/${id}/approve`);
  expect(await trader.get('/portfolio')).toMatchObject({
    totalRial: '123953410',
    netWorthRial: '117953410',
    wallet: { balanceRial: '14105010' },
    holdings: [{ grams: '11.686', lockedGrams: '0.631', profitRial: '5251163', profitPercent: '5.02' }, {}],
  });
});

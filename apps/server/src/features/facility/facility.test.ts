import { addDays } from '@goldsilver/domain/calendar';
import { expect, test } from 'vitest';
import { balances, order } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
const request = { metal: 'gold', principalRial: '6000000', termMonths: 6 };
const noonOn = (day) => server.moveClock(`${day}T08:30:00Z`);

/** The customer's own assets are silver, so that their wallet and gold show only the facility. */
async function approved(rial = '0') {
  const [trader, operator] = [await server.trader({ silver: '200', rial }), await server.operator('finance')];
  const { id } = await trader.post('/facilities', request);
  return {
    trader,
    operator,
    facility: await operator.post(`/operator/facilities/${id}/approve`),
    read: () => trader.get(`/facilities/${id}`),
  };
}

test('6,000,000 at 9,000,000 gives 0.663 g, locked, and 3,165 in change', async () => {
  const { trader, facility } = await approved();
  expect([facility.state, facility.instalments.map(({ amountRial }) => amountRial)]).toEqual([
    'active',
    Array(6).fill('1000000'),
  ]);
  expect(await balances(trader)).toMatchObject({ rial: '3165', gold: '0.663', lockedGold: '0.663' });
  expect((await trader.refused('/orders', order('sell', { grams: '0.1' }))).code).toBe('insufficient_metal');
  expect((await trader.refused('/facilities', request)).code).toBe('not_eligible');
});

test('the limit is half of free assets, and approval checks it and the price again', async () => {
  const [trader, operator] = [await server.trader({ rial: '12000000' }), await server.operator()];
  expect(await trader.refused('/facilities', { ...request, principalRial: '6000001' })).toMatchObject({
    code: 'not_eligible',
    limitRial: '6000000',
  });
  const url = `/operator/facilities/${(await trader.post('/facilities', request)).id}/approve`;
  const { id } = await trader.post('/withdrawals', { amountRial: '500000', cardId: trader.cardId });
  expect((await operator.refused(url)).code).toBe('not_eligible');
  await trader.post(`/withdrawals/${id}/cancel`);
  await server.passSeconds(61);
  expect((await operator.refused(url)).code).toBe('stale_price');
});

test('it is reminded, collected, paid early, and unlocks with the last rial', async () => {
  const { trader, facility, read } = await approved('6000000');
  await noonOn(addDays(facility.instalments[0].dueDate, -2));
  await noonOn(addDays(facility.instalments[0].dueDate, -1));
  expect(
    (await trader.get('/notices')).items.filter(({ title }) => title === 'An instalment is coming up'),
  ).toHaveLength(1);
  await noonOn(facility.instalments[2].dueDate);
  expect(await read()).toMatchObject({ state: 'active', owedRial: '3000000' });
  expect((await trader.post(`/facilities/${facility.id}/pay`, { all: false })).lockedGrams).toBe('0.663');
  expect((await trader.post(`/facilities/${facility.id}/pay`, { all: true })).state).toBe('repaid');
  expect(await balances(trader)).toMatchObject({ rial: '3165', lockedGold: '0.000' });
});

test.each([
  [12_000_000, { state: 'repaid', owedRial: '0' }, { rial: '11840', gold: '0.327', lockedGold: '0.000' }],
  [5_000_000, { state: 'defaulted', owedRial: '701575' }, { rial: '0', gold: '0.000' }],
])('default begins on day 31, and a sale at %d takes only enough', async (sell, after, left) => {
  const { trader, operator, facility, read } = await approved('1996835');
  const sale = `/operator/facilities/${facility.id}/sell`;
  await noonOn(addDays(facility.instalments[2].dueDate, 30));
  expect([await read(), (await operator.refused(sale)).code]).toMatchObject([
    { state: 'active', owedRial: '4000000' },
    'nothing_to_sell',
  ]);
  await server.passSeconds(86_400);
  expect((await operator.get('/operator/facilities?standing=late&state=defaulted')).items[0].id).toBe(facility.id);
  await server.price(sell, sell);
  expect([await operator.post(sale), await balances(trader)]).toMatchObject([after, left]);
});

import { expect, test } from 'vitest';
import { address, balances } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

test.each([
  ['gold', '0.499', '0.500'],
  ['silver', '2.499', '2.500'],
])('%s under its minimum is refused, and the minimum itself is not', async (metal, grams, minimumGrams) => {
  const trader = await server.trader({ [metal]: '3', rial: '1500000' });
  expect(await trader.refused('/deliveries', { metal, grams, address })).toMatchObject({
    code: 'below_minimum',
    minimumGrams,
  });
  const { id } = await trader.post('/deliveries', { metal, grams: minimumGrams, address });
  expect((await balances(trader)).lockedRial).toBe('1500000');
  await trader.post(`/deliveries/${id}/cancel`);
  expect(await balances(trader)).toMatchObject({ rial: '1500000', lockedRial: '0' });
});

test("what is not packed goes back, the bar leaves the vault's list, and hand-over takes the customer's code", async () => {
  const [trader, operator] = [await server.trader({ gold: '2', rial: '1500000' }), await server.operator()];
  const bar = {
    metal: 'gold',
    direction: 'in',
    weightGrams: '1',
    purity: 995,
    serial: 'S-1',
    receipt: 'R-1',
    costRial: '0',
  };
  const bringIn = async () => (await server.approve(await operator.post('/operator/vault/movements', bar))).state;
  expect([await bringIn(), await bringIn()]).toEqual(['applied', 'failed']);

  const { id } = await trader.post('/deliveries', { metal: 'gold', grams: '2', address });
  const url = `/operator/deliveries/${id}/state`;
  await operator.post(url, { state: 'preparing' });
  await operator.post(url, { state: 'shipped', grams: '1.326', serials: 'S-۱', shipmentCode: 'P-1' });
  expect(await balances(trader)).toEqual({ rial: '0', lockedRial: '0', gold: '0.674', lockedGold: '0.000' });
  const { handoverCode } = await trader.get(`/deliveries/${id}`);
  expect(
    (await operator.refused(url, { state: 'delivered', code: handoverCode === '111111' ? '222222' : '111111' })).code,
  ).toBe('wrong_handover_code');
  expect(await operator.post(url, { state: 'delivered', code: handoverCode })).toEqual({ id, state: 'delivered' });
  expect(await bringIn()).toBe('applied');
  const logged = await server.services.db
    .selectFrom('audit_log')
    .select('after')
    .where('action', '=', 'delivery.move')
    .orderBy('id')
    .execute();
  expect(logged.at(-1).after).toEqual({ state: 'delivered' });
});

test('a delivery asked for before the account was frozen is not shipped, and can be cancelled', async () => {
  const [trader, operator] = [await server.trader({ gold: '2', rial: '1500000' }), await server.operator()];
  const { id } = await trader.post('/deliveries', { metal: 'gold', grams: '2', address });
  const url = `/operator/deliveries/${id}/state`;
  await operator.post(url, { state: 'preparing' });
  await trader.post('/me/freeze');
  expect(
    (await operator.refused(url, { state: 'shipped', grams: '2', serials: 'S-2', shipmentCode: 'P-2' })).reason,
  ).toBe('frozen');
  await trader.post(`/deliveries/${id}/cancel`);
  expect(await balances(trader)).toEqual({ rial: '1500000', lockedRial: '0', gold: '2.000', lockedGold: '0.000' });
});

test.each([
  ['AB 12', 'ab۱۲', 'X-9، ab ۱۲'],
  ['ج-۳۴', 'ج-34', 'X-9 ج-34'],
])('bar %s is the same bar as %s, and leaves the list when "%s" ships', async (serial, retyped, serials) => {
  const [trader, operator] = [await server.trader({ gold: '2', rial: '1500000' }), await server.operator()];
  const move = async (direction, serial) => {
    const bar = { metal: 'gold', direction, weightGrams: '1', purity: 750, serial, receipt: 'R-2', costRial: '0' };
    return (await server.approve(await operator.post('/operator/vault/movements', bar))).state;
  };
  expect([
    await move('in', serial),
    await move('in', retyped),
    await move('out', retyped),
    await move('in', serial),
  ]).toEqual(['applied', 'failed', 'applied', 'applied']);

  const { id } = await trader.post('/deliveries', { metal: 'gold', grams: '1', address });
  for (const step of [{ state: 'preparing' }, { state: 'shipped', grams: '1', serials, shipmentCode: 'P-3' }])
    await operator.post(`/operator/deliveries/${id}/state`, step);
  expect(await move('out', serial)).toBe('failed');
});

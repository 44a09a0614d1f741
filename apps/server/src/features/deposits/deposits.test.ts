import { expect, test } from 'vitest';
import { balances } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

test.each([
  ['paid', 'settled', '500000'],
  ['failed', 'failed', '0'],
])('a payment %s on the local page ends %s, in the card history too', async (state, status, rial) => {
  const trader = await server.trader();
  const { id, redirectUrl } = await trader.post('/deposits', { amountRial: '500000', cardId: trader.cardId });
  const page = (await server.visitor.send('GET', redirectUrl)).headers.get('location');
  await server.visitor.send(
    'GET',
    (await server.visitor.send('POST', page, new URLSearchParams({ state }))).headers.get('location'),
  );
  await trader.delete(`/cards/${trader.cardId}`);
  expect([
    (await balances(trader)).rial,
    (await trader.get(`/cards/${trader.cardId}/transactions`)).items,
  ]).toMatchObject([rial, [{ id, type: 'deposit', status }]]);
  expect((await trader.refused('/deposits', { amountRial: '500000', cardId: trader.cardId })).code).toBe(
    'card_not_verified',
  );
});

test("a deposit outside the limits is refused, and another customer's is not found", async () => {
  const trader = await server.trader();
  const deposit = (amountRial) => trader.send('POST', '/deposits', { amountRial, cardId: trader.cardId });
  expect([(await deposit('9999')).body.code, (await deposit('4000000001')).body.code]).toEqual([
    'below_minimum',
    'above_maximum',
  ]);
  const { id } = (await deposit('10000')).body;
  expect((await (await server.trader()).send('GET', `/deposits/${id}`)).status).toBe(404);
});

import { shebaOf } from '@goldsilver/domain/identifiers';
import { expect, test } from 'vitest';
import { balances } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
const cardNumber = '۶۰۳۷ ۹۹۱۲ ۳۴۵۶ ۷۸۹۳';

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

test('a card is shown masked with its bank, and adding it twice keeps one', async () => {
  const trader = await server.trader();
  const card = await trader.post('/cards', { cardNumber, iban: 'IR930660000000000000012345' });
  expect(card).toMatchObject({ cardNumberMasked: '603799******7893', bankName: 'Dey', verified: true });
  expect((await trader.post('/cards', { cardNumber, iban: '930660000000000000012345' })).id).toBe(card.id);
  expect((await (await server.trader()).refused('/deposits', { amountRial: '500000', cardId: card.id })).status).toBe(
    404,
  );
});

test("another person's Sheba is refused, and one with no answer waits for an operator", async () => {
  const trader = await server.trader();
  expect(await trader.refused('/cards', { cardNumber, iban: shebaOf('0170000000000009990001') })).toMatchObject({
    code: 'card_not_verified',
    field: 'iban',
  });
  const { id: cardId } = await trader.post('/cards', { cardNumber, iban: shebaOf('0170000000000009990002') });
  expect((await trader.refused('/deposits', { amountRial: '500000', cardId })).code).toBe('card_not_verified');
  await (await server.operator('compliance')).post(`/operator/cards/${cardId}/verify`);
  expect((await trader.post('/deposits', { amountRial: '500000', cardId })).status).toBe('pending');
});

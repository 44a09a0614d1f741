import { shebaOf } from '@goldsilver/domain/identifiers';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
const cardNumber = '۶۰۳۷ ۹۹۱۲ ۳۴۵۶ ۷۸۹۳';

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

test('a rejected card shows the reason, and cannot then be verified', async () => {
  const [trader, operator] = [await server.trader(), await server.operator('compliance')];
  const { id } = await trader.post('/cards', { cardNumber, iban: shebaOf('0170000000000009990002') });
  await operator.post(`/operator/cards/${id}/reject`, { reason: 'Another name' });
  expect((await operator.refused(`/operator/cards/${id}/verify`)).code).toBe('already_decided');
  expect((await trader.get('/cards')).items[0]).toMatchObject({
    id,
    verified: false,
    state: 'rejected',
    note: 'Another name',
  });
});

test.each([
  ['cardNumber', { cardNumber: '6037991234567894' }],
  ['iban', { cardNumber, iban: 'IR940660000000000000012345' }],
])('a %s with a wrong checksum is refused by name', async (field, card) => {
  expect(await (await server.trader()).refused('/cards', card)).toMatchObject({ code: 'invalid_request', field });
});

test('the Sheba is looked up when left out, the number is stored sealed, and only its owner removes the card', async () => {
  const trader = await server.trader();
  const { id, iban } = await trader.post('/cards', { cardNumber });
  const stored = await server.services.db.selectFrom('bank_cards').selectAll().where('id', '=', id).executeTakeFirst();
  expect([iban.slice(4), stored.sealed_number.includes('6037991234567893')]).toEqual(['0170000000000000007893', false]);
  expect((await (await server.trader()).send('DELETE', `/cards/${id}`)).status).toBe(404);
  await trader.delete(`/cards/${id}`);
  expect((await trader.get('/cards')).items).toMatchObject([{ id: trader.cardId }]);
});

import { formatDigits } from '@goldsilver/domain/format';
import { trackingNumber } from '@goldsilver/domain/tracking';
import { expect, test } from 'vitest';
import { address, form, sampleBar } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

async function readLog(query, language = 'en') {
  const url = `/operator/audit?${new URLSearchParams({ limit: 200, ...query })}`;
  return (await (await server.operator()).send('GET', url, undefined, { 'accept-language': language })).body;
}

test('a change reads in words with its units, typed text stays as it was, and a hand-over code is not shown', async () => {
  const [trader, operator] = [await server.trader({ gold: '2', rial: '2000000' }), await server.operator()];
  const { id } = await trader.post('/deliveries', { metal: 'gold', grams: '1.5', address });
  const move = (body) => operator.post(`/operator/deliveries/${id}/state`, body);
  await move({ state: 'preparing' });
  await move({ state: 'shipped', grams: '1.327', serials: 'A-1', shipmentCode: 'gold' });
  await move({ state: 'delivered', code: (await trader.get(`/deliveries/${id}`)).handoverCode });
  expect((await readLog({ subjectId: trader.id }, 'fa')).items.slice(0, 2)).toMatchObject([
    { after: 'وضعیت: تحویل‌شده' },
    {
      subject: expect.stringContaining(trader.phone),
      before: `شمارهٔ پیگیری: ${trackingNumber(id)}\nوضعیت: در حال آماده‌سازی`,
      after: 'وضعیت: ارسال‌شده\nوزن: ۱٫۳۲۷ گرم\nشمارهٔ سریال: A-1\nکد مرسوله: gold',
    },
  ]);
});

test('the log is searched by customer, setting, action or operator, in either language', async () => {
  const [trader, operator] = [await server.trader(), await server.operator()];
  await operator.post(`/operator/customers/${trader.id}/freeze`, { reason: 'Lost phone' });
  await operator.put('/operator/settings/trading.maxOpenOrders', { value: 1_500 });
  const find = async (q) => (await readLog({ q })).items.map(({ action }) => action);
  for (const q of [formatDigits(trader.phone, 'fa'), trader.id, 'froze', 'مسدود كردن', 'customers.freeze'])
    expect([q, await find(q)]).toEqual([q, ['customers.freeze']]);
  expect((await readLog({ q: 'سفارش های باز' }, 'fa')).items).toMatchObject([{ before: '۲۰۰', after: '۱٬۵۰۰' }]);
  const { username } = (await operator.get('/operator/operators')).items.find(({ id }) => id === operator.id);
  expect(await find(username.toUpperCase())).toEqual(['settings.change', 'customers.freeze']);
  expect(await find(', -')).toEqual([]);
});

test("a day's actions leave no code or English key in the Persian log", async () => {
  await server.price();
  const [trader, operator] = [await server.trader({ rial: '90000000' }), await server.operator()];
  const [sample, bar] = ['نمونه', await sampleBar(server)];
  const [{ id: start }] = (await readLog({})).items;
  const facility = await trader.post('/facilities', { metal: 'gold', principalRial: '6000000', termMonths: 6 });
  await operator.post(`/operator/facilities/${facility.id}/approve`);
  const order = await trader.post('/store-orders', {
    items: [{ productId: bar.id, qty: 1 }],
    payWith: 'wallet',
    address,
  });
  await operator.post(`/operator/store-orders/${order.id}/state`, { state: 'packed' });
  const deposit = await trader.post('/deposits', { amountRial: '700000', cardId: trader.cardId });
  await operator.post(`/operator/deposits/${deposit.id}/close`, { reason: sample, reverse: false });
  const metal = { metal: 'gold', weightGrams: '5', purity: 995 };
  const product = { ...metal, sku: '7', titleFa: sample, titleEn: sample, kind: 'goldBar', makingFeeRial: '5' };
  for (const stock of [1, 2]) await operator.post('/operator/products', { ...product, stock });
  await server.approve(
    await operator.post('/operator/vault/movements', { ...metal, direction: 'in', receipt: sample, costRial: '9' }),
  );
  await server.approve(
    await operator.post('/operator/transfers', { phone: trader.phone, metal: 'gold', grams: '1', externalRef: '12' }),
  );
  await operator.post('/operator/books/bank', { kind: 'expense', amountRial: '5', day: '2032-05-03', reference: '1' });
  await operator.post('/operator/holidays/import', form({ file: Buffer.from('date,title\n2040-01-01,\n2040-01-02,') }));
  await operator.delete('/operator/holidays/2040-01-01');
  await operator.post('/operator/slots', { date: '2040-01-03', times: '10:00' });
  await operator.post('/operator/replies', { text: sample });
  await operator.put('/operator/halts/gold.buy', { fa: sample, en: sample });
  await operator.delete('/operator/halts/gold.buy');
  await operator.post('/operator/prices', { metal: 'gold', buy: 12_000_000, sell: 11_900_000 });
  const [held] = (await operator.get('/operator/prices')).held;
  await (await server.operator()).post(`/operator/prices/held/${held.id}`, { state: 'discarded' });
  await operator.get('/operator/books/journal?account=commission&from=2027-01-01&format=csv');

  const { items, columns } = await readLog({}, 'fa');
  const { choices } = columns.find(({ key }) => key === 'action');
  const shown = items
    .filter(({ id }) => id > start)
    .map(({ action, subject, before, after }) => [choices[action]?.fa ?? action, subject, before, after].join(' '));
  expect(shown).toHaveLength(21);
  expect(shown.filter((text) => /[a-z{}]/i.test(text))).toEqual([]);
});

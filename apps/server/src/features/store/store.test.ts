import { expect, test } from 'vitest';
import { address, balances, form, sampleBar } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
const cart = async (payWith, more) => ({
  items: [{ productId: (await sampleBar(server)).id, qty: 1 }],
  payWith,
  address,
  ...more,
});
const freeGold = async () => Number((await (await server.operator()).get('/operator/vault')).items[0].freeGrams);

test('a 1 g bar at 995 costs 11,940,000 plus its making fee, or 1.383 held grams', async () => {
  expect(await sampleBar(server)).toMatchObject({ priceRial: '12440000', priceGrams: '1.383', stock: 20 });
});

test.each([
  ['wallet', { rial: '7560000', gold: '2.000' }],
  ['metal', { rial: '20000000', gold: '0.617' }],
])('paid from the %s and cancelled, exactly the same comes back', async (payWith, paid) => {
  const trader = await server.trader({ rial: '20000000', gold: '2' });
  const before = await trader.get('/portfolio');
  const { id } = await trader.post('/store-orders', await cart(payWith));
  expect([await balances(trader), (await sampleBar(server)).stock]).toMatchObject([paid, 19]);
  await server.price(9_900_000, 9_800_000);
  await trader.post(`/store-orders/${id}/cancel`);
  await server.price();
  expect([await trader.get('/portfolio'), (await sampleBar(server)).stock]).toEqual([before, 20]);
});

test('each refusal names its figure, and moves nothing', async () => {
  const trader = await server.trader({ rial: '12000000', gold: '1' });
  const refusal = async (...args) => trader.refused('/store-orders', await cart(...args));
  expect(await refusal('wallet', { items: [{ productId: (await sampleBar(server)).id, qty: 21 }] })).toMatchObject({
    code: 'out_of_stock',
    stock: 20,
  });
  expect(await refusal('wallet', { maxTotalRial: '12439999' })).toMatchObject({
    code: 'price_moved',
    totalRial: '12440000',
  });
  expect(await refusal('wallet')).toMatchObject({ code: 'insufficient_funds', neededRial: '12440000' });
  expect(await refusal('metal')).toMatchObject({ code: 'insufficient_metal', neededGrams: '1.383' });
  await server.passSeconds(61);
  expect([(await refusal('wallet')).code, (await sampleBar(server)).stock]).toEqual(['stale_price', 20]);
});

test('metal paid cannot be resold before shipment, and the customer has 30 minutes to cancel', async () => {
  const [trader, operator, free] = [
    await server.trader({ gold: '2' }),
    await server.operator('fulfilment'),
    await freeGold(),
  ];
  const { id } = await trader.post(
    '/store-orders',
    await cart('metal', { address: { ...address, line: '<script>x</script>' } }),
  );
  const url = `/operator/store-orders/${id}`;
  await server.passSeconds(1_801);
  expect([(await trader.refused(`/store-orders/${id}/cancel`)).code, await freeGold()]).toEqual(['too_late', free]);
  expect([await operator.get(`${url}/slip`), await trader.get(`/store-orders/${id}/invoice`)]).toEqual(
    Array(2).fill(expect.stringContaining('&lt;script&gt;')),
  );
  await operator.post(`${url}/state`, { state: 'packed' });
  await operator.post(`${url}/state`, { state: 'shipped', shipmentCode: 'P-1' });
  expect([(await freeGold()) - free, (await operator.refused(`${url}/state`, { state: 'cancelled' })).status]).toEqual([
    expect.closeTo(1.383),
    422,
  ]);
});

test('an order placed before the account was frozen is not shipped, and can be refunded', async () => {
  const [trader, operator] = [await server.trader({ gold: '2' }), await server.operator('fulfilment')];
  const url = `/operator/store-orders/${(await trader.post('/store-orders', await cart('metal'))).id}/state`;
  await operator.post(url, { state: 'packed' });
  await trader.post('/me/freeze');
  expect((await operator.refused(url, { state: 'shipped', shipmentCode: 'P-2' })).reason).toBe('frozen');
  await operator.post(url, { state: 'cancelled' });
  expect((await balances(trader)).gold).toBe('2.000');
});

test('VAT falls on the making fee alone', async () => {
  await server.setting('store.vatPercent', '10');
  const trader = await server.trader({ rial: '20000000' });
  expect((await trader.post('/store-orders', await cart('wallet'))).totalRial).toBe('12490000');
});

test('the catalogue exports, and imports again from that file', async () => {
  const operator = await server.operator('fulfilment');
  const file = (await operator.send('GET', '/operator/products?format=xlsx', undefined, { 'accept-language': 'fa' }))
    .bytes;
  const before = await operator.get('/operator/products');
  expect(await operator.post('/operator/products/import', form({ file }))).toMatchObject({ problems: [], rowCount: 6 });
  expect(await operator.get('/operator/products')).toEqual(before);
});

test('a code in other digits or letter case names the same product, in a form and in a file', async () => {
  const operator = await server.operator('fulfilment');
  const ring = {
    titleFa: 'انگشتر نمونه',
    titleEn: 'Sample ring',
    kind: 'jewellery',
    metal: 'gold',
    weightGrams: '3',
    purity: 750,
    makingFeeRial: '0',
  };
  const upload = (...codes) => {
    const rows = codes.map((code) => [code, ...Object.values(ring), 9].join());
    const file = Buffer.from(
      ['Code,Persian title,English title,Kind,Metal,Weight,Purity,Making fee,Stock', ...rows].join('\n'),
    );
    return operator.send('POST', '/operator/products/import', form({ file }));
  };
  await operator.post('/operator/products', { ...ring, sku: 'Ring-7', stock: 1 });
  await operator.post('/operator/products', { ...ring, sku: 'ring-۷', stock: 2 });
  await upload('RING-٧');
  expect(JSON.stringify((await upload('R-8', 'r-۸')).body)).toContain('repeated');
  const { items } = await operator.get('/operator/products');
  expect(items.filter(({ titleEn }) => titleEn === ring.titleEn)).toMatchObject([
    { sku: 'R-8' },
    { sku: 'Ring-7', stock: '9' },
  ]);
});

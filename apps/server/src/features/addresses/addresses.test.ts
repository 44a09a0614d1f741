import { expect, test } from 'vitest';
import { address } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
const delivery = (city) => ({ metal: 'gold', grams: '0.5', address: { ...address, city } });
const cities = async (trader) => (await trader.get('/addresses')).items.map((item) => item.address.city);

test('an address is kept once, the latest used first, and only by an order that went through', async () => {
  const trader = await server.trader({ gold: '1.5', rial: '4500000' });
  for (const city of ['یزد', 'رشت', 'یزد']) await trader.post('/deliveries', delivery(city));
  await trader.refused('/deliveries', delivery('قم'));
  expect(await cities(trader)).toEqual(['یزد', 'رشت']);
});

test("forgetting an address leaves the parcel's copy, and a housemate's", async () => {
  const [trader, housemate] = [
    await server.trader({ gold: '1', rial: '1500000' }),
    await server.trader({ gold: '1', rial: '1500000' }),
  ];
  const parcel = await trader.post('/deliveries', delivery('یزد'));
  await housemate.post('/deliveries', delivery('یزد'));
  const [{ id }] = (await trader.get('/addresses')).items;
  expect((await housemate.send('DELETE', `/addresses/${id}`)).status).toBe(404);
  await trader.delete(`/addresses/${id}`);
  expect([
    await cities(trader),
    await cities(housemate),
    (await trader.get(`/deliveries/${parcel.id}`)).address.city,
  ]).toEqual([[], ['یزد'], 'یزد']);
});

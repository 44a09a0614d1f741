import { address, order, type Sandbox, sampleBar, type Trader } from '../../apps/server/test/api.ts';
import { identityForm, newPhone, signIn } from '../../apps/server/test/people.ts';

/** A customer who has done one of everything, and the address of every screen. `scale` multiplies their savings. */
export async function prepareTour(server: Sandbox, scale = 1): Promise<{ trader: Trader; screens: string[] }> {
  await server.visitor.post('/sandbox/prices/resume');
  const trader = await server.trader({ rial: String(3_000_000_000 * scale), gold: String(12 * scale), silver: '250' });
  const [operator, bar] = [await server.operator(), await sampleBar(server)];
  const card = { cardId: trader.cardId, amountRial: '50000000' };
  await trader.post('/withdrawals', card);
  for (let day = 0; day < 4; day++) {
    await server.passSeconds(86_400);
    await trader.post('/orders', order('buy', { grams: '0.75' }));
  }
  const made = {
    orders: await trader.post('/orders', order('sell', { grams: '1', limitPrice: 999_000_000 })),
    deposits: await trader.post('/deposits', card),
    withdrawals: await trader.post('/withdrawals', card),
    transfers: await trader.post('/transfers', { metal: 'silver', grams: '5', recipientCode: 'SAMPLE-7' }),
    facilities: await trader.post('/facilities', { metal: 'gold', principalRial: '600000000', termMonths: 6 }),
    deliveries: await trader.post('/deliveries', { metal: 'gold', grams: '1.4', address }),
    'store-orders': await trader.post('/store-orders', {
      items: [{ productId: bar.id, qty: 1 }],
      payWith: 'wallet',
      address,
    }),
    history: (await trader.get('/transactions?type=buy')).items[0],
    learn: (await trader.get('/articles')).items[0],
    cards: { id: trader.cardId },
    products: bar,
  };
  await operator.post(`/operator/facilities/${made.facilities.id}/approve`);
  await trader.post('/plans', { metal: 'gold', amountRial: '20000000', every: 'month' });
  await trader.post('/alerts', { metal: 'gold', price: 300_000_000 });
  await trader.post('/support/messages', { text: 'سلام، برداشت من کی واریز می‌شود؟' });
  await operator.post(`/operator/chat/${trader.id}`, { text: 'سلام. در چرخهٔ بعدی پایا واریز می‌شود.' });
  await operator.put('/operator/settings/trading.commissionPercent', { value: '0.4' });
  await (await signIn(server, newPhone())).post('/kyc', await identityForm());

  const plain =
    'trade portfolio store more chart/gold orders history wallet deposit withdraw cards cards/new transfer facility delivery cart checkout store-orders support learn consultation notices profile pin terms recovery reserves plans alerts statement';
  return {
    trader,
    screens: ['', ...plain.split(' '), ...Object.entries(made).map(([folder, { id }]) => `${folder}/${id}`)],
  };
}

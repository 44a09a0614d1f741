import { address, order, type Sandbox, sampleBar, type Trader } from './api.ts';

/** Every route in the OpenAPI document. */
export async function readRoutes({ visitor }: Sandbox) {
  const { paths } = await visitor.get('/openapi.json');
  return Object.entries(paths as Record<string, object>).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      operation,
      name: `${method.toUpperCase()} ${path}`,
    })),
  );
}

/** A customer who has one of each thing, and each thing's address and id. */
export async function customerWithEverything(server: Sandbox): Promise<{ owner: Trader; owned: string[][] }> {
  await server.price();
  const owner = await server.trader({ rial: '900000000', gold: '10' });
  const card = { cardId: owner.cardId, amountRial: '500000' };
  const make = async (path: string, body: object) => [path, (await owner.post(path, body)).id];
  const first = async (path: string) => [path, (await owner.get(path)).items[0].id];
  const items = [{ productId: (await sampleBar(server)).id, qty: 1 }];
  const owned = [
    ['/cards', owner.cardId],
    await make('/orders', order('sell', { grams: '1', limitPrice: 99_000_000 })),
    await make('/deposits', card),
    await make('/withdrawals', card),
    await make('/transfers', { metal: 'gold', grams: '1', recipientCode: 'A' }),
    await make('/facilities', { metal: 'gold', principalRial: '6000000', termMonths: 3 }),
    await make('/deliveries', { metal: 'gold', grams: '1', address }),
    await make('/store-orders', { items, payWith: 'wallet', address }),
    await make('/plans', { metal: 'gold', amountRial: '1000000', every: 'week' }),
    await make('/alerts', { metal: 'gold', price: 1 }),
    await make('/consultations', { slotAt: (await server.visitor.get('/consultations/slots')).items[0] }),
    ...(await Promise.all(['/transactions', '/addresses', '/me/devices'].map(first))),
  ];
  return { owner, owned };
}

import { describe, expect, test } from 'vitest';
import { address, apiAt, balances, order, tally, withId } from './api.ts';
import { newPhone } from './people.ts';
import { postgresUrl } from './use-server.ts';
import { useTwoServers } from './use-two-servers.ts';

describe.runIf(postgresUrl)('two server processes on one PostgreSQL', () => {
  const servers = useTwoServers();
  const [server] = servers;
  const on = (index, who) => apiAt(servers[index % 2].url, who);
  const atOnce = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  const outcomes = (answers) => tally(answers.map(({ body }) => body.code ?? 'ok'));

  test('200 buys against a wallet that affords one fill exactly one', async () => {
    const trader = await server.trader({ rial: '10000000' });
    expect(
      outcomes(await atOnce(200, (index) => on(index, trader).send('POST', '/orders', order('buy', { grams: '1' })))),
    ).toEqual({ ok: 1, insufficient_funds: 199 });
    expect(await balances(trader)).toMatchObject({ rial: '955000', gold: '1.000' });
  });

  test('codes sent and codes tried are counted for both together', async () => {
    const phone = newPhone();
    const thirty = (path, body) => atOnce(30, (index) => on(index).send('POST', path, body));
    expect(outcomes(await thirty('/auth/otp', { phone }))).toEqual({ ok: 5, rate_limited: 25 });
    const guesses = await thirty('/auth/verify', { phone: newPhone(), code: '111111' });
    expect(outcomes(guesses)).toEqual({ wrong_code: 5, rate_limited: 25 });
  });

  test('ten copies of one request trade once', async () => {
    const trader = await server.trader({ rial: '100000000' });
    const id = withId();
    const answers = await atOnce(10, (index) =>
      on(index, trader).send('POST', '/orders', order('buy', { grams: '1' }), id),
    );
    expect(new Set(answers.map(({ bytes }) => String(bytes))).size).toBe(1);
    expect((await balances(trader)).gold).toBe('1.000');
  });

  test('a few customers trading on both keep exact balances', async () => {
    const traders = await atOnce(3, () => server.trader({ rial: '100000000', gold: '10' }));
    await atOnce(600, (index) =>
      on(index, traders[index % 3]).post('/orders', order(index % 4 < 2 ? 'buy' : 'sell', { grams: '0.1' })),
    );
    for (const trader of traders) expect(await balances(trader)).toMatchObject({ rial: '98602500', gold: '10.000' });
  });

  test('the last of the vault is sold exactly once', async () => {
    const traders = await atOnce(40, () => server.trader({ rial: '10000000' }));
    await server.visitor.post('/sandbox/vault', { metal: 'gold', freeGrams: '7' });
    expect(
      outcomes(
        await atOnce(40, (index) => on(index, traders[index]).send('POST', '/orders', order('buy', { grams: '1' }))),
      ),
    ).toEqual({ ok: 7, vault_short: 33 });
    await server.visitor.post('/sandbox/vault', { metal: 'gold', freeGrams: '1000' });
  });

  test('a cancel racing a fill has exactly one winner', async () => {
    const traders = await atOnce(40, () => server.trader({ gold: '1' }));
    const orders = await atOnce(40, (index) =>
      traders[index].post('/orders', order('sell', { grams: '1', limitPrice: 9_000_000 })),
    );
    const [, cancels] = await Promise.all([
      server.price(9_100_000, 9_000_000),
      atOnce(40, (index) => on(1, traders[index]).send('POST', `/orders/${orders[index].id}/cancel`)),
    ]);
    for (const [index, { status }] of cancels.entries()) {
      expect(await balances(traders[index])).toMatchObject(
        status === 200 ? { rial: '0', gold: '1.000', lockedGold: '0.000' } : { rial: '8955000', gold: '0.000' },
      );
    }
  });

  test('50 wrong PINs sent at once use five tries', async () => {
    const trader = await server.trader({ rial: '10000000' });
    const answers = await atOnce(50, (index) =>
      on(index, { ...trader, pin: '999111' }).send('POST', '/orders', order('buy', { grams: '1' })),
    );
    expect(outcomes(answers)).toEqual({ wrong_pin: 5, pin_locked: 45 });
  });

  test('two customers racing for the last bar buy one', async () => {
    await (await server.operator()).post('/operator/products', {
      sku: 'last',
      titleFa: 'آخرین',
      titleEn: 'Last',
      kind: 'goldBar',
      metal: 'gold',
      weightGrams: '2',
      purity: 995,
      makingFeeRial: '0',
      stock: 1,
    });
    const items = [{ productId: (await server.visitor.get('/products')).items[0].id, qty: 1 }];
    const traders = await atOnce(2, () => server.trader({ rial: '50000000' }));
    expect(
      outcomes(
        await atOnce(2, (index) =>
          on(index, traders[index]).send('POST', '/store-orders', { items, payWith: 'wallet', address }),
        ),
      ),
    ).toEqual({ ok: 1, out_of_stock: 1 });
  });

  test('a consultation is never double-booked', async () => {
    const [traders, [slotAt]] = [
      await atOnce(10, () => server.trader()),
      (await server.visitor.get('/consultations/slots')).items,
    ];
    expect(
      outcomes(await atOnce(10, (index) => on(index, traders[index]).send('POST', '/consultations', { slotAt }))),
    ).toEqual({ ok: 1, slot_taken: 9 });
  });

  test('a chat message written on one is read on the other at once', async () => {
    const [trader, operator] = [await server.trader(), await server.operator('support')];
    await on(0, trader).post('/support/messages', { text: 'Hello' });
    await on(1, operator).post(`/operator/chat/${trader.id}`, { text: 'Welcome' });
    expect(await on(0, trader).get('/support/unread')).toEqual({ count: 1 });
    expect((await on(0, trader).get('/support/messages')).items.map(({ text }) => text)).toEqual(['Welcome', 'Hello']);
    expect(await on(1, trader).get('/support/unread')).toEqual({ count: 0 });
  });

  test('a price, a setting and the clock reach the other process without a restart', async () => {
    await server.setting('trading.minimumGrams', '0.02');
    await server.moveClock('2031-01-01T00:00:00Z');
    await server.price(9_111_000, 9_000_000);
    await expect.poll(() => on(1).get('/trading/rules'), { timeout: 15_000 }).toMatchObject({ minimumGrams: '0.020' });
    await expect
      .poll(() => on(1).get('/prices'), { timeout: 15_000 })
      .toMatchObject({ now: expect.stringMatching(/^2031/), items: [{ buy: 9_111_000 }, {}] });
  });
});

import { expect, test } from 'vitest';
import { order } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

test("a day's trading shows once on Today, in the result, the trial balance and the journal", async () => {
  await server.moveClock('2032-05-01T08:00:00Z');
  await server.price();
  const [trader, operator] = [await server.trader({ rial: '10000000' }), await server.operator('finance')];
  const before = BigInt((await operator.get('/operator/books/result')).totalRial);
  await trader.post('/orders', order('buy', { grams: '1' }));
  await server.passSeconds(100);
  await server.price();
  await trader.post('/orders', order('sell', { grams: '1' }));
  expect((await operator.get('/operator/today')).days.at(-1)).toEqual({
    day: '2032-05-01',
    volumeRial: '17950250',
    commissionRial: '89750',
  });
  expect(BigInt((await operator.get('/operator/books/result')).totalRial) - before).toBe(139_750n);
  expect(
    (await operator.get('/operator/books/balances')).items.reduce((total, { rial }) => total + BigInt(rial ?? 0), 0n),
  ).toBe(0n);
  expect((await operator.get('/operator/books/balances')).items.at(-1)).toMatchObject({
    account: 'total',
    rial: '0',
    gold: '0.000',
  });

  const first = await operator.get(`/operator/books/journal?customerId=${trader.id}&limit=1`);
  const rest = await operator.get(
    `/operator/books/journal?customerId=${trader.id}&cursor=${encodeURIComponent(first.nextCursor)}`,
  );
  expect(first.items[0].fullName).toBe('مشتری نمونه');
  expect([...first.items, ...rest.items].map(({ rial, gold }) => rial ?? gold)).toEqual([
    '-1.000',
    '8905250',
    '1.000',
    '-9045000',
    '10000000',
  ]);
});

test("the daily close lists a gateway's unsettled deposits until the settlement is recorded", async () => {
  const [trader, operator] = [await server.trader(), await server.operator('finance')];
  await server.moveClock('2032-05-03T08:00:00Z');
  await server.visitor.post(
    `/sandbox/deposits/${(await trader.post('/deposits', { amountRial: '700000', cardId: trader.cardId })).id}/pay`,
  );
  await server.passSeconds(60);
  const differences = async () =>
    (await operator.get('/operator/books/close?day=2032-05-03')).lines.map(({ difference }) => difference);
  expect(await differences()).toEqual(['700000', '0', '0.000', '0.000']);
  const settlement = { kind: 'gateway_settlement', amountRial: '700000', day: '2032-05-03', reference: 'S-1' };
  await operator.post('/operator/books/bank', settlement);
  for (const reference of ['S-1', 's ۱'])
    expect((await operator.refused('/operator/books/bank', { ...settlement, reference })).code).toBe(
      'already_recorded',
    );
  expect((await differences())[0]).toBe('0');
  expect((await operator.get('/operator/books/close?day=2032-05-03&format=csv')).split('\r\n').slice(1, 4)).toEqual([
    `"Deposits credited, against the gateways' settlements",700000,700000,0`,
    'Sandbox gateway,700000,,',
    'Settlement S-1,,700000,',
  ]);
});

test('the daily close names the Paya batch that still lacks a result', async () => {
  const [trader, operator] = [await server.trader({ rial: '3000000' }), await server.operator('finance')];
  await server.moveClock('2032-05-04T05:00:00Z');
  const withdraw = (amountRial) => trader.post('/withdrawals', { amountRial, cardId: trader.cardId });
  const [paid] = [await withdraw('1000000'), await withdraw('2000000')];
  await server.moveClock('2032-05-04T07:00:00Z');
  await operator.post(`/operator/withdrawals/${paid.id}/settle`);
  const [batch] = (await operator.get('/operator/paya')).items;
  const figures = { ledger: '3000000', outside: '1000000', difference: '2000000' };
  expect((await operator.get('/operator/books/close?day=2032-05-04')).lines[1]).toMatchObject({
    ...figures,
    parts: [{ ...figures, batchId: batch.id, label: { en: 'Batch 1', fa: 'دستهٔ ۱' } }],
  });
});

test('the result exports, and the export is logged', async () => {
  const operator = await server.operator('finance');
  expect(await operator.get('/operator/books/result?format=csv')).toContain('Commission,89750\r\n');
  expect((await operator.get('/operator/audit?limit=1')).items).toMatchObject([
    { action: 'reports.export', subject: 'Result' },
  ]);
});

test('the nightly books check raises an alert, which a clean check clears', async () => {
  const [{ id }, operator] = [await server.trader({ rial: '100' }), await server.operator()];
  const setBalance = (balance) =>
    server.services.db.updateTable('wallets').set({ balance }).where('user_id', '=', id).execute();
  const alerts = async () => (await operator.get('/operator/attention')).alerts.map(({ name }) => name);
  await setBalance(101n);
  await server.passSeconds(86_400);
  expect(await alerts()).toContain('books_wrong');
  await setBalance(100n);
  await operator.get('/operator/books/check');
  expect(await alerts()).not.toContain('books_wrong');
});

import { formatDigits } from '@goldsilver/domain/format';
import { trackingNumber } from '@goldsilver/domain/tracking';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { balances, order } from '../../../test/api.ts';
import { identityForm, newPhone, signIn } from '../../../test/people.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

test('a customer is found however the number or name is typed, and exports keep leading zeros', async () => {
  const [phone, operator] = [newPhone(), await server.operator('support')];
  const customer = await signIn(server, phone);
  await customer.post('/kyc', await identityForm({ fullName: 'علی‌رضا کریمی', nationalId: '0010001239' }));
  const find = async (q) =>
    (await operator.get(`/operator/customers?${new URLSearchParams({ q })}`)).items.map(({ id }) => id);
  for (const q of [
    `+98 ${phone.slice(1)}`,
    formatDigits(phone, 'fa'),
    phone.slice(0, 9),
    '001-000123-9',
    '10001239',
    'عليرضا',
    'علی رضا',
    'كريم',
    'کریمی، علیرضا',
    '، ر ضا کریمی علی',
    `+98${phone.slice(1, 9)}`,
    `0098 ${phone.slice(1, 9)}`,
  ])
    expect([q, await find(q)]).toEqual([q, [customer.user.id]]);
  expect(await find("' or 1=1 \\")).toEqual([]);
  expect(await find('،')).toEqual([]);

  const file = async (format) => (await operator.send('GET', `/operator/customers?q=${phone}&format=${format}`)).bytes;
  expect((await readSheet(await file('xlsx')))[1].slice(0, 3)).toEqual(['علی‌رضا کریمی', phone, '0010001239']);
  expect(String(await file('csv'))).toMatch(/^\ufeff.*"=""0010001239"""/s);
});

test('a tracking number finds its own customer, among orders of the same millisecond', async () => {
  const [traders, operator] = [
    await Promise.all([1, 2, 3, 4].map(() => server.trader({ gold: '1' }))),
    await server.operator(),
  ];
  const orders = await Promise.all(traders.map((trader) => trader.post('/orders', order('sell', { grams: '1' }))));
  for (const [index, { id }] of orders.entries())
    expect((await operator.get(`/operator/customers?q=${trackingNumber(id)}`)).items).toMatchObject([
      { id: traders[index].id },
    ]);
});

test('an adjustment takes two operators, and is logged with before and after', async () => {
  const [trader, operator] = [await server.trader({ rial: '1000' }), await server.operator('finance')];
  const proposal = await operator.post(`/operator/customers/${trader.id}/adjust`, {
    asset: 'rial',
    direction: 'debit',
    amount: '400',
    reason: 'Paid twice',
  });
  expect((await balances(trader)).rial).toBe('1000');
  await server.approve(proposal);
  expect((await operator.get(`/operator/audit?q=${trader.id}`)).items).toMatchObject([
    { before: 'Wallet: 1,000 rials', after: 'Wallet: 600 rials\nReason: Paid twice' },
  ]);
});

test('a name that many share is paged and exported whole, newest first', async () => {
  const operator = await server.operator();
  await Promise.all(Array.from({ length: 30 }, () => server.trader()));
  const everyone = (await operator.get('/operator/customers?limit=200')).items;
  const named = everyone.filter(({ fullName }) => fullName?.includes('نمونه')).map(({ id }) => id);
  const first = await operator.get('/operator/customers?q=نمون&limit=25');
  const rest = await operator.get(`/operator/customers?q=نمون&limit=200&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(named);
  expect((await operator.get('/operator/customers?q=نمون&format=csv')).trim().split('\n')).toHaveLength(
    named.length + 1,
  );
});

test("a customer's page says why they cannot pay, and shows their devices and savings plans", async () => {
  const [trader, operator] = [await server.trader({ rial: '90000000' }), await server.operator('support')];
  await trader.post('/plans', { metal: 'gold', amountRial: '20000000', every: 'month' });
  for (let tries = 0; tries < 5; tries++)
    await trader.refused('/orders', order('buy', { grams: '1' }), { 'x-pin': '902817' });
  expect(await operator.get(`/operator/customers/${trader.id}`)).toMatchObject({
    wrongPins: 5,
    pinLockedUntil: expect.any(String),
    devices: [{ trusted: true }],
    plans: [{ metal: 'gold', amountRial: '20000000', every: 'month' }],
  });
});

import { createHmac, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { apiAt, order, tally } from '../../test/api.ts';
import { identityForm, newPhone, signIn } from '../../test/people.ts';
import { useServer } from '../../test/use-server.ts';
import { readConfig } from '../platform/config.ts';
import { createLog } from '../platform/log.ts';

const lines = [];
const server = useServer({
  env: () => ({ TRUSTED_PROXIES: 'loopback' }),
  assemble: (assembly) => ({ ...assembly, log: createLog('debug', { write: (line) => lines.push(line) }) }),
});
const sell = order('sell', { grams: '0.1' });
const askCode = async (body, from = '198.51.100.1') =>
  (await server.visitor.send('POST', '/auth/otp', body, { 'x-forwarded-for': from })).status;

test('whatever a browser can be sent to is sent with a policy, and cannot be framed', async () => {
  const trader = await server.trader();
  const { id } = await trader.post('/deposits', { cardId: trader.cardId, amountRial: '500000' });
  for (const path of ['/prices', '/nowhere', '/me', '/app/', '/console/', `/deposits/${id}/pay`]) {
    const source = path.endsWith('/') ? 'self' : 'none';
    const headers = Object.fromEntries((await server.visitor.send('GET', path)).headers);
    expect(headers, path).toMatchObject({
      'content-security-policy': expect.stringMatching(
        `^default-src '${source}'(?=.*base-uri 'none')(?=.*frame-ancestors 'none')`,
      ),
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'referrer-policy': expect.stringMatching(/^(no-referrer|strict-origin)$/),
      'x-content-type-options': 'nosniff',
    });
  }
  expect((await trader.send('GET', '/portfolio')).headers.get('cache-control')).toBe('no-store');
});

test("a form orders no SMS from another site's page, and does not slip under a signature of nothing", async () => {
  expect(await askCode(new URLSearchParams({ phone: newPhone() }))).toBe(400);
  const trader = await server.trader({ gold: '1' });
  const [{ secret }, id] = [await trader.post('/me/biometrics', { pin: trader.pin }), randomUUID()];
  const signed = {
    'idempotency-key': id,
    'x-signature': createHmac('sha256', secret).update(`POST\n/orders\n${id}\n`).digest('hex'),
  };
  expect(
    (await apiAt(server.url, { token: trader.token }).refused('/orders', new URLSearchParams(sell), signed)).status,
  ).toBe(400);
});

test('a number gets 20 codes a day however often it signs in, and strangers cannot use up its own', async () => {
  await server.setting('identity.codesPerDay', 20);
  const { phone, deviceKey } = await server.trader();
  for (const key of [undefined, deviceKey]) {
    for (let count = 0; count < 20; count++) await signIn(server, phone, key);
    expect(await askCode({ phone, deviceKey: key })).toBe(429);
  }
  await server.passSeconds(86_401);
  expect(await askCode({ phone })).toBe(200);
});

test('an address is what the trusted proxy saw, and an IPv6 network counts as one', async () => {
  await server.setting('identity.codesPerAddress', 2);
  const thrice = async (from) =>
    tally(await Promise.all([1, 2, 3].map((index) => askCode({ phone: newPhone() }, from(index)))));
  expect(await thrice((index) => `203.0.113.${index}`)).toEqual({ 200: 3 });
  expect(await thrice((index) => `192.0.2.${index}, 203.0.113.9`)).toEqual({ 200: 2, 429: 1 });
  expect(await thrice((index) => `2001:db8:0:1::${index}`)).toEqual({ 200: 2, 429: 1 });
  expect(await thrice((index) => `2001:db8:1:${index}::1`)).toEqual({ 200: 3 });
  await server.setting('identity.codesPerAddress', 10_000);
  for (const TRUSTED_PROXIES of ['true', '0.0.0.0/0', '10.0.0.1;10.0.0.2'])
    expect(() => readConfig('live', { TRUSTED_PROXIES })).toThrow('TRUSTED_PROXIES');
});

test('a customer is sent 30 alerts of one kind in a day, and other kinds still arrive', async () => {
  const trader = await server.trader({ rial: '90000000' });
  for (let count = 0; count < 32; count++) await trader.put('/me/pin', { pin: trader.pin, currentPin: trader.pin });
  const sent = [];
  const { sms } = server.services.providers;
  server.services.providers.sms = { ...sms, sendAlert: () => Promise.reject(new Error('The line is down')) };
  await server.passSeconds(1);
  server.services.providers.sms = { ...sms, sendAlert: async (phone) => void sent.push(phone) };
  await server.passSeconds(1);
  expect(tally(sent)[trader.phone]).toBe(30);
  await trader.post('/withdrawals', { cardId: trader.cardId, amountRial: '500000' });
  await server.passSeconds(1);
  server.services.providers.sms = sms;
  expect(tally(sent)[trader.phone]).toBe(31);
});

test('the log says who was let in or shut out, and holds nothing that they sent', async () => {
  const [trader, phone] = [await server.trader({ gold: '1' }), newPhone()];
  const credentials = await server.visitor.post('/sandbox/operators/admin1/credentials');
  lines.length = 0;
  const customer = await signIn(server, phone);
  await customer.post('/kyc', await identityForm({ nationalId: '7400001231' }));
  await trader.refused('/orders', sell, { 'x-pin': '999111', 'x-forwarded-for': '203.0.113.7' });
  await trader.post('/orders', sell);
  await trader.send('POST', '/cards', { cardNumber: '6037997599999993' });
  await server.visitor.refused('/operator/auth/sign-in', { ...credentials, password: 'a-wrong-guess' });
  const operator = await server.visitor.post('/operator/auth/sign-in', credentials);
  await apiAt(server.url, operator).get(`/operator/customers?q=${phone}`);
  const { code } = await server.visitor.get(`/sandbox/sms/${phone}`);

  // The sandbox's stand-in for SMS delivers its codes by the log, and a live server never loads it.
  const entries = lines.map((line) => JSON.parse(line)).filter(({ msg }) => msg !== 'sandbox sign-in code');
  expect(entries.filter(({ msg }) => msg === 'security')).toMatchObject([
    { event: 'signed_in', account: customer.user.id },
    { event: 'wrong_pin', account: trader.id, address: '203.0.113.7', route: '/orders' },
    { event: 'wrong_code', route: '/operator/auth/sign-in' },
  ]);
  // Times and ids are digits too, and could hold a six-digit secret by chance.
  const text = JSON.stringify(entries.map((entry) => ({ ...entry, time: 0, pid: 0, account: '' })));
  const secrets = [
    phone,
    code,
    trader.pin,
    '999111',
    '7400001231',
    '6037997599999993',
    'a-wrong-guess',
    credentials.password,
  ];
  const tokens = [trader.token, operator.token, customer.refreshToken, customer.deviceKey];
  expect([...secrets, ...tokens].filter((secret) => text.includes(secret))).toEqual([]);
});

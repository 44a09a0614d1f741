import { createHmac, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { apiAt, order } from '../../../test/api.ts';
import { newPhone, PIN, signIn } from '../../../test/people.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
const sell = order('sell', { grams: '0.1' });
const lastCode = async (phone) => (await server.visitor.get(`/sandbox/sms/${phone}`)).code;
const otherThan = (code) => (code === '111111' ? '222222' : '111111');

test('a code signs in once, however the number is typed, and lasts two minutes', async () => {
  const phone = newPhone();
  await server.visitor.post('/auth/otp', { phone: `+98 ${phone.slice(1)}` });
  const code = await lastCode(phone);
  expect((await server.visitor.post('/auth/verify', { phone, code })).user.kycState).toBe('none');
  expect((await server.visitor.refused('/auth/verify', { phone, code })).code).toBe('wrong_code');
  await server.visitor.post('/auth/otp', { phone });
  await server.passSeconds(121);
  expect((await server.visitor.refused('/auth/verify', { phone, code: await lastCode(phone) })).code).toBe(
    'wrong_code',
  );
});

test("five wrong codes survive a resend, and do not lock out the customer's own device", async () => {
  const { phone, deviceKey } = await server.trader();
  await server.visitor.post('/auth/otp', { phone });
  for (let tries = 0; tries < 5; tries++)
    await server.visitor.refused('/auth/verify', { phone, code: otherThan(await lastCode(phone)) });
  await server.visitor.post('/auth/otp', { phone });
  expect((await server.visitor.refused('/auth/verify', { phone, code: await lastCode(phone) })).code).toBe(
    'rate_limited',
  );
  expect((await signIn(server, phone, deviceKey)).user.pinRequired).toBe(false);
});

test('someone with only the SMS codes sees no balance, moves nothing and locks nobody out', async () => {
  const trader = await server.trader({ gold: '1' });
  const thief = await signIn(server, trader.phone);
  const { paths } = await server.visitor.get('/openapi.json');
  const guarded = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods)
      .filter(([, route]) => route['x-access'] === 'customer')
      .map(([method]) => [method.toUpperCase(), path.replace(/\{\w+\}/g, randomUUID())]),
  );
  expect(guarded.length).toBeGreaterThan(15);
  for (const [method, path] of guarded)
    expect([path, (await thief.send(method, path)).body.code]).toEqual([path, 'pin_required']);
  expect((await thief.refused('/orders', sell, { 'x-pin': trader.pin })).code).toBe('pin_required');
  expect((await thief.get('/me')).fullName).toBeNull();
  for (let tries = 0; tries < 5; tries++) await thief.refused('/auth/unlock', { pin: '999111' });
  expect((await thief.refused('/auth/unlock', { pin: trader.pin })).code).toBe('pin_locked');
  expect((await trader.post('/orders', sell)).status).toBe('filled');
});

test('a new device gives the PIN, alerts the customer, starts the hold, and can be revoked', async () => {
  const trader = await server.trader();
  const tablet = await signIn(server, trader.phone);
  await tablet.post('/auth/unlock', { pin: trader.pin });
  await server.passSeconds(1);
  expect((await server.visitor.get(`/sandbox/sms/${trader.phone}`)).alerts).toEqual([
    expect.stringContaining('ورود از دستگاه تازه'),
  ]);
  expect((await tablet.get('/me')).holdUntil).not.toBeNull();
  await trader.delete(`/me/devices/${(await trader.get('/me/devices')).items.find(({ current }) => !current).id}`);
  expect((await tablet.send('GET', '/me')).status).toBe(401);
  expect((await server.visitor.refused('/auth/refresh', { refreshToken: tablet.refreshToken })).status).toBe(401);
  expect((await signIn(server, trader.phone, tablet.deviceKey)).user.pinRequired).toBe(true);
});

test('setting the first PIN signs out whoever else was in, and changing it needs the old one', async () => {
  const phone = newPhone();
  const [early, owner] = [await signIn(server, phone), await signIn(server, phone)];
  await owner.put('/me/pin', { pin: PIN });
  expect((await early.send('GET', '/me')).status).toBe(401);
  expect((await owner.send('PUT', '/me/pin', { pin: '582047' })).body.code).toBe('pin_required');
  expect((await owner.send('PUT', '/me/pin', { pin: '582047', currentPin: PIN })).status).toBe(200);
});

test('five wrong PINs lock for 15 minutes, ten need a reset, and a locked customer can still cancel and freeze', async () => {
  const trader = await server.trader({ gold: '1' });
  const { id } = await trader.post('/orders', order('sell', { grams: '1', limitPrice: 99_000_000 }));
  for (let round = 0; round < 2; round++) {
    for (let tries = 0; tries < 5; tries++)
      expect((await trader.refused('/orders', sell, { 'x-pin': '999111' })).code).toBe('wrong_pin');
    expect((await trader.refused('/orders', sell)).code).toBe('pin_locked');
    await server.passSeconds(901);
  }
  expect(await trader.refused('/orders', sell)).toMatchObject({ code: 'pin_locked', until: null });
  await trader.post('/me/freeze');
  expect((await trader.post(`/orders/${id}/cancel`)).status).toBe('cancelled');
});

test('a biometric signature stands in for the PIN, for exactly the request that it signed', async () => {
  const trader = await server.trader({ gold: '1' });
  const { secret } = await trader.post('/me/biometrics', { pin: trader.pin });
  const phone = apiAt(server.url, { token: trader.token });
  const id = randomUUID();
  const signed = {
    'idempotency-key': id,
    'x-signature': createHmac('sha256', secret)
      .update(`POST\n/orders\n${id}\n${JSON.stringify(sell)}`)
      .digest('hex'),
  };
  expect((await phone.refused('/orders', order('sell', { grams: '1' }), signed)).code).toBe('pin_required');
  expect((await phone.send('POST', '/orders', sell, signed)).body.status).toBe('filled');
});

test('signing out ends the session at once, on the order path too', async () => {
  const trader = await server.trader({ gold: '1' });
  await trader.post('/auth/sign-out');
  expect((await trader.refused('/orders', sell)).code).toBe('unauthenticated');
});

test("support can sign out a stolen phone, which then needs the PIN like a stranger's", async () => {
  const trader = await server.trader();
  await (await server.operator('support')).post(`/operator/customers/${trader.id}/sign-out`, { reason: 'Stolen' });
  expect((await trader.send('GET', '/me')).status).toBe(401);
  expect((await signIn(server, trader.phone, trader.deviceKey)).user.pinRequired).toBe(true);
});

test('a session ends after 30 days unused, and after 180 however much it is used', async () => {
  const [used, idle] = [await signIn(server, newPhone()), await signIn(server, newPhone())];
  const refresh = async ({ refreshToken }) =>
    (await server.visitor.send('POST', '/auth/refresh', { refreshToken })).status;
  const statuses = [];
  for (let month = 1; month <= 7; month++) {
    await server.passSeconds(29 * 86_400);
    statuses.push(await refresh(used));
    if (month === 2) expect(await refresh(idle)).toBe(401);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 401]);
});

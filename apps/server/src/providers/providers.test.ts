import { expect, test } from 'vitest';
import { z } from 'zod';
import { useMock } from '../../test/mock-provider.ts';
import { liveProviders } from '../cli/live-providers.ts';
import { callProvider } from './call-provider.ts';

const person = { nationalId: '7400001231', birthDate: '1991-08-03' };
const answers = { kavenegar: 200, smsIr: 1, jibit: {}, token: 0 };

const mock = useMock(({ path, headers }) => {
  if (path.startsWith('/v1/secret-key/')) return { return: { status: answers.kavenegar }, entries: [] };
  if (path.startsWith('/v1/send/')) return { status: headers['x-api-key'] === 'k' ? answers.smsIr : 10 };
  if (path === '/v1/tokens/generate') return { accessToken: `token-${answers.token}`, refreshToken: 'r' };
  if (path === '/never') return undefined;
  return headers.authorization === `Bearer token-${answers.token}` ? answers.jibit : { code: 'forbidden' };
});

const logged = [];
function connect() {
  const env = {
    KAVENEGAR_API_KEY: 'secret-key',
    KAVENEGAR_CODE_TEMPLATE: 'code',
    KAVENEGAR_URL: mock.url,
    SMSIR_API_KEY: 'k',
    SMSIR_CODE_TEMPLATE_ID: '123456',
    SMSIR_LINE: '3000',
    SMSIR_URL: mock.url,
    JIBIT_API_KEY: 'a',
    JIBIT_SECRET_KEY: 's',
    JIBIT_URL: mock.url,
  };
  return liveProviders(env, { warn: ({ err }) => logged.push(err.stack) }).providers;
}

test('SMS goes by Kavenegar, fails over to SMS.ir, and logs neither key nor code', async () => {
  const { sms } = connect();
  await sms.sendCode('09121234567', '482913');
  expect(mock.calls.at(-1)).toMatchObject({
    path: '/v1/secret-key/verify/lookup.json',
    body: { receptor: '09121234567', token: '482913', template: 'code' },
  });
  answers.kavenegar = 418;
  await sms.sendCode('09121234567', '482913');
  expect(mock.calls.at(-1).body).toEqual({
    mobile: '09121234567',
    templateId: 123456,
    parameters: [{ name: 'Code', value: '482913' }],
  });
  await sms.sendAlert('09121234567', 'برداشت & واریز');
  expect(mock.calls.slice(-2).map(({ body }) => body.message ?? body.messageText)).toEqual([
    'برداشت & واریز',
    'برداشت & واریز',
  ]);
  mock.silent = true;
  await expect(sms.sendCode('09121234567', '482913')).rejects.toThrow('No SMS provider');
  mock.silent = false;
  expect(logged.join()).not.toMatch(/secret-key|482913/);
});

test.each([
  [{ matched: true }, 'match'],
  [{ matched: false }, 'mismatch'],
  [{ code: 'card.registered_as_stolen' }, 'mismatch'],
  [{ errors: [{ code: 'providers.not_available' }] }, 'unavailable'],
  [{ code: 'card.source_bank_is_not_active' }, 'unavailable'],
  [{ matched: 'no' }, 'unavailable'],
])("Jibit's %j is %s", async (answer, expected) => {
  answers.jibit = answer;
  expect(await connect().inquiry.ownsCard(person, '6037991234567893')).toBe(expected);
  expect(mock.calls.at(-1).query).toEqual({
    cardNumber: '6037991234567893',
    nationalCode: '7400001231',
    birthDate: '13700512',
  });
});

test('Jibit gets a new token when its old one expires', async () => {
  const { inquiry } = connect();
  answers.jibit = { matched: true, ibanInfo: { iban: 'IR930660000000000000012345' } };
  expect(await inquiry.ownsMobile(person, '09121234567')).toBe('match');
  answers.token++;
  expect(await inquiry.shebaOfCard('6037991234567893')).toBe('IR930660000000000000012345');
});

test('a provider that never answers times out', async () => {
  await expect(callProvider('Mock', { url: mock.url, timeoutMs: 50 }, '/never', z.unknown())).rejects.toThrow(
    'TimeoutError',
  );
});

test("a half-configured provider, and a gateway's test mode, are refused by name", () => {
  expect(() => liveProviders({ JIBIT_API_KEY: 'a' }, console)).toThrow('JIBIT_SECRET_KEY');
  expect(() => liveProviders({ ZIBAL_MERCHANT: 'zibal' }, console)).toThrow('test merchant');
});

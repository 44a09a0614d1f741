import { expect, test } from 'vitest';
import { useMock } from '../../test/mock-provider.ts';
import { liveProviders } from '../cli/live-providers.ts';
import { jibit } from './inquiry/jibit.ts';
import { kavenegar } from './sms/kavenegar.ts';
import { smsIr } from './sms/sms-ir.ts';

const person = { nationalId: '7400001231', birthDate: '1991-08-03' };
const answers = { kavenegar: 200, smsIr: 1, jibit: {}, token: 0 };

const mock = useMock(({ path, headers }) => {
  if (path.startsWith('/v1/secret-key/'))
    return Response.json({ return: { status: answers.kavenegar }, entries: [] }, { status: answers.kavenegar });
  if (path.startsWith('/v1/send/')) return { status: headers['x-api-key'] === 'k' ? answers.smsIr : 10 };
  if (path === '/v1/tokens/generate') return { accessToken: `token-${answers.token}`, refreshToken: 'r' };
  if (path.startsWith('/never/')) return undefined;
  return headers.authorization === `Bearer token-${answers.token}`
    ? answers.jibit
    : Response.json({ code: 'forbidden' }, { status: 403 });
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
  [{ code: 'token.not_valid' }, 'unavailable'],
  [{ code: 'forbidden' }, 'unavailable'],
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

test("Jibit's reason for giving no answer is logged, without the card", async () => {
  answers.jibit = { code: 'daily_limit.reached' };
  expect(await connect().inquiry.shebaOfCard('6037991234567893')).toBeUndefined();
  expect(mock.calls.at(-1)).toMatchObject({ path: '/v1/cards', query: { number: '6037991234567893', iban: 'true' } });
  expect(logged.at(-1)).toContain('Jibit answered with code daily_limit.reached');
  expect(logged.join()).not.toContain('6037991234567893');
});

test('Jibit is asked about a mobile number and a Sheba in its own terms', async () => {
  const { inquiry } = connect();
  await inquiry.ownsMobile(person, '09121234567');
  await inquiry.ownsSheba(person, 'IR930660000000000000012345');
  expect(mock.calls.slice(-2).map(({ path, query }) => [path, query])).toEqual([
    ['/v1/services/matching', { nationalCode: '7400001231', mobileNumber: '09121234567' }],
    [
      '/v1/services/matching',
      { iban: 'IR930660000000000000012345', nationalCode: '7400001231', birthDate: '13700512' },
    ],
  ]);
});

test("when both SMS providers refuse, each one's status is logged", async () => {
  Object.assign(answers, { kavenegar: 418, smsIr: 102 });
  await expect(connect().sms.sendAlert('09121234567', 'متن')).rejects.toThrow('No SMS provider');
  expect(mock.calls.slice(-2).map(({ path, body }) => [path, body])).toEqual([
    ['/v1/secret-key/sms/send.json', { receptor: '09121234567', message: 'متن' }],
    ['/v1/send/bulk', { lineNumber: 3000, messageText: 'متن', mobiles: ['09121234567'] }],
  ]);
  expect(logged.slice(-2).map((stack) => stack.split('\n')[0])).toEqual([
    'Error: Kavenegar refused the message with status 418',
    'Error: SMS.ir refused the message with status 102',
  ]);
});

test('a provider that never answers times out', async () => {
  const hanging = { url: `${mock.url}/never`, timeoutMs: 50, apiKey: 'k' };
  await expect(kavenegar(hanging).sendAlert('09121234567', 'متن')).rejects.toThrow('TimeoutError');
  await expect(smsIr(hanging).sendAlert('09121234567', 'متن')).rejects.toThrow('TimeoutError');
  expect(await jibit(hanging, () => {}).ownsMobile(person, '09121234567')).toBe('unavailable');
});

test("a half-configured provider, and a gateway's test mode, are refused by name", () => {
  expect(() => liveProviders({ JIBIT_API_KEY: 'a' }, console)).toThrow('JIBIT_SECRET_KEY');
  expect(() => liveProviders({ ZIBAL_MERCHANT: 'zibal' }, console)).toThrow('test merchant');
});

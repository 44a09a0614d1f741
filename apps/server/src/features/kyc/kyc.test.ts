import { globSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { apiAt, order } from '../../../test/api.ts';
import { identityForm, newPhone, PIN, signIn } from '../../../test/people.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

async function reviewOf(phone) {
  const operator = await server.operator('compliance');
  const review = (await operator.get('/operator/kyc?state=pending')).items.find((item) => item.phone === phone);
  return { operator, review, url: `/operator/kyc/${review?.id}` };
}

const nationalIdOf = async ({ id }) =>
  (await server.services.db.selectFrom('users').select('national_id').where('id', '=', id).executeTakeFirst())
    .national_id;

test('a rejection shows its reason and allows another try; one national ID verifies one account', async () => {
  const [phone, secondPhone] = [newPhone(), newPhone()];
  const customer = await signIn(server, phone);
  expect(await customer.post('/kyc', await identityForm())).toEqual({ kycState: 'pending' });
  const first = await reviewOf(phone);
  expect(first.review).toMatchObject({ fullName: 'مشتری نمونه', birthDate: '1981-08-03' });
  await first.operator.post(`${first.url}/reject`, { reason: 'Blurred' });
  expect(await customer.get('/me')).toMatchObject({ kycState: 'rejected', kycNote: { en: 'Blurred' } });
  await customer.post('/kyc', await identityForm());
  await first.operator.post(`${(await reviewOf(phone)).url}/verify`);
  expect((await customer.get('/me')).kycState).toBe('verified');

  await (await signIn(server, secondPhone)).post('/kyc', await identityForm());
  const second = await reviewOf(secondPhone);
  expect([second.review.warning, (await second.operator.refused(`${second.url}/verify`)).code]).toEqual([
    'taken',
    'national_id_taken',
  ]);
});

test('photos lose their metadata, are encrypted on disk, and each viewing is logged', async () => {
  const phone = newPhone();
  await (await signIn(server, phone)).post('/kyc', await identityForm());
  const { operator, url } = await reviewOf(phone);
  const { format, exif } = await sharp((await operator.send('GET', `${url}/photos/idCard`)).bytes).metadata();
  expect([format, exif]).toEqual(['jpeg', undefined]);
  await expect(sharp(readFileSync(globSync(`${server.env.DATA_DIR}/files/kyc/*`)[0])).metadata()).rejects.toThrow();
  expect((await operator.get('/operator/audit?q=kyc.viewPhoto')).items).toHaveLength(1);
});

test.each([
  ['idCard', 400, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['idCard', 400, () => Buffer.alloc(0)],
  ['selfie', 413, () => Buffer.alloc(16 * 2 ** 20)],
  [
    'selfie',
    413,
    () =>
      sharp({ create: { width: 8_000, height: 8_000, channels: 3, background: 'red' } })
        .png()
        .toBuffer(),
  ],
  ['nationalId', 400, () => '7400001232'],
  ['birthDate', 400, () => '2150-01-01'],
])('a bad %s is refused by name with %d', async (field, status, value) => {
  const customer = await signIn(server, newPhone());
  expect(await customer.refused('/kyc', await identityForm({ [field]: await value() }))).toMatchObject({
    status,
    field,
  });
  expect((await customer.get('/me')).kycState).toBe('none');
});

test("a mobile number in someone else's name is rejected, and no answer goes to an operator", async () => {
  const [mismatched, unanswered] = [await signIn(server, '09129990001'), await signIn(server, '09129990002')];
  for (const customer of [mismatched, unanswered]) await customer.post('/kyc', await identityForm());
  await server.passSeconds(1);
  expect((await mismatched.get('/me')).kycState).toBe('rejected');
  expect((await reviewOf('09129990002')).review.mobileOwner).toBe('unavailable');
});

test.each(['pin', 'unfreeze'])(
  'recovery for %s takes a review, sets the new PIN, signs other devices out and starts the hold',
  async (purpose) => {
    const trader = await server.trader({ gold: '1' });
    if (purpose === 'unfreeze') await trader.post('/me/freeze');
    const device = await signIn(server, trader.phone);
    await device.post(
      '/recovery',
      await identityForm({ purpose, newPin: PIN, nationalId: await nationalIdOf(trader) }),
    );
    expect((await device.send('GET', '/portfolio')).body.code).toBe('pin_required');
    const { operator, url } = await reviewOf(trader.phone);
    await operator.post(`${url}/verify`);
    expect(
      (await apiAt(server.url, { token: device.token, pin: PIN }).post('/orders', order('sell', { grams: '1' })))
        .status,
    ).toBe('filled');
    expect([(await trader.send('GET', '/me')).status, (await device.get('/me')).holdUntil]).toEqual([
      401,
      expect.any(String),
    ]);
  },
);

test("a changed number moves the account, and a recovery with another person's ID cannot be approved", async () => {
  const [trader, phone] = [await server.trader({ gold: '1' }), newPhone()];
  await (await signIn(server, trader.phone)).post('/recovery', await identityForm({ purpose: 'pin', newPin: PIN }));
  const forged = await reviewOf(trader.phone);
  expect((await forged.operator.refused(`${forged.url}/verify`)).code).toBe('not_account_holder');

  await (await signIn(server, phone)).post(
    '/recovery',
    await identityForm({ purpose: 'phone', newPin: PIN, nationalId: await nationalIdOf(trader) }),
  );
  await forged.operator.post(`${(await reviewOf(phone)).url}/verify`);
  const device = await signIn(server, phone);
  await device.post('/auth/unlock', { pin: PIN });
  expect((await device.get('/portfolio')).holdings[0].grams).toBe('1.000');
});

import path from 'node:path';
import { newPhone, PIN } from '../apps/server/test/people.ts';
import { act, addPhotos, confirm, expect, see, tap, test, type } from './support/fixtures.ts';

test.use({
  asStarted: { PRICE_FILE: process.env.PRICE_FILE ?? path.join(import.meta.dirname, 'support/faulty-prices.csv') },
});

test('from a visitor to a first gram and back, on the embedded database', async ({
  page,
  openApp,
  openConsole,
  say,
  server,
}) => {
  expect(server.banner.join('\n')).toMatch(/Price file, row \d+ left out/);
  const phone = newPhone();
  await openApp('/');
  await expect(see(page, 'change-gold')).toBeVisible();
  await tap(page, 'step-sign-in');
  await type(page, { phone });
  await tap(page, 'submit');
  await expect(see(page, 'sandbox-code')).toBeVisible();
  await type(page, { code: (await server.visitor.get(`/sandbox/sms/${phone}`)).code });
  await tap(page, 'submit', 'accept-terms');
  await type(page, { pin: PIN, pinAgain: PIN });
  await tap(page, 'submit');

  await type(page, { fullName: 'مشتری آزمایشی', nationalId: '۷۴۰۰۰۰۱۲۳۱', birthDate: '13600512' });
  await addPhotos(page);
  await tap(page, 'submit');
  await expect(see(page, 'step-pending')).toBeVisible();
  await tap(page, 'go-home');

  const desk = await openConsole('/kyc', null);
  await tap(desk, 'sample-admin1');
  await expect(desk.locator('[name="username"]')).toHaveValue('admin1');
  await tap(desk, 'submit');
  await expect(see(desk, 'photo-selfie')).toBeVisible();
  await act(desk, 'verify');

  await tap(page, 'step-card');
  await type(page, { cardNumber: '6037 9912 3456 7893' });
  await expect(see(page, 'cardNumber-hint')).toHaveText(say('Melli', 'ملی ایران'));
  await tap(page, 'submit', 'step-deposit');
  await type(page, { amount: '100000000' });
  await tap(page, 'submit', 'gateway-approve');
  await expect(see(page, 'deposit-amount')).toContainText(say.rials(100_000_000));
  await tap(page, 'after-deposit');

  await type(page, { amount: '1' });
  await confirm(page, PIN);
  await tap(page, 'back', 'metal-silver', 'switch-unit');
  await type(page, { amount: '20000000' });
  await confirm(page, PIN);
  await tap(page, 'back', 'side-sell', 'share-100');
  await confirm(page, PIN);
  await tap(page, 'see-portfolio');
  await expect(see(page, 'gold-grams')).toHaveText(say.grams(1_000));
  await expect(see(page, 'silver-grams')).toHaveText(say.grams(0));
  for (const figure of [
    'total',
    'wallet-balance',
    'gold-value',
    'gold-average',
    'gold-profit',
    'gold-profit-percent',
    'silver-realised',
  ])
    await expect(see(page, figure)).toContainText(/[1-9۱-۹]/);
});

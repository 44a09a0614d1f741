import { formatDigits } from '@goldsilver/domain/format';
import { newPhone } from '../apps/server/test/people.ts';
import { expect, see, tap, test, type } from './support/fixtures.ts';

// What a small phone has left when its keyboard is open.
test.use({ serviceWorkers: 'block', viewport: { width: 320, height: 300 } });

test('signing in keeps a wrong code to mend, and takes a whole pasted SMS', async ({ page, openApp, server }) => {
  const phone = newPhone();
  await openApp('/sign-in');
  await expect(see(page, 'phone')).toHaveAttribute('inputmode', 'tel');
  await type(page, { phone });
  for (const id of ['phone', 'submit']) await expect(see(page, id)).toBeInViewport();
  await tap(page, 'submit');
  await expect(see(page, 'code')).toHaveAttribute('inputmode', 'numeric');
  const { code } = await server.visitor.get(`/sandbox/sms/${phone}`);
  const wrong = code === '111111' ? '222222' : '111111';
  await type(page, { code: wrong });
  await tap(page, 'submit');
  await expect(see(page, 'failure')).toBeVisible();
  await expect(see(page, 'code')).toHaveValue(wrong);
  await type(page, { code: `کد ورود شما: ${formatDigits(code, 'fa')} تا ۲ دقیقه معتبر است. لغو۱۱` });
  await expect(see(page, 'code')).toHaveValue(code);
  await tap(page, 'submit');
  await expect(see(page, 'accept-terms')).toBeVisible();
});

test('a form goes to its first wrong field, and keeps the others', async ({ page, openApp, server }) => {
  await openApp('/verify', await server.trader({ kyc: 'none' }));
  await type(page, { fullName: 'Sample Customer', nationalId: '123', birthDate: '13600512' });
  await tap(page, 'submit');
  await expect(see(page, 'nationalId')).toBeFocused();
  await expect(see(page, 'nationalId')).toBeInViewport();
  await expect(see(page, 'fullName')).toHaveValue('Sample Customer');
});

test('Trade leads an empty wallet to a deposit', async ({ page, openApp, server }) => {
  await openApp('/trade', await server.trader());
  await tap(page, 'next-step');
  await expect(page).toHaveURL(/\/deposit$/);
});

test('the text size can be doubled', async ({ page, openApp, say }) => {
  await openApp('/more');
  await tap(page, 'text-size-200');
  await expect(page.getByText(say('Bank cards', 'کارت‌های بانکی'))).toHaveCSS('font-size', '34px');
});

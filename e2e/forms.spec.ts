import { formatDigits } from '@goldsilver/domain/format';
import { shebaOf } from '@goldsilver/domain/identifiers';
import { address } from '../apps/server/test/api.ts';
import { newPhone } from '../apps/server/test/people.ts';
import { expect, see, tap, test, type } from './support/fixtures.ts';

const CARD = '6037991234567893';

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
  await expect(see(page, 'failure')).toBeInViewport({ ratio: 1 });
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
  await type(page, { nationalId: '7400001231' });
  await tap(page, 'submit');
  await expect(see(page, 'failure')).toBeInViewport();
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

test('asking for the code again says so, and a refusal keeps the step', async ({ page, openApp, server }) => {
  await openApp('/sign-in');
  await type(page, { phone: newPhone() });
  await tap(page, 'submit');
  await type(page, { code: '123' });
  await tap(page, 'resend');
  await expect(see(page, 'code-resent')).toBeInViewport();
  await expect(see(page, 'code')).toHaveValue('');
  await type(page, { code: '456' });
  await page.route(`${server.url}/auth/otp`, (route) => route.abort());
  await tap(page, 'resend');
  await expect(see(page, 'failure')).toBeInViewport();
  await expect(see(page, 'code-resent')).toBeHidden();
  await expect(see(page, 'code')).toHaveValue('456');
});

test("the server's refusal comes into sight at large text", async ({ page, openApp, server }) => {
  await openApp('/more', await server.trader());
  await tap(page, 'text-size-200');
  await openApp('/cards/new');
  await type(page, { cardNumber: CARD, iban: shebaOf('0170000000000009990001') });
  await see(page, 'cardNumber').click();
  await tap(page, 'submit');
  await expect(see(page, 'failure')).toBeInViewport({ ratio: 0.8 });
});

test('money is set in thousands as it is typed, and mended in the middle', async ({ page, openApp, server, say }) => {
  await openApp('/deposit', await server.trader());
  const amount = see(page, 'amount');
  await amount.pressSequentially('50000000');
  await expect(amount).toHaveValue(say.figure('50000000'));
  await amount.press('Backspace');
  await expect(amount).toHaveValue(say.figure('5000000'));
  for (const key of ['Home', 'Delete', '1', '2', '3', '4', 'Backspace']) await amount.press(key);
  await expect(amount).toHaveValue(say.figure('123000000'));
  await type(page, { amount: '1500,00' });
  await expect(see(page, 'amount-hint')).toHaveText(say('one hundred fifty toman', 'صد و پنجاه تومان'));
  await type(page, { amount: '1.500' });
  await expect(see(page, 'amount-error')).toBeVisible();
});

test('Home waits with a card under review, then leads to a deposit', async ({ page, openApp, server, say }) => {
  const trader = await server.trader();
  await trader.delete(`/cards/${trader.cardId}`);
  const card = await trader.post('/cards', { cardNumber: CARD, iban: shebaOf('0170000000000009990002') });
  await openApp('/', trader);
  await expect(see(page, 'step-card-review')).toContainText(say('Step 3 of 5', 'گام ۳ از ۵'));
  await (await server.operator()).post(`/operator/cards/${card.id}/verify`);
  await page.reload();
  await tap(page, 'step-deposit');
  await expect(page).toHaveURL(/\/deposit$/);
});

test('a visitor changes the language from Home', async ({ page, openApp, say }) => {
  await openApp('/');
  await tap(page, 'switch-language');
  await expect(page.locator('html')).toHaveAttribute('lang', say('fa', 'en'));
});

test('a chat message runs in its own direction', async ({ page, openApp, server }) => {
  await openApp('/support', await server.trader());
  for (const [text, direction] of Object.entries({ '۲ گرم خریدم.': 'rtl', '2 grams, please.': 'ltr' })) {
    await type(page, { 'chat-text': text });
    await expect(see(page, 'chat-text')).toHaveCSS('direction', direction);
    await tap(page, 'send');
    await expect(see(page, 'message').getByText(text)).toHaveCSS('direction', direction);
    await expect(see(page, 'chat-text')).toHaveValue('');
  }
});

test('an address on a receipt runs in its own direction', async ({ page, openApp, server }) => {
  const trader = await server.trader({ rial: '10000000', gold: '4' });
  for (const [city, line, shown, direction] of [
    ['تهران', 'خیابان نمونه، واحد B', 'تهران، خیابان نمونه، واحد B', 'rtl'],
    ['Tehran', '12 Sample St.', 'Tehran, 12 Sample St.', 'ltr'],
  ]) {
    const to = { ...address, province: city, city, line };
    const { id } = await trader.post('/deliveries', { metal: 'gold', grams: '1.4', address: to });
    await openApp(`/deliveries/${id}`, trader);
    await expect(page.getByText(shown)).toHaveCSS('direction', direction);
  }
});

test("a market order allows the operator's slippage", async ({ page, openApp, server, say }) => {
  await server.setting('trading.slippagePercent', '1');
  const trader = await server.trader({ rial: '10000000' });
  await openApp('/trade', trader);
  await type(page, { amount: '1' });
  await tap(page, 'review');
  await server.price(9_080_000, 9_030_000);
  await type(page, { 'confirm-pin': trader.pin });
  await tap(page, 'confirm-submit');
  await expect(see(page, 'receipt-total')).toContainText(say.rials(9_125_400));
});

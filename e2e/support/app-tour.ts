import type { Page } from '@playwright/test';
import type { Sandbox } from '../../apps/server/test/api.ts';
import { newPhone, PIN } from '../../apps/server/test/people.ts';
import { addPhotos, confirm, see, store, tap, type } from './browser.ts';
import { prepareTour } from './tour.ts';

export interface Walk {
  page: Page;
  server: Sandbox;
  /** Multiplies the customer's savings: 1,000 gives thirteen-digit totals. */
  scale: number;
  /** Called at each screen and state, once it is showing. */
  stop(name: string): Promise<void>;
}

function guide({ page, server, stop }: Walk) {
  const open = (screen: string): Promise<unknown> => page.goto(`${server.url}/app/${screen}`);
  /** Stops once the test id shows. */
  async function at(testId: string, name: string): Promise<void> {
    await see(page, testId).first().waitFor();
    await stop(name);
  }
  async function visit(screens: string[], prefix = ''): Promise<void> {
    for (const screen of screens) {
      await open(screen);
      // The page has a heading of its own, outside the app, until the script has run.
      await page.locator('#root').getByRole('heading').first().waitFor();
      await see(page, 'loading').first().waitFor({ state: 'hidden' });
      await stop(prefix + (screen || 'home'));
    }
  }
  return { open, at, visit };
}

/** From a visitor to a first gram, with each form's errors and each empty screen on the way. */
async function newcomer(walk: Walk): Promise<void> {
  const [{ page, server }, { at, visit }, phone] = [walk, guide(walk), newPhone()];
  await server.visitor.post('/sandbox/prices/resume');
  await visit(['', 'trade', 'portfolio', 'support', 'nowhere', 'sign-in'], 'visitor-');
  await type(page, { phone: '0912' });
  await tap(page, 'submit');
  await at('phone-error', 'sign-in-error');
  await type(page, { phone });
  await tap(page, 'submit');
  await at('sandbox-code', 'code');
  await tap(page, 'resend');
  await at('code-resent', 'code-resent');
  await type(page, { code: (await server.visitor.get(`/sandbox/sms/${phone}`)).code });
  await tap(page, 'submit');
  await at('accept-terms', 'accept-terms');
  await tap(page, 'accept-terms');
  await type(page, { pin: PIN, pinAgain: PIN });
  await at('pin', 'first-pin');
  await tap(page, 'submit');
  await at('fullName', 'verify');
  await tap(page, 'submit');
  await at('fullName-error', 'verify-errors');
  await type(page, { fullName: 'مشتری نمونه', nationalId: '7400001231', birthDate: '13600512' });
  await addPhotos(page);
  await tap(page, 'submit');
  await at('step-pending', 'pending');
  await visit(['', 'trade'], 'pending-');

  const operator = await server.operator();
  const [review] = (await operator.get('/operator/kyc?state=pending')).items;
  await operator.post(`/operator/kyc/${review.id}/verify`);
  await visit(
    ['portfolio', 'history', 'orders', 'wallet', 'cards', 'deposit', 'facility', 'cart', 'trade', ''],
    'new-',
  );
  await tap(page, 'step-card');
  await type(page, { cardNumber: '6037991234567893' });
  await at('cardNumber-hint', 'first-card');
  await tap(page, 'submit', 'step-deposit');
  await type(page, { amount: '500000000' });
  await at('amount-hint', 'first-deposit');
  await tap(page, 'submit', 'gateway-approve');
  await at('deposit-amount', 'first-deposit-receipt');
  await tap(page, 'after-deposit');
  await type(page, { amount: '1' });
  await at('trade-total', 'first-trade');
  await confirm(page, '000000');
  await at('failure', 'wrong-pin');
  await type(page, { 'confirm-pin': PIN });
  await tap(page, 'confirm-submit');
  await at('receipt-total', 'first-receipt');
}

/** Every screen and sheet of a customer who has done one of everything. */
async function regular(walk: Walk): Promise<void> {
  const [{ page, server, scale }, { open, at, visit }] = [walk, guide(walk)];
  const { trader, screens } = await prepareTour(server, scale);
  await store(page, 'session', { token: trader.token });
  await store(page, 'cart', { items: { [screens.at(-1)?.split('/')[1] ?? '']: 1 } });
  await visit(screens);
  await open('history');
  await tap(page, 'filter');
  await at('sheet', 'history-filter');
  await open('trade?side=sell');
  await tap(page, 'type-stop');
  await type(page, { 'own-price': '8800000', amount: String(10 * scale) });
  await at('trade-total', 'stop-loss');
  await tap(page, 'type-market', 'review');
  await at('sheet', 'confirm');
  await page.route(`${server.url}/orders`, (route) => route.abort());
  await type(page, { 'confirm-pin': trader.pin });
  await tap(page, 'confirm-submit');
  await at('confirm-unknown', 'confirm-unanswered');
}

/** A slow server, an unreachable one, and no network. The page must have no service worker. */
async function troubles(walk: Walk): Promise<void> {
  const [{ page, server }, { open, at }] = [walk, guide(walk)];
  await server.visitor.post('/sandbox/prices/resume');
  await store(page, 'session', { token: (await server.trader({ rial: '900000000', gold: '2' })).token });
  const data = new RegExp(`^${server.url}/(portfolio|products|transactions|plans|alerts|support/messages)`);
  for (const [state, answer] of [
    ['loading', () => undefined],
    ['load-error', (route) => route.abort()],
  ] as [string, Parameters<Page['route']>[1]][]) {
    await page.route(data, answer);
    for (const screen of ['portfolio', 'store', 'history', 'plans', 'alerts', 'support']) {
      await open(screen);
      await at(state, `${state}-${screen}`);
    }
  }
  await page.unroute(data);
  await open('');
  await see(page, 'home-total').waitFor();
  await page.context().setOffline(true);
  for (const tab of ['home', 'trade', 'portfolio', 'store']) {
    await tap(page, `tab-${tab}`);
    await at('offline', `offline-${tab}`);
  }
}

export const appWalks = { newcomer, regular, troubles };

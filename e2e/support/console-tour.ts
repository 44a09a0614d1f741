import { addDays, tehranDay } from '@goldsilver/domain/calendar';
import { shebaOf } from '@goldsilver/domain/identifiers';
import type { Page } from '@playwright/test';
import type { Sandbox } from '../../apps/server/test/api.ts';
import { see, tap } from './browser.ts';
import { prepareTour } from './tour.ts';

/** A page's address, and the test ids of the buttons that open its dialogs. */
export type Stop = [address: string, ...dialogs: string[]];

/** Puts work on every page of the console, and gives the stops of a tour of them all. */
export async function prepareConsoleTour(server: Sandbox): Promise<Stop[]> {
  const { trader } = await prepareTour(server);
  const [operator, other] = [await server.operator(), await server.trader({ rial: '900000000', silver: '20' })];
  const today = tehranDay(await server.now());
  const deposit = await other.post('/deposits', { cardId: other.cardId, amountRial: '250000000' });
  await server.visitor.post(`/sandbox/deposits/${deposit.id}/pay`);
  await operator.post(`/operator/deposits/${deposit.id}/check`);
  const settlement = { kind: 'gateway_settlement', amountRial: '200000000', day: today, reference: 'SAMPLE-41' };
  await operator.post('/operator/books/bank', settlement);
  await other.post('/cards', { cardNumber: '6037991234567893', iban: shebaOf('0170000000000009990002') });
  await other.post('/facilities', { metal: 'gold', principalRial: '300000000', termMonths: 6 });
  await other.post('/support/messages', { text: 'کارت تازه‌ام هنوز تأیید نشده است.' });
  await operator.post('/operator/replies', { text: 'در حال بررسی است و نتیجه را به شما اطلاع می‌دهیم.' });
  await operator.post(`/operator/customers/${trader.id}/notes`, { text: 'نمونه: برای زمان تحویل تماس گرفت.' });
  await operator.post('/operator/slots', { date: addDays(today, 1), times: '10:00' });
  await trader.post('/consultations', { slotAt: (await trader.get('/consultations/slots')).items[0] });
  await operator.put('/operator/settings/dealer.name', { value: 'فروشندهٔ نمونه' });
  const bar = { metal: 'gold', weightGrams: '100', purity: 995, serial: 'A-1001', receipt: 'R-17' };
  await operator.post('/operator/vault/movements', { ...bar, direction: 'in', costRial: '34000000000' });
  await operator.put('/operator/halts/transfers', { fa: 'سامانهٔ انتقال در دسترس نیست.', en: 'The service is down.' });
  await operator.post('/operator/prices', { metal: 'silver', buy: 9_000_000, sell: 8_900_000 });

  const customer = `customers/${trader.id}`;
  return [
    ['', 'change-password'],
    ['approvals', 'approve', 'reject'],
    ['customers'],
    [customer, 'adjust', 'freeze', 'add-note'],
    [`${customer}?tab=plans`],
    [`${customer}?tab=devices`],
    [`${customer}?tab=audit`],
    ['kyc', 'verify', 'reject'],
    ['cards', 'verify'],
    ['prices', 'confirm', 'halt', 'import'],
    ['deposits', 'close'],
    ['withdrawals', 'settle', 'return'],
    ['paya', 'handed'],
    ['facilities', 'approve'],
    ['books'],
    ['books?tab=journal&account=wallet'],
    ['books?tab=result'],
    ['books?tab=bank', 'record'],
    [`books?tab=close&day=${today}`],
    ['vault', 'move'],
    ['transfers', 'incoming'],
    ['deliveries', 'prepare'],
    ['store-orders', 'cancel'],
    ['products', 'edit', 'picture'],
    ['chat'],
    [`chat?customer=${trader.id}`],
    ['chat?tab=replies'],
    ['slots', 'add'],
    ['articles', 'edit'],
    ['settings', 'edit', 'history'],
    ['settings?tab=checklist'],
    ['holidays', 'add'],
    ['operators', 'invite'],
    ['audit'],
    ['nowhere'],
  ];
}

/** An import's dialog is taken on to its preview. */
export async function openDialog(page: Page, testId: string): Promise<void> {
  if (testId === 'change-password' && (await see(page, 'menu').isVisible())) await tap(page, 'menu');
  await tap(page, testId);
  await page.getByRole('dialog').waitFor();
  if (testId === 'import') {
    await page.locator('input[type="file"]').setInputFiles(`${import.meta.dirname}/faulty-prices.csv`);
    await see(page, 'import-rows').waitFor();
  }
  await see(page, 'loading').first().waitFor({ state: 'hidden' });
}

import { readFile } from 'node:fs/promises';
import { address, balances, order } from '../apps/server/test/api.ts';
import { act, confirm, expect, see, tap, test, type } from './support/fixtures.ts';

test('one withdrawal goes through a batch to settled, and another to returned', async ({
  page,
  openApp,
  openConsole,
  say,
  server,
}) => {
  const trader = await server.trader({ rial: '3000000' });
  for (const amount of ['1000000', '2000000']) {
    await openApp('/withdraw', trader);
    await type(page, { amount });
    await confirm(page, trader.pin);
    await expect(see(page, 'timeline')).toBeVisible();
  }
  await server.passSeconds(8 * 86_400);
  const desk = await openConsole('/paya', 'finance');
  const [download] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'download-ccti')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('<CtrlSum>3000000</CtrlSum>');
  await act(desk, 'handed');
  await tap(desk, 'rows');
  await act(desk, 'return', { reason: 'Account closed' });
  await act(await openConsole('/approvals', 'finance'), 'approve');
  await desk.reload();
  await act(desk, 'settle');
  await openApp('/wallet');
  await expect(see(page, 'withdrawal')).toContainText([
    say('Returned to your wallet', 'به کیف پول برگشت'),
    say('Paid to your account', 'به حساب شما واریز شد'),
  ]);
  await expect(see(page, 'balance')).toHaveText(say.rials(2_000_000));
});

test('a conversation between the app and the console, in which markup stays text', async ({
  page,
  openApp,
  openConsole,
  say,
  server,
}) => {
  const markup = '<img src=x onerror="throw 1"> سلام';
  await openApp('/support', await server.trader({ rial: '7000000' }));
  const desk = await openConsole('/chat?tab=replies', 'support');
  await act(desk, 'save-reply', { text: '<b>Thank you</b>' });
  await type(page, { 'chat-text': markup });
  await tap(page, 'send');
  await tap(desk, 'tab-inbox', 'conversation');
  await expect(see(desk, 'message')).toContainText(markup);
  await expect(see(desk, 'balances')).toContainText(say.figure('7000000'));
  await tap(desk, 'suggestion', 'submit');
  await expect(see(page, 'reply')).toContainText('<b>Thank you</b>');
});

test('a delivery is shipped, and handed over with the code that only the customer has', async ({
  page,
  openApp,
  openConsole,
  server,
}) => {
  const trader = await server.trader({ gold: '2', rial: '2000000' });
  await openApp('/delivery', trader);
  await type(page, { amount: '1.5', ...address });
  await confirm(page, trader.pin);
  await expect(see(page, 'timeline')).toBeVisible();
  const desk = await openConsole('/deliveries', 'fulfilment');
  await act(desk, 'prepare');
  await act(desk, 'ship', { grams: '1.327', serials: 'A-1', shipmentCode: 'P-77' });
  await page.reload();
  await act(desk, 'hand-over', { code: await see(page, 'handover-code').innerText() });
  expect([await balances(trader), (await trader.get('/deliveries')).items[0].state]).toMatchObject([
    { gold: '0.673', rial: '500000' },
    'delivered',
  ]);
});

test('a transfer shows its result', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ gold: '2' });
  await openApp('/transfer', trader);
  await type(page, { amount: '0/5', recipient: 'FRIEND' });
  await confirm(page, trader.pin);
  await expect(see(page, 'receipt-title')).toHaveText(say('Transferred', 'منتقل شد'));
});

test("an operator's day", async ({ openConsole, say, server }) => {
  const trader = await server.trader({ rial: '50000000' });
  await trader.post('/orders', order('buy', { grams: '1' }));
  await trader.post('/facilities', { metal: 'gold', principalRial: '6000000', termMonths: 6 });
  const [desk, second] = [await openConsole('/'), await openConsole('/prices')];
  await expect(see(desk, 'queue-facilities').getByTestId('count')).toHaveText(say.figure('1'));
  await tap(desk, 'queue-facilities');
  await act(desk, 'approve');
  await expect(see(desk, 'plate')).toContainText(say.figure('6000000'));

  await tap(desk, 'nav-prices');
  const gold = see(desk, 'price-gold');
  await gold.locator('[name="buy"]').fill('۹٬۶۰۰٬۰۰۰');
  await gold.locator('[name="sell"]').fill('9,550,000');
  await gold.getByTestId('submit').click();
  await expect(see(desk, 'held')).toBeVisible();
  await act(second, 'confirm');
  expect((await server.visitor.get('/prices')).items[0].buy).toBe(9_600_000);

  await tap(desk, 'nav-vault');
  await act(desk, 'move', { weightGrams: '75', purity: '1000', serial: 'B-9', receipt: 'R-1', costRial: '800000000' });
  await tap(second, 'nav-approvals');
  await act(second, 'approve');

  await tap(desk, 'nav-holidays', 'import');
  await desk.locator('input[type="file"]').setInputFiles({
    name: 'days.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('تاریخ;مناسبت\n1407/01/01;نوروز\n1407/13/01;x'),
  });
  await expect(see(desk, 'import-problems')).toContainText(say.figure('3'));
  await tap(desk, 'submit');
  await expect(see(desk, 'list-holidays')).toContainText('نوروز');

  await tap(desk, 'nav-customers');
  await type(desk, { search: `+98 ${trader.phone.slice(1)}` });
  await expect(desk.locator('tbody tr')).toHaveCount(1);
  await desk.locator('tbody a').click();
  await act(desk, 'add-note', { text: 'Called about the facility' });
  await act(desk, 'freeze', { reason: 'Lost phone' });
  await expect(see(desk, 'frozen')).toBeVisible();

  await tap(desk, 'nav-books', 'check-books');
  await expect(see(desk, 'books-ok')).toBeVisible();
  const [download] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'export-csv')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(say('Commission,74835', 'کارمزد معاملات,74835'));
  await tap(desk, 'tab-close');
  await expect(see(desk, 'close').locator('tbody tr')).toHaveCount(4);
  await tap(desk, 'nav-audit');
  await expect(see(desk, 'list-audit')).toContainText(say('Reason: Lost phone', 'علت: Lost phone'));
});

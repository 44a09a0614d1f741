import { readFile } from 'node:fs/promises';
import { address, sampleBar } from '../apps/server/test/api.ts';
import { identityForm, newPhone, signIn } from '../apps/server/test/people.ts';
import { act, expect, see, tap, test, type } from './support/fixtures.ts';

test('compliance works the identity queue by keyboard alone', async ({ openConsole, say, server }) => {
  const [first, second] = [await signIn(server, newPhone()), await signIn(server, newPhone())];
  await first.post('/kyc', await identityForm({ fullName: 'نمونه یکم' }));
  await second.post('/kyc', await identityForm({ fullName: 'نمونه دوم', nationalId: '0010001239' }));
  const desk = await openConsole('/', 'compliance');
  await expect(see(desk, 'queue-kyc')).toContainText(say('ago', 'پیش'));
  await expect(see(desk, 'queue-kyc').getByTestId('count')).toHaveText(say.figure('2'));
  await tap(desk, 'queue-kyc');
  await expect(see(desk, 'review')).toContainText('نمونه یکم');
  await desk.keyboard.press('j');
  await expect(see(desk, 'review')).toContainText('نمونه دوم');
  await desk.keyboard.press('v');
  await expect(see(desk, 'submit')).toBeFocused();
  // Keys pressed in a dialog leave the review behind it alone.
  for (const key of ['j', 'r', 'Enter']) await desk.keyboard.press(key);
  await expect(see(desk, 'review')).toContainText('نمونه یکم');
  await desk.keyboard.press('r');
  await expect(see(desk, 'field-reason')).toBeFocused();
  await desk.keyboard.type('Very blurred');
  await desk.keyboard.press('Control+Enter');
  await expect(see(desk, 'queue-empty')).toBeVisible();
  expect([(await first.get('/me')).kycState, (await second.get('/me')).kycState]).toEqual(['rejected', 'verified']);

  await desk.keyboard.press('/');
  await desk.keyboard.type('۰۰۱-۰۰۰۱۲۳-۹\n');
  await expect(see(desk, 'list-customers').getByTestId('customer')).toHaveText(['نمونه دوم']);
  await desk.goto(`${server.url}/console/books`);
  await expect(see(desk, 'no-page')).toBeVisible();
});

test('finance closes yesterday, changes a setting, and shows an auditor who changed it', async ({
  openConsole,
  say,
  server,
}) => {
  const trader = await server.trader();
  await server.moveClock('2032-05-03T08:00:00Z');
  const deposit = await trader.post('/deposits', { amountRial: '700000', cardId: trader.cardId });
  await server.visitor.post(`/sandbox/deposits/${deposit.id}/pay`);
  await server.passSeconds(60);
  await server.passSeconds(86_400);
  const desk = await openConsole('/books?tab=close', 'finance');
  await expect(see(desk, 'difference')).toHaveText([say.figure('700000')]);
  await act(desk, 'record', { amountRial: '۷۰۰٬۰۰۰', reference: 'S-1' });
  await expect(see(desk, 'close')).toContainText('S-1');
  await expect(see(desk, 'difference')).toHaveCount(0);

  await tap(desk, 'nav-settings');
  await type(desk, { search: say('commission', 'كارمزد') });
  await expect(see(desk, 'edit')).toHaveCount(1);
  await tap(desk, 'edit');
  await type(desk, { 'field-value': '50' });
  await tap(desk, 'submit');
  await expect(see(desk, 'field-value')).toHaveAccessibleDescription(
    new RegExp(say('The most is 10%', 'حداکثر ۱۰ درصد')),
  );
  await desk.keyboard.press('Escape');
  await expect(see(desk, 'unsaved')).toBeVisible();
  await expect(see(desk, 'field-value')).toHaveValue('50');
  await type(desk, { 'field-value': '0/4' });
  await tap(desk, 'submit');
  await expect(see(desk, 'trading.commissionPercent')).toContainText(
    say('Awaiting approval: 0.4%', 'در انتظار تأیید: ۰٫۴ درصد'),
  );
  await server.approve((await (await server.operator()).get('/operator/approvals?state=pending')).items[0]);
  await tap(desk, 'history');
  const [download] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'export-csv')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    say('Changed a setting,Commission on a trade,0.5%,0.4%', 'تغییر تنظیمات,کارمزد معامله,۰٫۵ درصد,۰٫۴ درصد'),
  );
});

test('fulfilment ships an order through a lost connection, and cannot approve its own vault movement', async ({
  openConsole,
  server,
}) => {
  const trader = await server.trader({ rial: '50000000' });
  const items = [{ productId: (await sampleBar(server)).id, qty: 1 }];
  await trader.post('/store-orders', { items, payWith: 'wallet', address });
  const desk = await openConsole('/', 'fulfilment');
  await tap(desk, 'queue-store-orders');
  await act(desk, 'pack');
  await tap(desk, 'ship');
  await expect(desk.getByRole('dialog')).toContainText(address.recipient);
  await type(desk, { 'field-shipmentCode': 'P-77' });
  await desk.route('**/state', (route) => route.abort(), { times: 1 });
  await tap(desk, 'submit');
  await expect(see(desk, 'failure')).toBeVisible();
  await tap(desk, 'submit');
  await expect(see(desk, 'deliver')).toBeVisible();
  expect((await trader.get('/store-orders')).items).toMatchObject([{ state: 'shipped', shipmentCode: 'P-77' }]);

  await tap(desk, 'nav-vault');
  await act(desk, 'move', { weightGrams: '75', purity: '995', receipt: 'R-1', costRial: '800000000' });
  await tap(desk, 'nav-approvals');
  await expect(see(desk, 'reject')).toHaveCount(1);
  await expect(see(desk, 'approve')).toHaveCount(0);
});

test("finance fills in a batch's own table, and imports it as the bank's results", async ({
  openConsole,
  say,
  server,
}) => {
  const trader = await server.trader({ rial: '3000000' });
  for (const amountRial of ['1000000', '2000000'])
    await trader.post('/withdrawals', { amountRial, cardId: trader.cardId });
  await server.passSeconds(8 * 86_400);
  const states = async () => (await trader.get('/withdrawals')).items.map(({ state }) => state);
  const desk = await openConsole('/paya', 'finance');
  const [download] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'download-csv')]);
  const [head, paid, returned] = (await readFile(await download.path(), 'utf8')).split('\r\n');
  const buffer = Buffer.from([head, `${paid}موفق`, `${returned}برگشتی`, `${paid}موفق`].join('\n'));
  await tap(desk, 'import');
  await desk.locator('input[type="file"]').setInputFiles({ name: 'results.csv', mimeType: 'text/csv', buffer });
  await expect(see(desk, 'import-problems')).toContainText(say('This repeats row 2.', 'تکرار ردیف ۲ است.'));
  await expect(see(desk, 'import-rows')).toContainText(say('returned', 'برگشتی'));
  expect(await states()).toEqual(['sentToPaya', 'sentToPaya']);
  await tap(desk, 'submit');
  await act(await openConsole('/approvals', 'finance'), 'approve');
  await expect.poll(states).toEqual(['returned', 'settled']);
});

test("a held price shows its feed as paused, and a refusal's cause stands beside its field", async ({
  openConsole,
  say,
  server,
}) => {
  await (await server.operator()).post('/operator/prices', { metal: 'gold', buy: 19_000_000, sell: 18_900_000 });
  const desk = await openConsole('/prices', 'finance');
  await expect(see(desk, 'feeds')).toContainText(say('Paused', 'متوقف'));
  await tap(desk, 'halt');
  await type(desk, { 'field-fa': 'ب'.repeat(301), 'field-en': 'Sample' });
  await desk.getByRole('dialog').getByTestId('submit').click();
  await expect(see(desk, 'field-fa')).toHaveAccessibleDescription(
    new RegExp(say('300 characters', '«متن فارسی» نباید بیشتر از ۳۰۰ نویسه داشته باشد')),
  );
});

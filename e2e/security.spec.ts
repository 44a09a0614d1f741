import { TOTP } from 'otpauth';
import { act, expect, see, tap, test, type } from './support/fixtures.ts';

test('an operator changes their password, and is signed out after half an hour away', async ({ openConsole, say }) => {
  const desk = await openConsole('/', null);
  await desk.clock.install();
  await desk.reload();
  await tap(desk, 'sample-admin1');
  await expect(desk.locator('[name="username"]')).toHaveValue('admin1');
  await tap(desk, 'submit', 'change-password');
  await desk.locator('[name="currentPassword"]').fill('sandbox-password');
  await desk.locator('[name="password"]').fill('password1234');
  await tap(desk, 'submit');
  await expect(desk.getByRole('dialog')).toContainText(say('easy to guess', 'حدس زده می‌شود'));
  await desk.locator('[name="password"]').fill('pomegranate umbrella hill clock');
  await tap(desk, 'submit');
  await expect(desk.getByRole('dialog')).toBeHidden();

  await desk.clock.fastForward('31:00');
  await expect(see(desk, 'first-sign-in')).toBeVisible();
});

test("support signs out a customer's stolen phone", async ({ server, openConsole }) => {
  const trader = await server.trader();
  const desk = await openConsole(`/customers/${trader.id}`, 'support');
  await act(desk, 'sign-out-devices', { reason: 'Stolen' });
  expect((await trader.send('GET', '/me')).status).toBe(401);
});

test('an invited operator signs in for the first time, and sees only their own pages', async ({
  server,
  openConsole,
}) => {
  const desk = await openConsole('/operators');
  await act(desk, 'invite', { name: 'Sample clerk', username: 'clerk', role: 'support' });
  const setupCode = await see(desk, 'setup-code').innerText();
  await server.approve((await (await server.operator()).get('/operator/approvals?state=pending')).items[0]);
  await tap(desk, 'sign-out', 'first-sign-in');
  await type(desk, { 'field-username': 'clerk', 'field-setupCode': setupCode });
  await tap(desk, 'submit');
  const code = new TOTP({ secret: await see(desk, 'totp-secret').innerText() }).generate();
  await type(desk, { 'field-password': 'pomegranate umbrella hill clock', 'field-code': code });
  await tap(desk, 'submit', 'home');
  await expect(see(desk, 'queue-chat')).toBeVisible();
  await expect(desk.getByRole('navigation').getByRole('link')).toHaveCount(5);
});

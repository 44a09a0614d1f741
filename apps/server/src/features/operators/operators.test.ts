import { URI } from 'otpauth';
import { expect, test } from 'vitest';
import { apiAt } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

test('signing in takes the password and a code that works once', async () => {
  const credentials = await server.visitor.post('/sandbox/operators/admin1/credentials');
  expect((await server.visitor.refused('/operator/auth/sign-in', { ...credentials, password: 'guess' })).status).toBe(
    401,
  );
  const admin = apiAt(server.url, await server.visitor.post('/operator/auth/sign-in', credentials));
  expect((await admin.get('/operator/me')).role).toBe('admin');
  expect((await server.visitor.refused('/operator/auth/sign-in', credentials)).status).toBe(401);
  await admin.post('/operator/sign-out');
  expect((await admin.send('GET', '/operator/me')).status).toBe(401);
});

test('a new operator and a new role each need a second operator', async () => {
  const admin = await server.operator();
  const proposal = await admin.post('/operator/operators', {
    username: 'Sample.Clerk',
    name: 'Sample clerk',
    role: 'support',
  });
  const invitation = { username: 'sample.clerk', setupCode: proposal.setupCode };
  expect((await server.visitor.refused('/operator/auth/invitation', invitation)).status).toBe(401);
  expect((await admin.refused(`/operator/approvals/${proposal.id}/approve`)).status).toBe(403);
  expect((await (await server.operator('finance')).refused(`/operator/approvals/${proposal.id}/approve`)).status).toBe(
    403,
  );
  await server.approve(proposal);

  const code = URI.parse((await server.visitor.post('/operator/auth/invitation', invitation)).uri).generate();
  const clerk = apiAt(
    server.url,
    await server.visitor.post('/operator/auth/set-up', { ...invitation, password: 'a long sample password', code }),
  );
  const { id } = await clerk.get('/operator/me');
  const promotion = await admin.post(`/operator/operators/${id}/role`, { role: 'finance' });
  expect((await clerk.get('/operator/me')).role).toBe('support');
  await server.approve(promotion);
  expect((await clerk.get('/operator/me')).role).toBe('finance');
  await admin.post(`/operator/operators/${id}/disable`);
  expect((await clerk.send('GET', '/operator/me')).status).toBe(401);
});

test('a money setting is validated, waits for approval, and keeps its history', async () => {
  const admin = await server.operator();
  const url = '/operator/settings/trading.commissionPercent';
  expect((await admin.send('PUT', url, { value: '50' })).body.detail).toBe('The most is 10%.');
  expect((await admin.send('PUT', '/operator/settings/prices.staleAfterSeconds', { value: 5 })).body.detail).toBe(
    'Enter a whole number from 10 to 3,600.',
  );
  const { approval } = await admin.put(url, { value: '۰٫۷' });
  expect((await server.visitor.get('/trading/rules')).commissionPpm).toBe(5_000);
  expect(approval.summary).toEqual({
    en: 'Change "Commission on a trade" from 0.5% to 0.7%',
    fa: 'تغییر «کارمزد معامله» از ۰٫۵ درصد به ۰٫۷ درصد',
  });
  expect((await admin.get('/operator/settings')).items.filter(({ proposed }) => proposed)).toMatchObject([
    { key: 'trading.commissionPercent', shown: { en: '0.5%' }, proposed: { en: '0.7%' } },
  ]);
  await server.approve(approval);
  expect((await server.visitor.get('/trading/rules')).commissionPpm).toBe(7_000);
  expect((await admin.get('/operator/audit?q=trading.commissionPercent')).items).toMatchObject([
    { subject: 'Commission on a trade', before: '0.5%', after: '0.7%' },
  ]);
  expect((await admin.send('PUT', '/operator/settings/vault.silverFineness', { value: '925' })).body.code).toBe(
    'setting_fixed',
  );
});

test('changing a password takes the old one, refuses a guessable one, and ends other sessions', async () => {
  const credentials = () => server.visitor.post('/sandbox/operators/admin2/credentials');
  const signIn = async (more) =>
    server.visitor.send('POST', '/operator/auth/sign-in', { ...(await credentials()), ...more });
  const [here, elsewhere] = [apiAt(server.url, (await signIn()).body), apiAt(server.url, (await signIn()).body)];
  const change = async (password, currentPassword = 'sandbox-password') =>
    (await here.send('PUT', '/operator/me/password', { currentPassword, password })).body;
  const strong = 'انار چتر کوه ساعت';

  expect((await change(strong, 'guess')).field).toBe('currentPassword');
  for (const weak of ['password1234', 'qwertyuiop123', 'GoldSilver2027', 'admin2admin2', '111111111111'])
    expect([weak, (await change(weak)).field]).toEqual([weak, 'password']);
  expect(await change(strong)).toEqual({});
  expect([
    (await here.send('GET', '/operator/me')).status,
    (await elsewhere.send('GET', '/operator/me')).status,
  ]).toEqual([200, 401]);
  expect([(await signIn()).status, (await signIn({ password: strong })).status]).toEqual([401, 200]);
});

test('the second operator reads what a vault movement costs, and which role may approve it', async () => {
  const clerk = await server.operator('fulfilment');
  const bar = { metal: 'gold', weightGrams: '75', purity: 995, serial: 'B-9', receipt: 'R-1', costRial: '800000000' };
  await clerk.post('/operator/vault/movements', { ...bar, direction: 'in' });
  expect((await clerk.get('/operator/approvals?state=pending')).items).toMatchObject([
    { summary: '75 g of 995 gold into the vault for 800,000,000 rials, receipt R-1, serial B-9', approvers: 'finance' },
  ]);
});

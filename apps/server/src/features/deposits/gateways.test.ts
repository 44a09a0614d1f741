import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { balances } from '../../../test/api.ts';
import { gatewayMocks, pay, payments } from '../../../test/gateway-mocks.ts';
import { useMock } from '../../../test/mock-provider.ts';
import { useServer } from '../../../test/use-server.ts';
import { liveProviders } from '../../cli/live-providers.ts';

const CARD = '6037991234567893';
const rightly = { amount: 50_000_000, card: '603799******7893' };
const names = Object.keys(gatewayMocks);
const mocks = Object.fromEntries(names.map((name) => [name, useMock(gatewayMocks[name].answer)]));

const server = useServer({
  env: () => ({ LOG_LEVEL: 'silent' }),
  assemble(assembly) {
    const env = {
      ZARINPAL_MERCHANT_ID: randomUUID(),
      ZARINPAL_URL: mocks.zarinpal.url,
      SEP_TERMINAL_ID: '1234',
      SEP_URL: mocks.sep.url,
      ZIBAL_MERCHANT: 'm',
      ZIBAL_URL: mocks.zibal.url,
    };
    const { gateways } = liveProviders(env, assembly.log).providers;
    return { ...assembly, providers: (platform) => ({ ...assembly.providers(platform), gateways }) };
  },
});

async function switchOn(...chosen) {
  for (const name of names) await server.setting(`deposits.${name}`, chosen.includes(name));
}

async function start(trader, amountRial = '50000000') {
  const payer = trader ?? (await server.trader());
  const card = await payer.post('/cards', { cardNumber: CARD });
  const { id, redirectUrl } = await payer.post('/deposits', { amountRial, cardId: card.id });
  return {
    id,
    redirectUrl,
    payer,
    state: async () => `${(await payer.get(`/deposits/${id}`)).status} ${(await balances(payer)).rial}`,
  };
}

function callBack(name, id, payment = payments.get(id)) {
  const { method, fields } = gatewayMocks[name].callback(payment);
  const params = new URLSearchParams(fields);
  return method === 'GET'
    ? server.visitor.send('GET', `/deposits/${id}/callback?${params}`)
    : server.visitor.send('POST', `/deposits/${id}/callback`, params);
}

describe.each(names)('%s', (name) => {
  beforeEach(() => switchOn(name));

  test("only the customer's card may pay, and three callbacks credit once", async () => {
    const { id, redirectUrl, state } = await start();
    expect(payments.get(id)).toMatchObject({ amount: 50_000_000, restriction: gatewayMocks[name].restriction(CARD) });
    expect(await server.visitor.get(redirectUrl)).toContain(payments.get(id).token);
    pay(id, rightly);
    const answers = await Promise.all([callBack(name, id), callBack(name, id), callBack(name, id)]);
    expect([answers[0].headers.get('location'), await state()]).toEqual([`/app/deposits/${id}`, 'settled 50000000']);
  });

  test('a forged callback credits nothing, and does not spoil the real payment', async () => {
    const { id, state } = await start();
    await callBack(name, id);
    expect(await state()).toBe('pending 0');
    pay(id, rightly);
    await callBack(name, id);
    expect(await state()).toBe('settled 50000000');
  });

  test.each([
    ['wrong_amount', { amount: 5_000_000 }],
    ['wrong_card', { card: '610433******1111' }],
  ])('%s credits nothing, and goes to an operator', async (problem, difference) => {
    const { id, state } = await start();
    pay(id, { ...rightly, ...difference });
    await callBack(name, id);
    const operator = await server.operator('finance');
    expect([await state(), (await operator.get(`/operator/deposits?problem=${problem}`)).items[0].id]).toEqual([
      'pending 0',
      id,
    ]);
    const reverse = name !== 'zibal';
    await operator.post(`/operator/deposits/${id}/close`, { reason: problem, reverse });
    expect([await state(), payments.get(id).reversed ?? false]).toEqual(['failed 0', reverse]);
  });

  test('silence is not failure: the deposit is credited when the gateway answers again', async () => {
    const { id, state } = await start();
    pay(id, rightly);
    mocks[name].silent = true;
    await callBack(name, id);
    await server.passSeconds(3_600);
    expect(await state()).toBe('pending 0');
    mocks[name].silent = false;
    await server.passSeconds(60);
    expect(await state()).toBe('settled 50000000');
  });

  test('a payment that was verified but could not be stored is credited by the sweep', async () => {
    const { id, state } = await start();
    const { db } = server.services;
    pay(id, rightly);
    await sql`alter table deposits add constraint outage check (status <> 'settled') not valid`.execute(db);
    await callBack(name, id);
    await sql`alter table deposits drop constraint outage`.execute(db);
    expect([payments.get(id).verified, await state()]).toEqual([true, 'pending 0']);
    await server.passSeconds(60);
    expect(await state()).toBe('settled 50000000');
  });

  test('a callback repeated after the credit leaves one credit, and the deposit settled', async () => {
    const { id, payer, state } = await start();
    pay(id, rightly);
    await callBack(name, id);
    await callBack(name, id);
    expect([await state(), (await payer.get('/transactions')).items.length]).toEqual(['settled 50000000', 1]);
  });

  test('a payment that the gateway still calls unpaid after a day is given up', async () => {
    const { state } = await start();
    await server.passSeconds(86_401);
    expect(await state()).toBe('failed 0');
  });

  test('a declined payment fails', async () => {
    const { id, state } = await start();
    payments.get(id).declined = true;
    await server.passSeconds(51 * 60);
    expect(await state()).toBe('failed 0');
  });
});

test.each(['zarinpal', 'zibal'])('%s is swept up when the browser never returns', async (name) => {
  await switchOn(name);
  const { id, state } = await start();
  pay(id, rightly);
  await server.passSeconds(60);
  expect(await state()).toBe('settled 50000000');
});

test("SEP's receipt funds one deposit only", async () => {
  await switchOn('sep');
  const first = await start();
  const second = await start(first.payer);
  pay(first.id, rightly);
  await Promise.all([callBack('sep', first.id), callBack('sep', second.id, payments.get(first.id))]);
  await server.passSeconds(60);
  expect([await first.state(), await second.state()].sort()).toEqual(['pending 50000000', 'settled 50000000']);
});

describe("SEP's receipt", () => {
  beforeEach(() => switchOn('sep'));

  async function whileSilent(first, ...atOnce) {
    mocks.sep.silent = true;
    await callBack('sep', ...first);
    await Promise.all(atOnce.map((callback) => callBack('sep', ...callback)));
    mocks.sep.silent = false;
  }

  test('is not displaced by a forged one while the gateway is silent', async () => {
    const { id, state } = await start();
    pay(id, rightly);
    await whileSilent([id], [id, { token: 'forged' }]);
    await server.passSeconds(60);
    expect(await state()).toBe('settled 50000000');
  });

  test('is asked about among at most five, however many are forged while the gateway is silent', async () => {
    const { id, state } = await start();
    pay(id, rightly);
    const forged = Array.from({ length: 12 }, (_, index) => [id, { token: 'x', paid: { receipt: `piled-${index}` } }]);
    await whileSilent([id], ...forged);
    await server.passSeconds(60);
    const asked = mocks.sep.calls.map(({ body }) => body.RefNum).filter((receipt) => receipt?.startsWith('piled-'));
    expect([new Set(asked).size, await state()]).toEqual([4, 'settled 50000000']);
  });

  test('is followed up even when it comes after an operator closed the deposit', async () => {
    const { id, state } = await start();
    await (await server.operator()).post(`/operator/deposits/${id}/close`, { reason: 'Unpaid', reverse: false });
    pay(id, rightly);
    await whileSilent([id]);
    await server.passSeconds(60);
    expect(await state()).toBe('settled 50000000');
  });

  test('goes to an operator when its verify got no answer and it is now too late to ask', async () => {
    const { id, state } = await start();
    pay(id, rightly);
    await whileSilent([id]);
    payments.get(id).tooLate = true;
    await server.passSeconds(3_601);
    const { items } = await (await server.operator()).get('/operator/deposits?status=pending');
    expect([await state(), items[0]]).toMatchObject(['pending 0', { id, receipt: payments.get(id).paid.receipt }]);
  });

  test('cannot fund a deposit while it waits to be refunded from another', async () => {
    const large = await start();
    const small = await start(large.payer, '5000000');
    pay(small.id, { ...rightly, amount: 5_000_000 });
    await callBack('sep', large.id, payments.get(small.id));
    await callBack('sep', small.id);
    expect([(await large.payer.get(`/deposits/${large.id}`)).inReview, await small.state()]).toEqual([
      true,
      'pending 0',
    ]);
  });

  test('cannot be reversed from another deposit once it has funded its own', async () => {
    const large = await start();
    const small = await start(large.payer, '5000000');
    pay(small.id, { ...rightly, amount: 5_000_000 });
    await callBack('sep', small.id);
    await callBack('sep', large.id, payments.get(small.id));
    const operator = await server.operator();
    const { code } = await operator.refused(`/operator/deposits/${large.id}/close`, { reason: 'Asked', reverse: true });
    expect([code, payments.get(small.id).reversed, await small.state()]).toEqual([
      'not_reversed',
      undefined,
      'settled 5000000',
    ]);
  });
});

test('a payer who came from the phone app is sent back by its deep link', async () => {
  await switchOn('zarinpal');
  const payer = await server.trader();
  const { id } = await payer.post('/deposits', { amountRial: '500000', cardId: payer.cardId, returnTo: 'app' });
  expect((await callBack('zarinpal', id)).body).toContain(`href="goldsilver://deposits/${id}"`);
});

test('when one gateway is down the next takes the deposit', async () => {
  await switchOn('zarinpal', 'zibal');
  mocks.zarinpal.silent = true;
  expect(await server.visitor.get((await start()).redirectUrl)).toContain(`${mocks.zibal.url}/start/`);
  mocks.zarinpal.silent = false;
});

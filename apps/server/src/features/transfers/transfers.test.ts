import { describe, expect, test } from 'vitest';
import { balances, withId } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';
import { operatorRunTransfers } from '../../providers/transfer/operator-run.ts';

const transfer = (recipientCode) => ({ metal: 'gold', grams: '0.5', recipientCode });

describe('through the local provider', () => {
  const server = useServer({ env: () => ({ LOG_LEVEL: 'silent' }) });

  test.each([
    ['FRIEND', 'done', '1.500'],
    ['SILENT', 'done', '1.500'],
    ['REFUSE', 'failed', '2.000'],
  ])('to %s it ends %s, with %s g left', async (code, state, gold) => {
    const trader = await server.trader({ gold: '2' });
    const { id } = await trader.post('/transfers', transfer(code));
    await server.passSeconds(60);
    await server.passSeconds(60);
    expect([(await trader.get(`/transfers/${id}`)).state, await balances(trader)]).toMatchObject([
      state,
      { gold, lockedGold: '0.000' },
    ]);
  });

  test('one that the provider has not yet received is not sent while the account is frozen', async () => {
    const trader = await server.trader({ gold: '2' });
    await server.services.jobs.whileIdle('transfers.follow', async () => {
      await trader.post('/transfers', transfer('FRIEND'));
      await trader.post('/me/freeze');
    });
    await server.passSeconds(60);
    expect(await balances(trader)).toMatchObject({ gold: '2.000', lockedGold: '0.500' });
    const { items } = await (await server.operator()).get(`/operator/transfers?customerId=${trader.id}`);
    expect(items).toMatchObject([{ state: 'pending', hold: 'frozen' }]);
  });

  test('a transfer in is credited once, at the sell price, with no profit', async () => {
    const trader = await server.trader();
    await server.visitor.post('/sandbox/transfers/incoming', {
      reference: 'Z-1',
      phone: trader.phone,
      metal: 'gold',
      grams: '2',
    });
    await server.passSeconds(1);
    expect((await trader.get('/portfolio')).holdings[0]).toMatchObject({
      grams: '2.000',
      costRial: '17900000',
      profitRial: '0',
    });
  });
});

describe('run by operators', () => {
  const server = useServer({
    assemble: (assembly) => ({
      ...assembly,
      providers: (platform) => ({ ...assembly.providers(platform), transfer: operatorRunTransfers }),
    }),
  });

  test('it is off until enabled; then grams stay locked until a result, and a refusal takes two operators', async () => {
    const [trader, operator] = [await server.trader({ gold: '2' }), await server.operator('finance')];
    expect((await trader.refused('/transfers', transfer('A'))).detail).toBe('Transfers are not offered at present.');
    await server.setting('transfers.operatorRun', true);
    const [sent, refused] = [
      await trader.post('/transfers', transfer('A')),
      await trader.post('/transfers', transfer('B')),
    ];
    await server.passSeconds(31 * 60);
    expect((await operator.get('/operator/attention')).alerts.map(({ name }) => name)).toContain('transfer_stuck');
    await operator.post(`/operator/transfers/${sent.id}/done`, { externalRef: 'Z-9' });
    const proposal = await operator.post(`/operator/transfers/${refused.id}/refuse`, { reason: 'No such code' });
    expect(await balances(trader)).toMatchObject({ gold: '1.500', lockedGold: '0.500' });
    await server.approve(proposal);
    expect((await balances(trader)).lockedGold).toBe('0.000');
  });

  test('a request sent again after transfers were turned off gets its first answer', async () => {
    const [trader, requestId] = [await server.trader({ gold: '2' }), withId()];
    const send = async () => (await trader.send('POST', '/transfers', transfer('A'), requestId)).body;
    await server.setting('transfers.operatorRun', true);
    const { id } = await send();
    await server.setting('transfers.operatorRun', false);
    expect([await send(), await balances(trader)]).toMatchObject([{ id, state: 'pending' }, { lockedGold: '0.500' }]);
  });

  test('a transfer in of a metal that has never been priced fails with the reason', async () => {
    const [{ phone }, operator] = [await server.trader(), await server.operator('finance')];
    await server.services.db.deleteFrom('prices').where('metal', '=', 'silver').execute();
    const proposal = await operator.post('/operator/transfers', {
      phone,
      metal: 'silver',
      grams: '1',
      externalRef: 'Z-3',
    });
    expect(await server.approve(proposal)).toMatchObject({
      state: 'failed',
      note: { en: 'No silver price has been published yet.' },
    });
  });

  test('a hand-recorded transfer in is backed by the vault, and credited once however its reference is typed', async () => {
    const [trader, operator] = [await server.trader(), await server.operator('finance')];
    const record = async (grams, externalRef = 'Z-2') =>
      (
        await server.approve(
          await operator.post('/operator/transfers', { phone: trader.phone, metal: 'gold', grams, externalRef }),
        )
      ).state;
    expect([
      await record('2000000'),
      await record('1'),
      await record('1'),
      await record('1', 'Z-۲'),
      await record('1', 'z 2'),
      (await balances(trader)).gold,
    ]).toEqual(['failed', 'applied', 'failed', 'failed', 'failed', '1.000']);
  });
});

import { expect, test } from 'vitest';
import { tally } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const line = { down: false };
const server = useServer({
  assemble: (assembly) => ({
    ...assembly,
    providers(platform) {
      const { sms, ...others } = assembly.providers(platform);
      const sendAlert = (...message) =>
        line.down ? Promise.reject(new Error('No credit')) : sms.sendAlert(...message);
      return { ...others, sms: { ...sms, sendAlert } };
    },
  }),
});

const withdraw = (trader, amountRial) => trader.post('/withdrawals', { amountRial, cardId: trader.cardId });

async function smsAfter(seconds, { phone }) {
  await server.passSeconds(seconds);
  return (await server.visitor.get(`/sandbox/sms/${phone}`)).alerts.map((text) => text.split('\n')[0]);
}

test("the inbox is in the reader's language, and is marked read only as far as was seen", async () => {
  const trader = await server.trader({ rial: '3000' });
  const { id } = await withdraw(trader, '1000');
  const [seen] = (await trader.send('GET', '/notices', undefined, { 'accept-language': 'fa' })).body.items;
  expect(seen).toMatchObject({ title: 'درخواست برداشت ثبت شد', link: `/withdrawals/${id}`, read: false });
  await withdraw(trader, '2000');
  await (await server.trader()).post('/notices/read', { upTo: seen.id });
  expect(await trader.get('/notices/unread')).toEqual({ count: 2 });
  await trader.post('/notices/read', { upTo: seen.id });
  expect((await trader.get('/notices')).items).toMatchObject([
    { title: 'Withdrawal requested', read: false },
    { read: true },
  ]);
});

test.each([
  [3_600, ['Withdrawal requested']],
  [86_400, []],
])("after an outage of %d s the SMS sent is %j, in the customer's language and only once", async (seconds, sent) => {
  const trader = await server.trader({ rial: '1000' });
  await trader.put('/me/language', { language: 'en' });
  line.down = true;
  await withdraw(trader, '1000');
  expect(await smsAfter(seconds, trader)).toEqual([]);
  line.down = false;
  expect([await smsAfter(5, trader), await smsAfter(5, trader)]).toEqual([sent, sent]);
});

test("one kind's daily limit does not silence another, and the inbox keeps them all", async () => {
  await server.setting('notices.alertsPerDay', 5);
  const trader = await server.trader({ rial: '6000' });
  for (let count = 0; count < 6; count++) await withdraw(trader, '1000');
  await trader.post('/me/freeze');
  expect([tally(await smsAfter(5, trader)), await trader.get('/notices/unread')]).toEqual([
    { 'درخواست برداشت ثبت شد': 5, 'حساب شما مسدود شد': 1 },
    { count: 7 },
  ]);
});

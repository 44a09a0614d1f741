import { expect, test } from 'vitest';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

test('visitors see the hours that the operator sets', async () => {
  await server.setting('support.chatCloses', '22:00');
  expect(await server.visitor.get('/support')).toEqual({
    chat: { opens: '08:00', closes: '22:00' },
    phone: { opens: '08:00', closes: '17:00' },
    phoneNumber: '02100000000',
  });
});

test('a conversation waits until it is answered, and a run of replies gives one notice', async () => {
  const [trader, operator] = [await server.trader(), await server.operator('support')];
  const text = '<b>سلام</b> & =1';
  await trader.post('/support/messages', { text });
  expect((await operator.get('/operator/chat')).items[0]).toMatchObject({ text, unread: '1', state: 'waiting' });
  await operator.get(`/operator/chat/${trader.id}`);
  for (const reply of ['One', 'Two']) await operator.post(`/operator/chat/${trader.id}`, { text: reply });
  expect((await operator.get('/operator/chat')).items[0]).toMatchObject({
    text: 'Two',
    unread: '0',
    state: 'answered',
  });

  expect([await trader.get('/support/unread'), (await trader.get('/notices')).items]).toMatchObject([
    { count: 2 },
    [{ title: 'Support has replied' }],
  ]);
  expect((await trader.get('/support/messages')).items).toMatchObject([
    { text: 'Two', fromOperator: true },
    { text: 'One' },
    { text, fromOperator: false },
  ]);
  expect([await trader.get('/support/unread'), (await (await server.trader()).get('/support/messages')).items]).toEqual(
    [{ count: 0 }, []],
  );
});

test('a message holds from one character to 4,000', async () => {
  const trader = await server.trader({ kyc: 'none' });
  const send = async (length) => (await trader.send('POST', '/support/messages', { text: 'ط'.repeat(length) })).status;
  expect([await send(0), await send(4_000), await send(4_001)]).toEqual([400, 200, 400]);
});

test('a reply is saved, and removed', async () => {
  const operator = await server.operator('support');
  await operator.post('/operator/replies', { text: 'Thank you' });
  const { items } = await operator.get('/operator/replies');
  await operator.delete(`/operator/replies/${items[0].id}`);
  expect([items, (await operator.get('/operator/replies')).items]).toMatchObject([[{ text: 'Thank you' }], []]);
});

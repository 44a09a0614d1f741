import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { signStatement, verifyProof } from '@goldsilver/domain/reserves';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { address, order, sampleBar } from '../../../test/api.ts';
import { MAIN } from '../../../test/spawn-server.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
let trader;
let proof;

beforeAll(async () => {
  await server.price();
  // Over a thousand leaves, so that the tree has more than one stored run.
  for (let round = 0; round < 13; round++)
    await Promise.all(Array.from({ length: 40 }, () => server.trader({ gold: '1' })));
  trader = await server.trader({ gold: '3' });
  await server.price();
  await trader.post('/orders', order('sell', { grams: '1', limitPrice: 99_000_000 }));
  await trader.post('/store-orders', {
    items: [{ productId: (await sampleBar(server)).id, qty: 1 }],
    payWith: 'metal',
    address,
  });
  await server.moveClock('2032-01-01T20:30:01Z');
  proof = await trader.get('/reserves/proof');
});

test('the statement counts locked and undelivered metal, and the customer finds all of theirs', async () => {
  expect(await server.visitor.get('/reserves')).toMatchObject({
    date: '2032-01-02',
    items: [{ owedGrams: '528.000', heldGrams: '1000528.000' }, {}],
  });
  expect(verifyProof(proof, { customerId: trader.id })).toEqual({ ok: true, counted: { gold: 3_000n, silver: 0n } });
});

const shift = (node, by) => Object.assign(node, { sum: String(BigInt(node.sum) + by) });

test.each([
  ['a changed balance', 'tree', ({ parts }) => shift(parts[0], 1n)],
  [
    'a split shifted between two neighbours',
    'tree',
    ({ parts }) => [shift(parts[0].path[8], 1n), shift(parts[0].path[9], -1n)],
  ],
  ['a negative leaf', 'tree', ({ parts }) => [shift(parts[0], 10_000n), shift(parts[0].path[0], -10_000n)]],
  ['a leaf shown twice', 'tree', ({ parts }) => parts.push(parts[0])],
  ['a lowered total', 'signature', ({ statement }) => Object.assign(statement.items[0], { owedGrams: '1.000' })],
  [
    'a statement signed by someone else',
    'signature',
    (forged) => Object.assign(forged, { statement: signStatement(forged.statement, new Uint8Array(32)) }),
  ],
])('%s fails', (_what, fault, tamper) => {
  const forged = structuredClone(proof);
  tamper(forged);
  expect(verifyProof(forged, { publicKey: proof.statement.publicKey })).toEqual({ ok: false, fault });
});

test("another customer's proof fails, even relabelled", async () => {
  const { id } = await server.trader();
  expect([verifyProof(proof, { customerId: id }).fault, verifyProof({ ...proof, customerId: id }).fault]).toEqual([
    'customer',
    'tree',
  ]);
});

function audit(text, ...options) {
  const file = `${server.env.DATA_DIR}/proof.json`;
  writeFileSync(file, text);
  const { status, stdout, stderr } = spawnSync(process.execPath, [MAIN, 'books', 'verify-proof', file, ...options]);
  return [status, `${stdout}${stderr}`];
}

test('an auditor verifies a saved proof with no server, and is told when the signer went unchecked', () => {
  const { publicKey } = proof.statement;
  expect(audit(JSON.stringify(proof), '--key', publicKey, '--customer', trader.id)).toEqual([
    0,
    `Customer ${trader.id} was counted on 2032-01-02 with 3.000 g of gold and 0.000 g of silver.\nSigned by ${publicKey}\n`,
  ]);
  expect(audit(JSON.stringify(proof))).toEqual([0, expect.stringContaining('Anyone can sign a statement')]);
});

test("the auditor's command fails with the cause", () => {
  const forged = structuredClone(proof);
  shift(forged.parts[0], 1n);
  expect([
    audit(JSON.stringify(forged)),
    audit(JSON.stringify(proof), '--key', 'ab'.repeat(32)),
    audit('<html>'),
  ]).toEqual([
    [1, 'The proof fails: the balance is not in the published total.\n'],
    [1, 'The proof fails: the statement is not signed by that key.\n'],
    [1, expect.stringContaining('not valid JSON')],
  ]);
});

test("the vault's list adds up to what is held, after metal has left", async () => {
  const operator = await server.operator();
  for (const movement of [
    { direction: 'in', weightGrams: '100', receipt: 'R-1', serial: 'S-1' },
    { direction: 'in', weightGrams: '50', receipt: 'R-2' },
    { direction: 'out', weightGrams: '1000000', receipt: 'R-3' },
  ])
    await server.approve(
      await operator.post('/operator/vault/movements', { metal: 'gold', purity: 750, costRial: '0', ...movement }),
    );
  await server.passSeconds(86_400);
  expect((await server.visitor.get('/reserves')).items[0]).toMatchObject({
    heldGrams: '678.000',
    bars: [
      { serial: 'S-1', receipt: 'R-1', grams: '100.000' },
      { serial: null, receipt: 'R-2', grams: '50.000' },
      { serial: null, receipt: 'نمونه', grams: '528.000' },
    ],
  });
});

test('an edited old posting breaks its seal, and past statements stay available', async () => {
  const operator = await server.operator();
  await server.passSeconds(30 * 86_400);
  expect([
    (await server.visitor.get('/reserves?date=2032-01-02')).signature,
    (await operator.get('/operator/books/seals')).ok,
  ]).toEqual([proof.statement.signature, true]);
  await sql
    .raw(
      `alter table postings disable trigger append_only; update postings set kind = 'deposit' where user_id = '${trader.id}'; alter table postings enable trigger append_only`,
    )
    .execute(server.services.db);
  expect((await operator.get('/operator/books/seals')).problems).toEqual([
    'The postings sealed on 2032-01-02 have changed',
  ]);
  const { body } = await operator.send('GET', '/operator/books/seals', undefined, { 'accept-language': 'fa' });
  expect(body).toEqual({ ok: false, problems: ['اسناد مهرشده در ۱۲ دی ۱۴۱۰ تغییر کرده است'] });
});

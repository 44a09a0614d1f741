import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createDatabase } from '../postgres.ts';
import { postgresUrl } from '../use-server.ts';
import { addCounts } from './counts.ts';
import { simulate } from './simulate.ts';

const QUICK_SEEDS = [1, 2, 3];
const QUICK_COMMANDS = 1_300;

const run = async (seed, commands) => simulate(seed, commands, postgresUrl && (await createDatabase(postgresUrl)));

const ruledKinds = [
  'approve facility',
  'approve proposal',
  'cancel delivery',
  'cancel order',
  'cancel store order',
  'cancel withdrawal',
  'change plan',
  'default sale',
  'delivery',
  'deposit',
  'facility request',
  'fulfil delivery',
  'fulfil store order',
  'limit order',
  'market order',
  'old request id',
  'pay facility',
  'propose Paya return',
  'propose vault movement',
  'reject facility',
  'review held price',
  'settle Paya row',
  'start plan',
  'stop order',
  'store order',
  'transfer',
  'withdrawal',
];

const events = [
  'Paya batch built',
  'Paya returned a settled row',
  'default sale cleared the debt',
  'default sale left a debt',
  'delivery delivered',
  'delivery shipped in part',
  'deposit credited after expiry',
  'deposit sent again after the gateway timed out',
  'deposit whose callback is lost',
  'facility defaulted',
  'facility repaid',
  'instalment collected',
  'limit buy partial',
  'limit sell filled',
  'plan bought',
  'plan short',
  'request answer lost, and resolved',
  'request answer lost, and sent again',
  'request overtaken by its own resolving',
  'request sent twice at once',
  'request wrong PIN first',
  'stop sell filled',
  'store order delivered',
  'store order paid in metal',
  'transfer in credited',
  'transfer left locked by a time-out',
  'transfer refused',
];

test('the quick seeds agree with the model, and each kind of command is both done and refused', {
  timeout: 600_000,
}, async () => {
  const results = await Promise.allSettled(QUICK_SEEDS.map((seed) => run(seed, QUICK_COMMANDS)));
  for (const { reason } of results) if (reason) throw reason;
  const counts = addCounts(results.map(({ value }) => value));
  const isTriedBothWays = (kind) => counts.commands[kind]?.done > 0 && Object.keys(counts.commands[kind]).length > 1;
  expect(ruledKinds.filter((kind) => !isTriedBothWays(kind))).toEqual([]);
  expect(events.filter((event) => !counts.events[event])).toEqual([]);
});

test('a seed runs the same way twice', async () => {
  const [first, second] = await Promise.all([run(4, 300), run(4, 300)]);
  expect(second).toEqual(first);
});

test('the model imports nothing from outside its own folder', () => {
  const folder = path.join(import.meta.dirname, 'model');
  const source = readdirSync(folder).map((file) => readFileSync(path.join(folder, file), 'utf8'));
  expect(source.join('\n').match(/from '(?!\.\/).*'/g)).toBeNull();
});

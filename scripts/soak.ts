// The long simulation: npm run soak -- [SEED | FIRST-LAST] [--workers N]. See docs/simulation.md.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { findPostgres, HOW_TO_GET_POSTGRES, startCluster } from '../apps/server/test/postgres.ts';
import { addCounts, commandsIn, describeCounts } from '../apps/server/test/simulation/counts.ts';
import type { Counts } from '../apps/server/test/simulation/run.ts';
import type { SeedResult } from '../apps/server/test/simulation/soak-worker.ts';
import { root } from './run.ts';

/** Of 5,000 commands each. */
const A_MILLION_COMMANDS = '1-200';
/** In one worker. A seed spends half of its time waiting for the database. */
const SEEDS_AT_ONCE = 3;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { workers: { type: 'string', default: String(Math.ceil(availableParallelism() / 2)) } },
});
const [, from, to = from] = /^(\d+)(?:-(\d+))?$/.exec(positionals[0] ?? A_MILLION_COMMANDS) ?? [];
const [first, last, workers] = [Number(from), Number(to), Number(values.workers)];
if (!(first <= last && workers >= 1)) {
  console.error('Usage: npm run soak -- [SEED | FIRST-LAST] [--workers N]');
  process.exit(2);
}

const programs = findPostgres();
const { TEST_DATABASE_URL } = process.env;
if (!programs && !TEST_DATABASE_URL) {
  console.error(HOW_TO_GET_POSTGRES);
  process.exit(2);
}

// Crashes are the drills' business, so nothing here waits for the disk.
const undurable = { fsync: 'off', synchronous_commit: 'off', full_page_writes: 'off' };
const cluster =
  programs && !TEST_DATABASE_URL
    ? await startCluster(programs, { ...undurable, unix_socket_directories: tmpdir() })
    : undefined;
const clusterUrl = cluster?.url.replace('127.0.0.1', encodeURIComponent(tmpdir())) ?? String(TEST_DATABASE_URL);
process.on('exit', () => cluster?.stop());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const seeds = last - first + 1;
const passed: Counts[] = [];
const failed: number[] = [];
const started = performance.now();
let next = first;

function progress(): string {
  const [commands, seconds] = [commandsIn(addCounts(passed)), (performance.now() - started) / 1_000];
  return `${passed.length} of ${seeds} seeds agree: ${commands} commands in ${Math.round(seconds)} s, ${Math.round(commands / seconds)} a second`;
}

async function work(): Promise<void> {
  const worker = fork(path.join(root, 'apps/server/test/simulation/soak-worker.ts'), [clusterUrl], {
    execArgv: ['--max-semi-space-size=64'],
  });
  process.on('exit', () => worker.kill());
  const running = new Set<number>();
  function giveNext(): void {
    if (next > last) return;
    running.add(next);
    worker.send(next++);
  }
  worker.on('message', (result: SeedResult) => {
    running.delete(result.seed);
    if ('counts' in result) passed.push(result.counts);
    else failed.push(result.seed);
    console.log('counts' in result ? `Seed ${result.seed}. ${progress()}` : result.failure);
    giveNext();
    if (running.size === 0) worker.kill();
  });
  for (let count = 0; count < Math.min(SEEDS_AT_ONCE, Math.ceil(seeds / workers)); count++) giveNext();
  if (running.size === 0) worker.kill();
  await once(worker, 'exit');
  failed.push(...running);
}

await Promise.all(Array.from({ length: workers }, work));
console.log(`\n${describeCounts(addCounts(passed))}\n\n${progress()}`);
if (failed.length > 0) console.log(`Failed seeds: ${failed.join(', ')}`);
process.exit(passed.length === seeds ? 0 : 1);

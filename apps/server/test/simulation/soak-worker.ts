// Runs the seeds that scripts/soak.ts sends, each in a database of its own.
import pg from 'pg';
import { createDatabase } from '../postgres.ts';
import type { Counts } from './run.ts';
import { COMMANDS_PER_SEED, simulate } from './simulate.ts';

export type SeedResult = { seed: number } & ({ counts: Counts } | { failure: string });

const [clusterUrl = ''] = process.argv.slice(2);

process.on('message', async (seed: number) => {
  const url = await createDatabase(clusterUrl);
  const result: SeedResult = await simulate(seed, COMMANDS_PER_SEED, url).then(
    (counts) => ({ seed, counts }),
    (error: Error) => ({ seed, failure: error.message }),
  );
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`drop database ${new URL(url).pathname.slice(1)} with (force)`).finally(() => client.end());
  process.send?.(result);
});

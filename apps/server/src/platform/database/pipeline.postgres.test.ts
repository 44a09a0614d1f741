import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useServer } from '../../../test/use-server.ts';
import { loadBulk } from './bulk.ts';
import { inPipeline } from './pipeline.ts';

const server = useServer();

test('a statement that was prepared for a table of one row does not read it whole once it has grown', async () => {
  const { db, database } = server.services;
  const run = (text) => sql.raw(text).execute(db);
  await run('create table samples (id integer primary key, note text) with (autovacuum_enabled = off)');
  await run('insert into samples values (0)');
  await run('analyze samples');
  const update = (await loadBulk(db)).update({ table: 'samples', names: ['id', 'note'], values: [[0], ['seen']] }, 1);
  const counter = {
    sql: "select pg_stat_get_xact_tuples_returned('samples_pkey'::regclass)::int as read",
    parameters: [],
  };
  const rowsRead = () =>
    inPipeline(database.ledgerPool, async (pipeline) => {
      const [[before], , [after]] = await Promise.all([counter, update, counter].map(pipeline.query));
      await pipeline.commit([]);
      return after.read - before.read;
    });

  expect(await rowsRead()).toBe(1);
  await run('insert into samples select generate_series(1, 5000)');
  const now = performance.now.bind(performance);
  const later = vi.spyOn(performance, 'now').mockImplementation(() => now() + 10_000);
  onTestFinished(() => later.mockRestore());
  expect(await rowsRead()).toBeLessThan(3);
});

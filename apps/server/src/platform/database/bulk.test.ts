import * as fc from 'fast-check';
import { CompiledQuery, sql } from 'kysely';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/use-server.ts';
import { loadBulk } from './bulk.ts';

const server = useServer();

const awkward = fc.constantFrom(
  '"',
  '\\',
  '\\n',
  '\n',
  '\t',
  '\u001f',
  ',',
  '{',
  '}',
  ' ',
  'null',
  'NULL',
  'ی',
  '\u200c',
  '😀',
);
const row = fc.record({
  text: fc.option(fc.string({ unit: awkward, maxLength: 5 })),
  amount: fc.option(fc.bigInt({ min: -(2n ** 63n), max: 2n ** 63n - 1n })),
  at: fc.option(fc.constantFrom(new Date('2027-01-06T10:00:00.123Z'), new Date('1999-12-31T23:59:59Z')), { freq: 20 }),
});

test('any text, amount and instant is stored as it was given', async () => {
  const { db } = server.services;
  await sql`create table samples (place integer, text text, amount bigint, at timestamptz)`.execute(db);
  const bulk = await loadBulk(db);
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 4 }), async (rows) => {
      const values = [
        rows.map((_row, place) => place),
        ...['text', 'amount', 'at'].map((name) => rows.map((row) => row[name])),
      ];
      const insert = bulk.insert([{ table: 'samples', names: ['place', 'text', 'amount', 'at'], values }]);
      await db.executeQuery(CompiledQuery.raw(insert.sql, insert.parameters));
      const stored =
        await sql`with taken as (delete from samples returning *) select text, amount, at from taken order by place`.execute(
          db,
        );
      expect(stored.rows).toEqual(rows.map((row) => ({ ...row })));
    }),
    { seed: 1, numRuns: 200 },
  );
});

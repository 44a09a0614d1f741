import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

const id = `lpad(to_hex(n), 32, '0')::uuid`;
const series = (first: number, last: number) => `from generate_series(${first}, ${last}) n`;

/** Each table is small enough for `analyze` to read whole, so its plans are the same on every run. */
const lists = [
  {
    table: 'postings',
    rows: `select ${id}, now(), 1, null::uuid, line, 'buy', account, 'rial' ${series(1, 3_000)},
        unnest(array['wallet', 'holding', 'trading', 'commission', 'free_metal']) with ordinality lines (account, line)
      union all select ${id}, now(), 1, null, 0, 'bank', 'bank', 'rial' ${series(3_001, 8_000)}`,
    order: 'entry_id desc, line desc',
    filters: ['wallet', 'holding', 'trading', 'commission', 'free_metal'].map((account) => `account = '${account}'`),
  },
  {
    table: 'transactions',
    rows: `(id, user_id, created_at, type, status, metal)
      select ${id}, ${id}, now(), 'buy', 'settled', case when n < 4000 then 'silver' else 'gold' end ${series(1, 15_000)}
      union all select ${id}, ${id}, now(), 'deposit', case n % 10 when 0 then 'failed' else 'settled' end, null ${series(15_001, 20_000)}`,
    order: 'id desc',
    filters: [
      `type = 'buy'`,
      `metal = 'gold'`,
      `metal = 'silver'`,
      `type = 'buy' and metal = 'silver'`,
      `type = 'deposit' and metal = 'gold'`,
      `type = 'buy' and status = 'failed'`,
      `metal = 'gold' and status = 'failed'`,
    ],
  },
  {
    table: 'orders',
    rows: `select ${id}, ${id}, now(), 1, 0, 0, 0, 1, null::bigint, 'silver', 'sell', 'limit', 'filled' ${series(1, 5_000)}
      union all select ${id}, ${id}, now(), 1, 0, 0, 0, 1, null, 'gold', 'buy', 'limit', 'open' ${series(5_001, 20_000)}`,
    order: 'id desc',
    filters: [`metal = 'silver'`, `side = 'sell'`].map((filter) => `status in ('open', 'partial') and ${filter}`),
  },
  {
    table: 'deposits',
    rows: `(id, user_id, card_id, amount_rial, status, return_to, created_at, gateway, problem)
      select ${id}, ${id}, ${id}, 1, 'failed', '', now(), case when n < 500 then 'sep' else 'zibal' end,
        case when n < 100 then 'wrong_card' end ${series(1, 20_000)}`,
    order: 'id desc',
    filters: [`gateway = 'sep'`, `problem = 'wrong_card'`],
  },
];

test.each(lists)('a filtered page of $table reads no row that it does not show', ({ table, rows, order, filters }) =>
  server.services.db.transaction().execute(async (trx) => {
    const run = async (text: string) => JSON.stringify((await sql.raw(text).execute(trx)).rows);
    await run(`create temp table sample (like ${table} including all) on commit drop`);
    await run(`insert into sample ${rows}`);
    await run('analyze sample');
    for (const filter of filters) {
      const plan = await run(`explain analyze select * from sample where ${filter} order by ${order} limit 51`);
      expect.soft(plan, filter).not.toContain('Rows Removed');
    }
  }),
);

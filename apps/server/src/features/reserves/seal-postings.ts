import { createHash } from 'node:crypto';
import type { Statement } from '@goldsilver/domain/reserves';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';

const PAGE_ROWS = 20_000;

type Sealed = Pick<Statement, 'seal' | 'sealedUntil'>;

export const NOTHING_SEALED: Sealed = { seal: '', sealedUntil: new Date(0).toISOString() };

/** The next link of the chain: the last seal, then every posting since it, one line each. */
export async function sealPostings(db: Db, previous: Sealed, until: Date): Promise<string> {
  const digest = createHash('sha256').update(previous.seal);
  let after = { entry_id: firstIdAt(new Date(previous.sealedUntil)), line: -1 };
  for (;;) {
    const { rows } = await sql<typeof after & { text: string }>`
      select string_agg(concat_ws(' ', entry_id, line, (extract(epoch from at) * 1000)::int8, kind, account, coalesce(user_id::text, '-'), asset, amount) || e'\n', '' order by entry_id, line) as text,
        (array_agg(entry_id order by entry_id desc, line desc))[1] as entry_id, (array_agg(line order by entry_id desc, line desc))[1] as line
      from (select * from postings where (entry_id, line) > (${after.entry_id}, ${after.line}) and entry_id < ${firstIdAt(until)} order by entry_id, line limit ${PAGE_ROWS}) page
      having count(*) > 0`.execute(db);
    const [page] = rows;
    if (!page) return digest.digest('hex');
    digest.update(page.text);
    after = page;
  }
}

/** The days whose postings no longer give the seal that was published for them. */
export async function findBrokenSeals(db: Db): Promise<string[]> {
  const broken: string[] = [];
  let previous = NOTHING_SEALED;
  for (const { date, statement } of await db.selectFrom('reserve_statements').selectAll().orderBy('date').execute()) {
    if ((await sealPostings(db, previous, new Date(statement.sealedUntil))) !== statement.seal)
      broken.push(`The postings sealed on ${date} have changed`);
    previous = statement;
  }
  return broken;
}

import { createHash } from 'node:crypto';
import { formatDay, type Text } from '@goldsilver/domain/format';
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
  let after = [firstIdAt(new Date(previous.sealedUntil)), '-1'];
  for (;;) {
    const { rows } = await sql<{ text: string | null }>`
      select string_agg(concat_ws(' ', entry_id, line, (extract(epoch from at) * 1000)::int8, kind, account, coalesce(user_id::text, '-'), asset, amount), e'\n' order by entry_id, line) as text
      from (select * from postings where (entry_id, line) > (${sql.join(after)}) and entry_id < ${firstIdAt(until)} order by entry_id, line limit ${PAGE_ROWS}) page`.execute(
      db,
    );
    const text = rows[0]?.text;
    if (!text) return digest.digest('hex');
    digest.update(`${text}\n`);
    after = text.slice(text.lastIndexOf('\n') + 1).split(' ', 2);
  }
}

/** The days whose postings no longer give the seal that was published for them. */
export async function findBrokenSeals(db: Db): Promise<Text[]> {
  const broken: Text[] = [];
  let previous = NOTHING_SEALED;
  for (const { date, statement } of await db.selectFrom('reserve_statements').selectAll().orderBy('date').execute()) {
    if ((await sealPostings(db, previous, new Date(statement.sealedUntil))) !== statement.seal)
      broken.push({
        en: `The postings sealed on ${date} have changed`,
        fa: `اسناد مهرشده در ${formatDay(date, 'fa')} تغییر کرده است`,
      });
    previous = statement;
  }
  return broken;
}

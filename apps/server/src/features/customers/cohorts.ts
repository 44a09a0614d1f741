import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';

export const COHORT_SIZE = 5_000;
/** The default of `users.cohort`: where customers wait until they are given a number. */
const OPEN = sql.lit(2 ** 31 - 1);

const lastClosed = sql`(select coalesce(max(cohort), 0) from users where cohort < ${OPEN})`;

/** One condition on `users`, spelt for any row, and for the index of the closed cohort `cohorts.number`. */
export interface Match {
  anyone: RawBuilder<unknown>;
  inCohort: RawBuilder<unknown>;
}

/**
 * A table of the matching customers, from the cohorts that the table of ids `among` spans. Order it by `cohort` and
 * then `id`, both descending, and only the cohorts that a page needs are read.
 */
export function readByCohort(
  columns: RawBuilder<unknown>,
  { anyone, inCohort }: Match,
  among: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const endOfSpan = (direction: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(select cohort from users where id = (select id from ${among} order by id ${direction} limit 1))`;
  const numbers = sql`select number from (select generate_series(1, ${lastClosed}) union all select ${OPEN}) every (number)
    where number between ${endOfSpan(sql`asc`)} and ${endOfSpan(sql`desc`)} order by number desc`;
  // `offset` keeps a list's filters out, whose indexes would be read once for each cohort.
  return sql`(select cohorts.number as cohort, found.* from (${numbers}) cohorts, lateral (
    select ${columns} from users where cohorts.number = ${OPEN} and cohort = ${OPEN} and ${anyone} union all
    select ${columns} from users where cohorts.number < ${OPEN} and cohort < ${OPEN} and ${inCohort} offset 0) found) users`;
}

/**
 * Numbers the waiting customers in order of id, a cohort at a time. The newest are left waiting, since a sign-up
 * with a slightly older id than theirs may not have committed yet.
 */
export async function closeCohorts(db: Db): Promise<void> {
  const size = sql.lit(COHORT_SIZE);
  const { rows } = await sql<{ first: string; last: string }>`select first, last from (
      select row_number() over joined as place, lag(id, ${size} - 1) over joined as first, id as last, lead(id, ${size}) over joined as later
      from users where cohort = ${OPEN} window joined as (order by id)) waiting
    where place % ${size} = 0 and later is not null order by place`.execute(db);
  for (const { first, last } of rows)
    await sql`update users set cohort = ${lastClosed} + 1
      where cohort = ${OPEN} and id between ${first} and ${last}`.execute(db);
}

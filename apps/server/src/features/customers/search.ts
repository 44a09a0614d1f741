import { parsePhone } from '@goldsilver/domain/identifiers';
import { trackedInstant } from '@goldsilver/domain/tracking';
import { compact, searchKey } from '@goldsilver/domain/typing';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';
import { COHORT_SIZE, type Match, readByCohort } from './cohorts.ts';

const COLUMNS = sql`id, full_name, phone, national_id, kyc_state, created_at`;
/** When a list's filters leave no more than this, it is quicker to look at each than to seek the matches. */
const FEW_CUSTOMERS = 2 * COHORT_SIZE;
const MOST_WORDS = 4;
const TRACKED_TABLES = ['transactions', 'orders', 'facilities'];

/** Every id of that millisecond is read, and kept when the end of its counter agrees. */
function ownersOfTrackingNumber(digits: string, instant: Date): RawBuilder<unknown> {
  const [first, next] = [firstIdAt(instant), firstIdAt(new Date(instant.getTime() + 1))];
  const counter = sql`(('x' || substr(replace(id::text, '-', ''), 19, 4))::bit(16)::int >> 2) % 1000`;
  return sql.join(
    TRACKED_TABLES.map(
      (table) =>
        sql`select user_id from ${sql.table(table)} where id >= ${first} and id < ${next} and ${counter} = ${Number(digits.slice(-3))}`,
    ),
    sql` union `,
  );
}

function numberMatch(digits: string, typed: string): Match {
  const local = compact(typed).replace(/^(\+|00)98(?=9)/, '0');
  const phone = parsePhone(local);
  const start = phone.ok ? phone.value : local.replace(/^9/, '09');
  const anyone = sql`(phone >= ${start} and phone < ${`${start}:`} or national_id = ${digits.padStart(10, '0')})`;
  return { anyone, inCohort: sql`cohort = cohorts.number and ${anyone}` };
}

function nameMatch(typed: string): Match {
  // Starting from each word in turn finds a name that was typed with the family name first.
  const words = typed.match(/[^\s,،]+/g) ?? [''];
  const orders = words.slice(0, MOST_WORDS).map((_word, first) => [...words.slice(first), ...words.slice(0, first)]);
  const starts = orders.map((order) => searchKey(order.join('')).replace(/['\\]/g, '$&$&') || '-');
  const anyStart = (lead: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql.join(
      starts.map((start) => sql`format('''%s%s'':*', ${lead}, ${start}::text)::tsquery`),
      sql` || `,
    );
  return {
    // As a subquery it is parsed once, and not for each row.
    anyone: sql`array_to_tsvector(name_keys) @@ (select ${anyStart(sql`''`)})`,
    inCohort: sql`cohort_keys(cohort, name_keys) @@ (${anyStart(sql`cohorts.number || ' '`)})`,
  };
}

/** A table like that of `matchingCustomers`, read as one cohort. */
export function customersWhere(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select 0 as cohort, ${COLUMNS} from users where ${condition}) users`;
}

/**
 * A table of the customers whom `typed` names: by mobile number or its start, national ID, tracking number or name.
 * Order it by `cohort` and then `id`. The caller keeps only those in the table of ids `among`, so others may be left out.
 */
export async function matchingCustomers(
  db: Db,
  typed: string,
  among: RawBuilder<unknown> = sql`users`,
): Promise<RawBuilder<unknown>> {
  const digits = compact(typed).replace(/^(\+|w)/i, '');
  const instant = trackedInstant(digits);
  if (instant) return customersWhere(sql`id = any(array(${ownersOfTrackingNumber(digits, instant)}))`);
  const match = /^\d+$/.test(digits) ? numberMatch(digits, typed) : nameMatch(typed);
  const many = await sql`select from ${among} order by id desc offset ${FEW_CUSTOMERS} limit 1`.execute(db);
  // `case` hides the search's indexes from the planner, which leaves those of the caller's filters.
  return many.rows.length > 0
    ? readByCohort(COLUMNS, match, among)
    : customersWhere(sql`case when ${match.anyone} then true end`);
}

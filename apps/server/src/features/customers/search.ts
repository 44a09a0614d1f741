import { parsePhone } from '@goldsilver/domain/identifiers';
import { trackedInstant } from '@goldsilver/domain/tracking';
import { compact, searchKey } from '@goldsilver/domain/typing';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';

/** A search is common when this many of the newest customers match it. */
const COMMON = { matches: 20, among: 4_000 };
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

function numberOrName(digits: string, typed: string): RawBuilder<unknown> {
  if (/^\d+$/.test(digits)) {
    const local = compact(typed).replace(/^(\+|00)98(?=9)/, '0');
    const phone = parsePhone(local);
    const start = phone.ok ? phone.value : local.replace(/^9/, '09');
    return sql`(phone >= ${start} and phone < ${`${start}:`} or national_id = ${digits.padStart(10, '0')})`;
  }
  // Starting from each word in turn finds a name that was typed with the family name first.
  const words = typed.split(/[\s,،]+/).filter(Boolean);
  const orders = words.slice(0, MOST_WORDS).map((_word, first) => [...words.slice(first), ...words.slice(0, first)]);
  const prefixes = orders.map((order) => `'${searchKey(order.join('')).replace(/['\\]/g, '$&$&') || '-'}':*`);
  return sql`array_to_tsvector(name_keys) @@ ${prefixes.join(' | ') || "'-'"}::tsquery`;
}

function customersWhere(condition: RawBuilder<unknown>, id: RawBuilder<unknown> = sql`id`): RawBuilder<unknown> {
  return sql`(select ${id} as id, full_name, phone, national_id, kyc_state, created_at from users where ${condition}) users`;
}

/**
 * A table of the customers whom `typed` names: by mobile number or its start, national ID, tracking number or
 * name. An index collects every match before the first is shown, so a common search reads from the newest customer
 * until its page is full. PostgreSQL cannot estimate a name's start well enough to choose, so a sample does.
 */
export async function matchingCustomers(db: Db, typed: string): Promise<RawBuilder<unknown>> {
  const digits = compact(typed).replace(/^(\+|w)/i, '');
  const instant = trackedInstant(digits);
  if (instant) return customersWhere(sql`id = any(array(${ownersOfTrackingNumber(digits, instant)}))`);
  const matches = numberOrName(digits, typed);
  const { rows } = await sql`select from (select * from users order by id desc limit ${COMMON.among}) newest
    where ${matches} limit ${COMMON.matches}`.execute(db);
  // `case` hides the search's indexes from the planner, and `coalesce` the one that is in order of joining.
  return rows.length === COMMON.matches
    ? customersWhere(sql`case when ${matches} then true end`)
    : customersWhere(matches, sql`coalesce(id)`);
}

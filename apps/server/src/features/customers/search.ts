import { parsePhone } from '@goldsilver/domain/identifiers';
import { trackedInstant } from '@goldsilver/domain/tracking';
import { compact, searchKey } from '@goldsilver/domain/typing';
import { type RawBuilder, sql } from 'kysely';
import { firstIdAt } from '../../platform/ids.ts';

/** The most matches of a common name that are considered, so that no search reads the whole table. */
const MAX_MATCHES = 1_000;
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

/** The ids of the customers whom `typed` names: by mobile number or its start, national ID, tracking number or name. */
export function matchingCustomers(typed: string): RawBuilder<unknown> {
  const digits = compact(typed).replace(/^(\+|w)/i, '');
  const instant = trackedInstant(digits);
  if (instant) return ownersOfTrackingNumber(digits, instant);
  if (/^\d+$/.test(digits)) {
    const phone = parsePhone(digits);
    const start = phone.ok ? phone.value : digits.replace(/^9/, '09');
    return sql`(select id from users where phone >= ${start} and phone < ${`${start}:`} order by phone limit ${MAX_MATCHES}) union select id from users where national_id = ${digits.padStart(10, '0')}`;
  }
  const prefix = `'${searchKey(typed).replace(/['\\]/g, '$&$&') || '-'}':*`;
  return sql`select id from users where array_to_tsvector(name_keys) @@ ${prefix}::tsquery limit ${MAX_MATCHES}`;
}

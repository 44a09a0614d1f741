import type { Text } from '@goldsilver/domain/format';
import { searchKey } from '@goldsilver/domain/typing';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { matchingCustomers } from '../customers/index.ts';
import type { Services } from '../feature.ts';
import { allSettings } from '../settings/index.ts';
import { actionNames } from './audit-actions.ts';

/** A name that many share stands for this many of its newest bearers. */
const MOST_CUSTOMERS = 200;

type Wanted = [column: RawBuilder<unknown>, values: RawBuilder<unknown>][];

/** One probe of a column's index for each value. As in `pinned`, `any` leaves PostgreSQL no other way. */
async function firstMatch(db: Db, wanted: Wanted, direction: RawBuilder<unknown>): Promise<string | undefined> {
  const ends = wanted.map(
    ([column, values]) => sql`select id from unnest(${values}) wanted (value), lateral (select id from audit_log
      where ${column} = any(array[value]) order by ${column} ${direction}, id ${direction} limit 1) found`,
  );
  const { rows } = await sql<{ id: string }>`
    ${sql.join(ends, sql` union all `)} order by id ${direction} limit 1`.execute(db);
  return rows[0]?.id;
}

/** A condition on `audit_log`. What was typed is first turned into actions, operators and subjects, which are indexed. */
export async function matchingEvents(services: Services, typed: string): Promise<RawBuilder<unknown>> {
  const { db } = services;
  const key = searchKey(typed);
  const says = (text: string): boolean => key !== '' && searchKey(text).includes(key);
  const names = ({ en, fa }: Text): boolean => says(en) || says(fa);
  const [staff, customers] = await Promise.all([
    db.selectFrom('operators').select(['id', 'name', 'username']).execute(),
    sql<{ id: string }>`select id from ${await matchingCustomers(db, typed)}
      order by cohort desc, id desc limit ${MOST_CUSTOMERS}`.execute(db),
  ]);
  const actions = [typed, ...Object.entries(actionNames).flatMap(([action, name]) => (names(name) ? [action] : []))];
  const operators = staff.filter(({ name, username }) => says(name) || searchKey(username) === key).map(({ id }) => id);
  const subjects = [
    typed,
    ...customers.rows.map(({ id }) => id),
    ...allSettings(services).flatMap((setting) => (names(setting.label) ? [setting.key] : [])),
  ];
  const wanted: Wanted = [
    [sql`action`, sql`${actions}::text[]`],
    [sql`subject_id`, sql`${subjects}::text[]`],
    [sql`operator_id`, sql`${operators}::uuid[]`],
  ];
  const matches = wanted.map(([column, values]) => sql`${column} = any(${values})`);
  // Without the bounds, a page of a former operator's many rows is sought among everyone's, from the newest back.
  const [oldest, newest] = await Promise.all([firstMatch(db, wanted, sql`asc`), firstMatch(db, wanted, sql`desc`)]);
  return oldest && newest ? sql`id between ${oldest} and ${newest} and (${sql.join(matches, sql` or `)})` : sql`false`;
}

import type { Text } from '@goldsilver/domain/format';
import { searchKey } from '@goldsilver/domain/typing';
import { type RawBuilder, sql } from 'kysely';
import { matchingCustomers } from '../customers/index.ts';
import type { Services } from '../feature.ts';
import { allSettings } from '../settings/index.ts';
import { actionNames } from './audit-actions.ts';

/** A name that many share stands for this many of its newest bearers. */
const MOST_CUSTOMERS = 200;

/** A condition on `audit_log`. What was typed is first turned into actions, operators and subjects, which are indexed. */
export async function matchingEvents(services: Services, typed: string): Promise<RawBuilder<unknown>> {
  const { db } = services;
  const key = searchKey(typed);
  const says = (text: string): boolean => key !== '' && searchKey(text).includes(key);
  const names = ({ en, fa }: Text): boolean => says(en) || says(fa);
  const [staff, customers] = await Promise.all([
    db.selectFrom('operators').select(['id', 'name', 'username']).execute(),
    sql<{ id: string }>`select id from users where ${await matchingCustomers(db, typed)}
      order by id desc limit ${MOST_CUSTOMERS}`.execute(db),
  ]);
  const actions = [typed, ...Object.entries(actionNames).flatMap(([action, name]) => (names(name) ? [action] : []))];
  const operators = staff.filter(({ name, username }) => says(name) || searchKey(username) === key).map(({ id }) => id);
  const subjects = [
    typed,
    ...customers.rows.map(({ id }) => id),
    ...allSettings(services).flatMap((setting) => (names(setting.label) ? [setting.key] : [])),
  ];
  return sql`(action = any(${actions}::text[]) or subject_id = any(${subjects}::text[]) or operator_id = any(${operators}::uuid[]))`;
}

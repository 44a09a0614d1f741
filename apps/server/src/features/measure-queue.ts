import { type Expression, sql } from 'kysely';
import type { Db } from '../platform/database/tables.ts';

/** A queue's size and oldest item, from a query with one `since` for each thing that waits. */
export async function measureQueue(
  db: Db,
  waiting: Expression<{ since: Date | null }>,
): Promise<{ count: number; oldestAt: Date | null }> {
  const { rows } = await sql<{ count: number; oldestAt: Date | null }>`
    select count(*)::int as count, min(since) as "oldestAt" from ${waiting} waiting`.execute(db);
  return rows[0] ?? { count: 0, oldestAt: null };
}

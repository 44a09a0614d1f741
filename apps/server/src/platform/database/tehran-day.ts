import { TEHRAN_OFFSET_MS } from '@goldsilver/domain/calendar';
import { type RawBuilder, sql } from 'kysely';

/** Tehran's calendar day of a timestamp column, by the same fixed offset as the domain. */
export function tehranDayOf(column: string): RawBuilder<string> {
  return sql`(${sql.ref(column)} at time zone 'UTC' + ${sql.lit(TEHRAN_OFFSET_MS)} * interval '1 millisecond')::date`;
}

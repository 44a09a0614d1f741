import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { field } from './fields.ts';

const MAX_PAGE_ROWS = 200;

/** Extend it with a list's own filters. */
export const pageQuery = z.object({
  cursor: field.id.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_ROWS).default(50),
});

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** One page, newest first. Ids sort by time, so the last id is the cursor and a late page costs what the first does. */
export async function readPage<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { cursor, limit }: PageRequest,
): Promise<Page<Row>> {
  const id = sql.ref('id');
  const rest = cursor ? query.where(id, '<', cursor) : query;
  const rows = (await rest
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute()) as Row[];
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/**
 * `column = value`, for a query that is then ordered by `column` and id, so that only their index can serve it. Given
 * a plain `=`, PostgreSQL looks for a busy customer's rows among everyone's, from the newest back, however old they are.
 */
export function pinned(column: string, value: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${[value]})`;
}

/** One page of a customer's own rows. */
export function readOwnPage<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  userId: string,
  request: PageRequest,
): Promise<Page<Row>> {
  return readPage(query.where(pinned('user_id', userId)).orderBy(sql.ref('user_id'), 'desc'), request);
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, view: (row: Row) => Item): Page<Item> {
  return { items: items.map(view), nextCursor };
}

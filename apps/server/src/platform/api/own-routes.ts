import { sql } from 'kysely';
import type { z } from 'zod';
import type { Db, Tables } from '../database/tables.ts';
import { notFound } from '../refusal.ts';
import { idParams } from './fields.ts';
import { pageOf, pageQuery, readOwnPage } from './page.ts';
import { type Api, route } from './routes.ts';

type OwnedTable = {
  [Name in keyof Tables]: Tables[Name] extends { id: string; user_id: string } ? Name : never;
}[keyof Tables];

/** A row by its id, or a 404. Given a customer, another customer's row is a 404 too. */
export async function getOwned<Name extends OwnedTable>(
  db: Db,
  table: Name,
  id: string,
  userId?: string,
): Promise<Tables[Name]> {
  const [row] = (await sql<Tables[Name]>`select * from ${sql.table(table)} where id = ${id}`.execute(db)).rows;
  if (!row || (userId && row.user_id !== userId)) throw notFound();
  return row;
}

interface OwnRoutes<Name extends OwnedTable, View> {
  url: string;
  table: Name;
  /** Singular, such as "withdrawal". */
  noun: string;
  schema: z.ZodType<View>;
  view(row: Tables[Name]): View | Promise<View>;
}

/** A customer's list of something, and one of them by its id. */
export function ownRoutes<Name extends OwnedTable, View>(
  api: Api,
  db: Db,
  { url, table, noun, schema, view }: OwnRoutes<Name, View>,
): void {
  const item: z.ZodType = schema;
  api.get(
    url,
    route('customer', `Each ${noun}, newest first`, { querystring: pageQuery, response: { 200: pageOf(item) } }),
    async ({ customer, query }) => {
      const rows = db.selectFrom(sql<{ id: string; user_id: string }>`${sql.table(table)}`.as('owned')).selectAll();
      const { items, nextCursor } = await readOwnPage(rows, customer.id, query);
      return { items: await Promise.all(items.map((row) => view(row as Tables[Name]))), nextCursor };
    },
  );

  api.get(
    `${url}/:id`,
    route('customer', `One ${noun}`, { params: idParams, response: { 200: item } }),
    async ({ customer, params }) => view(await getOwned(db, table, params.id, customer.id)),
  );
}

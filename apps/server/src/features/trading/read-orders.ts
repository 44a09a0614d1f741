import { sql } from 'kysely';
import { type Page, type PageRequest, readOwnPage } from '../../platform/api/page.ts';
import type { Db } from '../../platform/database/tables.ts';
import { type OrderView, orderView } from './order-view.ts';
import { isOpen, type Order, type Trade } from './tables.ts';

export async function countOpenOrders(db: Db, userIds: string[]): Promise<Map<string, number>> {
  if (userIds.length === 0) return new Map();
  const { rows } = await sql<{ user_id: string; count: number }>`
    select user_id, count(*)::int from orders where user_id = any(${userIds}) and ${isOpen} group by user_id`.execute(
    db,
  );
  return new Map(rows.map(({ user_id, count }) => [user_id, count]));
}

/** A fill on placing shares its order's id, which spares every market order an index entry. */
async function readTrades(db: Db, orderIds: string[]): Promise<Trade[]> {
  const { rows } = await sql<Trade>`
    select * from trades where id = any(${orderIds}) and id = order_id
    union all
    select * from trades where order_id = any(${orderIds}) and id <> order_id
    order by id`.execute(db);
  return rows;
}

export async function findOrder(
  db: Db,
  userId: string,
  id: string,
): Promise<{ order: Order; trades: Trade[] } | undefined> {
  const order = await db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();
  return order?.user_id === userId ? { order, trades: await readTrades(db, [id]) } : undefined;
}

export async function listOrders(
  db: Db,
  userId: string,
  request: PageRequest & { state?: 'open' | 'past' },
): Promise<Page<OrderView>> {
  const query = db
    .selectFrom('orders')
    .selectAll()
    .$if(request.state === 'open', (orders) => orders.where(isOpen))
    .$if(request.state === 'past', (orders) => orders.where(({ not }) => not(isOpen)));
  const { items, nextCursor } = await readOwnPage(query, userId, request);
  const trades = Map.groupBy(
    await readTrades(
      db,
      items.map(({ id }) => id),
    ),
    ({ order_id }) => order_id,
  );
  return { items: items.map((order) => orderView(order, trades.get(order.id) ?? [])), nextCursor };
}

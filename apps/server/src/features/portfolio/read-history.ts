import { addDays, startOfDay } from '@goldsilver/domain/calendar';
import { toGrams, toPercent } from '@goldsilver/domain/money';
import { z } from 'zod';
import { type TransactionRow, transactionStatuses, transactionTypes } from '../../ledger/index.ts';
import { field, wire } from '../../platform/api/fields.ts';
import { mapPage, type Page, pageQuery, readOwnPage } from '../../platform/api/page.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';
import { notFound } from '../../platform/refusal.ts';
import { loadMarket, type Market } from '../prices/index.ts';

export const historyQuery = pageQuery.extend({
  type: z.enum(transactionTypes).optional(),
  from: field.day.optional(),
  to: field.day.optional().meta({ description: 'The last day, included' }),
});

export const transactionSchema = z
  .object({
    id: wire.id,
    type: z.enum(transactionTypes),
    status: z.enum(transactionStatuses),
    amountRial: wire.rial.nullable(),
    metal: wire.metal.nullable(),
    grams: wire.grams.nullable(),
    price: wire.price.nullable(),
    commissionRial: wire.rial.nullable(),
    changePercent: wire.percent
      .nullable()
      .meta({ description: 'From the price at execution to the current sell price' }),
    cardId: wire.id.nullable(),
    sourceId: wire.id.nullable().meta({ description: 'The order, withdrawal or other object behind it' }),
    createdAt: wire.instant,
  })
  .meta({ id: 'Transaction' });

type TransactionView = z.infer<typeof transactionSchema>;

function transactionView(row: TransactionRow, market: Market): TransactionView {
  const sell = row.metal && market[row.metal]?.sell;
  return {
    id: row.id,
    type: row.type,
    status: row.status,
    amountRial: row.amount_rial?.toString() ?? null,
    metal: row.metal,
    grams: row.milligrams === null ? null : toGrams(row.milligrams),
    price: row.price === null ? null : Number(row.price),
    commissionRial: row.commission_rial?.toString() ?? null,
    changePercent: sell && row.price ? toPercent(sell - row.price, row.price) : null,
    cardId: row.card_id,
    sourceId: row.source_id ?? (row.type === 'buy' || row.type === 'sell' ? null : row.id),
    createdAt: row.created_at.toISOString(),
  };
}

export async function listTransactions(
  db: Db,
  userId: string,
  request: z.output<typeof historyQuery> & { cardId?: string },
): Promise<Page<TransactionView>> {
  const { type, from, to, cardId } = request;
  let query = db.selectFrom('transactions').selectAll();
  if (type) query = query.where('type', '=', type);
  if (cardId) query = query.where('card_id', '=', cardId);
  if (from) query = query.where('id', '>=', firstIdAt(startOfDay(from)));
  if (to) query = query.where('id', '<', firstIdAt(startOfDay(addDays(to, 1))));
  const [page, market] = await Promise.all([readOwnPage(query, userId, request), loadMarket(db)]);
  return mapPage(page, (row) => transactionView(row, market));
}

export async function getTransaction(db: Db, userId: string, id: string): Promise<TransactionView> {
  const row = await db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  return transactionView(row, await loadMarket(db));
}

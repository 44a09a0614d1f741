import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import { customerCaller, operatorCaller } from '../../ledger/index.ts';
import { field, idParams } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { getOwned, ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, languageOf, needsConfirmation, needsRequestId, route } from '../../platform/api/routes.ts';
import { parcelStates } from '../addresses/index.ts';
import type { Services } from '../feature.ts';
import { dealerName } from '../settings/index.ts';
import { checkOut, checkoutRequest } from './check-out.ts';
import { moveStoreOrder } from './move-order.ts';
import { sendOrderPaper } from './order-papers.ts';
import { storeOrderSchema, storeOrderView } from './order-view.ts';
import { withItems } from './read-store.ts';

const move = z.union([
  z.object({ state: z.enum(['packed', 'delivered', 'cancelled']) }),
  z.object({ state: z.literal('shipped'), shipmentCode: field.text(60) }),
]);

export function orderRoutes(api: Api, services: Services): void {
  const { db, clock, settings, runner } = services;
  const response = { 200: storeOrderSchema };

  async function sendPaper(
    paper: 'invoice' | 'slip',
    request: FastifyRequest,
    reply: FastifyReply,
    id: string,
    userId?: string,
  ): Promise<FastifyReply> {
    return sendOrderPaper(
      reply,
      paper,
      await withItems(db, await getOwned(db, 'store_orders', id, userId)),
      settings.get(dealerName),
      languageOf(request),
    );
  }

  ownRoutes(api, db, {
    url: '/store-orders',
    table: 'store_orders',
    noun: 'store order',
    schema: storeOrderSchema,
    view: async (row) => storeOrderView(await withItems(db, row), { now: clock.now(), settings }),
  });

  api.post(
    '/store-orders',
    route(
      'customer',
      'Check out, from the wallet or from metal',
      { body: checkoutRequest, response },
      needsConfirmation,
    ),
    (request) => runner.run(checkOut, request.body, customerCaller(request)),
  );

  api.post(
    '/store-orders/:id/cancel',
    route('customer', 'Cancel soon after ordering', { params: idParams, response }, needsRequestId),
    (request) =>
      runner.run(
        moveStoreOrder,
        { ...request.params, userId: request.customer.id, state: 'cancelled' },
        customerCaller(request),
      ),
  );

  api.get(
    '/store-orders/:id/invoice',
    route('customer', 'The invoice, as a printable page', { params: idParams }),
    (request, reply) => sendPaper('invoice', request, reply, request.params.id, request.customer.id),
  );

  listRoute(api, services, {
    url: '/operator/store-orders',
    roles: ['fulfilment'],
    summary: 'Store orders',
    columns: {
      tracking: column.tracking,
      recipient: column.customer,
      items: column.text('Items', 'اقلام'),
      totalRial: column.amount,
      shipmentCode: column.code('Parcel', 'کد مرسوله'),
      state: column.state({
        paid: { en: 'Paid', fa: 'پرداخت‌شده' },
        packed: { en: 'Packed', fa: 'بسته‌بندی‌شده' },
        ...parcelStates,
      }),
      createdAt: column.time,
      customerId: column.hidden,
    },
    source:
      () => sql`select id, id as tracking, address->>'recipient' as recipient, total_rial as "totalRial", shipment_code as "shipmentCode", state, created_at as "createdAt", user_id as "customerId",
      (select string_agg(qty || ' × ' || sku, ', ') from store_items join products on products.id = product_id where order_id = store_orders.id) as items from store_orders`,
  });

  api.get(
    '/operator/store-orders/:id/slip',
    route(['fulfilment'], 'The packing slip, as a printable page', { params: idParams }),
    (request, reply) => sendPaper('slip', request, reply, request.params.id),
  );

  api.post(
    '/operator/store-orders/:id/state',
    route(['fulfilment'], 'Pack, ship, deliver or cancel', { params: idParams, body: move, response }, needsRequestId),
    async (request) => {
      const { id, user_id } = await getOwned(db, 'store_orders', request.params.id);
      return runner.run(moveStoreOrder, { id, userId: user_id, ...request.body }, operatorCaller(request));
    },
  );
}

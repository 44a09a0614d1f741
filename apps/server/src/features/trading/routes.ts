import { toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import { customerCaller } from '../../ledger/index.ts';
import { idParams, wire } from '../../platform/api/fields.ts';
import { pageOf, pageQuery } from '../../platform/api/page.ts';
import { type Api, needsConfirmation, needsRequestId, route } from '../../platform/api/routes.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { cancelOrder } from './cancel-order.ts';
import { orderRequest } from './order-request.ts';
import { orderSchema, orderView } from './order-view.ts';
import { placeOrder } from './place-order.ts';
import { findOrder, listOrders } from './read-orders.ts';
import { commissionRate, minimumOrder, slippage } from './settings.ts';

export function routes(api: Api, { db, runner, settings }: Services): void {
  const response = { 200: orderSchema };

  api.get(
    '/trading/rules',
    route('visitor', 'The commission and the slippage, in parts per million, and the smallest order', {
      response: { 200: z.object({ commissionPpm: z.int(), slippagePpm: z.int(), minimumGrams: wire.grams }) },
    }),
    () => ({
      commissionPpm: Number(settings.get(commissionRate)),
      slippagePpm: Number(settings.get(slippage)),
      minimumGrams: toGrams(settings.get(minimumOrder)),
    }),
  );

  api.post(
    '/orders',
    route('customer-in-batch', 'Buy or sell', { body: orderRequest, response }, needsConfirmation),
    (request) => runner.run(placeOrder, request.body, customerCaller(request)),
  );

  api.get(
    '/orders',
    route('customer', 'Open and past orders', {
      querystring: pageQuery.extend({ state: z.enum(['open', 'past']).optional() }),
      response: { 200: pageOf(orderSchema) },
    }),
    ({ customer, query }) => listOrders(db, customer.id, query),
  );

  api.get(
    '/orders/:id',
    route('customer', 'An order with its fills', { params: idParams, response }),
    async ({ customer, params }) => {
      const found = await findOrder(db, customer.id, params.id);
      if (!found) throw notFound();
      return orderView(found.order, found.trades);
    },
  );

  api.post(
    '/orders/:id/cancel',
    route('customer', 'Cancel an open order, and release its lock', { params: idParams, response }, needsRequestId),
    (request) => runner.run(cancelOrder, request.params, customerCaller(request)),
  );
}

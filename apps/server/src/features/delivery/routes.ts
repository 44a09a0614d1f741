import { toGrams } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import { z } from 'zod';
import { customerCaller, operatorCaller } from '../../ledger/index.ts';
import { idParams, wire } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { getOwned, ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, needsConfirmation, needsRequestId, route } from '../../platform/api/routes.ts';
import { countAttempt } from '../../platform/attempts.ts';
import { parcelStates } from '../addresses/index.ts';
import type { Services } from '../feature.ts';
import { moveDelivery, moveRequest } from './move-delivery.ts';
import { deliveryRequest, deliverySchema, deliveryView, minimumDelivery, requestDelivery } from './request-delivery.ts';
import { deliveryFee } from './settings.ts';

export function routes(api: Api, services: Services): void {
  const { db, clock, settings, runner } = services;
  const moved = { 200: deliverySchema.pick({ id: true, state: true }) };

  ownRoutes(api, db, {
    url: '/deliveries',
    table: 'deliveries',
    noun: 'delivery',
    schema: deliverySchema,
    view: deliveryView,
  });

  api.get(
    '/deliveries/rules',
    route('customer', 'The fee and the minimums', {
      response: {
        200: z.object({ feeRial: wire.rial, minimumGrams: z.object({ gold: wire.grams, silver: wire.grams }) }),
      },
    }),
    () => ({
      feeRial: String(settings.get(deliveryFee)),
      minimumGrams: {
        gold: toGrams(minimumDelivery('gold', settings)),
        silver: toGrams(minimumDelivery('silver', settings)),
      },
    }),
  );

  api.post(
    '/deliveries',
    route(
      'customer',
      'Ask for held metal to be delivered',
      { body: deliveryRequest, response: { 200: deliverySchema } },
      needsConfirmation,
    ),
    (request) => runner.run(requestDelivery, request.body, customerCaller(request)),
  );

  api.post(
    '/deliveries/:id/cancel',
    route('customer', 'Cancel it before it ships', { params: idParams, response: moved }, needsRequestId),
    (request) =>
      runner.run(
        moveDelivery,
        { ...request.params, userId: request.customer.id, move: { state: 'cancelled' } },
        customerCaller(request),
      ),
  );

  listRoute(api, services, {
    url: '/operator/deliveries',
    roles: ['fulfilment'],
    summary: 'Deliveries',
    columns: {
      tracking: column.tracking,
      address: column.text('Address', 'نشانی'),
      metal: column.metal,
      grams: column.weight,
      serials: column.code('Serial numbers', 'سریال‌ها'),
      state: column.state({
        requested: { en: 'Requested', fa: 'درخواست‌شده' },
        preparing: { en: 'Being prepared', fa: 'در حال آماده‌سازی' },
        ...parcelStates,
      }),
      createdAt: column.time,
      customerId: column.hidden,
    },
    source:
      () => sql`select id, id as tracking, metal, milligrams as grams, serials, state, created_at as "createdAt", user_id as "customerId",
      concat_ws('، ', address->>'recipient', address->>'phone', address->>'province', address->>'city', address->>'line', address->>'postalCode') as address from deliveries`,
  });

  api.post(
    '/operator/deliveries/:id/state',
    route(
      ['fulfilment'],
      'Prepare, ship, hand over or cancel',
      { params: idParams, body: moveRequest, response: moved },
      needsRequestId,
    ),
    async (request) => {
      const { id, user_id } = await getOwned(db, 'deliveries', request.params.id);
      if (request.body.state === 'delivered')
        await countAttempt(db, { key: `hand-over ${id}`, most: 5, minutes: 60 }, clock.now());
      return runner.run(moveDelivery, { id, userId: user_id, move: request.body }, operatorCaller(request));
    },
  );
}

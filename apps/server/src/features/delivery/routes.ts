import { toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import { customerCaller } from '../../ledger/index.ts';
import { idParams, wire } from '../../platform/api/fields.ts';
import { ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, needsConfirmation, needsRequestId, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { deliverySchema, deliveryView, movedSchema } from './delivery-view.ts';
import { moveDelivery } from './move-delivery.ts';
import { operatorRoutes } from './operator-routes.ts';
import { deliveryRequest, minimumDelivery, requestDelivery } from './request-delivery.ts';
import { deliveryFee } from './settings.ts';

export function routes(api: Api, services: Services): void {
  const { db, settings, runner } = services;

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
    route(
      'customer',
      'Cancel it before it ships',
      { params: idParams, response: { 200: movedSchema } },
      needsRequestId,
    ),
    (request) =>
      runner.run(
        moveDelivery,
        { ...request.params, userId: request.customer.id, move: { state: 'cancelled' } },
        customerCaller(request),
      ),
  );

  operatorRoutes(api, services);
}

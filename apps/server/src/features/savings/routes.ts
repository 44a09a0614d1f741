import { z } from 'zod';
import { customerCaller } from '../../ledger/index.ts';
import { done, idParams, wire } from '../../platform/api/fields.ts';
import { getOwned, ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, needsConfirmation, needsRequestId, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { planSchema, planView } from './plan-view.ts';
import { changePlan, planActions, planRequest, startPlan } from './plans.ts';
import { alertRequest, setAlert } from './set-alert.ts';
import type { PriceAlert } from './tables.ts';

const alertSchema = z
  .object({ id: wire.id, metal: wire.metal, direction: z.enum(['above', 'below']), price: wire.price })
  .meta({ id: 'PriceAlert' });
const alertView = (alert: PriceAlert): z.infer<typeof alertSchema> => ({ ...alert, price: Number(alert.price) });

export function routes(api: Api, services: Services): void {
  const { db, runner } = services;
  const response = { 200: planSchema };

  ownRoutes(api, db, {
    url: '/plans',
    table: 'savings_plans',
    noun: 'savings plan',
    schema: planSchema,
    view: planView,
  });

  api.post(
    '/plans',
    route(
      'customer',
      'Buy for a set sum each week or Jalali month',
      { body: planRequest, response },
      needsConfirmation,
    ),
    (request) => runner.run(startPlan, request.body, customerCaller(request)),
  );

  api.post(
    '/plans/:id/:action',
    route(
      'customer',
      'Pause, resume, skip or cancel',
      { params: idParams.extend({ action: z.enum(planActions) }), response },
      needsRequestId,
    ),
    (request) => runner.run(changePlan, request.params, customerCaller(request)),
  );

  ownRoutes(api, db, {
    url: '/alerts',
    table: 'price_alerts',
    noun: 'waiting price alert',
    schema: alertSchema,
    view: alertView,
  });

  api.post(
    '/alerts',
    route('customer', 'Be told once when the sell price reaches a figure', {
      body: alertRequest,
      response: { 200: alertSchema },
    }),
    async ({ customer, body }) => alertView(await setAlert(services, customer.id, body)),
  );

  api.delete(
    '/alerts/:id',
    route('customer', 'Remove an alert', { params: idParams, response: done }),
    async ({ customer, params }) => {
      await db
        .deleteFrom('price_alerts')
        .where('id', '=', (await getOwned(db, 'price_alerts', params.id, customer.id)).id)
        .execute();
      return {};
    },
  );
}

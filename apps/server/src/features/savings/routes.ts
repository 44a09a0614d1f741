import { z } from 'zod';
import { customerCaller, lockCustomer } from '../../ledger/index.ts';
import { done, field, idParams, wire } from '../../platform/api/fields.ts';
import { getOwned, ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, needsConfirmation, needsRequestId, route } from '../../platform/api/routes.ts';
import { countAttempt } from '../../platform/attempts.ts';
import { newId } from '../../platform/ids.ts';
import type { Services } from '../feature.ts';
import { loadMarket } from '../prices/index.ts';
import { changePlan, MAX_EACH, planActions, planRequest, planSchema, planView, startPlan, tooMany } from './plans.ts';
import type { PriceAlert } from './tables.ts';

const alertSchema = z
  .object({ id: wire.id, metal: wire.metal, direction: z.enum(['above', 'below']), price: wire.price })
  .meta({ id: 'PriceAlert' });
const alertView = (alert: PriceAlert): z.infer<typeof alertSchema> => ({ ...alert, price: Number(alert.price) });

export function routes(api: Api, { db, clock, runner }: Services): void {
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
      body: z.object({ metal: field.metal, price: field.price }),
      response: { 200: alertSchema },
    }),
    async ({ customer, body }) => {
      // Each alert costs an SMS.
      await countAttempt(db, { key: `alerts ${customer.id}`, most: 2 * MAX_EACH, minutes: 24 * 60 }, clock.now());
      const direction = body.price > ((await loadMarket(db))[body.metal]?.sell ?? 0n) ? 'above' : 'below';
      const alert = { id: newId(clock.now()), user_id: customer.id, direction, ...body } as const;
      await db.transaction().execute(async (trx) => {
        await lockCustomer(trx, customer.id);
        if (
          (await trx.selectFrom('price_alerts').select('id').where('user_id', '=', customer.id).execute()).length >=
          MAX_EACH
        )
          throw tooMany();
        await trx.insertInto('price_alerts').values(alert).execute();
      });
      return alertView(alert);
    },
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

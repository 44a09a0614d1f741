import { sql } from 'kysely';
import { operatorCaller } from '../../ledger/index.ts';
import { idParams } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import { type Api, needsRequestId, route } from '../../platform/api/routes.ts';
import { countAttempt } from '../../platform/attempts.ts';
import { parcelStates } from '../addresses/index.ts';
import type { Services } from '../feature.ts';
import { movedSchema } from './delivery-view.ts';
import { moveDelivery, moveRequest } from './move-delivery.ts';

export function operatorRoutes(api: Api, services: Services): void {
  const { db, clock, runner } = services;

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
      { params: idParams, body: moveRequest, response: { 200: movedSchema } },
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

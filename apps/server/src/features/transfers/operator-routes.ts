import { toGrams } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import { operatorCaller } from '../../ledger/index.ts';
import { idParams, reasonBody } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import { type Api, needsRequestId, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { approvalSchema, propose } from '../operators/index.ts';
import { concludeTransfer, transferRefusal } from './conclude-transfer.ts';
import { incomingRequest, transferIn } from './transfer-in.ts';
import { transferSchema } from './transfer-view.ts';

export function operatorRoutes(api: Api, services: Services): void {
  const { db, runner } = services;
  const [response, proposed] = [{ 200: transferSchema }, { 200: approvalSchema }];

  listRoute(api, services, {
    url: '/operator/transfers',
    roles: ['finance'],
    summary: 'Transfers',
    columns: {
      tracking: column.tracking,
      fullName: column.customer,
      metal: column.metal,
      grams: column.weight,
      recipientCode: column.code('Recipient', 'گیرنده'),
      externalRef: column.code("Provider's reference", 'شناسهٔ سرویس'),
      state: column.state({
        pending: { en: 'Pending', fa: 'در انتظار' },
        done: { en: 'Done', fa: 'انجام‌شده' },
        failed: { en: 'Refused', fa: 'ردشده' },
      }),
      hold: column.choice('Hold', 'توقف', {
        frozen: { en: 'Account frozen: do not send', fa: 'حساب مسدود است؛ ارسال نکنید' },
      }),
      createdAt: column.time,
      customerId: column.hidden,
    },
    source:
      () => sql`select transfer.id, transfer.id as tracking, full_name as "fullName", metal, milligrams as grams, recipient_code as "recipientCode", external_ref as "externalRef",
      state, case when state = 'pending' and frozen_at is not null then 'frozen' end as hold,
      transfer.created_at as "createdAt", user_id as "customerId" from transfers transfer join users on users.id = user_id`,
  });

  api.post(
    '/operator/transfers/:id/done',
    route(
      ['finance'],
      'Record that a transfer was carried out',
      { params: idParams, body: incomingRequest.pick({ externalRef: true }), response },
      needsRequestId,
    ),
    async (request) => {
      const { id, user_id } = await getOwned(db, 'transfers', request.params.id);
      return runner.run(
        concludeTransfer,
        { id, userId: user_id, outcome: { state: 'done', ...request.body } },
        operatorCaller(request),
      );
    },
  );

  api.post(
    '/operator/transfers/:id/refuse',
    route(
      ['finance'],
      'Propose that a transfer was refused',
      { params: idParams, body: reasonBody, response: proposed },
      needsRequestId,
    ),
    async (request) => {
      const { id, user_id, milligrams } = await getOwned(db, 'transfers', request.params.id);
      return propose(
        services,
        transferRefusal,
        { id, userId: user_id, grams: toGrams(milligrams), ...request.body },
        operatorCaller(request),
      );
    },
  );

  api.post(
    '/operator/transfers',
    route(['finance'], 'Propose a transfer in', { body: incomingRequest, response: proposed }, needsRequestId),
    (request) => propose(services, transferIn, JSON.parse(request.rawBody), operatorCaller(request)),
  );
}

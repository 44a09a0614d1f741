import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import { operatorCaller } from '../../ledger/index.ts';
import { done, field, idParams, reasonBody } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, needsRequestId, roles, route } from '../../platform/api/routes.ts';
import { audited } from '../../platform/audited.ts';
import { newId } from '../../platform/ids.ts';
import type { Services } from '../feature.ts';
import { freezeAccount, getUser } from '../identity/index.ts';
import { approvalSchema, propose } from '../operators/index.ts';
import { activityRoutes } from './activity-routes.ts';
import { adjustmentRequest, balanceAdjustment } from './adjust-balance.ts';
import { customerSchema, readCustomer } from './read-customer.ts';
import { customersWhere, matchingCustomers } from './search.ts';

function listed(customers: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`select id, cohort, id as "customerId", full_name as "fullName", phone, national_id as "nationalId",
    kyc_state as "kycState", created_at as "createdAt" from ${customers}`;
}

export function routes(api: Api, services: Services): void {
  const { db } = services;

  listRoute(api, services, {
    url: '/operator/customers',
    roles,
    summary: 'Customers. `q` is a mobile number, national ID, tracking number or name',
    columns: {
      fullName: column.customer,
      phone: column.phone,
      nationalId: column.code('National ID', 'کد ملی'),
      kycState: column.state({
        none: { en: 'Not started', fa: 'شروع‌نشده' },
        pending: { en: 'Waiting', fa: 'در انتظار' },
        verified: { en: 'Verified', fa: 'تأییدشده' },
        rejected: { en: 'Rejected', fa: 'ردشده' },
      }),
      createdAt: column.instant('Joined', 'عضویت'),
      customerId: column.hidden,
    },
    searched: true,
    partKey: 'cohort',
    async source(q, filter) {
      const everyone = listed(customersWhere(sql`true`));
      return q
        ? listed(await matchingCustomers(db, q, sql`(select id from (${everyone}) list where ${filter}) kept`))
        : everyone;
    },
  });

  api.get(
    '/operator/customers/:id',
    route(roles, 'A customer, with balances, devices, savings plans and notes', {
      params: idParams,
      response: { 200: customerSchema },
    }),
    ({ params }) => readCustomer(services, params.id),
  );

  api.post(
    '/operator/customers/:id/notes',
    route(roles, 'Add a note', { params: idParams, body: z.object({ text: field.text(2_000) }), response: done }),
    ({ params, body, operator }) =>
      audited(services, operator, 'customers.note', async (trx, now) => {
        await trx
          .insertInto('customer_notes')
          .values({
            id: newId(now),
            user_id: (await getUser(trx, params.id)).id,
            operator_id: operator.id,
            at: now,
            ...body,
          })
          .execute();
        return { subjectId: params.id, after: body };
      }),
  );

  api.post(
    '/operator/customers/:id/freeze',
    route(['compliance', 'support'], 'Freeze an account, until an identity review', {
      params: idParams,
      body: reasonBody,
      response: done,
    }),
    ({ params, body, operator }) =>
      audited(services, operator, 'customers.freeze', async (trx, now) => {
        await freezeAccount(trx, params.id, now);
        return { subjectId: params.id, after: { frozen: true, ...body } };
      }),
  );

  api.post(
    '/operator/customers/:id/adjust',
    route(
      ['finance'],
      'Propose correcting a balance',
      { params: idParams, body: adjustmentRequest, response: { 200: approvalSchema } },
      needsRequestId,
    ),
    async (request) => {
      const { id, phone } = await getUser(db, request.params.id);
      return propose(
        services,
        balanceAdjustment,
        { userId: id, phone, adjustment: JSON.parse(request.rawBody) },
        operatorCaller(request),
      );
    },
  );

  activityRoutes(api, services);
}

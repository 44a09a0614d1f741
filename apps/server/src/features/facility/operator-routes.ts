import { tehranDay } from '@goldsilver/domain/calendar';
import { sql } from 'kysely';
import { z } from 'zod';
import { operatorCaller } from '../../ledger/index.ts';
import { idParams, reasonBody, wire } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import { type Api, needsRequestId, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { facilitySchema } from './facility-view.ts';
import { type AboutFacility, approveFacility, rejectFacility } from './open-facility.ts';
import { readLent } from './read-facility.ts';
import { sellCollateral } from './repay.ts';
import { dealerCap } from './settings.ts';

const columns = {
  fullName: column.customer,
  metal: column.metal,
  locked: column.grams('Locked grams', 'گرم مسدود'),
  principalRial: column.amount,
  termMonths: column.count('Months', 'ماه'),
  owedRial: column.rial('Owed', 'مانده'),
  arrearsRial: column.rial('Arrears', 'معوق'),
  standing: column.choice('Payments', 'پرداخت', {
    late: { en: 'In arrears', fa: 'معوق' },
    current: { en: 'Up to date', fa: 'بدون تأخیر' },
  }),
  state: column.state({
    requested: { en: 'Requested', fa: 'درخواست‌شده' },
    active: { en: 'Active', fa: 'فعال' },
    defaulted: { en: 'Defaulted', fa: 'نکول' },
    repaid: { en: 'Repaid', fa: 'تسویه‌شده' },
    rejected: { en: 'Rejected', fa: 'ردشده' },
  }),
  customerId: column.hidden,
};

export function operatorRoutes(api: Api, services: Services): void {
  const { db, clock, settings, runner } = services;
  const response = { 200: facilitySchema };
  const about = async (id: string): Promise<AboutFacility> => ({
    id,
    userId: (await getOwned(db, 'facilities', id)).user_id,
  });

  listRoute(api, services, {
    url: '/operator/facilities',
    roles: ['finance'],
    summary: 'Facilities and their arrears',
    columns,
    source:
      () => sql`select facility.id, full_name as "fullName", metal, locked, principal_rial as "principalRial", term_months as "termMonths", state, user_id as "customerId", owing.*,
        case when "arrearsRial" > 0 then 'late' else 'current' end as standing
      from facilities facility join users on users.id = user_id, lateral (
        select sum(amount_rial - paid_rial) as "owedRial", sum(amount_rial - paid_rial) filter (where due_date < ${tehranDay(clock.now())}) as "arrearsRial"
        from instalments where facility_id = facility.id) owing`,
  });

  api.get(
    '/operator/facilities/exposure',
    route(['finance'], 'All that is owed, against the cap', {
      response: { 200: z.object({ owedRial: wire.rial, arrearsRial: wire.rial, capRial: wire.rial }) },
    }),
    async () => {
      const late = db
        .selectFrom('instalments')
        .select(sql<string>`coalesce(sum(amount_rial - paid_rial), 0)`.as('arrearsRial'))
        .where('paid_at', 'is', null)
        .where('due_date', '<', tehranDay(clock.now()));
      return {
        ...(await late.executeTakeFirstOrThrow()),
        owedRial: String(await readLent(db)),
        capRial: String(settings.get(dealerCap)),
      };
    },
  );

  api.post(
    '/operator/facilities/:id/approve',
    route(['finance'], 'Approve it at the price of this moment', { params: idParams, response }, needsRequestId),
    async (request) => runner.run(approveFacility, await about(request.params.id), operatorCaller(request)),
  );

  api.post(
    '/operator/facilities/:id/reject',
    route(['finance'], 'Reject it', { params: idParams, body: reasonBody, response }, needsRequestId),
    async (request) =>
      runner.run(rejectFacility, { ...(await about(request.params.id)), ...request.body }, operatorCaller(request)),
  );

  api.post(
    '/operator/facilities/:id/sell',
    route(
      ['finance'],
      'Sell just enough of a defaulted facility to clear it',
      { params: idParams, response },
      needsRequestId,
    ),
    async (request) => runner.run(sellCollateral, await about(request.params.id), operatorCaller(request)),
  );
}

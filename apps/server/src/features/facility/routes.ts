import { z } from 'zod';
import { customerCaller, readBalances } from '../../ledger/index.ts';
import { idParams, wire } from '../../platform/api/fields.ts';
import { ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, languageOf, needsConfirmation, needsRequestId, route } from '../../platform/api/routes.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { eligibility, loadApplicant } from './eligibility.ts';
import { facilitySchema, facilityView } from './facility-view.ts';
import { facilityRequest, rejectFacility, requestFacility } from './open-facility.ts';
import { operatorRoutes } from './operator-routes.ts';
import { readLent, withInstalments } from './read-facility.ts';
import { payFacility } from './repay.ts';

export function routes(api: Api, services: Services): void {
  const { db, clock, settings, runner } = services;
  const response = { 200: facilitySchema };

  ownRoutes(api, db, {
    url: '/facilities',
    table: 'facilities',
    noun: 'facility',
    schema: facilitySchema,
    view: async (row) => facilityView(await withInstalments(db, row), clock.now()),
  });

  api.get(
    '/facilities/eligibility',
    route('customer', 'The limit, and anything that stands in the way', {
      response: { 200: z.object({ limitRial: wire.rial, reasons: z.array(z.string()) }) },
    }),
    async (request) => {
      const [applicant, balances] = await Promise.all([
        loadApplicant(db, request.customer.id),
        readBalances(db, request.customer.id),
      ]);
      if (!balances) throw notFound();
      const { limitRial, reasons } = eligibility(applicant, balances, await readLent(db), {
        now: clock.now(),
        settings,
      });
      return { limitRial: String(limitRial), reasons: reasons.map((reason) => reason[languageOf(request)]) };
    },
  );

  api.post(
    '/facilities',
    route('customer', 'Ask for a facility', { body: facilityRequest, response }, needsConfirmation),
    (request) => runner.run(requestFacility, request.body, customerCaller(request)),
  );

  api.post(
    '/facilities/:id/cancel',
    route('customer', 'Withdraw a request', { params: idParams, response }, needsRequestId),
    (request) =>
      runner.run(rejectFacility, { ...request.params, userId: request.customer.id }, customerCaller(request)),
  );

  api.post(
    '/facilities/:id/pay',
    route(
      'customer',
      'Pay the next instalment, or all of them',
      { params: idParams, body: z.object({ all: z.boolean() }), response },
      needsConfirmation,
    ),
    (request) => runner.run(payFacility, { ...request.params, ...request.body }, customerCaller(request)),
  );

  operatorRoutes(api, services);
}

import { z } from 'zod';
import { customerCaller } from '../../ledger/index.ts';
import { idParams, wire } from '../../platform/api/fields.ts';
import { ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, needsConfirmation, needsRequestId, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { operatorRoutes } from './operator-routes.ts';
import { cancelWithdrawal, loadNextCycle, requestWithdrawal, withdrawalRequest } from './request-withdrawal.ts';
import { maximumWithdrawal } from './settings.ts';
import { withdrawalSchema, withdrawalView } from './withdrawal-view.ts';

export function routes(api: Api, services: Services): void {
  const { db, clock, settings, runner } = services;
  const response = { 200: withdrawalSchema };

  ownRoutes(api, db, {
    url: '/withdrawals',
    table: 'withdrawals',
    noun: 'withdrawal',
    schema: withdrawalSchema,
    view: withdrawalView,
  });

  api.get(
    '/withdrawals/rules',
    route('customer', 'The next Paya cycle, and the largest withdrawal', {
      response: { 200: z.object({ cycleAt: wire.instant, maximumRial: wire.rial }) },
    }),
    async () => ({
      cycleAt: (await loadNextCycle(db, { now: clock.now(), settings })).toISOString(),
      maximumRial: String(settings.get(maximumWithdrawal)),
    }),
  );

  api.post(
    '/withdrawals',
    route(
      'customer',
      'Queue a withdrawal for the next Paya cycle',
      { body: withdrawalRequest, response },
      needsConfirmation,
    ),
    (request) => runner.run(requestWithdrawal, request.body, customerCaller(request)),
  );

  api.post(
    '/withdrawals/:id/cancel',
    route('customer', 'Cancel it, until its batch is built', { params: idParams, response }, needsRequestId),
    (request) => runner.run(cancelWithdrawal, request.params, customerCaller(request)),
  );

  operatorRoutes(api, services);
}

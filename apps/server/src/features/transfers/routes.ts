import { z } from 'zod';
import { customerCaller } from '../../ledger/index.ts';
import { ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, needsConfirmation, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { operatorRoutes } from './operator-routes.ts';
import { isOffered, startTransfer, transferRequest } from './transfer-out.ts';
import { transferSchema, transferView } from './transfer-view.ts';

export function routes(api: Api, services: Services): void {
  const { db, settings, runner, providers } = services;
  const response = { 200: transferSchema };

  ownRoutes(api, db, {
    url: '/transfers',
    table: 'transfers',
    noun: 'transfer',
    schema: transferSchema,
    view: transferView,
  });

  api.get(
    '/transfers/rules',
    route('customer', 'Whether the dealer offers transfers', { response: { 200: z.object({ enabled: z.boolean() }) } }),
    () => ({ enabled: isOffered(providers.transfer.operatorRun, settings) }),
  );

  api.post(
    '/transfers',
    route('customer', 'Send metal through the outside service', { body: transferRequest, response }, needsConfirmation),
    (request) =>
      runner.run(
        startTransfer,
        { ...request.body, operatorRun: providers.transfer.operatorRun },
        customerCaller(request),
      ),
  );

  operatorRoutes(api, services);
}

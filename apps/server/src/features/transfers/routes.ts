import { z } from 'zod';
import { customerCaller } from '../../ledger/index.ts';
import { ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, needsConfirmation, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { operatorRoutes } from './operator-routes.ts';
import { operatorRunEnabled } from './settings.ts';
import { declineTransfer, startTransfer, transferRequest } from './transfer-out.ts';
import { transferSchema, transferView } from './transfer-view.ts';

export function routes(api: Api, services: Services): void {
  const { db, settings, runner, providers } = services;
  const isOn = (): boolean => !providers.transfer.operatorRun || settings.get(operatorRunEnabled);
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
    () => ({ enabled: isOn() }),
  );

  api.post(
    '/transfers',
    route('customer', 'Send metal through the outside service', { body: transferRequest, response }, needsConfirmation),
    (request) => runner.run(isOn() ? startTransfer : declineTransfer, request.body, customerCaller(request)),
  );

  operatorRoutes(api, services);
}

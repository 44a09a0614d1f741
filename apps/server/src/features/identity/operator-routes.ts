import { lockCustomer } from '../../ledger/index.ts';
import { done, idParams, reasonBody } from '../../platform/api/fields.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { audited } from '../../platform/audited.ts';
import type { Services } from '../feature.ts';
import { forgetDevices, revokeSessions } from './sessions.ts';
import { getUser } from './users.ts';

export function operatorRoutes(api: Api, services: Services): void {
  api.post(
    '/operator/customers/:id/sign-out',
    route(['compliance', 'support'], "Sign out and forget all of a customer's devices, as when a phone is stolen", {
      params: idParams,
      body: reasonBody,
      response: done,
    }),
    ({ params, body, operator }) =>
      audited(services, operator, 'identity.signOut', async (trx, now) => {
        const { id } = await getUser(trx, params.id);
        await lockCustomer(trx, id);
        await forgetDevices(trx, id);
        await revokeSessions(trx, { user_id: id }, now);
        return { subjectId: id, after: body };
      }),
  );
}

import { sql } from 'kysely';
import { z } from 'zod';
import { operatorCaller } from '../../ledger/index.ts';
import { done, field, idParams } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, needsRequestId, roles, route } from '../../platform/api/routes.ts';
import { audited } from '../../platform/audited.ts';
import { forbidden, notFound } from '../../platform/refusal.ts';
import { defineApproval, type Services } from '../feature.ts';
import { approvalSchema } from './approval-view.ts';
import { hashSetupCode, inviteOperator, newOperator } from './create-operator.ts';
import { propose } from './propose.ts';

export const roleNames = {
  admin: { en: 'Admin', fa: 'مدیر' },
  finance: { en: 'Finance', fa: 'مالی' },
  compliance: { en: 'Compliance', fa: 'تطبیق' },
  fulfilment: { en: 'Fulfilment', fa: 'ارسال' },
  support: { en: 'Support', fa: 'پشتیبانی' },
};

export const invitation = defineApproval({
  kind: 'operators.invite',
  roles: [],
  input: newOperator.extend({ setupHash: z.string() }),
  describe: ({ name, username, role }) => ({
    en: `Give ${name} (${username}) new credentials as ${roleNames[role].en}`,
    fa: `صدور دسترسی ${roleNames[role].fa} برای ${name} (${username})`,
  }),
  apply: (services, { setupHash, ...operator }, { actorId }) =>
    audited(services, { id: actorId }, 'operators.invite', async (trx, now) => ({
      subjectId: await inviteOperator(trx, services.keys, operator, setupHash, now),
      after: operator,
    })),
});

export const roleChange = defineApproval({
  kind: 'operators.changeRole',
  roles: [],
  input: z.object({ id: field.id, name: z.string(), from: z.enum(roles), role: z.enum(roles) }),
  describe: ({ name, role }) => ({
    en: `Change the role of ${name} to ${roleNames[role].en}`,
    fa: `تغییر نقش ${name} به ${roleNames[role].fa}`,
  }),
  apply: (services, { id, from, role }, { actorId }) =>
    audited(services, { id: actorId }, 'operators.changeRole', async (trx) => {
      await trx.updateTable('operators').set({ role }).where('id', '=', id).execute();
      return { subjectId: id, before: { role: from }, after: { role } };
    }),
});

export function staffRoutes(api: Api, services: Services): void {
  const { db, keys } = services;

  listRoute(api, services, {
    url: '/operator/operators',
    roles: [],
    summary: 'Operators',
    columns: {
      name: column.text('Name', 'نام'),
      username: column.code('Username', 'نام کاربری'),
      role: column.choice('Role', 'نقش', roleNames),
      state: column.state({
        active: { en: 'Active', fa: 'فعال' },
        invited: { en: 'Invited', fa: 'دعوت‌شده' },
        disabled: { en: 'Disabled', fa: 'غیرفعال' },
      }),
    },
    source: () =>
      sql`select id, name, username, role, case when disabled_at is not null then 'disabled' when setup_hash is not null then 'invited' else 'active' end as state from operators`,
  });

  api.post(
    '/operator/operators',
    route(
      [],
      'Invite an operator, or replace lost credentials. The set-up code works once approved',
      { body: newOperator, response: { 200: approvalSchema.extend({ setupCode: z.string() }) } },
      needsRequestId,
    ),
    async (request) => {
      const caller = operatorCaller(request);
      // Derived from the request id, so that a retry shows the same code although none is stored.
      const setupCode = keys.hash('operator invitation', `${caller.actorId} ${caller.requestId}`).slice(-24);
      return {
        ...(await propose(
          services,
          invitation,
          { ...request.body, setupHash: hashSetupCode(keys, setupCode) },
          caller,
        )),
        setupCode,
      };
    },
  );

  api.post(
    '/operator/operators/:id/role',
    route(
      [],
      'Propose a new role',
      { params: idParams, body: newOperator.pick({ role: true }), response: { 200: approvalSchema } },
      needsRequestId,
    ),
    async (request) => {
      const operator = await db
        .selectFrom('operators')
        .select(['id', 'name', 'role as from'])
        .where('id', '=', request.params.id)
        .executeTakeFirstOrThrow(notFound);
      return propose(services, roleChange, { ...operator, ...request.body }, operatorCaller(request));
    },
  );

  api.post(
    '/operator/operators/:id/disable',
    route([], 'Disable an operator at once', { params: idParams, response: done }),
    ({ params, operator }) =>
      audited(services, operator, 'operators.disable', async (trx, now) => {
        if (params.id === operator.id)
          throw forbidden({ en: 'You cannot disable yourself.', fa: 'نمی‌توانید خودتان را غیرفعال کنید.' });
        const after = await trx
          .updateTable('operators')
          .set({ disabled_at: now })
          .where('id', '=', params.id)
          .returning(['username', 'disabled_at'])
          .executeTakeFirstOrThrow(notFound);
        return { subjectId: params.id, after };
      }),
  );
}

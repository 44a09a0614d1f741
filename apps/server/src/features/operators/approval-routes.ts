import { sql } from 'kysely';
import { idParams, reasonBody } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, roles, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { approvalSchema, approvalView } from './approval-view.ts';
import { decideApproval } from './decide-approval.ts';

export function approvalRoutes(api: Api, services: Services): void {
  const response = { 200: approvalSchema };
  const approvers = Object.fromEntries(
    services.features.flatMap(({ approvals = [] }) =>
      approvals.map((approval) => [approval.kind, approval.roles.join()]),
    ),
  );

  listRoute(api, services, {
    url: '/operator/approvals',
    roles: ['finance', 'fulfilment', 'compliance'],
    summary: 'What awaits, or had, a second operator',
    columns: {
      summary: column.words('Proposal', 'درخواست'),
      proposer: column.text('Proposed by', 'درخواست‌کننده'),
      proposedAt: column.time,
      state: column.state({
        pending: { en: 'Waiting', fa: 'در انتظار' },
        approved: { en: 'Being applied', fa: 'در حال اجرا' },
        applied: { en: 'Done', fa: 'انجام‌شده' },
        failed: { en: 'Refused by the rules', fa: 'ناموفق' },
        rejected: { en: 'Rejected', fa: 'ردشده' },
      }),
      decider: column.text('Decided by', 'تصمیم‌گیرنده'),
      note: column.words('Note', 'توضیح'),
      proposedBy: column.hidden,
      approvers: column.hidden,
    },
    source:
      () => sql`select approvals.id, summary, proposer.name as proposer, proposed_at as "proposedAt", state, decider.name as decider, note, proposed_by as "proposedBy",
        ${JSON.stringify(approvers)}::jsonb ->> kind as approvers
      from approvals join operators proposer on proposer.id = proposed_by left join operators decider on decider.id = decided_by`,
  });

  api.post(
    '/operator/approvals/:id/approve',
    route(roles, "Approve another operator's proposal, and carry it out", { params: idParams, response }),
    async ({ params, operator }) =>
      approvalView(await decideApproval(services, params.id, operator, { state: 'approved' })),
  );

  api.post(
    '/operator/approvals/:id/reject',
    route(roles, 'Reject or withdraw a proposal', { params: idParams, body: reasonBody, response }),
    async ({ params, body, operator }) =>
      approvalView(await decideApproval(services, params.id, operator, { state: 'rejected', reason: body.reason })),
  );
}

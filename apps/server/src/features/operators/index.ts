import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { approvalRoutes } from './approval-routes.ts';
import { authRoutes } from './auth-routes.ts';
import { applyApproval } from './decide-approval.ts';
import { keyUses } from './key-uses.ts';
import { invitation, roleChange, staffRoutes } from './staff-routes.ts';
import { migrations } from './tables.ts';

export { approvalSchema } from './approval-view.ts';
export { hashSetupCode, inviteOperator, newOperator } from './create-operator.ts';
export { hashPassword, newTotpSecret, totpOf } from './credentials.ts';
export { propose } from './propose.ts';
export { openOperatorSession, requireRole, roleOfSession } from './sessions.ts';
export { roleNames } from './staff-routes.ts';

export const operators: Feature = {
  name: 'operators',
  migrations,
  routes(api, services) {
    authRoutes(api, services);
    staffRoutes(api, services);
    approvalRoutes(api, services);
  },
  keyUses,
  approvals: [invitation, roleChange],
  jobs: [applyApproval],
  queues: [
    {
      name: 'approvals',
      label: { en: 'Awaiting a second operator', fa: 'در انتظار تأیید دوم' },
      roles: ['finance', 'fulfilment', 'compliance'],
      measure: ({ db }) =>
        measureQueue(db, db.selectFrom('approvals').select('proposed_at as since').where('state', '=', 'pending')),
    },
  ],
};

import { sql } from 'kysely';
import { z } from 'zod';
import { operatorCaller } from '../../ledger/index.ts';
import { done, idParams, reasonBody } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, needsRequestId, route } from '../../platform/api/routes.ts';
import { refuse, unavailable } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { failDeposit } from './conclude-deposit.ts';
import { gatewayNames } from './gateway-names.ts';
import { gatewayOf, getDeposit } from './read-deposit.ts';
import { settleDeposit } from './settle-deposit.ts';
import type { Deposit } from './tables.ts';

function unknown(): never {
  throw unavailable();
}

/** Only a payment that was refused credit goes back. */
async function reversePayment(services: Services, deposit: Deposit): Promise<void> {
  const { token, problem, amount_rial: amountRial, claimed_receipt } = deposit;
  const payment = token && problem && { token, amountRial, receipt: claimed_receipt ?? undefined };
  if (payment && (await gatewayOf(services, deposit)?.reverse?.(payment).catch(unknown))) return;
  throw refuse(422, 'not_reversed', {
    en: "The gateway did not reverse it. Refund it from the gateway's own panel, then close it.",
    fa: 'درگاه وجه را برنگرداند. آن را از پنل درگاه برگردانید و سپس پرونده را ببندید.',
  });
}

export function operatorRoutes(api: Api, services: Services): void {
  const { db, runner } = services;

  listRoute(api, services, {
    url: '/operator/deposits',
    roles: ['finance'],
    summary: 'Deposits',
    columns: {
      tracking: column.tracking,
      fullName: column.customer,
      amountRial: column.amount,
      gateway: column.choice('Gateway', 'درگاه', gatewayNames),
      receipt: column.code('Receipt', 'رسید'),
      status: column.state({
        pending: { en: 'Open', fa: 'در انتظار' },
        settled: { en: 'Credited', fa: 'واریزشده' },
        failed: { en: 'Failed', fa: 'ناموفق' },
      }),
      problem: column.choice('Problem', 'مغایرت', {
        wrong_amount: { en: 'Another amount', fa: 'مبلغ مغایر' },
        wrong_card: { en: 'Another card', fa: 'کارت دیگر' },
      }),
      createdAt: column.time,
      customerId: column.hidden,
    },
    source:
      () => sql`select deposit.id, deposit.id as tracking, full_name as "fullName", amount_rial as "amountRial", gateway,
      coalesce(receipt, claimed_receipt, (select min(receipt) from deposit_receipts where deposit_id = deposit.id)) as receipt,
      status, problem, deposit.created_at as "createdAt", user_id as "customerId" from deposits deposit join users on users.id = user_id`,
  });

  api.post(
    '/operator/deposits/:id/check',
    route(['finance'], 'Ask the gateway again now', { params: idParams, response: done }),
    async ({ params }) => {
      await settleDeposit(services, await getDeposit(db, params.id)).catch(unknown);
      return {};
    },
  );

  api.post(
    '/operator/deposits/:id/close',
    route(
      ['finance'],
      'Give a stuck deposit up, having the gateway reverse it if asked',
      { params: idParams, body: reasonBody.extend({ reverse: z.boolean() }), response: done },
      needsRequestId,
    ),
    async (request) => {
      const caller = operatorCaller(request);
      const deposit = await getDeposit(db, request.params.id);
      if (request.body.reverse && deposit.status === 'pending') await reversePayment(services, deposit);
      return runner.run(failDeposit, { id: deposit.id, userId: deposit.user_id, reason: request.body.reason }, caller);
    },
  );
}

import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { z } from 'zod';
import { operatorCaller } from '../../ledger/index.ts';
import { done, idParams, reasonBody } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import { type Api, needsRequestId, route } from '../../platform/api/routes.ts';
import { audit } from '../../platform/audit.ts';
import { audited } from '../../platform/audited.ts';
import { alreadyDecided, notFound } from '../../platform/refusal.ts';
import { sendTable } from '../../platform/spreadsheets/export-table.ts';
import type { Services } from '../feature.ts';
import { approvalSchema, propose } from '../operators/index.ts';
import { batchCcti, batchTable, messageIdOf } from './batch-files.ts';
import { importResultsRoute } from './import-results.ts';
import { canBecome, payaReturn, recordResults } from './record-results.ts';
import { isSealed } from './tables.ts';

export function operatorRoutes(api: Api, services: Services): void {
  const { db, clock, runner } = services;

  listRoute(api, services, {
    url: '/operator/paya',
    roles: ['finance'],
    summary: 'Paya batches',
    columns: {
      serial: column.count('Batch', 'دسته'),
      cycleAt: column.instant('Cycle', 'چرخه'),
      rowCount: column.count('Rows', 'ردیف'),
      totalRial: column.amount,
      state: column.state({
        built: { en: 'To give to the bank', fa: 'آمادهٔ تحویل به بانک' },
        handed: { en: 'Awaiting results', fa: 'در انتظار نتیجه' },
        closed: { en: 'Closed', fa: 'بسته‌شده' },
      }),
    },
    source: () => sql`select id, serial, cycle_at as "cycleAt", row_count as "rowCount", total_rial as "totalRial",
      case when id not in (select distinct batch_id from withdrawals where state = 'sentToPaya') then 'closed' when handed_at is null then 'built' else 'handed' end as state
      from paya_batches where ${isSealed}`,
  });

  listRoute(api, services, {
    url: '/operator/withdrawals',
    roles: ['finance'],
    summary: 'Withdrawals',
    columns: {
      tracking: column.tracking,
      payee: column.customer,
      iban: column.code('Sheba', 'شبا'),
      amountRial: column.amount,
      cycleAt: column.instant('Cycle', 'چرخه'),
      state: column.state({
        queued: { en: 'Queued', fa: 'در صف' },
        sentToPaya: { en: 'At the bank', fa: 'ارسال به پایا' },
        settled: { en: 'Paid', fa: 'واریزشده' },
        returned: { en: 'Returned', fa: 'برگشتی' },
        cancelled: { en: 'Cancelled', fa: 'لغوشده' },
      }),
      batchId: column.hidden,
      customerId: column.hidden,
    },
    source: () =>
      sql`select id, id as tracking, payee, iban, amount_rial as "amountRial", cycle_at as "cycleAt", state, batch_id as "batchId", user_id as "customerId" from withdrawals`,
  });

  api.get(
    '/operator/paya/:id/file',
    route(['finance'], "A batch's file, the same bytes every time", {
      params: idParams,
      querystring: z.object({ format: z.enum(['ccti', 'csv', 'xlsx']) }),
    }),
    async ({ params, query: { format }, operator }, reply) => {
      const batch = await db
        .selectFrom('paya_batches')
        .selectAll()
        .where(isSealed)
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(notFound);
      await audit(
        db,
        { operatorId: operator.id, action: 'withdrawals.download', subjectId: batch.id, after: { format } },
        clock.now(),
      );
      if (format !== 'ccti')
        return sendTable(reply, messageIdOf(batch), batchTable(db, batch), {
          format,
          rightToLeft: true,
          forMachine: true,
        });
      return reply
        .type('application/xml')
        .header('content-disposition', `attachment; filename="${messageIdOf(batch)}.ccti"`)
        .send(Readable.from(batchCcti(db, batch), { objectMode: false }));
    },
  );

  api.post(
    '/operator/paya/:id/handed',
    route(['finance'], 'Note that the bank has the file', { params: idParams, response: done }),
    ({ params, operator }) =>
      audited(services, operator, 'withdrawals.hand', async (trx, now) => ({
        subjectId: params.id,
        after: await trx
          .updateTable('paya_batches')
          .set({ handed_at: now })
          .where('id', '=', params.id)
          .where(isSealed)
          .where('handed_at', 'is', null)
          .returning('handed_at')
          .executeTakeFirstOrThrow(alreadyDecided),
      })),
  );

  api.post(
    '/operator/withdrawals/:id/settle',
    route(['finance'], 'Record that the bank paid a row', { params: idParams, response: done }, needsRequestId),
    async (request) => {
      const { id, user_id } = await getOwned(db, 'withdrawals', request.params.id);
      await runner.run(
        recordResults,
        { result: 'settled', rows: [{ id, userId: user_id, note: '' }] },
        operatorCaller(request),
      );
      return {};
    },
  );

  api.post(
    '/operator/withdrawals/:id/return',
    route(
      ['finance'],
      'Propose refunding a row that the bank returned',
      { params: idParams, body: reasonBody, response: { 200: approvalSchema } },
      needsRequestId,
    ),
    async (request) => {
      const { id, user_id, amount_rial, state } = await getOwned(db, 'withdrawals', request.params.id);
      if (!canBecome('returned', state)) throw alreadyDecided();
      return propose(
        services,
        payaReturn,
        { rows: [{ id, userId: user_id, note: request.body.reason }], totalRial: String(amount_rial) },
        operatorCaller(request),
      );
    },
  );

  importResultsRoute(api, services);
}

import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { customerCaller, fromStored, resolveRequest } from '../../ledger/index.ts';
import { idParams } from '../../platform/api/fields.ts';
import { pageOf } from '../../platform/api/page.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { gatherReads } from '../../platform/database/gather-reads.ts';
import { notFound, Refusal } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { getTransaction, historyQuery, listTransactions, transactionSchema } from './read-history.ts';
import { portfolioSchema, readPortfolios } from './read-portfolio.ts';

export function routes(api: Api, { db, runner }: Services): void {
  const portfolioOf = gatherReads((userIds) => readPortfolios(db, userIds));

  api.get(
    '/portfolio',
    route('customer', 'The wallet and holdings, with their value and profit', { response: { 200: portfolioSchema } }),
    async ({ customer }) => (await portfolioOf(customer.id)) ?? Promise.reject(notFound()),
  );

  api.get(
    '/transactions',
    route('customer', 'History', { querystring: historyQuery, response: { 200: pageOf(transactionSchema) } }),
    ({ customer, query }) => listTransactions(db, customer.id, query),
  );

  api.get(
    '/transactions/:id',
    route('customer', 'One row of History', { params: idParams, response: { 200: transactionSchema } }),
    ({ customer, params }) => getTransaction(db, customer.id, params.id),
  );

  api.post(
    '/requests/:id/resolve',
    route('customer', 'Learn what became of a request whose answer was lost', {
      description:
        'Gives the stored answer or refusal again. With none, the id is voided for good and the answer is `{"voided": true}`.',
      params: idParams,
      response: { 200: z.unknown() },
    }),
    async (request) => {
      const outcome = fromStored(
        await runner.run(resolveRequest, { requestId: request.params.id }, customerCaller(request, randomUUID())),
      );
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
  );
}

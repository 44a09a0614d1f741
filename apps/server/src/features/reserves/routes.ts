import { z } from 'zod';
import { reportFindings } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { type Api, languageOf, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { proofSchema, statementSchema } from './proof-view.ts';
import { getStatement, readProof } from './read-reserves.ts';
import { findBrokenSeals } from './seal-postings.ts';

export function routes(api: Api, { db }: Services): void {
  api.get(
    '/reserves',
    route('visitor', "The latest signed statement of reserves, or a past day's", {
      querystring: z.object({ date: field.day.optional() }),
      response: { 200: statementSchema },
    }),
    ({ query }) => getStatement(db, query.date),
  );

  api.get(
    '/reserves/proof',
    route('customer', 'The proof that you were counted in the latest statement', { response: { 200: proofSchema } }),
    ({ customer }) => readProof(db, customer.id),
  );

  api.get(
    '/operator/books/seals',
    route(['finance'], 'Recompute the hash chain over all postings', {
      response: { 200: z.object({ ok: z.boolean(), problems: z.array(z.string()) }) },
    }),
    async (request) => reportFindings(await findBrokenSeals(db), languageOf(request)),
  );
}

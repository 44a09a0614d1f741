import { z } from 'zod';
import { field, saying, wire } from '../../platform/api/fields.ts';
import { type Api, languageOf, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { getUser } from '../identity/index.ts';
import { readStatement } from './read-statement.ts';
import { sendStatement } from './statement-papers.ts';
import { readValueHistory } from './value-history.ts';

const period = z
  .object({ from: field.day, to: field.day, format: z.enum(['html', 'xlsx']) })
  .refine(
    ({ from, to }) => from <= to,
    saying({ en: 'The period ends before it begins.', fa: 'پایان بازه پیش از آغاز آن است.' }, 'to'),
  );

export function routes(api: Api, { db, clock }: Services): void {
  api.get(
    '/portfolio/history',
    route('customer', 'Net worth by day, against money put in', {
      response: {
        200: z.object({ items: z.array(z.object({ day: wire.day, valueRial: wire.rial, putInRial: wire.rial })) }),
      },
    }),
    async ({ customer }) => ({
      items: (await readValueHistory(db, customer.id, clock.now())).map(({ day, valueRial, putInRial }) => ({
        day,
        valueRial: String(valueRial),
        putInRial: String(putInRial),
      })),
    }),
  );

  api.get(
    '/statement',
    route('customer', 'A statement, as a printable page or xlsx', { querystring: period }),
    async (request, reply) => {
      const { from, to } = request.query;
      const [user, statement] = await Promise.all([
        getUser(db, request.customer.id),
        readStatement(db, request.customer.id, from, to),
      ]);
      return sendStatement(reply, statement, {
        ...request.query,
        holder: user.full_name ?? user.phone,
        language: languageOf(request),
      });
    },
  );
}

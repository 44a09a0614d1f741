import { sql } from 'kysely';
import { z } from 'zod';
import { accountNames, entryNames, operatorCaller, reportFindings } from '../../ledger/index.ts';
import { wire } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, languageOf, needsRequestId, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { auditBooks } from './audit-books.ts';
import { bankMovementNames, bankMovementRequest, recordBankMovement } from './bank-movements.ts';

const account = column.choice('Account', 'حساب', accountNames);
const amounts = {
  rial: column.rial('Rials (credit +)', 'ریال (بستانکار +)'),
  gold: column.grams('Gold (g)', 'طلا (گرم)'),
  silver: column.grams('Silver (g)', 'نقره (گرم)'),
};

export function booksRoutes(api: Api, services: Services): void {
  const { runner } = services;

  api.get(
    '/operator/books/check',
    route(['finance'], 'Recompute the books', {
      response: { 200: z.object({ ok: z.boolean(), problems: z.array(z.string()) }) },
    }),
    async (request) => reportFindings(await auditBooks(services), languageOf(request)),
  );

  listRoute(api, services, {
    url: '/operator/books/balances',
    roles: ['finance'],
    summary: 'The trial balance. Each column adds up to zero',
    dated: false,
    columns: {
      account: { ...account, choices: { ...accountNames, total: { en: 'Total', fa: 'جمع کل' } } },
      ...amounts,
    },
    // A list runs from its highest id down, so these ids give the order of the chart of accounts, and then the total.
    source: () => sql`select coalesce(array_position(${Object.keys(accountNames).reverse()}::text[], account), 0) as id,
        coalesce(account, 'total') as account, sum(balance) filter (where asset = 'rial') as rial,
        sum(balance) filter (where asset = 'gold') as gold, sum(balance) filter (where asset = 'silver') as silver
      from account_totals group by rollup (account_totals.account)`,
  });

  listRoute(api, services, {
    url: '/operator/books/journal',
    roles: ['finance'],
    summary: "The journal. Filtered by account or customer, it is that account's statement",
    subKey: 'line',
    columns: {
      at: column.time,
      tracking: { ...column.tracking, label: { en: 'Entry number', fa: 'شمارهٔ سند' } },
      kind: column.words('Entry', 'شرح'),
      account,
      fullName: column.customer,
      ...amounts,
      customerId: column.hidden,
    },
    source:
      () => sql`select entry_id as id, line, at, entry_id as tracking, ${JSON.stringify(entryNames)}::jsonb -> kind as kind, account, user_id as "customerId",
      (select full_name from users where id = user_id) as "fullName",
      case asset when 'rial' then amount end as rial, case asset when 'gold' then amount end as gold, case asset when 'silver' then amount end as silver from postings`,
  });

  listRoute(api, services, {
    url: '/operator/books/bank',
    roles: ['finance'],
    summary: "The dealer's own bank movements",
    columns: {
      day: column.day('Date', 'تاریخ'),
      kind: column.choice('Kind', 'نوع', bankMovementNames),
      amountRial: column.amount,
      reference: column.text('Reference', 'شمارهٔ سند'),
    },
    source: () => sql`select *, amount_rial as "amountRial" from bank_movements`,
  });

  api.post(
    '/operator/books/bank',
    route(
      ['finance'],
      'Record a bank movement',
      { body: bankMovementRequest, response: { 200: z.object({ id: wire.id }) } },
      needsRequestId,
    ),
    (request) => runner.run(recordBankMovement, request.body, operatorCaller(request)),
  );
}

import { metals, sum, toGrams, worth } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import { z } from 'zod';
import {
  type Asset,
  customerAccounts,
  dealerAccounts,
  entryNames,
  operatorCaller,
  readTotals,
} from '../../ledger/index.ts';
import { field, wire } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, needsRequestId, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { loadMarket } from '../prices/index.ts';
import { auditBooks } from './audit-books.ts';
import { bankMovementRequest, recordBankMovement } from './bank-movements.ts';
import { closeDay } from './daily-close.ts';

const account = column.choice('Account', 'حساب', { ...customerAccounts, ...dealerAccounts });
const amounts = {
  rial: column.rial('Rials (credit +)', 'ریال (بستانکار +)'),
  gold: column.grams('Gold (g)', 'طلا (گرم)'),
  silver: column.grams('Silver (g)', 'نقره (گرم)'),
};
const spell = (asset: Asset, amount: bigint): string => (asset === 'rial' ? String(amount) : toGrams(amount));

const resultSchema = z.object({
  lines: z.array(z.object({ label: wire.text, rial: wire.rial })),
  totalRial: wire.rial,
});
const closeSchema = z.object({
  lines: z.array(
    z.object({
      label: wire.text,
      asset: z.enum(['rial', ...metals]),
      ledger: z.string(),
      outside: z.string(),
      difference: z.string(),
    }),
  ),
});

export function booksRoutes(api: Api, services: Services): void {
  const { db, runner } = services;

  api.get(
    '/operator/books/check',
    route(['finance'], 'Recompute the books', {
      response: { 200: z.object({ ok: z.boolean(), problems: z.array(z.string()) }) },
    }),
    () => auditBooks(services),
  );

  listRoute(api, services, {
    url: '/operator/books/balances',
    roles: ['finance'],
    summary: 'The trial balance. Each column adds up to zero',
    dated: false,
    columns: { account, ...amounts },
    source:
      () => sql`select account as id, account, sum(balance) filter (where asset = 'rial') as rial, sum(balance) filter (where asset = 'gold') as gold,
      sum(balance) filter (where asset = 'silver') as silver from account_totals group by account`,
  });

  listRoute(api, services, {
    url: '/operator/books/journal',
    roles: ['finance'],
    summary: "The journal. Filtered by account or customer, it is that account's statement",
    subKey: 'line',
    columns: {
      at: column.time,
      tracking: column.tracking,
      kind: column.words('Entry', 'شرح'),
      account,
      ...amounts,
      customerId: column.hidden,
    },
    source:
      () => sql`select entry_id as id, line, at, entry_id as tracking, ${JSON.stringify(entryNames)}::jsonb -> kind as kind, account, user_id as "customerId",
      case asset when 'rial' then amount end as rial, case asset when 'gold' then amount end as gold, case asset when 'silver' then amount end as silver from postings`,
  });

  api.get(
    '/operator/books/result',
    route(['finance'], "The dealer's own result so far, with unsold metal at the sell price", {
      response: { 200: resultSchema },
    }),
    async () => {
      const [total, market] = await Promise.all([readTotals(db), loadMarket(db)]);
      const unsold = sum(metals.map((metal) => worth(total('free_metal', metal), market[metal]?.sell ?? 0n)));
      const spread = {
        label: { en: 'Spread, and price changes on unsold metal', fa: 'فاصلهٔ خرید و فروش و تغییر ارزش فلز آزاد' },
        rial: total('trading', 'rial') + total('metal_cost', 'rial') + unsold,
      };
      const lines = [
        spread,
        ...(['commission', 'store', 'fees', 'expenses', 'adjustments'] as const).map((name) => ({
          label: dealerAccounts[name],
          rial: total(name, 'rial'),
        })),
      ];
      return {
        lines: lines.map(({ label, rial }) => ({ label, rial: String(rial) })),
        totalRial: String(sum(lines.map(({ rial }) => rial))),
      };
    },
  );

  api.get(
    '/operator/books/close',
    route(['finance'], "A day's close, with each difference", {
      querystring: z.object({ day: field.day }),
      response: { 200: closeSchema },
    }),
    async ({ query }) => ({
      lines: (await closeDay(db, query.day)).map(({ label, asset, ledger, outside }) => ({
        label,
        asset,
        ledger: spell(asset, ledger),
        outside: spell(asset, outside),
        difference: spell(asset, ledger - outside),
      })),
    }),
  );

  listRoute(api, services, {
    url: '/operator/books/bank',
    roles: ['finance'],
    summary: "The dealer's own bank movements",
    columns: {
      day: column.day('Date', 'تاریخ'),
      kind: column.choice('Kind', 'نوع', {
        gateway_settlement: { en: 'Gateway settlement', fa: 'تسویهٔ درگاه' },
        capital_in: { en: 'Capital in', fa: 'آوردهٔ سرمایه' },
        capital_out: { en: 'Capital out', fa: 'برداشت سرمایه' },
        expense: { en: 'Expense', fa: 'هزینه' },
        vat_paid: { en: 'VAT paid', fa: 'پرداخت مالیات' },
      }),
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

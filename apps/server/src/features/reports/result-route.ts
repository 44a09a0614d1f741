import { metals, sum, worth } from '@goldsilver/domain/money';
import { z } from 'zod';
import { dealerAccounts, readTotals } from '../../ledger/index.ts';
import { wire } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { Services } from '../feature.ts';
import { loadMarket } from '../prices/index.ts';
import { reportQuery, sendReport } from './send-report.ts';

const resultSchema = z.object({
  lines: z.array(z.object({ label: wire.text, rial: wire.rial })),
  totalRial: wire.rial,
});

async function readResult(db: Db): Promise<z.infer<typeof resultSchema>> {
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
}

export function resultRoute(api: Api, services: Services): void {
  api.get(
    '/operator/books/result',
    route(['finance'], "The dealer's own result so far, with unsold metal at the sell price", {
      querystring: reportQuery,
      response: { 200: resultSchema },
    }),
    async ({ query: { format } }, reply) => {
      const result = await readResult(services.db);
      if (!format) return result;
      const lines = [...result.lines, { label: { en: 'Total', fa: 'جمع کل' }, rial: result.totalRial }];
      return sendReport(
        services,
        reply,
        { format },
        {
          name: 'books-result',
          head: [{ en: 'Item', fa: 'شرح' }, column.amount.label],
          rows: lines.map(({ label, rial }) => [label, rial]),
        },
      );
    },
  );
}

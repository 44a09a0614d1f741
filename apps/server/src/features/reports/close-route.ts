import { metals, toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import type { Asset } from '../../ledger/index.ts';
import { field, wire } from '../../platform/api/fields.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { type ClosePart, closeDay } from './daily-close.ts';
import { reportQuery, sendReport } from './send-report.ts';

const partSchema = z.object({
  label: wire.text,
  ledger: z.string().nullable(),
  outside: z.string().nullable(),
  difference: z.string().nullable(),
  batchId: wire.id.optional(),
});
const closeSchema = z.object({
  lines: z.array(partSchema.extend({ asset: z.enum(['rial', ...metals]), parts: z.array(partSchema) })),
});

const head = [
  { en: 'Item', fa: 'شرح' },
  { en: 'Ledger', fa: 'طبق دفاتر' },
  { en: 'Outside record', fa: 'طبق سند بیرونی' },
  { en: 'Difference', fa: 'مغایرت' },
];

function partView({ ledger, outside, ...part }: ClosePart, asset: Asset): z.infer<typeof partSchema> {
  const spell = (amount: bigint | null): string | null =>
    amount === null ? null : asset === 'rial' ? String(amount) : toGrams(amount);
  return {
    ...part,
    ledger: spell(ledger),
    outside: spell(outside),
    difference: spell(ledger === null || outside === null ? null : ledger - outside),
  };
}

export function closeRoute(api: Api, services: Services): void {
  api.get(
    '/operator/books/close',
    route(['finance'], "A day's close, with each difference and what makes it up", {
      querystring: reportQuery.extend({ day: field.day }),
      response: { 200: closeSchema },
    }),
    async ({ query }, reply) => {
      const lines = (await closeDay(services.db, query.day)).map(({ asset, parts, ...line }) => ({
        ...partView(line, asset),
        asset,
        parts: parts.map((part) => partView(part, asset)),
      }));
      if (!query.format) return { lines };
      return sendReport(
        services,
        reply,
        { ...query, format: query.format },
        {
          name: `books-close-${query.day}`,
          head,
          rows: lines
            .flatMap((line) => [line, ...line.parts])
            .map(({ label, ledger, outside, difference }) => [label, ledger, outside, difference]),
        },
      );
    },
  );
}

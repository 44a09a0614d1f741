import { toGrams } from '@goldsilver/domain/money';
import { codeKey, type Parsed, parseGrams, parseRial, understood, unreadable } from '@goldsilver/domain/typing';
import { sql } from 'kysely';
import { z } from 'zod';
import { operatorCaller } from '../../ledger/index.ts';
import { wire } from '../../platform/api/fields.ts';
import { importRoute } from '../../platform/api/import-route.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, needsRequestId, route } from '../../platform/api/routes.ts';
import { type ImportColumn, sift, siftRepeats, textUpTo } from '../../platform/spreadsheets/import-table.ts';
import type { Services } from '../feature.ts';
import { approvalSchema, propose } from '../operators/index.ts';
import { metalColumn } from '../prices/index.ts';
import { alreadyInVault, loadSerials } from './bars.ts';
import { movementRequest, vaultMovement } from './move-metal.ts';
import { readCover } from './read-cover.ts';
import { finenessOf } from './settings.ts';

function parsePurity(text: string): Parsed<number> {
  const purity = parseRial(text);
  return purity.ok && purity.value >= 100n && purity.value <= 1_000n
    ? understood(Number(purity.value))
    : unreadable(
        'bad_purity',
        'Purity is in whole parts per thousand, such as 750 or 995.',
        'عیار را در هزار و مانند ۷۵۰ یا ۹۹۵ بنویسید.',
      );
}

function parseWeight(text: string): Parsed<string> {
  const weight = parseGrams(text);
  if (!weight.ok) return weight;
  return weight.value > 0n
    ? understood(toGrams(weight.value))
    : unreadable('zero', 'The weight must be above zero.', 'وزن باید بیشتر از صفر باشد.');
}

export const weightColumn: ImportColumn<string> = {
  label: { en: 'Weight', fa: 'وزن' },
  aliases: ['grams', 'وزن (گرم)'],
  parse: parseWeight,
  example: '100',
};
export const purityColumn: ImportColumn<number> = {
  label: { en: 'Purity', fa: 'عیار' },
  aliases: ['fineness'],
  parse: parsePurity,
  example: '995',
};

export const coverSchema = z.array(
  z.object({ metal: wire.metal, heldGrams: wire.grams, owedGrams: wire.grams, freeGrams: wire.grams }),
);

export async function coverView({ db }: Services): Promise<z.infer<typeof coverSchema>> {
  return (await readCover(db)).map(({ metal, held, owed, free }) => ({
    metal,
    heldGrams: toGrams(held),
    owedGrams: toGrams(owed),
    freeGrams: toGrams(free),
  }));
}

export function routes(api: Api, services: Services): void {
  api.get(
    '/vault/fineness',
    route('visitor', 'The fineness of held grams', { response: { 200: z.object({ gold: z.int(), silver: z.int() }) } }),
    () => ({
      gold: finenessOf('gold', services.settings),
      silver: finenessOf('silver', services.settings),
    }),
  );

  api.get(
    '/operator/vault',
    route(['finance', 'fulfilment'], 'Metal held, owed and free', {
      response: { 200: z.object({ items: coverSchema }) },
    }),
    async () => ({ items: await coverView(services) }),
  );

  listRoute(api, services, {
    url: '/operator/vault/movements',
    roles: ['finance', 'fulfilment'],
    summary: 'Metal in and out',
    columns: {
      at: column.time,
      metal: column.metal,
      milligrams: column.grams('Grams at the held fineness', 'وزن به عیار حساب'),
      weight: column.weight,
      purity: column.count('Purity', 'عیار'),
      serial: column.code('Serial number', 'شمارهٔ سریال'),
      receipt: column.text('Receipt', 'رسید'),
      cost: column.rial('Cost (rials)', 'بها (ریال)'),
    },
    source: () => sql`select *, weight_milligrams as weight, cost_rial as cost from vault_movements`,
  });

  api.post(
    '/operator/vault/movements',
    route(
      ['finance', 'fulfilment'],
      'Propose metal in or out',
      { body: movementRequest, response: { 200: approvalSchema } },
      needsRequestId,
    ),
    (request) =>
      propose(services, vaultMovement, { movements: [JSON.parse(request.rawBody)] }, operatorCaller(request)),
  );

  importRoute(api, {
    url: '/operator/vault/import',
    roles: ['finance', 'fulfilment'],
    summary: 'Propose a list of bars coming in',
    columns: {
      metal: metalColumn,
      weightGrams: weightColumn,
      purity: purityColumn,
      serial: {
        label: { en: 'Serial number', fa: 'شمارهٔ سریال' },
        aliases: ['سریال'],
        parse: textUpTo(60),
        example: 'A-1001',
      },
      receipt: { label: { en: 'Receipt', fa: 'رسید' }, parse: textUpTo(100), example: 'R-17' },
      costRial: {
        label: { en: 'Cost', fa: 'بها' },
        aliases: ['Cost (rials)', 'بها (ریال)'],
        parse: parseRial,
        example: '34000000000',
      },
    },
    async check(table) {
      const inVault = await loadSerials(
        services.db,
        table.rows.map(({ serial }) => serial),
      );
      return sift(
        siftRepeats(table, 'serial', ({ serial }) => codeKey(serial)),
        ({ serial }) =>
          inVault.has(codeKey(serial))
            ? { column: 'serial', code: 'wrong_serial', text: alreadyInVault(serial) }
            : undefined,
      );
    },
    store: (rows, request) =>
      propose(
        services,
        vaultMovement,
        { movements: rows.map((row) => ({ ...row, direction: 'in', costRial: String(row.costRial) })) },
        operatorCaller(request),
      ),
  });
}

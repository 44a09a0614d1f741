import { fromGrams } from '@goldsilver/domain/money';
import { codeKey, type Parsed, parseRial, understood } from '@goldsilver/domain/typing';
import type { z } from 'zod';
import { importRoute } from '../../platform/api/import-route.ts';
import type { Api } from '../../platform/api/routes.ts';
import { validate } from '../../platform/api/validate.ts';
import { audited } from '../../platform/audited.ts';
import type { Refusal } from '../../platform/refusal.ts';
import { oneOf, sift, siftRepeats, textUpTo } from '../../platform/spreadsheets/import-table.ts';
import { eachInTurns } from '../../platform/take-turns.ts';
import type { Services } from '../feature.ts';
import { metalColumn } from '../prices/index.ts';
import { purityColumn, weightColumn } from '../vault/index.ts';
import { productRequest, saveProducts } from './save-products.ts';

const AUDITED_ROWS = 1_000;

type CatalogueRow = Omit<Required<z.input<typeof productRequest>>, 'active'> & { active: 'shown' | 'hidden' };

function wholeAs<Value>(convert: (whole: bigint) => Value): (text: string) => Parsed<Value> {
  return (text) => {
    const parsed = parseRial(text);
    return parsed.ok ? understood(convert(parsed.value)) : parsed;
  };
}

export function importCatalogueRoute(api: Api, services: Services): void {
  importRoute<CatalogueRow>(api, {
    url: '/operator/products/import',
    roles: ['fulfilment'],
    summary: 'Import a catalogue',
    columns: {
      sku: { label: { en: 'Code', fa: 'کد کالا' }, parse: textUpTo(40), example: 'GB-100' },
      titleFa: {
        label: { en: 'Persian title', fa: 'عنوان فارسی' },
        parse: textUpTo(100),
        example: 'شمش طلای ۱۰۰ گرمی',
      },
      titleEn: { label: { en: 'English title', fa: 'عنوان انگلیسی' }, parse: textUpTo(100), example: '100 g gold bar' },
      kind: {
        label: { en: 'Kind', fa: 'نوع' },
        parse: oneOf({ goldBar: ['شمش طلا'], silverBar: ['شمش نقره'], jewellery: ['زیورآلات', 'jewelry'] }),
        example: 'goldBar',
      },
      metal: metalColumn,
      weightGrams: weightColumn,
      purity: purityColumn,
      makingFeeRial: {
        label: { en: 'Making fee', fa: 'اجرت ساخت' },
        aliases: ['اجرت'],
        parse: wholeAs(String),
        example: '20000000',
      },
      stock: { label: { en: 'Stock', fa: 'موجودی' }, parse: wholeAs(Number), example: '5' },
      active: {
        label: { en: 'State', fa: 'وضعیت' },
        parse: oneOf({ shown: ['فعال', 'on sale', 'true'], hidden: ['پنهان', 'false'] }),
        blank: 'shown',
        example: 'shown',
      },
    },
    async check(table) {
      const faults = new Map<object, Refusal>();
      await eachInTurns(table.rows, (row) => {
        const result = validate(productRequest, { ...row, active: true });
        if ('error' in result) faults.set(row, result.error);
      });
      return sift(
        siftRepeats(table, 'sku', ({ sku }) => codeKey(sku)),
        (row) => {
          const fault = faults.get(row);
          return fault && { column: String(fault.figures.field), code: 'invalid', text: fault.text };
        },
      );
    },
    store: (rows, { operator }) =>
      audited(services, operator, 'store.importProducts', async (trx, now) => {
        const products = rows.map((row) => ({
          ...row,
          weightGrams: fromGrams(row.weightGrams),
          makingFeeRial: BigInt(row.makingFeeRial),
          active: row.active === 'shown',
        }));
        await saveProducts(trx, products, now);
        return { after: { count: rows.length, rows: rows.slice(0, AUDITED_ROWS) } };
      }),
  });
}

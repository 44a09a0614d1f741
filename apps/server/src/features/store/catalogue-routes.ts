import { fromGrams } from '@goldsilver/domain/money';
import { type Parsed, parseRial, understood } from '@goldsilver/domain/typing';
import { sql } from 'kysely';
import { z } from 'zod';
import { done, idParams } from '../../platform/api/fields.ts';
import { importRoute } from '../../platform/api/import-route.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { fileField, readForm } from '../../platform/api/uploads.ts';
import { validate } from '../../platform/api/validate.ts';
import { audited } from '../../platform/audited.ts';
import { MAX_PHOTO_MEGABYTES, reencodePicture } from '../../platform/files/pictures.ts';
import { notFound, type Refusal } from '../../platform/refusal.ts';
import { oneOf, sift, siftRepeats, textUpTo } from '../../platform/spreadsheets/import-table.ts';
import { eachInTurns } from '../../platform/take-turns.ts';
import type { Services } from '../feature.ts';
import { metalColumn } from '../prices/index.ts';
import { purityColumn, weightColumn } from '../vault/index.ts';
import { productRequest, savePicture, saveProduct, saveProducts } from './save-products.ts';

const PICTURE_PIXELS = 900;
const AUDITED_ROWS = 1_000;
const pictureForm = z.object({ file: fileField });

type CatalogueRow = Omit<Required<z.input<typeof productRequest>>, 'active'> & { active: 'shown' | 'hidden' };

function wholeAs<Value>(convert: (whole: bigint) => Value): (text: string) => Parsed<Value> {
  return (text) => {
    const parsed = parseRial(text);
    return parsed.ok ? understood(convert(parsed.value)) : parsed;
  };
}

export function catalogueRoutes(api: Api, services: Services): void {
  listRoute(api, services, {
    url: '/operator/products',
    roles: ['fulfilment'],
    summary: 'The catalogue',
    columns: {
      sku: column.code('Code', 'کد کالا'),
      titleFa: column.text('Persian title', 'عنوان فارسی'),
      titleEn: column.text('English title', 'عنوان انگلیسی'),
      kind: column.choice('Kind', 'نوع', {
        goldBar: { en: 'Gold bar', fa: 'شمش طلا' },
        silverBar: { en: 'Silver bar', fa: 'شمش نقره' },
        jewellery: { en: 'Jewellery', fa: 'زیورآلات' },
      }),
      metal: column.metal,
      weightGrams: column.weight,
      purity: column.count('Purity', 'عیار'),
      makingFeeRial: column.rial('Making fee', 'اجرت ساخت'),
      stock: column.count('Stock', 'موجودی'),
      active: column.state({ true: { en: 'On sale', fa: 'فعال' }, false: { en: 'Hidden', fa: 'پنهان' } }),
    },
    source: () =>
      sql`select id, sku, title->>'fa' as "titleFa", title->>'en' as "titleEn", kind, metal, weight_milligrams as "weightGrams", purity, making_fee_rial as "makingFeeRial", stock, active from products`,
  });

  api.post(
    '/operator/products',
    route(['fulfilment'], 'Add a product, or change the one with its code', { body: productRequest, response: done }),
    ({ body, operator }) =>
      audited(services, operator, 'store.saveProduct', async (trx, now) => ({
        before: await trx.selectFrom('products').selectAll().where('sku', '=', body.sku).executeTakeFirst(),
        subjectId: await saveProduct(trx, body, now),
        after: body,
      })),
  );

  api.post(
    '/operator/products/:id/picture',
    route(['fulfilment'], "Set a product's picture", { params: idParams, response: done }, { form: pictureForm }),
    async (request) => {
      const { id } = await services.db
        .selectFrom('products')
        .select('id')
        .where('id', '=', request.params.id)
        .executeTakeFirstOrThrow(notFound);
      const jpeg = await reencodePicture(
        (await readForm(request, pictureForm, MAX_PHOTO_MEGABYTES)).file,
        'file',
        PICTURE_PIXELS,
      );
      return audited(services, request.operator, 'store.setPicture', async (trx) => ({
        subjectId: id,
        after: await savePicture(services, trx, id, jpeg),
      }));
    },
  );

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
        siftRepeats(table, 'sku', ({ sku }) => sku),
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

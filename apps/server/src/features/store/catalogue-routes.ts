import { sql } from 'kysely';
import { z } from 'zod';
import { done, idParams } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { fileField, readForm, withUploads } from '../../platform/api/uploads.ts';
import { audited } from '../../platform/audited.ts';
import { MAX_PHOTO_MEGABYTES, reencodePicture } from '../../platform/files/pictures.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { importCatalogueRoute } from './import-catalogue.ts';
import { findProduct, productRequest, savePicture, saveProduct } from './save-products.ts';

const PICTURE_PIXELS = 900;
const pictureForm = z.object({ file: fileField });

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
        before: await findProduct(trx, body.sku),
        subjectId: await saveProduct(trx, body, now),
        after: body,
      })),
  );

  withUploads(api, (uploads) =>
    uploads.post(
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
    ),
  );

  importCatalogueRoute(api, services);
}

import type { Language } from '@goldsilver/domain/format';
import { toGrams } from '@goldsilver/domain/money';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { idParams, wire } from '../../platform/api/fields.ts';
import { mapPage, pageOf, pageQuery, readPage } from '../../platform/api/page.ts';
import { type Api, languageOf, route } from '../../platform/api/routes.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { loadMarket, type Market } from '../prices/index.ts';
import { priceProduct } from './read-store.ts';
import { type Product, productKinds } from './tables.ts';

const productSchema = z
  .object({
    id: wire.id,
    title: z.string(),
    kind: z.enum(productKinds),
    metal: wire.metal,
    weightGrams: wire.grams,
    purity: z.int(),
    makingFeeRial: wire.rial,
    vatRial: wire.rial.nullable(),
    priceRial: wire.rial.nullable().meta({ description: 'The making fee and its VAT included' }),
    priceGrams: wire.grams.nullable().meta({ description: 'The same, paid from held metal' }),
    stock: z.int(),
    pictureUrl: z.string().nullable(),
  })
  .meta({ id: 'Product' });

export function productRoutes(api: Api, { db, settings, files }: Services): void {
  const onSale = (): SelectQueryBuilder<Tables, 'products', Product> =>
    db.selectFrom('products').selectAll().where('active', '=', true);

  function view(product: Product, market: Market, language: Language): z.infer<typeof productSchema> {
    const quote = market[product.metal];
    const price = quote && priceProduct(product, quote, settings);
    return {
      ...product,
      title: product.title[language],
      weightGrams: toGrams(product.weight_milligrams),
      makingFeeRial: String(product.making_fee_rial),
      vatRial: price ? String(price.vatRial) : null,
      priceRial: price ? String(price.totalRial) : null,
      priceGrams: price ? toGrams(price.milligrams) : null,
      pictureUrl: product.picture_id && `/products/pictures/${product.picture_id}`,
    };
  }

  api.get(
    '/products',
    route('visitor', 'What is on sale, at the current price', {
      querystring: pageQuery.extend({ kind: z.enum(productKinds).optional() }),
      response: { 200: pageOf(productSchema) },
    }),
    async (request) => {
      const { kind } = request.query;
      const [page, market] = await Promise.all([
        readPage(kind ? onSale().where('kind', '=', kind) : onSale(), request.query),
        loadMarket(db),
      ]);
      return mapPage(page, (product) => view(product, market, languageOf(request)));
    },
  );

  api.get(
    '/products/:id',
    route('visitor', 'A product', { params: idParams, response: { 200: productSchema } }),
    async (request) =>
      view(
        await onSale().where('id', '=', request.params.id).executeTakeFirstOrThrow(notFound),
        await loadMarket(db),
        languageOf(request),
      ),
  );

  api.get(
    '/products/pictures/:id',
    route('visitor', "A product's picture", { params: idParams }),
    async ({ params }, reply) => {
      await db
        .selectFrom('products')
        .select('id')
        .where('picture_id', '=', params.id)
        .executeTakeFirstOrThrow(notFound);
      const jpeg = await files.get(`products/${params.id}`);
      return reply.type('image/jpeg').header('cache-control', 'public, max-age=31536000, immutable').send(jpeg);
    },
  );
}

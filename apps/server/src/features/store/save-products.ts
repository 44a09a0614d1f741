import { z } from 'zod';
import { field, saying } from '../../platform/api/fields.ts';
import type { Db } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import type { Services } from '../feature.ts';
import { productKinds } from './tables.ts';

export const productRequest = z
  .object({
    sku: field.text(40),
    titleFa: field.text(100),
    titleEn: field.text(100),
    kind: z.enum(productKinds),
    metal: field.metal,
    weightGrams: field.grams,
    purity: z.int().min(1).max(1_000),
    makingFeeRial: field.rialOrZero,
    stock: z
      .int()
      .min(0)
      .max(1_000_000)
      .optional()
      .meta({ description: 'Left out, the stock stays as it is, so an edit cannot undo a sale' }),
    active: z.boolean().default(true),
  })
  .refine(
    ({ kind, metal }) => kind === 'jewellery' || kind === `${metal}Bar`,
    saying({ en: "A bar's kind and metal must agree.", fa: 'نوع شمش با فلز آن نمی‌خواند.' }, 'metal'),
  );

/** Adds a product, or changes the one with its code. */
export async function saveProduct(db: Db, product: z.output<typeof productRequest>, now: Date): Promise<string> {
  const { sku, kind, metal, purity, stock, active } = product;
  const values = {
    sku,
    kind,
    metal,
    purity,
    stock,
    active,
    title: { fa: product.titleFa, en: product.titleEn },
    weight_milligrams: product.weightGrams,
    making_fee_rial: product.makingFeeRial,
  };
  const { id } = await db
    .insertInto('products')
    .values({ ...values, id: newId(now), stock: stock ?? 0 })
    .onConflict((conflict) => conflict.column('sku').doUpdateSet(values))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Each picture has its own address, so that phones can keep it for good. */
export async function savePicture(
  { files, clock }: Services,
  db: Db,
  productId: string,
  jpeg: Buffer,
): Promise<string> {
  const picture_id = newId(clock.now());
  await files.put(`products/${picture_id}`, jpeg);
  await db.updateTable('products').set({ picture_id }).where('id', '=', productId).execute();
  return picture_id;
}

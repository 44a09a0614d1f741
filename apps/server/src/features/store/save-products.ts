import { codeKey } from '@goldsilver/domain/typing';
import { sql } from 'kysely';
import { z } from 'zod';
import { field, saying } from '../../platform/api/fields.ts';
import type { Db } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import type { Services } from '../feature.ts';
import { type Product, productKinds } from './tables.ts';

const ROWS_A_STATEMENT = 10_000;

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

type NewProduct = z.output<typeof productRequest>;

/** Each code as the catalogue spells it, or as it was typed if it is new. */
async function asInCatalogue(db: Db, typed: string[]): Promise<string[]> {
  const { rows } = await sql<Pick<Product, 'sku' | 'sku_key'>>`
    select sku, sku_key from products where sku_key = any(${typed.map(codeKey)}::text[])`.execute(db);
  const [exact, byKey] = [new Set(rows.map(({ sku }) => sku)), new Map(rows.map(({ sku, sku_key }) => [sku_key, sku]))];
  return typed.map((code) => (exact.has(code) ? code : (byKey.get(codeKey(code)) ?? code)));
}

export async function findProduct(db: Db, code: string): Promise<Product | undefined> {
  return db
    .selectFrom('products')
    .selectAll()
    .where('sku', 'in', await asInCatalogue(db, [code]))
    .executeTakeFirst();
}

async function upsert(db: Db, products: NewProduct[], now: Date): Promise<string[]> {
  const all = (key: keyof NewProduct): unknown[] => products.map((product) => product[key]);
  const skus = await asInCatalogue(
    db,
    products.map(({ sku }) => sku),
  );
  const keepsStock = products.every(({ stock }) => stock === undefined);
  const { rows } = await sql<{ id: string }>`
    insert into products (id, sku, sku_key, title, kind, metal, weight_milligrams, purity, making_fee_rial, stock, active)
    select id, sku, sku_key, jsonb_build_object('fa', fa, 'en', en), kind, metal, weight, purity, fee, coalesce(stock, 0), active
    from unnest(${products.map(() => newId(now))}::uuid[], ${skus}::text[], ${skus.map(codeKey)}::text[],
      ${all('titleFa')}::text[], ${all('titleEn')}::text[],
      ${all('kind')}::text[], ${all('metal')}::text[], ${all('weightGrams')}::int8[], ${all('purity')}::int[],
      ${all('makingFeeRial')}::int8[], ${all('stock')}::int[], ${all('active')}::boolean[]
    ) given (id, sku, sku_key, fa, en, kind, metal, weight, purity, fee, stock, active)
    on conflict (sku) do update set title = excluded.title, kind = excluded.kind, metal = excluded.metal,
      weight_milligrams = excluded.weight_milligrams, purity = excluded.purity, making_fee_rial = excluded.making_fee_rial,
      stock = ${sql.ref(keepsStock ? 'products.stock' : 'excluded.stock')}, active = excluded.active
    returning id`.execute(db);
  return rows.map(({ id }) => id);
}

/** Adds a product, or changes the one with its code. */
export async function saveProduct(db: Db, product: NewProduct, now: Date): Promise<string> {
  const [id = ''] = await upsert(db, [product], now);
  return id;
}

/** The same for a catalogue, in which no code comes twice. */
export async function saveProducts(db: Db, products: Required<NewProduct>[], now: Date): Promise<void> {
  for (let start = 0; start < products.length; start += ROWS_A_STATEMENT)
    await upsert(db, products.slice(start, start + ROWS_A_STATEMENT), now);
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

import { formatDigits, formatGrams, formatRial } from '@goldsilver/domain/format';
import { costRemoved, sum, toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import { type Changes, type Decision, defineCommand, type Line, line } from '../../ledger/index.ts';
import { field, reached, saying } from '../../platform/api/fields.ts';
import type { Db } from '../../platform/database/tables.ts';
import { notFound, Refusal, refuse } from '../../platform/refusal.ts';
import { addressRequest, loadAddressSaver } from '../addresses/index.ts';
import { loadMarket, loadServiceHalt, type Market, tradablePrice } from '../prices/index.ts';
import { type StoreOrderView, storeOrderView } from './order-view.ts';
import { itemTotal, priceProduct } from './read-store.ts';
import type { Product, StoreItem, StoreOrder } from './tables.ts';

export const checkoutRequest = z.object({
  items: z
    .array(z.object({ productId: field.id, qty: z.int().min(1).max(1_000) }))
    .min(1)
    .max(50)
    .refine(
      (items) => new Set(items.map(({ productId }) => productId)).size === items.length,
      saying({ en: 'List each product once.', fa: 'هر کالا باید فقط یک بار در سفارش بیاید.' }),
    ),
  payWith: z.enum(['wallet', 'metal']),
  address: addressRequest,
  maxTotalRial: field.rial.optional(),
  maxGrams: field.grams.optional(),
});
type Checkout = z.output<typeof checkoutRequest>;
type Loaded = [Product[], Market, Refusal | undefined, (changes: Changes) => void];

/** Locked in one order, so that the last bar sells once and two carts cannot deadlock. */
export function lockProducts(db: Db, ids: string[]): Promise<Product[]> {
  return db
    .selectFrom('products')
    .selectAll()
    .where((where) => where('id', '=', where.fn.any(where.val(ids))))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** The entry that pays for an item, or with `direction` -1 the one that gives back exactly the same. */
export function paymentLines(userId: string, item: StoreItem, direction: 1n | -1n): Line[] {
  const { metal, paid_milligrams, paid_cost_rial, vat_rial } = item;
  const vat = line.dealer('vat', 'rial', direction * vat_rial);
  if (paid_milligrams > 0n) {
    return [
      line.holding(userId, metal, -direction * paid_milligrams, { costRial: paid_cost_rial }),
      line.dealer('undelivered', metal, direction * paid_milligrams),
      vat,
      line.dealer('store', 'rial', -direction * vat_rial),
    ];
  }
  return [
    line.wallet(userId, -direction * itemTotal(item)),
    line.dealer('store', 'rial', direction * item.metal_rial),
    line.dealer('fees', 'rial', direction * item.making_fee_rial),
    vat,
  ];
}

function priceItem(
  { productId, qty }: Checkout['items'][number],
  order_id: string,
  inMetal: boolean,
  decision: Decision<Loaded>,
): StoreItem | Refusal {
  const [products, market] = decision.loaded;
  const product = products.find(({ id, active }) => id === productId && active);
  if (!product) return notFound();
  const { title, metal, stock } = product;
  if (qty > stock)
    return refuse(
      422,
      'out_of_stock',
      { en: `${title.en}: ${stock} in stock.`, fa: `موجودی «${title.fa}» ${formatDigits(stock, 'fa')} عدد است.` },
      { productId, stock },
    );
  const buy = tradablePrice(market, metal, 'buy', decision);
  if (buy instanceof Refusal) return buy;

  const [unit, count] = [
    priceProduct(product, { buy, sell: market[metal]?.sell ?? buy }, decision.settings),
    BigInt(qty),
  ];
  decision.changes.update('products', { id: productId }, { stock: stock - qty });
  return {
    order_id,
    product_id: productId,
    title,
    metal,
    qty,
    metal_rial: unit.metalRial * count,
    making_fee_rial: unit.makingFeeRial * count,
    vat_rial: unit.vatRial * count,
    paid_milligrams: inMetal ? unit.milligrams * count : 0n,
    paid_cost_rial: 0n,
  };
}

/** Payment, stock and address commit together. */
export const checkOut = defineCommand<Checkout, Loaded, StoreOrderView>({
  name: 'store.checkOut',
  guard: 'send',
  load: (db, [{ input, userId }]) =>
    Promise.all([
      lockProducts(
        db,
        input.items.map(({ productId }) => productId),
      ),
      loadMarket(db),
      loadServiceHalt(db, 'store'),
      loadAddressSaver(db, userId, input.address),
    ]),
  decide(request, decision) {
    const {
      userId,
      loaded: [, , halted, saveAddress],
      changes,
      now,
    } = decision;
    const [id, inMetal] = [changes.newId(), request.payWith === 'metal'];
    const priced = request.items.map((item) => priceItem(item, id, inMetal, decision));
    const refusal = halted ?? priced.find((item) => item instanceof Refusal);
    if (refusal) return refusal;
    const items = priced as StoreItem[];
    const [total, grams] = [sum(items.map(itemTotal)), sum(items.map(({ paid_milligrams }) => paid_milligrams))];
    const cost = inMetal
      ? { en: formatGrams(grams, 'en'), fa: formatGrams(grams, 'fa') }
      : { en: formatRial(total, 'en'), fa: formatRial(total, 'fa') };
    if (total > (request.maxTotalRial ?? total) || grams > (request.maxGrams ?? grams)) {
      return refuse(
        422,
        'price_moved',
        {
          en: `The total moved to ${cost.en}, so nothing was bought.`,
          fa: `مبلغ سفارش به ${cost.fa} تغییر کرد و خریدی انجام نشد.`,
        },
        { totalRial: String(total), grams: toGrams(grams) },
      );
    }
    const shortOfRials = inMetal ? undefined : changes.shortOf(userId, 'rial', total);
    if (shortOfRials) return shortOfRials;

    for (const item of items) {
      const short = changes.shortOf(userId, item.metal, item.paid_milligrams);
      if (short) return short;
      if (inMetal) item.paid_cost_rial = costRemoved(changes.balances(userId)[item.metal], item.paid_milligrams);
      changes.post('store', paymentLines(userId, item, 1n));
      changes.insert('store_items', item);
    }
    const order: StoreOrder = {
      id,
      user_id: userId,
      state: 'paid',
      pay_with: request.payWith,
      total_rial: total,
      address: request.address,
      shipment_code: null,
      timeline: reached({}, 'paid', now),
      created_at: now,
    };
    const [first] = items;
    const paidMetal = inMetal &&
      items.every(({ metal }) => metal === first?.metal) && { metal: first?.metal, milligrams: grams };
    changes.insert('store_orders', order);
    changes.record({ id, user_id: userId, type: 'storePurchase', status: 'settled', amount_rial: total, ...paidMetal });
    changes.notify({
      userId,
      kind: 'store',
      title: { en: 'Store order placed', fa: 'سفارش فروشگاه ثبت شد' },
      body: { en: `You paid ${cost.en}.`, fa: `${cost.fa} پرداخت شد.` },
      link: `/store-orders/${id}`,
      sms: true,
    });
    saveAddress(changes);
    return storeOrderView({ ...order, items }, decision);
  },
});

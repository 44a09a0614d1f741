import {
  formatDateTime,
  formatDigits,
  formatGrams,
  formatRial,
  type Language,
  metalName,
} from '@goldsilver/domain/format';
import { trackingNumber } from '@goldsilver/domain/tracking';
import type { FastifyReply } from 'fastify';
import { factsTable, rowsTable, sendPage } from '../../platform/api/html-page.ts';
import { markup } from '../../platform/markup.ts';
import { addressLine } from '../addresses/index.ts';
import { type FullOrder, itemTotal } from './read-store.ts';

const words = {
  en: {
    invoice: 'Invoice',
    slip: 'Packing slip',
    cancelled: 'cancelled',
    seller: 'Seller',
    number: 'Tracking number',
    date: 'Date',
    to: 'Deliver to',
    total: 'Total',
    paid: 'Paid in metal',
    columns: ['Item', 'Quantity', 'Metal', 'Making fee', 'VAT', 'Total'],
  },
  fa: {
    invoice: 'فاکتور فروش',
    slip: 'برگهٔ بسته‌بندی',
    cancelled: 'لغوشده',
    seller: 'فروشنده',
    number: 'شمارهٔ پیگیری',
    date: 'تاریخ',
    to: 'نشانی تحویل',
    total: 'جمع کل',
    paid: 'پرداخت با فلز',
    columns: ['کالا', 'تعداد', 'بهای فلز', 'اجرت ساخت', 'مالیات', 'جمع'],
  },
};

/** The invoice lists metal, making fee and VAT apart, as the VAT law asks. The slip travels with the parcel, so it shows no price. */
export function sendOrderPaper(
  reply: FastifyReply,
  paper: 'invoice' | 'slip',
  order: FullOrder,
  seller: string,
  language: Language,
): FastifyReply {
  const say = words[language];
  const shown = paper === 'invoice' ? say.columns.length : 2;
  const head = factsTable([
    [say.seller, seller],
    [say.number, trackingNumber(order.id)],
    [say.date, formatDateTime(order.created_at, language)],
    [say.to, addressLine(order.address)],
  ]);
  const rows = order.items.map((item) =>
    [
      item.title[language],
      formatDigits(item.qty, language),
      ...[item.metal_rial, item.making_fee_rial, item.vat_rial, itemTotal(item)].map((rial) =>
        formatRial(rial, language),
      ),
    ].slice(0, shown),
  );
  const inMetal = order.items
    .filter(({ paid_milligrams }) => paid_milligrams > 0n)
    .map(({ metal, paid_milligrams }): [string, string] => [
      say.paid,
      `${formatGrams(paid_milligrams, language)} ${metalName(metal, language)}`,
    ]);
  const foot = paper === 'invoice' ? factsTable([[say.total, formatRial(order.total_rial, language)], ...inMetal]) : '';
  return sendPage(reply, {
    language,
    title: order.state === 'cancelled' ? `${say[paper]} (${say.cancelled})` : say[paper],
    body: markup`${head}${rowsTable(say.columns.slice(0, shown), rows)}${foot}`,
  });
}

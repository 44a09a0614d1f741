import { formatGrams, formatRial, metalName } from '@goldsilver/domain/format';
import type { Notice } from '../../platform/outbox.ts';
import type { Order, Trade } from './tables.ts';

export function fillNotice({ id, user_id, metal, side, status }: Order, { milligrams, price }: Trade): Notice {
  return {
    userId: user_id,
    kind: 'trading',
    title:
      status === 'filled'
        ? { en: 'Your order was filled', fa: 'سفارش شما انجام شد' }
        : { en: 'Part of your order was filled', fa: 'بخشی از سفارش شما انجام شد' },
    body: {
      en: `You ${side === 'buy' ? 'bought' : 'sold'} ${formatGrams(milligrams, 'en')} of ${metal} at ${formatRial(price, 'en')} a gram.`,
      fa: `${formatGrams(milligrams, 'fa')} ${metalName(metal, 'fa')} به قیمت هر گرم ${formatRial(price, 'fa')} ${side === 'buy' ? 'خریدید' : 'فروختید'}.`,
    },
    link: `/orders/${id}`,
  };
}

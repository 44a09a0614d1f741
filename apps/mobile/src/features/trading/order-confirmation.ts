import { hasCode } from '@goldsilver/client';
import { toGrams, worstPrice } from '@goldsilver/domain/money';
import { t } from '@lingui/core/macro';
import { api } from '~/api/client';
import type { Confirmation } from '~/features/confirm/confirmation';
import type { Format } from '~/ui';
import { type Draft, sizeOrder } from './use-order-form';

function sentenceFor({ metal, terms, type, milligrams, figures }: Draft, format: Format): string {
  const [grams, name, price, total] = [
    format.grams(milligrams),
    format.metal(metal),
    format.money(terms.price),
    format.money(figures.totalRial),
  ];
  if (type === 'stop')
    return t`If the price falls to ${price}, we sell ${grams} of ${name} for you at the price of that moment.`;
  if (type === 'limit') {
    return terms.side === 'buy'
      ? t`You will buy ${grams} of ${name} at ${price} a gram or less, and ${total} is set aside until then.`
      : t`You will sell ${grams} of ${name} at ${price} a gram or more, and receive at least ${total}.`;
  }
  return terms.side === 'buy'
    ? t`You buy ${grams} of ${name} for ${total}, commission included.`
    : t`You sell ${grams} of ${name} and receive ${total}, after commission.`;
}

/** A market order carries the worst price that the customer has agreed to. Past it, they are asked again at the new one. */
export function orderConfirmation(draft: Draft, format: Format, onDone: () => void): Confirmation {
  const { metal, terms, type, amountRial } = draft;
  const size = amountRial ? { amountRial: String(amountRial) } : { grams: toGrams(draft.milligrams) };
  const bound = {
    market: { worstPrice: Number(worstPrice(terms.side, terms.price, draft.slippagePpm)) },
    limit: { limitPrice: Number(terms.price) },
    stop: { stopPrice: Number(terms.price) },
  }[type];
  return {
    title: terms.side === 'buy' ? t`Confirm your purchase` : t`Confirm your sale`,
    sentence: sentenceFor(draft, format),
    amountRial: draft.figures.totalRial,
    receiptPath: '/orders',
    onDone,
    send: (proof) => api.post('/orders', { ...proof, body: { metal, side: terms.side, type, ...size, ...bound } }),
    onRefused(error) {
      if (!hasCode(error, 'price_moved')) return undefined;
      const moved = sizeOrder({ ...draft, terms: { ...terms, price: BigInt(error.figures.price as number) } });
      return { ...orderConfirmation(moved, format, onDone), warning: error.message };
    },
  };
}

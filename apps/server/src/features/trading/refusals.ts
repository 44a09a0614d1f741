import { formatDigits, formatRial } from '@goldsilver/domain/format';
import type { PricePerGram } from '@goldsilver/domain/money';
import { type Refusal, refuse } from '../../platform/refusal.ts';

export function priceMoved(price: PricePerGram): Refusal {
  const en = `The price moved to ${formatRial(price, 'en')} a gram, so nothing was traded.`;
  const fa = `قیمت هر گرم به ${formatRial(price, 'fa')} تغییر کرد و معامله‌ای انجام نشد.`;
  return refuse(422, 'price_moved', { en, fa }, { price: Number(price) });
}

export function orderNotOpen(): Refusal {
  return refuse(422, 'order_not_open', {
    en: 'This order was already filled or cancelled.',
    fa: 'این سفارش پیش‌تر انجام یا لغو شده است.',
  });
}

export function tooManyOpenOrders(maximum: number): Refusal {
  const en = `You can have ${maximum} open orders. Cancel one to place another.`;
  const fa = `حداکثر ${formatDigits(String(maximum), 'fa')} سفارش باز می‌توانید داشته باشید. برای ثبت سفارش تازه، یکی را لغو کنید.`;
  return refuse(422, 'too_many_open_orders', { en, fa }, { maximum });
}

export function stopAboveMarket(sell: PricePerGram): Refusal {
  const text = {
    en: `A stop price must be under the sell price, which is ${formatRial(sell, 'en')}.`,
    fa: `حد ضرر باید کمتر از قیمت فروش، یعنی ${formatRial(sell, 'fa')} باشد.`,
  };
  return refuse(422, 'stop_above_market', text, { price: Number(sell) });
}

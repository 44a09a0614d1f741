import { sides } from '@goldsilver/domain/money';
import { z } from 'zod';
import { field, saying } from '../../platform/api/fields.ts';
import { orderTypes } from './tables.ts';

export const orderRequest = z
  .object({
    metal: field.metal,
    side: z.enum(sides),
    type: z.enum(orderTypes),
    grams: field.gramsOrZero.optional(),
    amountRial: field.rialOrZero
      .optional()
      .meta({ description: 'The most to pay on a buy, or the least to receive on a sell' }),
    limitPrice: field.price.optional(),
    stopPrice: field.price.optional(),
    worstPrice: field.price.optional().meta({ description: 'A market order is refused rather than filled past this' }),
  })
  .refine(
    ({ grams, amountRial }) => (grams === undefined) !== (amountRial === undefined),
    saying(
      { en: 'Give the amount in grams or in rials, one of the two.', fa: 'مقدار را یا به گرم یا به ریال وارد کنید.' },
      'grams',
    ),
  )
  .refine(
    ({ type, limitPrice }) => (type === 'limit') === (limitPrice !== undefined),
    saying(
      {
        en: 'A limit order needs a limit price, and a market order takes none.',
        fa: 'قیمت دلخواه فقط برای سفارش با قیمت دلخواه لازم است.',
      },
      'limitPrice',
    ),
  )
  .refine(
    ({ type, side, stopPrice }) =>
      type === 'stop' ? side === 'sell' && stopPrice !== undefined : stopPrice === undefined,
    saying(
      {
        en: 'A stop price belongs to a stop-loss, which is a sell.',
        fa: 'قیمت حد ضرر فقط برای سفارش فروش با حد ضرر است.',
      },
      'stopPrice',
    ),
  );

export type OrderRequest = z.output<typeof orderRequest>;

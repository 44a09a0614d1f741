import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { field, wire } from '../../platform/api/fields.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { sameText } from '../../platform/keyring.ts';
import { forbidden, unauthenticated } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { ranges, readCandles } from './candles.ts';
import { operatorRoutes, priceAnswer, priceRecord } from './operator-routes.ts';
import { sourceOf } from './poll-feeds.ts';
import { boardSchema, priceBoardOf } from './price-board.ts';
import { offerPrice } from './publish-price.ts';

const candlesSchema = z.object({
  items: z.array(z.object({ t: wire.instant, open: wire.price, high: wire.price, low: wire.price, close: wire.price })),
});

export function routes(api: Api, services: Services): void {
  const { db, clock, settings, providers } = services;

  // Polls that arrive together are answered together, which costs less than going back and forth for each.
  let nextBoard: Promise<string> | undefined;
  async function boardAfterThisTurn(): Promise<string> {
    await setImmediate();
    nextBoard = undefined;
    return (await priceBoardOf(services))();
  }

  api.get(
    '/prices',
    route('visitor', 'The current price of each metal', { response: { 200: boardSchema } }),
    (_request, reply) => {
      reply.type('application/json; charset=utf-8');
      nextBoard ??= boardAfterThisTurn();
      return nextBoard as never;
    },
  );

  api.get(
    '/prices/:metal/candles',
    route('visitor', 'Candles of the sell price, oldest first', {
      params: z.object({ metal: field.metal }),
      querystring: z.object({ range: z.enum(['1D', '1W', '1M', '1Y']).default('1D') }),
      response: { 200: candlesSchema },
    }),
    async ({ params, query }) => {
      const candles = await readCandles(db, params.metal, ranges[query.range], clock.now());
      return {
        items: candles.map(({ t, open, high, low, close }) => ({
          t: t.toISOString(),
          open: Number(open),
          high: Number(high),
          low: Number(low),
          close: Number(close),
        })),
      };
    },
  );

  api.post(
    '/feed/prices',
    {
      ...route('visitor', "Push a price from the dealer's own feed, with its key as the bearer token", {
        body: priceRecord.required({ at: true }),
        response: priceAnswer,
      }),
      async onRequest({ headers }) {
        if (!providers.pricePushKey || !sameText(headers.authorization ?? '', `Bearer ${providers.pricePushKey}`))
          throw unauthenticated();
      },
    },
    async ({ body }) => {
      if (settings.get(sourceOf[body.metal]) !== 'push')
        throw forbidden({
          en: `The source of ${body.metal} is not set to push.`,
          fa: 'منبع قیمت این فلز روی «سامانهٔ داخلی» تنظیم نشده است.',
        });
      return { state: await offerPrice(services, body) };
    },
  );

  operatorRoutes(api, services);
}

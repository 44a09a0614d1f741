import { metalName } from '@goldsilver/domain/format';
import { metals } from '@goldsilver/domain/money';
import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { isStale, loadMarket } from './market.ts';
import { pollFeeds } from './poll-feeds.ts';
import { routes } from './routes.ts';
import * as settings from './settings.ts';
import { migrations } from './tables.ts';

export { DAILY, readCandles, rollUp, storeCandles } from './candles.ts';
export { type CountClosedTrade, loadClosedMarketCaps } from './closed-market.ts';
export { checkHistory, type HistoryRow, historyColumns, metalColumn, storeHistory } from './import-history.ts';
export { loadMarket, loadServiceHalt, type Market, tradablePrice } from './market.ts';
export { sourceOf } from './poll-feeds.ts';
export { readPriceBoard } from './price-board.ts';
export { offerPrice } from './publish-price.ts';

export const prices: Feature = {
  name: 'prices',
  migrations,
  routes,
  jobs: [pollFeeds],
  settings: Object.values(settings),
  queues: [
    {
      name: 'prices',
      label: { en: 'Held prices', fa: 'قیمت‌های در انتظار بررسی' },
      roles: ['finance'],
      measure: ({ db }) =>
        measureQueue(db, db.selectFrom('held_prices').select('at as since').where('state', '=', 'held')),
    },
  ],
  async alerts(services) {
    const market = await loadMarket(services.db);
    const moment = { now: services.clock.now(), settings: services.settings };
    return metals
      .filter((metal) => !market[metal] || isStale(market[metal], moment))
      .map((metal) => ({
        name: 'stale_price',
        page: 'prices',
        text: {
          en: `The ${metal} price is stale, so it is not trading.`,
          fa: `قیمت ${metalName(metal, 'fa')} به‌روز نیست و معامله نمی‌شود.`,
        },
      }));
  },
};

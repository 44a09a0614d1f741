import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { formatDigits, formatTime, languages, moneyFigure, type Text, unitNames } from '@goldsilver/domain/format';
import { sides } from '@goldsilver/domain/money';
import { z } from 'zod';
import type { Services } from '../features/feature.ts';
import { readPriceBoard } from '../features/prices/index.ts';
import { finenessOf } from '../features/vault/index.ts';
import type { Api } from '../platform/api/routes.ts';
import { markup } from '../platform/markup.ts';
import { notFound } from '../platform/refusal.ts';

/** In the app's `index.html`, which also holds the styles for this markup. */
const PLACE = '<!--prices-->';
const HEADERS = { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' };

const reader = z.object({ language: z.enum(languages).default('fa'), unit: z.enum(['rial', 'toman']).default('rial') });

const words = {
  gold: { en: '18k gold', fa: 'طلای ۱۸ عیار' },
  silver: { en: 'Silver', fa: 'نقره' },
  buy: { en: 'Buy, per gram', fa: 'خرید هر گرم' },
  sell: { en: 'Sell, per gram', fa: 'فروش هر گرم' },
  at: { en: 'Price at', fa: 'قیمت ساعت' },
} satisfies Record<string, Text>;

/** A stale price is left out, and each of the others says in how many seconds the page must hide it. */
async function drawPrices(services: Services, { language, unit }: z.infer<typeof reader>): Promise<string> {
  const board = await readPriceBoard(services);
  const sections = board.items
    .filter(({ stale }) => !stale)
    .map((price) => {
      const { metal, at } = price;
      const secondsLeft = Math.floor(board.staleAfterSeconds - (Date.parse(board.now) - Date.parse(at)) / 1_000);
      const figures = sides.map(
        (side) =>
          markup`<p>${words[side][language]}<span><b>${moneyFigure(BigInt(price[side]), language, unit)}</b> ${unitNames[unit][language]}</span></p>`,
      );
      return markup`<section class="${metal}" style="animation-delay:${secondsLeft}s" data-testid="first-price-${metal}">
<i aria-hidden="true">${formatDigits(finenessOf(metal, services.settings), language)}</i>
<h2>${words[metal][language]}<small>${words.at[language]} ${formatTime(new Date(at), language)}</small></h2>
<div>${figures}</div></section>`;
    });
  return markup`<div data-prices="${JSON.stringify(board)}">${sections}</div>`.text;
}

/**
 * The app's first page, with the current prices in it. The service worker keeps only the bare `index.html`, which asks
 * for `first-prices` on each start, so no price is ever stored with a page.
 */
export function serveFirstPrices(scope: Api, root: string, services: Services): void {
  scope.get('/', { schema: { hide: true } }, async (_request, reply) => {
    const page = await readFile(path.join(root, 'index.html'), 'utf8').catch(() => Promise.reject(notFound()));
    // The app must still open while the database is away.
    const prices = await drawPrices(services, reader.parse({})).catch(() => '');
    return reply.headers(HEADERS).send(page.replace(PLACE, () => prices));
  });

  scope.get('/first-prices', { schema: { hide: true, querystring: reader } }, async ({ query }, reply) => {
    const prices = await drawPrices(services, query);
    return reply.headers(HEADERS).send(prices);
  });
}

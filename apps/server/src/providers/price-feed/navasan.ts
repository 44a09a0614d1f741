import { z } from 'zod';
import { type Connection, callProvider } from '../call-provider.ts';
import type { PriceFeed } from './index.ts';
import { noPrice } from './no-price.ts';
import { sourceFigure } from './source-figure.ts';

const RIALS_IN_TOMAN = 10;

export function navasan(options: Connection & { apiKey: string }): PriceFeed {
  return {
    name: 'navasan',
    goldSymbol: '18ayar',
    async read(symbol) {
      const answer = z.object({ [symbol]: z.object({ value: sourceFigure, timestamp: sourceFigure }).optional() });
      const item = (
        await callProvider(
          'Navasan',
          options,
          `/latest/?${new URLSearchParams({ api_key: options.apiKey, item: symbol })}`,
          answer,
        )
      )[symbol];
      if (!item) throw noPrice('Navasan', symbol);
      return { price: BigInt(Math.round(item.value * RIALS_IN_TOMAN)), at: new Date(item.timestamp * 1_000) };
    },
  };
}
